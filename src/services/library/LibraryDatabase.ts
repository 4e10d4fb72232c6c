import { Mutex } from "async-mutex";
import type { SqlConnection } from "@/device/core/types";
import { AppError } from "@/utils/AppError";
import type { CommitWatermark } from "./CommitWatermark";
import { FULL_CHANGE, type LibraryChange } from "./changes";
import { getLibraryDirectory } from "./paths";
import { runTransaction } from "./sql";

export type DatabaseTask<Result> = (connection: SqlConnection) => Promise<Result>;
export type ChangeListener = (change: LibraryChange) => void;

/**
 * Serializes all access to the one connection, so that a read never observes an open transaction.
 * A task must use the connection that it receives: a nested call of this class deadlocks.
 */
export class LibraryDatabase {
	/** While true, `runUserTransaction` rejects, because a restore is about to discard the change. */
	isRestoring = false;
	private connection: SqlConnection | null = null;
	private databaseName = "";
	private libraryId = "";
	private readonly mutex = new Mutex();
	private readonly listeners = new Set<ChangeListener>();

	constructor(private readonly watermark: CommitWatermark) {}

	/** `FileSystem` path of the directory that the stored paths are relative to. */
	get directory(): string {
		return getLibraryDirectory(this.libraryId);
	}

	async attachConnection(connection: SqlConnection, databaseName: string): Promise<void> {
		const [{ id, revision }] = await connection.execute<{ id: string; revision: number }>(
			"SELECT id, revision FROM library",
		);
		this.databaseName = databaseName;
		this.libraryId = id;
		await this.watermark.reconcileDatabase(connection, this.libraryKey, revision);
		this.connection = connection;
	}

	close(): Promise<void> {
		return this.mutex.runExclusive(async () => {
			await this.connection?.close();
			this.connection = null;
		});
	}

	/** Calls `listener` after each committed change. Returns the unsubscribe function. */
	subscribe(listener: ChangeListener): () => void {
		this.listeners.add(listener);
		return () => this.listeners.delete(listener);
	}

	notifyListeners(change = FULL_CHANGE): void {
		for (const listener of this.listeners) listener(change);
	}

	runQuery<Result>(task: DatabaseTask<Result>): Promise<Result> {
		return this.mutex.runExclusive(() => task(this.getConnection()));
	}

	/** Runs a transaction that is not a change by the user: no revision and no notification. */
	runInternalTransaction<Result>(task: DatabaseTask<Result>): Promise<Result> {
		return this.runQuery((connection) => runTransaction(connection, () => task(connection)));
	}

	/** Runs a change by the user in one transaction, and reports `getChange(result)` to listeners. */
	async runUserTransaction<Result>(
		task: DatabaseTask<Result>,
		getChange: (result: Result) => LibraryChange = () => FULL_CHANGE,
	): Promise<Result> {
		this.assertWritable();
		const { result, revision } = await this.runInternalTransaction(async (connection) => {
			const [row] = await connection.execute<{ revision: number }>(
				"UPDATE library SET revision = revision + 1 RETURNING revision",
			);
			return { ...row, result: await task(connection) };
		});
		this.watermark.recordCommit(this.libraryKey, revision);
		this.notifyListeners(getChange(result));
		return result;
	}

	/** Runs a user transaction that gives deleted files their rows again. */
	runUndoTransaction(task: DatabaseTask<void>, change: LibraryChange): Promise<void> {
		return this.watermark.recordUndo(() => this.runUserTransaction(task, () => change));
	}

	/**
	 * Runs `task`, makes `libraryId` current and marks the previous id obsolete, in one transaction.
	 * Returns the new revision.
	 */
	switchLibrary(libraryId: string, task: DatabaseTask<void>): Promise<number> {
		return this.runQuery(async (connection) => {
			const [{ revision }] = await runTransaction(connection, async () => {
				await task(connection);
				// They describe files of the previous directory, which is deleted as a whole.
				await connection.executeScript("DELETE FROM disposableFiles; DELETE FROM unverifiedFiles");
				await connection.execute("UPDATE obsoleteLibraries SET id = ? WHERE id = ?", [
					this.libraryId,
					libraryId,
				]);
				return connection.execute<{ revision: number }>(
					"UPDATE library SET id = ?, revision = revision + 1 RETURNING revision",
					[libraryId],
				);
			});
			this.libraryId = libraryId;
			this.watermark.recordCommit(this.libraryKey, revision);
			return revision;
		});
	}

	assertWritable(): void {
		this.getConnection();
		if (this.isRestoring) {
			throw new AppError("library.errors.restoreInProgress", "Write rejected during a restore");
		}
	}

	private get libraryKey(): string {
		return `${this.databaseName}/${this.libraryId}`;
	}

	private getConnection(): SqlConnection {
		if (this.connection) return this.connection;
		throw new AppError("library.errors.databaseUnavailable", "The database is closed");
	}
}
