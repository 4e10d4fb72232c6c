import { Mutex } from "async-mutex";
import type { FileSystem } from "@/device/core/types";
import { FileSweeper, recordDisposableFiles } from "./FileSweeper";
import { detectFullDisk } from "./freeSpace";
import type { LibraryDatabase } from "./LibraryDatabase";
import { countRows, JSON_VALUES } from "./sql";

type FileWrite<Result> = (directory: string) => Promise<Result>;

/** Decides when files of the library may be written and deleted. */
export class LibraryFiles {
	/** Held from the first written file to the commit of its row, and while the sweep deletes. */
	readonly directoryMutex = new Mutex();
	private leaseCount = 0;
	private isSweepDeferred = false;
	private runningSweep: Promise<unknown> = Promise.resolve();
	private readonly retainedIdLists = new Set<string[]>();
	private readonly sweeper: FileSweeper;

	constructor(
		private readonly database: LibraryDatabase,
		private readonly fileSystem: FileSystem,
	) {
		this.sweeper = new FileSweeper(database, fileSystem, {
			directoryMutex: this.directoryMutex,
			listRetainedDocumentIds: () => [...this.retainedIdLists].flat(),
			deferIfLeased: () => {
				this.isSweepDeferred = this.leaseCount > 0;
				return this.isSweepDeferred;
			},
		});
	}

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
			if (this.leaseCount === 0 && this.isSweepDeferred) this.scheduleSweep();
		}
	}

	/** Keeps the deleted files of the documents on disk until the returned function is called. */
	retainFiles(documentIds: string[]): () => void {
		const ids = [...documentIds];
		this.retainedIdLists.add(ids);
		return () => {
			this.retainedIdLists.delete(ids);
			this.scheduleSweep();
		};
	}

	/** Whether an undo offer still keeps deleted files of the document. */
	hasRetainedFiles(documentId: string): boolean {
		return [...this.retainedIdLists].some((ids) => ids.includes(documentId));
	}

	/** Runs `writePendingFiles` with `directoryMutex` held. */
	runWithPendingFiles<Result>(paths: string[], write: FileWrite<Result>): Promise<Result> {
		return this.directoryMutex.runExclusive(() => this.writePendingFiles(paths, write));
	}

	/**
	 * Records the relative `paths` as pending, then calls `write`, which writes the files and commits
	 * their rows. The sweep deletes each that gets no row. The caller holds `directoryMutex`.
	 */
	async writePendingFiles<Result>(paths: string[], write: FileWrite<Result>): Promise<Result> {
		try {
			return await detectFullDisk(this.fileSystem, async () => {
				await this.recordPendingFiles(paths);
				return write(this.database.directory);
			});
		} catch (error) {
			// The sweep consults the database, so it is also right when COMMIT failed after taking effect.
			this.scheduleSweep();
			throw error;
		}
	}

	/** Sweeps in the background. The sweep at the next launch repeats a failed one. */
	scheduleSweep(): void {
		this.isSweepDeferred = false;
		this.runningSweep = this.runningSweep.then(() => this.sweeper.sweep()).catch(() => undefined);
	}

	/** Resolves when the scheduled sweeps have deleted what no lease defers. */
	async waitForDeletions(): Promise<void> {
		await this.runningSweep;
	}

	private recordPendingFiles(paths: string[]): Promise<void> {
		const parameters = [JSON.stringify(paths)];
		return this.database.runInternalTransaction(async (connection) => {
			if (await countRows(connection, "files", `path IN ${JSON_VALUES}`, parameters)) {
				throw new Error("A pending path belongs to a stored file");
			}
			await recordDisposableFiles(connection, paths);
		});
	}
}
