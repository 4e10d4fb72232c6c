import { createStore, type StoreApi } from "zustand/vanilla";
import type { BackupSummary } from "./apiContract";
import type { ArchiveSummary } from "./archive/types";

/** What the user has yet to see or decide after a backup. It is not persisted. */
export interface BackupReview {
	omissions: ArchiveSummary["omissions"];
	/** Older backups that are pruned only when the user agrees. */
	backupsToConfirm: BackupSummary[];
}

export type BackupReviewStore = StoreApi<BackupReview>;

export function createBackupReviewStore(): BackupReviewStore {
	return createStore<BackupReview>(() => ({ omissions: [], backupsToConfirm: [] }));
}
