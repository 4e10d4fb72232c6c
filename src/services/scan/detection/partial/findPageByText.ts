import type { Size } from "@/utils/size";
import { yieldToEventLoop } from "@/utils/yieldToEventLoop";
import type { Quad } from "../../geometry";
import type { Detection, PageOutline } from "../detectOutline";
import { getOffset, type Line } from "../lineGeometry";
import { type PrintLine, scalePrintLine } from "../print/printLines";
import { filterTextLines, findLightText, type PrintSample, readPrint } from "../print/readPrint";
import { getSum } from "../statistics";
import { completeOutline, findPageEdges } from "./completeOutline";

interface TextPage {
	corners: Quad | null;
	/** The detected outline, unless the text contradicts it. */
	outline: PageOutline | null;
	hasText: boolean;
	readingDirection: Line | null;
}

/** The least text that confirms an outline. */
const MIN_TEXT_LINE_COUNT = 2;
/** The least text that gives a page's tilt, in heights of the print. */
const MIN_TEXT_LENGTH = 50;

/** Finds a page whose edges are out of frame or in doubt. `sample` shows the whole photo. */
export async function findPageByText(
	detection: Detection,
	size: Size,
	sample: PrintSample,
): Promise<TextPage> {
	const scaleLine = (line: PrintLine): PrintLine =>
		scalePrintLine(line, size.width / sample.pixels.width);
	const isInside = (line: PrintLine, edges: Line[]): boolean =>
		edges.every((edge) => getOffset(edge, scaleLine(line).axis) > 0);
	const { edges: outlineEdges = [], isTentative = false } = detection.outline ?? {};
	const trustedEdges = isTentative ? [] : outlineEdges;
	const print = readPrint(sample, (line) => isInside(line, trustedEdges));
	const textLines = filterTextLines(sample, print.lines);
	await yieldToEventLoop();

	const hasLines = textLines.length >= MIN_TEXT_LINE_COUNT;
	const isConfirmed = hasLines && textLines.every((line) => isInside(line, outlineEdges));
	const outline = isTentative && !isConfirmed ? null : detection.outline;
	const textLength = getSum(textLines.map(({ length, thickness }) => length / thickness));
	const hasText = hasLines && textLength >= MIN_TEXT_LENGTH;
	const lines = hasText ? textLines.map(scaleLine) : [];
	const proposedEdges = findPageEdges({ ...detection, outline }, lines, size);

	// A dark band with light text is part of the page, not the desk.
	const isCutOff = (line: PrintLine): boolean =>
		isInside(line, trustedEdges) && !isInside(line, proposedEdges);
	const lostLines =
		proposedEdges.length > trustedEdges.length ? findLightText(sample, isCutOff) : [];
	const edges = proposedEdges.filter((edge) => lostLines.every((line) => isInside(line, [edge])));

	const corners = completeOutline(edges, lines, size) ?? (isTentative ? null : outline?.corners);
	return { corners: corners ?? null, outline, hasText, readingDirection: print.readingDirection };
}
