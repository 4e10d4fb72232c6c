import type { StoreApi } from "zustand/vanilla";
import type { KeyValueStore } from "@/device/core/types";
import type { ReceivedFile } from "@/device/receive/types";
import { createPersistedStore } from "@/services/createPersistedStore";
import type { DocumentLocation } from "@/services/library/types";

export const INBOX_DIRECTORY = "data/inbox";

export interface InboxFile extends ReceivedFile {
	/** Becomes the id of the document. */
	id: string;
	/** Whether the copy in `INBOX_DIRECTORY` is complete. `uri` may be invalid from then on. */
	isCopied: boolean;
}

/** The unsaved files of one picker result, or of one share from another app. */
export interface InboxBatch {
	id: string;
	/** The list in which the user started, if any. */
	origin: DocumentLocation | null;
	/** Whether the Import screen has been opened for it. */
	wasOpened: boolean;
	files: InboxFile[];
}

/** The persistent list of the files that wait to be saved. */
export class Inbox {
	readonly store: StoreApi<{ batches: InboxBatch[] }>;

	constructor(keyValueStore: KeyValueStore) {
		this.store = createPersistedStore(keyValueStore, "inbox", { batches: [] as InboxBatch[] });
	}

	listBatches(): InboxBatch[] {
		return this.store.getState().batches;
	}

	listFiles(batchId: string): InboxFile[] {
		return this.listBatches().find(({ id }) => id === batchId)?.files ?? [];
	}

	addBatch(batch: InboxBatch): void {
		this.store.setState({ batches: [...this.listBatches(), batch] });
	}

	markOpened(batchId: string): void {
		this.updateBatch(batchId, { wasOpened: true });
	}

	markCopied(batchId: string, fileId: string, sizeBytes: number): void {
		const files = this.listFiles(batchId).map((file) =>
			file.id === fileId ? { ...file, isCopied: true, sizeBytes } : file,
		);
		this.updateBatch(batchId, { files });
	}

	/** The batch is removed with its last file. */
	removeFile(batchId: string, fileId: string): void {
		this.updateBatch(batchId, { files: this.listFiles(batchId).filter(({ id }) => id !== fileId) });
	}

	removeBatch(batchId: string): void {
		this.updateBatch(batchId, { files: [] });
	}

	private updateBatch(batchId: string, changes: Partial<InboxBatch>): void {
		const batches = this.listBatches()
			.map((batch) => (batch.id === batchId ? { ...batch, ...changes } : batch))
			.filter(({ files }) => files.length > 0);
		this.store.setState({ batches });
	}
}
