import { getRectangleCorners, type Point, type Quad, type Size } from "../geometry";
import { estimateAspectRatio } from "./perspective";
import type { PageEdit } from "./types";

export interface PageLayout extends Size {
	/** The photo points that become the page's corners, clockwise from its top left. */
	corners: Quad;
	/** Page pixels per photo pixel, at most 1. */
	scale: number;
}

function getDistance(from: Point, to: Point): number {
	return Math.hypot(to.x - from.x, to.y - from.y);
}

function rotateCorners(corners: Quad, rotation: PageEdit["rotation"]): Quad {
	const getCorner = (index: number) => corners[(index + 4 - rotation / 90) % 4];
	return [getCorner(0), getCorner(1), getCorner(2), getCorner(3)];
}

/** Sizes the page to the resolution that the photo has, limited to `maxPixelCount`. */
export function getPageLayout(photoSize: Size, edit: PageEdit, maxPixelCount: number): PageLayout {
	const corners = rotateCorners(edit.corners ?? getRectangleCorners(photoSize), edit.rotation);
	const [topLeft, topRight, bottomRight, bottomLeft] = corners;
	const aspectRatio = estimateAspectRatio(corners, photoSize);
	const fullHeight = Math.max(
		getDistance(topLeft, bottomLeft),
		getDistance(topRight, bottomRight),
		getDistance(topLeft, topRight) / aspectRatio,
		getDistance(bottomLeft, bottomRight) / aspectRatio,
	);
	const fullWidth = fullHeight * aspectRatio;
	const scale = Math.min(1, Math.sqrt(maxPixelCount / (fullWidth * fullHeight)));
	return {
		corners,
		scale,
		width: Math.max(1, Math.round(fullWidth * scale)),
		height: Math.max(1, Math.round(fullHeight * scale)),
	};
}
