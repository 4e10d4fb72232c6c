import type { ColorGrid, LogColor } from "./colorGrid";
import { findEdgeRuns, findEdges } from "./edges";
import { findRegions, type Region } from "./regions";
import { hasLightPrint, isShadow, isShadowEdge } from "./shadows";

interface PaperCells {
	mask: Uint8Array;
	/** The largest evenly lit area of the paper. */
	mainCells: number[];
}

const MIN_WHITE_PAPER_FRACTION = 0.04;
const MIN_COLORED_PAPER_FRACTION = 0.35;
const MIN_COLORED_PAPER_LIGHTNESS = Math.log(0.45);
const LIGHTER_CONTRAST = Math.log(1.3);
const MUCH_LIGHTER_CONTRAST = Math.log(2);
const MAX_LIGHTER_FRACTION = 0.1;
const MAX_GLARE_CELL_COUNT = 20;
/** Anything darker than this, relative to the paper, is ink and not shadow. */
const MAX_SHADOW_DEPTH = -Math.log(0.3);

/** Whether no lamp or daylight gives this colour to white paper. */
function isColored({ warmth, tint }: LogColor): boolean {
	return warmth > 0.8 || warmth < -0.45 || tint > 0.13 || tint < -0.25;
}

/** Whether enough of the page is lighter than all of `region` that it cannot be the paper. */
function isDarkArea({ lightness }: ColorGrid, { cells }: Region): boolean {
	const peak = cells.reduce(
		(max, cell) => Math.max(max, lightness[cell]),
		Number.NEGATIVE_INFINITY,
	);
	const lighterValues = lightness.filter((value) => value > peak + LIGHTER_CONTRAST);
	const muchLighterValues = lighterValues.filter((value) => value > peak + MUCH_LIGHTER_CONTRAST);
	return (
		lighterValues.length > cells.length * MAX_LIGHTER_FRACTION ||
		muchLighterValues.length > MAX_GLARE_CELL_COUNT
	);
}

/** The main region is large and light. It is undefined on a page without visible paper. */
function findMainRegion(grid: ColorGrid, regions: Region[]): Region | undefined {
	const getScore = ({ cells, color }: Region) => cells.length * Math.exp(5 * color.lightness);
	const candidates = regions.filter(({ cells, color }) => {
		const fraction = cells.length / grid.lightness.length;
		return isColored(color)
			? fraction > MIN_COLORED_PAPER_FRACTION && color.lightness > MIN_COLORED_PAPER_LIGHTNESS
			: fraction > MIN_WHITE_PAPER_FRACTION;
	});
	return candidates
		.sort((left, right) => getScore(right) - getScore(left))
		.find((region) => !isDarkArea(grid, region) && !hasLightPrint(grid, region, LIGHTER_CONTRAST));
}

/** A shadow is lit by other sources than the paper, so its hue may differ more as it deepens. */
function matchesPaper(grid: ColorGrid, cell: number, paperColor: LogColor): boolean {
	const depth = paperColor.lightness - grid.lightness[cell];
	const hueTolerance = 0.16 + 0.45 * Math.abs(depth);
	return (
		depth < MAX_SHADOW_DEPTH &&
		Math.abs(grid.warmth[cell] - paperColor.warmth) < hueTolerance &&
		Math.abs(grid.tint[cell] - paperColor.tint) < hueTolerance / 4
	);
}

/** Clears the cells next to print, which may contain part of it. */
function erodeMask(mask: Uint8Array, width: number): Uint8Array {
	const eroded = mask.slice();
	for (let cell = 0; cell < mask.length; cell++) {
		if (mask[cell]) continue;
		if (cell % width > 0) eroded[cell - 1] = 0;
		if (cell % width < width - 1) eroded[cell + 1] = 0;
		if (cell >= width) eroded[cell - width] = 0;
		if (cell + width < mask.length) eroded[cell + width] = 0;
	}
	return eroded;
}

/** Separates paper from pictures and filled areas. Returns null if `grid` shows no paper. */
export function findPaper(grid: ColorGrid): PaperCells | null {
	const edgeMask = findEdges(grid);
	const regions = findRegions(grid, edgeMask);
	const mainRegion = findMainRegion(grid, regions);
	if (!mainRegion) return null;

	const mask = new Uint8Array(grid.width * grid.height);
	const addPaperCells = (cells: number[]) => {
		for (const cell of cells) if (matchesPaper(grid, cell, mainRegion.color)) mask[cell] = 1;
	};
	addPaperCells(mainRegion.cells);
	// Lighter regions come first, because a deep shadow may border only on a lighter one.
	regions.sort((left, right) => right.color.lightness - left.color.lightness);
	for (const region of regions) {
		if (region !== mainRegion && isShadow(grid, region, mask)) addPaperCells(region.cells);
	}
	// The second pass reaches a shadow's corners from the edges that the first pass accepted.
	for (let pass = 0; pass < 2; pass++) {
		const remainingEdges = edgeMask.map((isEdge, cell) => (mask[cell] ? 0 : isEdge));
		for (const run of findEdgeRuns(grid, remainingEdges)) {
			if (isShadowEdge(grid, run, mask)) addPaperCells(run.cells);
		}
	}
	return { mask: erodeMask(mask, grid.width), mainCells: mainRegion.cells };
}
