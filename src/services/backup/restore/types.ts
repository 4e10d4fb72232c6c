import type { Document } from "@/services/library/types";
import type { BackupSummary } from "../apiContract";
import type { Omission, RestoreReceipt } from "../archive/types";

/** Copies of the archives that the user picked. The paths are `FileSystem` paths. */
export interface PickedBackup {
	directory: string;
	paths: string[];
}

export type BackupChoice = BackupSummary | PickedBackup;

export interface ComparedDocument
	extends Pick<Document, "id" | "name" | "pageCount" | "sizeBytes"> {
	/** The names of the category and, if there is one, the folder. */
	locationNames: string[];
	searchKey: string;
	sortKey: string;
}

export interface DocumentDifference {
	/** `damage` means that a page is missing or damaged on the phone. */
	kind: "pages" | "damage" | "name" | "location" | "date";
	inBackup: ComparedDocument;
	onPhone: ComparedDocument;
}

/** What a backup lacks of the library that it was made from. */
export interface BackupGaps {
	/** The time of the newest readable archive. */
	createdAt: number;
	omissions: Omission[];
	/** The newest archive of changes is unreadable, so an earlier time is restored. */
	isEarlierPoint: boolean;
	/** Only archives of changes are readable. The other documents cannot be named. */
	isFullArchiveMissing: boolean;
}

/** Each list is ordered by name. */
export interface Comparison extends BackupGaps, Pick<RestoreReceipt, "damagedSourceIds"> {
	documentCount: number;
	sizeBytes: number;
	/** Changes with the library, and when an archive of the backup is lost. */
	stateKey: string;
	onlyInBackup: ComparedDocument[];
	onlyOnPhone: ComparedDocument[];
	different: DocumentDifference[];
	identicalCount: number;
}

export type RestoreRequest =
	/** Adds the documents that the phone lacks, or only those among `documentIds`. */
	| { mode: "add"; documentIds?: string[] }
	/** Refused when `stateKey` is no longer that of a `Comparison`. */
	| { mode: "replace"; stateKey?: string };

export interface RestoreResult extends RestoreReceipt, BackupGaps {
	restoredCount: number;
}
