import type { BackupSummary } from "./apiContract";
import { BackupRun } from "./BackupRun";
import type { BackupStore } from "./BackupStore";
import { listOwnChains } from "./chains";
import { DriveCatalog } from "./DriveCatalog";
import { DrivePruner } from "./DrivePruner";
import { DriveRequests } from "./DriveRequests";
import { DriveRestores } from "./DriveRestores";
import { DriveUploader } from "./DriveUploader";
import type { Job, JobControls } from "./JobRunner";
import { trackOutcome, trackStatus } from "./trackStatus";
import type { BackupDependencies } from "./types";

export interface BackupOptions {
	/** False before a restore, which may need the backup that would be pruned. */
	shouldPrune?: boolean;
}

export interface BackupResult {
	/** Null when Drive already held the library as it is. */
	backup: BackupSummary | null;
	/** The number of older backups that went to Drive's bin. */
	trashedCount: number;
}

/** The backups in the connected Drive account. */
export class DriveBackups {
	readonly catalog: DriveCatalog;
	readonly restores: DriveRestores;
	readonly uploader: DriveUploader;
	readonly pruner: DrivePruner;

	constructor(
		private readonly dependencies: BackupDependencies,
		store: BackupStore,
	) {
		const requests = new DriveRequests(dependencies, store);
		this.catalog = new DriveCatalog(dependencies, requests);
		this.restores = new DriveRestores(dependencies, requests, this.catalog);
		this.uploader = new DriveUploader(dependencies, requests);
		this.pruner = new DrivePruner(dependencies, this.catalog);
	}

	/** Makes a full archive, unless Drive holds one of the library as it is. */
	backUpLibrary({ shouldPrune = true }: BackupOptions = {}): Promise<BackupResult> {
		const { jobs, status } = this.dependencies;
		return jobs.runJob("backup", async (controls) => {
			const uploadedBackups = await trackStatus(status, "backup", controls.signal, () =>
				this.updateDrive(controls, { isAutomatic: false }),
			);
			return this.finishBackup(uploadedBackups, controls, shouldPrune);
		});
	}

	/** Sends what Drive lacks, as a job that gives way to any other. A kill is not its failure. */
	backUpChanges(): Promise<BackupResult> {
		const { jobs, status } = this.dependencies;
		return jobs.runAutomaticBackup(async (controls) => {
			const uploadedBackups = await trackOutcome(status, "backup", controls.signal, () =>
				this.updateDrive(controls, { isAutomatic: true }),
			);
			return this.finishBackup(uploadedBackups, controls, true);
		});
	}

	private async updateDrive(
		controls: JobControls,
		{ isAutomatic }: Pick<Job, "isAutomatic">,
	): Promise<BackupSummary[]> {
		const { dependencies, catalog, uploader } = this;
		const run = new BackupRun({ ...dependencies, catalog, uploader }, controls);
		try {
			await run.updateDrive({ needsFullArchive: !isAutomatic });
			dependencies.settings.setState({ dismissedReminders: [] });
			if (run.uploadedBackups.some((backup) => this.isFirstEncryptedBackup(backup))) {
				dependencies.status.setState({ hasPlainBackupOffer: true });
			}
			return run.uploadedBackups;
		} catch (error) {
			const isSuspended = isAutomatic && dependencies.jobs.isSuspended;
			if (controls.signal.aborted && !isSuspended) await run.cancelUpload();
			throw error;
		}
	}

	private async finishBackup(
		uploadedBackups: BackupSummary[],
		{ signal, onProgress }: JobControls,
		shouldPrune: boolean,
	): Promise<BackupResult> {
		const backup = uploadedBackups[uploadedBackups.length - 1] ?? null;
		const full = uploadedBackups.find(({ baseId }) => !baseId);
		if (!full || !shouldPrune) return { backup, trashedCount: 0 };

		onProgress({ phase: "pruning", processedBytes: full.sizeBytes, totalBytes: full.sizeBytes });
		// The new backup is complete, and the next one repeats a deletion that fails.
		return { backup, trashedCount: await this.pruner.pruneExpiredChains(signal).catch(() => 0) };
	}

	private isFirstEncryptedBackup({ baseId, isEncrypted }: BackupSummary): boolean {
		if (baseId || !isEncrypted) return false;
		const { installationId } = this.dependencies.settings.getState();
		const [, previousChain] = listOwnChains(
			this.catalog.state.getState().backups ?? [],
			installationId,
		);
		return previousChain !== undefined && !previousChain.full.isEncrypted;
	}
}
