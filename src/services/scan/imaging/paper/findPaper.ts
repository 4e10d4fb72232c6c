import type { RgbaImage } from "../../detection/planes";
import { type ColorGrid, createColorGrid, type LogColor } from "./colorGrid";
import { type EdgeRun, type Region, type Segmentation, segmentGrid } from "./regions";

export interface Paper {
	/** 1 for each cell of bare paper, lit or in shadow; 0 for pictures and filled areas. */
	mask: Uint8Array;
	/** Whether the paper has a colour that no lamp or daylight gives to white paper. */
	isColored: boolean;
}

const MIN_WHITE_PAPER_FRACTION = 0.04;
const MIN_COLORED_PAPER_FRACTION = 0.35;
const MIN_COLORED_PAPER_LIGHTNESS = Math.log(0.45);
/** Anything darker than this, relative to the paper, is ink and not shadow. */
const MAX_SHADOW_DEPTH = -Math.log(0.3);
/** A region this close to the border, in cells, reaches it: a crop can include some desk. */
const BORDER_MARGIN = 4;
const LIGHT_PRINT_CONTRAST = Math.log(1.25);
const MIN_LIGHT_PRINT_FRACTION = 0.02;
/** How far a shadow's edge may be darker than the shadow itself, due to noise. */
const SHADOW_EDGE_TOLERANCE = 0.06;

function isColored({ warmth, tint }: LogColor): boolean {
	return warmth > 0.8 || warmth < -0.45 || Math.abs(tint) > 0.13;
}

/** Finds the regions that carry lighter print. Nothing on bare paper is lighter than the paper. */
function findLightPrintRegions(grid: ColorGrid, segmentation: Segmentation): Set<Region> {
	const { regions, regionIndexes, edgeRuns } = segmentation;
	const lightCellCounts = new Int32Array(regions.length);
	for (const { cells, endCells } of edgeRuns) {
		const [before, after] = endCells;
		if (endCells.length < 2 || regionIndexes[before] !== regionIndexes[after]) continue;
		const limit = Math.max(grid.lightness[before], grid.lightness[after]) + LIGHT_PRINT_CONTRAST;
		const lightCells = cells.filter((cell) => grid.lightness[cell] > limit);
		lightCellCounts[regionIndexes[before]] += lightCells.length;
	}
	return new Set(
		regions.filter(
			({ cells }, index) => lightCellCounts[index] > cells.length * MIN_LIGHT_PRINT_FRACTION,
		),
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
	return candidates.sort((left, right) => getScore(right) - getScore(left))[0];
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

/** A shadow falls in from outside the page, whereas print is enclosed by the margins. */
function reachesBorder({ width, height }: ColorGrid, { bounds }: Region): boolean {
	const { left, top, right, bottom } = bounds;
	return Math.min(left, top, width - 1 - right, height - 1 - bottom) <= BORDER_MARGIN;
}

/** An upright rectangle of another hue is a printed band, even where it reaches the border. */
function isPrintedBand({ cells, bounds, color }: Region, paperColor: LogColor): boolean {
	const boundsArea = (bounds.right - bounds.left + 1) * (bounds.bottom - bounds.top + 1);
	const hueDistance = Math.hypot(color.warmth - paperColor.warmth, color.tint - paperColor.tint);
	return cells.length > 0.9 * boundsArea && hueDistance > 0.1;
}

/** A shadow's edge leads from paper to paper without being darker than both sides. */
function isShadowEdge(grid: ColorGrid, { cells, endCells }: EdgeRun, mask: Uint8Array): boolean {
	if (!endCells.every((cell) => mask[cell])) return false;
	if (endCells.length === 1) return true;
	const shadowLightness = Math.min(grid.lightness[endCells[0]], grid.lightness[endCells[1]]);
	return cells.every((cell) => grid.lightness[cell] > shadowLightness - SHADOW_EDGE_TOLERANCE);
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

/**
 * Separates paper from pictures and filled areas in `background`, a small copy of the page
 * without its text. Returns null if the page shows no paper, such as a photograph.
 */
export function findPaper(background: RgbaImage): Paper | null {
	const grid = createColorGrid(background);
	const segmentation = segmentGrid(grid);
	const lightPrintRegions = findLightPrintRegions(grid, segmentation);
	const regions = segmentation.regions.filter((region) => !lightPrintRegions.has(region));
	const mainRegion = findMainRegion(grid, regions);
	if (!mainRegion) return null;

	const mask = new Uint8Array(grid.width * grid.height);
	const addPaperCells = (cells: number[]) => {
		for (const cell of cells) if (matchesPaper(grid, cell, mainRegion.color)) mask[cell] = 1;
	};
	for (const region of regions) {
		const isShadow = reachesBorder(grid, region) && !isPrintedBand(region, mainRegion.color);
		if (region === mainRegion || isShadow) addPaperCells(region.cells);
	}
	for (const run of segmentation.edgeRuns) {
		if (isShadowEdge(grid, run, mask)) addPaperCells(run.cells);
	}
	return { mask: erodeMask(mask, grid.width), isColored: isColored(mainRegion.color) };
}
