import type { Size } from "@/utils/size";
import { getRectangleCorners, type Point } from "../geometry";
import { createLine, getOffset, intersectLines, type Line } from "./lineGeometry";

/** The vertices of a convex polygon, clockwise. */
export type Polygon = readonly Point[];

/** Line `i` runs from vertex `i` to the next one, with the interior on its right. */
export function getSideLines(polygon: Polygon): Line[] {
	return polygon.map((point, index) => createLine(point, polygon[(index + 1) % polygon.length]));
}

/** The inverse of `getSideLines`. */
export function getVertices(sides: Line[]): Polygon {
	return sides.map((side, index) =>
		intersectLines(sides[(index + sides.length - 1) % sides.length], side),
	);
}

export function getArea(polygon: Polygon): number {
	return polygon.reduce((sum, point, index) => {
		const next = polygon[(index + 1) % polygon.length];
		return sum + (point.x * next.y - next.x * point.y) / 2;
	}, 0);
}

function clipPolygon(polygon: Polygon, line: Line): Polygon {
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

interface Overlap {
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
