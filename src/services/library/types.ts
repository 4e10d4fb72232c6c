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
	createdAt: number;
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

export interface NewPage extends Pick<Page, "mimeType" | "width" | "height"> {
	/** `FileSystem` path of the file to copy into the library. */
	sourcePath: string;
}

export interface DocumentContent {
	pages: NewPage[];
	/** `FileSystem` path of a small JPEG to copy into the library. */
	thumbnailSourcePath: string | null;
}

export interface NewDocument
	extends DocumentContent,
		Pick<Document, "id" | "name" | "source" | "kind" | "pageCount"> {
	location: DocumentLocation;
}

export interface DocumentSort {
	field: "name" | "date";
	direction: "ascending" | "descending";
}

/** The first documents of a result, and the size of the whole result. */
export interface DocumentList {
	documents: Document[];
	totalCount: number;
}
