import type { Document } from "@/services/library/types";
import type { Omission, RestoreReceipt } from "../archive/types";

export interface ComparedDocument
	extends Pick<Document, "id" | "name" | "pageCount" | "sizeBytes" | "documentDate"> {
	/** The names of the category and, if there is one, the folder. */
	locationNames: string[];
}

export interface DocumentDifference {
	kind: "pages" | "name" | "location" | "date";
	inBackup: ComparedDocument;
	onPhone: ComparedDocument;
}

/** What a backup lacks of the library that it was made from. */
export interface BackupGaps {
	omissions: Omission[];
	/** The newest archive of changes is unreadable, so an earlier time is restored. */
	isEarlierPoint: boolean;
	/** Only archives of changes are readable. The other documents cannot be named. */
	isFullArchiveMissing: boolean;
}

/** Each list is ordered by name. */
export interface Comparison extends BackupGaps {
	createdAt: number;
	documentCount: number;
	sizeBytes: number;
	/** The revision of the library that was compared. */
	revision: number;
	onlyInBackup: ComparedDocument[];
	onlyOnPhone: ComparedDocument[];
	different: DocumentDifference[];
	identicalCount: number;
}

export type RestoreRequest =
	/** Adds the documents that the phone lacks, or only those among `documentIds`. */
	| { mode: "add"; documentIds?: string[] }
	/** Refused when the library has changed since `comparedRevision`. */
	| { mode: "replace"; comparedRevision?: number };

export interface RestoreResult extends RestoreReceipt, BackupGaps {
	createdAt: number;
	restoredCount: number;
}
