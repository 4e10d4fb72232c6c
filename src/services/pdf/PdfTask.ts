import { AppError } from "@/utils/AppError";
import { TimeSlicer } from "@/utils/TimeSlicer";

/** Each report renders the progress bar. */
const MIN_REPORT_INTERVAL_MS = 100;

export interface PdfProgress {
	phase: "opening" | "recognizing" | "preparing" | "shrinking" | "writing" | "saving";
	/** Pages, pictures or bytes, depending on the phase. */
	completedUnits: number;
	totalUnits: number;
	/** Ends an optional phase early. */
	skip?(): void;
}

export interface TaskOptions {
	signal?: AbortSignal;
	onProgress?(progress: PdfProgress): void;
}

/** Cancellation, progress and time slicing of one operation. */
export class PdfTask {
	private readonly slicer = new TimeSlicer(() => this.reportProgressIfDue());
	private progress: PdfProgress = { phase: "opening", completedUnits: 0, totalUnits: 1 };
	private lastReportTime = 0;

	constructor(
		readonly signal: AbortSignal,
		private readonly onProgress?: TaskOptions["onProgress"],
	) {}

	/** Lets a tight loop avoid the cost of an `await` in each iteration. */
	get isCheckpointDue(): boolean {
		return this.slicer.hasSliceElapsed;
	}

	/** Returns a task for one of many steps. It is cancelled with this one and reports no progress. */
	createSubtask(): PdfTask {
		return new PdfTask(this.signal);
	}

	startPhase(phase: PdfProgress["phase"], totalUnits: number): void {
		this.setProgress({ phase, completedUnits: 0, totalUnits });
	}

	setProgress(progress: PdfProgress): void {
		this.progress = progress;
		this.reportProgress();
	}

	/** Changes the progress of the current phase. */
	updateProgress(completedUnits: number, totalUnits: number): void {
		this.progress = { ...this.progress, completedUnits, totalUnits };
		this.reportProgressIfDue();
	}

	/** Adds to the progress, yields when the time slice has elapsed, and throws after an abort. */
	async runCheckpoint(completedUnits = 0): Promise<void> {
		this.progress.completedUnits += completedUnits;
		await this.slicer.yieldIfElapsed();
		if (this.signal.aborted) throw new AppError("library.errors.cancelled", "signal is aborted");
	}

	private reportProgressIfDue(): void {
		if (performance.now() - this.lastReportTime >= MIN_REPORT_INTERVAL_MS) this.reportProgress();
	}

	private reportProgress(): void {
		this.lastReportTime = performance.now();
		if (!this.signal.aborted) this.onProgress?.({ ...this.progress });
	}
}
