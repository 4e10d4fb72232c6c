import { Deflate } from "fflate";
import { updateCrc32 } from "@/utils/updateCrc32";
import type { TaskMonitor } from "../archive/TaskMonitor";
import type { ZipWriter } from "./ZipWriter";

// About 8 ms of deflating in an interpreter.
const SLICE_BYTES = 8 * 1024;

/** Holds generated content in memory, because a local header precedes it with its size and CRC-32. */
export class BufferedEntry {
	sizeBytes = 0;
	private crc32 = 0;
	private readonly chunks: Uint8Array[] = [];
	private readonly deflater: Deflate | undefined;

	constructor(
		private readonly monitor: TaskMonitor,
		{ shouldDeflate = false } = {},
	) {
		if (shouldDeflate)
			this.deflater = new Deflate({ level: 1 }, (chunk) => this.chunks.push(chunk));
	}

	async appendBytes(bytes: Uint8Array): Promise<void> {
		for (let offset = 0; offset < bytes.length; offset += SLICE_BYTES) {
			await this.monitor.runCheckpoint();
			const slice = bytes.subarray(offset, offset + SLICE_BYTES);
			this.crc32 = updateCrc32(slice, this.crc32);
			this.deflater?.push(slice);
			// fflate would otherwise collect the first 96 KB and deflate them in one task.
			this.deflater?.flush();
		}
		if (!this.deflater) this.chunks.push(bytes);
		this.sizeBytes += bytes.length;
	}

	async writeEntry(zipWriter: ZipWriter, name: string): Promise<void> {
		const { sizeBytes, crc32, chunks, deflater } = this;
		deflater?.push(new Uint8Array(), true);
		const deflatedBytes = deflater && chunks.reduce((total, { length }) => total + length, 0);
		await zipWriter.startEntry({ name, sizeBytes, crc32, deflatedBytes });
		for (const chunk of chunks) await zipWriter.writeBytes(chunk);
	}
}

export async function addTextEntry(
	zipWriter: ZipWriter,
	name: string,
	text: string,
	monitor: TaskMonitor,
): Promise<void> {
	const entry = new BufferedEntry(monitor);
	await entry.appendBytes(new TextEncoder().encode(text));
	await entry.writeEntry(zipWriter, name);
}
