import type { BackupSummary } from "./apiContract";
import type { DriveRequests } from "./DriveRequests";
import { DriveSource } from "./DriveSource";
import type { BackupDependencies } from "./types";

/**
 * Version 1 of the status store held Keep on the phone, and no index of the last backup. This
 * moves the first to Drive and reads the second from the manifest. The next list repeats a step
 * that fails. Returns `backups` with their Keep flags.
 */
export async function migrateLocalHistory(
	dependencies: BackupDependencies,
	requests: DriveRequests,
	backups: BackupSummary[],
	signal: AbortSignal,
): Promise<BackupSummary[]> {
	const { device, index, status } = dependencies;
	const { sparedBackupIds, unindexedBackup } = status.getState();
	const isSpared = ({ id }: BackupSummary): boolean => sparedBackupIds.includes(id);

	async function storeKeepFlag({ id }: BackupSummary): Promise<void> {
		await requests.setFlags(id, { isKept: true }, signal);
		status.setState((state) => ({
			sparedBackupIds: state.sparedBackupIds.filter((sparedId) => sparedId !== id),
		}));
	}

	async function indexLastBackup(): Promise<void> {
		const backup = backups.find(({ id }) => id === unindexedBackup?.id);
		if (!backup || !unindexedBackup) return;
		const { readBackupFilePaths } = await import("./archive");
		const sources = await DriveSource.openAll({ device, requests, signal }, [backup]);
		const filePaths = await readBackupFilePaths(dependencies, sources, { signal });
		const { revision } = unindexedBackup;
		await index.addRecord({ origin: "restore", archiveKey: backup.id, revision, filePaths });
		status.setState({ unindexedBackup: null });
	}

	const steps = [indexLastBackup(), ...backups.filter(isSpared).map(storeKeepFlag)];
	await Promise.all(steps.map((step) => step.catch(() => undefined)));
	return backups.map((backup) => (isSpared(backup) ? { ...backup, isKept: true } : backup));
}
