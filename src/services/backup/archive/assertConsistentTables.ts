import type { LibraryTables } from "@/services/library/LibrarySnapshots";
import { getNameKey } from "@/services/library/textKeys";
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
	tables: LibraryTables,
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
	await monitor.forEachRow(tables.documents, ({ id, name, categoryId, folderId }) => {
		assertUniqueId(id);
		assertUniqueName(`document ${folderId ?? categoryId} ${getNameKey(name)}`);
		assertIntact(categoryIds.has(categoryId), "A document has an unknown categoryId");
		assertIntact(
			folderId === null || folderCategoryIds.get(folderId) === categoryId,
			"A document's folderId is not a folder of its category",
		);
	});
}

async function assertConsistentPages(tables: LibraryTables, monitor: TaskMonitor): Promise<void> {
	const assertUniqueId = createUniqueConstraint("page id");
	const assertUniqueIndex = createUniqueConstraint("page index");
	const referencedIds = new Set<string>();
	await monitor.forEachRow(tables.pages, ({ id, documentId, index }) => {
		assertUniqueId(id);
		assertUniqueIndex(`${documentId} ${index}`);
		referencedIds.add(documentId);
	});
	await monitor.forEachRow(tables.documents, ({ id }) => {
		assertIntact(referencedIds.has(id), "A document has no pages");
	});
	assertIntact(referencedIds.size === tables.documents.length, "A page has an unknown documentId");
}

/** Each file is the page or the thumbnail of exactly one document, which its row names. */
async function assertConsistentFiles(tables: LibraryTables, monitor: TaskMonitor): Promise<void> {
	const documentIdsByPath = new Map<string, string>();
	function addReference(path: string, documentId: string): void {
		assertIntact(!documentIdsByPath.has(path), "Two rows refer to the same file");
		documentIdsByPath.set(path, documentId);
	}
	await monitor.forEachRow(tables.pages, (page) => addReference(page.filePath, page.documentId));
	await monitor.forEachRow(tables.documents, ({ id, thumbnailPath }) => {
		if (thumbnailPath) addReference(thumbnailPath, id);
	});
	await monitor.forEachRow(tables.files, ({ path, documentId }) => {
		assertIntact(documentIdsByPath.get(path) === documentId, "A row of files is not referenced");
		documentIdsByPath.delete(path);
	});
	assertIntact(documentIdsByPath.size === 0, "A page or a thumbnail has no row in files");
}

/** Rejects the archive as damaged unless all references resolve and all keys are unique. */
export async function assertConsistentTables(
	tables: LibraryTables,
	monitor: TaskMonitor,
): Promise<void> {
	await assertConsistentLocations(tables, monitor);
	await assertConsistentPages(tables, monitor);
	await assertConsistentFiles(tables, monitor);
}
