import { Mutex } from "async-mutex";
import type { DocumentLocation } from "@/services/library/types";
import { DraftEditor } from "./DraftEditor";
import { DraftRepository } from "./DraftRepository";
import { DraftSaver } from "./DraftSaver";
import { createDraft, hasUnsavedPages, isSavedAs } from "./draftPages";
import { PageCapture } from "./PageCapture";
import { PageProcessor } from "./PageProcessor";
import { RenderQueue } from "./RenderQueue";
import type { Draft, ScanContext } from "./types";

/** Takes pages from their capture to the library, through drafts that survive a crash. */
export class ScanService {
	readonly drafts: DraftRepository;
	readonly capture: PageCapture;
	readonly editor: DraftEditor;
	readonly processor: PageProcessor;
	readonly renderQueue: RenderQueue;
	readonly saver: DraftSaver;
	/** The drafts that this process has opened. The cleanup after launch skips them. */
	private readonly openedDraftIds = new Set<string>();
	// A page that arrived during a save would be deleted with the saved draft.
	private readonly draftMutex = new Mutex();

	constructor(private readonly context: ScanContext) {
		this.drafts = new DraftRepository(context.device);
		this.capture = new PageCapture(context, this.drafts, this.draftMutex);
		this.editor = new DraftEditor(this.drafts, context.preferences);
		this.processor = new PageProcessor(context, this.drafts);
		this.renderQueue = new RenderQueue(this.drafts, this.processor);
		this.saver = new DraftSaver(context, this.drafts, this.renderQueue, this.draftMutex);
	}

	/** Creates and opens an empty draft, and returns its id. */
	startDraft(location: DocumentLocation | null): string {
		const draft = createDraft(this.context.device.createUuid(), location);
		this.drafts.addDraft(draft);
		this.openDraft(draft.id);
		return draft.id;
	}

	/** Opens a draft of the pages of a saved scan. The id of the draft is `documentId`. */
	async startEditDraft(documentId: string): Promise<void> {
		this.openDraft(documentId);
		await this.saver.createEditDraft(documentId);
	}

	/** Renders the pages of the draft in the background, including those that have failed. */
	openDraft(draftId: string): void {
		this.openedDraftIds.add(draftId);
		this.renderQueue.openDraft(draftId);
	}

	/** Deletes the draft unless it has unsaved pages. */
	closeDraft(draftId: string): void {
		const draft = this.drafts.getDraft(draftId);
		if (draft && !hasUnsavedPages(draft)) this.drafts.deleteDraft(draftId);
	}

	async cleanUpAfterLaunch(): Promise<void> {
		for (const draft of this.drafts.listDrafts()) {
			const isObsolete = !hasUnsavedPages(draft) || (await this.isSaved(draft));
			if (isObsolete && !this.openedDraftIds.has(draft.id)) this.drafts.deleteDraft(draft.id);
		}
		// Once a scan has started, a captured file may be one that is about to be added to it.
		if (this.openedDraftIds.size === 0) {
			await this.context.device.clearCameraCache();
			await this.capture.recoverScannerPages();
		}
		await this.drafts.sweepOrphans();
	}

	/** Stops capturing and rendering, and deletes the drafts and all captured files. */
	async stopForReset(): Promise<void> {
		const { systemScanner, deleteCapturedFile, clearCameraCache } = this.context.device;
		this.capture.cancelForReset();
		// A running save holds the mutex until rendering ends, and a queued save restarts rendering.
		await this.renderQueue.stopRendering();
		await this.draftMutex.runExclusive(async () => {
			await this.renderQueue.stopRendering();
			await this.drafts.deleteAllData();
		});
		await clearCameraCache();
		for (const uri of (await systemScanner?.listOutputFiles()) ?? []) {
			await deleteCapturedFile(uri);
		}
	}

	/** Whether the process ended between the commit of the draft's document and its deletion. */
	private async isSaved(draft: Draft): Promise<boolean> {
		if (draft.isEdit) return false;
		const document = await this.context.library.queries.getDocument(draft.id);
		return document !== null && isSavedAs(draft, document);
	}
}
