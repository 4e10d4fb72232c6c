import type { TextLine, TextRun, TextWord } from "@/device/text/types";
import type { Size } from "@/utils/size";

// Bounds the time and the storage that one page can take. A dense page has 1,500 words.
const MAX_WORDS_PER_PAGE = 10_000;
// White space, control characters, private-use characters and unpaired surrogates end a word.
const WORD_PATTERN = /[^\s\p{Cc}\p{Co}\p{Cs}]{1,200}/gu;

function toFraction(pixels: number, totalPixels: number): number {
	return Math.min(1, Math.max(0, pixels / totalPixels));
}

/** Divides the box of `run` among its words by their number of characters. */
function splitRun(run: TextRun, pageSize: Size): TextWord[] {
	const getX = (offset: number): number =>
		toFraction(run.x + (run.width * offset) / run.text.length, pageSize.width);
	const y = toFraction(run.y, pageSize.height);
	const height = Math.max(0, toFraction(run.y + run.height, pageSize.height) - y);
	return Array.from(run.text.matchAll(WORD_PATTERN), ({ 0: text, index }) => {
		const x = getX(index);
		return { text, x, y, width: Math.max(0, getX(index + text.length) - x), height };
	});
}

/** Converts the runs of each line, measured in the unit of `pageSize`, to words. */
export function toTextLines(runsByLine: TextRun[][], pageSize: Size): TextLine[] {
	const lines: TextLine[] = [];
	let remainingCount = MAX_WORDS_PER_PAGE;
	for (const runs of runsByLine) {
		const words = runs.flatMap((run) => splitRun(run, pageSize)).slice(0, remainingCount);
		if (words.length > 0) lines.push(words);
		remainingCount -= words.length;
	}
	return lines;
}
