import { Mutex } from "async-mutex";
import type { CoreDevice } from "@/device/core/types";
import type { MediaDevice } from "@/device/media/types";
import { detectFullDisk } from "@/services/library/freeSpace";
import type { NewDocument } from "@/services/library/types";
import type { ServiceContext } from "@/services/types";
import { AppError, type ErrorCode } from "@/utils/AppError";
import { MAX_IMPORT_BYTES } from "@/utils/limits";
import { getDefaultName } from "./getDefaultName";
import { INBOX_DIRECTORY, type Inbox, type InboxFile } from "./Inbox";
import { inspectFile } from "./inspectFile";
import type { ImportDetails, ImportEntry, PreparedImport } from "./types";

function assertWithinSizeLimit(sizeBytes: number): void {
	if (sizeBytes > MAX_IMPORT_BYTES) {
		throw new AppError(
			"importing.errors.tooLarge",
			`sizeBytes ${sizeBytes} exceeds MAX_IMPORT_BYTES`,
		);
	}
}

function convertToAppError(cause: unknown, code: ErrorCode): AppError {
	return cause instanceof AppError ? cause : new AppError(code, "Cannot read the file", { cause });
}

/** Takes the files of one `InboxBatch` from their sources, through the inbox, to the library. */
export class ImportBatch {
	// `discardFiles` must not delete a file that is being copied.
	private readonly mutex = new Mutex();
	private readonly copyErrorsById = new Map<string, AppError>();

	constructor(
		private readonly context: ServiceContext<CoreDevice & MediaDevice>,
		private readonly inbox: Inbox,
		readonly id: string,
	) {}

	/**
	 * Copies the files that are not in the inbox yet. `prepareFiles` reports each failure, with
	 * `failureCode` unless it has a code of its own.
	 */
	copyFiles(failureCode: ErrorCode): Promise<void> {
		return this.mutex.runExclusive(async () => {
			const files = this.inbox.listFiles(this.id).filter(({ isCopied }) => !isCopied);
			for (const file of files) {
				if (this.isDiscarded()) break;
				await this.copyFile(file).catch((error) => {
					this.copyErrorsById.set(file.id, convertToAppError(error, failureCode));
					return this.deleteDirectory(this.getEntryDirectory(file.id));
				});
			}
			await this.context.device.releasePickedFiles(files.filter((file) => !file.refusalReason));
		});
	}

	/** Returns the sources of the copies that have neither finished nor failed. */
	listPendingUris(): string[] {
		return this.inbox
			.listFiles(this.id)
			.filter(({ id, isCopied }) => !isCopied && !this.copyErrorsById.has(id))
			.map(({ uri }) => uri);
	}

	/** Checks the copies, one at a time. A file that fails does not affect the others. */
	prepareFiles(onProgress?: (preparedCount: number) => void): Promise<PreparedImport> {
		return this.mutex.runExclusive(async () => {
			const prepared: PreparedImport = { entries: [], rejectedFiles: [] };
			for (const [index, file] of this.inbox.listFiles(this.id).entries()) {
				if (this.isDiscarded()) break;
				try {
					prepared.entries.push(await this.prepareEntry(file));
				} catch (cause) {
					const error = convertToAppError(cause, "importing.errors.unreadable");
					prepared.rejectedFiles.push({ id: file.id, fileName: file.name, error });
				}
				onProgress?.(index + 1);
			}
			return prepared;
		});
	}

	/** A failed save can be repeated. Repeating a successful one does nothing. */
	saveEntry(entry: ImportEntry, details: ImportDetails): Promise<void> {
		const { id, page, pageCount, thumbnailPath } = entry;
		const document: NewDocument = {
			...details,
			id,
			source: "import",
			kind: page.mimeType === "application/pdf" ? "pdf" : "images",
			pageCount,
			pages: [page],
			thumbnailSourcePath: thumbnailPath,
		};
		return this.mutex.runExclusive(async () => {
			await this.context.library.writer.addDocument(document, { adoptSources: true });
			await this.deleteEntry(id);
		});
	}

	removeEntry(id: string): Promise<void> {
		return this.mutex.runExclusive(() => this.deleteEntry(id));
	}

	/** Stops copying and preparing, and deletes the copies that have not been saved. */
	async discardFiles(): Promise<void> {
		this.inbox.removeBatch(this.id);
		await this.mutex.runExclusive(() => this.deleteDirectory(`${INBOX_DIRECTORY}/${this.id}`));
	}

	private isDiscarded(): boolean {
		return this.inbox.listFiles(this.id).length === 0;
	}

	private async copyFile({ id, uri, sizeBytes, refusalReason }: InboxFile): Promise<void> {
		const { fileSystem } = this.context.device;
		if (refusalReason) {
			throw new AppError(`importing.errors.${refusalReason}`, `uri is refused: ${refusalReason}`);
		}
		assertWithinSizeLimit(sizeBytes ?? 0);
		const path = this.getCopyPath(id);
		await detectFullDisk(fileSystem, async () => {
			await fileSystem.createDirectory(this.getEntryDirectory(id));
			// An interrupted copy leaves a partial file.
			await fileSystem.deleteFile(path);
			await fileSystem.copyExternalFile(uri, path);
		});
		// The provider's size may be absent or wrong.
		const copiedBytes = (await fileSystem.getFileSize(path)) ?? 0;
		assertWithinSizeLimit(copiedBytes);
		this.inbox.markCopied(this.id, id, copiedBytes);
	}

	private async prepareEntry({ id, name }: InboxFile): Promise<ImportEntry> {
		const { device } = this.context;
		const copyError = this.copyErrorsById.get(id);
		if (copyError) throw copyError;
		const sizeBytes = await device.fileSystem.getFileSize(this.getCopyPath(id));
		if (!sizeBytes) throw new AppError("importing.errors.empty", "The file has 0 bytes");

		const content = await inspectFile(device, this.getCopyPath(id));
		return { ...content, id, sizeBytes, defaultName: getDefaultName(name), fileName: name };
	}

	private getEntryDirectory(id: string): string {
		return `${INBOX_DIRECTORY}/${this.id}/${id}`;
	}

	private getCopyPath(id: string): string {
		return `${this.getEntryDirectory(id)}/original`;
	}

	private deleteEntry(id: string): Promise<void> {
		this.inbox.removeFile(this.id, id);
		return this.deleteDirectory(this.getEntryDirectory(id));
	}

	/** The cleanup after the next launch repeats a failed deletion. */
	private deleteDirectory(path: string): Promise<void> {
		return this.context.device.fileSystem.deleteDirectory(path).catch(() => undefined);
	}
}
