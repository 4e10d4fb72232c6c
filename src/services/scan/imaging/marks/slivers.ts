import { findComponents } from "../../detection/grid";
import type { RgbaImage } from "../../detection/planes";
import { BLOCK_SIZE, type BlockGrid, getBrightness } from "./blockGrid";

/** A side of a grid: its first cell, and the steps along it and into the grid. */
interface GridSide {
	start: number;
	length: number;
	step: number;
	inwardStep: number;
}

/** The desk is darker than this fraction of the paper. A lighter desk turns white by itself. */
const MAX_DESK_LEVEL = 0.94;
/** In blocks. A sliver is longer than a word, and thinner than a margin or a printed band. */
const MIN_SLIVER_LENGTH = 24;
const MAX_SLIVER_DEPTH = 10;
const MAX_KEPT_FRACTION = 0.25;
/** In blocks: the blur of the paper's edge. Further out, a sharp contrast is print on a band. */
const EDGE_WIDTH = 2;
const MAX_DESK_CONTRAST = 0.2;

function getGridSides(width: number, height: number): GridSide[] {
	return [
		{ start: 0, length: width, step: 1, inwardStep: width },
		{ start: (height - 1) * width, length: width, step: 1, inwardStep: -width },
		{ start: 0, length: height, step: width, inwardStep: 1 },
		{ start: width - 1, length: height, step: width, inwardStep: -1 },
	];
}

/** Returns the blocks from `borderBlock` to the paper, or none if they are deep or printed. */
function crossSliver(grid: BlockGrid, borderBlock: number, inwardStep: number): number[] {
	const blocks = [borderBlock];
	let block = borderBlock;
	while (grid.brightest[block] < MAX_DESK_LEVEL) {
		if (blocks.length > MAX_SLIVER_DEPTH) return [];
		block += inwardStep;
		blocks.push(block);
	}
	const hasPrint = blocks
		.slice(0, -EDGE_WIDTH)
		.some((deskBlock) => grid.brightest[deskBlock] - grid.darkest[deskBlock] > MAX_DESK_CONTRAST);
	if (hasPrint) return [];
	const fringeBlock = block + inwardStep;
	const isFringeBlank = grid.darkest[fringeBlock + inwardStep] > MAX_DESK_LEVEL;
	return isFringeBlank ? [...blocks, fringeBlock] : blocks;
}

/** Returns the blocks of the desk that a straight crop leaves along the paper's curved edges. */
export function findSlivers(grid: BlockGrid, sample: RgbaImage, blankPage: RgbaImage): number[] {
	// The desk in a corner ends where that of the previous side was cleared.
	const clearedGrid = { ...grid, brightest: grid.brightest.slice() };
	const pixelSides = getGridSides(sample.width, sample.height);
	return getGridSides(grid.width, grid.height).flatMap((side, sideIndex) => {
		const pixelSide = pixelSides[sideIndex];
		const getBlock = (position: number): number => side.start + position * side.step;
		// Print that the crop cuts through has gaps in the outermost pixels; the desk has none.
		const deskMask = Uint8Array.from({ length: side.length }, (_, position) => {
			const pixel = pixelSide.start + BLOCK_SIZE * position * pixelSide.step;
			const level = Math.max(
				getBrightness(sample, pixel),
				getBrightness(sample, pixel + pixelSide.step),
			);
			return Number(level < MAX_DESK_LEVEL * getBrightness(blankPage, getBlock(position)));
		});
		const fringeBlocks = Array.from(deskMask, (_, position) => getBlock(position)).filter(
			(block) => grid.darkest[block + side.inwardStep] > MAX_DESK_LEVEL,
		);
		const sliverBlocks = findComponents(deskMask, side.length).flatMap((run) => {
			const isAtCorner = run.includes(0) || run.includes(side.length - 1);
			if (run.length < (isAtCorner ? MIN_SLIVER_LENGTH / 4 : MIN_SLIVER_LENGTH)) return [];
			const crossings = run.map((position) =>
				crossSliver(clearedGrid, getBlock(position), side.inwardStep),
			);
			const keptCount = crossings.filter((blocks) => blocks.length === 0).length;
			return keptCount > MAX_KEPT_FRACTION * run.length + MAX_SLIVER_DEPTH ? [] : crossings.flat();
		});
		for (const block of sliverBlocks) clearedGrid.brightest[block] = 1;
		return [...fringeBlocks, ...sliverBlocks];
	});
}
