import { Mutex } from "async-mutex";
import type { CoreDevice } from "@/device/core/types";
import type { MediaDevice, PickedFile } from "@/device/media/types";
import { detectFullDisk } from "@/services/library/freeSpace";
import type { DocumentLocation } from "@/services/library/types";
import type { ServiceContext } from "@/services/types";
import { AppError } from "@/utils/AppError";
import { MAX_IMPORT_BYTES } from "@/utils/limits";
import { getDefaultName } from "./getDefaultName";
import { inspectFile } from "./inspectFile";
import type { ImportEntry, PreparedImport } from "./types";

function assertWithinSizeLimit(sizeBytes: number): void {
	if (sizeBytes > MAX_IMPORT_BYTES) {
		throw new AppError(
			"importing.errors.tooLarge",
			`sizeBytes ${sizeBytes} exceeds MAX_IMPORT_BYTES`,
		);
	}
}

function convertToAppError(cause: unknown): AppError {
	if (cause instanceof AppError) return cause;
	return new AppError("importing.errors.unreadable", "Cannot copy the picked file", { cause });
}

/** The files of one picker result, from their copy into `directory` until they are saved. */
export class ImportBatch {
	// `discardFiles` must not delete a file that is being copied.
	private readonly mutex = new Mutex();
	private isDiscarded = false;

	constructor(
		private readonly context: ServiceContext<CoreDevice & MediaDevice>,
		private readonly directory: string,
		private readonly files: PickedFile[],
	) {}

	/** Copies and checks the files, one at a time. A file that fails does not affect the others. */
	prepareFiles(onProgress?: (preparedCount: number) => void): Promise<PreparedImport> {
		const { device } = this.context;
		return this.mutex.runExclusive(async () => {
			const prepared: PreparedImport = { entries: [], rejectedFiles: [] };
			for (const [index, file] of this.files.entries()) {
				if (this.isDiscarded) break;
				const id = device.createUuid();
				try {
					prepared.entries.push(await this.prepareEntry(id, file));
				} catch (error) {
					prepared.rejectedFiles.push({ id, fileName: file.name, error: convertToAppError(error) });
					await this.deleteDirectory(this.getEntryDirectory(id));
				}
				onProgress?.(index + 1);
			}
			await device.releasePickedFiles(this.files);
			return prepared;
		});
	}

	/** A failed save can be repeated. Repeating a successful one does nothing. */
	saveEntry(entry: ImportEntry, name: string, location: DocumentLocation): Promise<void> {
		const { id, page, pageCount, thumbnailPath } = entry;
		return this.mutex.runExclusive(async () => {
			await this.context.library.writer.addDocument({
				id,
				name,
				location,
				source: "import",
				kind: page.mimeType === "application/pdf" ? "pdf" : "images",
				pageCount,
				pages: [page],
				thumbnailSourcePath: thumbnailPath,
			});
			await this.deleteDirectory(this.getEntryDirectory(id));
		});
	}

	/** Stops `prepareFiles` and deletes the copies that have not been saved. Does not reject. */
	discardFiles(): Promise<void> {
		this.isDiscarded = true;
		return this.mutex.runExclusive(() => this.deleteDirectory(this.directory));
	}

	private async prepareEntry(id: string, file: PickedFile): Promise<ImportEntry> {
		const { device } = this.context;
		const { fileSystem } = device;
		assertWithinSizeLimit(file.sizeBytes ?? 0);

		const path = `${this.getEntryDirectory(id)}/original`;
		await detectFullDisk(fileSystem, async () => {
			await fileSystem.createDirectory(this.getEntryDirectory(id));
			await fileSystem.copyExternalFile(file.uri, path);
		});
		// The provider's size may be absent or wrong.
		const sizeBytes = await fileSystem.getFileSize(path);
		if (!sizeBytes) throw new AppError("importing.errors.empty", "The picked file has 0 bytes");
		assertWithinSizeLimit(sizeBytes);

		const content = await inspectFile(device, path);
		const defaultName = getDefaultName(file.name);
		return { ...content, id, sizeBytes, defaultName, fileName: file.name || defaultName };
	}

	private getEntryDirectory(id: string): string {
		return `${this.directory}/${id}`;
	}

	/** The clean-up after the next launch repeats a failed deletion. */
	private deleteDirectory(path: string): Promise<void> {
		return this.context.device.fileSystem.deleteDirectory(path).catch(() => undefined);
	}
}
