import type { ColorGrid } from "./colorGrid";

/** Consecutive edge cells of one row or column. */
export interface EdgeRun {
	cells: number[];
	/** The cells before and after the run: two, or one where it reaches the page's border. */
	endCells: number[];
}

/** The least difference between neighbouring cells, in any `LogColor` plane, that is an edge. */
const EDGE_STEP = 0.04;
/** The widest shadow edge, in cells. Longer runs are the texture of pictures. */
const MAX_RUN_LENGTH = 16;

/** Returns 1 for each cell that differs from a neighbour. */
export function findEdges({ width, lightness, warmth, tint }: ColorGrid): Uint8Array {
	const edgeMask = new Uint8Array(lightness.length);
	const compareCells = (first: number, second: number) => {
		if (
			Math.abs(lightness[first] - lightness[second]) > EDGE_STEP ||
			Math.abs(warmth[first] - warmth[second]) > EDGE_STEP ||
			Math.abs(tint[first] - tint[second]) > EDGE_STEP
		) {
			edgeMask[first] = 1;
			edgeMask[second] = 1;
		}
	};
	for (let cell = 0; cell < lightness.length; cell++) {
		if (cell % width > 0) compareCells(cell, cell - 1);
		if (cell >= width) compareCells(cell, cell - width);
	}
	return edgeMask;
}

/** Finds the short runs of the cells that `edgeMask` marks. */
export function findEdgeRuns({ width, height }: ColorGrid, edgeMask: Uint8Array): EdgeRun[] {
	const runs: EdgeRun[] = [];
	const scanLine = (firstCell: number, stride: number, cellCount: number) => {
		let run: EdgeRun | null = null;
		for (let cell = firstCell; cell < firstCell + stride * cellCount; cell += stride) {
			if (!edgeMask[cell]) {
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
