import type { LibraryDatabase } from "../library/LibraryDatabase";
import { selectValues } from "../library/sql";
import { TEXT_SCHEMA } from "./textSchema";

// Removing a page's terms from the index takes milliseconds, during which other queries wait.
const PAGES_PER_TRANSACTION = 5;

// A file whose deletion can still be undone is in disposableFiles.
const IS_UNUSED = `NOT EXISTS (SELECT 1 FROM files WHERE files.sha256 = textFiles.sha256)
	AND textFiles.sha256 NOT IN (SELECT sha256 FROM disposableFiles WHERE sha256 IS NOT NULL)`;

/** The write-ahead log holds earlier versions of the pages that a deletion has overwritten. */
function truncateLog(database: LibraryDatabase): Promise<void> {
	return database.runQuery((connection) =>
		connection.executeScript("PRAGMA wal_checkpoint(TRUNCATE)"),
	);
}

/** Deletes from the last page, so a file that returns meanwhile is simply queued again. */
function deleteLastPages(database: LibraryDatabase, sha256: string): Promise<boolean> {
	return database.runInternalTransaction(async (connection) => {
		const [file] = await connection.execute<{ readPageCount: number }>(
			`UPDATE textFiles SET readPageCount = max(0, readPageCount - ?), failedPageCount = 0
			WHERE sha256 = ? AND ${IS_UNUSED} RETURNING readPageCount`,
			[PAGES_PER_TRANSACTION, sha256],
		);
		if (!file) return false;
		await connection.execute("DELETE FROM textPages WHERE sha256 = ? AND pageIndex >= ?", [
			sha256,
			file.readPageCount,
		]);
		if (file.readPageCount > 0) return true;
		await connection.execute("DELETE FROM textFiles WHERE sha256 = ?", [sha256]);
		return false;
	});
}

/** Deletes the text of each hash that no file has any longer. */
export async function deleteUnusedTexts(
	database: LibraryDatabase,
	signal: AbortSignal,
): Promise<void> {
	const hashes = await database.runQuery((connection) =>
		selectValues<string>(connection, "sha256", `textFiles WHERE ${IS_UNUSED}`),
	);
	for (const sha256 of hashes) {
		let hasMorePages = true;
		while (hasMorePages && !signal.aborted) hasMorePages = await deleteLastPages(database, sha256);
	}
	await truncateLog(database);
}

export async function deleteAllTexts(database: LibraryDatabase): Promise<void> {
	const rows = await database.runQuery((connection) =>
		connection.execute("SELECT 1 FROM textFiles LIMIT 1"),
	);
	if (rows.length === 0) return;
	// Dropping the tables skips the deletion of each page from the index.
	await database.runInternalTransaction((connection) =>
		connection.executeScript(`
			DROP TABLE textTerms;
			DROP TABLE textIndex;
			DROP TABLE textContents;
			DROP TABLE textPages;
			DROP TABLE textFiles;
			${TEXT_SCHEMA}`),
	);
	await truncateLog(database);
}
