// The native modules of expo-file-system and react-native-blob-util.
import assert from "node:assert/strict";
import { createHash } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { pathToFileURL } from "node:url";
import { types } from "node:util";
import { DownloadTask, UploadTask } from "./network";
import { DIRECTORIES, defineAsync, IS_IOS, parseFileUri } from "./phone";

export const CONTENT_URI_PREFIX = "content://com.example.cloud.documents/document/";
const FREE_BYTES = 10 * 1024 ** 3;

function getStats(uri: string) {
	return fs.statSync(parseFileUri(uri), { throwIfNoEntry: false });
}

function resolveSourceUri(uri: string) {
	if (IS_IOS || !uri.startsWith(CONTENT_URI_PREFIX)) return parseFileUri(uri);
	return path.join(DIRECTORIES.provider, uri.slice(CONTENT_URI_PREFIX.length));
}

class FileHandle {
	offset = 0;

	constructor(private readonly descriptor: number) {}

	readBytes(length: number) {
		const bytes = new Uint8Array(length);
		const byteCount = fs.readSync(this.descriptor, bytes, 0, length, this.offset);
		this.offset += byteCount;
		return bytes.slice(0, byteCount);
	}

	writeBytes(bytes: Uint8Array) {
		assert(types.isUint8Array(bytes));
		this.offset += fs.writeSync(this.descriptor, bytes, 0, bytes.length, this.offset);
	}

	close() {
		fs.closeSync(this.descriptor);
	}
}

const readBytes = defineAsync((uri) => new Uint8Array(fs.readFileSync(resolveSourceUri(uri))));
const copyFile = defineAsync((uri, targetUri) => {
	// The provider streams through a pipe, of which the native code copies 0 bytes without an error.
	if (uri.startsWith(CONTENT_URI_PREFIX))
		fs.writeFileSync(parseFileUri(targetUri), "", { flag: "wx" });
	else fs.copyFileSync(parseFileUri(uri), parseFileUri(targetUri), fs.constants.COPYFILE_EXCL);
});

const moveFile = defineAsync((uri, targetUri) => {
	assert(!getStats(targetUri), `${targetUri} already exists`);
	fs.renameSync(parseFileUri(uri), parseFileUri(targetUri));
});

class FileSystemFile {
	constructor(readonly uri: string) {}

	validatePath() {
		resolveSourceUri(this.uri);
	}

	get exists() {
		return getStats(this.uri)?.isFile() ?? false;
	}

	get size() {
		return getStats(this.uri)?.size ?? null;
	}

	get lastModified() {
		return getStats(this.uri)?.mtimeMs ?? null;
	}

	create({ overwrite = false } = {}) {
		fs.writeFileSync(parseFileUri(this.uri), "", { flag: overwrite ? "w" : "wx" });
	}

	delete() {
		fs.unlinkSync(parseFileUri(this.uri));
	}

	write(bytes: Uint8Array) {
		fs.writeFileSync(parseFileUri(this.uri), bytes);
	}

	bytes() {
		return readBytes(this.uri);
	}

	copy(target: FileSystemFile) {
		return copyFile(this.uri, target.uri);
	}

	move(target: FileSystemFile) {
		return moveFile(this.uri, target.uri);
	}

	/** Mode "w" does not truncate, and creates a missing file on Android only. */
	open(mode: "r" | "w") {
		const { O_RDONLY, O_WRONLY, O_CREAT } = fs.constants;
		const flags = { r: O_RDONLY, w: IS_IOS ? O_WRONLY : O_WRONLY | O_CREAT };
		return new FileHandle(fs.openSync(parseFileUri(this.uri), flags[mode]));
	}
}

class FileSystemDirectory {
	readonly uri: string;

	constructor(uri: string) {
		this.uri = uri.replace(/\/?$/, "/");
	}

	validatePath() {
		parseFileUri(this.uri);
	}

	get exists() {
		return getStats(this.uri)?.isDirectory() ?? false;
	}

	create({ intermediates = false, idempotent = false } = {}) {
		if (this.exists) assert(idempotent, `${this.uri} already exists`);
		else fs.mkdirSync(parseFileUri(this.uri), { recursive: intermediates });
	}

	listAsRecords() {
		return fs.readdirSync(parseFileUri(this.uri), { withFileTypes: true }).map((entry) => ({
			isDirectory: entry.isDirectory(),
			uri: this.uri + encodeURIComponent(entry.name),
		}));
	}
}

export const FileSystem = {
	documentDirectory: `${pathToFileURL(DIRECTORIES.document)}/`,
	cacheDirectory: `${pathToFileURL(DIRECTORIES.cache)}/`,
	// On iOS, all free space is purgeable, and this property leaves that out.
	availableDiskSpace: IS_IOS ? 0 : FREE_BYTES,
	FileSystemFile,
	FileSystemDirectory,
	FileSystemUploadTask: UploadTask,
	FileSystemDownloadTask: DownloadTask,
};

/**
 * The legacy module checks the permission of `<path>/..`. Outside the document and cache
 * directories iOS asks the system, which cannot resolve that path for a file.
 */
function isDeletableByLegacyModule(entryPath: string) {
	const isInternal = [DIRECTORIES.document, DIRECTORIES.cache].some((directory) =>
		entryPath.startsWith(`${directory}/`),
	);
	return isInternal || (IS_IOS && fs.existsSync(`${entryPath}/..`));
}

export const ExponentFileSystem = {
	copyAsync: defineAsync(({ from, to }) =>
		fs.copyFileSync(resolveSourceUri(from), parseFileUri(to)),
	),
	getFreeDiskStorageAsync: defineAsync(() => FREE_BYTES),
	writeAsStringAsync: defineAsync((uri, text, { encoding }) => {
		assert.equal(encoding, "base64");
		fs.writeFileSync(parseFileUri(uri), text, encoding);
	}),
	readDirectoryAsync: defineAsync((uri) => [...fs.readdirSync(parseFileUri(uri))]),
	deleteAsync: defineAsync((uri, { idempotent = false }) => {
		assert(isDeletableByLegacyModule(parseFileUri(uri)), `${uri}/.. is not writable`);
		fs.rmSync(parseFileUri(uri), { recursive: true, force: idempotent });
	}),
};

export const ReactNativeBlobUtil = {
	getConstants: () => ({ DocumentDir: DIRECTORIES.document, CacheDir: DIRECTORIES.cache }),
	hash: defineAsync((filePath, algorithm) =>
		createHash(algorithm).update(fs.readFileSync(filePath)).digest("hex"),
	),
	excludeFromBackupKey: defineAsync((uri) => assert(IS_IOS && getStats(uri))),
	unlink: (filePath, callback) => fs.rm(filePath, callback),
	// The library checks at import that these exist.
	fetchBlob: jest.fn(),
	fetchBlobForm: jest.fn(),
	addListener: jest.fn(),
	removeListeners: jest.fn(),
};
