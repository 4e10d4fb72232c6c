import type { Point } from "../geometry";
import { encloseBulges } from "./bulges";
import { findCrossing } from "./crossings";
import type { EdgeMap } from "./edges";
import type { ImageAnalysis } from "./imageAnalysis";
import {
	createLine,
	fitLine,
	getOffset,
	getPosition,
	intersectLines,
	type Line,
} from "./lineGeometry";
import type { Polygon } from "./polygons";

const STATION_COUNT = 32;
/** In pixels. It is less than any margin, so a side cannot move onto the text. */
const SEARCH_RADIUS = 3;
/** A side with fewer agreeing stations is a binding, a gutter or mostly hidden, and stays as it is. */
const MIN_STATION_SHARE = 0.55;
/** Points further than this many pixels from the first fit belong to another edge. */
const MAX_RESIDUAL = 1.5;

function refineSide(edges: EdgeMap, start: Point, end: Point): Line {
	const side = createLine(start, end);
	const spacing = getPosition(side, end) / STATION_COUNT;
	const rising: Point[] = [];
	const falling: Point[] = [];
	for (let station = 0.5; station < STATION_COUNT; station++) {
		const crossing = findCrossing(edges, side, station * spacing, 0, SEARCH_RADIUS);
		if (crossing) (crossing.step > 0 ? rising : falling).push(crossing.point);
	}
	const points = rising.length > falling.length ? rising : falling;
	const minPointCount = MIN_STATION_SHARE * STATION_COUNT;
	if (points.length < minPointCount) return side;
	const firstFit = fitLine(points);
	const inliers = points.filter((point) => Math.abs(getOffset(firstFit, point)) < MAX_RESIDUAL);
	return inliers.length < minPointCount ? side : fitLine(inliers);
}

/** Fits each side to the edge between its corners; the line it came from may cover only a part. */
export function refineOutline(analysis: ImageAnalysis, outline: Polygon): Polygon {
	const sides = outline.map((start, index) => {
		const end = outline[(index + 1) % outline.length];
		return encloseBulges(analysis, start, end) ?? refineSide(analysis.fineEdges, start, end);
	});
	return sides.map((side, index) => intersectLines(side, sides[(index + 1) % sides.length]));
}
