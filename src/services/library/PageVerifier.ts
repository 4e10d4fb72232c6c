import type { FileSystem } from "@/device/core/types";
import { mapConcurrently } from "@/utils/mapConcurrently";
import { describeChange } from "./changes";
import type { DocumentQueries } from "./DocumentQueries";
import type { DocumentWriter } from "./DocumentWriter";
import type { LibraryDatabase } from "./LibraryDatabase";
import type { LibraryFiles } from "./LibraryFiles";
import { getRetainedPaths } from "./paths";
import { adoptSources, type UnverifiedFile } from "./retainedSources";
import { deleteRowsByPath, selectValues } from "./sql";
import type { StoredFile } from "./types";

/** Four times the 30 seconds for which a kernel typically keeps written data in memory only. */
export const VERIFICATION_DELAY_MS = 120_000;

interface RecentFile extends UnverifiedFile, Pick<StoredFile, "documentId" | "sha256"> {
	writtenAt: number;
}

type FileState = "verified" | "recent" | "repaired" | "damaged";

interface LibraryParts {
	database: LibraryDatabase;
	files: LibraryFiles;
	queries: DocumentQueries;
	writer: DocumentWriter;
}

/**
 * expo-file-system has no `fsync`, so a power cut can leave a committed row with an incomplete file.
 * This class repairs such a file from its source, and releases the sources of the others.
 */
export class PageVerifier {
	constructor(
		private readonly library: LibraryParts,
		private readonly fileSystem: FileSystem,
	) {}

	/** A power cut can undo the move of a source, whose previous owner would then delete it. */
	async repeatSourceMoves(): Promise<void> {
		await adoptSources(this.fileSystem, await this.listRecentFiles());
	}

	/** Returns whether a file is younger than `minAgeMs`, and so needs another call. */
	async verifyRecentFiles(minAgeMs = VERIFICATION_DELAY_MS): Promise<boolean> {
		const { files } = this.library;
		const results = await files.directoryMutex.runExclusive(async () => {
			const recentFiles = await this.listRecentFiles();
			return mapConcurrently(recentFiles, async (file) => ({
				file,
				state: await this.verifyFile(file, minAgeMs),
			}));
		});
		const listFiles = (state: FileState): RecentFile[] =>
			results.filter((result) => result.state === state).map(({ file }) => file);

		await this.releaseSources(listFiles("verified"));
		for (const file of listFiles("damaged")) {
			const isReplaced = await this.replaceWithFallback(file);
			if (!isReplaced) await this.reinstateOriginals(file);
		}
		return listFiles("recent").length + listFiles("repaired").length > 0;
	}

	private listRecentFiles(): Promise<RecentFile[]> {
		return this.library.database.runQuery((connection) =>
			selectValues(
				connection,
				`json_object('path', path, 'sourcePath', sourcePath, 'fallback', json(fallback),
					'originalPaths', json(originalPaths), 'writtenAt', writtenAt,
					'documentId', documentId, 'sha256', sha256)`,
				// Without CROSS, SQLite scans all files, and the launch waits for this query.
				"unverifiedFiles CROSS JOIN files USING (path)",
			),
		);
	}

	private async verifyFile(file: RecentFile, minAgeMs: number): Promise<FileState> {
		if (await this.hasContent(`${this.library.database.directory}/${file.path}`, file)) {
			// The absolute value covers a clock that was set back.
			return Math.abs(Date.now() - file.writtenAt) >= minAgeMs ? "verified" : "recent";
		}
		for (const sourcePath of [getRetainedPaths(file.path).source, file.sourcePath]) {
			if (!(await this.hasContent(sourcePath, file))) continue;
			await this.repairFile(file, sourcePath);
			return "repaired";
		}
		return "damaged";
	}

	/** A read error is not caught, because it may be transient. */
	private async hasContent(path: string, { sha256 }: RecentFile): Promise<boolean> {
		if (!(await this.fileSystem.getFileSize(path))) return false;
		return (await this.fileSystem.hashFile(path, "sha256")) === sha256;
	}

	private async repairFile({ path, documentId }: RecentFile, sourcePath: string): Promise<void> {
		const { database, queries } = this.library;
		await database.runInternalTransaction((connection) =>
			connection.execute("UPDATE unverifiedFiles SET writtenAt = ? WHERE path = ?", [
				Date.now(),
				path,
			]),
		);
		await this.fileSystem.deleteFile(`${database.directory}/${path}`);
		await this.fileSystem.copyFile(sourcePath, `${database.directory}/${path}`);
		// The CRC-32 may have been computed from the damaged bytes.
		await database.runInternalTransaction((connection) =>
			connection.execute("UPDATE files SET crc32 = NULL WHERE path = ?", [path]),
		);
		const documents = await queries.listDocumentsByIds([documentId]);
		database.notifyListeners(describeChange(["files"], documents));
	}

	private async releaseSources(verifiedFiles: RecentFile[]): Promise<void> {
		if (verifiedFiles.length === 0) return;
		const paths = verifiedFiles.map(({ path }) => path);
		await this.library.database.runInternalTransaction((connection) =>
			deleteRowsByPath(connection, "unverifiedFiles", paths),
		);
		this.library.files.scheduleSweep();
	}

	/** Without their records of deletion, the originals are recovered as unexplained files. */
	private async reinstateOriginals({ originalPaths }: RecentFile): Promise<void> {
		await this.library.database.runInternalTransaction((connection) =>
			deleteRowsByPath(connection, "disposableFiles", originalPaths),
		);
	}

	private async replaceWithFallback({ path, documentId, fallback }: RecentFile): Promise<boolean> {
		if (!fallback) return false;
		const { database, queries, writer } = this.library;
		const retainedPath = getRetainedPaths(path).fallback;
		const sourcePath = (await this.fileSystem.getFileSize(retainedPath))
			? retainedPath
			: fallback.sourcePath;
		const document = await queries.getDocument(documentId);
		if (!document || !(await this.fileSystem.getFileSize(sourcePath))) return false;

		const pages = document.pages.map(({ id, filePath }) =>
			filePath === `${database.directory}/${path}` ? { ...fallback, sourcePath } : { pageId: id },
		);
		// The viewer counts the pages of a PDF whose count is 0.
		const pageCount = document.kind === "pdf" ? 0 : pages.length;
		const replacements = [{ id: documentId, pages, pageCount, thumbnailSourcePath: null }];
		const handle = await writer.applyChanges({ replacements }, { adoptSources: true });
		handle.finalize();
		return true;
	}
}
