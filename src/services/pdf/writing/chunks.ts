import type { FileSystem } from "@/device/core/types";
import type { PdfTask } from "../PdfTask";

const BYTES_PER_WRITE = 1024 * 1024;

/** A whole file, which is read only when it is written. */
export interface FileChunk {
	path: string;
	sizeBytes: number;
}

/** A part of an output file. A string must be ASCII. */
export type Chunk = string | Uint8Array | FileChunk;

function isFileChunk(chunk: Chunk): chunk is FileChunk {
	return typeof chunk !== "string" && "path" in chunk;
}

export function getChunksSize(chunks: Chunk[]): number {
	let sizeBytes = 0;
	for (const chunk of chunks) sizeBytes += isFileChunk(chunk) ? chunk.sizeBytes : chunk.length;
	return sizeBytes;
}

export async function getFileChunk(fileSystem: FileSystem, path: string): Promise<FileChunk> {
	const sizeBytes = await fileSystem.getFileSize(path);
	if (sizeBytes === null) throw new Error(`The file ${path} does not exist`);
	return { path, sizeBytes };
}

/** Adds the written bytes to the progress of `task`. */
export async function writeChunks(
	fileSystem: FileSystem,
	chunks: Chunk[],
	targetPath: string,
	task: PdfTask,
): Promise<void> {
	const [firstChunk] = chunks;
	if (chunks.length === 1 && isFileChunk(firstChunk)) {
		await fileSystem.copyFile(firstChunk.path, targetPath);
		return task.runCheckpoint(firstChunk.sizeBytes);
	}
	const encoder = new TextEncoder();
	const writer = await fileSystem.openWriter(targetPath);
	const buffer = new Uint8Array(Math.min(BYTES_PER_WRITE, getChunksSize(chunks)));
	let bufferedBytes = 0;
	try {
		for (const chunk of chunks) {
			const content = isFileChunk(chunk) ? await fileSystem.readFile(chunk.path) : chunk;
			let bytes = typeof content === "string" ? encoder.encode(content) : content;
			while (bufferedBytes + bytes.length > buffer.length) {
				const freeBytes = buffer.length - bufferedBytes;
				buffer.set(bytes.subarray(0, freeBytes), bufferedBytes);
				await writer.write(buffer);
				await task.runCheckpoint(buffer.length);
				bytes = bytes.subarray(freeBytes);
				bufferedBytes = 0;
			}
			buffer.set(bytes, bufferedBytes);
			bufferedBytes += bytes.length;
		}
		await writer.write(buffer.slice(0, bufferedBytes));
		await task.runCheckpoint(bufferedBytes);
	} finally {
		await writer.close();
	}
}
