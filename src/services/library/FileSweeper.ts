import type { Mutex } from "async-mutex";
import type { FileSystem, SqlConnection } from "@/device/core/types";
import { mapConcurrently } from "@/utils/mapConcurrently";
import { describeChange } from "./changes";
import type { LibraryDatabase } from "./LibraryDatabase";
import { getLibraryDirectory, getRetainedPaths, SOURCES_DIRECTORY } from "./paths";
import { deleteRowsByPath, JSON_VALUES, selectValues } from "./sql";

// Bounds the time for which a save waits for the sweep.
const FILES_PER_BATCH = 256;

interface SweepGuards {
	directoryMutex: Mutex;
	/** The documents whose deleted files an undo may need. */
	listRetainedDocumentIds(): string[];
	/** Returns whether a lease forbids deletion. The sweep is then repeated when the lease ends. */
	deferIfLeased(): boolean;
}

// Leaves out the files of retained documents, and those from which an unverified file was made.
const DELETABLE_FILES = `disposableFiles
	WHERE path > ? AND coalesce(documentId, '') NOT IN ${JSON_VALUES} AND path NOT IN (
		SELECT value FROM unverifiedFiles JOIN files USING (path), json_each(originalPaths)
	)
	ORDER BY path LIMIT ${FILES_PER_BATCH}`;

/** Lets the sweep delete each of the relative `paths`, unless it gets a row in `files` first. */
export async function recordDisposableFiles(
	connection: SqlConnection,
	paths: string[],
): Promise<void> {
	await connection.execute(
		"INSERT OR IGNORE INTO disposableFiles (path) SELECT value FROM json_each(?)",
		[JSON.stringify(paths)],
	);
}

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
		await this.deleteDisposableFiles();
		await directoryMutex.runExclusive(() => this.deleteReleasedSources());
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

	private async deleteDisposableFiles(): Promise<void> {
		let cursor = "";
		for (;;) {
			const lastPath = await this.guards.directoryMutex.runExclusive(() =>
				this.deleteBatch(cursor),
			);
			if (!lastPath) break;
			cursor = lastPath;
		}
		if (cursor) this.database.notifyListeners(describeChange(["files"]));
	}

	/** Deletes the next files after `afterPath`. Returns the last path, or undefined at the end. */
	private async deleteBatch(afterPath: string): Promise<string | undefined> {
		const { database, fileSystem, guards } = this;
		const paths = await database.runQuery((connection) => {
			const retainedIds = JSON.stringify(guards.listRetainedDocumentIds());
			return selectValues<string>(connection, "path", DELETABLE_FILES, [afterPath, retainedIds]);
		});
		if (paths.length === 0 || guards.deferIfLeased()) return undefined;

		// A file that cannot be deleted keeps its record, and does not hold up the others.
		const results = await mapConcurrently(paths, (path) =>
			fileSystem.deleteFile(`${database.directory}/${path}`).then(
				() => path,
				() => null,
			),
		);
		const deletedPaths = results.filter((path) => path !== null);
		await database.runInternalTransaction(async (connection) => {
			await deleteRowsByPath(connection, "disposableFiles", deletedPaths);
			await deleteRowsByPath(connection, "unverifiedFiles", deletedPaths);
		});
		return paths.at(-1);
	}

	/** Deletes the sources of the files that have been verified or deleted. */
	private async deleteReleasedSources(): Promise<void> {
		// The sources beside a provisional library belong to its predecessor.
		if (this.database.revision === 0) return;
		const names = await this.fileSystem.listDirectory(SOURCES_DIRECTORY);
		if (names.length === 0) return;
		const unverifiedPaths = await this.database.runQuery((connection) =>
			selectValues<string>(connection, "path", "unverifiedFiles"),
		);
		const retainedPaths = new Set(
			unverifiedPaths.flatMap((path) => Object.values(getRetainedPaths(path))),
		);
		await mapConcurrently(
			names
				.map((name) => `${SOURCES_DIRECTORY}/${name}`)
				.filter((path) => !retainedPaths.has(path)),
			(path) => this.fileSystem.deleteFile(path),
		);
	}

	private async deleteObsoleteLibrary(libraryId: string): Promise<void> {
		if (this.guards.deferIfLeased()) return;
		await this.fileSystem.deleteDirectory(getLibraryDirectory(libraryId));
		await this.database.runInternalTransaction((connection) =>
			connection.execute("DELETE FROM obsoleteLibraries WHERE id = ?", [libraryId]),
		);
	}
}
