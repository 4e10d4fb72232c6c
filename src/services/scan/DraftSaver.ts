import type { Mutex } from "async-mutex";
import { assertFreeSpace } from "@/services/library/freeSpace";
import type { DocumentChanges, DocumentWithPages, NewDocument } from "@/services/library/types";
import { MEGABYTE, MIN_FREE_BYTES } from "@/utils/limits";
import type { DraftRepair } from "./DraftRepair";
import type { DraftRepository } from "./DraftRepository";
import { DraftSignals } from "./DraftSignals";
import { assertPagesFinished, findUnfinishedPage, getDocumentContent } from "./documentContent";
import { getSizeBytes, hasUnsavedPages, listFullImages, splitIntoDocuments } from "./draftPages";
import type { RenderQueue } from "./RenderQueue";
import type {
	DocumentDetails,
	Draft,
	DraftPage,
	PageImage,
	SaveResult,
	ScanContext,
} from "./types";

/** An upper estimate for the images of a page and their copies in the library. */
const UNRENDERED_PAGE_BYTES = 2 * MEGABYTE;

/** Returns the pages of each document. */
type SplitPages = (pages: DraftPage[]) => DraftPage[][];

const keepTogether: SplitPages = (pages) => [pages];

function createScan(id: string, pages: DraftPage[], details: DocumentDetails): NewDocument {
	const content = getDocumentContent(pages);
	return { ...content, ...details, id, source: "scan", kind: "images", pageCount: pages.length };
}

/** Whether a restore has given `document` pages that `draft` did not start from. */
function hasConflictingPages({ pages }: DocumentWithPages, { basePageIds }: Draft): boolean {
	return basePageIds !== undefined && pages.some(({ id }) => !basePageIds.includes(id));
}

/** Moves drafts into the library. A failed or cancelled save keeps the draft. */
export class DraftSaver {
	private readonly signals = new DraftSignals();

	constructor(
		private readonly context: ScanContext,
		private readonly drafts: DraftRepository,
		private readonly renderQueue: RenderQueue,
		private readonly repair: DraftRepair,
		private readonly draftMutex: Mutex,
	) {}

	/**
	 * Adds the draft to the library, or replaces the pages of its document if that exists. An edit
	 * that conflicts with a restore becomes a new document beside the restored one.
	 */
	saveDraft(draftId: string, details: DocumentDetails): Promise<SaveResult> {
		const { library, device } = this.context;
		return this.runSave(draftId, keepTogether, async (draft) => {
			const document = await library.queries.getDocument(draftId);
			if (!document) return { additions: [createScan(draftId, draft.pages, details)] };
			if (hasConflictingPages(document, draft)) {
				const { name, categoryId, folderId, documentDate } = document;
				const copyDetails = { name, location: { categoryId, folderId }, documentDate };
				return { additions: [createScan(device.createUuid(), draft.pages, copyDetails)] };
			}
			const savedPageIds = document.pages.map(({ id }) => id);
			return { replacements: [{ id: draftId, ...getDocumentContent(draft.pages, savedPageIds) }] };
		});
	}

	/**
	 * Adds all documents of `splitIntoDocuments` or none. Each has its entry of `details`, and the id
	 * of its first page, which makes a repeated save idempotent.
	 */
	saveSeparateDocuments(draftId: string, details: DocumentDetails[]): Promise<SaveResult> {
		return this.runSave(draftId, splitIntoDocuments, async (draft) => ({
			additions: splitIntoDocuments(draft.pages).map((pages, index) =>
				// A photo that was still being added has no entry.
				createScan(pages[0].id, pages, details[index] ?? { ...details[0], name: draft.name }),
			),
		}));
	}

	/** Stops the running save of the draft, unless it has reached its commit. */
	cancelSave(draftId: string): void {
		this.signals.abortDraft(draftId);
	}

	/** Returns the verified image of each page that is in `pageIds`, or none when `signal` aborts. */
	async renderPages(
		draftId: string,
		pageIds: string[],
		signal?: AbortSignal,
	): Promise<(PageImage & { pageId: string })[]> {
		const selectPages: SplitPages = (pages) => [pages.filter(({ id }) => pageIds.includes(id))];
		await this.finishRendering(draftId, selectPages, signal);
		if (signal?.aborted) return [];
		const [pages] = selectPages(this.listPages(draftId));
		assertPagesFinished([pages], pageIds);
		return listFullImages(pages).map((image, index) => ({ ...image, pageId: pages[index].id }));
	}

	/** Returns how much storage the user must free to save the draft, rounded up to a megabyte. */
	async getMissingBytes(draftId: string): Promise<number> {
		const pages = this.listPages(draftId);
		const unrenderedCount = pages.length - listFullImages(pages).length;
		const requiredBytes =
			MIN_FREE_BYTES + getSizeBytes(pages) + unrenderedCount * UNRENDERED_PAGE_BYTES;
		const missingBytes = requiredBytes - (await this.context.device.fileSystem.getFreeBytes());
		return Math.max(1, Math.ceil(missingBytes / MEGABYTE)) * MEGABYTE;
	}

	/** Does nothing when the draft has no unsaved pages. */
	private runSave(
		draftId: string,
		splitPages: SplitPages,
		getChanges: (draft: Draft) => Promise<DocumentChanges>,
	): Promise<SaveResult> {
		const { writer } = this.context.library;
		const signal = this.signals.getSignal(draftId);
		return this.draftMutex.runExclusive(async () => {
			try {
				await this.finishRendering(draftId, splitPages, signal);
				if (signal.aborted) return "cancelled";
				const draft = this.drafts.getDraft(draftId);
				if (!draft || !hasUnsavedPages(draft)) return "saved";
				assertPagesFinished(
					splitPages(draft.pages),
					draft.pages.map(({ id }) => id),
				);
				const changes = await getChanges(draft);
				(await writer.applyChanges(changes, { signal, adoptSources: true })).finalize();
			} catch (error) {
				if (signal.aborted) return "cancelled";
				throw error;
			}
			this.drafts.deleteDraft(draftId);
			return "saved";
		});
	}

	/** Resolves when each page is finished or has failed again, or when `signal` aborts. */
	private async finishRendering(
		draftId: string,
		splitPages: SplitPages,
		signal: AbortSignal | undefined,
	): Promise<void> {
		const isFinished = (): boolean => !findUnfinishedPage(splitPages(this.listPages(draftId)));
		await this.repair.repairDraft(draftId);
		if (isFinished()) return;
		await assertFreeSpace(this.context.device.fileSystem);
		if (signal?.aborted) return;
		this.renderQueue.openDraft(draftId);
		await this.renderQueue.waitUntil(isFinished, signal);
	}

	private listPages(draftId: string): DraftPage[] {
		return this.drafts.getDraft(draftId)?.pages ?? [];
	}
}
