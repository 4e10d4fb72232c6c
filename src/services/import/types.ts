import type { NewDocument, NewPage } from "@/services/library/types";
import type { AppError } from "@/utils/AppError";

export type ImportSource = "files" | "photos";

/** A file that has been copied to the inbox and can be saved. */
export interface ImportEntry {
	/** Becomes the id of the document. */
	id: string;
	fileName: string;
	defaultName: string;
	sizeBytes: number;
	/** 0 when unknown. */
	pageCount: number;
	page: NewPage;
	thumbnailPath: string | null;
}

export type ImportDetails = Pick<NewDocument, "name" | "location" | "documentDate">;

export interface RejectedFile {
	id: string;
	fileName: string;
	error: AppError;
}

export interface PreparedImport {
	entries: ImportEntry[];
	rejectedFiles: RejectedFile[];
}
