import type { Mutex } from "async-mutex";
import { AppError } from "@/utils/AppError";
import type { DraftRepository } from "./DraftRepository";
import { createDraft, createPage, IDENTITY_EDIT, isDraftFull } from "./draftPages";
import type { AddedPages, DraftPhoto, ScanContext } from "./types";

interface PhotoSources {
	origin: DraftPhoto["origin"];
	uris: string[];
	/** Drops the photos that no draft holds yet. */
	signal: AbortSignal;
	/** Copies the image at `uri` into a draft file, and returns the path of that file. */
	storePhoto(uri: string): Promise<string>;
	onProcessed(uri: string, outcome: "added" | "cancelled" | "failed"): unknown;
}

type PhotoFile = Pick<DraftPhoto, "origin" | "photoPath" | "photoChecksum">;

/** Turns captured photos into pages, or into the sides of cards. */
export class PageAppender {
	constructor(
		private readonly context: ScanContext,
		private readonly drafts: DraftRepository,
		private readonly draftMutex: Mutex,
	) {}

	/** A draft that is full or has been saved is continued in a new one. */
	appendPhotos(draftId: string, sources: PhotoSources): Promise<AddedPages> {
		const isCard = this.context.preferences.getState().scanMode === "card";
		return this.draftMutex.runExclusive(async () => {
			const pageIds = new Set<string>();
			const overflowPageIds = new Set<string>();
			const errors: unknown[] = [];
			let targetDraftId = draftId;
			for (const uri of sources.uris) {
				let file: PhotoFile | null;
				try {
					file = await this.storeFile(uri, sources);
				} catch (error) {
					if (!(error instanceof AppError)) this.context.reportError(error);
					errors.push(error);
					await sources.onProcessed(uri, "failed");
					continue;
				}
				if (file) {
					const target = this.appendFile(targetDraftId, file, isCard);
					targetDraftId = target.draftId;
					(targetDraftId === draftId ? pageIds : overflowPageIds).add(target.pageId);
				}
				await sources.onProcessed(uri, file ? "added" : "cancelled");
			}
			return { pageIds: [...pageIds], overflowCount: overflowPageIds.size, errors };
		});
	}

	/** Returns null when `signal` has aborted. */
	private async storeFile(
		uri: string,
		{ origin, signal, storePhoto }: PhotoSources,
	): Promise<PhotoFile | null> {
		if (signal.aborted) return null;
		const photoPath = await storePhoto(uri);
		const photoChecksum = await this.drafts.computeChecksum(photoPath);
		if (!signal.aborted) return { origin, photoPath, photoChecksum };
		this.drafts.deleteUnreferencedFiles([photoPath]);
		return null;
	}

	private appendFile(
		draftId: string,
		file: PhotoFile,
		isCard: boolean,
	): { draftId: string; pageId: string } {
		const { device, preferences } = this.context;
		const draft = this.drafts.getDraft(draftId);
		const lastPage = draft?.pages.at(-1);
		if (isCard && lastPage?.isAwaitingBack) {
			this.setCardBack(draftId, lastPage.id, file);
			return { draftId, pageId: lastPage.id };
		}

		const edit = { ...IDENTITY_EDIT, look: draft?.look ?? preferences.getState().pageLook };
		const pageId = device.createUuid();
		const page = createPage({ ...file, id: pageId, edit, isCard, isAwaitingBack: isCard });
		if (draft && !isDraftFull(draft)) {
			this.drafts.changePages(draftId, (pages) => [...pages, page]);
			return { draftId, pageId };
		}
		const nextDraft = createDraft(device.createUuid(), draft?.location ?? null);
		this.drafts.addDraft({ ...nextDraft, look: draft?.look, hasChanges: true, pages: [page] });
		return { draftId: nextDraft.id, pageId };
	}

	private setCardBack(draftId: string, pageId: string, file: PhotoFile): void {
		this.drafts.updatePage(draftId, pageId, (page) => ({
			...page,
			cardBack: { ...file, analysis: null, edit: { ...IDENTITY_EDIT, look: page.edit.look } },
			isAwaitingBack: false,
			revision: page.revision + 1,
			hasFailed: false,
		}));
	}
}
