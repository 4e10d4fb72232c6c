import type { StoreApi } from "zustand/vanilla";
import type { KeyValueStore } from "@/device/core/types";
import { createPersistedStore } from "./createPersistedStore";

export interface BackupStatus {
	/** Null while Google Drive is not connected. */
	backupAccountEmail: string | null;
	/** Time of the last successful Drive backup, in milliseconds since the Unix epoch. */
	lastBackupAt: number | null;
	/** Outcome of the last attempt. */
	lastBackupStatus: "none" | "running" | "ok" | "failed";
	lastBackupFileId: string | null;
}

export type BackupStatusStore = StoreApi<BackupStatus>;

export function createBackupStatusStore(keyValueStore: KeyValueStore): BackupStatusStore {
	return createPersistedStore<BackupStatus>(keyValueStore, "backupStatus", {
		backupAccountEmail: null,
		lastBackupAt: null,
		lastBackupStatus: "none",
		lastBackupFileId: null,
	});
}
