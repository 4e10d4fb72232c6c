import { type ColorGrid, getMeanColor, type LogColor } from "./colorGrid";

/** Connected cells whose colour changes only gradually. */
export interface Region {
	cells: number[];
	color: LogColor;
	/** Inclusive bounds in cells. */
	bounds: { left: number; top: number; right: number; bottom: number };
	/** The runs that lead from a cell of this region to a cell of this or another region. */
	crossings: Crossing[];
}

/** Consecutive edge cells of one row or column. */
export interface EdgeRun {
	cells: number[];
	/** The region cells before and after the run: two, or one where it reaches the page's border. */
	endCells: number[];
}

interface Crossing {
	cells: number[];
	farCell: number;
}

interface Segmentation {
	regions: Region[];
	edgeRuns: EdgeRun[];
}

/** The least difference between neighbouring cells, in any `LogColor` plane, that is an edge. */
const EDGE_STEP = 0.04;
/** The widest shadow edge, in cells. Longer runs are the texture of pictures. */
const MAX_RUN_LENGTH = 16;
const EDGE = -1;
const UNVISITED = -2;

function markEdges({ width, lightness, warmth, tint }: ColorGrid): Int32Array {
	const regionIndexes = new Int32Array(lightness.length).fill(UNVISITED);
	const compareCells = (first: number, second: number) => {
		if (
			Math.abs(lightness[first] - lightness[second]) > EDGE_STEP ||
			Math.abs(warmth[first] - warmth[second]) > EDGE_STEP ||
			Math.abs(tint[first] - tint[second]) > EDGE_STEP
		) {
			regionIndexes[first] = EDGE;
			regionIndexes[second] = EDGE;
		}
	};
	for (let cell = 0; cell < lightness.length; cell++) {
		if (cell % width > 0) compareCells(cell, cell - 1);
		if (cell >= width) compareCells(cell, cell - width);
	}
	return regionIndexes;
}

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

function findEdgeRuns({ width, height }: ColorGrid, regionIndexes: Int32Array): EdgeRun[] {
	const runs: EdgeRun[] = [];
	const scanLine = (firstCell: number, stride: number, cellCount: number) => {
		let run: EdgeRun | null = null;
		for (let cell = firstCell; cell < firstCell + stride * cellCount; cell += stride) {
			if (regionIndexes[cell] !== EDGE) {
				run?.endCells.push(cell);
				run = null;
			} else if (run) {
				run.cells.push(cell);
			} else {
				run = { cells: [cell], endCells: cell === firstCell ? [] : [cell - stride] };
				runs.push(run);
			}
		}
	};
	for (let y = 0; y < height; y++) scanLine(y * width, 1, width);
	for (let x = 0; x < width; x++) scanLine(x, width, height);
	return runs.filter((run) => run.endCells.length > 0 && run.cells.length <= MAX_RUN_LENGTH);
}

/** Splits `grid` into regions and the edges between them. */
export function segmentGrid(grid: ColorGrid): Segmentation {
	const regionIndexes = markEdges(grid);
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
	const edgeRuns = findEdgeRuns(grid, regionIndexes);
	for (const { cells, endCells } of edgeRuns) {
		if (endCells.length < 2) continue;
		addCrossing(cells, endCells[0], endCells[1]);
		addCrossing(cells, endCells[1], endCells[0]);
	}
	return { regions, edgeRuns };
}
