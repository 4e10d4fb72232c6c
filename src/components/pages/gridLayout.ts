import type { Size } from "@/utils/size";

/** The space above and after a thumbnail, into which its remove button extends. */
export const CELL_MARGIN = 12;
/** In a narrower cell, the remove button would cover the center of the thumbnail. */
const MIN_CELL_WIDTH = 84;
const THUMBNAIL_ASPECT_RATIO = 3 / 4;

export interface GridLayout {
	columnCount: number;
	cellSize: Size;
	thumbnailSize: Size;
	/** The height of all rows. */
	height: number;
}

function getLayoutForColumns(cellCount: number, columnCount: number, bounds: Size): GridLayout {
	const maxWidth = bounds.width / columnCount - CELL_MARGIN;
	const maxHeight = bounds.height - CELL_MARGIN;
	const height = Math.floor(Math.min(maxWidth / THUMBNAIL_ASPECT_RATIO, maxHeight));
	const width = Math.floor(height * THUMBNAIL_ASPECT_RATIO);
	const cellSize = { width: width + CELL_MARGIN, height: height + CELL_MARGIN };
	return {
		columnCount,
		cellSize,
		thumbnailSize: { width, height },
		height: Math.ceil(cellCount / columnCount) * cellSize.height,
	};
}

/** Returns the largest cells that all fit in `bounds`, or else the smallest cells. */
export function getGridLayout(cellCount: number, bounds: Size, minColumnCount: number): GridLayout {
	const maxColumnCount = Math.floor(bounds.width / MIN_CELL_WIDTH);
	let layout = getLayoutForColumns(cellCount, minColumnCount, bounds);
	while (layout.height > bounds.height && layout.columnCount < maxColumnCount) {
		layout = getLayoutForColumns(cellCount, layout.columnCount + 1, bounds);
	}
	return layout;
}
