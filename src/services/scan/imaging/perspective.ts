import type { Size } from "@/utils/size";
import type { Point, Quad } from "../geometry";

/** A 3x3 matrix in row-major order. */
export type Matrix = number[];

/** Focal length of a phone's main camera, in photo diagonals (28 mm equivalent). */
export const TYPICAL_FOCAL_LENGTH = 0.65;
/** Standard deviation of the logarithm of the focal length across phones and zoom levels. */
const FOCAL_LENGTH_DEVIATION = 0.3;
/** Standard deviation of the cosine of a page's corner angle, due to curl and corner error. */
const COSINE_DEVIATION = 0.01;
/** Long side over short side of ISO 216 (A4) and US Letter paper. */
const PAPER_RATIOS = [Math.SQRT2, 11 / 8.5];
const MAX_SNAP_ERROR = 0.03;

/** Returns the homography that maps the unit square to `quad`. */
export function getHomography([p0, p1, p2, p3]: Quad): Matrix {
	const skewX = p0.x - p1.x + p2.x - p3.x;
	const skewY = p0.y - p1.y + p2.y - p3.y;
	const determinant = (p1.x - p2.x) * (p3.y - p2.y) - (p3.x - p2.x) * (p1.y - p2.y);
	const g = (skewX * (p3.y - p2.y) - skewY * (p3.x - p2.x)) / determinant;
	const h = (skewY * (p1.x - p2.x) - skewX * (p1.y - p2.y)) / determinant;
	return [
		[p1.x * (g + 1) - p0.x, p3.x * (h + 1) - p0.x, p0.x],
		[p1.y * (g + 1) - p0.y, p3.y * (h + 1) - p0.y, p0.y],
		[g, h, 1],
	].flat();
}

export function transformPoint([a, b, c, d, e, f, g, h, i]: Matrix, { x, y }: Point): Point {
	const depth = g * x + h * y + i;
	return { x: (a * x + b * y + c) / depth, y: (d * x + e * y + f) / depth };
}

export function invertMatrix([a, b, c, d, e, f, g, h, i]: Matrix): Matrix {
	const adjugate = [
		[e * i - f * h, c * h - b * i, b * f - c * e],
		[f * g - d * i, a * i - c * g, c * d - a * f],
		[d * h - e * g, b * g - a * h, a * e - b * d],
	];
	const determinant = a * adjugate[0][0] + b * adjugate[1][0] + c * adjugate[2][0];
	return adjugate.flat().map((value) => value / determinant);
}

/** Returns the homography that maps `quad` to a rectangle of `size` at the origin. */
export function getFlatteningMatrix(quad: Quad, size: Size): Matrix {
	const rowScales = [size.width, size.height, 1];
	return invertMatrix(getHomography(quad)).map(
		(value, index) => value * rowScales[Math.floor(index / 3)],
	);
}

/** Back-projects the page's top and left sides through a pinhole camera at the photo's centre. */
export function backProjectSides(
	homography: Matrix,
	photoSize: Size,
	focalLength: number,
): { aspectRatio: number; cosine: number } {
	const [a, b, , d, e, , g, h] = homography;
	const centerX = photoSize.width / 2;
	const centerY = photoSize.height / 2;
	const top = [a - centerX * g, d - centerY * g, focalLength * g];
	const left = [b - centerX * h, e - centerY * h, focalLength * h];
	const width = Math.hypot(...top);
	const height = Math.hypot(...left);
	const dotProduct = top[0] * left[0] + top[1] * left[1] + top[2] * left[2];
	return { aspectRatio: width / height, cosine: dotProduct / (width * height) };
}

/** A crop without foreshortening has exact proportions, so its tolerance is zero. */
function snapToPaperRatio(aspectRatio: number, homography: Matrix): number {
	const foreshortening = Math.abs(homography[6]) + Math.abs(homography[7]);
	const tolerance = Math.min(MAX_SNAP_ERROR, foreshortening);
	const paperRatios = PAPER_RATIOS.flatMap((ratio) => [ratio, 1 / ratio]);
	return paperRatios.find((ratio) => Math.abs(aspectRatio / ratio - 1) < tolerance) ?? aspectRatio;
}

/**
 * Estimates width over height of the rectangle that appears as `corners`. The focal length is
 * the most probable one given that the sides are perpendicular. The prior is needed because the
 * corners do not determine the focal length when two sides are parallel in the photo.
 */
export function estimateAspectRatio(corners: Quad, photoSize: Size): number {
	const homography = getHomography(corners);
	const typicalFocalLength = TYPICAL_FOCAL_LENGTH * Math.hypot(photoSize.width, photoSize.height);
	let bestEstimate = { cost: Number.POSITIVE_INFINITY, aspectRatio: Number.NaN };
	for (let logZoom = -1; logZoom <= 1.5; logZoom += 0.01) {
		const focalLength = typicalFocalLength * Math.exp(logZoom);
		const { aspectRatio, cosine } = backProjectSides(homography, photoSize, focalLength);
		const cost = (cosine / COSINE_DEVIATION) ** 2 + (logZoom / FOCAL_LENGTH_DEVIATION) ** 2;
		if (cost < bestEstimate.cost) bestEstimate = { cost, aspectRatio };
	}
	return snapToPaperRatio(bestEstimate.aspectRatio, homography);
}
