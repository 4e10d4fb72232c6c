import type { SqlConnection } from "@/device/core/types";
import { getSearchTerms } from "../../library/searchTerms";
import { selectValues } from "../../library/sql";
import { createPhrase, type TextQuery } from "./textQuery";

const WILDCARD = "?";
// With the digits that a recognizer puts in place of a letter.
const ALPHABET = [..."abcdefghijklmnopqrstuvwxyz0158"];
// Each corrected word costs a few hundred index lookups.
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
	const isIndexed = (prefix: string): string =>
		`EXISTS (SELECT 1 FROM textTerms WHERE term BETWEEN ${prefix} AND ${prefix} || char(1114111))`;
	// Lookups dominate the time. Letters are tried only after a head that the index has, and two
	// edits share each stem. Nearly all short stems exist, so looking those up would gain nothing.
	return selectValues(
		connection,
		"variant",
		`(WITH edits AS MATERIALIZED (
			SELECT value ->> 0 AS head, value ->> 1 AS tail FROM json_each(?)
		), heads AS MATERIALIZED (
			SELECT DISTINCT head FROM edits WHERE tail IS NOT NULL
		), stems AS MATERIALIZED (
			SELECT head, head || value AS stem FROM heads CROSS JOIN json_each(?)
			WHERE ${isIndexed("head")} AND (length(head) < 2 OR ${isIndexed("stem")})
		)
		SELECT head AS variant FROM edits WHERE tail IS NULL AND ${isIndexed("head")}
		UNION SELECT stem || tail AS variant FROM stems CROSS JOIN edits USING (head)
			WHERE tail IS NOT NULL AND ${isIndexed("variant")})`,
		[JSON.stringify(edits), JSON.stringify([...new Set([...ALPHABET, ...word])])],
	);
}

/** Lets the long words also match terms that differ by one letter. Null when there are none. */
export async function widenQuery(
	connection: SqlConnection,
	query: TextQuery,
): Promise<TextQuery | null> {
	const variantsByWord = new Map<string, string[]>();
	const longWords = query.map(({ word }) => word).filter(isLongWord);
	for (const word of longWords.slice(0, MAX_CORRECTED_WORD_COUNT)) {
		const variants = await findIndexedVariants(connection, word);
		if (variants.length > 0) variantsByWord.set(word, variants);
	}
	if (variantsByWord.size === 0) return null;
	return query.map(({ word, phrases }) => {
		const variants = variantsByWord.get(word) ?? [];
		return { word, phrases: [...phrases, ...variants.map((variant) => createPhrase([variant]))] };
	});
}

async function correctNameWord(connection: SqlConnection, word: string): Promise<string> {
	const patterns = [word, ...listEditPatterns(word)];
	// One edit leaves the letters before the middle one or those after it intact.
	const middle = Math.floor(word.length / 2);
	const [searchKey] = await selectValues<string>(
		connection,
		"searchKey",
		`documents WHERE (instr(searchKey, ?) OR instr(searchKey, ?))
			AND (${patterns.map(() => "searchKey GLOB ?").join(" OR ")}) LIMIT 1`,
		[word.slice(0, middle), word.slice(middle + 1), ...patterns.map((pattern) => `*${pattern}*`)],
	);
	const regExp = new RegExp(patterns.join("|").replaceAll(WILDCARD, "."), "u");
	return searchKey?.match(regExp)?.[0] ?? word;
}

/** Replaces each long word that is in no document's name with one that differs by one letter. */
export async function correctNameQuery(
	connection: SqlConnection,
	searchText: string,
): Promise<string> {
	const words: string[] = [];
	for (const word of getSearchTerms(searchText)) {
		const source = "documents WHERE instr(searchKey, ?) LIMIT 1";
		const isMisspelled =
			isLongWord(word) && (await selectValues(connection, "1", source, [word])).length === 0;
		words.push(isMisspelled ? await correctNameWord(connection, word) : word);
	}
	return words.join(" ");
}
