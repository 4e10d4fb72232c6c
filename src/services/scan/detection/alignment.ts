import type { Line } from "./lineGeometry";
import type { Segment } from "./segments";

/** Bounds the running time. Shorter segments also have less certain directions. */
const MAX_SEGMENT_COUNT = 64;
/** In pixels. A nearer segment is the outline's own edge. */
const MIN_DISTANCE = 4;
/** The sines at which a segment counts as half aligned: exactly, and roughly. */
const EXACT_SINE = 0.025;
const ROUGH_SINE = 0.12;
/** In pixels. It keeps fractions stable in a region without segments. */
const LENGTH_FLOOR = 60;

export interface SegmentAxis extends Line {
	length: number;
}

export function selectLongSegments(segments: Segment[]): SegmentAxis[] {
	return [...segments]
		.sort((first, second) => second.length - first.length)
		.slice(0, MAX_SEGMENT_COUNT)
		.map(({ line, length }) => ({ ...line, length }));
}

/** A segment as seen from a side: how far inside it lies, and the sine of their angle. */
interface Placement {
	offset: number;
	sine: number;
}

function placeSegment({ x, y, directionX, directionY }: Line, segment: Line): Placement {
	return {
		offset: (segment.y - y) * directionX - (segment.x - x) * directionY,
		sine: directionX * segment.directionY - directionY * segment.directionX,
	};
}

/** Returns about the sine between a segment and its line to where two opposite sides meet. */
function getPerspectiveSine(first: Placement, second: Placement): number {
	return Math.abs(
		(first.sine * second.offset - second.sine * first.offset) / (first.offset + second.offset),
	);
}

/**
 * Describes how well rows of print, rules and other edges follow the perspective of `sides`. Those
 * inside a page do. Those outside do if the outline is only a box that is printed on a page.
 */
export function describeAlignment(segments: SegmentAxis[], sides: Line[]): number[] {
	const inside = { length: LENGTH_FLOOR, exactLength: 0, roughLength: 0 };
	const outside = { ...inside };
	for (let index = 0; index < segments.length; index++) {
		const segment = segments[index];
		const top = placeSegment(sides[0], segment);
		const right = placeSegment(sides[1], segment);
		const bottom = placeSegment(sides[2], segment);
		const left = placeSegment(sides[3], segment);
		const depth = Math.min(top.offset, right.offset, bottom.offset, left.offset);
		if (depth > -MIN_DISTANCE && depth < MIN_DISTANCE) continue;
		const sine = Math.min(getPerspectiveSine(top, bottom), getPerspectiveSine(left, right));
		const region = depth > 0 ? inside : outside;
		const { length } = segment;
		region.length += length;
		region.exactLength += length / (1 + (sine / EXACT_SINE) ** 2);
		region.roughLength += length / (1 + (sine / ROUGH_SINE) ** 2);
	}
	return [
		inside.length / (inside.length + outside.length),
		inside.exactLength / inside.length,
		inside.roughLength / inside.length,
		outside.exactLength / outside.length,
		outside.roughLength / outside.length,
	];
}
