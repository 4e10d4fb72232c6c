import type { Mutex } from "async-mutex";
import type { FileSystem } from "@/device/core/types";
import { mapConcurrently } from "@/utils/mapConcurrently";
import { describeChange } from "./changes";
import type { LibraryDatabase } from "./LibraryDatabase";
import { getLibraryDirectory, getRetainedPaths } from "./paths";
import { JSON_VALUES, selectValues } from "./sql";

// Bounds the time for which a save waits for the sweep.
const FILES_PER_BATCH = 256;

interface SweepGuards {
	directoryMutex: Mutex;
	/** The documents whose deleted files an undo may need. */
	listRetainedDocumentIds(): string[];
	/** Returns whether a lease forbids deletion. The sweep is then repeated when the lease ends. */
	deferIfLeased(): boolean;
}

interface DisposableFile {
	path: string;
	hasSources: boolean;
}

// Leaves out the files of retained documents, and those from which an unverified file was made.
const DELETABLE_FILES = `disposableFiles
	WHERE path > ? AND coalesce(documentId, '') NOT IN ${JSON_VALUES} AND ? || '/' || path NOT IN (
		SELECT sourcePath FROM unverifiedFiles JOIN files USING (path)
		UNION
		SELECT fallback ->> 'sourcePath' FROM unverifiedFiles JOIN files USING (path)
		WHERE fallback IS NOT NULL
	)
	ORDER BY path LIMIT ${FILES_PER_BATCH}`;

/** Deletes what the database records as deleted, pending or obsolete, and nothing else. */
export class FileSweeper {
	constructor(
		private readonly database: LibraryDatabase,
		private readonly fileSystem: FileSystem,
		private readonly guards: SweepGuards,
	) {}

	async sweep(): Promise<void> {
		const { directoryMutex } = this.guards;
		await this.reportPurgedDocuments();
		let cursor: string | undefined = "";
		while (cursor !== undefined) {
			const afterPath: string = cursor;
			cursor = await directoryMutex.runExclusive(() => this.deleteBatch(afterPath));
		}
		// The mutex excludes a running restore, whose directory is obsolete until it commits.
		const obsoleteIds = await directoryMutex.runExclusive(() =>
			this.database.runQuery((connection) =>
				selectValues<string>(connection, "id", "obsoleteLibraries"),
			),
		);
		for (const id of obsoleteIds) await this.deleteObsoleteLibrary(id);
	}

	private async reportPurgedDocuments(): Promise<void> {
		const purgedDocumentIds = await this.database.runQuery((connection) =>
			selectValues<string>(
				connection,
				"documentId",
				`disposableFiles
				WHERE documentId IS NOT NULL AND documentId NOT IN ${JSON_VALUES}
					AND documentId NOT IN (SELECT id FROM documents)
				GROUP BY documentId`,
				[JSON.stringify(this.guards.listRetainedDocumentIds())],
			),
		);
		if (purgedDocumentIds.length === 0) return;
		this.database.notifyListeners({ ...describeChange([]), purgedDocumentIds });
	}

	/** Deletes the next files after `afterPath`. Returns the last path if more may follow. */
	private async deleteBatch(afterPath: string): Promise<string | undefined> {
		const files = await this.database.runQuery((connection) =>
			selectValues<DisposableFile>(
				connection,
				"json_object('path', path, 'hasSources', path IN (SELECT path FROM unverifiedFiles))",
				DELETABLE_FILES,
				[afterPath, JSON.stringify(this.guards.listRetainedDocumentIds()), this.database.directory],
			),
		);
		if (files.length === 0 || this.guards.deferIfLeased()) return undefined;

		// A file that cannot be deleted keeps its record, and does not hold up the others.
		const deletedPaths = await mapConcurrently(files, (file) =>
			this.deleteFile(file).catch(() => null),
		);
		await this.database.runInternalTransaction(async (connection) => {
			for (const table of ["disposableFiles", "unverifiedFiles"]) {
				const statement = `DELETE FROM ${table} WHERE path IN ${JSON_VALUES}`;
				await connection.execute(statement, [JSON.stringify(deletedPaths)]);
			}
		});
		const isLastBatch = files.length < FILES_PER_BATCH;
		this.database.notifyListeners(describeChange(["files"]));
		return isLastBatch ? undefined : files.at(-1)?.path;
	}

	private async deleteFile({ path, hasSources }: DisposableFile): Promise<string> {
		const retainedPaths = hasSources ? Object.values(getRetainedPaths(path)) : [];
		for (const retainedPath of retainedPaths) await this.fileSystem.deleteFile(retainedPath);
		await this.fileSystem.deleteFile(`${this.database.directory}/${path}`);
		return path;
	}

	private async deleteObsoleteLibrary(libraryId: string): Promise<void> {
		if (this.guards.deferIfLeased()) return;
		await this.fileSystem.deleteDirectory(getLibraryDirectory(libraryId));
		await this.database.runInternalTransaction((connection) =>
			connection.execute("DELETE FROM obsoleteLibraries WHERE id = ?", [libraryId]),
		);
	}
}
