import { Mutex } from "async-mutex";
import type { SqlConnection } from "@/device/core/types";
import { AppError } from "@/utils/AppError";
import { getLibraryDirectory } from "./paths";
import { runTransaction } from "./sql";

type DatabaseTask<Result> = (connection: SqlConnection) => Promise<Result>;

/**
 * Serializes all access to the one connection, so that a read never observes an open transaction.
 * A task must use the connection that it receives: a nested call of this class deadlocks.
 */
export class LibraryDatabase {
	/** While true, `runUserTransaction` rejects, because a restore is about to discard the change. */
	isRestoring = false;
	private connection: SqlConnection | null = null;
	private libraryId = "";
	private readonly mutex = new Mutex();
	private readonly listeners = new Set<() => void>();

	/** `FileSystem` path of the directory that the stored paths are relative to. */
	get directory(): string {
		return getLibraryDirectory(this.libraryId);
	}

	async attachConnection(connection: SqlConnection): Promise<void> {
		const [{ id }] = await connection.execute<{ id: string }>("SELECT id FROM library");
		this.libraryId = id;
		this.connection = connection;
	}

	close(): Promise<void> {
		return this.mutex.runExclusive(async () => {
			await this.connection?.close();
			this.connection = null;
		});
	}

	/** Calls `listener` after each committed change. Returns the unsubscribe function. */
	subscribe(listener: () => void): () => void {
		this.listeners.add(listener);
		return () => this.listeners.delete(listener);
	}

	notifyListeners(): void {
		for (const listener of this.listeners) listener();
	}

	runQuery<Result>(task: DatabaseTask<Result>): Promise<Result> {
		return this.mutex.runExclusive(() => task(this.getConnection()));
	}

	/** Runs a transaction that is not a change by the user: no revision and no notification. */
	runInternalTransaction<Result>(task: DatabaseTask<Result>): Promise<Result> {
		return this.runQuery((connection) => runTransaction(connection, () => task(connection)));
	}

	/** Runs a change by the user in one transaction. */
	async runUserTransaction<Result>(task: DatabaseTask<Result>): Promise<Result> {
		this.assertWritable();
		const result = await this.runInternalTransaction(async (connection) => {
			await connection.executeScript("UPDATE library SET revision = revision + 1");
			return task(connection);
		});
		this.notifyListeners();
		return result;
	}

	/**
	 * Runs `task`, makes `libraryId` current and marks the previous id obsolete, in one transaction.
	 * Returns the new revision.
	 */
	switchLibrary(libraryId: string, task: DatabaseTask<void>): Promise<number> {
		return this.runQuery(async (connection) => {
			const [{ revision }] = await runTransaction(connection, async () => {
				await task(connection);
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
			return revision;
		});
	}

	assertWritable(): void {
		this.getConnection();
		if (this.isRestoring) {
			throw new AppError("library.errors.restoreInProgress", "Write rejected during a restore");
		}
	}

	private getConnection(): SqlConnection {
		if (this.connection) return this.connection;
		throw new AppError("library.errors.databaseUnavailable", "The database is closed");
	}
}
