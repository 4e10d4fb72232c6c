import type { StoreApi } from "zustand/vanilla";
import type { KeyValueStore, SqlConnection } from "@/device/core/types";
import { createPersistedStore } from "@/services/createPersistedStore";
import { runTransaction } from "./sql";

interface Watermark {
	libraryId: string;
	revision: number;
	/** The revision of the latest undo. */
	undoRevision: number;
	unfinishedUndoCount: number;
}

function getStoreName(databaseName: string): string {
	return `commitWatermark:${databaseName}`;
}

export function deleteWatermark(keyValueStore: KeyValueStore, databaseName: string): void {
	keyValueStore.remove(getStoreName(databaseName));
}

/**
 * Records the latest revision outside the database. SQLite silently drops the commits that follow a
 * damaged frame of its log, after which a file that it records as pending or deleted may be in use.
 */
export class CommitWatermark {
	private readonly store: StoreApi<Watermark>;

	constructor(keyValueStore: KeyValueStore, databaseName: string) {
		this.store = createPersistedStore(keyValueStore, getStoreName(databaseName), {
			libraryId: "",
			revision: 0,
			undoRevision: 0,
			unfinishedUndoCount: 0,
		});
	}

	recordCommit(libraryId: string, revision: number): void {
		this.updateStore({ libraryId, revision });
	}

	/** Runs the transaction of an undo, which stays recorded as unfinished unless it commits. */
	async recordUndo(runUndo: () => Promise<void>): Promise<void> {
		this.updateStore({ unfinishedUndoCount: this.store.getState().unfinishedUndoCount + 1 });
		await runUndo();
		const { revision, unfinishedUndoCount } = this.store.getState();
		this.updateStore({ undoRevision: revision, unfinishedUndoCount: unfinishedUndoCount - 1 });
	}

	/**
	 * Withdraws each permission to delete that a lost commit or a failed undo may contradict. Returns
	 * the revision of the database afterwards.
	 */
	async reconcileDatabase(connection: SqlConnection, revision: number): Promise<number> {
		const watermark = this.store.getState();
		const hasLostCommits = watermark.revision > revision;
		const hasLostUndo = watermark.undoRevision > revision || watermark.unfinishedUndoCount > 0;
		if (!hasLostCommits && !hasLostUndo) return revision;

		// A revision that a backup has seen must not come to describe other content.
		const nextRevision = Math.max(revision, watermark.revision) + 1;
		await runTransaction(connection, async () => {
			await connection.execute("UPDATE library SET revision = ?", [nextRevision]);
			if (hasLostUndo)
				await connection.execute("DELETE FROM disposableFiles WHERE documentId IS NOT NULL");
			if (!hasLostCommits) return;
			await connection.execute("DELETE FROM disposableFiles WHERE documentId IS NULL");
			await connection.execute("DELETE FROM obsoleteLibraries WHERE id = ?", [watermark.libraryId]);
			await connection.execute("UPDATE library SET hasLostCommits = TRUE");
		});
		this.updateStore({ revision: nextRevision, unfinishedUndoCount: 0 });
		return nextRevision;
	}

	private updateStore(fields: Partial<Watermark>): void {
		try {
			this.store.setState(fields);
		} catch {
			// A transaction that has committed must not look like a failure to its caller.
		}
	}
}
