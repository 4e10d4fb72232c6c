import type { TextLine } from "@/device/text/types";
import { getSearchKey } from "../../library/textKeys";
import { joinWords } from "../pageText";

// A wider gap, in character widths, separates two columns.
const MAX_WORD_GAP = 4;

/** The words of one line within one column. Coordinates are fractions of the page. */
export interface Segment {
	words: TextLine;
	text: string;
	/** `text` without case and accents. */
	key: string;
	left: number;
	right: number;
	top: number;
	bottom: number;
}

function createSegment(words: TextLine): Segment {
	const text = joinWords(words);
	return {
		words,
		text,
		key: getSearchKey(text),
		left: Math.min(...words.map(({ x }) => x)),
		right: Math.max(...words.map(({ x, width }) => x + width)),
		top: Math.min(...words.map(({ y }) => y)),
		bottom: Math.max(...words.map(({ y, height }) => y + height)),
	};
}

function splitColumns([firstWord, ...otherWords]: TextLine): TextLine[] {
	const columns = [[firstWord]];
	let previous = firstWord;
	for (const word of otherWords) {
		const characterWidth = (previous.width + word.width) / (previous.text + word.text).length;
		const gap = word.x - previous.x - previous.width;
		if (gap > MAX_WORD_GAP * characterWidth) columns.push([word]);
		else columns[columns.length - 1].push(word);
		previous = word;
	}
	return columns;
}

/** Returns the segments from the top down. Recognizers differ in how they order and join columns. */
export function splitSegments(lines: TextLine[]): Segment[] {
	const segments = lines.flatMap(splitColumns).map(createSegment);
	return segments.sort((first, second) => first.top - second.top);
}

/** Creates a pattern that matches any of the white-space-separated `alternatives` as a word. */
export function createWordPattern(alternatives: string, flags?: string): RegExp {
	return new RegExp(`\\b(?:${alternatives.trim().replace(/\s+/g, "|")})\\b`, flags);
}
