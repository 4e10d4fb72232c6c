import { AppError, type ErrorCode, hasErrorCode } from "@/utils/AppError";
import { assertOnline } from "./apiClient";
import type { BackupFlags, BackupSummary } from "./apiContract";
import type {
	ArchiveDownload,
	ArchiveUpload,
	BackupStore,
	PruneMode,
	TransferOptions,
} from "./BackupStore";
import { NEVER_ABORTED, rejectOnAbort, runWithStallTimeout } from "./cancellation";
import { ForegroundGate } from "./ForegroundGate";
import type { BackupDependencies } from "./types";

/** A cut connection or a server instance that has ended causes these. */
const RETRYABLE_CODES: ErrorCode[] = [
	"backup.errors.noConnection",
	"backup.errors.serverError",
	"backup.errors.driveUnavailable",
];
/** The delays before the retries of a transfer that makes no progress. */
const RETRY_DELAYS_MS = [200, 2000];
/** After a longer silence, the retries together could exceed the stall timeout. */
const MAX_RETRIED_SILENCE_MS = 15_000;

/** Calls a `BackupStore` for a connected account, in the foreground and under the stall timeout. */
export class DriveRequests {
	private readonly foreground: ForegroundGate;

	constructor(
		private readonly dependencies: Pick<BackupDependencies, "device" | "status">,
		private readonly store: BackupStore,
	) {
		this.foreground = new ForegroundGate(dependencies.device);
	}

	listBackups(cancelSignal: AbortSignal): Promise<BackupSummary[]> {
		return this.runRequest(cancelSignal, (signal) => this.store.list(signal));
	}

	pruneBackup(id: string, mode: PruneMode, cancelSignal = NEVER_ABORTED): Promise<void> {
		return this.runRequest(cancelSignal, (signal) => this.store.prune(id, mode, signal));
	}

	setFlags(id: string, flags: BackupFlags, cancelSignal = NEVER_ABORTED): Promise<void> {
		return this.runRequest(cancelSignal, (signal) => this.store.setFlags(id, flags, signal));
	}

	cancelUpload(uploadId: string): Promise<void> {
		return this.runRequest(NEVER_ABORTED, (signal) => this.store.cancelUpload(uploadId, signal));
	}

	uploadArchive(archive: ArchiveUpload, options: TransferOptions): Promise<BackupSummary> {
		return this.runTransfer(options, (attemptOptions) =>
			this.store.upload(archive, attemptOptions),
		);
	}

	downloadRange(download: ArchiveDownload, options: TransferOptions): Promise<void> {
		return this.runTransfer(options, (attemptOptions) =>
			this.store.download(download, attemptOptions),
		);
	}

	/** A retry also reveals why a response was cut, because it receives an error status. */
	private async runTransfer<Result>(
		options: TransferOptions,
		transfer: (options: TransferOptions) => Promise<Result>,
	): Promise<Result> {
		let furthestBytes = 0;
		let retryCount = 0;
		let activeAt = performance.now();
		function recordProgress(transferredBytes: number): void {
			activeAt = performance.now();
			if (transferredBytes <= furthestBytes) return;
			furthestBytes = transferredBytes;
			retryCount = 0;
			options.onProgress(transferredBytes);
		}

		while (true) {
			try {
				return await this.runRequest(options.signal, (signal, restartTimeout) => {
					activeAt = performance.now();
					return transfer({
						signal,
						onProgress(transferredBytes) {
							restartTimeout();
							recordProgress(transferredBytes);
						},
					});
				});
			} catch (error) {
				const delayMs = RETRY_DELAYS_MS[retryCount++];
				const hasStalled = performance.now() - activeAt > MAX_RETRIED_SILENCE_MS;
				if (!delayMs || hasStalled || !(await this.isRetryable(error))) throw error;
				await rejectOnAbort(options.signal, new Promise((resume) => setTimeout(resume, delayMs)));
			}
		}
	}

	private async isRetryable(error: unknown): Promise<boolean> {
		const hasRetryableCode = RETRYABLE_CODES.some((code) => hasErrorCode(error, code));
		return hasRetryableCode && this.dependencies.device.isOnline();
	}

	private async runRequest<Result>(
		cancelSignal: AbortSignal,
		request: (signal: AbortSignal, restartTimeout: () => void) => Promise<Result>,
	): Promise<Result> {
		const { device, status } = this.dependencies;
		await assertOnline(device);
		const { backupAccountEmail } = status.getState();
		if (backupAccountEmail === null) {
			throw new AppError("backup.errors.notConnected", "backupAccountEmail is null");
		}
		try {
			return await this.foreground.runInForeground(cancelSignal, (signal) =>
				runWithStallTimeout(signal, request),
			);
		} catch (error) {
			// Disconnecting ends the token of a request that is still running.
			const isSameAccount = status.getState().backupAccountEmail === backupAccountEmail;
			if (isSameAccount && hasErrorCode(error, "backup.errors.reconnectRequired")) {
				status.setState({ isReconnectRequired: true });
			}
			throw error;
		}
	}
}
