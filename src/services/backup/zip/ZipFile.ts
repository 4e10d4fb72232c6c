import {
	ERR_ENCRYPTED,
	ERR_UNSUPPORTED_COMPRESSION,
	type FileEntry,
	Reader,
	ZipReader,
} from "@zip.js/zip.js/lib/zip-core-custom.js";
import type { Bytes } from "@/device/core/types";
import { AppError } from "@/utils/AppError";
import { MEGABYTE } from "@/utils/limits";
import { assertIntact } from "../archive/errors";
import { CHUNK_BYTES, type WriteChunk } from "../archive/fileStreams";
import type { TaskMonitor } from "../archive/TaskMonitor";
import type { ArchiveSource, ByteRange } from "../archive/types";
import { createInflater } from "./createInflater";
import { METHODS } from "./ZipWriter";

const ZIP_SIGNATURE = "PK";
// zip.js reads the central directory in one piece, and trusts the size that the archive declares.
const MAX_READ_BYTES = 128 * MEGABYTE;
const UNSUPPORTED_MESSAGES = [ERR_ENCRYPTED, ERR_UNSUPPORTED_COMPRESSION];
// Inflating runs in JavaScript and cannot be interrupted within a chunk.
const COMPRESSED_CHUNK_BYTES = 16 * 1024;
// zip.js queues the entries above this count, and starts a timer for them.
const MAX_CONCURRENT_ENTRIES = 16;

const LOCAL_HEADER = { bytes: 30, nameLengthOffset: 26, extraLengthOffset: 28 };
// Other zip tools add fields to a local header that the central directory does not declare.
const EXTRA_FIELD_BYTES = 64;

/** The range covers the local header and the content. */
export interface DirectoryEntry extends ByteRange {
	name: string;
	sizeBytes: number;
	crc32: number | undefined;
	/** Undefined for a stored entry. */
	deflatedBytes: number | undefined;
	/** Only for a method that the app does not write, because it occupies kilobytes of memory. */
	encodedEntry: FileEntry | null;
}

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

	async listEntries(): Promise<DirectoryEntry[]> {
		const entries: DirectoryEntry[] = [];
		const generator = new ZipReader(this.reader).getEntriesGenerator({
			// Names are validated later, because a newer schemaVersion takes precedence.
			filenameValidation: "tolerant",
			// Windows PowerShell separates path segments with backslashes.
			normalizeFilename: (filename) => filename.replaceAll("\\", "/"),
		});
		try {
			for await (const entry of generator) {
				await this.monitor.runCheckpoint();
				if (!entry.directory) entries.push(this.describeEntry(entry));
			}
		} catch (error) {
			throw await this.convertError(error);
		}
		return entries;
	}

	/** Passes on at most `entry.sizeBytes` bytes, and checks no checksum. */
	async readEntry(entry: DirectoryEntry, writeChunk: WriteChunk): Promise<void> {
		if (entry.encodedEntry) return this.decodeEntry(entry.encodedEntry, writeChunk);
		const header = await this.readExactRange(entry.offset, LOCAL_HEADER.bytes);
		const view = new DataView(header.buffer, header.byteOffset);
		const start =
			entry.offset +
			LOCAL_HEADER.bytes +
			view.getUint16(LOCAL_HEADER.nameLengthOffset, true) +
			view.getUint16(LOCAL_HEADER.extraLengthOffset, true);
		if (entry.deflatedBytes === undefined) {
			return this.readChunks({ offset: start, length: entry.sizeBytes }, CHUNK_BYTES, writeChunk);
		}
		return this.readChunks(
			{ offset: start, length: entry.deflatedBytes },
			COMPRESSED_CHUNK_BYTES,
			createInflater(entry.sizeBytes, writeChunk),
		);
	}

	private async readChunks(
		range: ByteRange,
		chunkBytes: number,
		writeChunk: WriteChunk,
	): Promise<void> {
		for (let offset = 0; offset < range.length; offset += chunkBytes) {
			const length = Math.min(chunkBytes, range.length - offset);
			const chunk = await this.readExactRange(range.offset + offset, length);
			await this.monitor.runCheckpoint();
			await writeChunk(chunk);
		}
	}

	private describeEntry(entry: FileEntry): DirectoryEntry {
		const { filename: name, offset, uncompressedSize: sizeBytes, crc32 } = entry;
		const headerBytes = LOCAL_HEADER.bytes + entry.rawFilename.length + EXTRA_FIELD_BYTES;
		const length = Math.min(headerBytes + entry.compressedSize, this.source.sizeBytes - offset);
		assertIntact(length > 0, "An entry starts after the end of the archive");
		const deflatedBytes =
			entry.compressionMethod === METHODS.deflate ? entry.compressedSize : undefined;
		const hasAppMethod = Object.values(METHODS).includes(entry.compressionMethod);
		const encodedEntry = hasAppMethod && !entry.encrypted ? null : entry;
		return { name, offset, length, sizeBytes, crc32, deflatedBytes, encodedEntry };
	}

	private async readExactRange(offset: number, length: number): Promise<Bytes> {
		const bytes = await this.reader.readUint8Array(offset, length);
		assertIntact(bytes.length === length, "An entry ends after the end of the archive");
		return bytes;
	}

	private async decodeEntry(entry: FileEntry, writeChunk: WriteChunk): Promise<void> {
		const destination = new WritableStream<Uint8Array>({
			write: async (chunk) => {
				await this.monitor.runCheckpoint();
				await writeChunk(chunk);
			},
		});
		// Evaluating the codecs of zip.js blocks an interpreter for over 100 ms.
		const { configure } = await import("@zip.js/zip.js/lib/zip-core-native.js");
		configure({
			useWebWorkers: false,
			maxWorkers: MAX_CONCURRENT_ENTRIES,
			chunkSize: COMPRESSED_CHUNK_BYTES,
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
