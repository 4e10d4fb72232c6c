import { createMask, findComponents, getGridBounds } from "../../detection/grid";
import type { BlockGrid } from "./blockGrid";

/** Print on the back darkens the paper by less than this; pencil and faded print by more. */
const MIN_SHOW_THROUGH_LEVEL = 0.885;
/** A faint mark with a larger fraction of darker blocks is on the front. */
const MAX_DARKER_FRACTION = 0.12;
/** In blocks, with their neighbors. Smaller darker spots within such a mark are noise. */
const MIN_STROKE_AREA = 24;
/** As fractions of the page. Without dark print, the faint marks are the print. */
const MIN_DARK_AREA = 0.003;
const MIN_SHOW_THROUGH_AREA = 0.01;
/** In blocks. Longer marks that are thin are rules and boxes, not words. */
const MIN_RULE_LENGTH = 30;
const MAX_RULE_THICKNESS = 1.8;

function isRule(blocks: number[], width: number): boolean {
	const { left, top, right, bottom } = getGridBounds(blocks, width);
	const length = right - left + (bottom - top);
	const isOpenShape = blocks.length < 0.35 * (right - left) * (bottom - top);
	return length >= MIN_RULE_LENGTH && (isOpenShape || blocks.length < MAX_RULE_THICKNESS * length);
}

/**
 * Returns those of `faintBlocks` that show the print on the back of the sheet: many marks that are
 * all very faint, on a page whose own print fills `darkBlockCount` blocks.
 */
export function findShowThrough(
	grid: BlockGrid,
	faintBlocks: number[],
	darkBlockCount: number,
): number[] {
	const { darkest, width } = grid;
	const minBlockCount = MIN_SHOW_THROUGH_AREA * darkest.length;
	if (darkBlockCount < MIN_DARK_AREA * darkest.length || faintBlocks.length < minBlockCount) {
		return [];
	}
	const isDarker = (block: number): boolean => darkest[block] < MIN_SHOW_THROUGH_LEVEL;
	const darkerAreas = findComponents(createMask(grid, faintBlocks.filter(isDarker), 1), width);
	const strokeMask = createMask(
		grid,
		darkerAreas.filter((area) => area.length >= MIN_STROKE_AREA).flat(),
	);
	const blocks = findComponents(createMask(grid, faintBlocks), width)
		.filter((mark) => mark.filter(isDarker).length <= MAX_DARKER_FRACTION * mark.length)
		.filter((mark) => !isRule(mark, width))
		.flat()
		.filter((block) => !strokeMask[block]);
	return blocks.length < minBlockCount ? [] : blocks;
}
