import type { StoredFile } from "@/services/library/types";
import { sumSizes } from "@/utils/sumSizes";
import type { DocumentRecord } from "./documentRecords";
import type { TaskMonitor } from "./TaskMonitor";
import type { Omission } from "./types";

function restrictRecord(record: DocumentRecord, files: StoredFile[]): DocumentRecord {
	const { thumbnailPath, pageCount } = record.document;
	const paths = new Set(files.map(({ path }) => path));
	const pages = record.pages
		.filter(({ filePath }) => paths.has(filePath))
		.map((page, index) => ({ ...page, index }));
	const document = {
		...record.document,
		pageCount: pageCount - (record.pages.length - pages.length),
		sizeBytes: sumSizes(files.filter(({ path }) => path !== thumbnailPath)),
		thumbnailPath: thumbnailPath && paths.has(thumbnailPath) ? thumbnailPath : null,
	};
	return { document, pages, files };
}

/**
 * Returns records that refer only to intact files. A document keeps its intact pages, and is
 * omitted when it has none. A lost thumbnail is not an omission: it holds no user content.
 */
export async function omitDamagedFiles(
	allRecords: DocumentRecord[],
	isIntact: (file: StoredFile) => boolean,
	monitor: TaskMonitor,
): Promise<{ records: DocumentRecord[]; omissions: Omission[] }> {
	const records: DocumentRecord[] = [];
	const omissions: Omission[] = [];
	await monitor.forEachRow(allRecords, (record) => {
		const { document, files, pages } = record;
		const rest = files.every(isIntact) ? record : restrictRecord(record, files.filter(isIntact));
		const omittedPageCount = pages.length - rest.pages.length;
		const isWholeDocument = rest.pages.length === 0;
		if (!isWholeDocument) records.push(rest);
		if (omittedPageCount === 0) return;
		const { id: documentId, name: documentName } = document;
		omissions.push({ documentId, documentName, omittedPageCount, isWholeDocument });
	});
	return { records, omissions };
}

/** Combines the omissions of two successive steps, so that each document appears once. */
export function mergeOmissions(earlier: Omission[], later: Omission[]): Omission[] {
	const omissionsById = new Map(earlier.map((omission) => [omission.documentId, omission]));
	for (const omission of later) {
		const earlierCount = omissionsById.get(omission.documentId)?.omittedPageCount ?? 0;
		const omittedPageCount = earlierCount + omission.omittedPageCount;
		omissionsById.set(omission.documentId, { ...omission, omittedPageCount });
	}
	return [...omissionsById.values()];
}
