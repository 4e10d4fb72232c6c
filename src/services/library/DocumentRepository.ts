import { AppError } from "@/utils/AppError";
import type { LibraryDatabase } from "./LibraryDatabase";
import type { LibraryFiles } from "./LibraryFiles";
import { assertLocationExists, findUniqueDocumentName, getParentId } from "./locations";
import { parseName, reserveUniqueName } from "./names";
import { JSON_VALUES, selectRows, selectValues } from "./sql";
import { getNameColumns, getNameKey } from "./textKeys";
import type { Document, DocumentLocation } from "./types";

// Takes a JSON array of objects with an id, a location and the result of `getNameColumns`.
const UPDATE_NAMES_AND_LOCATIONS = `
	UPDATE documents SET
		categoryId = value ->> 'categoryId', folderId = value ->> 'folderId',
		name = value ->> 'name', nameKey = value ->> 'nameKey',
		searchKey = value ->> 'searchKey', sortKey = value ->> 'sortKey'
	FROM json_each(?) WHERE documents.id = value ->> 'id'`;

/** Changes to documents that add no file. */
export class DocumentRepository {
	constructor(
		private readonly database: LibraryDatabase,
		private readonly files: LibraryFiles,
	) {}

	/** Returns the stored name, which has a numeric suffix when `newName` is a duplicate. */
	async renameDocument(id: string, newName: string): Promise<string> {
		const requestedName = parseName(newName, "document");
		return this.database.runUserTransaction(async (connection) => {
			const [document] = await selectRows<Document>(connection, "documents", "WHERE id = ?", [id]);
			if (!document) {
				throw new AppError("library.errors.documentNotFound", `No document has id ${id}`);
			}
			const ownNameKey = getNameKey(document.name);
			const name = await findUniqueDocumentName(connection, document, requestedName, ownNameKey);
			if (name === document.name) return name;
			await connection.execute(UPDATE_NAMES_AND_LOCATIONS, [
				JSON.stringify([{ ...document, ...getNameColumns(name) }]),
			]);
			await connection.execute("UPDATE documents SET updatedAt = ? WHERE id = ?", [Date.now(), id]);
			return name;
		});
	}

	/** Moves the documents in one transaction. Only a document whose name conflicts is renamed. */
	moveDocuments(ids: string[], { categoryId, folderId }: DocumentLocation): Promise<void> {
		const target = { categoryId, folderId };
		const parentId = getParentId(target);
		return this.database.runUserTransaction(async (connection) => {
			await assertLocationExists(connection, target);
			const usedKeys = new Set(
				await selectValues<string>(connection, "nameKey", "documents WHERE parentId = ?", [
					parentId,
				]),
			);
			const documents = await selectValues<{ id: string; name: string; nameKey: string }>(
				connection,
				"json_object('id', id, 'name', name, 'nameKey', nameKey)",
				`documents WHERE id IN ${JSON_VALUES} AND parentId != ? ORDER BY rowid`,
				[JSON.stringify(ids), parentId],
			);

			const unchangedIds: string[] = [];
			const duplicates: typeof documents = [];
			for (const document of documents) {
				if (usedKeys.has(document.nameKey)) duplicates.push(document);
				else unchangedIds.push(document.id);
				usedKeys.add(document.nameKey);
			}
			const renamedRows = duplicates.map(({ id, name }) => ({
				id,
				...target,
				...getNameColumns(reserveUniqueName(name, usedKeys)),
			}));

			await connection.execute(
				`UPDATE documents SET categoryId = ?, folderId = ? WHERE id IN ${JSON_VALUES}`,
				[categoryId, folderId, JSON.stringify(unchangedIds)],
			);
			await connection.execute(UPDATE_NAMES_AND_LOCATIONS, [JSON.stringify(renamedRows)]);
		});
	}

	async deleteDocuments(ids: string[]): Promise<void> {
		const condition = `id IN ${JSON_VALUES}`;
		const parameters = [JSON.stringify(ids)];
		const paths = await this.database.runUserTransaction(async (connection) => {
			const filePaths = await this.files.listDocumentFiles(connection, condition, parameters);
			await connection.execute(`DELETE FROM documents WHERE ${condition}`, parameters);
			return filePaths;
		});
		this.files.scheduleFileDeletion(paths);
	}

	/** Records the page count of a PDF that could not be counted at import. */
	async setPdfPageCount(id: string, pageCount: number): Promise<void> {
		await this.database.runInternalTransaction((connection) =>
			connection.execute("UPDATE documents SET pageCount = ? WHERE id = ? AND kind = 'pdf'", [
				pageCount,
				id,
			]),
		);
		this.database.notifyListeners();
	}
}
