import { Mutex } from "async-mutex";
import { assertFreeSpace } from "@/services/library/freeSpace";
import type { DocumentWithPages, Page, StoredFile } from "@/services/library/types";
import { AppError } from "@/utils/AppError";
import { mapConcurrently } from "@/utils/mapConcurrently";
import type { DraftRepository } from "./DraftRepository";
import { PHOTO_CONVERSION } from "./draftFiles";
import {
	createDraft,
	createPage,
	hasUnsavedPages,
	IDENTITY_EDIT,
	isSavedPageCopy,
} from "./draftPages";
import type { DraftPage, PageImage, ScanContext } from "./types";

/** Creates the drafts that edit saved documents, and ends them with their documents. */
export class DocumentEdits {
	// `convertImage` decodes at full size.
	private readonly conversionMutex = new Mutex();

	constructor(
		private readonly context: ScanContext,
		private readonly drafts: DraftRepository,
		private readonly draftMutex: Mutex,
	) {
		context.library.subscribe(({ purgedDocumentIds }) => this.deleteCopies(purgedDocumentIds));
	}

	/** Copies a document into a draft with the same id, unless such a draft has unsaved changes. */
	createEditDraft(documentId: string): Promise<{ isResumed: boolean }> {
		const { queries, files } = this.context.library;
		return this.draftMutex.runExclusive(async () => {
			const existingDraft = this.drafts.getDraft(documentId);
			if (existingDraft && hasUnsavedPages(existingDraft)) return { isResumed: true };
			this.drafts.deleteDraft(documentId);
			await files.runWithLease(async () => {
				const document = await queries.getDocument(documentId);
				if (!document) {
					throw new AppError("library.errors.documentNotFound", `No document has id ${documentId}`);
				}
				const { id, name, categoryId, folderId, documentDate, sizeBytes } = document;
				await assertFreeSpace(this.context.device.fileSystem, sizeBytes);
				this.drafts.addDraft({
					id,
					name,
					location: { categoryId, folderId },
					documentDate,
					isEdit: true,
					basePageIds: document.pages.map((page) => page.id),
					hasChanges: false,
					pages: await this.copySavedPages(document, document.pages),
				});
			});
			return { isResumed: false };
		});
	}

	/** Returns a new copy of a saved page, or undefined when the document no longer has that page. */
	copySavedPageAgain(documentId: string, pageId: string): Promise<DraftPage | undefined> {
		const { queries, files } = this.context.library;
		return files.runWithLease(async () => {
			const document = await queries.getDocument(documentId);
			if (!document) return undefined;
			const pages = document.pages.filter(({ id }) => id === pageId);
			return (await this.copySavedPages(document, pages)).at(0);
		});
	}

	/** Pages that were scanned during an edit were never in its document, so they stay as a scan. */
	private deleteCopies(documentIds: string[]): void {
		for (const draft of this.drafts.listDrafts()) {
			if (!draft.isEdit || !documentIds.includes(draft.id)) continue;
			const pages = draft.pages.filter((page) => !isSavedPageCopy(page));
			const newDraft = createDraft(this.context.device.createUuid(), draft.location);
			if (pages.length > 0) this.drafts.addDraft({ ...newDraft, hasChanges: true, pages });
			this.drafts.deleteDraft(draft.id);
		}
	}

	/**
	 * A page whose file is missing or damaged becomes a page that fails to render, which the user can
	 * remove. A copy would get a new checksum when it is saved, and then count as intact.
	 */
	private async copySavedPages(document: DocumentWithPages, pages: Page[]): Promise<DraftPage[]> {
		const storedFiles = await this.context.library.queries.listStoredFiles(document.id);
		return mapConcurrently(pages, (page) => {
			const isScan = document.source === "scan" && page.mimeType === "image/jpeg";
			const origin = isScan ? "document" : "import";
			const storedFile = storedFiles.find(({ path }) => path === page.filePath);
			return this.drafts.createFile(origin, async (photoPath) => {
				const fields = { id: page.id, origin, photoPath, edit: IDENTITY_EDIT } as const;
				if (!storedFile || !(await this.isStoredFileIntact(storedFile))) return createPage(fields);
				const full = await this.copyImage(page, storedFile, photoPath);
				const { width, height, sizeBytes, sha256 } = full;
				return createPage({
					...fields,
					photoChecksum: { sizeBytes, sha256 },
					analysis: isScan ? { width, height, corners: null } : null,
					images: { full },
				});
			});
		});
	}

	/** A read error may be transient, so it fails the edit instead of marking the page. */
	private async isStoredFileIntact({ path, sha256 }: StoredFile): Promise<boolean> {
		const { fileSystem } = this.context.device;
		if ((await fileSystem.getFileSize(path)) === null) return false;
		return (await fileSystem.hashFile(path, "sha256")) === sha256;
	}

	/** Converts a picture that Skia may not decode, or that is too large to render. */
	private async copyImage(
		{ filePath, mimeType, width, height }: Page,
		{ sizeBytes, sha256 }: StoredFile,
		path: string,
	): Promise<PageImage> {
		const { fileSystem, convertImage } = this.context.device;
		const pixelCount = width * height;
		if (
			mimeType === "image/jpeg" &&
			pixelCount > 0 &&
			pixelCount <= PHOTO_CONVERSION.maxPixelCount
		) {
			await fileSystem.copyFile(filePath, path);
			return { path, width, height, sizeBytes, sha256, revision: 0 };
		}
		const size = await this.conversionMutex.runExclusive(() =>
			convertImage({ ...PHOTO_CONVERSION, sourcePath: filePath, targetPath: path }),
		);
		const checksum = await this.drafts.computeChecksum(path);
		return { path, width: size.width, height: size.height, ...checksum, revision: 0 };
	}
}
