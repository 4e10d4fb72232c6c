import type { Point } from "../geometry";
import { sampleBand } from "./bands";
import { encloseBulges } from "./bulges";
import { type Crossing, findCrossing } from "./crossings";
import type { ImageAnalysis } from "./imageAnalysis";
import { alignLine, createLine, fitLine, getOffset, getPosition, type Line } from "./lineGeometry";
import type { Polygon } from "./polygons";

const SAMPLE_COUNT = 32;
/** In pixels. It is less than a typical margin, so that a side stays off the text. */
const SEARCH_RADIUS = 3;
/** A side can follow wood grain or a shadow beside the paper, so a second search lies further in. */
const INNER_SEARCH_OFFSET = 5;
const MIN_INNER_STEP_RATIO = 3;
/** A side with fewer agreeing samples is a binding, a gutter or mostly hidden, and stays as it is. */
const MIN_SAMPLE_FRACTION = 0.55;
/** Points further than this many pixels from the first fit belong to another edge. */
const MAX_RESIDUAL = 1.5;

/** The edge at `side`, unless a much stronger one just inside leads onto a brighter surface. */
function findPaperEdge(
	{ planes, fineEdges }: ImageAnalysis,
	side: Line,
	position: number,
): Crossing | null {
	const near = findCrossing(fineEdges, side, position, 0, SEARCH_RADIUS);
	const inner = findCrossing(fineEdges, side, position, INNER_SEARCH_OFFSET, SEARCH_RADIUS);
	if (!inner || inner.step < MIN_INNER_STEP_RATIO * Math.abs(near?.step ?? 0)) return near;
	const { x, y } = inner.point;
	const inside = sampleBand(planes, x, y, -side.directionY, side.directionX);
	const outside = sampleBand(planes, x, y, side.directionY, -side.directionX);
	return inside.luma - outside.luma > inner.step / 2 ? inner : near;
}

function refineSide(analysis: ImageAnalysis, start: Point, end: Point): Line {
	const side = createLine(start, end);
	const spacing = getPosition(side, end) / SAMPLE_COUNT;
	const rising: Point[] = [];
	const falling: Point[] = [];
	for (let sample = 0.5; sample < SAMPLE_COUNT; sample++) {
		const crossing = findPaperEdge(analysis, side, sample * spacing);
		if (crossing) (crossing.step > 0 ? rising : falling).push(crossing.point);
	}
	const points = rising.length > falling.length ? rising : falling;
	const minPointCount = MIN_SAMPLE_FRACTION * SAMPLE_COUNT;
	if (points.length < minPointCount) return side;
	const firstFit = fitLine(points);
	const inliers = points.filter((point) => Math.abs(getOffset(firstFit, point)) < MAX_RESIDUAL);
	return inliers.length < minPointCount ? side : alignLine(fitLine(inliers), side);
}

/** Fits each side to the edge between its corners; the line it came from may cover only a part. */
export function refineOutline(analysis: ImageAnalysis, outline: Polygon): Line[] {
	return outline.map((start, index) => {
		const end = outline[(index + 1) % outline.length];
		return encloseBulges(analysis, start, end) ?? refineSide(analysis, start, end);
	});
}
