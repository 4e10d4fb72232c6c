import { getQuantile } from "../statistics";
import type { Blob } from "./blobs";

const BIN_COUNT = 60;
/** In bins. Perspective and the shapes of letters spread the votes this far. */
const VOTE_RADIUS = 5;
const MIN_WORD_ELONGATION = 2.5;
const MAX_WORD_WEIGHT = 6;
/** In pixels. Thinner blobs are rules, bars or the stems of letters. */
const MIN_WORD_THICKNESS = 2.8;
/** In letter sizes. */
const MAX_LETTER_DISTANCE = 1.6;
/** Bounds the running time of the search for neighbors. */
const MAX_VOTER_COUNT = 300;

export function isWord({ length, thickness }: Blob): boolean {
	return thickness > MIN_WORD_THICKNESS && length > MIN_WORD_ELONGATION * thickness;
}

/** The pieces of a faded letter lie above one another. */
function dropFragments(blobs: Blob[]): Blob[] {
	const typicalCount = getQuantile(
		blobs.map(({ moments }) => moments.count),
		0.7,
	);
	return blobs.filter(({ moments }) => moments.count > typicalCount / 2);
}

/** Returns the angle to the nearest other blob. `blobs` is sorted from top to bottom. */
function findNeighborAngle(blobs: Blob[], index: number): number | null {
	const { axis, length } = blobs[index];
	let minDistance = MAX_LETTER_DISTANCE * length;
	let angle: number | null = null;
	for (const step of [-1, 1]) {
		for (let other = index + step; other >= 0 && other < blobs.length; other += step) {
			const deltaX = blobs[other].axis.x - axis.x;
			const deltaY = blobs[other].axis.y - axis.y;
			if (step * deltaY > minDistance) break;
			if (deltaX * deltaX + deltaY * deltaY >= minDistance * minDistance) continue;
			minDistance = Math.hypot(deltaX, deltaY);
			angle = Math.atan2(deltaY, deltaX);
		}
	}
	return angle;
}

/**
 * Returns the angle of the lines of print, from 0 to π. A word votes for its own direction, and
 * a letter for that of its nearest neighbor.
 */
export function findPrintDirection(blobs: Blob[]): number {
	const sortedBlobs = dropFragments(blobs).sort((first, second) => first.axis.y - second.axis.y);
	const votes = new Float32Array(BIN_COUNT);
	const stride = Math.ceil(sortedBlobs.length / MAX_VOTER_COUNT);
	for (let index = 0; index < sortedBlobs.length; index += stride) {
		const blob = sortedBlobs[index];
		const angle = isWord(blob)
			? Math.atan2(blob.axis.directionY, blob.axis.directionX)
			: findNeighborAngle(sortedBlobs, index);
		if (angle === null) continue;
		const weight = isWord(blob) ? Math.min(MAX_WORD_WEIGHT, blob.length / blob.thickness) : 1;
		const bin = Math.round((angle / Math.PI + 2) * BIN_COUNT);
		for (let offset = -VOTE_RADIUS; offset <= VOTE_RADIUS; offset++) {
			votes[(bin + offset) % BIN_COUNT] += weight * (VOTE_RADIUS + 1 - Math.abs(offset));
		}
	}
	return (votes.indexOf(Math.max(...votes)) * Math.PI) / BIN_COUNT;
}
