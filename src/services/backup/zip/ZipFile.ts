import type { Bytes } from "@/device/core/types";
import { AppError } from "@/utils/AppError";
import { MEGABYTE } from "@/utils/limits";
import { assertIntact } from "../archive/errors";
import { CHUNK_BYTES, type WriteChunk } from "../archive/fileStreams";
import type { TaskMonitor } from "../archive/TaskMonitor";
import type { ArchiveSource, ByteRange } from "../archive/types";
import {
	createView,
	type DirectoryEntry,
	locateDirectory,
	MAX_TAIL_BYTES,
	parseDirectory,
} from "./centralDirectory";
import { Inflater, MAX_STEP_INPUT_BYTES } from "./Inflater";
import { LOCAL_HEADER_BYTES, METHODS } from "./zipFormat";

const ZIP_SIGNATURE = "PK";
// The central directory is read in one piece.
const MAX_DIRECTORY_BYTES = 128 * MEGABYTE;
// Other zip tools add fields to a local header that the central directory does not declare.
const EXTRA_FIELD_BYTES = 64;

/** Reads a zip through its central directory. */
export class ZipFile {
	constructor(
		readonly source: ArchiveSource,
		private readonly monitor: TaskMonitor,
	) {}

	async listEntries(): Promise<DirectoryEntry[]> {
		const { sizeBytes } = this.source;
		const tailOffset = Math.max(sizeBytes - MAX_TAIL_BYTES, 0);
		const tail = await this.readRange(tailOffset, sizeBytes - tailOffset);
		const location = locateDirectory(tail, tailOffset);
		if (!location && !(await this.hasZipSignature())) {
			throw new AppError("archive.errors.notABackup", "The file has no zip signature");
		}
		assertIntact(location, "The zip has no end record");
		const { offset, length, prefixBytes } = location;
		assertIntact(length <= MAX_DIRECTORY_BYTES, `length ${length} is above MAX_DIRECTORY_BYTES`);
		return parseDirectory(await this.readRange(offset, length), prefixBytes, this.monitor);
	}

	/** The local header and the content of `entry`. */
	getEntryRange({ name, offset, compressedBytes }: DirectoryEntry): ByteRange {
		const entryBytes = LOCAL_HEADER_BYTES + name.length + EXTRA_FIELD_BYTES + compressedBytes;
		assertIntact(offset < this.source.sizeBytes, "An entry starts after the end of the archive");
		return { offset, length: Math.min(entryBytes, this.source.sizeBytes - offset) };
	}

	/** Passes on at most `entry.sizeBytes` bytes, and checks no checksum. */
	async readEntry(entry: DirectoryEntry, writeChunk: WriteChunk): Promise<void> {
		if (!Object.values<number | null>(METHODS).includes(entry.method)) {
			throw new AppError("archive.errors.unsupported", `An entry has method ${entry.method}`);
		}
		const header = createView(await this.readRange(entry.offset, LOCAL_HEADER_BYTES));
		const [nameBytes, extraBytes] = [header.getUint16(26, true), header.getUint16(28, true)];
		const start = entry.offset + LOCAL_HEADER_BYTES + nameBytes + extraBytes;
		if (entry.method !== METHODS.store) return this.inflateEntry(entry, start, writeChunk);

		for (let offset = 0; offset < entry.sizeBytes; offset += CHUNK_BYTES) {
			const length = Math.min(CHUNK_BYTES, entry.sizeBytes - offset);
			await writeChunk(await this.readRange(start + offset, length));
		}
	}

	private async inflateEntry(
		{ method, compressedBytes, sizeBytes }: DirectoryEntry,
		start: number,
		writeChunk: WriteChunk,
	): Promise<void> {
		const inflater = new Inflater(method === METHODS.deflate64);
		let inputBytes = 0;
		let outputBytes = 0;
		while (!inflater.isFinished) {
			if (inflater.input.remainingBytes < MAX_STEP_INPUT_BYTES && inputBytes < compressedBytes) {
				const length = Math.min(CHUNK_BYTES, compressedBytes - inputBytes);
				inflater.input.appendBytes(await this.readRange(start + inputBytes, length));
				inputBytes += length;
			}
			const chunk = inflater.runStep();
			outputBytes += chunk.length;
			assertIntact(outputBytes <= sizeBytes, "An entry inflates past its sizeBytes");
			await this.monitor.runCheckpoint();
			if (chunk.length > 0) await writeChunk(chunk);
		}
	}

	private async hasZipSignature(): Promise<boolean> {
		const length = Math.min(ZIP_SIGNATURE.length, this.source.sizeBytes);
		return String.fromCharCode(...(await this.readRange(0, length))) === ZIP_SIGNATURE;
	}

	private async readRange(offset: number, length: number): Promise<Bytes> {
		if (length === 0) return new Uint8Array();
		assertIntact(offset + length <= this.source.sizeBytes, "A range ends after the archive");
		const bytes = await this.source.readRange(offset, length).catch((cause) => {
			if (cause instanceof AppError) throw cause;
			throw new AppError("archive.errors.storageFailed", "source.readRange failed", { cause });
		});
		await this.monitor.runCheckpoint();
		return bytes;
	}
}
