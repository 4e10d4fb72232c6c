import type { Point } from "../geometry";
import { getBandDifference, sampleBand } from "./bands";
import { findCrossing } from "./crossings";
import type { ImageAnalysis } from "./imageAnalysis";
import { createLine, getOffset, getPointAt, getPosition, type Line } from "./lineGeometry";
import { getPixelIndex, type Planes } from "./planes";

/** The edge is followed in steps of this many pixels, and may shift by the radius at each step. */
const TRACKING_STEP = 4;
const TRACKING_RADIUS = 2;
const MAX_MISSED_STEPS = 3;
/** In levels. Smaller differences are the texture of one surface rather than the end of the paper. */
const MIN_SURFACE_DIFFERENCE = 10;
/** In pixels outside a side. Shallower bulges are left to the line fit; deeper ones are not followed. */
const MIN_BULGE_DEPTH = 3.5;
const MAX_BULGE_DEPTH = 18;
/** Print darkens the paper by at least this fraction. */
const MIN_PRINT_CONTRAST = 0.2;
const MIN_PRINT_POINT_COUNT = 2;

/** Follows the paper's edge along `side`, also where it bends away, while the paper looks the same. */
function trackPaperEdge(
	{ planes, fineEdges }: ImageAnalysis,
	side: Line,
	positions: number[],
): Point[] {
	const points: Point[] = [];
	let offset = 0;
	let missedSteps = 0;
	for (const position of positions) {
		const crossing = findCrossing(fineEdges, side, position, offset, TRACKING_RADIUS);
		if (crossing && isEndOfPaper(planes, side, crossing.point)) {
			points.push(crossing.point);
			offset = Math.max(-MAX_BULGE_DEPTH, getOffset(side, crossing.point));
			missedSteps = 0;
		} else if (++missedSteps > MAX_MISSED_STEPS) {
			offset = 0;
		}
	}
	return points;
}

/** Whether the surface inside `side` continues up to `point` and a different one starts there. */
function isEndOfPaper(planes: Planes, side: Line, point: Point): boolean {
	const { directionX, directionY } = side;
	const foot = getPointAt(side, getPosition(side, point));
	const paper = sampleBand(planes, foot.x, foot.y, -directionY, directionX);
	const inner = sampleBand(planes, point.x, point.y, -directionY, directionX);
	const outer = sampleBand(planes, point.x, point.y, directionY, -directionX);
	return (
		getBandDifference(inner, outer) > MIN_SURFACE_DIFFERENCE + 2 * getBandDifference(inner, paper)
	);
}

/** Whether there is print between `side` and the point `edgePoint` outside it. */
function hasPrintOutside({ width, height, luma }: Planes, side: Line, edgePoint: Point): boolean {
	const position = getPosition(side, edgePoint);
	let paperLuma = 0;
	for (let offset = getOffset(side, edgePoint) + 1; offset <= 1; offset++) {
		const { x, y } = getPointAt(side, position, offset);
		const value = luma[getPixelIndex(width, height, x, y)];
		if (value < (1 - MIN_PRINT_CONTRAST) * paperLuma) return true;
		paperLuma = Math.max(paperLuma, value);
	}
	return false;
}

/** Moves the ends of `side` outward by the least total distance that leaves no point outside it. */
function moveSideOutward(side: Line, length: number, points: Point[]): Line {
	let minDepths = { startDepth: Infinity, endDepth: Infinity };
	for (let startDepth = 0; startDepth <= MAX_BULGE_DEPTH; startDepth++) {
		const endDepths = points.map(
			(point) =>
				startDepth - ((getOffset(side, point) + startDepth) * length) / getPosition(side, point),
		);
		const endDepth = Math.max(0, ...endDepths);
		if (startDepth + endDepth < minDepths.startDepth + minDepths.endDepth)
			minDepths = { startDepth, endDepth };
	}
	return createLine(
		getPointAt(side, 0, -minDepths.startDepth),
		getPointAt(side, length, -minDepths.endDepth),
	);
}

/**
 * Curled paper can bulge past a straight side. Returns a line around the bulge if there is print
 * in it, and otherwise null, since losing a sliver of margin is better than adding one of desk.
 */
export function encloseBulges(analysis: ImageAnalysis, start: Point, end: Point): Line | null {
	const side = createLine(start, end);
	const length = getPosition(side, end);
	const positions = Array.from(
		{ length: Math.floor(length / TRACKING_STEP) },
		(_, step) => (step + 0.5) * TRACKING_STEP,
	);
	const bulgePoints = [positions, [...positions].reverse()]
		.flatMap((order) => trackPaperEdge(analysis, side, order))
		.filter((point) => getOffset(side, point) < -MIN_BULGE_DEPTH);
	const printPoints = bulgePoints.filter((point) => hasPrintOutside(analysis.planes, side, point));
	return printPoints.length < MIN_PRINT_POINT_COUNT
		? null
		: moveSideOutward(side, length, bulgePoints);
}
