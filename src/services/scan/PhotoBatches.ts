import type { StoreApi } from "zustand/vanilla";
import type { KeyValueStore } from "@/device/core/types";
import { createPersistedStore } from "@/services/createPersistedStore";

/** The photos of one use of the photo picker. */
export interface PhotoBatch {
	id: string;
	draftId: string;
	names: string[];
	/** One entry for each of the first `names`, as they are processed: whether it was added. */
	outcomes: boolean[];
	/** Whether the process ended before the batch did. */
	isInterrupted: boolean;
}

export function listMissingNames({
	names,
	outcomes,
}: Pick<PhotoBatch, "names" | "outcomes">): string[] {
	return names.filter((_name, index) => !outcomes[index]);
}

export function findRunningBatch(batches: PhotoBatch[], draftId: string): PhotoBatch | undefined {
	return batches.find((batch) => batch.draftId === draftId && !batch.isInterrupted);
}

/** Records the progress of picked photos, so that those that a kill left out can be named. */
export class PhotoBatches {
	readonly store: StoreApi<{ batches: PhotoBatch[] }>;

	constructor(keyValueStore: KeyValueStore) {
		this.store = createPersistedStore<{ batches: PhotoBatch[] }>(keyValueStore, "photoBatches", {
			batches: [],
		});
	}

	/** Call it at launch, before any batch starts. */
	markInterruptedBatches(): void {
		for (const batch of this.store.getState().batches) {
			if (listMissingNames(batch).length > 0) this.saveBatch({ ...batch, isInterrupted: true });
			else this.deleteBatch(batch.id);
		}
	}

	saveBatch(batch: PhotoBatch): void {
		this.store.setState({ batches: [...this.listOtherBatches(batch.id), batch] });
	}

	deleteBatch(batchId: string): void {
		this.store.setState({ batches: this.listOtherBatches(batchId) });
	}

	deleteAllBatches(): void {
		this.store.setState({ batches: [] });
	}

	private listOtherBatches(batchId: string): PhotoBatch[] {
		return this.store.getState().batches.filter(({ id }) => id !== batchId);
	}
}
