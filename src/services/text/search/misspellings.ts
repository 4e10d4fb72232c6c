import type { SqlConnection } from "@/device/core/types";
import { type DocumentFilter, getNameFilter } from "../../library/documentFilters";
import { getSearchTerms } from "../../library/searchTerms";
import { selectValues } from "../../library/sql";
import type { DocumentLocation } from "../../library/types";
import { createPhrase, type TextQuery } from "./textQuery";

const WILDCARD = "?";
// A wrong character is below this code point, from which on scripts have a token for each character.
const END_CODE_POINT = 0x0e00;
// Each corrected word costs about 200 index lookups.
const MAX_CORRECTED_WORD_COUNT = 3;

/** A shorter word has too many neighbours, and a number with a wrong digit is another number. */
function isLongWord(word: string): boolean {
	return /^[\p{L}\d]{5,24}$/u.test(word) && word.replace(/\D/g, "").length <= 1;
}

/** Returns `word` with one letter replaced, inserted, swapped with the next or deleted. */
function listEditPatterns(word: string): string[] {
	const letters = [...word];
	return letters.flatMap((letter, index) => {
		const head = letters.slice(0, index).join("");
		// Patterns match prefixes, so deleting the last letter covers each edit of it.
		if (index === letters.length - 1) return [head];
		const [next, ...rest] = letters.slice(index + 1);
		const edits = [WILDCARD + next, WILDCARD + letter + next, next + letter, next];
		return edits.map((edit) => head + edit + rest.join(""));
	});
}

function findIndexedVariants(connection: SqlConnection, word: string): Promise<string[]> {
	const edits = listEditPatterns(word).map((pattern) => pattern.split(WILDCARD));
	const seekTerm = (lowerBound: string): string =>
		`(SELECT term FROM textTerms WHERE term >= ${lowerBound} LIMIT 1)`;
	const letter = "substr(found, length(head) + 1, 1)";
	const variant = `head || coalesce(${letter} || tail, '')`;
	// Lookups dominate the time. Each finds the next term, which skips the letters that follow the
	// head in no term.
	return selectValues(
		connection,
		"variant",
		`(WITH RECURSIVE lookups (head, tail, found) AS (
			SELECT value ->> 0, value ->> 1, ${seekTerm("(value ->> 0) || coalesce('0' || (value ->> 1), '')")}
			FROM json_each(?)
			UNION ALL SELECT head, tail,
				${seekTerm(`head || char(unicode(${letter}) + (found >= ${variant})) || tail`)}
			FROM lookups
			WHERE tail IS NOT NULL AND substr(found, 1, length(head)) = head
				AND unicode(${letter}) < ${END_CODE_POINT}
		)
		SELECT DISTINCT ${variant} AS variant FROM lookups WHERE instr(found, ${variant}) = 1)`,
		[JSON.stringify(edits)],
	);
}

/** Returns the words that start no term, or else all: the recognizer may have misread any. */
async function listSuspectWords(connection: SqlConnection, words: string[]): Promise<string[]> {
	if (words.length <= 1) return words;
	const unknownWords = await selectValues<string>(
		connection,
		"value",
		`json_each(?) WHERE NOT EXISTS (
			SELECT 1 FROM textTerms WHERE term BETWEEN value AND value || char(1114111))`,
		[JSON.stringify(words)],
	);
	return unknownWords.length > 0 ? unknownWords : words;
}

/** Lets the long words also match terms that differ by one letter. Null when there are none. */
export async function widenQuery(
	connection: SqlConnection,
	query: TextQuery,
): Promise<TextQuery | null> {
	const variantsByWord = new Map<string, string[]>();
	const longWords = query.map(({ word }) => word).filter(isLongWord);
	const suspectWords = await listSuspectWords(connection, longWords);
	for (const word of suspectWords.slice(0, MAX_CORRECTED_WORD_COUNT)) {
		const variants = await findIndexedVariants(connection, word);
		if (variants.length > 0) variantsByWord.set(word, variants);
	}
	if (variantsByWord.size === 0) return null;
	return query.map(({ word, phrases }) => {
		const variants = variantsByWord.get(word) ?? [];
		return { word, phrases: [...phrases, ...variants.map((variant) => createPhrase([variant]))] };
	});
}

/** Returns the part of `searchKey` that is `word` or, for a long word, differs by one letter. */
export function findSimilarWord(searchKey: string, word: string): string | undefined {
	if (searchKey.includes(word)) return word;
	if (!isLongWord(word)) return undefined;
	const source = listEditPatterns(word).join("|").replaceAll(WILDCARD, ".");
	return searchKey.match(new RegExp(source, "u"))?.[0];
}

async function correctNameWord(
	connection: SqlConnection,
	word: string,
	{ condition, parameters }: DocumentFilter,
): Promise<string> {
	const patterns = listEditPatterns(word);
	// One edit leaves the letters before the middle one or those after it intact.
	const middle = Math.floor(word.length / 2);
	const [searchKey = ""] = await selectValues<string>(
		connection,
		"searchKey",
		`documents WHERE ${condition} AND (instr(searchKey, ?) OR instr(searchKey, ?))
			AND (${patterns.map(() => "searchKey GLOB ?").join(" OR ")}) LIMIT 1`,
		[
			...parameters,
			word.slice(0, middle),
			word.slice(middle + 1),
			...patterns.map((pattern) => `*${pattern}*`),
		],
	);
	return findSimilarWord(searchKey, word) ?? word;
}

/** Changes one letter of one long word so that a name in `scope` matches, if any then does. */
export async function correctNameQuery(
	connection: SqlConnection,
	searchText: string,
	scope?: DocumentLocation,
): Promise<string> {
	const words = getSearchTerms(searchText);
	for (const word of words.filter(isLongWord).slice(0, MAX_CORRECTED_WORD_COUNT)) {
		const otherWords = words.filter((otherWord) => otherWord !== word);
		const filter = getNameFilter(otherWords.join(" "), scope);
		const correctedWord = await correctNameWord(connection, word, filter);
		if (correctedWord !== word) return [...otherWords, correctedWord].join(" ");
	}
	return words.join(" ");
}
