import { Mutex } from "async-mutex";
import type { DraftRepository } from "./DraftRepository";
import { getCurrentImage, getScreenImage, isReadyToSave } from "./draftPages";
import type { PageProcessor, PageTask } from "./PageProcessor";
import type { DraftPage } from "./types";

interface Job {
	page: DraftPage;
	task: PageTask;
}

interface Worker {
	mutex: Mutex;
	/** Returns the pending jobs of the worker, the most urgent first. */
	listJobs(pages: DraftPage[]): Job[];
}

/** Returns the next job of `page`, if any. `imageKind` is the image that it needs. */
function listNextJob(page: DraftPage, imageKind: "preview" | "full"): Job[] {
	if (page.hasFailed) return [];
	if (!page.analysis) return [{ page, task: "analysis" }];
	const image = imageKind === "preview" ? getScreenImage(page) : getCurrentImage(page, "full");
	if (!image) return [{ page, task: imageKind }];
	return getCurrentImage(page, "thumbnail") ? [] : [{ page, task: "thumbnail" }];
}

function getJobKey({ page, task }: Job): string {
	return `${page.id} ${page.revision} ${task}`;
}

/** An unchanged saved page lacks only its thumbnail, which must not delay a save. */
function sortByUrgency(pages: DraftPage[]): DraftPage[] {
	const deferredPages = pages.filter(
		(page, index) => page.origin === "document" && isReadyToSave(page, index),
	);
	return [...pages.filter((page) => !deferredPages.includes(page)), ...deferredPages];
}

/**
 * Keeps the images of the open draft current. One worker serves the page under review and another
 * renders the remaining pages at full size, so at most two photos are decoded at a time.
 */
export class RenderQueue {
	private draftId: string | null = null;
	private reviewedPageId: string | null = null;
	private readonly runningJobKeys = new Set<string>();
	private readonly workers: Worker[] = [
		{
			mutex: new Mutex(),
			listJobs: (pages) =>
				pages
					.filter(({ id }) => id === this.reviewedPageId)
					.flatMap((page) => listNextJob(page, "preview")),
		},
		{
			mutex: new Mutex(),
			listJobs: (pages) =>
				sortByUrgency(pages)
					.filter(({ id }) => id !== this.reviewedPageId)
					.flatMap((page) => listNextJob(page, "full")),
		},
	];

	constructor(
		private readonly drafts: DraftRepository,
		private readonly processor: PageProcessor,
	) {
		drafts.store.subscribe(() => this.startWorkers());
	}

	/** Selects the draft to render, and retries its failed pages. */
	openDraft(draftId: string): void {
		this.draftId = draftId;
		this.drafts.updateDraft(draftId, ({ pages }) => ({
			pages: pages.map((page) => (page.hasFailed ? { ...page, hasFailed: false } : page)),
		}));
	}

	/**
	 * Renders a preview of the page after each edit, and defers its full-size image until the
	 * returned function ends the review.
	 */
	startReview(pageId: string): () => void {
		this.reviewedPageId = pageId;
		this.startWorkers();
		return () => {
			if (this.reviewedPageId === pageId) this.reviewedPageId = null;
			this.startWorkers();
		};
	}

	/** Resolves when `isDone` returns true after a change of the drafts, or when no job is left. */
	waitUntil(isDone: () => boolean): Promise<void> {
		if (isDone()) return Promise.resolve();
		return new Promise((resolve) => {
			const unsubscribe = this.drafts.store.subscribe(() => isDone() && finish());
			function finish(): void {
				unsubscribe();
				resolve();
			}
			void this.waitForIdle().then(finish);
		});
	}

	async waitForIdle(): Promise<void> {
		while (this.workers.some(({ mutex }) => mutex.isLocked())) {
			await Promise.all(this.workers.map(({ mutex }) => mutex.waitForUnlock()));
		}
	}

	/** Resolves when the running jobs have ended. */
	stop(): Promise<void> {
		this.draftId = null;
		return this.waitForIdle();
	}

	private startWorkers(): void {
		for (const worker of this.workers) {
			// A job rejects only when the store cannot persist its result; the next change restarts it.
			worker.mutex.runExclusive(() => this.runNextJob(worker)).catch(() => undefined);
		}
	}

	/** Each job ends with a change of the drafts, which starts the workers again. */
	private async runNextJob({ listJobs }: Worker): Promise<void> {
		const draft = this.draftId === null ? undefined : this.drafts.getDraft(this.draftId);
		if (!draft) return;
		const job = listJobs(draft.pages).find((job) => !this.runningJobKeys.has(getJobKey(job)));
		if (!job) return;
		this.runningJobKeys.add(getJobKey(job));
		try {
			await this.processor.runTask(draft.id, job.page, job.task);
		} finally {
			this.runningJobKeys.delete(getJobKey(job));
		}
	}
}
