import type { Size } from "@/utils/size";
import { yieldToEventLoop } from "@/utils/yieldToEventLoop";
import type { Quad } from "../../geometry";
import { type Detection, MIN_CERTAIN_PROBABILITY, type PageOutline } from "../detectOutline";
import { getOffset, getTurnSine, type Line } from "../lineGeometry";
import { findPrintLines, type PrintLine, scalePrintLine } from "../print/printLines";
import { filterTextLines, findLightText, type PrintSample, readPrint } from "../print/readPrint";
import { getSum } from "../statistics";
import { completeOutline, findPageEdges } from "./completeOutline";

// Here, each `sample` shows the whole photo, and edges are in the pixels of a copy of `size`.

interface TextPage {
	corners: Quad | null;
	/** The detected outline, unless the text contradicts it. */
	outline: PageOutline | null;
	hasText: boolean;
	readingDirection: Line | null;
}

/** The least text that confirms an outline. */
const MIN_TEXT_LINE_COUNT = 2;
/** In heights of the print: the least text that gives a page's tilt, and that refutes an outline. */
const MIN_TEXT_LENGTH = 50;
const MIN_SURROUNDING_TEXT_LENGTH = 100;
const MIN_SURROUNDING_TEXT_RATIO = 1.5;
const MAX_PARALLEL_SINE = 0.06;
/** Perspective turns a heading by less than this from the nearest direction of the other text. */
const MAX_HEADING_SINE = 0.25;

function getTextLength(lines: PrintLine[]): number {
	return getSum(lines.map(({ length, thickness }) => length / thickness));
}

function createInsideTest(
	size: Size,
	sample: PrintSample,
): (line: PrintLine, edges: Line[]) => boolean {
	return (line, edges) => {
		const { axis } = scalePrintLine(line, size.width / sample.pixels.width);
		return edges.every((edge) => getOffset(edge, axis) > 0);
	};
}

/** Whether most text lies outside the outline and parallel to it, as around a picture on a page. */
export function isPrintedBox({ edges }: PageOutline, size: Size, sample: PrintSample): boolean {
	const isInside = createInsideTest(size, sample);
	const isParallel = ({ axis }: PrintLine): boolean =>
		edges.some((edge) => Math.abs(getTurnSine(edge, axis)) < MAX_PARALLEL_SINE);
	const lines = [...findPrintLines(sample.pixels)]
		.flat()
		.sort((first, second) => second.length - first.length);
	const innerLines = lines.filter((line) => isInside(line, edges));
	const outerLines = lines.filter((line) => !isInside(line, edges) && isParallel(line));
	return (
		getTextLength(outerLines) > MIN_SURROUNDING_TEXT_RATIO * getTextLength(innerLines) &&
		getTextLength(filterTextLines(sample, outerLines)) > MIN_SURROUNDING_TEXT_LENGTH
	);
}

/** Whether `outline` encloses all of the photo's text. A dark card has only light text. */
function isConfirmedByText(
	{ edges, probability }: PageOutline,
	darkLines: PrintLine[],
	size: Size,
	sample: PrintSample,
): boolean {
	const isInside = createInsideTest(size, sample);
	// The labels of a keyboard also pass for light text, but its outline is contested.
	const mayBeDarkCard =
		darkLines.length < MIN_TEXT_LINE_COUNT && probability >= MIN_CERTAIN_PROBABILITY;
	const lines = mayBeDarkCard ? findLightText(sample, () => true) : darkLines;
	return lines.length >= MIN_TEXT_LINE_COUNT && lines.every((line) => isInside(line, edges));
}

/** Finds a page whose edges are out of frame or in doubt. */
export async function findPageByText(
	{ outline: detectedOutline, borders }: Detection,
	size: Size,
	sample: PrintSample,
): Promise<TextPage> {
	const isInside = createInsideTest(size, sample);
	const trustedOutline = detectedOutline?.isTentative ? null : detectedOutline;
	const trustedEdges = trustedOutline?.edges ?? [];
	const print = readPrint(sample, (line) => isInside(line, trustedEdges));
	const textLines = filterTextLines(sample, print.lines);
	await yieldToEventLoop();

	const outline =
		detectedOutline?.isTentative && isConfirmedByText(detectedOutline, textLines, size, sample)
			? detectedOutline
			: trustedOutline;
	const hasText =
		textLines.length >= MIN_TEXT_LINE_COUNT && getTextLength(textLines) >= MIN_TEXT_LENGTH;
	const scale = size.width / sample.pixels.width;
	const lines = hasText ? textLines.map((line) => scalePrintLine(line, scale)) : [];
	const proposedEdges = findPageEdges({ outline, borders }, lines, size);

	// A dark band with light text is part of the page, not the desk.
	const isCutOff = (line: PrintLine): boolean =>
		isInside(line, trustedEdges) &&
		!isInside(line, proposedEdges) &&
		textLines.some(({ axis }) => Math.abs(getTurnSine(axis, line.axis)) < MAX_HEADING_SINE);
	const lostLines =
		proposedEdges.length > trustedEdges.length ? findLightText(sample, isCutOff) : [];
	const edges = proposedEdges.filter((edge) => lostLines.every((line) => isInside(line, [edge])));

	const corners = completeOutline(edges, lines, size) ?? trustedOutline?.corners ?? null;
	return { corners, outline, hasText, readingDirection: print.readingDirection };
}
