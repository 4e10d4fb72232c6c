import { AppError } from "@/utils/AppError";
import { yieldToEventLoop } from "@/utils/yieldToEventLoop";
import type { ArchiveOptions, ArchiveProgress } from "./types";

// A yield lasts until the next frame on a phone, so a shorter time slice costs throughput.
const TIME_SLICE_MS = 30;
const ROWS_PER_CHECKPOINT = 100;

/**
 * Cancellation, progress and time slicing of one operation. Awaiting a `FileSystem` call does not
 * release the thread on a phone, where range reads and writes are synchronous.
 */
export class TaskMonitor {
	private progress: ArchiveProgress | null = null;
	private sliceStartTime = performance.now();
	private pendingYield: Promise<void> | null = null;

	constructor(private readonly options: ArchiveOptions) {}

	/** Reports the start and the end of a phase at once, and other values at the next yield. */
	setProgress(progress: ArchiveProgress): void {
		const isNewPhase = progress.phase !== this.progress?.phase;
		this.progress = progress;
		if (isNewPhase || progress.processedBytes === progress.totalBytes) this.reportProgress();
	}

	addProcessedBytes(byteCount: number): void {
		if (!this.progress) return;
		const processedBytes = this.progress.processedBytes + byteCount;
		this.setProgress({ ...this.progress, processedBytes });
	}

	/** Yields to the event loop when the time slice has elapsed, and throws after an abort. */
	async runCheckpoint(): Promise<void> {
		if (performance.now() - this.sliceStartTime >= TIME_SLICE_MS) {
			this.pendingYield ??= this.startNextSlice();
			await this.pendingYield;
		}
		// React Native's AbortSignal has neither `throwIfAborted` nor `reason`.
		if (this.options.signal?.aborted) {
			throw new AppError("archive.errors.cancelled", "options.signal is aborted");
		}
	}

	/** Calls `visitRow` for each row, with checkpoints in between. */
	async forEachRow<Row>(rows: readonly Row[], visitRow: (row: Row) => void): Promise<void> {
		for (let index = 0; index < rows.length; index++) {
			if (index % ROWS_PER_CHECKPOINT === 0) await this.runCheckpoint();
			visitRow(rows[index]);
		}
	}

	async mapRows<Row, Result>(
		rows: readonly Row[],
		mapRow: (row: Row) => Result,
	): Promise<Result[]> {
		const results: Result[] = [];
		await this.forEachRow(rows, (row) => results.push(mapRow(row)));
		return results;
	}

	private async startNextSlice(): Promise<void> {
		this.reportProgress();
		await yieldToEventLoop();
		this.sliceStartTime = performance.now();
		this.pendingYield = null;
	}

	private reportProgress(): void {
		if (this.progress) this.options.onProgress?.(this.progress);
	}
}
