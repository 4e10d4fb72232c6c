import type { StoreApi } from "zustand/vanilla";
import type { KeyValueStore } from "@/device/core/types";
import { createPersistedStore } from "@/services/createPersistedStore";
import type { AppError } from "@/utils/AppError";
import type { BackupSummary } from "./apiContract";

export interface BackupStatus {
	/** Null while Google Drive is not connected. */
	backupAccountEmail: string | null;
	/** The account that the `lastBackup` fields describe. It stays after disconnecting. */
	historyAccountEmail: string | null;
	/** The server has refused the token. */
	isReconnectRequired: boolean;
	/** When Drive was last listed. Times are in milliseconds since the Unix epoch. */
	lastListedAt: number | null;
	/** Of the backups in that list, the last one that this phone made or restored. */
	lastBackupAt: number | null;
	lastBackupFileId: string | null;
	/** The number of documents of which that backup lacks pages. */
	incompleteDocumentCount: number;
	/** State of the last attempt at `lastOperation`. */
	lastBackupStatus: "none" | "running" | "ok" | "failed";
	lastOperation: "backup" | "restore";
	/** Not null while `lastBackupStatus` is "failed". */
	lastError: Pick<AppError, "code" | "values"> | null;
	/** After connecting, another phone's backup until the user answers. "unlisted" precedes the list. */
	restoreOffer: BackupSummary | "unlisted" | null;
	/** The user has yet to say whether this phone's unencrypted backups should be deleted. */
	hasPlainBackupOffer: boolean;
	/** Backups that the user chose to keep, and that Drive does not mark as kept yet. */
	sparedBackupIds: string[];
	/** A last backup whose files the index lacks, with the library revision that it holds. */
	unindexedBackup: { id: string; revision: number | null } | null;
	/** Time of the last backup file that was made or restored. */
	lastBackupFileAt: number | null;
}

export type BackupStatusStore = StoreApi<BackupStatus>;

export function hasFailedRestore({ lastError, lastOperation }: BackupStatus): boolean {
	return lastError !== null && lastOperation === "restore";
}

/** Returns the status to that of the last backup, when a failed attempt no longer applies. */
export function clearFailure(status: BackupStatusStore): void {
	status.setState(({ lastBackupAt }) => ({
		lastBackupStatus: lastBackupAt === null ? "none" : "ok",
		lastOperation: "backup",
		lastError: null,
	}));
}

/** Pass undefined when Drive holds no backup that this phone made or restored. */
export function setLastBackup(status: BackupStatusStore, backup: BackupSummary | undefined): void {
	const settledStatus = backup ? "ok" : "none";
	status.setState(({ lastBackupStatus, lastBackupFileId, incompleteDocumentCount }) => ({
		lastBackupAt: backup ? Date.parse(backup.createdAt) : null,
		lastBackupFileId: backup?.id ?? null,
		incompleteDocumentCount:
			backup?.incompleteDocumentCount ??
			(backup?.id === lastBackupFileId ? incompleteDocumentCount : 0),
		lastBackupStatus: ["running", "failed"].includes(lastBackupStatus)
			? lastBackupStatus
			: settledStatus,
	}));
}

/** Version 1 knew of its last backup only the library revision. */
function addUnindexedBackup({
	lastBackupRevision,
	...status
}: Pick<BackupStatus, "lastBackupFileId"> & {
	lastBackupRevision: number | null;
}): Partial<BackupStatus> {
	const id = status.lastBackupFileId;
	return { ...status, unindexedBackup: id === null ? null : { id, revision: lastBackupRevision } };
}

export function createBackupStatusStore(keyValueStore: KeyValueStore): BackupStatusStore {
	const initialState: BackupStatus = {
		backupAccountEmail: null,
		historyAccountEmail: null,
		isReconnectRequired: false,
		lastListedAt: null,
		lastBackupAt: null,
		lastBackupFileId: null,
		incompleteDocumentCount: 0,
		lastBackupStatus: "none",
		lastOperation: "backup",
		lastError: null,
		restoreOffer: null,
		hasPlainBackupOffer: false,
		sparedBackupIds: [],
		unindexedBackup: null,
		lastBackupFileAt: null,
	};
	const store = createPersistedStore(keyValueStore, "backupStatus", initialState, [
		addUnindexedBackup,
	]);
	// No job outlives its process, so a stored "running" means that the app was killed.
	if (store.getState().lastBackupStatus === "running") {
		store.setState({
			lastBackupStatus: "failed",
			lastError: { code: "backup.errors.interrupted", values: undefined },
		});
	}
	return store;
}
