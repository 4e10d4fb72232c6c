import { AppError } from "@/utils/AppError";
import { TimeSlicer } from "@/utils/TimeSlicer";
import type { ArchiveOptions, ArchiveProgress } from "./types";

const ROWS_PER_CHECKPOINT = 50;

/** Cancellation, progress and time slicing of one operation. */
export class TaskMonitor {
	private progress: ArchiveProgress | null = null;
	private readonly timeSlicer = new TimeSlicer(() => this.reportProgress());

	constructor(private readonly options: ArchiveOptions) {}

	/** Reports the start and the end of a phase at once, and other values at the next yield. */
	setProgress(progress: ArchiveProgress): void {
		const isNewPhase = progress.phase !== this.progress?.phase;
		this.progress = progress;
		if (isNewPhase || progress.processedBytes === progress.totalBytes) this.reportProgress();
	}

	addProcessedBytes(byteCount: number): void {
		if (!this.progress) return;
		const { totalBytes } = this.progress;
		const processedBytes = Math.min(this.progress.processedBytes + byteCount, totalBytes);
		this.setProgress({ ...this.progress, processedBytes });
	}

	/** Yields to the event loop when the time slice has elapsed, and throws after an abort. */
	async runCheckpoint(): Promise<void> {
		await this.timeSlicer.yieldIfElapsed();
		// React Native's AbortSignal has neither `throwIfAborted` nor `reason`.
		if (this.options.signal?.aborted) {
			throw new AppError("archive.errors.cancelled", "options.signal is aborted");
		}
	}

	/** Calls `visitRow` for each row, with checkpoints in between. */
	async forEachRow<Row>(
		rows: readonly Row[],
		visitRow: (row: Row, index: number) => void,
	): Promise<void> {
		for (let index = 0; index < rows.length; index++) {
			if (index % ROWS_PER_CHECKPOINT === 0) await this.runCheckpoint();
			visitRow(rows[index], index);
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

	async filterRows<Row>(rows: readonly Row[], isIncluded: (row: Row) => boolean): Promise<Row[]> {
		const results: Row[] = [];
		await this.forEachRow(rows, (row) => isIncluded(row) && results.push(row));
		return results;
	}

	async indexRows<Row>(
		rows: readonly Row[],
		getKey: (row: Row) => string,
	): Promise<Map<string, Row>> {
		const rowsByKey = new Map<string, Row>();
		await this.forEachRow(rows, (row) => rowsByKey.set(getKey(row), row));
		return rowsByKey;
	}

	async groupRows<Row>(
		rows: readonly Row[],
		getKey: (row: Row) => string,
	): Promise<Map<string, Row[]>> {
		const groups = new Map<string, Row[]>();
		await this.forEachRow(rows, (row) => {
			const key = getKey(row);
			const group = groups.get(key);
			if (group) group.push(row);
			else groups.set(key, [row]);
		});
		return groups;
	}

	reportProgress(): void {
		if (this.progress) this.options.onProgress?.(this.progress);
	}
}
