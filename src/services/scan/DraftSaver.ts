import type { Mutex } from "async-mutex";
import { assertFreeSpace } from "@/services/library/freeSpace";
import type {
	DocumentContent,
	DocumentLocation,
	DocumentWithPages,
	Page,
	StoredFile,
} from "@/services/library/types";
import { AppError } from "@/utils/AppError";
import { mapConcurrently } from "@/utils/mapConcurrently";
import type { DraftRepository } from "./DraftRepository";
import {
	createPage,
	hasUnsavedPages,
	IDENTITY_EDIT,
	isReadyToSave,
	isSavedAs,
	listFullImages,
} from "./draftPages";
import type { RenderQueue } from "./RenderQueue";
import type { Draft, DraftPage, ScanContext } from "./types";

export interface DocumentDetails {
	name: string;
	location: DocumentLocation;
}

function getDocumentContent(pages: DraftPage[]): DocumentContent {
	const failedIndex = pages.findIndex((page, index) => !isReadyToSave(page, index));
	if (failedIndex >= 0) {
		throw new AppError("scan.errors.pageFailed", `The page at index ${failedIndex} has no image`, {
			values: { number: failedIndex + 1 },
		});
	}
	return {
		pages: listFullImages(pages).map(({ path, width, height }) => ({
			sourcePath: path,
			mimeType: "image/jpeg",
			width,
			height,
		})),
		thumbnailSourcePath: pages[0].images.thumbnail?.path ?? null,
	};
}

/** Whether a restore has given `document` pages that `draft` did not start from. */
function hasConflictingPages(document: DocumentWithPages, draft: Draft): boolean {
	const { basePageIds } = draft;
	if (!basePageIds || isSavedAs(draft, document)) return false;
	return document.pages.some(({ id }) => !basePageIds.includes(id));
}

/** Copies pages between the drafts and the library. */
export class DraftSaver {
	constructor(
		private readonly context: ScanContext,
		private readonly drafts: DraftRepository,
		private readonly renderQueue: RenderQueue,
		private readonly draftMutex: Mutex,
	) {}

	/**
	 * Adds the draft to the library, or replaces the pages of its document if that exists, and then
	 * deletes the draft. A failure keeps the draft. Does nothing when it has no unsaved pages.
	 * An edit that conflicts with a restore becomes a new document beside the restored one.
	 */
	saveDraft(draftId: string, details: DocumentDetails): Promise<void> {
		const { library, device } = this.context;
		return this.draftMutex.runExclusive(async () => {
			await this.finishRendering(draftId);
			const draft = this.drafts.getDraft(draftId);
			if (!draft || !hasUnsavedPages(draft)) return;

			const content = getDocumentContent(draft.pages);
			const document = await library.queries.getDocument(draftId);
			if (!document) {
				await this.addScan(draftId, content, details);
			} else if (hasConflictingPages(document, draft)) {
				const { name, categoryId, folderId } = document;
				const location = { categoryId, folderId };
				await this.addScan(device.createUuid(), content, { name, location });
			} else {
				await library.writer.replacePages(draftId, content);
			}
			this.drafts.deleteDraft(draftId);
		});
	}

	/** Copies a saved scan into a draft with the same id, unless it has unsaved changes already. */
	createEditDraft(documentId: string): Promise<void> {
		const { queries, files } = this.context.library;
		return this.draftMutex.runExclusive(async () => {
			const existingDraft = this.drafts.getDraft(documentId);
			if (existingDraft && hasUnsavedPages(existingDraft)) return;
			this.drafts.deleteDraft(documentId);
			await files.runWithLease(async () => {
				const document = await queries.getDocument(documentId);
				if (!document) {
					throw new AppError("library.errors.documentNotFound", `No document has id ${documentId}`);
				}
				const { id, name, categoryId, folderId, sizeBytes } = document;
				await assertFreeSpace(this.context.device.fileSystem, sizeBytes);
				const storedFiles = await queries.listStoredFiles(id);
				const pages = await mapConcurrently(document.pages, (page) =>
					this.copySavedPage(page, storedFiles),
				);
				this.drafts.addDraft({
					id,
					name,
					location: { categoryId, folderId },
					isEdit: true,
					basePageIds: document.pages.map((page) => page.id),
					hasChanges: false,
					pages,
				});
			});
		});
	}

	private addScan(id: string, content: DocumentContent, details: DocumentDetails): Promise<void> {
		return this.context.library.writer.addDocument({
			...content,
			...details,
			id,
			source: "scan",
			kind: "images",
			pageCount: content.pages.length,
		});
	}

	/** Resolves when each page of the draft is ready to save or has failed again. */
	private async finishRendering(draftId: string): Promise<void> {
		const getPages = (): DraftPage[] => this.drafts.getDraft(draftId)?.pages ?? [];
		if (getPages().every(isReadyToSave)) return;
		await assertFreeSpace(this.context.device.fileSystem);
		this.renderQueue.openDraft(draftId);
		await this.renderQueue.waitUntil(() =>
			getPages().every((page, index) => page.hasFailed || isReadyToSave(page, index)),
		);
	}

	/**
	 * A page whose file is missing or damaged becomes a page that fails to render, which the user can
	 * remove. A copy would get a new checksum when it is saved, and then count as intact.
	 */
	private copySavedPage(
		{ filePath, width, height }: Page,
		storedFiles: StoredFile[],
	): Promise<DraftPage> {
		const { fileSystem, createUuid } = this.context.device;
		return this.drafts.createFile("document", async (path) => {
			const expectedSha256 = storedFiles.find((file) => file.path === filePath)?.sha256;
			const sizeBytes = await fileSystem.getFileSize(filePath);
			// A read error may be transient, so it fails the edit instead of marking the page.
			const isIntact =
				sizeBytes !== null && (await fileSystem.hashFile(filePath, "sha256")) === expectedSha256;
			if (isIntact) await fileSystem.copyFile(filePath, path);
			return createPage({
				id: createUuid(),
				origin: "document",
				photoPath: path,
				edit: IDENTITY_EDIT,
				analysis: { width, height, corners: null },
				images: isIntact ? { full: { path, width, height, sizeBytes, revision: 0 } } : {},
			});
		});
	}
}
