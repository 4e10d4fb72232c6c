import type { MimeType } from "./mimeTypes";
import type { PredefinedKey } from "./predefinedCategories";

// Timestamps are milliseconds since the Unix epoch.

export interface Category {
	id: string;
	name: string;
	icon: string;
	/** Identifies a predefined category; null for one that the user created. */
	predefinedKey: PredefinedKey | null;
	sortOrder: number;
	createdAt: number;
}

export interface CategorySummary extends Category {
	folderCount: number;
	documentCount: number;
	sizeBytes: number;
}

export interface Folder {
	id: string;
	categoryId: string;
	name: string;
	createdAt: number;
}

export interface FolderSummary extends Folder {
	documentCount: number;
}

export interface DocumentLocation {
	categoryId: string;
	/** Null for a document that is directly in its category. */
	folderId: string | null;
}

export interface Document extends DocumentLocation {
	id: string;
	name: string;
	source: "scan" | "import";
	kind: "pdf" | "images";
	/** 0 while unknown, as for a password-protected PDF that has not been opened. */
	pageCount: number;
	/** Total size of the page files. */
	sizeBytes: number;
	thumbnailPath: string | null;
	/** `yyyy-MM-dd`: the day on which the document was added, unless the user set another. */
	documentDate: string;
	createdAt: number;
	/** When the pages last changed. */
	updatedAt: number;
}

/** One image, or one whole PDF. `width` and `height` are upright pixels, or 0 when unknown. */
export interface Page {
	id: string;
	documentId: string;
	index: number;
	filePath: string;
	mimeType: MimeType;
	width: number;
	height: number;
}

export interface DocumentWithPages extends Document {
	pages: Page[];
}

/** A page file or a thumbnail. `path` is relative to the library directory. */
export interface StoredFile {
	path: string;
	documentId: string;
	sizeBytes: number;
	sha256: string;
	/** Unsigned. Null until it is computed after the save. */
	crc32: number | null;
}

/** Documents with their pages and files. Every path is relative to the library directory. */
export interface DocumentRows {
	documents: Document[];
	pages: Page[];
	files: StoredFile[];
}

export interface PageSource extends Pick<Page, "mimeType" | "width" | "height"> {
	/** `FileSystem` path of the file to copy into the library. */
	sourcePath: string;
}

export interface NewPage extends PageSource {
	/** The photo, or the PDF before an edit. It is used if the page and its source are damaged. */
	fallback?: PageSource;
}

/**
 * A page of any document. It keeps its id and file when that document is replaced or deleted by the
 * same change. Otherwise it is copied, with its recorded checksums.
 */
export interface ExistingPage {
	pageId: string;
}

export interface DocumentContent {
	pages: (NewPage | ExistingPage)[];
	/**
	 * `FileSystem` path of a small JPEG to copy into the library. When it is null and the first page
	 * is the first page of an existing document, the thumbnail of that document is used.
	 */
	thumbnailSourcePath: string | null;
}

export interface NewDocument
	extends DocumentContent,
		Pick<Document, "id" | "name" | "source" | "kind" | "pageCount"> {
	location: DocumentLocation;
	/** Defaults to the current day. */
	documentDate?: string;
}

export interface PageReplacement extends DocumentContent {
	id: string;
	/** Defaults to the length of `pages`, which is wrong for a PDF. */
	pageCount?: number;
}

export interface DocumentChanges {
	/** A document whose id exists is skipped, so a repeated save is safe. */
	additions?: NewDocument[];
	replacements?: PageReplacement[];
	deletedIds?: string[];
}

export interface WriteOptions {
	/**
	 * After the commit, moves the source and fallback files into the library's keeping, until the
	 * copies are verified. A file of the library is never moved.
	 */
	adoptSources?: boolean;
	signal?: AbortSignal;
	onProgress?(copiedFileCount: number, totalFileCount: number): void;
}

/** The open offer to undo a change. The next launch finalizes an offer that was left open. */
export interface UndoHandle {
	undo(): Promise<void>;
	/** Ends the offer and deletes the files that the change removed. Does nothing after `undo`. */
	finalize(): void;
}

export interface DocumentSort {
	/** "date" is the modification date. */
	field: "name" | "date" | "documentDate";
	direction: "ascending" | "descending";
}

/** The first documents of a result, and the size of the whole result. */
export interface DocumentList {
	documents: Document[];
	totalCount: number;
}
