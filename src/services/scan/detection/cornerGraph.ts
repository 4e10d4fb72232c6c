import type { Size } from "@/utils/size";
import type { Point } from "../geometry";
import { type Border, getAdjacentEvidence, getSampleIndex } from "./borders";
import { getPosition, getTurnSine, intersectLines } from "./lineGeometry";

/** A clockwise turn from one border onto another. */
export interface Corner {
	point: Point;
	/** The angle minus a right angle, in radians. */
	skew: number;
	/** Indices of the borders that enter and leave the corner. */
	incomingIndex: number;
	outgoingIndex: number;
	incomingPosition: number;
	outgoingPosition: number;
	incomingSample: number;
	outgoingSample: number;
	/** Mean edge evidence on each border just beyond the corner. A page's edges end at its corners. */
	incomingOvershoot: number;
	outgoingOvershoot: number;
	/** The sides that start at this corner. */
	sides: Side[];
	/** `sides` by the index of the border that follows each. */
	sidesByNextBorder: (Side | undefined)[];
}

/** The part of a border between two corners. */
export interface Side {
	border: Border;
	start: Corner;
	end: Corner;
	/** A cheap estimate of how well the side fits a page, used only to shortlist outlines. */
	score: number;
}

/** Perspective keeps the corners of a usable photo between 50 and 130 degrees. */
const MIN_CORNER_SINE = Math.sin((50 * Math.PI) / 180);
/** It also keeps opposite sides within this angle of parallel. */
const MAX_CONVERGENCE = (36 * Math.PI) / 180;
/** As fractions of the image's long side. */
const MAX_CORNER_OVERHANG = 0.12;
const MIN_SIDE_LENGTH = 0.06;
/** A side with less mean evidence is rejected. */
const MIN_MEAN_EVIDENCE = 0.22;
/** Paper is usually, but not always, brighter than its surroundings. */
const POLARITY_WEIGHT = 0.1;
/** A page has a plain margin, and edges that stop at its corners. */
const ROUGHNESS_WEIGHT = 0.5;
const OVERSHOOT_WEIGHT = 0.37;
/** Length counts for little, so that a small card can compete with the long edges of furniture. */
const LENGTH_EXPONENT = 0.25;
/** Bounds the running time on grids and tables, where every crossing is a corner. */
const MAX_SIDES_PER_CORNER = 12;

export function getSideLength({ start, end }: Side): number {
	return end.incomingPosition - start.outgoingPosition;
}

/** For each border, the corners at which it can end. */
function findCorners(borders: Border[], { width, height }: Size): Corner[][] {
	const overhang = MAX_CORNER_OVERHANG * Math.max(width, height);
	return borders.map((incoming, incomingIndex) => {
		const corners: Corner[] = [];
		for (let outgoingIndex = 0; outgoingIndex < borders.length; outgoingIndex++) {
			const outgoing = borders[outgoingIndex];
			if (getTurnSine(incoming.line, outgoing.line) < MIN_CORNER_SINE) continue;
			const point = intersectLines(incoming.line, outgoing.line);
			if (point.x < -overhang || point.x > width + overhang) continue;
			if (point.y < -overhang || point.y > height + overhang) continue;
			const incomingSample = getSampleIndex(incoming.profile, point);
			const outgoingSample = getSampleIndex(outgoing.profile, point);
			corners.push({
				point,
				skew: Math.asin(
					incoming.line.directionX * outgoing.line.directionX +
						incoming.line.directionY * outgoing.line.directionY,
				),
				incomingIndex,
				outgoingIndex,
				incomingPosition: getPosition(incoming.line, point),
				outgoingPosition: getPosition(outgoing.line, point),
				incomingSample,
				outgoingSample,
				incomingOvershoot: getAdjacentEvidence(incoming, incomingSample, 1),
				outgoingOvershoot: getAdjacentEvidence(outgoing, outgoingSample, -1),
				sides: [],
				sidesByNextBorder: [],
			});
		}
		return corners;
	});
}

function findSides(border: Border, start: Corner, ends: Corner[], minLength: number): Side[] {
	const { direction, isFrame } = border;
	const { evidence, lumaStep } = border.profile.edge;
	const { roughness } = direction > 0 ? border.profile.right : border.profile.left;
	const { outgoingSample: startSample, outgoingOvershoot } = start;
	const minPosition = start.outgoingPosition + minLength;
	const sides: Side[] = [];
	for (let index = 0; index < ends.length; index++) {
		const end = ends[index];
		if (end.incomingPosition < minPosition) continue;
		const convergence = start.skew + end.skew;
		if (convergence > MAX_CONVERGENCE || convergence < -MAX_CONVERGENCE) continue;
		const endSample = end.incomingSample;
		const sampleCount = direction * (endSample - startSample);
		if (sampleCount === 0) continue;
		if (isFrame) {
			sides.push({ border, start, end, score: 0 });
			continue;
		}
		const meanEvidence = (direction * (evidence[endSample] - evidence[startSample])) / sampleCount;
		if (meanEvidence < MIN_MEAN_EVIDENCE) continue;
		const polarity = (lumaStep[endSample] - lumaStep[startSample]) / sampleCount;
		const marginRoughness =
			(direction * (roughness[endSample] - roughness[startSample])) / sampleCount;
		const quality = meanEvidence + POLARITY_WEIGHT * polarity - ROUGHNESS_WEIGHT * marginRoughness;
		const overshoot = outgoingOvershoot + end.incomingOvershoot;
		sides.push({
			border,
			start,
			end,
			score: quality * sampleCount ** LENGTH_EXPONENT - OVERSHOOT_WEIGHT * overshoot,
		});
	}
	return sides.sort((first, second) => second.score - first.score).slice(0, MAX_SIDES_PER_CORNER);
}

/** Builds the graph whose nodes are corners and whose arcs are sides with enough edge evidence. */
export function buildCornerGraph(borders: Border[], size: Size): Corner[] {
	const cornersByBorder = findCorners(borders, size);
	const minLength = MIN_SIDE_LENGTH * Math.max(size.width, size.height);
	const corners = cornersByBorder.flat();
	for (const corner of corners) {
		const index = corner.outgoingIndex;
		corner.sides = findSides(borders[index], corner, cornersByBorder[index], minLength);
		for (const side of corner.sides) corner.sidesByNextBorder[side.end.outgoingIndex] = side;
	}
	return corners;
}
