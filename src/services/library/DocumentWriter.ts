import type { CoreDevice } from "@/device/core/types";
import { AppError } from "@/utils/AppError";
import { mapConcurrently } from "@/utils/mapConcurrently";
import { commitWrite, listReleasedIds } from "./commitWrite";
import { DOCUMENT_DATE_SCHEMA } from "./documentDates";
import { readDocumentRows } from "./documentRows";
import { assertFreeSpace } from "./freeSpace";
import type { LibraryDatabase } from "./LibraryDatabase";
import type { LibraryFiles } from "./LibraryFiles";
import { parseName } from "./names";
import { addRetainedBytes, adoptSources, insertUnverifiedFiles } from "./retainedSources";
import { JSON_VALUES } from "./sql";
import type {
	DocumentChanges,
	DocumentContent,
	DocumentRows,
	NewDocument,
	StoredFile,
	UndoHandle,
	WriteOptions,
} from "./types";
import type { UndoOffers } from "./UndoOffers";
import { type FileCopy, WritePlan } from "./WritePlan";

/** A copy of a page spends most of its time waiting for the native calls to return. */
const COPY_CONCURRENCY = 32;
const EMPTY_HANDLE: UndoHandle = { undo: async () => undefined, finalize: () => undefined };

function parseNewDocument(document: NewDocument): NewDocument {
	return {
		...document,
		name: parseName(document.name, "document"),
		documentDate: DOCUMENT_DATE_SCHEMA.optional().parse(document.documentDate),
	};
}

function assertNotAborted(signal?: AbortSignal): void {
	if (signal?.aborted) throw new AppError("library.errors.cancelled", "The signal is aborted");
}

/**
 * Changes that add files. Each copies and hashes its files first and commits its rows afterwards,
 * so a failure leaves the library and the source files as they were.
 */
export class DocumentWriter {
	constructor(
		private readonly database: LibraryDatabase,
		private readonly files: LibraryFiles,
		private readonly undoOffers: UndoOffers,
		private readonly device: Pick<CoreDevice, "fileSystem" | "createUuid">,
	) {}

	/** Does nothing when a document with `document.id` exists, so a repeated save is safe. */
	async addDocument(document: NewDocument, options?: WriteOptions): Promise<void> {
		const handle = await this.applyChanges({ additions: [document] }, options);
		handle.finalize();
	}

	/** Replaces all pages of an image document. */
	async replacePages(id: string, content: DocumentContent, options?: WriteOptions): Promise<void> {
		const { pages, thumbnailSourcePath } = content;
		const replacements = [{ id, pages, thumbnailSourcePath }];
		const handle = await this.applyChanges({ replacements }, options);
		handle.finalize();
	}

	/** Applies all of the changes in one transaction, or none. */
	async applyChanges(
		{ additions = [], replacements = [], deletedIds = [] }: DocumentChanges,
		options: WriteOptions = {},
	): Promise<UndoHandle> {
		const changes = { additions: additions.map(parseNewDocument), replacements, deletedIds };
		this.database.assertWritable();
		return this.files.directoryMutex.runExclusive(async () => {
			const existingRows = await this.readExistingRows(changes);
			const existingIds = new Set(existingRows.documents.map(({ id }) => id));
			changes.additions = changes.additions.filter(({ id }) => !existingIds.has(id));
			const releasedIds = new Set(listReleasedIds(changes));
			if (changes.additions.length + releasedIds.size === 0) return EMPTY_HANDLE;

			const plan = new WritePlan(
				existingRows,
				existingRows.files.filter(({ documentId }) => releasedIds.has(documentId)),
				this.database.directory,
				this.device.createUuid,
			);
			for (const content of [...replacements, ...changes.additions]) {
				plan.addContent(content.id, content);
			}
			return this.executePlan(changes, plan, options);
		});
	}

	/** Reads the documents that `changes` names, and those from which it takes pages. */
	private readExistingRows(changes: Required<DocumentChanges>): Promise<DocumentRows> {
		const contents = [...changes.replacements, ...changes.additions];
		const ids = [...contents.map(({ id }) => id), ...changes.deletedIds];
		const pageIds = contents.flatMap(({ pages }) =>
			pages.flatMap((page) => ("pageId" in page ? page.pageId : [])),
		);
		const condition = `id IN (
			SELECT value FROM json_each(?) UNION SELECT documentId FROM pages WHERE id IN ${JSON_VALUES}
		)`;
		return this.database.runQuery((connection) =>
			readDocumentRows(connection, condition, [JSON.stringify(ids), JSON.stringify(pageIds)]),
		);
	}

	private async executePlan(
		changes: Required<DocumentChanges>,
		plan: WritePlan,
		options: WriteOptions,
	): Promise<UndoHandle> {
		const { fileSystem } = this.device;
		if (plan.copies.length > 0) await assertFreeSpace(fileSystem);
		const unverifiedFiles = await mapConcurrently(
			plan.copies.filter(({ sourceRow }) => sourceRow || options.adoptSources),
			(copy) => addRetainedBytes(fileSystem, copy),
		);
		const pendingPaths = plan.copies.map(({ path }) => path);
		const handle = await this.files.writePendingFiles(pendingPaths, async () => {
			const copiedFiles = await this.copyFiles(plan.copies, options);
			return this.undoOffers.runUndoableTransaction(async (connection) => {
				assertNotAborted(options.signal);
				await insertUnverifiedFiles(connection, unverifiedFiles);
				return commitWrite(connection, changes, plan, copiedFiles);
			});
		});
		await adoptSources(fileSystem, unverifiedFiles);
		return handle;
	}

	private copyFiles(
		copies: FileCopy[],
		{ signal, onProgress }: WriteOptions,
	): Promise<StoredFile[]> {
		let copiedCount = 0;
		const copyWithProgress = async (copy: FileCopy): Promise<StoredFile> => {
			assertNotAborted(signal);
			const file = await this.copyIntoLibrary(copy);
			onProgress?.(++copiedCount, copies.length);
			return file;
		};
		return mapConcurrently(copies, copyWithProgress, COPY_CONCURRENCY);
	}

	private async copyIntoLibrary({
		sourcePath,
		path,
		documentId,
		sourceRow,
	}: FileCopy): Promise<StoredFile> {
		const { fileSystem } = this.device;
		const targetPath = `${this.database.directory}/${path}`;
		await fileSystem.copyFile(sourcePath, targetPath);
		// The copy of a stored file inherits its checksums, so that a damaged page stays detectable.
		const [sourceSize, sizeBytes, sha256] = await Promise.all([
			fileSystem.getFileSize(sourcePath),
			fileSystem.getFileSize(targetPath),
			sourceRow?.sha256 ?? fileSystem.hashFile(targetPath, "sha256"),
		]);
		if (!sizeBytes || sizeBytes !== sourceSize) {
			throw new Error(`The copy has ${sizeBytes} bytes, and its source has ${sourceSize}`);
		}
		return { sizeBytes, sha256, crc32: null, ...sourceRow, path, documentId };
	}
}
