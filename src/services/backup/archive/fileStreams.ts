import { configure, Reader } from "@zip.js/zip.js/lib/zip-core-native.js";
import type { Bytes, FileSystem } from "@/device/core/types";
import { MEGABYTE } from "@/utils/limits";
import { runStorageCall } from "./errors";

export const COMPRESSION_METHOD_STORE = 0;

const CHUNK_BYTES = {
	// Larger than a scanned page. zip.js builds no stream pipeline for an entry of one chunk.
	stored: MEGABYTE,
	// Inflating runs in JavaScript and cannot be interrupted within a chunk.
	compressed: 32 * 1024,
};

// zip.js queues the entries above this count, and starts a timer for them.
const MAX_CONCURRENT_ENTRIES = 16;

export type WriteChunk = (chunk: Uint8Array) => Promise<void>;

export function configureZip(entryType: keyof typeof CHUNK_BYTES): void {
	configure({
		useWebWorkers: false,
		maxWorkers: MAX_CONCURRENT_ENTRIES,
		chunkSize: CHUNK_BYTES[entryType],
	});
}

/** A random-access source for zip.js. `readRange` receives only ranges within `sizeBytes`. */
export class RangeReader extends Reader<void> {
	constructor(
		sizeBytes: number,
		private readonly readRange: (offset: number, length: number) => Promise<Bytes>,
	) {
		super();
		this.size = sizeBytes;
	}

	override async readUint8Array(offset: number, length: number): Promise<Bytes> {
		const availableLength = Math.min(length, this.size - offset);
		if (offset < 0 || availableLength <= 0) return new Uint8Array();
		return this.readRange(offset, availableLength);
	}
}

/** Throws when the file ends before `offset + length`. */
export function readExactRange(
	fileSystem: FileSystem,
	path: string,
	offset: number,
	length: number,
): Promise<Bytes> {
	return runStorageCall(fileSystem, async () => {
		const bytes = await fileSystem.readRange(path, offset, length);
		if (bytes.length !== length) throw new Error(`Read ${bytes.length} of ${length} bytes`);
		return bytes;
	});
}

/** Creates the file at `path`, lets `writeContent` append to it, and closes it. */
export async function writeFileInChunks<Result>(
	fileSystem: FileSystem,
	path: string,
	writeContent: (writeChunk: WriteChunk) => Promise<Result>,
): Promise<Result> {
	const writer = await runStorageCall(fileSystem, () => fileSystem.openWriter(path));
	try {
		return await writeContent((chunk) => runStorageCall(fileSystem, () => writer.write(chunk)));
	} finally {
		await runStorageCall(fileSystem, () => writer.close());
	}
}
