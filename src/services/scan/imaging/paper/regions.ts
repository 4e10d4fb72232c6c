import { findComponents, floodFill, type GridBounds, getGridBounds } from "../../detection/grid";
import { type ColorGrid, getMeanColor, type LogColor } from "./colorGrid";
import { findEdgeRuns } from "./edges";

/** Connected cells whose colour changes only gradually. */
export interface Region {
	cells: number[];
	color: LogColor;
	bounds: GridBounds;
	/** The runs that lead from a cell of this region to a cell of this or another region. */
	crossings: Crossing[];
}

interface Crossing {
	cells: number[];
	farCell: number;
}

/** Returns the cells that `region` surrounds, in ascending order. */
export function findEnclosedCells({ width, height }: ColorGrid, region: Region): number[] {
	const enclosedMask = new Uint8Array(width * height);
	const { left, top, right, bottom } = region.bounds;
	const outline: number[] = [];
	for (let x = left; x <= right; x++) outline.push(top * width + x, bottom * width + x);
	for (let y = top; y <= bottom; y++) {
		outline.push(y * width + left, y * width + right);
		enclosedMask.fill(1, y * width + left, y * width + right + 1);
	}
	for (const cell of region.cells) enclosedMask[cell] = 0;
	floodFill(enclosedMask, width, outline);
	const enclosedCells: number[] = [];
	for (let cell = top * width; cell < bottom * width; cell++) {
		if (enclosedMask[cell]) enclosedCells.push(cell);
	}
	return enclosedCells;
}

/** Returns the regions between the edges of `edgeMask`. */
export function findRegions(grid: ColorGrid, edgeMask: Uint8Array): Region[] {
	const smoothMask = edgeMask.map((isEdge) => 1 - isEdge);
	const regionIndexes = new Int32Array(edgeMask.length);
	const regions = findComponents(smoothMask, grid.width).map((cells, index): Region => {
		for (const cell of cells) regionIndexes[cell] = index;
		const bounds = getGridBounds(cells, grid.width);
		return { cells, color: getMeanColor(grid, cells), bounds, crossings: [] };
	});
	const addCrossing = (cells: number[], nearCell: number, farCell: number) => {
		regions[regionIndexes[nearCell]].crossings.push({ cells, farCell });
	};
	for (const { cells, endCells } of findEdgeRuns(grid, edgeMask)) {
		if (endCells.length < 2) continue;
		addCrossing(cells, endCells[0], endCells[1]);
		addCrossing(cells, endCells[1], endCells[0]);
	}
	return regions;
}
