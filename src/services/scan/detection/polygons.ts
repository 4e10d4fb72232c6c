import type { Size } from "@/utils/size";
import { getRectangleCorners, type Point, type Quad } from "../geometry";
import { createLine, getOffset, intersectLines, type Line } from "./lineGeometry";

/** The vertices of a convex polygon, clockwise. */
export type Polygon = readonly Point[];

/** A crop that keeps more of the photo than this is no different from none. */
const MAX_CROP_FRACTION = 0.99;

/** Line `i` runs from vertex `i` to the next one, with the interior on its right. */
export function getSideLines(polygon: Polygon): Line[] {
	return polygon.map((point, index) => createLine(point, polygon[(index + 1) % polygon.length]));
}

/** Returns the corners of four clockwise `sides`, starting at the top left. */
export function getOrderedCorners(sides: Line[]): Quad {
	const directions = sides.map(({ directionX }) => directionX);
	const topIndex = directions.indexOf(Math.max(...directions));
	const getCorner = (index: number): Point =>
		intersectLines(sides[(topIndex + index + 3) % 4], sides[(topIndex + index) % 4]);
	return [getCorner(0), getCorner(1), getCorner(2), getCorner(3)];
}

export function getArea(polygon: Polygon): number {
	return polygon.reduce((sum, point, index) => {
		const next = polygon[(index + 1) % polygon.length];
		return sum + (point.x * next.y - next.x * point.y) / 2;
	}, 0);
}

export function clipPolygon(polygon: Polygon, line: Line): Polygon {
	return polygon.flatMap((point, index) => {
		const next = polygon[(index + 1) % polygon.length];
		const offset = getOffset(line, point);
		const nextOffset = getOffset(line, next);
		const insideVertices = offset >= 0 ? [point] : [];
		if (offset * nextOffset >= 0) return insideVertices;
		const fraction = offset / (offset - nextOffset);
		return [
			...insideVertices,
			{ x: point.x + fraction * (next.x - point.x), y: point.y + fraction * (next.y - point.y) },
		];
	});
}

export function intersectPolygons(subject: Polygon, clip: Polygon): Polygon {
	return getSideLines(clip).reduce(clipPolygon, subject);
}

export interface Overlap {
	intersectionOverUnion: number;
	/** The fraction of the visible page that the crop keeps. */
	retainedFraction: number;
}

/** Compares the parts that are inside the photo. A null `detected` keeps the whole photo. */
export function measureOverlap(detected: Polygon | null, expected: Polygon, size: Size): Overlap {
	const frame = getRectangleCorners(size);
	const crop = intersectPolygons(detected ?? frame, frame);
	const pageArea = getArea(intersectPolygons(expected, frame));
	const intersectionArea = getArea(intersectPolygons(crop, expected));
	return {
		intersectionOverUnion: intersectionArea / (getArea(crop) + pageArea - intersectionArea),
		retainedFraction: intersectionArea / pageArea,
	};
}

/** Whether `corners` leave out a noticeable part of a photo of `size`. */
export function isCrop(corners: Polygon, size: Size): boolean {
	return (
		measureOverlap(corners, getRectangleCorners(size), size).retainedFraction <= MAX_CROP_FRACTION
	);
}
