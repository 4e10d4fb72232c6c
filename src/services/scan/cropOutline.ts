// These functions are worklets, because the crop gesture calls them on the UI thread.

import type { Size } from "@/utils/size";
import type { Point, Quad } from "./geometry";

/** The smallest distance of a corner from the diagonal between its neighbours, in short sides. */
const MIN_CORNER_DEPTH = 0.02;
const BISECTION_STEP_COUNT = 12;

/** Returns a value of 0 or less if `quad` is concave, crosses itself or runs counterclockwise. */
function getSmallestCornerDepth(quad: Quad): number {
	"worklet";
	const depths = quad.map((corner, index) => {
		const previous = quad[(index + 3) % 4];
		const next = quad[(index + 1) % 4];
		const diagonal = { x: next.x - previous.x, y: next.y - previous.y };
		const crossProduct =
			(corner.x - previous.x) * diagonal.y - (corner.y - previous.y) * diagonal.x;
		return crossProduct / Math.max(1, Math.hypot(diagonal.x, diagonal.y));
	});
	return Math.min(...depths);
}

/**
 * Moves the corner at `cornerIndex` towards `target`, as far as it stays inside `bounds` and
 * the outline stays convex.
 */
export function moveCorner(
	quad: Quad,
	cornerIndex: number,
	target: Point,
	bounds: Point & Size,
): Quad {
	"worklet";
	const start = quad[cornerIndex];
	const deltaX = Math.min(Math.max(target.x, bounds.x), bounds.x + bounds.width) - start.x;
	const deltaY = Math.min(Math.max(target.y, bounds.y), bounds.y + bounds.height) - start.y;
	// A detected outline may be narrower than the limit; it can then only widen.
	const minDepth = Math.min(
		MIN_CORNER_DEPTH * Math.min(bounds.width, bounds.height),
		getSmallestCornerDepth(quad),
	);
	const getMovedQuad = (fraction: number): Quad => {
		const corners: [Point, Point, Point, Point] = [...quad];
		corners[cornerIndex] = { x: start.x + deltaX * fraction, y: start.y + deltaY * fraction };
		return corners;
	};

	if (getSmallestCornerDepth(getMovedQuad(1)) >= minDepth) return getMovedQuad(1);
	let validFraction = 0;
	for (let step = 1; step <= BISECTION_STEP_COUNT; step++) {
		const fraction = validFraction + 2 ** -step;
		if (getSmallestCornerDepth(getMovedQuad(fraction)) >= minDepth) validFraction = fraction;
	}
	return getMovedQuad(validFraction);
}
