import { Mutex } from "async-mutex";
import { createStore } from "zustand/vanilla";
import type { BackupDevice } from "@/device/backup/types";
import { AppError } from "@/utils/AppError";
import { createCancelledError } from "./cancellation";

const PROGRESS_INTERVAL_MS = 100;

export interface JobProgress {
	phase:
		| "preparing"
		| "checking"
		| "packing"
		| "uploading"
		| "pruning"
		| "downloading"
		| "copying"
		| "unpacking";
	processedBytes: number;
	totalBytes: number;
}

export interface Job extends JobProgress {
	kind: "backup" | "fileInspection" | "restore";
}

export interface JobControls {
	signal: AbortSignal;
	onProgress(progress: JobProgress): void;
}

/** Runs one backup or restore at a time, publishes its progress and keeps the screen awake. */
export class JobRunner {
	readonly state = createStore<{ job: Job | null }>(() => ({ job: null }));
	private readonly mutex = new Mutex();
	private controller: AbortController | null = null;

	constructor(private readonly device: BackupDevice) {}

	/** Rejects with `backup.errors.cancelled` when `task` fails after `cancelJob`. */
	async runJob<Result>(
		kind: Job["kind"],
		task: (controls: JobControls) => Promise<Result>,
	): Promise<Result> {
		if (this.mutex.isLocked()) {
			throw new AppError("backup.errors.busy", `Cannot start ${kind} while a job is running`);
		}
		this.controller = new AbortController();
		const { signal } = this.controller;
		return this.mutex.runExclusive(async () => {
			const onProgress = this.createProgressListener(kind, signal);
			onProgress({ phase: "preparing", processedBytes: 0, totalBytes: 0 });
			await this.setKeepAwake(true);
			try {
				return await task({ signal, onProgress });
			} catch (error) {
				throw signal.aborted ? createCancelledError() : error;
			} finally {
				await this.setKeepAwake(false);
				// Progress that arrives later must not publish the job again.
				this.controller?.abort();
				this.state.setState({ job: null });
			}
		});
	}

	/** Resolves when the running job, if any, has ended. */
	cancelJob(): Promise<void> {
		this.controller?.abort();
		return this.mutex.waitForUnlock();
	}

	/** A job does not depend on the wake lock, which Android refuses while no activity exists. */
	private setKeepAwake(isEnabled: boolean): Promise<void> {
		return this.device.setKeepAwake(isEnabled).catch(() => undefined);
	}

	private createProgressListener(
		kind: Job["kind"],
		signal: AbortSignal,
	): JobControls["onProgress"] {
		let publishedAt = 0;
		return (progress) => {
			const isThrottled =
				progress.phase === this.state.getState().job?.phase &&
				progress.processedBytes < progress.totalBytes &&
				performance.now() - publishedAt < PROGRESS_INTERVAL_MS;
			if (isThrottled || signal.aborted) return;
			publishedAt = performance.now();
			this.state.setState({ job: { kind, ...progress } });
		};
	}
}
