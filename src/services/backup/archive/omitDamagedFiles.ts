import type { LibraryTables } from "@/services/library/LibrarySnapshots";
import type { Document, Page, StoredFile } from "@/services/library/types";
import { sumSizes } from "@/utils/sumSizes";
import type { TaskMonitor } from "./TaskMonitor";
import type { Omission } from "./types";

/**
 * Returns consistent tables that refer only to `intactFiles`. A document keeps its intact pages,
 * and is omitted when it has none. A lost thumbnail is not an omission: it holds no user content.
 */
export async function omitDamagedFiles(
	tables: LibraryTables,
	intactFiles: StoredFile[],
	monitor: TaskMonitor,
): Promise<{ tables: LibraryTables; omissions: Omission[] }> {
	const filesByPath = new Map(intactFiles.map((file) => [file.path, file]));
	const pagesByDocumentId = new Map<string, Page[]>(tables.documents.map(({ id }) => [id, []]));
	for (const page of tables.pages) pagesByDocumentId.get(page.documentId)?.push(page);

	const documents: Document[] = [];
	const pages: Page[] = [];
	const omissions: Omission[] = [];
	await monitor.forEachRow(tables.documents, (document) => {
		const { id: documentId, name: documentName, thumbnailPath } = document;
		const allPages = pagesByDocumentId.get(documentId) ?? [];
		const intactPages = allPages
			.filter(({ filePath }) => filesByPath.has(filePath))
			.sort((left, right) => left.index - right.index);
		const omittedPageCount = allPages.length - intactPages.length;
		const isWholeDocument = intactPages.length === 0;
		if (omittedPageCount > 0) {
			omissions.push({ documentId, documentName, omittedPageCount, isWholeDocument });
		}
		if (isWholeDocument) return;

		pages.push(...intactPages.map((page, index) => ({ ...page, index })));
		documents.push({
			...document,
			pageCount: document.pageCount - omittedPageCount,
			sizeBytes: sumSizes(intactPages.flatMap(({ filePath }) => filesByPath.get(filePath) ?? [])),
			thumbnailPath: thumbnailPath && filesByPath.has(thumbnailPath) ? thumbnailPath : null,
		});
	});
	const documentIds = new Set(documents.map(({ id }) => id));
	const files = intactFiles.filter(({ documentId }) => documentIds.has(documentId));
	return { tables: { ...tables, documents, pages, files }, omissions };
}
