import type { PickedFile } from "@/device/media/types";
import { assertFreeSpace } from "@/services/library/freeSpace";
import { AppError } from "@/utils/AppError";
import { ARCHIVE_CONTENT_TYPE } from "../apiContract";
import { assertArchiveSpace } from "../archive/space";
import { createCancelledError, rejectOnAbort } from "../cancellation";
import type { JobControls } from "../JobRunner";
import type { BackupDependencies } from "../types";
import type { PickedBackup } from "./types";

// Not in the cache, which Android evicts when a large archive makes free space low.
export const STAGING_DIRECTORY = "data/backupStaging";

// Windows and mail providers give a zip file the last two types.
const ZIP_MIME_TYPES = [
	ARCHIVE_CONTENT_TYPE,
	"application/x-zip-compressed",
	"application/octet-stream",
];
const COPY_POLL_INTERVAL_MS = 250;

/** Lets the user pick archives, and holds a copy of them, because a provider cannot seek. */
export class BackupPicker {
	private readonly heldDirectories = new Set<string>();

	constructor(private readonly dependencies: BackupDependencies) {}

	/** A full archive may be picked together with its archives of changes. */
	async pickBackup(): Promise<PickedBackup> {
		const { device, jobs } = this.dependencies;
		const files = await device.pickDocuments({ mimeTypes: ZIP_MIME_TYPES, allowMultiple: true });
		if (files.length === 0) throw createCancelledError();
		const directory = `${STAGING_DIRECTORY}/${device.createUuid()}`;
		const backup = { directory, paths: files.map((_file, index) => `${directory}/${index}.zip`) };
		this.heldDirectories.add(directory);
		try {
			await jobs.runJob("fileInspection", (controls) => this.copyFiles(files, backup, controls));
			return backup;
		} catch (error) {
			await this.deleteCopies(backup);
			throw error;
		} finally {
			await device.releasePickedFiles(files);
		}
	}

	/** The next call or launch repeats a deletion that fails. */
	async deleteCopies({ directory }: PickedBackup): Promise<void> {
		this.heldDirectories.delete(directory);
		await this.deleteReleasedCopies().catch(() => undefined);
	}

	async deleteReleasedCopies(): Promise<void> {
		const { fileSystem } = this.dependencies.device;
		for (const name of await fileSystem.listDirectory(STAGING_DIRECTORY)) {
			const directory = `${STAGING_DIRECTORY}/${name}`;
			if (!this.heldDirectories.has(directory)) await fileSystem.deleteDirectory(directory);
		}
	}

	private async copyFiles(
		files: PickedFile[],
		{ directory, paths }: PickedBackup,
		{ signal, onProgress }: JobControls,
	): Promise<void> {
		const { fileSystem } = this.dependencies.device;
		const totalBytes = files.reduce((total, { sizeBytes }) => total + (sizeBytes ?? 0), 0);
		await assertArchiveSpace(fileSystem, totalBytes);
		// A native copy has no progress callback.
		const poll = setInterval(async () => {
			let processedBytes = 0;
			for (const path of paths) {
				processedBytes += (await fileSystem.getFileSize(path).catch(() => null)) ?? 0;
			}
			onProgress({ phase: "copying", processedBytes, totalBytes });
		}, COPY_POLL_INTERVAL_MS);
		try {
			await fileSystem.createDirectory(directory);
			for (const [index, { uri }] of files.entries()) {
				await rejectOnAbort(signal, fileSystem.copyExternalFile(uri, paths[index]));
			}
		} catch (cause) {
			await assertFreeSpace(fileSystem);
			throw new AppError("backup.errors.fileUnreadable", "Cannot copy a picked file", { cause });
		} finally {
			clearInterval(poll);
		}
	}
}
