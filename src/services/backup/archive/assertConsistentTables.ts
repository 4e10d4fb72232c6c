import type { LibraryTables } from "@/services/library/LibrarySnapshots";
import { getNameKey } from "@/services/library/textKeys";
import type { DocumentRecord } from "./documentRecords";
import { assertIntact } from "./errors";
import type { TaskMonitor } from "./TaskMonitor";

/** Returns a function that throws when it receives a key for the second time. */
function createUniqueConstraint(description: string): (key: string) => void {
	const keys = new Set<string>();
	const message = `Duplicate ${description}`;
	return (key) => {
		assertIntact(!keys.has(key), message);
		keys.add(key);
	};
}

export async function assertConsistentLocations(
	tables: Pick<LibraryTables, "categories" | "folders">,
	records: DocumentRecord[],
	monitor: TaskMonitor,
): Promise<void> {
	const assertUniqueId = createUniqueConstraint("category, folder or document id");
	const assertUniqueName = createUniqueConstraint("name");
	const assertUniquePredefinedKey = createUniqueConstraint("predefinedKey");
	const categoryIds = new Set(tables.categories.map(({ id }) => id));
	const folderCategoryIds = new Map(tables.folders.map(({ id, categoryId }) => [id, categoryId]));

	await monitor.forEachRow(tables.categories, ({ id, name, predefinedKey }) => {
		assertUniqueId(id);
		assertUniqueName(`category ${getNameKey(name)}`);
		if (predefinedKey) assertUniquePredefinedKey(predefinedKey);
	});
	await monitor.forEachRow(tables.folders, ({ id, name, categoryId }) => {
		assertUniqueId(id);
		assertUniqueName(`folder ${categoryId} ${getNameKey(name)}`);
		assertIntact(categoryIds.has(categoryId), "A folder has an unknown categoryId");
	});
	await monitor.forEachRow(records, ({ document: { id, name, categoryId, folderId } }) => {
		assertUniqueId(id);
		assertUniqueName(`document ${folderId ?? categoryId} ${getNameKey(name)}`);
		assertIntact(categoryIds.has(categoryId), "A document has an unknown categoryId");
		assertIntact(
			folderId === null || folderCategoryIds.get(folderId) === categoryId,
			"A document's folderId is not a folder of its category",
		);
	});
}

/** Each file is one page or the thumbnail of the document that its row names. */
function assertConsistentRecord({ document, pages, files }: DocumentRecord): void {
	assertIntact(pages.length > 0, "A document has no pages");
	assertIntact(
		new Set(pages.map(({ index }) => index)).size === pages.length,
		"Duplicate page index",
	);
	const paths = pages.map(({ filePath }) => filePath).concat(document.thumbnailPath ?? []);
	const unmatchedPaths = new Set(paths);
	assertIntact(
		files.length === paths.length && files.every(({ path }) => unmatchedPaths.delete(path)),
		"The files of a document differ from its pages and thumbnail",
	);
}

/**
 * Rejects the archive as damaged unless all references resolve and all keys are unique. `records`
 * are the grouped rows of `tables`.
 */
export async function assertConsistentTables(
	tables: LibraryTables,
	records: DocumentRecord[],
	monitor: TaskMonitor,
): Promise<void> {
	await assertConsistentLocations(tables, records, monitor);
	const assertUniquePageId = createUniqueConstraint("page id");
	const assertUniquePath = createUniqueConstraint("path");
	let ungroupedCount = tables.pages.length + tables.files.length;
	await monitor.forEachRow(records, (record) => {
		assertConsistentRecord(record);
		for (const { id } of record.pages) assertUniquePageId(id);
		for (const { path } of record.files) assertUniquePath(path);
		ungroupedCount -= record.pages.length + record.files.length;
	});
	assertIntact(ungroupedCount === 0, "A page or a file has an unknown documentId");
}
