import type { ArchiveDeclaration, BackupFlags, BackupSummary } from "./apiContract";
import type { ByteRange } from "./archive/types";

export interface ArchiveUpload {
	/** A UUID. A second upload with the same id continues the first. */
	uploadId: string;
	/** `FileSystem` path of the archive. The store may write temporary files beside it. */
	path: string;
	declaration: ArchiveDeclaration;
}

export interface ArchiveDownload {
	id: string;
	range: ByteRange;
	/** The `FileSystem` path that receives the range. */
	path: string;
}

export interface TransferOptions {
	signal: AbortSignal;
	onProgress(transferredBytes: number): void;
}

/** Drive keeps a trashed file for 30 days. */
export type PruneMode = "trash" | "delete";

/** The remote storage of one account's archives. An expected failure is an `AppError`. */
export interface BackupStore {
	/** Resolves once the stored size and MD5 are verified. Deletes no other backup. */
	upload(archive: ArchiveUpload, options: TransferOptions): Promise<BackupSummary>;
	/** Also deletes the backup of an upload that has just completed. */
	cancelUpload(uploadId: string, signal: AbortSignal): Promise<void>;
	/** Returns all full archives and change archives, newest first. */
	list(signal: AbortSignal): Promise<BackupSummary[]>;
	download(download: ArchiveDownload, options: TransferOptions): Promise<void>;
	setFlags(id: string, flags: BackupFlags, signal: AbortSignal): Promise<void>;
	/** Removes an archive and its change archives. Succeeds when it does not exist. */
	prune(id: string, mode: PruneMode, signal: AbortSignal): Promise<void>;
}
