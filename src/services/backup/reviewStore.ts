import { createStore, type StoreApi } from "zustand/vanilla";
import type { ArchiveSummary } from "./archive/types";
import type { PruningQuestion } from "./pruning";

/** What the user has yet to see or decide after a backup. It is not persisted. */
export interface BackupReview {
	omissions: ArchiveSummary["omissions"];
	pruningQuestion: PruningQuestion | null;
}

export type BackupReviewStore = StoreApi<BackupReview>;

export function createBackupReviewStore(): BackupReviewStore {
	return createStore<BackupReview>(() => ({ omissions: [], pruningQuestion: null }));
}
