import type { Clock } from "@/device/privacy/types";

export const BACKGROUND_TIMEOUT_SECONDS = 60;

// Covers the rounding of the two clocks and small automatic time corrections.
const CLOCK_TOLERANCE_MS = 1000;

/** Returns a function that tells whether the timeout has expired since this call. */
export function startBackgroundTimeout(clock: Clock): () => boolean {
	const wallStart = clock.getWallTime();
	const monotonicStart = clock.getMonotonicTime();
	return () => {
		const wallElapsedMs = clock.getWallTime() - wallStart;
		const monotonicElapsedMs = clock.getMonotonicTime() - monotonicStart;
		// Only the wall clock counts device sleep, so the duration is unknown once it was set back.
		const wasClockSetBack = wallElapsedMs < Math.max(0, monotonicElapsedMs - CLOCK_TOLERANCE_MS);
		const elapsedMs = Math.max(wallElapsedMs, monotonicElapsedMs);
		return wasClockSetBack || elapsedMs >= BACKGROUND_TIMEOUT_SECONDS * 1000;
	};
}
