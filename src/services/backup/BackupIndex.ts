import type { LibraryDatabase } from "@/services/library/LibraryDatabase";
import { JSON_VALUES, selectValues } from "@/services/library/sql";
import { yieldToEventLoop } from "@/utils/yieldToEventLoop";

// Bounds the time for which one statement's JSON blocks the JavaScript thread.
const PATHS_PER_STATEMENT = 4000;
const UPLOAD_IDS = `(SELECT id FROM backupRecords WHERE origin = 'upload' AND archiveKey IN ${JSON_VALUES})`;

/** What this phone knows about one archive. */
export interface BackupRecord {
	/**
	 * `upload`: the paths are stored in that archive. `restore`: the paths were restored from that
	 * point, perhaps under other names. `file`: the same for backup files.
	 */
	origin: "upload" | "restore" | "file";
	archiveKey: string;
	/** The library revision that the archive equals, if any. */
	revision: number | null;
	/** Identifies the recovery key of an encrypted upload. */
	keyId: string | null;
}

interface NewBackupRecord extends Omit<BackupRecord, "keyId"> {
	filePaths: string[];
	keyId?: string | null;
	baseline?: string | null;
}

/** The files that some uploads store and the remaining ones lack. */
export interface UniqueFiles {
	hasAny: boolean;
	/** The library still refers to one of them, so its copy on the phone is damaged. */
	hasCurrentPages: boolean;
	/** One of them dates from before a restore replaced the library. */
	hasReplacedFiles: boolean;
}

/** Records in the library's database which files each backup holds. */
export class BackupIndex {
	constructor(private readonly database: LibraryDatabase) {}

	/** Adds `filePaths` to an existing record of the same origin and key. */
	addRecord(record: NewBackupRecord): Promise<void> {
		const { origin, archiveKey, revision, filePaths, keyId = null, baseline = null } = record;
		return this.database.runInternalTransaction(async (connection) => {
			const [{ id }] = await connection.execute<{ id: number }>(
				`INSERT INTO backupRecords (origin, archiveKey, revision, keyId, baseline, libraryId)
				VALUES (?, ?, ?, ?, ?, (SELECT id FROM library))
				ON CONFLICT DO UPDATE SET revision = excluded.revision, libraryId = excluded.libraryId
				RETURNING id`,
				[origin, archiveKey, revision, keyId, baseline],
			);
			for (let offset = 0; offset < filePaths.length; offset += PATHS_PER_STATEMENT) {
				if (offset > 0) await yieldToEventLoop();
				await connection.execute(
					"INSERT OR IGNORE INTO backupFiles SELECT value, ? FROM json_each(?)",
					[id, JSON.stringify(filePaths.slice(offset, offset + PATHS_PER_STATEMENT))],
				);
			}
		});
	}

	listRecords(): Promise<BackupRecord[]> {
		return this.database.runQuery((connection) =>
			connection.execute("SELECT origin, archiveKey, revision, keyId FROM backupRecords"),
		);
	}

	/** Marks the records with the keys given for their origin as in Drive, and all others as not. */
	async setKeysInDrive(keysByOrigin: Record<"upload" | "restore", string[]>): Promise<void> {
		await this.database.runInternalTransaction((connection) =>
			connection.execute(
				`UPDATE backupRecords SET isInDrive = NOT isInDrive
				WHERE isInDrive != (archiveKey IN (SELECT value FROM json_each(? -> origin)))`,
				[JSON.stringify(keysByOrigin)],
			),
		);
	}

	async deleteRecords(archiveKeys: string[]): Promise<void> {
		await this.database.runInternalTransaction((connection) =>
			connection.execute(`DELETE FROM backupRecords WHERE archiveKey IN ${JSON_VALUES}`, [
				JSON.stringify(archiveKeys),
			]),
		);
	}

	/** Returns null unless this library uploaded that full archive under `keyId`. */
	async findBaseline(archiveKey: string, keyId: string | null): Promise<string | null> {
		const [row] = await this.database.runQuery((connection) =>
			connection.execute<{ baseline: string | null }>(
				"SELECT baseline FROM backupRecords WHERE origin = 'upload' AND archiveKey = ? AND keyId IS ?",
				[archiveKey, keyId],
			),
		);
		return row?.baseline ?? null;
	}

	async listStoredPaths(archiveKeys: string[]): Promise<Set<string>> {
		const storedPaths = new Set<string>();
		for (let lastPath = ""; ; await yieldToEventLoop()) {
			const paths = await this.database.runQuery((connection) =>
				selectValues<string>(
					connection,
					"path",
					`backupFiles WHERE path > ? AND recordId IN ${UPLOAD_IDS} ORDER BY path LIMIT ?`,
					[lastPath, JSON.stringify(archiveKeys), PATHS_PER_STATEMENT],
				),
			);
			for (const path of paths) storedPaths.add(path);
			if (paths.length < PATHS_PER_STATEMENT) return storedPaths;
			lastPath = paths[paths.length - 1];
		}
	}

	/** The total size of the library's files that none of those uploads stores. */
	async getUnstoredBytes(archiveKeys: string[]): Promise<number> {
		const [byteCount] = await this.database.runQuery((connection) =>
			selectValues<number>(
				connection,
				"total(sizeBytes)",
				`files WHERE NOT EXISTS
				(SELECT 1 FROM backupFiles WHERE path = files.path AND +recordId IN ${UPLOAD_IDS})`,
				[JSON.stringify(archiveKeys)],
			),
		);
		return byteCount;
	}

	async findUniqueFiles(archiveKeys: string[], remainingKeys: string[]): Promise<UniqueFiles> {
		const [row] = await this.database.runQuery((connection) =>
			connection.execute<{ fileCount: number; pageCount: number; replacedCount: number }>(
				`SELECT count(*) AS fileCount,
					total(path IN (SELECT filePath FROM pages)) AS pageCount,
					total(libraryId != (SELECT id FROM library)) AS replacedCount
				FROM backupFiles AS stored JOIN backupRecords ON id = recordId
				WHERE recordId IN ${UPLOAD_IDS} AND NOT EXISTS
					(SELECT 1 FROM backupFiles WHERE path = stored.path AND +recordId IN ${UPLOAD_IDS})`,
				[JSON.stringify(archiveKeys), JSON.stringify(remainingKeys)],
			),
		);
		return {
			hasAny: row.fileCount > 0,
			hasCurrentPages: row.pageCount > 0,
			hasReplacedFiles: row.replacedCount > 0,
		};
	}
}
