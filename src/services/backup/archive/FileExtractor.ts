import type { FileSystem } from "@/device/core/types";
import type { StoredFile } from "@/services/library/types";
import { mapConcurrently } from "@/utils/mapConcurrently";
import { sumSizes } from "@/utils/sumSizes";
import type { Archive } from "./Archive";
import { assertIntact, isDamageError, runStorageCall } from "./errors";
import { writeFileInChunks } from "./fileStreams";
import { FILES_PREFIX } from "./format";
import type { Backup } from "./openBackup";
import { listTextPaths } from "./pageTexts";
import { assertArchiveSpace } from "./space";
import type { TaskMonitor } from "./TaskMonitor";
import type { ByteRange } from "./types";

// The rows of a file in the database, and the unused part of its last disk block.
const FILE_OVERHEAD_BYTES = 4096;

export interface ExtractionTarget {
	/** Returns the `FileSystem` path to which `file` is written. */
	getPath(file: StoredFile): string;
	/** Called after the damaged copy is deleted. Throws to end the extraction. */
	onDamage(file: StoredFile, archive: Archive, error: unknown): Promise<void>;
}

/** Copies some files of a backup out of the archives that hold them, and verifies each. */
export class FileExtractor {
	private constructor(
		private readonly fileSystem: FileSystem,
		private readonly files: StoredFile[],
		private readonly filesByArchive: Map<Archive, StoredFile[]>,
		private readonly monitor: TaskMonitor,
	) {}

	static async create(
		fileSystem: FileSystem,
		{ archives, fullArchive }: Backup,
		files: StoredFile[],
		monitor: TaskMonitor,
	): Promise<FileExtractor> {
		const filesByArchive = new Map(
			archives.map((archive): [Archive, StoredFile[]] => [archive, []]),
		);
		await monitor.forEachRow(files, (file) => {
			const holder = fullArchive?.hasFile(file)
				? fullArchive
				: archives.find((archive) => archive.hasFile(file));
			assertIntact(holder, "No archive has an entry for a file");
			filesByArchive.get(holder)?.push(file);
		});
		return new FileExtractor(fileSystem, files, filesByArchive, monitor);
	}

	/** Checks the free space, and downloads the files and their text from remote archives. */
	async prepareFiles(): Promise<void> {
		const { files, monitor } = this;
		const requiredBytes = sumSizes(files) + files.length * FILE_OVERHEAD_BYTES;
		await assertArchiveSpace(this.fileSystem, requiredBytes);
		const textPaths = await listTextPaths(files, monitor);
		const rangesByArchive = new Map<Archive, ByteRange[]>();
		let totalBytes = 0;
		for (const [archive, archiveFiles] of this.filesByArchive) {
			if (!archive.source.prefetch) continue;
			const paths = await monitor.mapRows(archiveFiles, ({ path }) => FILES_PREFIX + path);
			const ranges: ByteRange[] = [];
			await monitor.forEachRow(paths.concat(textPaths), (path) => {
				const entry = archive.findEntry(path);
				if (entry) ranges.push(entry);
				totalBytes += entry?.length ?? 0;
			});
			if (ranges.length > 0) rangesByArchive.set(archive, ranges);
		}
		if (rangesByArchive.size === 0) return;

		monitor.setProgress({ phase: "downloading", processedBytes: 0, totalBytes });
		for (const [{ source }, ranges] of rangesByArchive) {
			await source.prefetch?.(ranges, (addedBytes) => {
				monitor.addProcessedBytes(addedBytes);
				monitor.reportProgress();
			});
		}
		await assertArchiveSpace(this.fileSystem, requiredBytes);
	}

	async extractFiles(target: ExtractionTarget): Promise<void> {
		const totalBytes = sumSizes(this.files);
		this.monitor.setProgress({ phase: "unpacking", processedBytes: 0, totalBytes });
		for (const [archive, files] of this.filesByArchive) {
			await mapConcurrently(files, (file) => this.extractFile(archive, file, target));
		}
	}

	private async extractFile(
		archive: Archive,
		file: StoredFile,
		target: ExtractionTarget,
	): Promise<void> {
		const { fileSystem } = this;
		const path = target.getPath(file);
		const entry = archive.findEntry(FILES_PREFIX + file.path);
		assertIntact(entry, "The archive has no entry for a file");
		try {
			await writeFileInChunks(fileSystem, path, (writeChunk) =>
				archive.zipFile.readEntry(entry, async (chunk) => {
					await writeChunk(chunk);
					this.monitor.addProcessedBytes(chunk.length);
				}),
			);
			const sha256 = await runStorageCall(fileSystem, () => fileSystem.hashFile(path, "sha256"));
			assertIntact(sha256 === file.sha256, "The SHA-256 of a file differs from the manifest");
		} catch (error) {
			if (!isDamageError(error)) throw error;
			await runStorageCall(fileSystem, () => fileSystem.deleteFile(path));
			await target.onDamage(file, archive, error);
		}
	}
}
