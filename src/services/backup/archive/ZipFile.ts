import {
	ERR_ENCRYPTED,
	ERR_UNSUPPORTED_COMPRESSION,
	type FileEntry,
	type GetEntriesOptions,
	ZipReader,
} from "@zip.js/zip.js/lib/zip-core-native.js";
import type { FileSystem } from "@/device/core/types";
import { AppError } from "@/utils/AppError";
import { MEGABYTE } from "@/utils/limits";
import { assertIntact, runStorageCall } from "./errors";
import { RangeReader, readExactRange, type WriteChunk } from "./fileStreams";
import type { TaskMonitor } from "./TaskMonitor";

const ZIP_SIGNATURE = "PK";
// zip.js reads the central directory in one piece, and trusts the size that the archive declares.
const MAX_READ_BYTES = 128 * MEGABYTE;
const UNSUPPORTED_MESSAGES = [ERR_ENCRYPTED, ERR_UNSUPPORTED_COMPRESSION];

/** Callbacks throw only `AppError`, so any other error is zip.js rejecting the data. */
function convertZipError(cause: unknown): AppError {
	if (cause instanceof AppError) return cause;
	const isUnsupported = cause instanceof Error && UNSUPPORTED_MESSAGES.includes(cause.message);
	const code = isUnsupported ? "archive.errors.unsupported" : "archive.errors.damaged";
	return new AppError(code, "zip.js cannot read the archive", { cause });
}

/** Reads a zip file on disk through its central directory. */
export class ZipFile {
	private constructor(
		private readonly source: RangeReader,
		private readonly monitor: TaskMonitor,
	) {}

	static async open(fileSystem: FileSystem, path: string, monitor: TaskMonitor): Promise<ZipFile> {
		const sizeBytes = await runStorageCall(fileSystem, () => fileSystem.getFileSize(path));
		if (sizeBytes === null) {
			throw new AppError("archive.errors.storageFailed", "No file exists at path");
		}
		const source = new RangeReader(sizeBytes, async (offset, length) => {
			assertIntact(length <= MAX_READ_BYTES, `length ${length} is above MAX_READ_BYTES`);
			await monitor.runCheckpoint();
			return readExactRange(fileSystem, path, offset, length);
		});
		const signature = await source.readUint8Array(0, ZIP_SIGNATURE.length);
		if (String.fromCharCode(...signature) !== ZIP_SIGNATURE) {
			throw new AppError("archive.errors.notABackup", "The file has no zip signature");
		}
		return new ZipFile(source, monitor);
	}

	get sizeBytes(): number {
		return this.source.size;
	}

	/** Parses the central directory on each call, because an entry occupies kilobytes of memory. */
	async *listFileEntries(
		filenameValidation: GetEntriesOptions["filenameValidation"] = "balanced",
	): AsyncGenerator<FileEntry> {
		const entries = new ZipReader(this.source).getEntriesGenerator({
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
			throw convertZipError(error);
		}
	}

	/** Rejects as soon as the content exceeds `entry.uncompressedSize`. */
	async readEntry(
		entry: FileEntry,
		writeChunk: WriteChunk,
		{ checkCrc32 = false } = {},
	): Promise<void> {
		const destination = new WritableStream<Uint8Array>({
			write: async (chunk) => {
				await this.monitor.runCheckpoint();
				await writeChunk(chunk);
			},
		});
		try {
			// The overlap check retains every entry. The manifest already bounds the total output.
			await entry.getData(destination, { checkCrc32, checkOverlappingEntry: false });
		} catch (error) {
			throw convertZipError(error);
		}
	}
}
