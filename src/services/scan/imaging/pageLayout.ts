import type { Size } from "@/utils/size";
import { getRectangleCorners, isConvexQuad, type Point, type Quad } from "../geometry";
import { estimateAspectRatio } from "./perspective";
import type { PageEdit } from "./types";

export interface PageLayout {
	/** The photo points that become the page's corners, clockwise from its top left. */
	corners: Quad;
	/** The page in its true proportions, at the resolution that the photo has. */
	fullSize: Size;
	/** The resolution of an A4 page with as many pixels as `fullSize`. */
	fullDpi: number;
}

const A4_SQUARE_INCHES = (210 / 25.4) * (297 / 25.4);

function getDistance(from: Point, to: Point): number {
	return Math.hypot(to.x - from.x, to.y - from.y);
}

function rotateCorners(corners: Quad, rotation: PageEdit["rotation"]): Quad {
	const getCorner = (index: number) => corners[(index + 4 - rotation / 90) % 4];
	return [getCorner(0), getCorner(1), getCorner(2), getCorner(3)];
}

export function getPageLayout(photoSize: Size, edit: Omit<PageEdit, "look">): PageLayout {
	const corners = rotateCorners(edit.corners ?? getRectangleCorners(photoSize), edit.rotation);
	if (!isConvexQuad(corners)) {
		throw new RangeError(
			`edit.corners is not convex and clockwise: ${JSON.stringify(edit.corners)}`,
		);
	}
	const [topLeft, topRight, bottomRight, bottomLeft] = corners;
	const aspectRatio = estimateAspectRatio(corners, photoSize);
	const fullHeight = Math.max(
		getDistance(topLeft, bottomLeft),
		getDistance(topRight, bottomRight),
		getDistance(topLeft, topRight) / aspectRatio,
		getDistance(bottomLeft, bottomRight) / aspectRatio,
	);
	const fullWidth = fullHeight * aspectRatio;
	return {
		corners,
		fullSize: { width: fullWidth, height: fullHeight },
		fullDpi: Math.sqrt((fullWidth * fullHeight) / A4_SQUARE_INCHES),
	};
}

/** Returns the scale that brings the page to `dpi`, or 1 if the photo has fewer pixels. */
export function getPageScale({ fullDpi }: PageLayout, dpi: number): number {
	return Math.min(1, dpi / fullDpi);
}
