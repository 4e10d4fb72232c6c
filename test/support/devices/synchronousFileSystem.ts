import { createHash } from "node:crypto";
import fs from "node:fs";
import type { FileSystem } from "@/device/core/types";
import { createNodeFileSystem } from "../../../dev/node/fileSystem";

/** For many small files, on which Node's thread pool costs more than the system calls. */
export function createSynchronousFileSystem(rootDirectory: string): FileSystem {
	const resolvePath = (path: string) => `${rootDirectory}/${path}`;
	const getStats = (path: string) => fs.statSync(resolvePath(path), { throwIfNoEntry: false });
	const readBytes = (path: string) => new Uint8Array(fs.readFileSync(resolvePath(path)));
	return {
		...createNodeFileSystem(rootDirectory),
		createDirectory: async (path) => void fs.mkdirSync(resolvePath(path), { recursive: true }),
		listDirectory: async (path) => (getStats(path) ? fs.readdirSync(resolvePath(path)) : []),
		getFileSize: async (path) => getStats(path)?.size ?? null,
		getModificationTime: async (path) => getStats(path)?.mtimeMs ?? null,
		readFile: async (path) => readBytes(path),
		readRange: async (path, offset, length) => readBytes(path).slice(offset, offset + length),
		writeFile: async (path, bytes) => fs.writeFileSync(resolvePath(path), bytes),
		copyFile: async (sourcePath, targetPath) =>
			fs.copyFileSync(resolvePath(sourcePath), resolvePath(targetPath), fs.constants.COPYFILE_EXCL),
		deleteFile: async (path) => fs.rmSync(resolvePath(path), { force: true }),
		hashFile: async (path, algorithm) =>
			createHash(algorithm).update(readBytes(path)).digest("hex"),
	};
}
