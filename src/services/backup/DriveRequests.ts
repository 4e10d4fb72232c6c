import { AppError, hasErrorCode } from "@/utils/AppError";
import type { BackupSummary, UploadResponse } from "./apiContract";
import type { ArchiveUpload, BackupStore, TransferOptions } from "./BackupStore";
import type { BackupStatusStore } from "./backupStatusStore";
import { runWithStallTimeout } from "./cancellation";
import type { JobControls, JobProgress } from "./JobRunner";

/** Calls a `BackupStore` under the stall timeout, and only for a connected account. */
export class DriveRequests {
	constructor(
		private readonly store: BackupStore,
		private readonly status: BackupStatusStore,
	) {}

	listBackups(cancelSignal: AbortSignal): Promise<BackupSummary[]> {
		return this.runRequest(cancelSignal, (signal) => this.store.list(signal));
	}

	pruneBackup({ id }: BackupSummary, cancelSignal: AbortSignal): Promise<void> {
		return this.runRequest(cancelSignal, (signal) => this.store.prune(id, signal));
	}

	uploadArchive(archive: ArchiveUpload, controls: JobControls): Promise<UploadResponse> {
		return this.runTransfer("uploading", archive.sizeBytes, controls, (options) =>
			this.store.upload(archive, options),
		);
	}

	downloadArchive(backup: BackupSummary, targetPath: string, controls: JobControls): Promise<void> {
		return this.runTransfer("downloading", backup.sizeBytes, controls, (options) =>
			this.store.download(backup.id, targetPath, options),
		);
	}

	private runTransfer<Result>(
		phase: JobProgress["phase"],
		totalBytes: number,
		controls: JobControls,
		transfer: (options: TransferOptions) => Promise<Result>,
	): Promise<Result> {
		return this.runRequest(controls.signal, (signal, restartTimeout) => {
			function onProgress(processedBytes: number): void {
				restartTimeout();
				controls.onProgress({ phase, processedBytes, totalBytes });
			}
			onProgress(0);
			return transfer({ signal, onProgress });
		});
	}

	private async runRequest<Result>(
		cancelSignal: AbortSignal,
		request: (signal: AbortSignal, restartTimeout: () => void) => Promise<Result>,
	): Promise<Result> {
		if (this.status.getState().backupAccountEmail === null) {
			throw new AppError("backup.errors.notConnected", "backupAccountEmail is null");
		}
		try {
			return await runWithStallTimeout(cancelSignal, request);
		} catch (error) {
			if (hasErrorCode(error, "backup.errors.reconnectRequired")) {
				this.status.setState({ isReconnectRequired: true });
			}
			throw error;
		}
	}
}
