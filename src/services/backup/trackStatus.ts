import { AppError, hasErrorCode } from "@/utils/AppError";
import { type BackupStatus, type BackupStatusStore, hasFailedRestore } from "./backupStatusStore";

/** Whether `error` rejected an operation before it started, which does not count as a failure. */
export function isPreconditionError(error: unknown): boolean {
	return (
		hasErrorCode(error, "backup.errors.notConnected") ||
		hasErrorCode(error, "backup.errors.emptyLibrary")
	);
}

/** Runs `task`, then sets the status to "ok" or "failed". A cancel leaves it as it is. */
export async function trackOutcome<Result>(
	status: BackupStatusStore,
	lastOperation: BackupStatus["lastOperation"],
	cancelSignal: AbortSignal,
	task: () => Promise<Result>,
): Promise<Result> {
	try {
		const result = await task();
		// The user may not have seen a failed restore before an automatic backup ends.
		if (!hasFailedRestore(status.getState())) {
			status.setState({ lastBackupStatus: "ok", lastOperation, lastError: null });
		}
		return result;
	} catch (error) {
		if (cancelSignal.aborted || isPreconditionError(error)) throw error;
		const { code = "common.errors.unexpected", values } = error instanceof AppError ? error : {};
		status.setState({ lastBackupStatus: "failed", lastOperation, lastError: { code, values } });
		throw error;
	}
}

/** Like `trackOutcome`, with the status "running" meanwhile, which exposes a kill. */
export async function trackStatus<Result>(
	status: BackupStatusStore,
	operation: BackupStatus["lastOperation"],
	cancelSignal: AbortSignal,
	task: () => Promise<Result>,
): Promise<Result> {
	const { lastBackupStatus, lastOperation, lastError } = status.getState();
	try {
		return await trackOutcome(status, operation, cancelSignal, () => {
			status.setState({ lastBackupStatus: "running", lastOperation: operation, lastError: null });
			return task();
		});
	} finally {
		if (status.getState().lastBackupStatus === "running") {
			status.setState({ lastBackupStatus, lastOperation, lastError });
		}
	}
}
