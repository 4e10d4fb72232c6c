import type { Document, DocumentRows, Page, StoredFile } from "@/services/library/types";
import type { TaskMonitor } from "./TaskMonitor";

/** The rows of one document. */
export interface DocumentRecord {
	document: Document;
	/** In order. */
	pages: Page[];
	/** The page files and the thumbnail. */
	files: StoredFile[];
}

export async function groupRows(
	rows: DocumentRows,
	monitor: TaskMonitor,
): Promise<DocumentRecord[]> {
	const records = await monitor.mapRows(
		rows.documents,
		(document): DocumentRecord => ({ document, pages: [], files: [] }),
	);
	const recordsById = await monitor.indexRows(records, ({ document }) => document.id);
	await monitor.forEachRow(rows.pages, (page) =>
		recordsById.get(page.documentId)?.pages.push(page),
	);
	await monitor.forEachRow(rows.files, (file) =>
		recordsById.get(file.documentId)?.files.push(file),
	);
	await monitor.forEachRow(records, ({ pages }) =>
		pages.sort((left, right) => left.index - right.index),
	);
	return records;
}

export async function flattenRecords(
	records: DocumentRecord[],
	monitor: TaskMonitor,
): Promise<DocumentRows> {
	const rows: DocumentRows = { documents: [], pages: [], files: [] };
	await monitor.forEachRow(records, ({ document, pages, files }) => {
		rows.documents.push(document);
		rows.pages.push(...pages);
		rows.files.push(...files);
	});
	return rows;
}

/** Equal for two documents exactly when their page files have the same bytes in the same order. */
export function getContentKey({ pages, files }: DocumentRecord): string {
	const hashesByPath = new Map(files.map(({ path, sha256 }) => [path, sha256]));
	return pages.map(({ filePath }) => hashesByPath.get(filePath)).join();
}
