import type { PickedFile } from "@/device/media/types";
import { assertFreeSpace } from "@/services/library/freeSpace";
import type { ShareService } from "@/services/share/ShareService";
import { AppError } from "@/utils/AppError";
import { ARCHIVE_CONTENT_TYPE } from "./apiContract";
import { getArchiveName } from "./archive/format";
import { assertArchiveSpace } from "./archive/space";
import { clearFailure } from "./backupStatusStore";
import { createCancelledError, rejectOnAbort } from "./cancellation";
import type { JobControls } from "./JobRunner";
import { packLibrary } from "./packLibrary";
import type { BackupDependencies } from "./types";

// Windows and mail providers give a zip file the last two types.
const ZIP_MIME_TYPES = [
	ARCHIVE_CONTENT_TYPE,
	"application/x-zip-compressed",
	"application/octet-stream",
];
const COPY_POLL_INTERVAL_MS = 250;

/** A picked archive that waits in the staging area for the user's confirmation. */
export interface BackupFile {
	path: string;
	createdAt: number;
	documentCount: number;
	sizeBytes: number;
}

/** Saves and restores the archive as a file, without the server. */
export class BackupFiles {
	constructor(
		private readonly dependencies: BackupDependencies,
		private readonly sharing: ShareService,
	) {}

	/** Writes an archive, awaits `beforeOpen`, and opens the share sheet. */
	async shareBackupFile(beforeOpen?: () => Promise<void>): Promise<void> {
		const { jobs, review, status } = this.dependencies;
		const createdAt = new Date();
		await this.sharing.shareFile({
			fileName: getArchiveName(createdAt),
			mimeType: ARCHIVE_CONTENT_TYPE,
			writeFile: async (path) => {
				const { omissions } = await jobs.runJob("backup", (controls) =>
					packLibrary(this.dependencies, path, controls),
				);
				await beforeOpen?.();
				review.setState({ omissions });
			},
		});
		status.setState({ lastBackupFileAt: createdAt.getTime() });
	}

	/**
	 * Opens the picker, then copies and inspects the file. Pass the result to `restoreBackupFile`,
	 * or call `discardBackupFile`.
	 */
	async pickBackupFile(): Promise<BackupFile> {
		const { device, jobs } = this.dependencies;
		const [file] = await device.pickDocuments({ mimeTypes: ZIP_MIME_TYPES, allowMultiple: false });
		if (!file) throw createCancelledError();
		try {
			return await jobs.runJob("fileInspection", (controls) => this.stageFile(file, controls));
		} finally {
			await device.releasePickedFiles([file]);
		}
	}

	restoreBackupFile({ path, createdAt }: BackupFile): Promise<void> {
		const { jobs, staging, status } = this.dependencies;
		return jobs.runJob("restore", async (controls) => {
			try {
				const { restoreArchive } = await import("./archive");
				await restoreArchive(this.dependencies, path, controls);
				status.setState({ lastBackupFileAt: createdAt });
				clearFailure(status);
			} finally {
				await staging.releasePath();
			}
		});
	}

	discardBackupFile(): Promise<void> {
		return this.dependencies.staging.releasePath();
	}

	private async stageFile(file: PickedFile, controls: JobControls): Promise<BackupFile> {
		const { device, staging } = this.dependencies;
		try {
			const path = await staging.reservePath();
			await assertArchiveSpace(device.fileSystem, 2 * (file.sizeBytes ?? 0));
			await this.copyFile(file, path, controls);
			const { inspectArchive } = await import("./archive");
			return { ...(await inspectArchive(this.dependencies, path, controls)), path };
		} catch (error) {
			await staging.releasePath();
			throw error;
		}
	}

	/** A native copy has no progress callback, so this polls the size of `targetPath`. */
	private async copyFile(
		{ uri, sizeBytes }: PickedFile,
		targetPath: string,
		{ signal, onProgress }: JobControls,
	): Promise<void> {
		const { fileSystem } = this.dependencies.device;
		const poll = setInterval(async () => {
			const copiedBytes = await fileSystem.getFileSize(targetPath).catch(() => null);
			onProgress({
				phase: "copying",
				processedBytes: copiedBytes ?? 0,
				totalBytes: sizeBytes ?? 0,
			});
		}, COPY_POLL_INTERVAL_MS);
		try {
			await rejectOnAbort(signal, fileSystem.copyExternalFile(uri, targetPath));
		} catch (cause) {
			await assertFreeSpace(fileSystem);
			throw new AppError("backup.errors.fileUnreadable", "Cannot copy the picked file", { cause });
		} finally {
			clearInterval(poll);
		}
	}
}
