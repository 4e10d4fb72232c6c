import type { Size } from "@/utils/size";
import { getBounds, getRectangleCorners, isConvexQuad, type Quad } from "../../geometry";
import type { Detection } from "../detectOutline";
import { getOffset, getTilt, getTurnCosine, type Line, reverseLine } from "../lineGeometry";
import { clipPolygon, getOrderedCorners, type Polygon } from "../polygons";
import { getLineEnds, type PrintLine } from "../print/printLines";
import {
	fitPageDirections,
	getFamilyLine,
	type LineFamily,
	type MeasuredLine,
} from "./convergence";
import { findMargins } from "./margins";
import { findVisibleEdges } from "./visibleEdges";

/** Standard deviations of angles, in radians. Paper is never quite flat. */
const EDGE_DEVIATION = 0.003;
const PRINT_DEVIATION = 0.003;
/** Shorter lines add little, and each costs time. */
const MAX_LINE_COUNT = 40;
/** Below this tilt, in radians, straightening would blur a page for no visible gain. */
const MIN_TILT = 0.015;
/** How far outside the photo a corner may lie, in long sides. */
const MAX_OVERHANG = 0.5;

function measureLines(printLines: PrintLine[], edges: Line[]): MeasuredLine[] {
	const longLines = printLines.slice(0, MAX_LINE_COUNT);
	return [
		...longLines.map(({ axis, length, thickness }) => ({
			line: axis,
			deviation: PRINT_DEVIATION + (thickness / length) ** 1.5,
		})),
		...edges.map((line) => ({ line, deviation: EDGE_DEVIATION })),
		...findMargins(longLines),
	];
}

/** Whether the page is visibly tilted where any of `lines` lies. */
function isTilted(directions: LineFamily[], lines: MeasuredLine[]): boolean {
	return directions.some((family) =>
		lines.some(({ line }) => getTilt(getFamilyLine(family, line)) > MIN_TILT),
	);
}

/** Returns the side in the direction of `family`, or against it, that just encloses `page`. */
function getEnclosingSide(family: LineFamily, isReversed: boolean, page: Polygon): Line {
	return page
		.map((vertex) => getFamilyLine(family, vertex))
		.map((line) => (isReversed ? reverseLine(line) : line))
		.reduce((side, line) => (getOffset(side, line) < 0 ? line : side));
}

function enclosePage(directions: LineFamily[], edges: Line[], size: Size): Quad {
	const page = edges.reduce<Polygon>(clipPolygon, getRectangleCorners(size));
	const sides = [false, true]
		.flatMap((isReversed) => directions.map((family) => getEnclosingSide(family, isReversed, page)))
		.map((side) => edges.find((edge) => getTurnCosine(edge, side) > Math.SQRT1_2) ?? side);
	return getOrderedCorners(sides);
}

function isPlausible(corners: Quad, { width, height }: Size): boolean {
	const bounds = getBounds(corners);
	const overhang = Math.max(
		-bounds.x,
		-bounds.y,
		bounds.x + bounds.width - width,
		bounds.y + bounds.height - height,
	);
	return isConvexQuad(corners) && overhang <= MAX_OVERHANG * Math.max(width, height);
}

/** Returns the edges of the paper around `printLines`, beginning with those of the outline. */
export function findPageEdges(
	{ outline, borders }: Detection,
	printLines: PrintLine[],
	size: Size,
): Line[] {
	const knownEdges = outline?.edges ?? [];
	if (printLines.length === 0) return knownEdges;
	const directions = fitPageDirections(measureLines(printLines, knownEdges), size);
	const printPoints = printLines.flatMap(getLineEnds);
	return findVisibleEdges({ borders, knownEdges, directions, printPoints, size });
}

/**
 * Returns corners that straighten a page of which some edges do not show, or null if it is
 * straight and fills the photo. A missing side is placed outside all that the photo shows there.
 */
export function completeOutline(edges: Line[], printLines: PrintLine[], size: Size): Quad | null {
	const lines = measureLines(printLines, edges);
	if (lines.length === 0) return null;
	const directions = fitPageDirections(lines, size);
	if (edges.length === 0 && !isTilted(directions, lines)) return null;
	const parallelDirections = directions.map((family) => ({ ...family, convergence: 0 }));
	const outlines = [directions, parallelDirections].map((pair) => enclosePage(pair, edges, size));
	return outlines.find((corners) => isPlausible(corners, size)) ?? null;
}
