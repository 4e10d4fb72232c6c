import type { SharedFile } from "@/device/media/types";
import type { MimeType } from "@/services/library/mimeTypes";
import type { ShrinkableImage } from "@/services/pdf/shrinking/fitImages";
import type { SourceDocument } from "@/services/pdf/types";
import type { Chunk } from "@/services/pdf/writing/chunks";

/** A file in the share cache. It is deleted together with any of its documents. */
export interface StagedFile extends SharedFile {
	documentIds: string[];
}

/** A file whose size is known, and that has not been written yet. */
export interface PreparedFile {
	/** Without an extension. */
	name: string;
	mimeType: MimeType;
	documentIds: string[];
	chunks: Chunk[];
	/** Whether it has pages of a PDF with a password, and none itself. */
	losesPassword?: boolean;
	/** Whether it has pages of a digitally signed PDF, and no signature itself. */
	losesSignature?: boolean;
}

export interface DocumentSelection {
	document: SourceDocument;
	/** Undefined for all pages. */
	pageIndexes?: number[];
}

export type ShareFormat = "pdf" | "separatePdfs" | "pictures";

export interface ShareRequest {
	documentIds: string[];
	format: ShareFormat;
	/** In the order of the documents and their pages. Undefined for all pages. */
	pages?: { documentId: string; pageIndex: number }[];
	/** All files together are to be smaller than this. Undefined for the full size. */
	limitBytes?: number;
}

export interface PreparedShare {
	files: PreparedFile[];
	sizeBytes: number;
	/** False when even the smallest legible version, which `files` then is, misses the limit. */
	isWithinLimit: boolean;
}

export interface ShrinkableFile {
	/** At full size. */
	file: PreparedFile;
	listImages(): ShrinkableImage[];
	/** Returns the file with the replacements of its images. */
	getShrunkFile(): Promise<PreparedFile>;
}
