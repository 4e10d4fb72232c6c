import type { SqlConnection } from "@/device/core/types";
import { type DocumentFilter, getNameFilter, getScopeFilter } from "../../library/documentFilters";
import { countRows, selectValues } from "../../library/sql";
import type { DocumentLocation } from "../../library/types";
import type { PageText } from "../types";
import { formatMatchExpression, type TextQuery } from "./textQuery";

// Scoring every page of a large library takes too long for a keystroke. Matches are therefore
// ranked within blocks of this many pages, the most recently read block first.
const RANKING_BLOCK_SIZE = 1000;
const HEADING_WEIGHT = 4;
// Up to this many documents, listing their pages is faster than ranking those of other documents.
const MAX_SMALL_SCOPE_SIZE = 500;

/** Joins the rows of `pages` to their text pages. A PDF is one row of `pages`, with index 0. */
const JOIN_TEXT_PAGES = `CROSS JOIN files ON files.path = pages.filePath
	CROSS JOIN textPages USING (sha256)`;
const PAGE_INDEX = `pages."index" + textPages.pageIndex`;

export interface PageMatch {
	documentId: string;
	pageIndex: number;
	text: string;
}

export interface TextFilter {
	query: TextQuery;
	/** Documents whose name matches this are left out, because they are listed by their name. */
	nameQuery: string;
	scope?: DocumentLocation;
}

function getDocumentFilter({ nameQuery, scope }: TextFilter): DocumentFilter {
	const inScope = getScopeFilter(scope);
	const hasName = getNameFilter(nameQuery);
	return {
		condition: `${inScope.condition} AND NOT (${hasName.condition})`,
		parameters: [...inScope.parameters, ...hasName.parameters],
	};
}

async function rankCandidates(
	connection: SqlConnection,
	filter: TextFilter,
	limits: { candidateCount: number; documentCount: number },
): Promise<{ matches: PageMatch[]; hitCount: number }> {
	const inScope = getScopeFilter(filter.scope);
	const isListed = getDocumentFilter(filter);
	const isSmallScope =
		filter.scope &&
		(await countRows(connection, "documents", inScope.condition, inScope.parameters)) <=
			MAX_SMALL_SCOPE_SIZE;
	// The plus sign keeps SQLite from running the full-text query once for each id.
	const isPageInScope = isSmallScope
		? `+rowid IN (
			SELECT textPages.id FROM documents CROSS JOIN files ON documentId = documents.id
				CROSS JOIN textPages USING (sha256)
			WHERE ${inScope.condition})`
		: "TRUE";
	const [{ json, hitCount }] = await connection.execute<{ json: string; hitCount: number }>(
		`WITH hits AS MATERIALIZED (
			SELECT id, score FROM (
				SELECT rowid AS id, bm25(textIndex, ${HEADING_WEIGHT}) AS score FROM textIndex
				WHERE textIndex MATCH ? AND ${isPageInScope} ORDER BY rowid DESC LIMIT ?
			) ORDER BY (row_number() OVER () - 1) / ${RANKING_BLOCK_SIZE}, score
		), bestDocuments AS MATERIALIZED (
			SELECT DISTINCT documentId
			FROM hits CROSS JOIN textPages USING (id) CROSS JOIN files USING (sha256)
				CROSS JOIN documents ON documents.id = documentId
			WHERE ${isListed.condition} LIMIT ?
		), bestPages AS (
			SELECT position, pages.documentId, ${PAGE_INDEX} AS pageIndex, hits.id, min(score)
			FROM (SELECT documentId, row_number() OVER () AS position FROM bestDocuments)
				CROSS JOIN pages USING (documentId) ${JOIN_TEXT_PAGES}
				CROSS JOIN hits ON hits.id = textPages.id
			GROUP BY position
		)
		SELECT (SELECT count(*) FROM hits) AS hitCount, json_group_array(
			json_object('documentId', documentId, 'pageIndex', pageIndex, 'text', text) ORDER BY position
		) AS json FROM bestPages JOIN textContents USING (id)`,
		[
			formatMatchExpression(filter.query),
			...(isSmallScope ? inScope.parameters : []),
			limits.candidateCount,
			...isListed.parameters,
			limits.documentCount,
		],
	);
	return { matches: JSON.parse(json), hitCount };
}

/** Returns the best page of each of the `documentCount` best documents. */
export async function findBestPages(
	connection: SqlConnection,
	filter: TextFilter,
	documentCount: number,
): Promise<PageMatch[]> {
	if (filter.query.length === 0) return [];
	for (let candidateCount = RANKING_BLOCK_SIZE; ; candidateCount *= 4) {
		const limits = { candidateCount, documentCount };
		const { matches, hitCount } = await rankCandidates(connection, filter, limits);
		if (matches.length === documentCount || hitCount < candidateCount) return matches;
	}
}

export async function listMatchingDocumentIds(
	connection: SqlConnection,
	filter: TextFilter,
): Promise<string[]> {
	if (filter.query.length === 0) return [];
	const { condition, parameters } = getDocumentFilter(filter);
	return selectValues(
		connection,
		"id",
		`documents WHERE ${condition} AND id IN (
			SELECT documentId FROM textIndex CROSS JOIN textPages ON textPages.id = textIndex.rowid
				CROSS JOIN files USING (sha256)
			WHERE textIndex MATCH ?
		)`,
		[...parameters, formatMatchExpression(filter.query)],
	);
}

/** Returns the read pages of a document in order: all of them, or those that match `query`. */
export async function listDocumentPages(
	connection: SqlConnection,
	documentId: string,
	query?: TextQuery,
): Promise<(PageText & { pageIndex: number })[]> {
	if (query?.length === 0) return [];
	const isMatch = query ? "+textPages.id IN (SELECT rowid FROM textIndex(?))" : "TRUE";
	return selectValues(
		connection,
		`json_object('pageIndex', ${PAGE_INDEX}, 'text', text, 'boxes', boxes)`,
		`pages ${JOIN_TEXT_PAGES} CROSS JOIN textContents ON textContents.id = textPages.id
		WHERE pages.documentId = ? AND ${isMatch} ORDER BY ${PAGE_INDEX}`,
		query ? [documentId, formatMatchExpression(query)] : [documentId],
	);
}
