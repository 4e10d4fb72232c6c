import type { SqlConnection } from "@/device/core/types";
import { AppError } from "@/utils/AppError";
import { describeChange, type LibraryChange } from "./changes";
import { DOCUMENT_DATE_SCHEMA } from "./documentDates";
import {
	type DocumentEntry,
	moveDocumentEntries,
	readDocumentEntries,
	restoreDocumentEntries,
	updateDocumentEntries,
} from "./documentEntries";
import { deleteDocumentRows, readDocumentRowsByIds } from "./documentRows";
import type { LibraryDatabase } from "./LibraryDatabase";
import { findUniqueDocumentName, getParentId } from "./locations";
import { parseName } from "./names";
import type { DocumentLocation, UndoHandle } from "./types";
import { describeDeletion, type UndoOffers } from "./UndoOffers";

async function readDocumentEntry(connection: SqlConnection, id: string): Promise<DocumentEntry> {
	const [entry] = await readDocumentEntries(connection, [id]);
	if (!entry) throw new AppError("library.errors.documentNotFound", `No document has id ${id}`);
	return entry;
}

function describeUpdate(entry: DocumentEntry): LibraryChange {
	return describeChange(["documents"], [entry]);
}

/** Changes to documents that add no file. None of them changes `updatedAt`. */
export class DocumentRepository {
	constructor(
		private readonly database: LibraryDatabase,
		private readonly undoOffers: UndoOffers,
	) {}

	/** Returns the stored name, which has a numeric suffix when `newName` is a duplicate. */
	async renameDocument(id: string, newName: string): Promise<string> {
		const requestedName = parseName(newName, "document");
		const renamedEntry = await this.database.runUserTransaction(async (connection) => {
			const entry = await readDocumentEntry(connection, id);
			const name = await findUniqueDocumentName(connection, entry, requestedName, entry.nameKey);
			await updateDocumentEntries(connection, [{ ...entry, name }]);
			return { ...entry, name };
		}, describeUpdate);
		return renamedEntry.name;
	}

	/** `documentDate` has the form `yyyy-MM-dd`. */
	async setDocumentDate(id: string, documentDate: string): Promise<void> {
		const parameters = [DOCUMENT_DATE_SCHEMA.parse(documentDate), id];
		await this.database.runUserTransaction(async (connection) => {
			await connection.execute("UPDATE documents SET documentDate = ? WHERE id = ?", parameters);
			return readDocumentEntry(connection, id);
		}, describeUpdate);
	}

	/**
	 * Moves the documents in one transaction. Only a document whose name conflicts is renamed.
	 * `documentCount` leaves out the documents that were in `target` already.
	 */
	async moveDocuments(
		ids: string[],
		target: DocumentLocation,
	): Promise<UndoHandle & { documentCount: number }> {
		const targetId = getParentId(target);
		let documentCount = 0;
		const handle = await this.undoOffers.runUndoableTransaction(async (connection) => {
			const entries = await readDocumentEntries(connection, ids);
			const movedEntries = entries.filter((entry) => getParentId(entry) !== targetId);
			await moveDocumentEntries(connection, movedEntries, target);
			documentCount = movedEntries.length;
			const change = describeChange(["documents"], movedEntries);
			change.parentIds.push(targetId);
			return {
				change,
				revert: (undoConnection) => restoreDocumentEntries(undoConnection, movedEntries),
			};
		});
		return { ...handle, documentCount };
	}

	deleteDocuments(ids: string[]): Promise<UndoHandle> {
		return this.undoOffers.runUndoableTransaction(async (connection) => {
			const rows = await readDocumentRowsByIds(connection, ids);
			await deleteDocumentRows(connection, ids);
			return describeDeletion({ ...rows, categories: [], folders: [] });
		});
	}

	/** Records the page count of a PDF that could not be counted at import. */
	async setPdfPageCount(id: string, pageCount: number): Promise<void> {
		const entries = await this.database.runInternalTransaction(async (connection) => {
			await connection.execute("UPDATE documents SET pageCount = ? WHERE id = ? AND kind = 'pdf'", [
				pageCount,
				id,
			]);
			return readDocumentEntries(connection, [id]);
		});
		this.database.notifyListeners(describeChange(["documents"], entries));
	}
}
