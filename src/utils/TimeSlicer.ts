import { yieldToEventLoop } from "./yieldToEventLoop";

// A yield lasts until the next frame on a phone, so a shorter time slice costs throughput.
const TIME_SLICE_MS = 20;

/**
 * Divides a long operation into tasks. Awaiting a `FileSystem` call does not release the thread on
 * a phone, where range reads and writes are synchronous.
 */
export class TimeSlicer {
	private sliceStartTime = performance.now();
	private pendingYield: Promise<void> | null = null;

	constructor(private readonly onYield: () => void) {}

	get hasSliceElapsed(): boolean {
		return performance.now() - this.sliceStartTime >= TIME_SLICE_MS;
	}

	/** Concurrent callers share one yield. */
	async yieldIfElapsed(): Promise<void> {
		if (!this.hasSliceElapsed) return;
		this.pendingYield ??= this.startNextSlice();
		await this.pendingYield;
	}

	private async startNextSlice(): Promise<void> {
		this.onYield();
		await yieldToEventLoop();
		this.sliceStartTime = performance.now();
		this.pendingYield = null;
	}
}
