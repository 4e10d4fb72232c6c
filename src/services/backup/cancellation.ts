import { AppError, hasErrorCode } from "@/utils/AppError";

const STALL_TIMEOUT_MS = 60_000;

export const NEVER_ABORTED = new AbortController().signal;

export function createCancelledError(): AppError {
	return new AppError("backup.errors.cancelled", "The operation was cancelled");
}

export function isCancellation(error: unknown): boolean {
	return hasErrorCode(error, "backup.errors.cancelled");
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
 * Runs `request` with a signal that aborts when one of `signals` does. Expo's `AbortSignal.any`
 * would leave a listener on a long-lived signal for each request.
 */
export async function runWithSignals<Result>(
	signals: AbortSignal[],
	request: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
	if (signals.some(({ aborted }) => aborted)) throw createCancelledError();
	const controller = new AbortController();
	const abortRequest = (): void => controller.abort();
	for (const signal of signals) signal.addEventListener("abort", abortRequest);
	try {
		return await rejectOnAbort(controller.signal, request(controller.signal));
	} finally {
		for (const signal of signals) signal.removeEventListener("abort", abortRequest);
	}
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
	let timer: ReturnType<typeof setTimeout> | undefined;
	function restartTimeout(): void {
		clearTimeout(timer);
		timer = setTimeout(() => timeout.abort(), STALL_TIMEOUT_MS);
	}

	restartTimeout();
	try {
		return await runWithSignals([cancelSignal, timeout.signal], (signal) =>
			request(signal, restartTimeout),
		);
	} catch (error) {
		if (!timeout.signal.aborted) throw error;
		throw new AppError("backup.errors.timeout", `No progress for ${STALL_TIMEOUT_MS} ms`);
	} finally {
		clearTimeout(timer);
	}
}
