import type { StoreApi } from "zustand/vanilla";
import type { KeyValueStore } from "@/device/core/types";
import { createPersistedStore } from "@/services/createPersistedStore";
import type { AppError } from "@/utils/AppError";

/** What this phone knows about the backups of one Drive account. */
interface DriveHistory {
	/** Time of the last Drive backup made or restored, in milliseconds since the Unix epoch. */
	lastBackupAt: number | null;
	lastBackupFileId: string | null;
	/** The library revision that the last backup holds. */
	lastBackupRevision: number | null;
	/** The number of documents of which the last backup lacks pages. */
	incompleteDocumentCount: number;
	/** State of the last attempt at `lastOperation`. */
	lastBackupStatus: "none" | "running" | "ok" | "failed";
	lastOperation: "backup" | "restore";
	/** Not null while `lastBackupStatus` is "failed". */
	lastError: Pick<AppError, "code" | "values"> | null;
}

export interface BackupStatus extends DriveHistory {
	/** Null while Google Drive is not connected. */
	backupAccountEmail: string | null;
	/** The account that `DriveHistory` describes. It stays after disconnecting. */
	historyAccountEmail: string | null;
	/** The server has refused the token. */
	isReconnectRequired: boolean;
	/** Backups that the user chose to keep. This phone never prunes them. */
	sparedBackupIds: string[];
	/** Time of the last backup file that was made or restored. */
	lastBackupFileAt: number | null;
}

export type BackupStatusStore = StoreApi<BackupStatus>;

export const EMPTY_DRIVE_HISTORY: DriveHistory = {
	lastBackupAt: null,
	lastBackupFileId: null,
	lastBackupRevision: null,
	incompleteDocumentCount: 0,
	lastBackupStatus: "none",
	lastOperation: "backup",
	lastError: null,
};

/** Returns the status to that of the last backup, when a failed attempt no longer applies. */
export function clearFailure(status: BackupStatusStore): void {
	status.setState(({ lastBackupAt }) => ({
		lastBackupStatus: lastBackupAt === null ? "none" : "ok",
		lastOperation: "backup",
		lastError: null,
	}));
}

export function createBackupStatusStore(keyValueStore: KeyValueStore): BackupStatusStore {
	const store = createPersistedStore<BackupStatus>(keyValueStore, "backupStatus", {
		...EMPTY_DRIVE_HISTORY,
		backupAccountEmail: null,
		historyAccountEmail: null,
		isReconnectRequired: false,
		sparedBackupIds: [],
		lastBackupFileAt: null,
	});
	// No job outlives its process, so a stored "running" means that the app was killed.
	if (store.getState().lastBackupStatus === "running") {
		store.setState({
			lastBackupStatus: "failed",
			lastError: { code: "backup.errors.interrupted", values: undefined },
		});
	}
	return store;
}
