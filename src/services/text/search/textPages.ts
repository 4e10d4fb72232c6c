import type { SqlConnection } from "@/device/core/types";
import { selectValues } from "../../library/sql";
import type { PageText } from "../types";
import { formatMatchExpression, type TextQuery } from "./textQuery";

/** A document and one of its rows of `textPages`. */
export type DocumentPage = [documentId: string, pageId: number];

export type IndexedPageText = PageText & { pageIndex: number };

interface PageMatch {
	documentId: string;
	pageIndex: number;
	text: string;
}

// A PDF is one row of `pages`, with index 0.
const PAGE_INDEX = `pages."index" + textPages.pageIndex`;

/** Returns a condition on `textIndex` for the pages of the documents that `idSubquery` selects. */
export function formatPageCondition(idSubquery: string): string {
	// The plus sign keeps SQLite from running the full-text query once for each id.
	return `+textIndex.rowid IN (
		SELECT id FROM files CROSS JOIN textPages USING (sha256) WHERE documentId IN ${idSubquery})`;
}

export function readPageMatches(
	connection: SqlConnection,
	documentPages: DocumentPage[],
): Promise<PageMatch[]> {
	return selectValues(
		connection,
		`json_object('documentId', value ->> 0, 'text', text, 'pageIndex', (
			SELECT ${PAGE_INDEX} FROM files CROSS JOIN pages USING (documentId)
			WHERE documentId = value ->> 0 AND files.sha256 = textPages.sha256 AND filePath = files.path))`,
		`json_each(?) CROSS JOIN textPages ON textPages.id = value ->> 1
			CROSS JOIN textContents ON textContents.id = textPages.id`,
		[JSON.stringify(documentPages)],
	);
}

/** Returns the read pages of a document in order: all of them, or those that match `query`. */
export async function listDocumentPages(
	connection: SqlConnection,
	documentId: string,
	query?: TextQuery,
): Promise<IndexedPageText[]> {
	if (query?.length === 0) return [];
	const isMatch = query
		? `+textPages.id IN (
			SELECT rowid FROM textIndex(?) WHERE ${formatPageCondition("(?)")})`
		: "TRUE";
	return selectValues(
		connection,
		`json_object('pageIndex', ${PAGE_INDEX}, 'text', text, 'boxes', boxes)`,
		`pages CROSS JOIN files ON files.path = pages.filePath CROSS JOIN textPages USING (sha256)
			CROSS JOIN textContents ON textContents.id = textPages.id
		WHERE pages.documentId = ? AND ${isMatch} ORDER BY ${PAGE_INDEX}`,
		query ? [documentId, formatMatchExpression(query), documentId] : [documentId],
	);
}
