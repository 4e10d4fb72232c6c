import type { StoreApi } from "zustand/vanilla";
import type { KeyValueStore } from "@/device/core/types";
import type { Clock } from "@/device/privacy/types";
import { createPersistedStore } from "@/services/createPersistedStore";

const ATTEMPTS_PER_BLOCK = 5;
const FIRST_BLOCK_MS = 30_000;
const MAX_BLOCK_MS = 3_600_000;

interface AttemptState {
	failedCount: number;
	remainingBlockMs: number;
	/** The monotonic time at which `remainingBlockMs` was computed. */
	measuredAt: number;
}

export interface AttemptSummary {
	failedCount: number;
	/** The attempts that remain before the next block. */
	remainingCount: number;
	remainingBlockMs: number;
}

function getBlockDuration(failedCount: number): number {
	if (failedCount % ATTEMPTS_PER_BLOCK !== 0) return 0;
	return Math.min(FIRST_BLOCK_MS * 2 ** (failedCount / ATTEMPTS_PER_BLOCK - 1), MAX_BLOCK_MS);
}

/**
 * Counts failed attempts across launches. A block elapses on the monotonic clock only, so a change
 * of the wall clock neither shortens nor extends it.
 */
export class AttemptLimiter {
	readonly state: StoreApi<AttemptState>;

	constructor(
		keyValueStore: KeyValueStore,
		private readonly clock: Clock,
	) {
		this.state = createPersistedStore(keyValueStore, "codeAttempts", {
			failedCount: 0,
			remainingBlockMs: 0,
			measuredAt: 0,
		});
	}

	/** Persists an attempt as failed until `clearAttempts`. Returns false, uncounted, in a block. */
	recordAttempt(): boolean {
		this.updateBlock();
		const previous = this.state.getState();
		if (previous.remainingBlockMs > 0) return false;
		const failedCount = previous.failedCount + 1;
		this.state.setState({
			failedCount,
			remainingBlockMs: getBlockDuration(failedCount),
			measuredAt: this.clock.getMonotonicTime(),
		});
		return true;
	}

	clearAttempts(): void {
		this.state.setState(this.state.getInitialState());
	}

	/** Subtracts the time since the previous update from the current block. */
	updateBlock(): void {
		const { remainingBlockMs, measuredAt } = this.state.getState();
		if (remainingBlockMs === 0) return;
		const now = this.clock.getMonotonicTime();
		// After a restart of the clock, the difference is less than the real duration, or negative.
		const elapsedMs = Math.max(0, now - measuredAt);
		this.state.setState({
			remainingBlockMs: Math.max(0, remainingBlockMs - elapsedMs),
			measuredAt: now,
		});
	}

	getSummary(): AttemptSummary {
		const { failedCount, remainingBlockMs } = this.state.getState();
		const remainingCount = ATTEMPTS_PER_BLOCK - (failedCount % ATTEMPTS_PER_BLOCK);
		return { failedCount, remainingCount, remainingBlockMs };
	}
}
