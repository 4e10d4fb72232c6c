import { Mutex } from "async-mutex";
import type { DraftRepository } from "./DraftRepository";
import type { PageProcessor } from "./PageProcessor";
import { getJobKey, listJobs } from "./renderJobs";
import type { DraftPage } from "./types";

interface Worker {
	mutex: Mutex;
	rendersPage(page: DraftPage): boolean;
}

/**
 * Keeps the images of the open draft current. One worker is reserved for the page on screen and
 * another takes the other pages in turn, so at most two photos are decoded at a time.
 */
export class RenderQueue {
	private draftId: string | null = null;
	private visiblePage: { pageId: string } | null = null;
	private readonly runningJobKeys = new Set<string>();
	private readonly workers: Worker[] = [
		{ mutex: new Mutex(), rendersPage: ({ id }) => id === this.visiblePage?.pageId },
		{ mutex: new Mutex(), rendersPage: ({ id }) => id !== this.visiblePage?.pageId },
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

	/** Gives the page its own worker until the returned function is called. */
	showPage(pageId: string): () => void {
		// The next screen can show the same page before this one ends, so each call has an identity.
		const visiblePage = { pageId };
		this.visiblePage = visiblePage;
		this.startWorkers();
		return () => {
			if (this.visiblePage === visiblePage) this.visiblePage = null;
			this.startWorkers();
		};
	}

	/** Resolves when a change makes `isDone` true, when no job is left, or when `signal` aborts. */
	waitUntil(isDone: () => boolean, signal: AbortSignal | undefined): Promise<void> {
		return new Promise((resolve) => {
			const unsubscribe = this.drafts.store.subscribe(() => isDone() && endWait());
			function endWait(): void {
				unsubscribe();
				signal?.removeEventListener("abort", endWait);
				resolve();
			}
			signal?.addEventListener("abort", endWait);
			void this.waitForIdle().then(endWait);
		});
	}

	async waitForIdle(): Promise<void> {
		while (this.workers.some(({ mutex }) => mutex.isLocked())) {
			await Promise.all(this.workers.map(({ mutex }) => mutex.waitForUnlock()));
		}
	}

	/** Resolves when the running jobs have ended. */
	stopRendering(): Promise<void> {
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
	private async runNextJob({ rendersPage }: Worker): Promise<void> {
		const draft = this.draftId === null ? undefined : this.drafts.getDraft(this.draftId);
		if (!draft) return;
		const job = listJobs(draft.pages).find(
			(job) => rendersPage(job.page) && !this.runningJobKeys.has(getJobKey(job)),
		);
		if (!job) return;
		this.runningJobKeys.add(getJobKey(job));
		try {
			await this.processor.runTask(draft.id, job.page, job.task);
		} finally {
			this.runningJobKeys.delete(getJobKey(job));
		}
	}
}
