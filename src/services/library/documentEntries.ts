import type { SqlConnection } from "@/device/core/types";
import { groupBy } from "@/utils/groupBy";
import { assertLocationExists, getParentId, readDocumentNames } from "./locations";
import { JSON_VALUES, selectValues } from "./sql";
import { addNameColumns } from "./textKeys";
import type { DocumentLocation } from "./types";

/** The name and location of a document. */
export interface DocumentEntry extends DocumentLocation {
	id: string;
	name: string;
	nameKey: string;
}

export function readDocumentEntries(
	connection: SqlConnection,
	ids: string[],
): Promise<DocumentEntry[]> {
	return selectValues(
		connection,
		`json_object('id', id, 'categoryId', categoryId, 'folderId', folderId,
			'name', name, 'nameKey', nameKey)`,
		`documents WHERE id IN ${JSON_VALUES} ORDER BY rowid`,
		[JSON.stringify(ids)],
	);
}

/** Stores the names and locations of `entries`. The keys are derived from the names. */
export async function updateDocumentEntries(
	connection: SqlConnection,
	entries: Omit<DocumentEntry, "nameKey">[],
): Promise<void> {
	await connection.execute(
		`UPDATE documents SET
			categoryId = value ->> 'categoryId', folderId = value ->> 'folderId',
			name = value ->> 'name', nameKey = value ->> 'nameKey',
			searchKey = value ->> 'searchKey', sortKey = value ->> 'sortKey'
		FROM json_each(?) WHERE documents.id = value ->> 'id'`,
		[JSON.stringify(entries.map(addNameColumns))],
	);
}

/** Moves documents from other locations to `target`. Only one whose name conflicts is renamed. */
export async function moveDocumentEntries(
	connection: SqlConnection,
	entries: DocumentEntry[],
	{ categoryId, folderId }: DocumentLocation,
): Promise<void> {
	const target = { categoryId, folderId };
	await assertLocationExists(connection, target);
	const names = await readDocumentNames(connection, target);

	const distinctIds: string[] = [];
	const duplicates: DocumentEntry[] = [];
	for (const entry of entries) {
		if (names.reserveKey(entry.nameKey)) distinctIds.push(entry.id);
		else duplicates.push(entry);
	}
	await connection.execute(
		`UPDATE documents SET categoryId = ?, folderId = ? WHERE id IN ${JSON_VALUES}`,
		[categoryId, folderId, JSON.stringify(distinctIds)],
	);
	await updateDocumentEntries(
		connection,
		duplicates.map(({ id, name }) => ({ id, ...target, name: names.reserveName(name) })),
	);
}

/** Gives moved documents their earlier locations and, where they are still free, their names. */
export async function restoreDocumentEntries(
	connection: SqlConnection,
	entries: DocumentEntry[],
): Promise<void> {
	for (const [parentId, siblings] of groupBy(entries, getParentId)) {
		await assertLocationExists(connection, siblings[0]);
		const names = await readDocumentNames(connection, siblings[0]);
		const presentIds = new Set(
			await selectValues<string>(connection, "id", "documents WHERE parentId = ?", [parentId]),
		);
		await updateDocumentEntries(
			connection,
			siblings
				.filter(({ id }) => !presentIds.has(id))
				.map((entry) => ({ ...entry, name: names.reserveName(entry.name) })),
		);
	}
}
