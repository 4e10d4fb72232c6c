import type { Bytes, FileSystem } from "@/device/core/types";
import { AppError } from "@/utils/AppError";
import { MEGABYTE } from "@/utils/limits";
import { runStorageCall } from "./errors";
import type { ArchiveSource } from "./types";

/** Larger than a scanned page, so that most files take one read. */
export const CHUNK_BYTES = MEGABYTE;

export type WriteChunk = (chunk: Uint8Array) => Promise<void>;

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

export async function openFileSource(fileSystem: FileSystem, path: string): Promise<ArchiveSource> {
	const sizeBytes = await runStorageCall(fileSystem, () => fileSystem.getFileSize(path));
	if (sizeBytes === null) {
		throw new AppError("archive.errors.storageFailed", "No file exists at path");
	}
	return {
		id: path,
		sizeBytes,
		readRange: (offset, length) => readExactRange(fileSystem, path, offset, length),
	};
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
