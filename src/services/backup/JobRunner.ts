import { Mutex } from "async-mutex";
import { createStore } from "zustand/vanilla";
import type { BackupDevice } from "@/device/backup/types";
import { AppError } from "@/utils/AppError";
import { createCancelledError } from "./cancellation";

const PROGRESS_INTERVAL_MS = 100;

export interface JobProgress {
	phase:
		| "preparing"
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
	/** The user did not start it, and it gives way to any job that they start. */
	isAutomatic: boolean;
}

type JobType = Pick<Job, "kind" | "isAutomatic">;
type JobTask<Result> = (controls: JobControls) => Promise<Result>;

export interface JobControls {
	signal: AbortSignal;
	onProgress(progress: JobProgress): void;
}

function createBusyError(kind: Job["kind"]): AppError {
	return new AppError("backup.errors.busy", `Cannot start ${kind} while a job is running`);
}

/** Runs one backup or restore at a time, and publishes its progress. */
export class JobRunner {
	readonly state = createStore<{ job: Job | null }>(() => ({ job: null }));
	private readonly mutex = new Mutex();
	private controller: AbortController | null = null;
	private hasUserJob = false;
	/** The last automatic backup was stopped to be continued later, and not by the user. */
	isSuspended = false;

	constructor(private readonly device: BackupDevice) {}

	/** Keeps the screen awake. Rejects with `backup.errors.cancelled` when `task` fails after `cancelJob`. */
	async runJob<Result>(kind: Job["kind"], task: JobTask<Result>): Promise<Result> {
		if (this.hasUserJob) throw createBusyError(kind);
		this.suspendAutomaticBackup();
		this.hasUserJob = true;
		try {
			return await this.runExclusively({ kind, isAutomatic: false }, async (controls) => {
				await this.setKeepAwake(true);
				return task(controls).finally(() => this.setKeepAwake(false));
			});
		} finally {
			this.hasUserJob = false;
		}
	}

	async runAutomaticBackup<Result>(task: JobTask<Result>): Promise<Result> {
		if (this.mutex.isLocked()) throw createBusyError("backup");
		this.isSuspended = false;
		return this.runExclusively({ kind: "backup", isAutomatic: true }, task);
	}

	suspendAutomaticBackup(): void {
		if (this.hasUserJob || !this.controller || this.controller.signal.aborted) return;
		this.isSuspended = true;
		this.controller.abort();
	}

	/** Resolves when the running job, if any, has ended. */
	cancelJob(): Promise<void> {
		this.controller?.abort();
		return this.mutex.runExclusive(() => undefined);
	}

	private runExclusively<Result>(type: JobType, task: JobTask<Result>): Promise<Result> {
		const controller = new AbortController();
		const { signal } = controller;
		this.controller = controller;
		return this.mutex.runExclusive(async () => {
			const onProgress = this.createProgressListener(type, signal);
			onProgress({ phase: "preparing", processedBytes: 0, totalBytes: 0 });
			try {
				return await task({ signal, onProgress });
			} catch (error) {
				throw signal.aborted ? createCancelledError() : error;
			} finally {
				// Progress that arrives later must not publish the job again.
				controller.abort();
				this.state.setState({ job: null });
			}
		});
	}

	/** A job does not depend on the wake lock, which Android refuses while no activity exists. */
	private setKeepAwake(isEnabled: boolean): Promise<void> {
		return this.device.setKeepAwake(isEnabled).catch(() => undefined);
	}

	private createProgressListener(type: JobType, signal: AbortSignal): JobControls["onProgress"] {
		let publishedAt = 0;
		let trailingTimer: ReturnType<typeof setTimeout> | undefined;
		const publishProgress = (progress: JobProgress): void => {
			if (signal.aborted) return;
			publishedAt = performance.now();
			this.state.setState({ job: { ...type, ...progress } });
		};
		return (progress) => {
			const isThrottled =
				progress.phase === this.state.getState().job?.phase &&
				progress.processedBytes < progress.totalBytes &&
				performance.now() - publishedAt < PROGRESS_INTERVAL_MS;
			clearTimeout(trailingTimer);
			if (isThrottled)
				trailingTimer = setTimeout(() => publishProgress(progress), PROGRESS_INTERVAL_MS);
			else publishProgress(progress);
		};
	}
}
