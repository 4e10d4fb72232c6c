import { getPixelIndex, type Planes } from "./planes";

/** The appearance of the narrow strip on one side of a line. */
export interface Band {
	/** The brightest sample, which is the surface itself rather than the print on it. */
	luma: number;
	chroma: number;
	/** Brightest minus darkest sample: near 0 in a page's margin, large in text. */
	lumaRange: number;
}

/** Distances from the line in pixels. The first clears the blur of the edge itself. */
const NEAR_DISTANCE = 2.5;
const MIDDLE_DISTANCE = 4.5;
const FAR_DISTANCE = 7;

/** Samples the strip that starts at (x, y) and extends along the unit vector (normalX, normalY). */
export function sampleBand(
	{ width, height, luma, chroma }: Planes,
	x: number,
	y: number,
	normalX: number,
	normalY: number,
): Band {
	const near = getPixelIndex(
		width,
		height,
		x + normalX * NEAR_DISTANCE,
		y + normalY * NEAR_DISTANCE,
	);
	const middle = getPixelIndex(
		width,
		height,
		x + normalX * MIDDLE_DISTANCE,
		y + normalY * MIDDLE_DISTANCE,
	);
	const far = getPixelIndex(width, height, x + normalX * FAR_DISTANCE, y + normalY * FAR_DISTANCE);
	const isNearBrighter = luma[near] > luma[middle];
	let brightest = isNearBrighter ? near : middle;
	let darkest = isNearBrighter ? middle : near;
	if (luma[far] > luma[brightest]) brightest = far;
	else if (luma[far] < luma[darkest]) darkest = far;
	return {
		luma: luma[brightest],
		chroma: chroma[brightest],
		lumaRange: luma[brightest] - luma[darkest],
	};
}

/** How much two surfaces differ, in levels. It is near 0 across a printed rule or a row of text. */
export function getBandDifference(first: Band, second: Band): number {
	return Math.abs(first.luma - second.luma) + Math.abs(first.chroma - second.chroma);
}
