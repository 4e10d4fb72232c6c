import type { Corner, Side } from "./cornerGraph";

/** Four sides in clockwise order. */
export interface Outline {
	sides: Side[];
	score: number;
}

/** Bounds the number of outlines that the model has to rate. */
const MAX_OUTLINE_COUNT = 100;

/** Appends the cycles of four sides from `start` in which its border has the lowest index. */
function collectCycles(start: Corner, outlines: Outline[]): void {
	const firstIndex = start.outgoingIndex;
	for (const first of start.sides) {
		if (first.end.outgoingIndex < firstIndex) continue;
		for (const second of first.end.sides) {
			if (second.end.outgoingIndex < firstIndex) continue;
			for (const third of second.end.sides) {
				if (third.end.outgoingIndex !== start.incomingIndex) continue;
				const fourth = third.end.sides.find((side) => side.end === start);
				if (!fourth) continue;
				const score = first.score + second.score + third.score + fourth.score;
				outlines.push({ sides: [first, second, third, fourth], score });
			}
		}
	}
}

/**
 * Shortlists closed outlines, best first. Each must add a side that no better one has, so that
 * variations of one strong rectangle do not fill the list.
 */
export function findOutlines(corners: Corner[]): Outline[] {
	const outlines: Outline[] = [];
	for (const corner of corners) {
		if (corner.outgoingIndex < corner.incomingIndex) collectCycles(corner, outlines);
	}
	const usedSides = new Set<Side>();
	const shortlist: Outline[] = [];
	for (const outline of outlines.sort((first, second) => second.score - first.score)) {
		if (outline.sides.every((side) => usedSides.has(side))) continue;
		for (const side of outline.sides) usedSides.add(side);
		shortlist.push(outline);
		if (shortlist.length === MAX_OUTLINE_COUNT) break;
	}
	return shortlist;
}
