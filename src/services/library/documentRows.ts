import type { SqlConnection, SqlValue } from "@/device/core/types";
import { insertRows, JSON_VALUES, selectRows } from "./sql";
import { addNameColumns } from "./textKeys";
import type { Document, DocumentRows } from "./types";

/** Returns the documents that match `condition`, with their pages and files. */
export async function readDocumentRows(
	connection: SqlConnection,
	condition: string,
	parameters: SqlValue[],
): Promise<DocumentRows> {
	const documentClauses = `WHERE ${condition} ORDER BY rowid`;
	const documents = await selectRows<Document>(
		connection,
		"documents",
		documentClauses,
		parameters,
	);
	if (documents.length === 0) return { documents, pages: [], files: [] };
	const clauses = `WHERE documentId IN (SELECT id FROM documents WHERE ${condition})`;
	return {
		documents,
		pages: await selectRows(connection, "pages", clauses, parameters),
		files: await selectRows(connection, "files", clauses, parameters),
	};
}

export function readDocumentRowsByIds(
	connection: SqlConnection,
	ids: string[],
): Promise<DocumentRows> {
	return readDocumentRows(connection, `id IN ${JSON_VALUES}`, [JSON.stringify(ids)]);
}

/** Returns the part of `rows` that belongs to the documents for which `isIncluded` is true. */
export function filterDocumentRows(
	{ documents, pages, files }: DocumentRows,
	isIncluded: (documentId: string) => boolean,
): DocumentRows {
	return {
		documents: documents.filter(({ id }) => isIncluded(id)),
		pages: pages.filter(({ documentId }) => isIncluded(documentId)),
		files: files.filter(({ documentId }) => isIncluded(documentId)),
	};
}

export async function deleteDocumentRows(connection: SqlConnection, ids: string[]): Promise<void> {
	await connection.execute(`DELETE FROM documents WHERE id IN ${JSON_VALUES}`, [
		JSON.stringify(ids),
	]);
}

/** Inserts rows whose names are known to be unique and whose locations exist. */
export async function insertDocumentRows(
	connection: SqlConnection,
	{ documents, pages, files }: DocumentRows,
): Promise<void> {
	await insertRows(connection, "documents", documents.map(addNameColumns));
	await insertRows(connection, "pages", pages);
	await insertRows(connection, "files", files);
}
