import { AppError } from "@/utils/AppError";

const STALL_TIMEOUT_MS = 60_000;

export function createCancelledError(): AppError {
	return new AppError("backup.errors.cancelled", "The operation was cancelled");
}

/** Rejects as soon as `signal` aborts, also when `operation` continues or never settles. */
export function rejectOnAbort<Result>(
	signal: AbortSignal,
	operation: Promise<Result>,
): Promise<Result> {
	return new Promise((resolve, reject) => {
		const handleAbort = (): void => reject(createCancelledError());
		if (signal.aborted) handleAbort();
		signal.addEventListener("abort", handleAbort);
		operation.then(resolve, reject).finally(() => signal.removeEventListener("abort", handleAbort));
	});
}

/**
 * Runs `request` with a signal that aborts when `cancelSignal` does, or when `STALL_TIMEOUT_MS`
 * pass without a call of `restartTimeout`.
 */
export async function runWithStallTimeout<Result>(
	cancelSignal: AbortSignal,
	request: (signal: AbortSignal, restartTimeout: () => void) => Promise<Result>,
): Promise<Result> {
	const timeout = new AbortController();
	const signal = AbortSignal.any([cancelSignal, timeout.signal]);
	let timer: ReturnType<typeof setTimeout> | undefined;
	function restartTimeout(): void {
		clearTimeout(timer);
		timer = setTimeout(() => timeout.abort(), STALL_TIMEOUT_MS);
	}

	restartTimeout();
	try {
		return await rejectOnAbort(signal, request(signal, restartTimeout));
	} catch (error) {
		if (!timeout.signal.aborted) throw error;
		throw new AppError("backup.errors.timeout", `No progress for ${STALL_TIMEOUT_MS} ms`);
	} finally {
		clearTimeout(timer);
	}
}
