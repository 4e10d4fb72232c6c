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
	return { terms, isPrefix: terms[terms.length - 1].length >= MIN_PREFIX_LENGTH };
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
		return [{ word, phrases: [wordTokens, ...alternatives].map(createPhrase) }];
	});
	return clauses.slice(0, MAX_CLAUSE_COUNT);
}

export function formatMatchExpression(query: TextQuery): string {
	const formatPhrase = ({ terms, isPrefix }: Phrase): string =>
		`"${terms.join(" ")}"${isPrefix ? "*" : ""}`;
	return query.map(({ phrases }) => `(${phrases.map(formatPhrase).join(" OR ")})`).join(" AND ");
}
