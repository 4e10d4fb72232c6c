import type { Point } from "../geometry";
import { type EdgeMap, getAlignedStep, locateEdgePixel } from "./edges";
import { getPointAt, type Line } from "./lineGeometry";
import { getPixelIndex } from "./planes";

export interface Crossing {
	point: Point;
	/** Signed contrast in levels, from the left of the side to its right. */
	step: number;
}

/** The strongest edge that runs along `side` at `position`, within `radius` of `centerOffset`. */
export function findCrossing(
	edges: EdgeMap,
	side: Line,
	position: number,
	centerOffset: number,
	radius: number,
): Crossing | null {
	let strongestIndex = -1;
	let strongestStep = 0;
	for (let offset = centerOffset - radius; offset <= centerOffset + radius; offset++) {
		const { x, y } = getPointAt(side, position, offset);
		const index = getPixelIndex(edges.width, edges.height, x, y);
		if (!edges.isEdge[index]) continue;
		const step = getAlignedStep(edges, index, -side.directionY, side.directionX);
		if (Math.abs(step) > Math.abs(strongestStep)) {
			strongestIndex = index;
			strongestStep = step;
		}
	}
	if (strongestIndex < 0) return null;
	const isVertical = Math.abs(side.directionY) > Math.abs(side.directionX);
	return { point: locateEdgePixel(edges, strongestIndex, isVertical, 1), step: strongestStep };
}
