import { ZipWriter } from "@zip.js/zip.js/lib/zip-core-native.js";
import { pMapIterable } from "p-map";
import type { FileSystem } from "@/device/core/types";
import type { LibrarySnapshot } from "@/services/library/LibrarySnapshots";
import type { StoredFile } from "@/services/library/types";
import { sumSizes } from "@/utils/sumSizes";
import {
	COMPRESSION_METHOD_STORE,
	configureZip,
	RangeReader,
	readExactRange,
	type WriteChunk,
} from "./fileStreams";
import { FILES_PREFIX, MANIFEST_NAME } from "./format";
import { omitDamagedFiles } from "./omitDamagedFiles";
import { serializeManifest } from "./serializeManifest";
import type { TaskMonitor } from "./TaskMonitor";
import type { ArchiveSummary } from "./types";

// The number of files that are hashed natively ahead of the one that is being written.
const HASH_LOOKAHEAD = 8;

/** Writes one snapshot as a zip. Entries are stored, because their formats are compressed. */
export class ArchiveWriter {
	private readonly zipWriter: ZipWriter<unknown>;
	private sizeBytes = 0;

	constructor(
		private readonly fileSystem: FileSystem,
		private readonly monitor: TaskMonitor,
		writeChunk: WriteChunk,
	) {
		const destination = new WritableStream<Uint8Array>({
			write: async (chunk) => {
				await monitor.runCheckpoint();
				await writeChunk(chunk);
				this.sizeBytes += chunk.length;
			},
		});
		configureZip("stored");
		this.zipWriter = new ZipWriter(destination, {
			compressionMethod: COMPRESSION_METHOD_STORE,
			lastModDate: new Date(),
			extendedTimestamp: false,
		});
	}

	async writeSnapshot(snapshot: LibrarySnapshot): Promise<ArchiveSummary> {
		const files = await this.addIntactFiles(snapshot.directory, snapshot.tables.files);
		const { tables, omissions } = await omitDamagedFiles(snapshot.tables, files, this.monitor);
		await this.addManifest(await serializeManifest(tables, omissions, this.monitor));
		await this.zipWriter.close();
		return {
			sizeBytes: this.sizeBytes,
			documentCount: tables.documents.length,
			revision: snapshot.revision,
			omissions,
		};
	}

	/** Skips each file that is unreadable or has another SHA-256 than when it was saved. */
	private async addIntactFiles(directory: string, files: StoredFile[]): Promise<StoredFile[]> {
		this.monitor.setProgress({ phase: "packing", processedBytes: 0, totalBytes: sumSizes(files) });
		const checkedFiles = pMapIterable(
			files,
			async (file) => {
				const sourcePath = `${directory}/${file.path}`;
				return { file, sourcePath, isIntact: await this.hasSha256(sourcePath, file.sha256) };
			},
			{ concurrency: HASH_LOOKAHEAD },
		);
		const addedFiles: StoredFile[] = [];
		for await (const { file, sourcePath, isIntact } of checkedFiles) {
			await this.monitor.runCheckpoint();
			if (isIntact) addedFiles.push(await this.addFile(file, sourcePath));
			else this.monitor.addProcessedBytes(file.sizeBytes);
		}
		return addedFiles;
	}

	/** Retries a failed read once, so that a transient error does not omit an intact file. */
	private async hasSha256(path: string, expectedSha256: string): Promise<boolean> {
		const computeSha256 = () => this.fileSystem.hashFile(path, "sha256");
		try {
			return (await computeSha256().catch(computeSha256)) === expectedSha256;
		} catch {
			return false;
		}
	}

	/** Returns `file` with its CRC-32, which zip.js computes when none is recorded yet. */
	private async addFile(file: StoredFile, sourcePath: string): Promise<StoredFile> {
		const source = new RangeReader(file.sizeBytes, (offset, length) => {
			this.monitor.addProcessedBytes(length);
			return readExactRange(this.fileSystem, sourcePath, offset, length);
		});
		const options =
			file.crc32 === null
				? {}
				: { passThrough: true, crc32: file.crc32, uncompressedSize: file.sizeBytes };
		const { crc32 = 0 } = await this.zipWriter.add(FILES_PREFIX + file.path, source, options);
		return { ...file, crc32 };
	}

	private async addManifest(text: string): Promise<void> {
		const bytes = new TextEncoder().encode(text);
		const source = new RangeReader(bytes.length, async (offset, length) => {
			await this.monitor.runCheckpoint();
			return bytes.slice(offset, offset + length);
		});
		await this.zipWriter.add(MANIFEST_NAME, source);
	}
}
