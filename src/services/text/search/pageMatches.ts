import type { SqlConnection } from "@/device/core/types";
import { type DocumentFilter, getNameFilter, getScopeFilter } from "../../library/documentFilters";
import { countRows, JSON_VALUES, selectValues } from "../../library/sql";
import type { DocumentLocation } from "../../library/types";
import { findSplitMatches } from "./splitMatches";
import { type DocumentPage, formatPageCondition } from "./textPages";
import { formatMatchExpression, type TextQuery } from "./textQuery";

// Scoring every page of a large library takes too long for a keystroke. Matches are therefore
// ranked within blocks, the first of which has this many of the most recently read pages.
const FIRST_BLOCK_SIZE = 1000;
const GROWTH_FACTOR = 4;
const HEADING_WEIGHT = 4;
// Up to this many documents, listing their pages is faster than ranking those of other documents.
const MAX_SMALL_SCOPE_SIZE = 500;

export interface TextFilter {
	query: TextQuery;
	/** Documents whose name matches this are left out, because they are listed by their name. */
	nameQuery: string;
	scope?: DocumentLocation;
}

function getDocumentFilter(
	{ nameQuery, scope }: TextFilter,
	excludedIds: string[],
): DocumentFilter {
	const inScope = getScopeFilter(scope);
	const hasName = getNameFilter(nameQuery);
	return {
		condition: `${inScope.condition} AND NOT (${hasName.condition})
			AND documents.id NOT IN ${JSON_VALUES}`,
		parameters: [...inScope.parameters, ...hasName.parameters, JSON.stringify(excludedIds)],
	};
}

/** Returns the `size` highest ids below `endId` of the pages that match, the best page first. */
async function rankBlock(
	connection: SqlConnection,
	{ query, scope }: TextFilter,
	{ endId, size }: { endId: number; size: number },
): Promise<number[]> {
	const { condition, parameters } = getScopeFilter(scope);
	const isSmallScope =
		scope &&
		(await countRows(connection, "documents", condition, parameters)) <= MAX_SMALL_SCOPE_SIZE;
	const isPageInScope = formatPageCondition(`(SELECT id FROM documents WHERE ${condition})`);
	return selectValues(
		connection,
		"id",
		`(
			SELECT rowid AS id, bm25(textIndex, ${HEADING_WEIGHT}) AS score FROM textIndex(?)
			WHERE rowid < ${endId} AND ${isSmallScope ? isPageInScope : "TRUE"}
			ORDER BY rowid DESC LIMIT ${size}
		) ORDER BY score`,
		[formatMatchExpression(query), ...(isSmallScope ? parameters : [])],
	);
}

/** Adds the documents of `pageIds` to `matches` in order, until it has `documentCount` or more. */
async function addDocuments(
	connection: SqlConnection,
	filter: TextFilter,
	pageIds: number[],
	{ matches, documentCount }: { matches: Map<string, number>; documentCount: number },
): Promise<void> {
	// A document can have several of the pages.
	for (let limit = 2 * documentCount; matches.size < documentCount; limit *= GROWTH_FACTOR) {
		const { condition, parameters } = getDocumentFilter(filter, [...matches.keys()]);
		const rows = await selectValues<DocumentPage>(
			connection,
			"json_array(documentId, textPages.id)",
			`json_each(?) AS ranked CROSS JOIN textPages ON textPages.id = ranked.value
				CROSS JOIN files USING (sha256) CROSS JOIN documents ON documents.id = documentId
			WHERE ${condition} LIMIT ${limit}`,
			[JSON.stringify(pageIds), ...parameters],
		);
		for (const [documentId, pageId] of rows) {
			if (!matches.has(documentId)) matches.set(documentId, pageId);
		}
		if (rows.length < limit) return;
	}
}

/**
 * Returns the best page of each of the `documentCount` best documents. Those that have all the
 * words on one page come first.
 */
export async function findBestPages(
	connection: SqlConnection,
	filter: TextFilter,
	documentCount: number,
): Promise<DocumentPage[]> {
	const { query } = filter;
	if (query.length === 0) return [];
	const matches = new Map<string, number>();
	let block = { endId: Number.MAX_SAFE_INTEGER, size: FIRST_BLOCK_SIZE };
	for (;;) {
		const pageIds = await rankBlock(connection, filter, block);
		if (pageIds.length === 0) break;
		await addDocuments(connection, filter, pageIds, { matches, documentCount });
		if (pageIds.length < block.size || matches.size >= documentCount) break;
		const endId = pageIds.reduce((lowestId, id) => Math.min(lowestId, id));
		block = { endId, size: block.size * GROWTH_FACTOR };
	}
	const splitMatches =
		query.length > 1 && matches.size < documentCount
			? await findSplitMatches(connection, query, getDocumentFilter(filter, [...matches.keys()]))
			: [];
	return [...matches, ...splitMatches].slice(0, documentCount);
}
