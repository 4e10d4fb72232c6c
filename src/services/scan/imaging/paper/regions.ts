import { type ColorGrid, getMeanColor, type LogColor } from "./colorGrid";

/** Connected cells whose colour changes only gradually. */
export interface Region {
	cells: number[];
	color: LogColor;
	/** Inclusive bounds in cells. */
	bounds: { left: number; top: number; right: number; bottom: number };
}

/** Consecutive edge cells of one row or column. */
export interface EdgeRun {
	cells: number[];
	/** The region cells before and after the run: two, or one where it reaches the page's border. */
	endCells: number[];
}

export interface Segmentation {
	regions: Region[];
	/** For each cell, its index in `regions`, or a negative value for an edge cell. */
	regionIndexes: Int32Array;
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

function fillRegion(
	grid: ColorGrid,
	regionIndexes: Int32Array,
	seed: number,
	index: number,
): Region {
	const { width, height } = grid;
	const bounds = { left: width, top: height, right: 0, bottom: 0 };
	const cells: number[] = [];
	const visitCell = (cell: number) => {
		if (regionIndexes[cell] !== UNVISITED) return;
		regionIndexes[cell] = index;
		cells.push(cell);
	};
	visitCell(seed);
	for (const cell of cells) {
		const x = cell % width;
		const y = (cell - x) / width;
		if (x < bounds.left) bounds.left = x;
		if (x > bounds.right) bounds.right = x;
		if (y < bounds.top) bounds.top = y;
		if (y > bounds.bottom) bounds.bottom = y;
		if (x > 0) visitCell(cell - 1);
		if (x < width - 1) visitCell(cell + 1);
		if (y > 0) visitCell(cell - width);
		if (y < height - 1) visitCell(cell + width);
	}
	return { cells, bounds, color: getMeanColor(grid, cells) };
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
			regions.push(fillRegion(grid, regionIndexes, cell, regions.length));
		}
	}
	return { regions, regionIndexes, edgeRuns: findEdgeRuns(grid, regionIndexes) };
}
