import { assertFreeSpace } from "@/services/library/freeSpace";
import { assertOnline } from "./apiClient";
import type { BackupSummary, UploadResponse } from "./apiContract";
import { getArchiveName } from "./archive/format";
import { assertArchiveSpace } from "./archive/space";
import type { ArchiveSummary } from "./archive/types";
import type { BackupStore } from "./BackupStore";
import { rejectOnAbort } from "./cancellation";
import { DriveRequests } from "./DriveRequests";
import type { JobControls } from "./JobRunner";
import { packLibrary } from "./packLibrary";
import { planPruning } from "./pruning";
import { trackStatus } from "./trackStatus";
import type { BackupDependencies } from "./types";

/** Backs up to, and restores from, the connected Drive account. */
export class DriveBackups {
	private readonly requests: DriveRequests;

	constructor(
		private readonly dependencies: BackupDependencies,
		store: BackupStore,
	) {
		this.requests = new DriveRequests(store, dependencies.status);
	}

	/** Returns all backups, newest first, including those that were spared from pruning. */
	async listBackups(signal = new AbortController().signal): Promise<BackupSummary[]> {
		await assertOnline(this.dependencies.device);
		return this.requests.listBackups(signal);
	}

	backUpLibrary(): Promise<ArchiveSummary> {
		const { jobs, status, staging } = this.dependencies;
		return jobs.runJob("backup", async (controls) => {
			const { summary, upload } = await trackStatus(status, "backup", controls.signal, async () => {
				// An unreachable server or a refused token must show before minutes of packing.
				await this.listBackups(controls.signal);
				return staging.runWithPath((archivePath) => this.uploadLibrary(archivePath, controls));
			});
			await this.pruneAfterUpload(upload, summary, controls);
			return summary;
		});
	}

	/** Replaces the library with `backup`. Other changes are rejected from the download on. */
	restoreBackup(backup: BackupSummary): Promise<void> {
		const { jobs, status, staging } = this.dependencies;
		return jobs.runJob("restore", (controls) =>
			trackStatus(status, "restore", controls.signal, () =>
				staging.runWithPath((archivePath) => this.downloadLibrary(backup, archivePath, controls)),
			),
		);
	}

	/** Deletes the backups of a `PruningQuestion`. */
	async pruneBackups(backups: BackupSummary[]): Promise<void> {
		const { signal } = new AbortController();
		for (const backup of backups) await this.requests.pruneBackup(backup, signal);
		this.dependencies.review.setState({ pruningQuestion: null });
	}

	/** Excludes `backups` from this and all later pruning. */
	excludeFromPruning(backups: BackupSummary[]): void {
		this.dependencies.status.setState(({ sparedBackupIds }) => ({
			sparedBackupIds: [...sparedBackupIds, ...backups.map(({ id }) => id)],
		}));
		this.dependencies.review.setState({ pruningQuestion: null });
	}

	private async uploadLibrary(
		path: string,
		controls: JobControls,
	): Promise<{ summary: ArchiveSummary; upload: UploadResponse }> {
		const { fileSystem } = this.dependencies.device;
		const summary = await packLibrary(this.dependencies, path, controls);
		const { sizeBytes, documentCount, revision, omissions } = summary;
		controls.onProgress({ phase: "preparing", processedBytes: 0, totalBytes: 0 });
		const md5 = await rejectOnAbort(controls.signal, fileSystem.hashFile(path, "md5"));
		const archive = { path, name: getArchiveName(new Date()), sizeBytes, md5, documentCount };
		const upload = await this.requests.uploadArchive(archive, controls);
		this.recordBackup(upload.backup, revision, omissions.length);
		return { summary, upload };
	}

	private async downloadLibrary(
		backup: BackupSummary,
		archivePath: string,
		controls: JobControls,
	): Promise<void> {
		const { device, library } = this.dependencies;
		const revision = await library.snapshots.replaceLibrary(async (directory) => {
			await assertOnline(device);
			// The archive and its unpacked files exist side by side.
			await assertArchiveSpace(device.fileSystem, 2 * backup.sizeBytes);
			await this.requests.downloadArchive(backup, archivePath, controls).catch(async (error) => {
				// The platforms report a full disk like a broken connection.
				await assertFreeSpace(device.fileSystem);
				throw error;
			});
			const { unpackArchive } = await import("./archive");
			return unpackArchive(this.dependencies, archivePath, directory, controls);
		});
		this.recordBackup(backup, revision, 0);
	}

	private recordBackup(
		{ id, createdAt }: BackupSummary,
		revision: number,
		incompleteDocumentCount: number,
	): void {
		this.dependencies.status.setState({
			lastBackupAt: Date.parse(createdAt),
			lastBackupFileId: id,
			lastBackupRevision: revision,
			incompleteDocumentCount,
		});
	}

	private async pruneAfterUpload(
		upload: UploadResponse,
		{ omissions }: ArchiveSummary,
		{ signal, onProgress }: JobControls,
	): Promise<void> {
		const { sparedBackupIds } = this.dependencies.status.getState();
		const plan = planPruning(upload, { hasOmissions: omissions.length > 0, sparedBackupIds });
		const { sizeBytes } = upload.backup;
		onProgress({ phase: "pruning", processedBytes: sizeBytes, totalBytes: sizeBytes });
		for (const backup of plan.backupsToPrune) {
			// The new backup is complete, and the next one repeats a deletion that fails.
			await this.requests.pruneBackup(backup, signal).catch(() => undefined);
		}
		this.dependencies.review.setState({ omissions, pruningQuestion: plan.pruningQuestion });
	}
}
