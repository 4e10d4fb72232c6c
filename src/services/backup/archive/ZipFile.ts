import {
	configure,
	ERR_ENCRYPTED,
	ERR_UNSUPPORTED_COMPRESSION,
	type FileEntry,
	type GetEntriesOptions,
	Reader,
	ZipReader,
} from "@zip.js/zip.js/lib/zip-core-native.js";
import type { Bytes } from "@/device/core/types";
import { AppError } from "@/utils/AppError";
import { MEGABYTE } from "@/utils/limits";
import { assertIntact } from "./errors";
import { CHUNK_BYTES, type WriteChunk } from "./fileStreams";
import type { TaskMonitor } from "./TaskMonitor";
import type { ArchiveSource } from "./types";

const ZIP_SIGNATURE = "PK";
// zip.js reads the central directory in one piece, and trusts the size that the archive declares.
const MAX_READ_BYTES = 128 * MEGABYTE;
const UNSUPPORTED_MESSAGES = [ERR_ENCRYPTED, ERR_UNSUPPORTED_COMPRESSION];
const COMPRESSION_METHOD_STORE = 0;
// Inflating runs in JavaScript and cannot be interrupted within a chunk.
const COMPRESSED_CHUNK_BYTES = 32 * 1024;
// zip.js queues the entries above this count, and starts a timer for them.
const MAX_CONCURRENT_ENTRIES = 16;

class SourceReader extends Reader<void> {
	constructor(
		private readonly source: ArchiveSource,
		private readonly monitor: TaskMonitor,
	) {
		super();
		this.size = source.sizeBytes;
	}

	override async readUint8Array(offset: number, requestedLength: number): Promise<Bytes> {
		const length = Math.min(requestedLength, this.size - offset);
		if (offset < 0 || length <= 0) return new Uint8Array();
		assertIntact(length <= MAX_READ_BYTES, `length ${length} is above MAX_READ_BYTES`);
		await this.monitor.runCheckpoint();
		return this.source.readRange(offset, length).catch((cause) => {
			if (cause instanceof AppError) throw cause;
			throw new AppError("archive.errors.storageFailed", "source.readRange failed", { cause });
		});
	}
}

/** Reads a zip through its central directory. */
export class ZipFile {
	private readonly reader: SourceReader;

	constructor(
		readonly source: ArchiveSource,
		private readonly monitor: TaskMonitor,
	) {
		this.reader = new SourceReader(source, monitor);
	}

	/** Parses the central directory on each call, because an entry occupies kilobytes of memory. */
	async *listFileEntries(
		filenameValidation: GetEntriesOptions["filenameValidation"] = "balanced",
	): AsyncGenerator<FileEntry> {
		const entries = new ZipReader(this.reader).getEntriesGenerator({
			filenameValidation,
			// Windows PowerShell separates path segments with backslashes.
			normalizeFilename: (filename) => filename.replaceAll("\\", "/"),
		});
		try {
			for await (const entry of entries) {
				await this.monitor.runCheckpoint();
				if (!entry.directory) yield entry;
			}
		} catch (error) {
			throw await this.convertError(error);
		}
	}

	/** Rejects as soon as the content exceeds `entry.uncompressedSize`. Checks no checksum. */
	async readEntry(entry: FileEntry, writeChunk: WriteChunk): Promise<void> {
		const destination = new WritableStream<Uint8Array>({
			write: async (chunk) => {
				await this.monitor.runCheckpoint();
				await writeChunk(chunk);
			},
		});
		const isStored = entry.compressionMethod === COMPRESSION_METHOD_STORE;
		configure({
			useWebWorkers: false,
			maxWorkers: MAX_CONCURRENT_ENTRIES,
			chunkSize: isStored ? CHUNK_BYTES : COMPRESSED_CHUNK_BYTES,
		});
		try {
			// The overlap check retains every entry. The manifest already bounds the total output.
			await entry.getData(destination, { checkCrc32: false, checkOverlappingEntry: false });
		} catch (error) {
			throw await this.convertError(error);
		}
	}

	/** Callbacks throw only `AppError`, so any other error is zip.js rejecting the data. */
	private async convertError(cause: unknown): Promise<AppError> {
		if (cause instanceof AppError) return cause;
		const signature = await this.reader.readUint8Array(0, ZIP_SIGNATURE.length);
		if (String.fromCharCode(...signature) !== ZIP_SIGNATURE) {
			return new AppError("archive.errors.notABackup", "The file has no zip signature");
		}
		const isUnsupported = cause instanceof Error && UNSUPPORTED_MESSAGES.includes(cause.message);
		const code = isUnsupported ? "archive.errors.unsupported" : "archive.errors.damaged";
		return new AppError(code, "zip.js cannot read the archive", { cause });
	}
}
