import { Mutex } from "async-mutex";
import type { FileSystem, SqlConnection, SqlValue } from "@/device/core/types";
import { mapConcurrently } from "@/utils/mapConcurrently";
import type { LibraryDatabase } from "./LibraryDatabase";
import { getLibraryDirectory } from "./paths";
import { selectValues } from "./sql";

type Deletion = () => Promise<unknown>;

/** Decides when files of the library may be deleted. */
export class LibraryFiles {
	/** Held from the first copied file to the commit of its row, and while the sweep compares. */
	readonly directoryMutex = new Mutex();
	private leaseCount = 0;
	private deferredDeletions: Deletion[] = [];
	private runningSweep: Promise<unknown> = Promise.resolve();
	private runningDeletions: Promise<unknown> = Promise.resolve();

	constructor(
		private readonly database: LibraryDatabase,
		private readonly fileSystem: FileSystem,
	) {}

	/**
	 * Runs `task` while file deletion is deferred, so that each file that `task` finds in the
	 * database stays readable even when its document is deleted.
	 */
	async runWithLease<Result>(task: () => Promise<Result>): Promise<Result> {
		this.leaseCount++;
		try {
			return await task();
		} finally {
			this.leaseCount--;
			this.startDeletions();
		}
	}

	/** Returns the `FileSystem` paths of the files of the documents that match `condition`. */
	async listDocumentFiles(
		connection: SqlConnection,
		condition: string,
		parameters: SqlValue[],
	): Promise<string[]> {
		const source = `files WHERE documentId IN (SELECT id FROM documents WHERE ${condition})`;
		const paths = await selectValues<string>(connection, "path", source, parameters);
		return paths.map((path) => `${this.database.directory}/${path}`);
	}

	/** Deletes `paths` in the background. No committed row may refer to them. */
	scheduleFileDeletion(paths: string[]): void {
		this.scheduleDeletion(() => mapConcurrently(paths, (path) => this.fileSystem.deleteFile(path)));
	}

	/** Runs `sweepOrphans` in the background. The sweep at the next launch repeats a failed one. */
	scheduleSweep(): void {
		this.runningSweep = this.sweepOrphans().catch(() => undefined);
	}

	/** Resolves when the scheduled sweep and the deletions that no lease defers have ended. */
	async waitForDeletions(): Promise<void> {
		await this.runningSweep;
		await this.runningDeletions;
	}

	/**
	 * Schedules the deletion of unreferenced files and of obsolete library directories. A directory
	 * that this database does not name is never touched: it may belong to a lost database.
	 */
	private sweepOrphans(): Promise<void> {
		return this.directoryMutex.runExclusive(async () => {
			const { referencedNames, obsoleteIds } = await this.database.runQuery(async (connection) => ({
				referencedNames: new Set(await selectValues<string>(connection, "path", "files")),
				obsoleteIds: await selectValues<string>(connection, "id", "obsoleteLibraries"),
			}));
			const { directory } = this.database;
			const names = await this.fileSystem.listDirectory(directory);
			const orphanNames = names.filter((name) => !referencedNames.has(name));
			this.scheduleFileDeletion(orphanNames.map((name) => `${directory}/${name}`));
			for (const id of obsoleteIds) this.scheduleDeletion(() => this.deleteObsoleteLibrary(id));
		});
	}

	private async deleteObsoleteLibrary(libraryId: string): Promise<void> {
		await this.fileSystem.deleteDirectory(getLibraryDirectory(libraryId));
		await this.database.runInternalTransaction((connection) =>
			connection.execute("DELETE FROM obsoleteLibraries WHERE id = ?", [libraryId]),
		);
	}

	private scheduleDeletion(deletion: Deletion): void {
		this.deferredDeletions.push(deletion);
		this.startDeletions();
	}

	private startDeletions(): void {
		if (this.leaseCount > 0) return;
		for (const deletion of this.deferredDeletions) {
			// The next sweep repeats a deletion that fails.
			this.runningDeletions = this.runningDeletions.then(deletion).catch(() => undefined);
		}
		this.deferredDeletions = [];
	}
}
