/** Resolves to null as soon as `signal` aborts, for work that cannot itself be cancelled. */
export function raceAbort<Result>(
	promise: Promise<Result>,
	signal?: AbortSignal,
): Promise<Result | null> {
	return new Promise((resolve, reject) => {
		const handleAbort = (): void => resolve(null);
		if (signal?.aborted) handleAbort();
		signal?.addEventListener("abort", handleAbort);
		promise.then(resolve, reject).finally(() => signal?.removeEventListener("abort", handleAbort));
	});
}
