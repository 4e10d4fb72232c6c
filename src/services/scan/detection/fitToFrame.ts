import type { Size } from "@/utils/size";
import { getRectangleCorners, type Quad } from "../geometry";
import { getOffset, getTurnSine, type Line } from "./lineGeometry";
import { getArea, getSideLines, getVertices, intersectPolygons, type Polygon } from "./polygons";

/** The deepest cut into the page, as a fraction of its mean side. Margins are wider than this. */
const MAX_CUT_DEPTH = 0.02;
/** Rejects outlines that are not convex or that have a nearly straight corner. */
const MIN_CORNER_SINE = 0.2;
const SIDE_COUNT = 4;

/** The sides of `polygon` in the order top, right, bottom, left. */
function getOrderedSides(polygon: Polygon): Line[] {
	const sides = getSideLines(polygon);
	const directions = sides.map(({ directionX }) => directionX);
	const topIndex = directions.indexOf(Math.max(...directions));
	return [...sides.slice(topIndex), ...sides.slice(0, topIndex)];
}

function getClampedCorners(sides: Line[], { width, height }: Size): Quad {
	const [topLeft, topRight, bottomRight, bottomLeft] = getVertices(sides).map(({ x, y }) => ({
		x: Math.max(0, Math.min(width, x)),
		y: Math.max(0, Math.min(height, y)),
	}));
	return [topLeft, topRight, bottomRight, bottomLeft];
}

function isEnclosing(crop: Polygon, page: Polygon): boolean {
	const tolerance = MAX_CUT_DEPTH * Math.sqrt(getArea(page));
	return getSideLines(crop).every(
		(side, index, sides) =>
			getTurnSine(side, sides[(index + 1) % SIDE_COUNT]) > MIN_CORNER_SINE &&
			page.every((point) => getOffset(side, point) > -tolerance),
	);
}

/**
 * Returns four corners inside the image, clockwise from the top left. Clamping a corner that is far
 * out of frame would cut across the page, so sides are replaced with the frame's until none does.
 */
export function fitToFrame(page: Polygon, size: Size): Quad {
	const frame = getRectangleCorners(size);
	const frameSides = getSideLines(frame);
	const pageSides = getOrderedSides(page);
	const visiblePage = intersectPolygons(page, frame);
	let smallest = frame;
	for (let replacementMask = 0; replacementMask < 2 ** SIDE_COUNT; replacementMask++) {
		const sides = pageSides.map((side, index) =>
			replacementMask & (1 << index) ? frameSides[index] : side,
		);
		const crop = getClampedCorners(sides, size);
		if (isEnclosing(crop, visiblePage) && getArea(crop) < getArea(smallest)) smallest = crop;
	}
	return smallest;
}
