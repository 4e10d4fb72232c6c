// The results of `extractTerms` are stored. A change to it needs a migration that recomputes them.
import { getSearchKey } from "../../library/textKeys";
import { findDates } from "./dateTerms";

/** Separates the words of a folded text. Folding itself can produce a space, but not this. */
export const WORD_SEPARATOR = "\n";

/** An index term, and the range of the folded text that it stands for. */
export interface Term {
	value: string;
	start: number;
	end: number;
}

// Chinese, Japanese and Thai have no spaces, so each of their characters is a token.
const UNSPACED = "\\u0e00-\\u0e7f\\u3040-\\u30ff\\u3400-\\u9fff";
const TOKEN_PATTERN = new RegExp(
	`\\d+|[${UNSPACED}]|(?:[a-z]+|(?![${UNSPACED}\\d])[\\p{L}\\p{M}\\p{N}])+`,
	"gu",
);
const AMOUNT_PATTERN = /(?<![\d.,])(\d{1,3}(?:[\n,.']\d{3}){1,4}|\d+)[.,€](\d\d?)(?![.,/-]?\d)/g;
const DIGIT_GROUPS_PATTERN = /\d+(?:[\n,.'/-]\d+){1,11}/g;
const LINE_END_HYPHEN = `-${WORD_SEPARATOR}`;
const HEADING_TERM_COUNT = 16;
// Shorter groups, such as 8 and 20 of an amount, are not a reference number.
const MIN_JOINED_DIGITS = 4;

export function foldText(text: string): string {
	return getSearchKey(text.replaceAll(" ", WORD_SEPARATOR));
}

function createTerm(value: string, match: RegExpExecArray): Term {
	return { value, start: match.index, end: match.index + match[0].length };
}

/** Returns the runs of letters and the runs of digits. */
export function findTokens(foldedText: string): Term[] {
	return Array.from(foldedText.matchAll(TOKEN_PATTERN), (match) => createTerm(match[0], match));
}

/** Returns "1234.50" for "1,234.50" and for "1 234,50". */
function findAmounts(foldedText: string): Term[] {
	return Array.from(foldedText.matchAll(AMOUNT_PATTERN), (match) =>
		createTerm(`${match[1].replace(/\D/g, "")}.${match[2]}`, match),
	);
}

/** Returns "inv20260042" for "INV-2026-0042": each word of several tokens as one term. */
function joinWordTokens(foldedText: string, tokens: Term[]): Term[] {
	const words: (Term & { tokenCount: number })[] = [];
	for (const token of tokens) {
		const word = words.at(-1);
		if (!word || foldedText.slice(word.end, token.start).includes(WORD_SEPARATOR)) {
			words.push({ value: token.value, start: token.start, end: token.end, tokenCount: 1 });
			continue;
		}
		word.value += token.value;
		word.end = token.end;
		word.tokenCount++;
	}
	return words.filter(({ value, tokenCount }) => tokenCount > 1 && /\D/.test(value));
}

/**
 * Returns "0612345678" for "06 12 34 56 78". Each word starts a term, because an unrelated number
 * can precede the reference.
 */
function joinDigitGroups(foldedText: string): Term[] {
	return [...foldedText.matchAll(DIGIT_GROUPS_PATTERN)].flatMap((match) =>
		[...match[0].matchAll(/^\d/gm)]
			.map(({ index }) => ({ digitGroups: match[0].slice(index), start: match.index + index }))
			.filter(({ digitGroups }) => !/^\d+([.,]\d\d?)?$/.test(digitGroups))
			.filter(({ digitGroups }) => !/^\d+[.,]\d\d?\n/.test(digitGroups))
			.map(({ digitGroups, start }) => ({
				value: digitGroups.replace(/\D/g, ""),
				start,
				end: start + digitGroups.length,
			}))
			.filter(({ value }) => value.length >= MIN_JOINED_DIGITS),
	);
}

/** Returns "agreement" for "agree-" at the end of a line and "ment" at the start of the next. */
function joinHyphenatedWords(foldedText: string, tokens: Term[]): Term[] {
	if (!foldedText.includes(LINE_END_HYPHEN)) return [];
	return tokens.flatMap(({ value, start, end }, index) => {
		const next = tokens.at(index + 1);
		if (!next || foldedText.slice(end, next.start) !== LINE_END_HYPHEN) return [];
		return [{ value: value + next.value, start, end: next.end }];
	});
}

/** Returns a form of each amount, date and reference that does not depend on how it is printed. */
export function findAliases(foldedText: string, tokens: Term[]): Term[] {
	return [
		...joinWordTokens(foldedText, tokens),
		...joinHyphenatedWords(foldedText, tokens),
		...joinDigitGroups(foldedText),
		...findAmounts(foldedText),
		...findDates(foldedText),
	];
}

/** The tokens come first and in order, so that a phrase can match them. */
export function extractTerms(foldedText: string): Term[] {
	const tokens = findTokens(foldedText);
	return tokens.concat(findAliases(foldedText, tokens));
}

export function getIndexColumns(text: string): { headingTerms: string; terms: string } {
	const values = extractTerms(foldText(text)).map((term) => term.value);
	return { headingTerms: values.slice(0, HEADING_TERM_COUNT).join(" "), terms: values.join(" ") };
}
