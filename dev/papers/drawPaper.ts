import { PaperCanvas } from "./PaperCanvas";
import { SAMPLE_PAPERS } from "./samplePapers";

export const PAPER_COUNT = SAMPLE_PAPERS.length;

/** Draws sample paper number `paperIndex`, flat and upright, `width` pixels wide. */
export function drawPaper(paperIndex: number, width: number): OffscreenCanvas {
	const paper = new PaperCanvas(width);
	SAMPLE_PAPERS[paperIndex % PAPER_COUNT](paper);
	return paper.canvas;
}
