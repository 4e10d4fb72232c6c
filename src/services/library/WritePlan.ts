import { AppError } from "@/utils/AppError";
import { createFileName, type FileRole } from "./fileNames";
import type { MimeType } from "./mimeTypes";
import type { UnverifiedFile } from "./retainedSources";
import type {
	Document,
	DocumentContent,
	DocumentRows,
	ExistingPage,
	NewPage,
	Page,
	StoredFile,
} from "./types";

export interface FileCopy extends UnverifiedFile {
	documentId: string;
	/** The row of the source, if that is a stored file. */
	sourceRow?: StoredFile;
}

type CopySource = Omit<FileCopy, "path" | "documentId">;

/** Decides for each page of a change whether it keeps a stored file or needs a copy. */
export class WritePlan {
	readonly pages: Page[] = [];
	readonly keptFiles: StoredFile[] = [];
	readonly copies: FileCopy[] = [];
	readonly thumbnailPaths = new Map<string, string>();
	private readonly existingDocuments: Map<string, Document>;
	private readonly existingPages: Map<string, Page>;
	private readonly existingFiles: Map<string, StoredFile>;
	private readonly releasedPaths: Set<string>;

	/**
	 * @param existingRows The documents that the change replaces, deletes or takes pages from.
	 * @param releasedFiles The files of those that it replaces or deletes.
	 */
	constructor(
		existingRows: DocumentRows,
		releasedFiles: StoredFile[],
		private readonly directory: string,
		private readonly createUuid: () => string,
	) {
		this.existingDocuments = new Map(existingRows.documents.map((row) => [row.id, row]));
		this.existingPages = new Map(existingRows.pages.map((row) => [row.id, row]));
		this.existingFiles = new Map(existingRows.files.map((row) => [row.path, row]));
		this.releasedPaths = new Set(releasedFiles.map(({ path }) => path));
	}

	addContent(documentId: string, content: DocumentContent): void {
		if (content.pages.length === 0) throw new Error(`Document ${documentId} has no pages`);
		for (const [index, page] of content.pages.entries()) {
			if ("pageId" in page) this.addExistingPage(documentId, index, page);
			else this.addNewPage(documentId, index, page);
		}
		const thumbnailPath = this.addThumbnail(documentId, content);
		if (thumbnailPath) this.thumbnailPaths.set(documentId, thumbnailPath);
	}

	private addNewPage(documentId: string, index: number, page: NewPage): void {
		const { sourcePath, fallback, mimeType, width, height } = page;
		// A new PDF holds the pages of the documents that the change replaces or deletes.
		const originalPaths = mimeType === "application/pdf" ? [...this.releasedPaths] : [];
		const source = { sourcePath, fallback, originalPaths };
		const filePath = this.addCopy(documentId, index, mimeType, source);
		this.pages.push({
			id: this.createUuid(),
			documentId,
			index,
			filePath,
			mimeType,
			width,
			height,
		});
	}

	private addExistingPage(documentId: string, index: number, { pageId }: ExistingPage): void {
		const page = this.getExistingPage(pageId);
		const filePath = this.addStoredFile(documentId, index, page.mimeType, page.filePath);
		const id = filePath === page.filePath ? page.id : this.createUuid();
		this.pages.push({ ...page, id, documentId, index, filePath });
	}

	private addThumbnail(documentId: string, content: DocumentContent): string | null {
		const {
			pages: [firstPage],
			thumbnailSourcePath: sourcePath,
		} = content;
		if (sourcePath)
			return this.addCopy(documentId, "thumbnail", "image/jpeg", { sourcePath, originalPaths: [] });
		if (!("pageId" in firstPage)) return null;
		const page = this.getExistingPage(firstPage.pageId);
		const path = this.existingDocuments.get(page.documentId)?.thumbnailPath;
		if (!path || page.index > 0) return null;
		return this.addStoredFile(documentId, "thumbnail", "image/jpeg", path);
	}

	private addStoredFile(
		documentId: string,
		role: FileRole,
		mimeType: MimeType,
		path: string,
	): string {
		const sourceRow = this.existingFiles.get(path);
		if (sourceRow && this.releasedPaths.delete(path)) {
			this.keptFiles.push({ ...sourceRow, documentId });
			return path;
		}
		const sourcePath = `${this.directory}/${path}`;
		return this.addCopy(documentId, role, mimeType, {
			sourcePath,
			sourceRow,
			originalPaths: [path],
		});
	}

	private addCopy(
		documentId: string,
		role: FileRole,
		mimeType: MimeType,
		source: CopySource,
	): string {
		const path = createFileName(documentId, role, mimeType, this.createUuid());
		this.copies.push({ ...source, path, documentId });
		return path;
	}

	private getExistingPage(pageId: string): Page {
		const page = this.existingPages.get(pageId);
		if (!page) throw new AppError("library.errors.documentNotFound", `No page has id ${pageId}`);
		return page;
	}
}
