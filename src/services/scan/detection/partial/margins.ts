import type { Point } from "../../geometry";
import { createLine, fitLine, getOffset, getPosition, getTurnCosine } from "../lineGeometry";
import { getLineEnds, type PrintLine } from "../print/printLines";
import { getQuantile } from "../statistics";
import type { MeasuredLine } from "./convergence";

/** The ends of fewer lines can be in a row by chance. */
const MIN_ALIGNED_COUNT = 5;
const MIN_ALIGNED_FRACTION = 0.4;
/** In heights of the print. */
const MAX_OFFSET = 0.4;
const MAX_COSINE = 0.4;
/** Each pair among this many of the longest lines proposes a margin. */
const PROPOSING_LINE_COUNT = 10;

function findAlignedPoints(points: Point[], tolerance: number): Point[] {
	const proposingPoints = points.slice(0, PROPOSING_LINE_COUNT);
	return proposingPoints
		.flatMap((start, index) => proposingPoints.slice(0, index).map((end) => createLine(start, end)))
		.map((line) => points.filter((point) => Math.abs(getOffset(line, point)) < tolerance))
		.reduce((largest, group) => (group.length > largest.length ? group : largest), []);
}

/** Returns the straight margins on which many of `lines` start or end. */
export function findMargins(lines: PrintLine[]): MeasuredLine[] {
	const thicknesses = lines.map(({ thickness }) => thickness);
	const tolerance = MAX_OFFSET * getQuantile(thicknesses, 0.5);
	const lineEnds = lines.map(getLineEnds);
	return [0, 1].flatMap((endIndex) => {
		const points = findAlignedPoints(
			lineEnds.map((ends) => ends[endIndex]),
			tolerance,
		);
		if (points.length < Math.max(MIN_ALIGNED_COUNT, MIN_ALIGNED_FRACTION * lines.length)) return [];
		const line = fitLine(points);
		if (Math.abs(getTurnCosine(line, lines[0].axis)) > MAX_COSINE) return [];
		const positions = points.map((point) => getPosition(line, point));
		return [{ line, deviation: tolerance / (Math.max(...positions) - Math.min(...positions)) }];
	});
}
