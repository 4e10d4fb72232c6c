import { AppError, hasErrorCode } from "@/utils/AppError";
import type { BackupStatus, BackupStatusStore } from "./backupStatusStore";

/** Whether `error` rejected an operation before it started, which does not count as a failure. */
export function isPreconditionError(error: unknown): boolean {
	return (
		hasErrorCode(error, "backup.errors.notConnected") ||
		hasErrorCode(error, "backup.errors.emptyLibrary")
	);
}

/** Runs `task` with the status "running", then sets "ok" or "failed". A cancel restores it. */
export async function trackStatus<Result>(
	status: BackupStatusStore,
	operation: BackupStatus["lastOperation"],
	cancelSignal: AbortSignal,
	task: () => Promise<Result>,
): Promise<Result> {
	const { lastBackupStatus, lastOperation, lastError } = status.getState();
	try {
		status.setState({ lastBackupStatus: "running", lastOperation: operation, lastError: null });
		const result = await task();
		status.setState({ lastBackupStatus: "ok", isReconnectRequired: false });
		return result;
	} catch (error) {
		const { code = "common.errors.unexpected", values } = error instanceof AppError ? error : {};
		status.setState(
			cancelSignal.aborted || isPreconditionError(error)
				? { lastBackupStatus, lastOperation, lastError }
				: { lastBackupStatus: "failed", lastError: { code, values } },
		);
		throw error;
	}
}
