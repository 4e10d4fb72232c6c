import type { TextLine } from "@/device/text/types";
import { toTextLines } from "@/services/text/toTextLines";
import { PAPER_WIDTH_MM, PaperCanvas } from "./PaperCanvas";
import { SAMPLE_PAPERS } from "./samplePapers";

export const PAPER_COUNT = SAMPLE_PAPERS.length;

function createPaper(paperIndex: number, width: number): PaperCanvas {
	const paper = new PaperCanvas(width);
	SAMPLE_PAPERS[paperIndex % PAPER_COUNT](paper);
	return paper;
}

/** Draws sample paper number `paperIndex`, flat and upright, `width` pixels wide. */
export function drawPaper(paperIndex: number, width: number): OffscreenCanvas {
	return createPaper(paperIndex, width).canvas;
}

/** Returns the words that `drawPaper` draws. */
export function getPaperLines(paperIndex: number): TextLine[] {
	const { runs, canvas } = createPaper(paperIndex, PAPER_WIDTH_MM);
	return toTextLines(
		runs.map((run) => [run]),
		canvas,
	);
}
