import { createFileName } from "@/services/library/fileNames";
import type { LibraryTables } from "@/services/library/LibrarySnapshots";
import { selectValues } from "@/services/library/sql";
import { type DocumentRecord, flattenRecords } from "../archive/documentRecords";
import { FileExtractor } from "../archive/FileExtractor";
import { type DocumentMatch, matchDocuments } from "./matchDocuments";
import { readPhoneLibrary } from "./readPhoneLibrary";
import { type RestoreJob, type UnpackedRecords, unpackRecords } from "./unpackRecords";

// Bounds the time for which preparing one insert blocks the JavaScript thread.
const DOCUMENTS_PER_BATCH = 200;

/** Returns the page ids and the file paths of `records` that rows of the library have. */
async function findUsedKeys(
	{ library, monitor }: RestoreJob,
	records: DocumentRecord[],
): Promise<Set<string>> {
	const source = `json_each(?)
		WHERE EXISTS (SELECT 1 FROM pages WHERE pages.id = value)
			OR EXISTS (SELECT 1 FROM files WHERE files.path = value)`;
	const usedKeys = new Set<string>();
	for (let offset = 0; offset < records.length; offset += DOCUMENTS_PER_BATCH) {
		const { pages, files } = await flattenRecords(
			records.slice(offset, offset + DOCUMENTS_PER_BATCH),
			monitor,
		);
		const keys = pages.map(({ id }) => id).concat(files.map(({ path }) => path));
		const batchKeys = await library.database.runQuery((connection) =>
			selectValues<string>(connection, "value", source, [JSON.stringify(keys)]),
		);
		for (const key of batchKeys) usedKeys.add(key);
	}
	return usedKeys;
}

/** A file keeps its name unless the library uses it, so that the backup still counts for it. */
async function createPathMapper(
	{ device, monitor }: RestoreJob,
	records: DocumentRecord[],
	isPathUsed: (path: string) => boolean,
): Promise<(path: string) => string> {
	const newPaths = new Map<string, string>();
	await monitor.forEachRow(records, ({ document: { id, thumbnailPath }, pages }) => {
		for (const { filePath, index, mimeType } of pages) {
			if (!isPathUsed(filePath)) continue;
			newPaths.set(filePath, createFileName(id, index, mimeType, device.createUuid()));
		}
		if (!thumbnailPath || !isPathUsed(thumbnailPath)) return;
		newPaths.set(thumbnailPath, createFileName(id, "thumbnail", "image/jpeg", device.createUuid()));
	});
	return (path) => newPaths.get(path) ?? path;
}

function relocateRecord(
	{ backupRecord: { document, pages, files }, freeId: documentId }: DocumentMatch,
	mapPath: (path: string) => string,
	mapPageId: (id: string, isCopy: boolean) => string,
): DocumentRecord {
	const thumbnailPath = document.thumbnailPath && mapPath(document.thumbnailPath);
	return {
		document: { ...document, id: documentId, thumbnailPath },
		pages: pages.map((page) => ({
			...page,
			id: mapPageId(page.id, documentId !== document.id),
			documentId,
			filePath: mapPath(page.filePath),
		})),
		files: files.map((file) => ({ ...file, documentId, path: mapPath(file.path) })),
	};
}

/** Each batch has the categories and folders of its own documents. */
async function splitIntoBatches(
	{ backup, monitor }: RestoreJob,
	records: DocumentRecord[],
): Promise<LibraryTables[]> {
	const batches: LibraryTables[] = [];
	for (let offset = 0; offset < records.length; offset += DOCUMENTS_PER_BATCH) {
		const rows = await flattenRecords(records.slice(offset, offset + DOCUMENTS_PER_BATCH), monitor);
		const locationIds = new Set(rows.documents.flatMap((row) => [row.categoryId, row.folderId]));
		batches.push({
			...rows,
			categories: backup.categories.filter(({ id }) => locationIds.has(id)),
			folders: backup.folders.filter(({ id }) => locationIds.has(id)),
		});
	}
	return batches;
}

/**
 * Adds the documents of the backup whose pages the library lacks, and changes no existing row.
 * Without `documentIds` it also adds the missing categories and folders that hold no document.
 */
export async function addMissingDocuments(
	job: RestoreJob,
	documentIds: string[] | undefined,
): Promise<UnpackedRecords> {
	const { library, device, backup, monitor } = job;
	const phone = await readPhoneLibrary(job);
	const chosenIds = documentIds && new Set(documentIds);

	async function findMissing(records: DocumentRecord[]): Promise<DocumentMatch[]> {
		const { matches } = await matchDocuments(records, phone.records, monitor);
		return monitor.filterRows(
			matches,
			({ equalRecord, backupRecord: { document } }) =>
				!equalRecord && (chosenIds?.has(document.id) ?? true),
		);
	}

	const plannedMatches = await findMissing(backup.records);
	const missingRecords = plannedMatches.map(({ backupRecord }) => backupRecord);
	const { files } = await flattenRecords(missingRecords, monitor);
	const extractor = await FileExtractor.create(device.fileSystem, backup, files, monitor);
	await extractor.prepareFiles();
	const usedKeys = await findUsedKeys(job, missingRecords);
	const mapPath = await createPathMapper(
		job,
		missingRecords,
		(path) => usedKeys.has(path) || phone.pathsOnDisk.has(path),
	);
	const mapPageId = (id: string, isCopy: boolean): string =>
		isCopy || usedKeys.has(id) ? device.createUuid() : id;

	const paths = await monitor.mapRows(files, ({ path }) => mapPath(path));
	return library.files.runWithPendingFiles(paths, async (directory) => {
		const unpacked = await unpackRecords(
			job,
			extractor,
			missingRecords,
			({ path }) => `${directory}/${mapPath(path)}`,
		);
		// What remains of a damaged document may be what an earlier restore has added.
		const matches =
			unpacked.damagedFiles.size > 0 ? await findMissing(unpacked.records) : plannedMatches;
		const newRecords = await monitor.mapRows(matches, (match) =>
			relocateRecord(match, mapPath, mapPageId),
		);
		const batches = await splitIntoBatches(job, newRecords);
		const { categories, folders } = backup;
		if (!chosenIds) batches.unshift({ categories, folders, documents: [], pages: [], files: [] });
		await monitor.runCheckpoint();
		await library.snapshots.addMissingRows(batches);
		return { ...unpacked, records: matches.map(({ backupRecord }) => backupRecord) };
	});
}
