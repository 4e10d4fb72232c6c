import { splitGraphemes } from "unicode-segmenter/grapheme";
import { normalizeName } from "./names";
import { getSearchKey } from "./textKeys";

interface TextSegment {
	text: string;
	/** Index of the segment's first code unit in the name. */
	startIndex: number;
	isMatch: boolean;
}

/** Splits `query` into distinct folded words. A name matches when it contains every word. */
export function getSearchTerms(query: string): string[] {
	return [...new Set(getSearchKey(normalizeName(query)).match(/\S+/g))];
}

/** Splits `name` into alternating segments that do and do not match a word of `query`. */
export function splitByMatches(name: string, query: string): TextSegment[] {
	const graphemes = [...splitGraphemes(name)];
	const graphemeKeys = graphemes.map(getSearchKey);
	const searchKey = graphemeKeys.join("");

	const isMatchAtOffset = new Array<boolean>(searchKey.length).fill(false);
	for (const term of getSearchTerms(query)) {
		let offset = searchKey.indexOf(term);
		while (offset >= 0) {
			isMatchAtOffset.fill(true, offset, offset + term.length);
			offset = searchKey.indexOf(term, offset + 1);
		}
	}

	const segments: TextSegment[] = [];
	let keyOffset = 0;
	let startIndex = 0;
	graphemes.forEach((text, index) => {
		const keyEndOffset = keyOffset + graphemeKeys[index].length;
		const isMatch = isMatchAtOffset.slice(keyOffset, keyEndOffset).includes(true);
		const lastSegment = segments.at(-1);
		if (lastSegment?.isMatch === isMatch) lastSegment.text += text;
		else segments.push({ text, startIndex, isMatch });
		keyOffset = keyEndOffset;
		startIndex += text.length;
	});
	return segments;
}
