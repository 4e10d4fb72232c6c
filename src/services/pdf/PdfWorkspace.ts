import { Mutex } from "async-mutex";
import { detectFullDisk } from "@/services/library/freeSpace";
import { PdfTask, type TaskOptions } from "./PdfTask";
import type { PdfContext, PdfJob } from "./types";

/** The passwords, parsed files and temporary files that the operations of one screen share. */
export class PdfWorkspace {
	/** By document id. They are never stored. */
	readonly passwords = new Map<string, string>();
	isRecognitionSkipped = false;
	private readonly results = new Map<unknown, unknown>();
	private readonly controllers = new Set<AbortController>();
	private readonly mutex = new Mutex();

	constructor(
		private readonly context: PdfContext,
		readonly directory: string,
		private readonly activeWorkspaces: Set<PdfWorkspace>,
	) {}

	/** Runs one operation at a time. The library's files stay readable until it ends. */
	runJob<Result>(
		operation: (job: PdfJob) => Promise<Result>,
		{ signal, onProgress }: TaskOptions = {},
	): Promise<Result> {
		const { device, library } = this.context;
		const controller = new AbortController();
		if (signal?.aborted) controller.abort();
		signal?.addEventListener("abort", () => controller.abort());
		this.controllers.add(controller);
		this.activeWorkspaces.add(this);

		const runOperation = async (): Promise<Result> => {
			const task = new PdfTask(controller.signal, onProgress);
			await task.runCheckpoint();
			await device.fileSystem.createDirectory(this.directory);
			return library.files.runWithLease(() =>
				operation({ ...this.context, workspace: this, task }),
			);
		};
		return this.mutex
			.runExclusive(() => detectFullDisk(device.fileSystem, runOperation))
			.finally(() => this.controllers.delete(controller));
	}

	createPath(extension: string): string {
		return `${this.directory}/${this.context.device.createUuid()}.${extension}`;
	}

	/** Returns the result of the first successful call with `key`. */
	async memoize<Result>(key: unknown, computeResult: () => Promise<Result>): Promise<Result> {
		if (!this.results.has(key)) this.results.set(key, await computeResult());
		return this.results.get(key) as Result;
	}

	/** Cancels the jobs and, when they have ended, deletes everything. Does not reject. */
	clear(): Promise<void> {
		const { device, reportError } = this.context;
		for (const controller of this.controllers) controller.abort();
		this.passwords.clear();
		return this.mutex.runExclusive(async () => {
			this.results.clear();
			await device.fileSystem.deleteDirectory(this.directory).catch(reportError);
			if (this.controllers.size === 0) this.activeWorkspaces.delete(this);
		});
	}
}
