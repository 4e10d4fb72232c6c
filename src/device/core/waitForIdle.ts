const IDLE_TIMEOUT_MS = 500;

export function waitForIdle(): Promise<void> {
	return new Promise((resolve) => {
		requestIdleCallback(() => resolve(), { timeout: IDLE_TIMEOUT_MS });
	});
}
