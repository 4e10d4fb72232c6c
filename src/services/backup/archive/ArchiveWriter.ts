import { pMapIterable } from "p-map";
import type { StoredFile } from "@/services/library/types";
import { AppError } from "@/utils/AppError";
import { sumSizes } from "@/utils/sumSizes";
import { BufferedEntry } from "../zip/BufferedEntry";
import { ZipWriter } from "../zip/ZipWriter";
import { CHUNK_BYTES, readExactRange, type WriteChunk } from "./fileStreams";
import { FILES_PREFIX, MANIFEST_NAME } from "./format";
import { addTextEntries } from "./pageTexts";
import type { Manifest } from "./parseManifest";
import { serializeManifest } from "./serializeManifest";
import type { TaskMonitor } from "./TaskMonitor";
import type { ArchiveContext, PackOptions } from "./types";

// The number of files that are hashed natively ahead of the one that is being written.
const HASH_LOOKAHEAD = 8;
const CHECKSUMS_PER_TRANSACTION = 250;
// A smaller manifest takes one short request anyway.
const MIN_DOCUMENTS_TO_DEFLATE = 50;

/** Writes the entries of one archive. Files are stored, because their formats are compressed. */
export class ArchiveWriter {
	private readonly zipWriter: ZipWriter;
	private unrecordedFiles: StoredFile[] = [];

	constructor(
		private readonly context: ArchiveContext,
		private readonly monitor: TaskMonitor,
		writeChunk: WriteChunk,
	) {
		this.zipWriter = new ZipWriter(async (chunk) => {
			await monitor.runCheckpoint();
			await writeChunk(chunk);
		});
	}

	/**
	 * Adds `files` and fills in each `crc32` that is null. Skips and returns those that are
	 * unreadable or have another SHA-256 than when they were saved.
	 */
	async addFiles(directory: string, files: StoredFile[]): Promise<Set<StoredFile>> {
		this.monitor.setProgress({ phase: "packing", processedBytes: 0, totalBytes: sumSizes(files) });
		const checkedFiles = pMapIterable(
			files,
			async (file) => {
				const sourcePath = `${directory}/${file.path}`;
				return { file, sourcePath, isIntact: await this.hasSha256(sourcePath, file.sha256) };
			},
			{ concurrency: HASH_LOOKAHEAD },
		);
		const damagedFiles = new Set<StoredFile>();
		for await (const { file, sourcePath, isIntact } of checkedFiles) {
			await this.monitor.runCheckpoint();
			if (isIntact) {
				await this.addFile(file, sourcePath);
			} else {
				damagedFiles.add(file);
				this.context.library.snapshots.suspectPaths.add(sourcePath);
				this.monitor.addProcessedBytes(file.sizeBytes);
			}
		}
		await this.recordChecksums();
		return damagedFiles;
	}

	addTexts(hashes: string[]): Promise<void> {
		return addTextEntries(this.context.library, this.zipWriter, hashes, this.monitor);
	}

	/** The manifest is the last entry, next to the directory that is read with it. */
	async closeWithManifest(manifest: Manifest, { isForDrive = false }: PackOptions): Promise<void> {
		const shouldDeflate = isForDrive && manifest.records.length >= MIN_DOCUMENTS_TO_DEFLATE;
		const entry = new BufferedEntry(this.monitor, { shouldDeflate });
		await serializeManifest(manifest, this.monitor, entry);
		await entry.writeEntry(this.zipWriter, MANIFEST_NAME);
		await this.zipWriter.close();
	}

	/** Retries a failed read once, so that a transient error does not omit an intact file. */
	private async hasSha256(path: string, expectedSha256: string): Promise<boolean> {
		const computeSha256 = (): Promise<string> =>
			this.context.device.fileSystem.hashFile(path, "sha256");
		try {
			return (await computeSha256().catch(computeSha256)) === expectedSha256;
		} catch {
			return false;
		}
	}

	private async addFile(file: StoredFile, sourcePath: string): Promise<void> {
		const { sizeBytes } = file;
		const crc32 = file.crc32 ?? (await this.fillChecksum(file, sourcePath));
		await this.zipWriter.startEntry({ name: FILES_PREFIX + file.path, sizeBytes, crc32 });
		for (let offset = 0; offset < sizeBytes; offset += CHUNK_BYTES) {
			const length = Math.min(CHUNK_BYTES, sizeBytes - offset);
			const { fileSystem } = this.context.device;
			await this.zipWriter.writeBytes(await readExactRange(fileSystem, sourcePath, offset, length));
			this.monitor.addProcessedBytes(length);
		}
	}

	private async fillChecksum(file: StoredFile, sourcePath: string): Promise<number> {
		const { checksums } = this.context.library;
		const crc32 = await checksums.computeCrc32(sourcePath, file.sizeBytes, () =>
			this.monitor.runCheckpoint(),
		);
		if (crc32 === null) {
			throw new AppError("archive.errors.storageFailed", "A verified file became unreadable");
		}
		file.crc32 = crc32;
		if (this.unrecordedFiles.push(file) === CHECKSUMS_PER_TRANSACTION) await this.recordChecksums();
		return crc32;
	}

	private async recordChecksums(): Promise<void> {
		if (this.unrecordedFiles.length === 0) return;
		await this.context.library.checksums.recordChecksums(this.unrecordedFiles);
		this.unrecordedFiles = [];
	}
}
