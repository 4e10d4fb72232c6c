import type { ShareService } from "@/services/share/ShareService";
import type { BackupSummary } from "./apiContract";
import { BackupFiles } from "./BackupFiles";
import type { BackupStore } from "./BackupStore";
import { type BackupStatusStore, createBackupStatusStore } from "./backupStatusStore";
import { DriveAccount } from "./DriveAccount";
import { DriveBackups } from "./DriveBackups";
import { BackupEncryption } from "./encryption/BackupEncryption";
import { HttpBackupStore } from "./HttpBackupStore";
import { JobRunner } from "./JobRunner";
import { createBackupReviewStore } from "./reviewStore";
import { StagingArea } from "./StagingArea";
import type { BackupContext } from "./types";

/** Backup and restore, with Google Drive or with a file. */
export class BackupService {
	readonly status: BackupStatusStore;
	readonly review = createBackupReviewStore();
	readonly jobs: JobRunner;
	readonly encryption: BackupEncryption;
	readonly drive: DriveBackups;
	readonly files: BackupFiles;
	readonly account: DriveAccount;
	private readonly staging: StagingArea;

	constructor(
		private readonly context: BackupContext,
		sharing: ShareService,
		store: BackupStore = new HttpBackupStore(context.device),
	) {
		this.status = createBackupStatusStore(context.device.keyValueStore);
		this.jobs = new JobRunner(context.device);
		this.staging = new StagingArea(context.device);
		this.encryption = new BackupEncryption(context.device);
		const { status, review, jobs, staging, encryption } = this;
		const dependencies = { ...context, status, review, jobs, staging, encryption };
		this.account = new DriveAccount(context.device, status);
		this.drive = new DriveBackups(dependencies, store);
		this.files = new BackupFiles(dependencies, sharing);
	}

	/** Returns the backup to offer for restore: the latest, unless this phone made or restored it. */
	async connectDrive(): Promise<BackupSummary | null> {
		await this.account.connectAccount();
		const [latest] = await this.drive.listBackups();
		return latest && latest.id !== this.status.getState().lastBackupFileId ? latest : null;
	}

	/** Cancels a running job and deletes the token. The backups stay in Drive. */
	async disconnectDrive(): Promise<void> {
		await this.jobs.cancelJob();
		await this.account.disconnectAccount();
		this.review.setState(this.review.getInitialState());
	}

	async cleanUpAfterLaunch(): Promise<void> {
		const { lastBackupRevision } = this.status.getState();
		// A recreated database counts from zero, and would later reach the recorded revision.
		if ((await this.context.library.snapshots.getRevision()) < (lastBackupRevision ?? 0)) {
			this.status.setState({ lastBackupRevision: null });
		}
		await this.staging.deleteUnreservedFiles();
		await this.encryption.loadState();
	}

	async stopForReset(): Promise<void> {
		await this.disconnectDrive();
		await this.staging.releasePath();
		await this.encryption.stopForReset();
		this.status.setState(this.status.getInitialState());
	}
}
