import type { CoreDevice } from "@/device/core/types";
import type { ServiceContext } from "@/services/types";

export type ArchiveContext = Pick<
	ServiceContext<Pick<CoreDevice, "fileSystem">>,
	"device" | "library"
>;

export interface ArchiveProgress {
	/** `checking` computes missing CRC-32 values, and is skipped when all are recorded. */
	phase: "checking" | "packing" | "unpacking";
	processedBytes: number;
	totalBytes: number;
}

export interface ArchiveOptions {
	/** An abort rejects with the `AppError` code `archive.errors.cancelled`. */
	signal?: AbortSignal;
	onProgress?(progress: ArchiveProgress): void;
}

/** A document with page files that are missing or damaged, and therefore not in the archive. */
export interface Omission {
	documentId: string;
	documentName: string;
	omittedPageCount: number;
	/** True when no page remains, so that the archive does not contain the document. */
	isWholeDocument: boolean;
}

export interface ArchiveSummary {
	sizeBytes: number;
	documentCount: number;
	/** The library revision that the archive contains. */
	revision: number;
	omissions: Omission[];
}

export interface ArchiveInfo {
	createdAt: number;
	documentCount: number;
	sizeBytes: number;
}
