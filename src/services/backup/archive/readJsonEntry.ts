import { AppError } from "@/utils/AppError";
import { updateCrc32 } from "@/utils/updateCrc32";
import type { DirectoryEntry, ZipFile } from "../zip/ZipFile";
import { assertIntact } from "./errors";
import { MAX_MANIFEST_BYTES } from "./format";
import { SlicedJsonParser } from "./SlicedJsonParser";
import type { TaskMonitor } from "./TaskMonitor";

// A phone decodes UTF-8 in JavaScript, in about 5 ms for this size.
const SLICE_BYTES = 128 * 1024;

export async function readJsonEntry(
	zipFile: ZipFile,
	entry: DirectoryEntry,
	monitor: TaskMonitor,
): Promise<unknown> {
	assertIntact(
		entry.sizeBytes <= MAX_MANIFEST_BYTES,
		`A JSON entry has ${entry.sizeBytes} bytes, more than MAX_MANIFEST_BYTES`,
	);
	const decoder = new TextDecoder();
	const parser = new SlicedJsonParser();
	let crc32 = 0;
	async function appendChunk(chunk: Uint8Array): Promise<void> {
		for (let offset = 0; offset < chunk.length; offset += SLICE_BYTES) {
			await monitor.runCheckpoint();
			const slice = chunk.subarray(offset, offset + SLICE_BYTES);
			crc32 = updateCrc32(slice, crc32);
			parser.appendText(decoder.decode(slice, { stream: true }));
		}
	}
	await zipFile.readEntry(entry, appendChunk);
	assertIntact(crc32 === entry.crc32, "The CRC-32 of a JSON entry differs from its header");
	parser.appendText(decoder.decode());
	try {
		return parser.getResult();
	} catch {
		// The message of a SyntaxError may quote document names, so it is not kept as the cause.
		throw new AppError("archive.errors.damaged", "An entry is not valid JSON");
	}
}
