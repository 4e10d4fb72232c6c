import type { Point, Size } from "../geometry";
import { type Border, getSampleIndex } from "./borders";
import { getPosition, getTurnSine, intersectLines } from "./lineGeometry";

/** A clockwise turn from one border onto another. */
export interface Corner {
	point: Point;
	/** Index of the border that leaves the corner. */
	outgoingIndex: number;
	incomingPosition: number;
	outgoingPosition: number;
	incomingSample: number;
	outgoingSample: number;
}

/** The part of a border between two corners. */
export interface Side {
	border: Border;
	start: Corner;
	end: Corner;
	/** Edge evidence along the side, less a cost for its length, in samples. */
	score: number;
}

/** Four sides in clockwise order. */
export interface Outline {
	sides: Side[];
	score: number;
}

/** Perspective keeps the corners of a usable photo between 50 and 130 degrees. */
const MIN_CORNER_SINE = Math.sin((50 * Math.PI) / 180);
/** As shares of the image's long side. */
const MAX_CORNER_OVERHANG = 0.12;
const MIN_SIDE_LENGTH = 0.09;
/** A side with less mean evidence is rejected; one with more than the neutral value adds score. */
const MIN_MEAN_EVIDENCE = 0.25;
const NEUTRAL_MEAN_EVIDENCE = 0.5;
/** Bounds the number of outlines that the model has to rate. */
const MAX_OUTLINE_COUNT = 160;

/** For each border, the corners at which it can end. */
function findCorners(borders: Border[], { width, height }: Size): Corner[][] {
	const overhang = MAX_CORNER_OVERHANG * Math.max(width, height);
	return borders.map((incoming) => {
		const corners: Corner[] = [];
		for (let outgoingIndex = 0; outgoingIndex < borders.length; outgoingIndex++) {
			const outgoing = borders[outgoingIndex];
			if (getTurnSine(incoming.line, outgoing.line) < MIN_CORNER_SINE) continue;
			const point = intersectLines(incoming.line, outgoing.line);
			if (point.x < -overhang || point.x > width + overhang) continue;
			if (point.y < -overhang || point.y > height + overhang) continue;
			corners.push({
				point,
				outgoingIndex,
				incomingPosition: getPosition(incoming.line, point),
				outgoingPosition: getPosition(outgoing.line, point),
				incomingSample: getSampleIndex(incoming.profile, point),
				outgoingSample: getSampleIndex(outgoing.profile, point),
			});
		}
		return corners;
	});
}

function findSides(border: Border, start: Corner, ends: Corner[], minLength: number): Side[] {
	const { direction, isFrame } = border;
	const { evidence } = border.profile.edge;
	const sides: Side[] = [];
	for (const end of ends) {
		if (end.incomingPosition - start.outgoingPosition < minLength) continue;
		const sampleCount = direction * (end.incomingSample - start.outgoingSample);
		const sum = direction * (evidence[end.incomingSample] - evidence[start.outgoingSample]);
		if (sampleCount === 0 || (!isFrame && sum < MIN_MEAN_EVIDENCE * sampleCount)) continue;
		sides.push({
			border,
			start,
			end,
			score: isFrame ? 0 : sum - NEUTRAL_MEAN_EVIDENCE * sampleCount,
		});
	}
	return sides;
}

/** Finds the closed paths of four clockwise turns that have the most edge evidence, best first. */
export function findOutlines(borders: Border[], size: Size): Outline[] {
	const cornersByBorder = findCorners(borders, size);
	const minLength = MIN_SIDE_LENGTH * Math.max(size.width, size.height);
	const sidesByStart = new Map<Corner, Side[]>();
	for (const corner of cornersByBorder.flat()) {
		const index = corner.outgoingIndex;
		sidesByStart.set(corner, findSides(borders[index], corner, cornersByBorder[index], minLength));
	}
	const outlines: Outline[] = [];
	for (const [start, firstSides] of sidesByStart) {
		for (const first of firstSides) {
			if (first.end.outgoingIndex < start.outgoingIndex) continue;
			for (const second of sidesByStart.get(first.end) ?? []) {
				if (second.end.outgoingIndex < start.outgoingIndex) continue;
				for (const third of sidesByStart.get(second.end) ?? []) {
					if (third.end.outgoingIndex < start.outgoingIndex) continue;
					const fourth = sidesByStart.get(third.end)?.find((side) => side.end === start);
					if (!fourth) continue;
					const score = first.score + second.score + third.score + fourth.score;
					outlines.push({ sides: [first, second, third, fourth], score });
				}
			}
		}
	}
	return outlines.sort((first, second) => second.score - first.score).slice(0, MAX_OUTLINE_COUNT);
}
