import assert from "node:assert/strict";
import { createHash } from "node:crypto";
import { existsSync } from "node:fs";
import fs from "node:fs/promises";
import path from "node:path";
import { fileURLToPath } from "node:url";
import type { FileSystem } from "@/device/core/types";

const HASH_CHUNK_BYTES = 256 * 1024;

function ignoreMissing(error: NodeJS.ErrnoException): null {
	if (error.code === "ENOENT") return null;
	throw error;
}

/** A `FileSystem` on a real directory. */
export function createNodeFileSystem(rootDirectory: string): FileSystem {
	const resolvePath = (relativePath: string): string => path.join(rootDirectory, relativePath);
	// Reused, because hashing on a phone allocates nothing on the JavaScript heap.
	const hashBuffers: Buffer[] = [];

	async function readFromFile<Result>(
		filePath: string,
		read: (handle: fs.FileHandle) => Promise<Result>,
	): Promise<Result> {
		const handle = await fs.open(resolvePath(filePath));
		return read(handle).finally(() => handle.close());
	}

	return {
		async createDirectory(directory) {
			await fs.mkdir(resolvePath(directory), { recursive: true });
		},
		listDirectory: async (directory) =>
			(await fs.readdir(resolvePath(directory)).catch(ignoreMissing)) ?? [],
		deleteDirectory: (directory) => fs.rm(resolvePath(directory), { recursive: true, force: true }),
		getFileSize: async (filePath) =>
			(await fs.stat(resolvePath(filePath)).catch(ignoreMissing))?.size ?? null,
		getModificationTime: async (filePath) =>
			(await fs.stat(resolvePath(filePath)).catch(ignoreMissing))?.mtimeMs ?? null,
		readFile: async (filePath) => new Uint8Array(await fs.readFile(resolvePath(filePath))),
		readRange: (filePath, offset, length) =>
			readFromFile(filePath, async (handle) => {
				const bytes = new Uint8Array(length);
				const { bytesRead } = await handle.read(bytes, 0, length, offset);
				return bytesRead === length ? bytes : bytes.slice(0, bytesRead);
			}),
		writeFile: (filePath, bytes) => fs.writeFile(resolvePath(filePath), bytes),
		async openWriter(filePath) {
			const handle = await fs.open(resolvePath(filePath), "w");
			return { write: (bytes) => handle.writeFile(bytes), close: () => handle.close() };
		},
		copyFile: (sourcePath, targetPath) =>
			fs.copyFile(resolvePath(sourcePath), resolvePath(targetPath), fs.constants.COPYFILE_EXCL),
		async moveFile(sourcePath, targetPath) {
			assert(!existsSync(resolvePath(targetPath)), `${targetPath} exists`);
			await fs.rename(resolvePath(sourcePath), resolvePath(targetPath));
		},
		copyExternalFile: (sourceUri, targetPath) =>
			fs.copyFile(fileURLToPath(sourceUri), resolvePath(targetPath), fs.constants.COPYFILE_EXCL),
		deleteFile: (filePath) => fs.rm(resolvePath(filePath), { force: true }),
		hashFile: (filePath, algorithm) =>
			readFromFile(filePath, async (handle) => {
				const hash = createHash(algorithm);
				const buffer = hashBuffers.pop() ?? Buffer.alloc(HASH_CHUNK_BYTES);
				let bytesRead: number;
				do {
					({ bytesRead } = await handle.read(buffer, 0, buffer.length));
					hash.update(buffer.subarray(0, bytesRead));
				} while (bytesRead > 0);
				hashBuffers.push(buffer);
				return hash.digest("hex");
			}),
		async getFreeBytes() {
			const { bavail, bsize } = await fs.statfs(rootDirectory);
			return bavail * bsize;
		},
	};
}
