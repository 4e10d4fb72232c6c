import { AppError } from "@/utils/AppError";
import { describeChange, type LibraryResource } from "./changes";
import { insertMissingRows } from "./insertMissingRows";
import type { DatabaseTask, LibraryDatabase } from "./LibraryDatabase";
import type { LibraryFiles } from "./LibraryFiles";
import type { LibraryTables } from "./LibrarySnapshots";
import type { UndoHandle } from "./types";

export interface UndoableChange {
	/** Describes both the change and its reversal. */
	change: ReturnType<typeof describeChange>;
	revert: DatabaseTask<void>;
}

interface UndoOffer extends UndoableChange {
	/** The directory of the library that was changed. A restore switches to another one. */
	directory: string;
	releaseFiles(): void;
}

export function describeDeletion(deletedRows: LibraryTables): UndoableChange {
	const resources = (
		["categories", "folders", "documents", "pages"] satisfies LibraryResource[]
	).filter((table) => deletedRows[table].length > 0);
	return {
		change: describeChange(resources, deletedRows.documents),
		revert: (connection) => insertMissingRows(connection, deletedRows),
	};
}

/**
 * A change commits at once, and the rows that reverse it stay in memory. Only the deletion of files
 * waits for the end of the offer, so a kill leaves the change done.
 */
export class UndoOffers {
	private readonly openOffers = new Set<UndoOffer>();

	constructor(
		private readonly database: LibraryDatabase,
		private readonly files: LibraryFiles,
	) {}

	async runUndoableTransaction(task: DatabaseTask<UndoableChange>): Promise<UndoHandle> {
		let releaseFiles = (): void => undefined;
		try {
			const { change, revert } = await this.database.runUserTransaction(
				async (connection) => {
					const result = await task(connection);
					// Before the commit, because a sweep may be next in the queue.
					releaseFiles = this.files.retainFiles(result.change.documentIds);
					return result;
				},
				(result) => result.change,
			);
			const offer = { change, revert, releaseFiles, directory: this.database.directory };
			this.openOffers.add(offer);
			return { undo: () => this.undoChange(offer), finalize: () => this.finalizeOffer(offer) };
		} catch (error) {
			releaseFiles();
			throw error;
		}
	}

	finalizeAll(): void {
		for (const offer of this.openOffers) this.finalizeOffer(offer);
	}

	private finalizeOffer(offer: UndoOffer): void {
		if (this.openOffers.delete(offer)) offer.releaseFiles();
	}

	/** After a failure the files stay retained, and the next launch recovers them. */
	private async undoChange(offer: UndoOffer): Promise<void> {
		if (offer.directory !== this.database.directory) this.finalizeOffer(offer);
		if (!this.openOffers.delete(offer)) {
			throw new AppError("library.errors.undoExpired", "The undo offer has ended");
		}
		await this.database.runUndoTransaction(offer.revert, offer.change);
		offer.releaseFiles();
	}
}
