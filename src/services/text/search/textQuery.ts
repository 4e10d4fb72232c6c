import { findDates } from "./dateTerms";
import { findAliases, findTokens, foldText, type Term } from "./terms";

/** Keeps the conditions of a name search far below SQLite's limit on expression depth. */
export const MAX_SEARCH_LENGTH = 400;
// Later words are ignored. So many words identify a page, and each costs a lookup.
const MAX_CLAUSE_COUNT = 16;
// The shortest prefix that has its own index.
const MIN_PREFIX_LENGTH = 2;

/** Consecutive terms of a page. */
export interface Phrase {
	terms: string[];
	/** The last term also matches a longer one. */
	isPrefix: boolean;
}

/** One typed word. A page satisfies it when it has any of the phrases. */
export interface Clause {
	/** Folded, and without punctuation. */
	word: string;
	phrases: Phrase[];
}

/** A page matches when it satisfies every clause. An empty query matches nothing. */
export type TextQuery = Clause[];

export function createPhrase(terms: string[]): Phrase {
	const lastTerm = terms[terms.length - 1];
	// The aliases already complete a partly typed number, and far more cheaply.
	const endsNumber = terms.length > 1 && /^\d/.test(lastTerm);
	return { terms, isPrefix: lastTerm.length >= MIN_PREFIX_LENGTH && !endsNumber };
}

/** Keeps only letters and digits, so nothing that is typed becomes FTS5 syntax. */
export function parseTextQuery(searchText: string): TextQuery {
	const foldedText = foldText(searchText.trim().replace(/\s+/g, " "));
	const tokens = findTokens(foldedText);
	const aliases = findAliases(foldedText, tokens);
	const clauses = [...foldedText.matchAll(/.+/g)].flatMap(({ 0: typedWord, index }) => {
		const getValues = (terms: Term[]): string[] =>
			terms
				.filter(({ start, end }) => start < index + typedWord.length && end > index)
				.map(({ value }) => value);
		const wordTokens = getValues(tokens);
		const word = wordTokens.join("");
		// A single letter is the start of a word that is still being typed, and selects nothing.
		if (/^[a-z]?$/.test(word)) return [];
		// The page may have a space between the letters and the number of a reference.
		const numbers = wordTokens.filter((token) => token !== word && /^\d{6,}$/.test(token));
		const alternatives = [...new Set([...getValues(aliases), ...numbers])].map((term) => [term]);
		// Nearly every page has the parts of a date, which makes their phrase slow.
		const isWholeDate = findDates(typedWord).length > 0;
		const phrases = isWholeDate ? alternatives : [wordTokens, ...alternatives];
		return [{ word, phrases: phrases.map(createPhrase) }];
	});
	return clauses.slice(0, MAX_CLAUSE_COUNT);
}

/** Returns a query that a page matches when it satisfies any clause of `query`. */
export function matchAnyClause(query: TextQuery): TextQuery {
	return query.length > 1
		? [{ word: "", phrases: query.flatMap(({ phrases }) => phrases) }]
		: query;
}

export function formatMatchExpression(query: TextQuery): string {
	const formatPhrase = ({ terms, isPrefix }: Phrase): string =>
		`"${terms.join(" ")}"${isPrefix ? "*" : ""}`;
	return query.map(({ phrases }) => `(${phrases.map(formatPhrase).join(" OR ")})`).join(" AND ");
}
