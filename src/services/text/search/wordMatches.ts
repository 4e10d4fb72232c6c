import { splitWords } from "../pageText";
import { extractTerms, foldText, type Term, WORD_SEPARATOR } from "./terms";
import type { Phrase, TextQuery } from "./textQuery";

const PUNCTUATION = "[\\n -/:-@\\[-`{-\\xbf\\u2000-\\u2bff\\u3000-\\u3004]*";
const SNIPPET_WORD_COUNT = 16;
// Few, so that the first match shows on a narrow screen with large text.
const LEADING_WORD_COUNT = 2;

/** Indexes in the words of a page. `end` is exclusive. */
export interface WordRange {
	start: number;
	end: number;
}

export interface SnippetSegment {
	text: string;
	isMatch: boolean;
	wordIndex: number;
}

function startsPhrase(terms: Term[], startIndex: number, phrase: Phrase): boolean {
	return phrase.terms.every((expected, offset) => {
		const value = terms[startIndex + offset]?.value;
		const isPrefix = phrase.isPrefix && offset === phrase.terms.length - 1;
		return isPrefix ? value?.startsWith(expected) : value === expected;
	});
}

/** Unless `query` has a digit, only the words that spell a phrase are worth the extraction. */
function extractRelevantTerms(foldedText: string, query: TextQuery): Term[] {
	const spellings = query.flatMap(({ phrases }) => phrases.map(({ terms }) => terms.join("")));
	if (/\d/.test(spellings.join())) return extractTerms(foldedText);
	const source = spellings.map((spelling) => [...spelling].join(PUNCTUATION)).join("|");
	return [...foldedText.matchAll(new RegExp(`(?:${source}).*`, "g"))].flatMap((match) => {
		const offset = foldedText.lastIndexOf(WORD_SEPARATOR, match.index) + 1;
		return extractTerms(foldedText.slice(offset, match.index + match[0].length)).map(
			({ value, start, end }) => ({ value, start: offset + start, end: offset + end }),
		);
	});
}

/** Returns the ranges of `text` that satisfy each clause, by the rules of the index. */
function matchClauses(text: string, query: TextQuery): WordRange[][] {
	const foldedText = foldText(text);
	const terms = extractRelevantTerms(foldedText, query);
	const countWords = (endOffset: number): number =>
		foldedText.slice(0, endOffset).split(WORD_SEPARATOR).length;
	return query.map(({ phrases }) => {
		const ranges: WordRange[] = [];
		for (const phrase of phrases) {
			terms.forEach(({ value, start }, index) => {
				if (!value.startsWith(phrase.terms[0]) || !startsPhrase(terms, index, phrase)) return;
				const { end } = terms[index + phrase.terms.length - 1];
				if (end > start) ranges.push({ start: countWords(start) - 1, end: countWords(end) });
			});
		}
		return ranges;
	});
}

function mergeRanges(ranges: WordRange[]): WordRange[] {
	const merged: WordRange[] = [];
	for (const range of [...ranges].sort((first, second) => first.start - second.start)) {
		const last = merged.at(-1);
		if (last && range.start <= last.end) last.end = Math.max(last.end, range.end);
		else merged.push({ ...range });
	}
	return merged;
}

/** Returns the matching words of `text` in order. Adjacent ones form one range. */
export function findWordMatches(text: string, query: TextQuery): WordRange[] {
	return mergeRanges(matchClauses(text, query).flat());
}

/** Returns the first passage of `text` that has the most words of `query`. */
export function createSnippet(text: string, query: TextQuery): SnippetSegment[] {
	const rangesByClause = matchClauses(text, query);
	const matches = mergeRanges(rangesByClause.flat());
	const clauseCounts = matches.map((match) => {
		const isNear = ({ start }: WordRange): boolean =>
			start >= match.start && start < match.start + SNIPPET_WORD_COUNT / 2;
		return rangesByClause.filter((ranges) => ranges.some(isNear)).length;
	});
	const bestMatch = matches.at(clauseCounts.indexOf(Math.max(...clauseCounts)));
	const startIndex = Math.max(0, (bestMatch?.start ?? 0) - LEADING_WORD_COUNT);
	const words = splitWords(text);
	const endIndex = Math.min(words.length, startIndex + SNIPPET_WORD_COUNT);

	const segments: SnippetSegment[] = [];
	function appendText(segmentText: string, isMatch: boolean, wordIndex: number): void {
		const last = segments.at(-1);
		if (last?.isMatch === isMatch) last.text += segmentText;
		else segments.push({ text: segmentText, isMatch, wordIndex });
	}
	if (startIndex > 0) appendText("…", false, startIndex - 1);
	for (let index = startIndex; index < endIndex; index++) {
		const match = matches.find(({ start, end }) => start <= index && index < end);
		if (index > startIndex) appendText(" ", match !== undefined && match.start < index, index);
		appendText(words[index], match !== undefined, index);
	}
	if (endIndex < words.length) appendText("…", false, endIndex);
	return segments;
}
