import type { Point } from "../geometry";
import type { ImageAnalysis } from "./imageAnalysis";
import { getOffset, getPosition, type Line, reverseLine } from "./lineGeometry";
import { selectLines } from "./lines";
import { measureProfile, type Profile, SAMPLE_SPACING } from "./profiles";

/** A line that may bound the page, directed so that the page is on its right. */
export interface Border {
	line: Line;
	profile: Profile;
	/** 1 if the border runs in the direction of its profile, otherwise -1. */
	direction: 1 | -1;
	/** Whether this is a limit of the photo, which bounds a page that extends past it. */
	isFrame: boolean;
}

/** How far outside a border the center of the photo may lie, as a fraction of the long side. */
const MAX_CENTER_DISTANCE = 0.25;
/** The number of samples that count as next to a corner. */
const CORNER_SAMPLE_COUNT = 5;

/** Index into the profile's prefix sums that is nearest to `point`. */
export function getSampleIndex({ line, sampleCount }: Profile, point: Point): number {
	const index = Math.round(getPosition(line, point) / SAMPLE_SPACING);
	return Math.max(0, Math.min(sampleCount, index));
}

/** Mean edge evidence over the samples just after (`sign` 1) or before (-1) `sample` on `border`. */
export function getAdjacentEvidence(
	{ profile, direction }: Border,
	sample: number,
	sign: 1 | -1,
): number {
	const { evidence } = profile.edge;
	const span = sign * direction * CORNER_SAMPLE_COUNT;
	const limit = Math.max(0, Math.min(profile.sampleCount, sample + span));
	return (evidence[limit] - evidence[sample]) / span;
}

export function findBorders(analysis: ImageAnalysis): Border[] {
	const { planes, segments } = analysis;
	const edgeBorders = selectLines(planes, segments).flatMap((line): Border[] => {
		const profile = measureProfile(analysis, line);
		return [
			{ line, profile, direction: 1, isFrame: false },
			{ line: reverseLine(line), profile, direction: -1, isFrame: false },
		];
	});
	const frameBorders = [
		{ x: 0, y: 0, directionX: 1, directionY: 0 },
		{ x: planes.width, y: 0, directionX: 0, directionY: 1 },
		{ x: planes.width, y: planes.height, directionX: -1, directionY: 0 },
		{ x: 0, y: planes.height, directionX: 0, directionY: -1 },
	].map(
		(line): Border => ({
			line,
			profile: measureProfile(analysis, line),
			direction: 1,
			isFrame: true,
		}),
	);
	const center = { x: planes.width / 2, y: planes.height / 2 };
	const minOffset = -MAX_CENTER_DISTANCE * Math.max(planes.width, planes.height);
	return [
		...edgeBorders.filter(({ line }) => getOffset(line, center) > minOffset),
		...frameBorders,
	];
}
