import { md5 } from "@noble/hashes/legacy.js";
import { bytesToHex } from "@noble/hashes/utils.js";
import type { Bytes, FileSystem } from "@/device/core/types";
import { MEGABYTE } from "@/utils/limits";
import { readUrlOptions } from "../../urlOptions";
import {
	getDirectoryHandle,
	moveFile,
	openWritable,
	readBlob,
	removeEntry,
	writeBlob,
} from "./opfs";

async function catchNotFound<Result>(operation: Promise<Result>): Promise<Result | null> {
	try {
		return await operation;
	} catch (error) {
		if (error instanceof DOMException && error.name === "NotFoundError") return null;
		throw error;
	}
}

async function deleteEntry(path: string): Promise<void> {
	await catchNotFound(removeEntry(path));
}

async function readBytes(blob: Blob): Promise<Bytes> {
	return new Uint8Array(await blob.arrayBuffer());
}

async function computeSha256(blob: Blob): Promise<Uint8Array> {
	return new Uint8Array(await crypto.subtle.digest("SHA-256", await blob.arrayBuffer()));
}

// Web Crypto has no MD5.
async function computeMd5(blob: Blob): Promise<Uint8Array> {
	const hash = md5.create();
	await blob.stream().pipeTo(new WritableStream({ write: (chunk) => void hash.update(chunk) }));
	return hash.digest();
}

export const fileSystem: FileSystem = {
	async createDirectory(path) {
		await getDirectoryHandle(path, true);
	},
	async listDirectory(path) {
		const handle = await catchNotFound(getDirectoryHandle(path));
		return handle ? Array.fromAsync(handle.keys()) : [];
	},
	deleteDirectory: deleteEntry,
	getFileSize: async (path) => (await catchNotFound(readBlob(path)))?.size ?? null,
	getModificationTime: async (path) => (await catchNotFound(readBlob(path)))?.lastModified ?? null,
	readFile: async (path) => readBytes(await readBlob(path)),
	readRange: async (path, offset, length) =>
		readBytes((await readBlob(path)).slice(offset, offset + length)),
	writeFile: (path, bytes) => writeBlob(path, bytes as Bytes),
	async openWriter(path) {
		const writable = await openWritable(path);
		return { write: (bytes) => writable.write(bytes as Bytes), close: () => writable.close() };
	},
	copyFile: async (sourcePath, targetPath) => writeBlob(targetPath, await readBlob(sourcePath)),
	moveFile,
	copyExternalFile: async (sourceUri, targetPath) =>
		writeBlob(targetPath, await (await fetch(sourceUri)).blob()),
	deleteFile: deleteEntry,
	async hashFile(path, algorithm) {
		const computeDigest = algorithm === "md5" ? computeMd5 : computeSha256;
		return bytesToHex(await computeDigest(await readBlob(path)));
	},
	async getFreeBytes() {
		const { freeMegabytes } = readUrlOptions();
		if (freeMegabytes !== null) return freeMegabytes * MEGABYTE;
		const { quota = 0, usage = 0 } = await navigator.storage.estimate();
		return quota - usage;
	},
};
