import type { StoreApi } from "zustand/vanilla";
import type { KeyValueStore, SqlConnection } from "@/device/core/types";
import { createPersistedStore } from "@/services/createPersistedStore";
import { runTransaction } from "./sql";

interface Watermark {
	/** Identifies the database and the library that the other fields describe. */
	libraryKey: string;
	revision: number;
	/** The revision of the latest undo. */
	undoRevision: number;
	unfinishedUndoCount: number;
}

const INITIAL_WATERMARK: Watermark = {
	libraryKey: "",
	revision: 0,
	undoRevision: 0,
	unfinishedUndoCount: 0,
};

/**
 * Records the latest revision outside the database. SQLite silently drops the commits that follow a
 * damaged frame of its log, after which a file that it records as pending or deleted may be in use.
 */
export class CommitWatermark {
	private readonly store: StoreApi<Watermark>;

	constructor(keyValueStore: KeyValueStore) {
		this.store = createPersistedStore(keyValueStore, "commitWatermark", INITIAL_WATERMARK);
	}

	recordCommit(libraryKey: string, revision: number): void {
		const isSameLibrary = libraryKey === this.store.getState().libraryKey;
		this.updateStore({ ...(isSameLibrary ? {} : INITIAL_WATERMARK), libraryKey, revision });
	}

	/** Runs the transaction of an undo, which stays recorded as unfinished unless it commits. */
	async recordUndo(runUndo: () => Promise<void>): Promise<void> {
		this.updateStore({ unfinishedUndoCount: this.store.getState().unfinishedUndoCount + 1 });
		await runUndo();
		const { revision, unfinishedUndoCount } = this.store.getState();
		this.updateStore({ undoRevision: revision, unfinishedUndoCount: unfinishedUndoCount - 1 });
	}

	/** Forgets the records of disposable files that a lost commit or a failed undo contradicts. */
	async reconcileDatabase(
		connection: SqlConnection,
		libraryKey: string,
		revision: number,
	): Promise<void> {
		const watermark = this.store.getState();
		const hasLostCommits = watermark.revision > revision;
		const hasLostUndo = watermark.undoRevision > revision || watermark.unfinishedUndoCount > 0;
		if (watermark.libraryKey !== libraryKey || !(hasLostCommits || hasLostUndo)) return;

		// A revision that a backup has seen must not describe other content.
		const nextRevision = Math.max(revision, watermark.revision) + 1;
		await runTransaction(connection, async () => {
			await connection.execute("DELETE FROM disposableFiles WHERE iif(documentId IS NULL, ?, ?)", [
				Number(hasLostCommits),
				Number(hasLostUndo),
			]);
			await connection.execute(
				"UPDATE library SET revision = ?, hasLostCommits = hasLostCommits OR ?",
				[nextRevision, Number(hasLostCommits)],
			);
		});
		this.updateStore({ revision: nextRevision, unfinishedUndoCount: 0 });
	}

	private updateStore(fields: Partial<Watermark>): void {
		try {
			this.store.setState(fields);
		} catch {
			// The transaction has committed, so its caller must not see a failure.
		}
	}
}
