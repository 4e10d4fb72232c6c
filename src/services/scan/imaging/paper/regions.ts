import { type ColorGrid, getMeanColor, type LogColor } from "./colorGrid";
import { findEdgeRuns } from "./edges";

/** Connected cells whose colour changes only gradually. */
export interface Region {
	cells: number[];
	color: LogColor;
	/** Inclusive bounds in cells. */
	bounds: { left: number; top: number; right: number; bottom: number };
	/** The runs that lead from a cell of this region to a cell of this or another region. */
	crossings: Crossing[];
}

interface Crossing {
	cells: number[];
	farCell: number;
}

const EDGE = -1;
const UNVISITED = -2;

/** Sets the unvisited cells connected to `seeds` to `label`, and returns them. */
function floodFill(labels: Int32Array, width: number, seeds: number[], label: number): number[] {
	const cells: number[] = [];
	const visitCell = (cell: number) => {
		if (labels[cell] !== UNVISITED) return;
		labels[cell] = label;
		cells.push(cell);
	};
	seeds.forEach(visitCell);
	for (const cell of cells) {
		if (cell % width > 0) visitCell(cell - 1);
		if (cell % width < width - 1) visitCell(cell + 1);
		if (cell >= width) visitCell(cell - width);
		if (cell + width < labels.length) visitCell(cell + width);
	}
	return cells;
}

function createRegion(grid: ColorGrid, cells: number[]): Region {
	const bounds = { left: grid.width, top: grid.height, right: 0, bottom: 0 };
	for (const cell of cells) {
		const x = cell % grid.width;
		const y = (cell - x) / grid.width;
		if (x < bounds.left) bounds.left = x;
		if (x > bounds.right) bounds.right = x;
		if (y < bounds.top) bounds.top = y;
		if (y > bounds.bottom) bounds.bottom = y;
	}
	return { cells, bounds, color: getMeanColor(grid, cells), crossings: [] };
}

/** Returns the cells that `region` surrounds, in ascending order. */
export function findEnclosedCells({ width, height }: ColorGrid, region: Region): number[] {
	const labels = new Int32Array(width * height);
	const { left, top, right, bottom } = region.bounds;
	const outline: number[] = [];
	for (let x = left; x <= right; x++) outline.push(top * width + x, bottom * width + x);
	for (let y = top; y <= bottom; y++) {
		outline.push(y * width + left, y * width + right);
		labels.fill(UNVISITED, y * width + left, y * width + right + 1);
	}
	for (const cell of region.cells) labels[cell] = 0;
	floodFill(labels, width, outline, 0);
	const enclosedCells: number[] = [];
	for (let cell = top * width; cell < bottom * width; cell++) {
		if (labels[cell] === UNVISITED) enclosedCells.push(cell);
	}
	return enclosedCells;
}

/** Returns the regions between the edges of `edgeMask`. */
export function findRegions(grid: ColorGrid, edgeMask: Uint8Array): Region[] {
	const regionIndexes = new Int32Array(edgeMask).map((isEdge) => (isEdge ? EDGE : UNVISITED));
	const regions: Region[] = [];
	for (let cell = 0; cell < regionIndexes.length; cell++) {
		if (regionIndexes[cell] === UNVISITED) {
			regions.push(
				createRegion(grid, floodFill(regionIndexes, grid.width, [cell], regions.length)),
			);
		}
	}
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
