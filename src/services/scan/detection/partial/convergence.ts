import type { Size } from "@/utils/size";
import type { Point } from "../../geometry";
import { TYPICAL_FOCAL_LENGTH } from "../../imaging/perspective";
import {
	createLine,
	getOffset,
	getPointAt,
	getPosition,
	getTurnCosine,
	getTurnSine,
	type Line,
	turnLine,
} from "../lineGeometry";

/** Lines that are parallel on the page, and so meet in one point of the photo's plane. */
export interface LineFamily {
	/** A line through the photo's center, in about the family's direction. */
	axis: Line;
	focalLength: number;
	/** The slope, relative to `axis`, of the member that passes through the center. */
	slope: number;
	/** How much the slope falls for each focal length to the right of the center. */
	convergence: number;
}

export interface MeasuredLine {
	line: Line;
	/** The standard deviation of its angle, in radians. */
	deviation: number;
}

interface Observation {
	/** Where the line passes the center, in focal lengths to the right of it. */
	intercept: number;
	slope: number;
	deviation: number;
}

/** Phones are held within about 17 degrees of square to the page. */
const CONVERGENCE_DEVIATION = 0.3;
/** The page's two directions are perpendicular, up to the error of the focal length. */
const RIGHT_ANGLE_DEVIATION = 0.012;
/** In deviations. The tolerance for outliers narrows as the fit improves. */
const OUTLIER_SCALES = [100, 16, 8, 4, 2, 2];

/** Fits `slope = a - convergence * intercept` by iteratively reweighted least squares. */
function fitFamily(
	axis: Line,
	focalLength: number,
	lines: MeasuredLine[],
	priors: Observation[],
): LineFamily {
	const observations = lines
		.filter(({ line }) => Math.abs(getTurnCosine(axis, line)) > Math.SQRT1_2)
		.map(({ line, deviation }) => {
			const slope = getTurnSine(axis, line) / getTurnCosine(axis, line);
			const intercept = (getOffset(axis, line) - slope * getPosition(axis, line)) / focalLength;
			return { intercept, slope, deviation };
		})
		.concat(priors);
	const family = { axis, focalLength, slope: 0, convergence: 0 };
	for (const outlierScale of OUTLIER_SCALES) {
		const sums = { weight: 0, x: 0, y: 0, xx: CONVERGENCE_DEVIATION ** -2, xy: 0 };
		for (const { intercept, slope, deviation } of observations) {
			const error = family.slope - family.convergence * intercept - slope;
			const weight = 1 / (deviation ** 2 + (error / outlierScale) ** 2);
			sums.weight += weight;
			sums.x += weight * intercept;
			sums.y += weight * slope;
			sums.xx += weight * intercept * intercept;
			sums.xy += weight * intercept * slope;
		}
		const { weight, x, y, xx, xy } = sums;
		family.convergence = (x * y - weight * xy) / (weight * xx - x * x);
		family.slope = (y + family.convergence * x) / weight;
	}
	return family;
}

/** Returns the page's two directions: that of `lines[0]`, and the one clockwise from it. */
export function fitPageDirections(lines: MeasuredLine[], { width, height }: Size): LineFamily[] {
	const axis = { ...lines[0].line, x: width / 2, y: height / 2 };
	const focalLength = TYPICAL_FOCAL_LENGTH * Math.hypot(width, height);
	const rows = fitFamily(axis, focalLength, lines, []);
	// In the camera's space, a right angle to the rows fixes the slope of one particular column.
	const rightAngle = {
		intercept: rows.convergence,
		slope: rows.slope,
		deviation: RIGHT_ANGLE_DEVIATION,
	};
	return [rows, fitFamily(turnLine(axis), focalLength, lines, [rightAngle])];
}

/** Returns the member of `family` that passes through `point`. */
export function getFamilyLine(family: LineFamily, point: Point): Line {
	const { axis, focalLength, slope, convergence } = family;
	const run = 1 - (convergence * getPosition(axis, point)) / focalLength;
	const rise = slope - (convergence * getOffset(axis, point)) / focalLength;
	return createLine(point, getPointAt({ ...axis, x: point.x, y: point.y }, run, rise));
}
