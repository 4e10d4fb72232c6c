import type { ShareService } from "@/services/share/ShareService";
import { AutomaticBackups } from "./AutomaticBackups";
import type { BackupSummary } from "./apiContract";
import { BackupCoverage } from "./BackupCoverage";
import { BackupFiles } from "./BackupFiles";
import { BackupIndex } from "./BackupIndex";
import type { BackupStore } from "./BackupStore";
import { type BackupSettingsStore, createBackupSettingsStore } from "./backupSettingsStore";
import { type BackupStatusStore, createBackupStatusStore } from "./backupStatusStore";
import { DriveAccount } from "./DriveAccount";
import { DriveBackups } from "./DriveBackups";
import { BackupEncryption } from "./encryption/BackupEncryption";
import { HttpBackupStore } from "./HttpBackupStore";
import { JobRunner } from "./JobRunner";
import { RestoreService } from "./restore/RestoreService";
import { createBackupReviewStore } from "./reviewStore";
import { createTransferStore, type TransferStore } from "./transferStore";
import type { BackupContext } from "./types";

export interface ConnectOptions {
	/** Undefined leaves the setting as it is. */
	isAutomatic?: boolean;
}

/** Backup and restore, with Google Drive or with a file. */
export class BackupService {
	readonly status: BackupStatusStore;
	readonly settings: BackupSettingsStore;
	readonly transfers: TransferStore;
	readonly review = createBackupReviewStore();
	readonly jobs: JobRunner;
	readonly encryption: BackupEncryption;
	readonly coverage: BackupCoverage;
	readonly drive: DriveBackups;
	readonly automatic: AutomaticBackups;
	readonly files: BackupFiles;
	readonly account: DriveAccount;
	readonly restores: RestoreService;

	constructor(
		private readonly context: BackupContext,
		sharing: ShareService,
		store: BackupStore = new HttpBackupStore(context.device),
	) {
		this.status = createBackupStatusStore(context.device.keyValueStore);
		this.settings = createBackupSettingsStore(context.device.keyValueStore);
		this.transfers = createTransferStore(context.device.keyValueStore);
		this.jobs = new JobRunner(context.device);
		this.encryption = new BackupEncryption(context.device);
		const index = new BackupIndex(context.library.database);
		this.coverage = new BackupCoverage(context.library.database, index, this.status);
		const { status, settings, transfers, review, jobs, encryption, coverage } = this;
		const stores = { status, settings, transfers, review };
		const dependencies = { ...context, ...stores, jobs, encryption, index, coverage };
		this.account = new DriveAccount(context.device, status);
		this.drive = new DriveBackups(dependencies, store);
		this.automatic = new AutomaticBackups(dependencies, this.drive);
		this.files = new BackupFiles(dependencies, sharing);
		this.restores = new RestoreService(dependencies, this.drive.restores);
	}

	/** Returns the backup to offer for restore: the latest, unless this phone made or restored it. */
	async connectDrive(options: ConnectOptions = {}): Promise<BackupSummary | null> {
		const { catalog } = this.drive;
		const previousEmail = this.status.getState().historyAccountEmail;
		await this.account.connectAccount();
		this.settings.setState({ ...options, dismissedReminders: [] });
		if (this.status.getState().backupAccountEmail !== previousEmail) {
			this.jobs.suspendAutomaticBackup();
			this.review.setState(this.review.getInitialState());
			await catalog.clearHistory();
		}
		// The account is connected also when this fails. The next list then makes the offer.
		await catalog.listBackups().catch(() => undefined);
		const { restoreOffer } = this.status.getState();
		return restoreOffer === "unlisted" ? null : restoreOffer;
	}

	/** Cancels a running job and deletes the token. The backups stay in Drive. */
	async disconnectDrive(): Promise<void> {
		const { catalog, restores, uploader } = this.drive;
		await this.jobs.cancelJob();
		await this.account.disconnectAccount();
		catalog.clearList();
		this.review.setState(this.review.getInitialState());
		await uploader.releaseArchive();
		await restores.deleteDownloads();
	}

	start(): void {
		this.automatic.scheduleNewAttempt();
	}

	async cleanUpAfterLaunch(): Promise<void> {
		const { unindexedBackup } = this.status.getState();
		const revision = await this.context.library.snapshots.getRevision();
		// A recreated database counts from zero, and would later reach the recorded revision.
		if (unindexedBackup && revision < (unindexedBackup.revision ?? 0)) {
			this.status.setState({ unindexedBackup: { ...unindexedBackup, revision: null } });
		}
		await this.drive.uploader.cleanUpAfterLaunch();
		await this.drive.restores.cleanUpAfterLaunch();
		await this.restores.picker.deleteReleasedCopies();
		await this.encryption.loadState();
	}

	async stopForReset(): Promise<void> {
		await this.disconnectDrive();
		await this.encryption.stopForReset();
		this.settings.setState(this.settings.getInitialState());
		this.status.setState(this.status.getInitialState());
	}
}
