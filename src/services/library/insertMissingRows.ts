import type { SqlConnection } from "@/device/core/types";
import { filterDocumentRows, insertDocumentRows } from "./documentRows";
import type { CategoryRow, LibraryTables } from "./LibrarySnapshots";
import { assertLocationExists, getParentId, readDocumentNames } from "./locations";
import type { NameRegistry } from "./names";
import { insertRows, JSON_VALUES, selectRows, selectValues } from "./sql";
import { addNameColumns } from "./textKeys";
import type { Document, DocumentLocation, Folder } from "./types";

/** Returns the id of the category that has the id, key or name of `category`, or inserts it. */
async function findOrInsertCategory(
	connection: SqlConnection,
	category: CategoryRow,
): Promise<string> {
	const row = addNameColumns(category);
	const [existingId] = await selectValues<string>(
		connection,
		"id",
		"categories WHERE id = ? OR predefinedKey = ? OR nameKey = ? ORDER BY nameKey = ?",
		[row.id, row.predefinedKey, row.nameKey, row.nameKey],
	);
	if (!existingId) await insertRows(connection, "categories", [row]);
	return existingId ?? row.id;
}

/** Returns the folder that has the id or name of `folder`, or inserts it. */
async function findOrInsertFolder(connection: SqlConnection, folder: Folder): Promise<Folder> {
	const row = addNameColumns(folder);
	const [existingFolder] = await selectRows<Folder>(
		connection,
		"folders",
		"WHERE id = ? OR (categoryId = ? AND nameKey = ?) ORDER BY id != ?",
		[row.id, row.categoryId, row.nameKey, row.id],
	);
	if (!existingFolder) await insertRows(connection, "folders", [row]);
	return existingFolder ?? folder;
}

/** Returns the current location for the id of each category and folder of `tables`. */
async function insertMissingLocations(
	connection: SqlConnection,
	{ categories, folders }: LibraryTables,
): Promise<Map<string, DocumentLocation>> {
	const locations = new Map<string, DocumentLocation>();
	for (const category of categories) {
		const categoryId = await findOrInsertCategory(connection, category);
		locations.set(category.id, { categoryId, folderId: null });
	}
	for (const folder of folders) {
		const { id, categoryId } = await findOrInsertFolder(connection, {
			...folder,
			categoryId: locations.get(folder.categoryId)?.categoryId ?? folder.categoryId,
		});
		locations.set(folder.id, { categoryId, folderId: id });
	}
	return locations;
}

/**
 * Inserts the rows of `tables` that the library lacks, and changes no existing row. A document
 * whose name is taken gets a numeric suffix.
 */
export async function insertMissingRows(
	connection: SqlConnection,
	tables: LibraryTables,
): Promise<void> {
	const locations = await insertMissingLocations(connection, tables);
	const existingIds = new Set(
		await selectValues<string>(connection, "id", `documents WHERE id IN ${JSON_VALUES}`, [
			JSON.stringify(tables.documents.map(({ id }) => id)),
		]),
	);
	const rows = filterDocumentRows(tables, (id) => !existingIds.has(id));

	const namesByParentId = new Map<string, NameRegistry>();
	const documents: Document[] = [];
	for (const row of rows.documents) {
		const document = { ...row, ...locations.get(getParentId(row)) };
		let names = namesByParentId.get(getParentId(document));
		if (!names) {
			await assertLocationExists(connection, document);
			names = await readDocumentNames(connection, document);
			namesByParentId.set(getParentId(document), names);
		}
		documents.push({ ...document, name: names.reserveName(document.name) });
	}
	await insertDocumentRows(connection, { ...rows, documents });
}
