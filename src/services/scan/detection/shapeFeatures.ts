import type { Size } from "@/utils/size";
import { backProjectSides, getHomography } from "../imaging/perspective";
import { applySoftsign } from "./contrast";
import { getSideLength, type Side } from "./cornerGraph";
import { createLine, getMidpoint, getOffset, getTurnSine } from "./lineGeometry";

/** In photo diagonals: from a wide main camera to a slight zoom. */
const FOCAL_LENGTHS = [0.55, 0.75, 1.05];
/** US Letter, A4 and an ID card. */
const COMMON_RATIOS = [11 / 8.5, Math.SQRT2, 1.586];
/** The errors that map to a feature value of 0.5. */
const HALF_COSINE = 0.04;
const HALF_RATIO_ERROR = 0.04;

/** How far the outline is from the image of a rectangle, and from that of a common paper. */
function describeRectangle([first, second, third, fourth]: Side[], size: Size): number[] {
	const homography = getHomography([
		first.start.point,
		second.start.point,
		third.start.point,
		fourth.start.point,
	]);
	const diagonal = Math.hypot(size.width, size.height);
	const [{ aspectRatio, cosine }] = FOCAL_LENGTHS.map((focalLength) =>
		backProjectSides(homography, size, focalLength * diagonal),
	).sort((left, right) => Math.abs(left.cosine) - Math.abs(right.cosine));
	const elongation = Math.max(aspectRatio, 1 / aspectRatio);
	const ratioError = Math.min(...COMMON_RATIOS.map((ratio) => Math.abs(elongation / ratio - 1)));
	return [
		applySoftsign(Math.abs(cosine), HALF_COSINE),
		applySoftsign(ratioError, HALF_RATIO_ERROR),
	];
}

export function describeShape(sides: Side[], { width, height }: Size): number[] {
	const lines = sides.map(({ border }) => border.line);
	const lengths = sides.map(getSideLength);
	const midpoints = sides.map(({ start, end }) => getMidpoint(start.point, end.point));
	const center = getMidpoint(midpoints[0], midpoints[2]);
	const imageCenter = { x: width / 2, y: height / 2 };
	const convergences = [0, 1].map((index) => Math.abs(getTurnSine(lines[index], lines[index + 2])));
	const axisSine = getTurnSine(
		createLine(midpoints[0], midpoints[2]),
		createLine(midpoints[1], midpoints[3]),
	);
	return [
		Math.hypot(center.x / imageCenter.x - 1, center.y / imageCenter.y - 1),
		Math.min(...lines.map((line) => getOffset(line, imageCenter))) / Math.min(width, height),
		Math.abs(Math.log((lengths[0] + lengths[2]) / (lengths[1] + lengths[3]))),
		Math.min(...convergences),
		Math.max(...convergences),
		Math.sqrt(Math.max(0, 1 - axisSine * axisSine)),
		...describeRectangle(sides, { width, height }),
	];
}
