import { createMask } from "../../detection/grid";
import type { RgbaImage } from "../../detection/planes";
import type { BlockGrid } from "./blockGrid";

/** As fractions of the paper's brightness. */
const MAX_PALE_LEVEL = 0.95;
const MIN_WATERMARK_LEVEL = 0.66;
const MIN_HIGHLIGHTER_LEVEL = 0.55;
const MAX_UNIFORM_RANGE = 0.03;
const MAX_UNIFORM_STEP = 0.012;
/** The least difference between two color channels, relative to the paper. */
const MIN_HIGHLIGHTER_CHROMA = 0.14;
/** In blocks. It reaches the edges of a mark, and the words that cross it. */
const MARK_RADIUS = 2;

function getChroma(page: RgbaImage, blankPage: RgbaImage, block: number): number {
	const offset = 4 * block;
	const red = page.data[offset] / (blankPage.data[offset] + 1);
	const green = page.data[offset + 1] / (blankPage.data[offset + 1] + 1);
	const blue = page.data[offset + 2] / (blankPage.data[offset + 2] + 1);
	return Math.max(red, green, blue) - Math.min(red, green, blue);
}

/**
 * Returns a mask of highlighter and watermarks: pale marks that are wider than a pen's stroke and
 * narrower than a filled area. `page` and `blankPage` have one pixel for each block.
 */
export function findPaleMarks(grid: BlockGrid, page: RgbaImage, blankPage: RgbaImage): Uint8Array {
	const { width, darkest, brightest } = grid;
	const isUniform = (block: number): boolean =>
		brightest[block] < MAX_PALE_LEVEL &&
		darkest[block] > MIN_WATERMARK_LEVEL &&
		brightest[block] - darkest[block] < MAX_UNIFORM_RANGE;
	const isColored = (block: number): boolean =>
		brightest[block] < MAX_PALE_LEVEL && getChroma(page, blankPage, block) > MIN_HIGHLIGHTER_CHROMA;
	const centerBlocks = grid.markedBlocks.filter((block) => {
		if (brightest[block] > MAX_PALE_LEVEL || brightest[block] < MIN_HIGHLIGHTER_LEVEL) return false;
		if (!isUniform(block) && !isColored(block)) return false;
		// Blurred print is smooth within a block, but differs from one block to the next.
		const isAlike = (neighbor: number): boolean =>
			isUniform(neighbor) && Math.abs(brightest[neighbor] - brightest[block]) < MAX_UNIFORM_STEP;
		const rowNeighbors = [block - 1, block + 1];
		const columnNeighbors = [block - width, block + width];
		return (
			(isUniform(block) && rowNeighbors.some(isAlike) && columnNeighbors.some(isAlike)) ||
			(rowNeighbors.every(isColored) && columnNeighbors.every(isColored))
		);
	});
	return createMask(grid, centerBlocks, MARK_RADIUS);
}
