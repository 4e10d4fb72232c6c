import type { LibraryDatabase } from "../library/LibraryDatabase";
import { JSON_VALUES, selectValues } from "../library/sql";
import { TEXT_SCHEMA } from "./textSchema";

// Erasing one page from a large index in place takes 100 ms. From this many pages on, it is faster
// to mark them as deleted and then to merge the whole index, which drops them.
const MIN_BULK_PAGE_COUNT = 20;
// These bound the time for which one transaction keeps the screens' queries waiting.
const BULK_PAGES_PER_TRANSACTION = 25;
const INDEX_BLOCKS_PER_MERGE = 200;

// A file whose deletion can still be undone is in disposableFiles.
const IS_UNUSED = `NOT EXISTS (SELECT 1 FROM files WHERE files.sha256 = textFiles.sha256)
	AND textFiles.sha256 NOT IN (SELECT sha256 FROM disposableFiles WHERE sha256 IS NOT NULL)`;

/** The write-ahead log holds earlier versions of the pages that a deletion has overwritten. */
function truncateLog(database: LibraryDatabase): Promise<void> {
	return database.runQuery((connection) =>
		connection.executeScript("PRAGMA wal_checkpoint(TRUNCATE)"),
	);
}

/** Returns whether the command changed the index. */
function runIndexCommand(
	database: LibraryDatabase,
	command: "secure-delete" | "merge",
	value: number,
): Promise<boolean> {
	return database.runQuery(async (connection) => {
		const countChanges = (): Promise<number[]> =>
			selectValues(connection, "total_changes()", "library");
		const [initialCount] = await countChanges();
		await connection.executeScript(
			`INSERT INTO textIndex (textIndex, rank) VALUES ('${command}', ${value})`,
		);
		const [finalCount] = await countChanges();
		return finalCount - initialCount > 1;
	});
}

/** The index stores the option, so the next launch also finishes a deletion that was killed. */
async function finishBulkDeletion(database: LibraryDatabase, signal: AbortSignal): Promise<void> {
	const [erasesInPlace] = await database.runQuery((connection) =>
		selectValues<number>(connection, "v", "textIndex_config WHERE k = 'secure-delete'"),
	);
	if (erasesInPlace) return;
	// A negative count starts a merge of all segments, and a positive one continues it.
	let isMerging = await runIndexCommand(database, "merge", -INDEX_BLOCKS_PER_MERGE);
	while (isMerging && !signal.aborted) {
		isMerging = await runIndexCommand(database, "merge", INDEX_BLOCKS_PER_MERGE);
	}
	if (!isMerging) await runIndexCommand(database, "secure-delete", 1);
}

/** A file that is in use again keeps its remaining pages, and its deleted ones are queued. */
function deletePages(database: LibraryDatabase, pageIds: number[]): Promise<void> {
	return database.runInternalTransaction(async (connection) => {
		const rows = await connection.execute<{ sha256: string }>(
			`DELETE FROM textPages WHERE id IN ${JSON_VALUES} AND EXISTS (
				SELECT 1 FROM textFiles WHERE textFiles.sha256 = textPages.sha256 AND ${IS_UNUSED}
			) RETURNING sha256`,
			[JSON.stringify(pageIds)],
		);
		await connection.execute(
			`UPDATE textFiles SET failedPageCount = 0,
				readPageCount = (SELECT count(*) FROM textPages WHERE textPages.sha256 = textFiles.sha256)
			WHERE sha256 IN ${JSON_VALUES}`,
			[JSON.stringify(rows.map(({ sha256 }) => sha256))],
		);
	});
}

/** Deletes the text of each hash that no file has any longer. */
export async function deleteUnusedTexts(
	database: LibraryDatabase,
	signal: AbortSignal,
): Promise<void> {
	const { hashesJson, pageIds } = await database.runQuery(async (connection) => {
		const json = JSON.stringify(
			await selectValues(connection, "sha256", `textFiles WHERE ${IS_UNUSED}`),
		);
		const source = `textPages WHERE sha256 IN ${JSON_VALUES} ORDER BY pageIndex DESC`;
		return {
			hashesJson: json,
			pageIds: await selectValues<number>(connection, "id", source, [json]),
		};
	});
	const isBulk = pageIds.length >= MIN_BULK_PAGE_COUNT;
	const step = isBulk ? BULK_PAGES_PER_TRANSACTION : 1;
	if (isBulk) await runIndexCommand(database, "secure-delete", 0);
	for (let offset = 0; offset < pageIds.length; offset += step) {
		if (signal.aborted) return;
		await deletePages(database, pageIds.slice(offset, offset + step));
	}
	await database.runQuery((connection) =>
		connection.execute(`DELETE FROM textFiles WHERE sha256 IN ${JSON_VALUES} AND ${IS_UNUSED}`, [
			hashesJson,
		]),
	);
	await finishBulkDeletion(database, signal);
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
