import { openFileSource } from "../archive/fileStreams";
import type { ArchiveOptions, ArchiveSource, ReadOptions } from "../archive/types";
import { clearFailure } from "../backupStatusStore";
import type { DriveRestores } from "../DriveRestores";
import { trackStatus } from "../trackStatus";
import type { BackupDependencies } from "../types";
import { BackupPicker } from "./BackupPicker";
import type {
	BackupChoice,
	Comparison,
	PickedBackup,
	RestoreRequest,
	RestoreResult,
} from "./types";

/** Compares the library with a backup from Drive or from files, and restores it. */
export class RestoreService {
	readonly picker: BackupPicker;
	private fileRestore: Promise<unknown> = Promise.resolve();

	constructor(
		private readonly dependencies: BackupDependencies,
		private readonly drive: DriveRestores,
	) {
		this.picker = new BackupPicker(dependencies);
	}

	/** Rejects with `archive.errors.keyRequired` until this phone has the backup's recovery key. */
	async compareBackup(backup: BackupChoice, signal?: AbortSignal): Promise<Comparison> {
		if ("paths" in backup) return this.compareSources(await this.openFiles(backup, signal), signal);
		return this.drive.runComparison(
			backup,
			(sources) => this.compareSources(sources, signal),
			signal,
		);
	}

	restoreBackup(backup: BackupChoice, request: RestoreRequest): Promise<RestoreResult> {
		if (!("paths" in backup)) {
			return this.drive.runRestore(backup, (sources, controls) =>
				this.restoreSources(sources, request, controls),
			);
		}
		const restore = this.restoreFiles(backup, request);
		this.fileRestore = Promise.allSettled([this.fileRestore, restore]).then(() => undefined);
		return restore;
	}

	/** Deletes the copies of picked files, as soon as no restore reads them. */
	async releaseBackup(backup: BackupChoice): Promise<void> {
		await this.fileRestore;
		if ("paths" in backup) await this.picker.deleteCopies(backup);
	}

	private restoreFiles(backup: PickedBackup, request: RestoreRequest): Promise<RestoreResult> {
		const { jobs, status, reportError } = this.dependencies;
		return jobs.runJob("restore", async (controls) => {
			const result = await trackStatus(status, "restore", controls.signal, async () =>
				this.restoreSources(await this.openFiles(backup, controls.signal), request, controls),
			);
			// The library has changed, so a failure from here on is not a failed restore.
			await this.recordFileRestore(result, request).catch(reportError);
			return result;
		});
	}

	private async recordFileRestore(result: RestoreResult, { mode }: RestoreRequest): Promise<void> {
		const { status, coverage } = this.dependencies;
		clearFailure(status);
		// Taking documents from an older file leaves the newer one the last backup file.
		const isLatest = result.createdAt > (status.getState().lastBackupFileAt ?? 0);
		if (mode === "replace" || isLatest) await coverage.recordFileBackup(result);
	}

	private async compareSources(
		sources: ArchiveSource[],
		signal?: AbortSignal,
	): Promise<Comparison> {
		const { compareBackup } = await import("../archive");
		return compareBackup(this.dependencies, sources, await this.addKeys({ signal }));
	}

	private async restoreSources(
		sources: ArchiveSource[],
		request: RestoreRequest,
		options: ArchiveOptions,
	): Promise<RestoreResult> {
		const { restoreBackup } = await import("../archive");
		return restoreBackup(this.dependencies, sources, request, await this.addKeys(options));
	}

	private async openFiles({ paths }: PickedBackup, signal?: AbortSignal): Promise<ArchiveSource[]> {
		const { device } = this.dependencies;
		const sources = await Promise.all(paths.map((path) => openFileSource(device.fileSystem, path)));
		const { sortSources } = await import("../archive");
		return sortSources(device, sources, await this.addKeys({ signal }));
	}

	private async addKeys(options: ArchiveOptions): Promise<ReadOptions> {
		return { ...options, recoveryKeys: await this.dependencies.encryption.listKeys() };
	}
}
