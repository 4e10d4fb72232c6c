import type { Point, Quad } from "../geometry";
import { findBorders } from "./borders";
import { analyzeImage } from "./imageAnalysis";
import { findOutlines } from "./outlines";
import type { RgbaImage } from "./planes";

/** Length in pixels of the long side of the image that `detectCorners` expects. */
export const DETECTION_LONG_SIDE = 384;

const MIN_OUTLINE_SCORE = 20;

/** Returns the page's corners in the pixels of `image`, or null to keep the whole photo. */
export function detectCorners(image: RgbaImage): Quad | null {
	const [best] = findOutlines(findBorders(analyzeImage(image)), image);
	if (!best || best.score < MIN_OUTLINE_SCORE) return null;
	const points = best.sides.map(
		({ start }): Point => ({
			x: Math.max(0, Math.min(image.width, start.point.x)),
			y: Math.max(0, Math.min(image.height, start.point.y)),
		}),
	);
	const directions = best.sides.map(({ border }) => border.line.directionX);
	const top = directions.indexOf(Math.max(...directions));
	return [points[top], points[(top + 1) % 4], points[(top + 2) % 4], points[(top + 3) % 4]];
}
