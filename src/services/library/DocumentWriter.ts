import type { CoreDevice, SqlConnection } from "@/device/core/types";
import { AppError } from "@/utils/AppError";
import { mapConcurrently } from "@/utils/mapConcurrently";
import { sumSizes } from "@/utils/sumSizes";
import { assertFreeSpace, detectFullDisk } from "./freeSpace";
import type { LibraryDatabase } from "./LibraryDatabase";
import type { LibraryFiles } from "./LibraryFiles";
import { assertLocationExists, findUniqueDocumentName } from "./locations";
import { FILE_EXTENSIONS } from "./mimeTypes";
import { parseName } from "./names";
import { countRows, insertRows } from "./sql";
import { getNameColumns } from "./textKeys";
import type { Document, DocumentContent, NewDocument, StoredFile } from "./types";

type ContentColumns = Pick<Document, "sizeBytes" | "thumbnailPath" | "updatedAt">;

function hasDocument(connection: SqlConnection, id: string): Promise<boolean> {
	return countRows(connection, "documents", "id = ?", [id]).then(Boolean);
}

/**
 * Changes that add files. Each copies and hashes its files first and commits its rows afterwards,
 * so a failure leaves the library and the source files as they were.
 */
export class DocumentWriter {
	constructor(
		private readonly database: LibraryDatabase,
		private readonly files: LibraryFiles,
		private readonly device: Pick<CoreDevice, "fileSystem" | "createUuid">,
	) {}

	/** Does nothing when a document with `document.id` exists, so a repeated save is safe. */
	async addDocument(document: NewDocument): Promise<void> {
		const { id, location, source, kind, pageCount } = document;
		const requestedName = parseName(document.name, "document");
		this.database.assertWritable();
		await this.files.directoryMutex.runExclusive(async () => {
			if (await this.database.runQuery((connection) => hasDocument(connection, id))) return;
			await this.storeContent(id, document, async (connection, content) => {
				await assertLocationExists(connection, location);
				const name = await findUniqueDocumentName(connection, location, requestedName);
				const row = {
					...location,
					...getNameColumns(name),
					...content,
					id,
					source,
					kind,
					pageCount,
				};
				await insertRows(connection, "documents", [{ ...row, createdAt: content.updatedAt }]);
			});
		});
	}

	/** Replaces all pages of an image document. A `sourcePath` may be one of its current pages. */
	async replacePages(id: string, content: DocumentContent): Promise<void> {
		this.database.assertWritable();
		const previousPaths = await this.files.directoryMutex.runExclusive(() =>
			this.storeContent(id, content, async (connection, columns) => {
				if (!(await hasDocument(connection, id))) {
					throw new AppError("library.errors.documentNotFound", `No document has id ${id}`);
				}
				const paths = await this.files.listDocumentFiles(connection, "id = ?", [id]);
				await connection.execute("DELETE FROM pages WHERE documentId = ?", [id]);
				await connection.execute("DELETE FROM files WHERE documentId = ?", [id]);
				await connection.execute(
					`UPDATE documents SET pageCount = ?, sizeBytes = ?, thumbnailPath = ?, updatedAt = ?
					WHERE id = ?`,
					[content.pages.length, columns.sizeBytes, columns.thumbnailPath, columns.updatedAt, id],
				);
				return paths;
			}),
		);
		this.files.scheduleFileDeletion(previousPaths);
	}

	/** Copies the files, then runs `writeDocumentRow` and inserts their rows in one transaction. */
	private async storeContent<Result>(
		documentId: string,
		{ pages, thumbnailSourcePath }: DocumentContent,
		writeDocumentRow: (connection: SqlConnection, columns: ContentColumns) => Promise<Result>,
	): Promise<Result> {
		if (pages.length === 0) throw new Error(`Document ${documentId} has no pages`);
		const { fileSystem, createUuid } = this.device;
		await assertFreeSpace(fileSystem);

		const pageRows = pages.map((page, index) => {
			const id = createUuid();
			return {
				...page,
				id,
				documentId,
				index,
				filePath: `${id}.${FILE_EXTENSIONS[page.mimeType]}`,
			};
		});
		const thumbnail = thumbnailSourcePath
			? { sourcePath: thumbnailSourcePath, filePath: `${createUuid()}.jpg` }
			: null;
		const copies = thumbnail ? [...pageRows, thumbnail] : pageRows;

		try {
			return await detectFullDisk(fileSystem, async () => {
				const fileRows = await mapConcurrently(copies, ({ sourcePath, filePath }) =>
					this.copyIntoLibrary(documentId, sourcePath, filePath),
				);
				const pageFiles = fileRows.slice(0, pages.length);
				return this.database.runUserTransaction(async (connection) => {
					const result = await writeDocumentRow(connection, {
						sizeBytes: sumSizes(pageFiles),
						thumbnailPath: thumbnail?.filePath ?? null,
						updatedAt: Date.now(),
					});
					await insertRows(connection, "pages", pageRows);
					await insertRows(connection, "files", fileRows);
					return result;
				});
			});
		} catch (error) {
			// The sweep consults the database, so it is also right when COMMIT failed after taking effect.
			this.files.scheduleSweep();
			throw error;
		}
	}

	private async copyIntoLibrary(
		documentId: string,
		sourcePath: string,
		path: string,
	): Promise<StoredFile> {
		const { fileSystem } = this.device;
		const targetPath = `${this.database.directory}/${path}`;
		await fileSystem.copyFile(sourcePath, targetPath);
		const [sourceSize, sizeBytes, sha256] = await Promise.all([
			fileSystem.getFileSize(sourcePath),
			fileSystem.getFileSize(targetPath),
			fileSystem.hashFile(targetPath, "sha256"),
		]);
		if (sizeBytes === null || sizeBytes !== sourceSize) {
			throw new Error(`The copy has ${sizeBytes} bytes, but its source has ${sourceSize}`);
		}
		return { path, documentId, sizeBytes, sha256, crc32: null };
	}
}
