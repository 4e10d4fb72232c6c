import type { SqlConnection } from "@/device/core/types";
import type { DocumentFilter } from "../../library/documentFilters";
import { JSON_VALUES, selectValues } from "../../library/sql";
import { type DocumentPage, formatPageCondition } from "./textPages";
import { formatMatchExpression, type TextQuery } from "./textQuery";

// Beyond this many pages, the order in which clauses are checked makes little difference.
const MAX_COUNTED_PAGES = 4000;
// Listing the pages of one document takes as long as finding the documents of this many pages.
const PAGES_PER_DOCUMENT_LOOKUP = 5;

interface CountedClause {
	word: string;
	expression: string;
	pageCount: number;
}

async function sortByRarity(connection: SqlConnection, query: TextQuery): Promise<CountedClause[]> {
	const expressions = query.map((clause) => formatMatchExpression([clause]));
	const pageCounts = await selectValues<number>(
		connection,
		`(SELECT count(*) FROM (SELECT 1 FROM textIndex(value) LIMIT ${MAX_COUNTED_PAGES}))`,
		"json_each(?)",
		[JSON.stringify(expressions)],
	);
	return query
		.map(({ word }, index) => ({
			word,
			expression: expressions[index],
			pageCount: pageCounts[index],
		}))
		.sort((first, second) => first.pageCount - second.pageCount);
}

/**
 * Returns the documents that satisfy `clause`, which include those of `candidateIds` that do. The
 * page id is 0 when only the name has the word.
 */
function matchClause(
	connection: SqlConnection,
	{ word, expression, pageCount }: CountedClause,
	candidateIds?: string[],
): Promise<DocumentPage[]> {
	const isSelective = candidateIds && candidateIds.length * PAGES_PER_DOCUMENT_LOOKUP < pageCount;
	const idParameters = isSelective ? [JSON.stringify(candidateIds)] : [];
	// The subquery reads the names from an index, which is much smaller than the table.
	return selectValues(
		connection,
		"json_array(documentId, coalesce(min(pageId), 0))",
		`(
			SELECT documentId, textPages.id AS pageId
			FROM textIndex(?) CROSS JOIN textPages ON textPages.id = textIndex.rowid
				CROSS JOIN files USING (sha256)
			WHERE ${isSelective ? formatPageCondition(JSON_VALUES) : "TRUE"}
			UNION ALL SELECT id, NULL FROM documents WHERE rowid IN (
				SELECT rowid FROM documents WHERE ${isSelective ? `id IN ${JSON_VALUES}` : "TRUE"}
					AND instr(searchKey, ?) AND ' ' || searchKey GLOB ?)
		) GROUP BY documentId`,
		[expression, ...idParameters, ...idParameters, word, `*[^a-z0-9]${word}*`],
	);
}

/**
 * Returns the documents that have every word, each on any page or in the name. Each comes with the
 * first page of its rarest word, and the most recently read come first.
 */
export async function findSplitMatches(
	connection: SqlConnection,
	query: TextQuery,
	{ condition, parameters }: DocumentFilter,
): Promise<DocumentPage[]> {
	const [rarestClause, ...otherClauses] = await sortByRarity(connection, query);
	if (!otherClauses.at(-1)?.pageCount) return [];
	// In a small folder, the documents are fewer than the pages of even the rarest word.
	const idLimit = Math.floor(rarestClause.pageCount / PAGES_PER_DOCUMENT_LOOKUP);
	const source = `documents WHERE ${condition} LIMIT ${idLimit}`;
	const ids = await selectValues<string>(connection, "id", source, parameters);
	let matches = await matchClause(connection, rarestClause, ids.length < idLimit ? ids : undefined);
	for (const clause of otherClauses) {
		if (matches.length === 0) return [];
		const pageIds = new Map(matches);
		matches = (await matchClause(connection, clause, [...pageIds.keys()]))
			.filter(([id]) => pageIds.has(id))
			.map(([id, pageId]) => [id, pageIds.get(id) || pageId]);
	}
	return selectValues(
		connection,
		"json(value)",
		`json_each(?) CROSS JOIN documents ON documents.id = value ->> 0
		WHERE value ->> 1 > 0 AND ${condition} ORDER BY value ->> 1 DESC`,
		[JSON.stringify(matches), ...parameters],
	);
}
