import { Mutex } from "async-mutex";
import { createStore } from "zustand/vanilla";
import type { BackupFlags, BackupSummary } from "./apiContract";
import type { BackupRecord } from "./BackupIndex";
import type { PruneMode } from "./BackupStore";
import { getInstallationId } from "./backupSettingsStore";
import { setLastBackup } from "./backupStatusStore";
import { NEVER_ABORTED } from "./cancellation";
import {
	type BackupChain,
	getArchiveKey,
	hasLostSource,
	listIntactBackups,
	summarizePoint,
} from "./chains";
import type { DriveRequests } from "./DriveRequests";
import { migrateLocalHistory } from "./migrateLocalHistory";
import type { BackupDependencies } from "./types";

/** Among the backups that this phone made or restored, the one with its latest library state. */
function findLastBackup(
	backups: BackupSummary[],
	records: BackupRecord[],
	installationId: string,
): BackupSummary | undefined {
	const revisionsByKey = new Map<string, number>();
	for (const { archiveKey, revision } of records) {
		revisionsByKey.set(archiveKey, Math.max(revision ?? 0, revisionsByKey.get(archiveKey) ?? 0));
	}
	const getRevision = (backup: BackupSummary): number =>
		revisionsByKey.get(getArchiveKey(backup)) ?? 0;
	const knownBackups = backups.filter(
		(backup) =>
			revisionsByKey.has(getArchiveKey(backup)) || backup.installationId === installationId,
	);
	const latestRevision = Math.max(...knownBackups.map(getRevision));
	return knownBackups.find((backup) => getRevision(backup) === latestRevision);
}

/** What the connected Drive holds. Each change of it updates the status and the index. */
export class DriveCatalog {
	/** `backups` is newest first, and null until this process has listed the account. */
	readonly state = createStore<{ backups: BackupSummary[] | null }>(() => ({ backups: null }));
	/** Counts this phone's changes to Drive, which outdate a list that was requested earlier. */
	private changeCount = 0;
	/** Connecting and the open screen request a list at the same time. */
	private readonly reconcileMutex = new Mutex();

	constructor(
		private readonly dependencies: BackupDependencies,
		private readonly requests: DriveRequests,
	) {}

	/** Lists Drive, and reconciles what this phone knows with the result. */
	async listBackups(signal = NEVER_ABORTED): Promise<BackupSummary[]> {
		const { status } = this.dependencies;
		const { changeCount } = this;
		const listedBackups = await this.requests.listBackups(signal);
		const backups = await migrateLocalHistory(
			this.dependencies,
			this.requests,
			listedBackups,
			signal,
		);
		if (changeCount !== this.changeCount) return this.listBackups(signal);

		await this.setBackups(backups);
		const { restoreOffer, lastBackupFileId } = status.getState();
		const offeredBackup =
			backups[0] && backups[0].id !== lastBackupFileId ? summarizePoint(backups[0], backups) : null;
		status.setState({
			lastListedAt: Date.now(),
			isReconnectRequired: false,
			restoreOffer: restoreOffer === "unlisted" ? offeredBackup : restoreOffer && offeredBackup,
		});
		return backups;
	}

	addBackup(backup: BackupSummary): Promise<void> {
		return this.applyChange((backups) => [backup, ...backups.filter(({ id }) => id !== backup.id)]);
	}

	async setFlags(id: string, flags: BackupFlags): Promise<void> {
		await this.requests.setFlags(id, flags);
		await this.applyChange((backups) =>
			backups.map((backup) => (backup.id === id ? { ...backup, ...flags } : backup)),
		);
	}

	async removeChain(
		{ full, points }: BackupChain,
		mode: PruneMode,
		signal?: AbortSignal,
	): Promise<void> {
		for (const { id } of full ? [full] : points) await this.requests.pruneBackup(id, mode, signal);
		await this.dependencies.index.deleteRecords(points.map(getArchiveKey));
		await this.applyChange((backups) =>
			backups.filter((backup) => !points.some(({ id }) => id === backup.id)),
		);
	}

	/** Call it after adding a record to the index. */
	reconcileIndex(): Promise<void> {
		return this.applyChange((backups) => backups);
	}

	/** Call it when another account is connected: nothing is known of it until it is listed. */
	async clearHistory(): Promise<void> {
		await this.setBackups([]);
		this.clearList();
	}

	/** Call it when the connection ends or is replaced. */
	clearList(): void {
		this.changeCount++;
		this.state.setState({ backups: null });
	}

	private async applyChange(change: (backups: BackupSummary[]) => BackupSummary[]): Promise<void> {
		this.changeCount++;
		const { backups } = this.state.getState();
		if (backups) await this.setBackups(change(backups));
	}

	private setBackups(backups: BackupSummary[]): Promise<void> {
		this.state.setState({ backups });
		return this.reconcileMutex.runExclusive(() => this.reconcileStatus(backups));
	}

	private async reconcileStatus(backups: BackupSummary[]): Promise<void> {
		const { coverage, index, status } = this.dependencies;
		const intactBackups = listIntactBackups(backups);
		await index.setKeysInDrive({
			upload: intactBackups.map(getArchiveKey),
			// A restore's record does not say which archive of the chain held each file.
			restore: intactBackups.filter((point) => !hasLostSource(point, backups)).map(getArchiveKey),
		});
		const records = await index.listRecords();
		if (this.state.getState().backups === null) return;

		const { unindexedBackup } = status.getState();
		const lastBackup =
			findLastBackup(intactBackups, records, getInstallationId(this.dependencies)) ??
			intactBackups.find(({ id }) => id === unindexedBackup?.id);
		setLastBackup(status, lastBackup);
		coverage.notifyListeners();
	}
}
