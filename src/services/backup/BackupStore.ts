import type { BackupSummary, UploadResponse } from "./apiContract";

export interface ArchiveUpload {
	/** `FileSystem` path of the archive. */
	path: string;
	name: string;
	sizeBytes: number;
	md5: string;
	documentCount: number;
}

export interface TransferOptions {
	signal: AbortSignal;
	onProgress(transferredBytes: number): void;
}

/** The remote storage of one account's archives. An expected failure is an `AppError`. */
export interface BackupStore {
	/** Resolves once the stored size and MD5 are verified. Deletes no other backup. */
	upload(archive: ArchiveUpload, options: TransferOptions): Promise<UploadResponse>;
	/** Returns all backups, newest first. */
	list(signal: AbortSignal): Promise<BackupSummary[]>;
	/** Writes the archive to the `FileSystem` path `targetPath`. */
	download(id: string, targetPath: string, options: TransferOptions): Promise<void>;
	/** Deletes one backup permanently. Succeeds when it does not exist. */
	prune(id: string, signal: AbortSignal): Promise<void>;
}
