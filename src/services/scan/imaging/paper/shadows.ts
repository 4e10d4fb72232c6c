import type { ColorGrid } from "./colorGrid";
import type { EdgeRun } from "./edges";
import { findEnclosedCells, type Region } from "./regions";

/** A region this close to the border, in cells, reaches it: a crop can include some desk. */
const BORDER_MARGIN = 4;
const LIGHT_PRINT_CONTRAST = Math.log(1.15);
const MIN_LIGHT_PRINT_FRACTION = 0.01;
/** A printed edge falls within one cell, so one of its two steps is at least half its contrast. */
const MIN_SHARP_STEP_FRACTION = 0.5;
/** Not even a blurred photo spreads a printed edge so far that its steps are smaller. */
const MIN_BLURRED_STEP_FRACTION = 0.3;
const MIN_HARD_SHADOW_FRACTION = 0.04;
/** How far, in cells, a rectangle's corners may be from those of its bounds. */
const CORNER_TOLERANCE = 3;
/** How far a shadow's edge may be darker than the shadow itself, due to noise. */
const SHADOW_EDGE_TOLERANCE = 0.06;

/** Whether `region` surrounds marks lighter than itself, which bare paper never does. */
export function hasLightPrint(grid: ColorGrid, region: Region, minContrast: number): boolean {
	const enclosedCells = findEnclosedCells(grid, region);
	let surroundingLightness = 0;
	let lightCellCount = 0;
	enclosedCells.forEach((cell, index) => {
		const followsRegionCell = enclosedCells[index - 1] !== cell - 1;
		if (followsRegionCell) surroundingLightness = grid.lightness[cell - 1];
		if (grid.lightness[cell] > surroundingLightness + minContrast) lightCellCount++;
	});
	return lightCellCount > region.cells.length * MIN_LIGHT_PRINT_FRACTION;
}

function isSoftEdge({ lightness }: ColorGrid, cells: number[], maxStepFraction: number): boolean {
	const values = cells.map((cell) => lightness[cell]);
	const steps = values.slice(1).map((value, index) => Math.abs(value - values[index]));
	const contrast = Math.abs(values[values.length - 1] - values[0]);
	return steps.every((step) => step < contrast * maxStepFraction);
}

function reachesBorder({ width, height }: ColorGrid, { bounds }: Region): boolean {
	const { left, top, right, bottom } = bounds;
	return Math.min(left, top, width - 1 - right, height - 1 - bottom) <= BORDER_MARGIN;
}

function isUprightRectangle({ width }: ColorGrid, { cells, bounds }: Region): boolean {
	const reachesCorner = (x: number, y: number) =>
		cells.some(
			(cell) =>
				Math.abs((cell % width) - x) + Math.abs(Math.floor(cell / width) - y) <= CORNER_TOLERANCE,
		);
	return [bounds.left, bounds.right].every(
		(x) => reachesCorner(x, bounds.top) && reachesCorner(x, bounds.bottom),
	);
}

/**
 * A shadow usually falls in from outside the page, with a soft edge or as a large shape other
 * than that of a printed band. Within the margins, only a very soft edge sets it apart from print.
 */
export function isShadow(grid: ColorGrid, region: Region, paperMask: Uint8Array): boolean {
	const isAtBorder = reachesBorder(grid, region);
	const maxStepFraction = isAtBorder ? MIN_SHARP_STEP_FRACTION : MIN_BLURRED_STEP_FRACTION;
	const crossings = region.crossings.filter(({ farCell }) => paperMask[farCell]);
	const softCrossings = crossings.filter(({ cells }) => isSoftEdge(grid, cells, maxStepFraction));
	const isLarge = region.cells.length > paperMask.length * MIN_HARD_SHADOW_FRACTION;
	const hasShadowOutline =
		softCrossings.length > crossings.length / 3 ||
		(isAtBorder && isLarge && !isUprightRectangle(grid, region));
	return hasShadowOutline && !hasLightPrint(grid, region, LIGHT_PRINT_CONTRAST);
}

/** A shadow's edge fades towards the border, or leads from paper to paper without a dip. */
export function isShadowEdge(grid: ColorGrid, run: EdgeRun, paperMask: Uint8Array): boolean {
	const { cells, endCells } = run;
	if (!endCells.every((cell) => paperMask[cell])) return false;
	if (endCells.length === 1) return isSoftEdge(grid, cells, MIN_SHARP_STEP_FRACTION);
	const shadowLightness = Math.min(grid.lightness[endCells[0]], grid.lightness[endCells[1]]);
	return cells.every((cell) => grid.lightness[cell] > shadowLightness - SHADOW_EDGE_TOLERANCE);
}
