import { Mutex } from "async-mutex";
import { createStore } from "zustand/vanilla";
import type { KeyValueStore, SqlConnection } from "@/device/core/types";
import { AppError } from "@/utils/AppError";
import { CommitWatermark } from "./CommitWatermark";
import { FULL_CHANGE, type LibraryChange } from "./changes";
import { assertIntegrity, isCorruptionError } from "./integrity";
import { getLibraryDirectory } from "./paths";
import { runTransaction } from "./sql";

export type DatabaseTask<Result> = (connection: SqlConnection) => Promise<Result>;
export type ChangeListener = (change: LibraryChange) => void;

interface OpenDatabase {
	connection: SqlConnection;
	watermark: CommitWatermark;
}

/**
 * Serializes all access to the one connection, so that a read never observes an open transaction.
 * A task must use the connection that it receives: a nested call of this class deadlocks.
 */
export class LibraryDatabase {
	/** While true, `runUserTransaction` rejects, because a restore is about to discard the change. */
	isRestoring = false;
	/** The file name of the database. */
	name = "";
	/** The number of changes by the user. */
	revision = 0;
	/** `error` is set from the first task that meets corruption until a database is attached. */
	readonly corruption = createStore<{ error: AppError | null }>(() => ({ error: null }));
	private openDatabase: OpenDatabase | null = null;
	private libraryId = "";
	private readonly mutex = new Mutex();
	private readonly listeners = new Set<ChangeListener>();

	constructor(private readonly keyValueStore: KeyValueStore) {}

	/** `FileSystem` path of the directory that the stored paths are relative to. */
	get directory(): string {
		return getLibraryDirectory(this.libraryId);
	}

	async attachConnection(connection: SqlConnection, name: string): Promise<void> {
		if (this.corruption.getState().error) await assertIntegrity(connection);
		const [{ id, revision }] = await connection.execute<{ id: string; revision: number }>(
			"SELECT id, revision FROM library",
		);
		const watermark = new CommitWatermark(this.keyValueStore, name);
		this.revision = await watermark.reconcileDatabase(connection, revision);
		this.name = name;
		this.libraryId = id;
		this.openDatabase = { connection, watermark };
		this.corruption.setState({ error: null });
	}

	close(): Promise<void> {
		return this.mutex.runExclusive(async () => {
			const connection = this.openDatabase?.connection;
			this.openDatabase = null;
			await connection?.close();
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
		return this.mutex.runExclusive(async () => {
			const { connection } = this.getOpenDatabase();
			try {
				return await task(connection);
			} catch (cause) {
				if (!isCorruptionError(cause)) throw cause;
				const error = new AppError(
					"library.errors.databaseUnavailable",
					"The database is corrupt",
					{ cause },
				);
				this.corruption.setState({ error });
				throw error;
			}
		});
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
		const { watermark } = this.getOpenDatabase();
		const { result, revision } = await this.runInternalTransaction(async (connection) => {
			const [row] = await connection.execute<{ revision: number }>(
				"UPDATE library SET revision = revision + 1 RETURNING revision",
			);
			return { ...row, result: await task(connection) };
		});
		this.revision = revision;
		watermark.recordCommit(this.libraryId, revision);
		this.notifyListeners(getChange(result));
		return result;
	}

	/** Runs a user transaction that gives deleted files their rows again. */
	async runUndoTransaction(task: DatabaseTask<void>, change: LibraryChange): Promise<void> {
		const { watermark } = this.getOpenDatabase();
		await watermark.recordUndo(() => this.runUserTransaction(task, () => change));
	}

	/**
	 * Runs `task`, makes `libraryId` current and marks the previous id obsolete, in one transaction.
	 * Returns the new revision.
	 */
	switchLibrary(libraryId: string, task: DatabaseTask<void>): Promise<number> {
		return this.runQuery(async (connection) => {
			const [{ revision }] = await runTransaction(connection, async () => {
				// Both tables describe files of the previous directory, which is deleted as a whole.
				await connection.execute("DELETE FROM unverifiedFiles");
				await task(connection);
				await connection.execute("DELETE FROM disposableFiles WHERE documentId IS NOT NULL");
				await connection.execute("DELETE FROM obsoleteLibraries WHERE id = ?", [libraryId]);
				await connection.execute("INSERT INTO obsoleteLibraries VALUES (?)", [this.libraryId]);
				return connection.execute<{ revision: number }>(
					"UPDATE library SET id = ?, revision = revision + 1 RETURNING revision",
					[libraryId],
				);
			});
			this.libraryId = libraryId;
			this.revision = revision;
			this.getOpenDatabase().watermark.recordCommit(libraryId, revision);
			return revision;
		});
	}

	assertWritable(): void {
		this.getOpenDatabase();
		if (this.isRestoring) {
			throw new AppError("library.errors.restoreInProgress", "Write rejected during a restore");
		}
	}

	/** A corrupt database gets no further task, because a write could spread the damage. */
	private getOpenDatabase(): OpenDatabase {
		const { error } = this.corruption.getState();
		if (this.openDatabase && !error) return this.openDatabase;
		throw error ?? new AppError("library.errors.databaseUnavailable", "The database is closed");
	}
}
