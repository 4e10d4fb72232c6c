import { updateCrc32 } from "@/utils/updateCrc32";
import type { TaskMonitor } from "../archive/TaskMonitor";
import type { ZipWriter } from "./ZipWriter";

// About 5 ms of CRC-32 in an interpreter.
const SLICE_BYTES = 256 * 1024;

/** Adds an entry whose content is the concatenation of `chunks`. */
export async function addEntry(
	zipWriter: ZipWriter,
	name: string,
	chunks: Uint8Array[],
	monitor: TaskMonitor,
): Promise<void> {
	let crc32 = 0;
	let sizeBytes = 0;
	for (const chunk of chunks) {
		for (let offset = 0; offset < chunk.length; offset += SLICE_BYTES) {
			await monitor.runCheckpoint();
			crc32 = updateCrc32(chunk.subarray(offset, offset + SLICE_BYTES), crc32);
		}
		sizeBytes += chunk.length;
	}
	await zipWriter.startEntry({ name, sizeBytes, crc32 });
	for (const chunk of chunks) await zipWriter.writeBytes(chunk);
}
