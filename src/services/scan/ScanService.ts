import { Mutex } from "async-mutex";
import type { DocumentLocation } from "@/services/library/types";
import { DocumentEdits } from "./DocumentEdits";
import { DraftEditor } from "./DraftEditor";
import { DraftRepair } from "./DraftRepair";
import { DraftRepository } from "./DraftRepository";
import { DraftSaver } from "./DraftSaver";
import { createDraft, hasUnsavedPages, isSavedAs } from "./draftPages";
import { PageAppender } from "./PageAppender";
import { PageCapture } from "./PageCapture";
import { PageProcessor } from "./PageProcessor";
import { findRunningBatch } from "./PhotoBatches";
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
	private readonly edits: DocumentEdits;
	private readonly repair: DraftRepair;
	private hasOpenedDraft = false;
	// A page that arrived during a save would be deleted with the saved draft.
	private readonly draftMutex = new Mutex();

	constructor(private readonly context: ScanContext) {
		const { draftMutex } = this;
		const drafts = new DraftRepository(context.device);
		this.drafts = drafts;
		this.capture = new PageCapture(context, drafts, new PageAppender(context, drafts, draftMutex));
		this.editor = new DraftEditor(drafts);
		this.processor = new PageProcessor(context, drafts);
		this.renderQueue = new RenderQueue(drafts, this.processor);
		this.edits = new DocumentEdits(context, drafts, draftMutex);
		this.repair = new DraftRepair(drafts, this.edits);
		this.saver = new DraftSaver(context, drafts, this.renderQueue, this.repair, draftMutex);
	}

	/** Puts the drafts of an earlier process in order before Home offers to resume them. */
	async start(): Promise<void> {
		await this.drafts.recoverLostDrafts();
		this.capture.photoBatches.markInterruptedBatches();
		for (const draft of this.drafts.listDrafts()) {
			if (!hasUnsavedPages(draft) || (await this.isSaved(draft))) this.drafts.deleteDraft(draft.id);
		}
	}

	/** Creates and opens an empty draft, and returns its id. */
	startDraft(location: DocumentLocation | null): string {
		const draft = createDraft(this.context.device.createUuid(), location);
		this.drafts.addDraft(draft);
		this.openDraft(draft.id);
		return draft.id;
	}

	/** Opens a draft of the pages of a saved document. The id of the draft is `documentId`. */
	async startEditDraft(documentId: string): Promise<{ isResumed: boolean }> {
		const result = await this.edits.createEditDraft(documentId);
		this.resumeDraft(documentId);
		return result;
	}

	/** Repairs and renders the pages of the draft in the background, also those that have failed. */
	resumeDraft(draftId: string): void {
		this.openDraft(draftId);
		this.draftMutex
			.runExclusive(() => this.repair.repairDraft(draftId))
			.catch(this.context.reportError);
	}

	/** Also stops the draft's save and the photos that are being added to it. */
	discardDraft(draftId: string): void {
		this.capture.cancelCaptures(draftId);
		this.saver.cancelSave(draftId);
		this.drafts.deleteDraft(draftId);
	}

	/** Stops the draft's save. Deletes the draft unless it has unsaved pages or is receiving some. */
	closeDraft(draftId: string): void {
		this.saver.cancelSave(draftId);
		const draft = this.drafts.getDraft(draftId);
		if (!draft || hasUnsavedPages(draft)) return;
		const { batches } = this.capture.photoBatches.store.getState();
		if (!findRunningBatch(batches, draftId)) this.drafts.deleteDraft(draftId);
	}

	async cleanUpAfterLaunch(): Promise<void> {
		// Once a scan has started, a captured file may be one that is about to be added to it.
		if (!this.hasOpenedDraft) {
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

	private openDraft(draftId: string): void {
		this.hasOpenedDraft = true;
		this.renderQueue.openDraft(draftId);
	}

	/** Whether the process ended between the commit of the draft's documents and its deletion. */
	private async isSaved(draft: Draft): Promise<boolean> {
		const { queries } = this.context.library;
		const document = await queries.getDocument(draft.id);
		if (document) return isSavedAs(draft, document, await queries.listStoredFiles(draft.id));
		// A separate document has the id of its first page.
		return (await queries.getDocument(draft.pages[0].id)) !== null;
	}
}
