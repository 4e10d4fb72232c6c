import type { Bytes, CoreDevice } from "@/device/core/types";
import type { ServiceContext } from "@/services/types";
import type { RecoveryKey } from "../encryption/recoveryKey";

export type ArchiveDevice = Pick<
	CoreDevice,
	"fileSystem" | "createUuid" | "getRandomBytes" | "importAesKey"
>;

export type ArchiveContext = Pick<
	ServiceContext<ArchiveDevice>,
	"device" | "library" | "reportError"
>;

export interface ArchiveProgress {
	phase: "packing" | "downloading" | "unpacking";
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
	createdAt: number;
	/** The library files that this archive stores, and a marker for each page text that it stores. */
	filePaths: string[];
	/** Describes a full archive to its archives of changes. Null for an archive of changes. */
	baseline: string | null;
	isEncrypted: boolean;
	keyId: string | null;
}

export interface ByteRange {
	offset: number;
	length: number;
}

/** Random access to one archive. An `AppError` that a method throws reaches the caller unchanged. */
export interface ArchiveSource {
	id: string;
	sizeBytes: number;
	/** Receives only ranges within `sizeBytes`. */
	readRange(offset: number, length: number): Promise<Bytes>;
	/** Downloads `ranges` of a remote archive, so that reading them sends no request. */
	prefetch?(ranges: ByteRange[], onProgress: (addedBytes: number) => void): Promise<void>;
}

/** The archives that an archive of changes builds on. */
export interface ArchiveBase {
	/** `ArchiveSummary.baseline` of the full archive. */
	baseline: string;
	/** `ArchiveSummary.filePaths` of the full archive and of its intact archives of changes. */
	storedPaths: ReadonlySet<string>;
}

export interface PackOptions {
	/** A larger archive is refused before it is written. */
	maxBytes?: number;
	/** Deflates a large manifest, which every comparison downloads, to a quarter of its size. */
	isForDrive?: boolean;
	/** Makes an archive of changes. */
	base?: ArchiveBase;
}

export interface WriteOptions extends ArchiveOptions, PackOptions {
	/** Encrypts the archive. */
	recoveryKey?: RecoveryKey | null;
}

export interface ReadOptions extends ArchiveOptions {
	/** The keys among which an encrypted archive finds its own. */
	recoveryKeys?: RecoveryKey[];
}

/** What a completed restore means for later backups. */
export interface RestoreReceipt {
	/** The files of the library that the backup holds. */
	filePaths: string[];
	/** The library revision, when the library now equals the backup. */
	revision: number | null;
	/** The archives of changes that could not be read whole. */
	damagedSourceIds: string[];
}
