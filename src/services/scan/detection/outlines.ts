import type { Border } from "./borders";
import type { Corner, Side } from "./cornerGraph";

/** Four sides in clockwise order. */
export interface Outline {
	sides: Side[];
	score: number;
}

/** Bounds the number of outlines that the model has to rate. */
const MAX_OUTLINE_COUNT = 100;
const MAX_OUTLINES_PER_BORDER = 40;
/** One visible edge could be anything, such as a toolbar or the end of a desk. */
const MAX_FRAME_SIDE_COUNT = 2;

/** Appends the cycles of four sides from `start` in which its border has the lowest index. */
function collectCycles(start: Corner, outlines: Outline[]): void {
	const { outgoingIndex: firstIndex, incomingIndex: lastIndex } = start;
	for (const first of start.sides) {
		if (first.end.outgoingIndex < firstIndex) continue;
		for (const second of first.end.sides) {
			const third = second.end.sidesByNextBorder[lastIndex];
			const fourth = third?.end.sidesByNextBorder[firstIndex];
			if (!third || !fourth || second.end.outgoingIndex < firstIndex) continue;
			const score = first.score + second.score + third.score + fourth.score;
			outlines.push({ sides: [first, second, third, fourth], score });
		}
	}
}

/**
 * Shortlists closed outlines, best first. Each must add a side that no better one has, and no border
 * may be used too often, so that variations of one strong rectangle do not fill the list.
 */
export function findOutlines(corners: Corner[]): Outline[] {
	const outlines: Outline[] = [];
	for (const corner of corners) {
		if (corner.outgoingIndex < corner.incomingIndex) collectCycles(corner, outlines);
	}
	const usedSides = new Set<Side>();
	const useCounts = new Map<Border, number>();
	const isUsed = (side: Side) => usedSides.has(side);
	const isExhausted = ({ border }: Side) => useCounts.get(border) === MAX_OUTLINES_PER_BORDER;
	const shortlist: Outline[] = [];
	for (const outline of outlines.sort((first, second) => second.score - first.score)) {
		const { sides } = outline;
		if (sides.some(isExhausted) || sides.every(isUsed)) continue;
		if (sides.filter(({ border }) => border.isFrame).length > MAX_FRAME_SIDE_COUNT) continue;
		for (const side of sides) {
			usedSides.add(side);
			useCounts.set(side.border, (useCounts.get(side.border) ?? 0) + 1);
		}
		shortlist.push(outline);
		if (shortlist.length === MAX_OUTLINE_COUNT) break;
	}
	return shortlist;
}
