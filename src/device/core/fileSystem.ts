import { Directory, File, FileMode } from "expo-file-system";
import {
	copyAsync,
	deleteAsync,
	getFreeDiskStorageAsync,
	readDirectoryAsync,
} from "expo-file-system/legacy";
import BlobUtil from "react-native-blob-util";
import { getAbsolutePath, getFileUri } from "./paths";
import type { FileSystem } from "./types";

function getFile(path: string): File {
	return new File(getFileUri(path));
}

// `delete` and `list` of the object API block the JavaScript thread, which is too slow for
// thousands of files. The functions of the legacy API run on a native queue.
function deleteEntry(path: string): Promise<void> {
	return deleteAsync(getFileUri(path), { idempotent: true });
}

export const fileSystem: FileSystem = {
	async createDirectory(path) {
		new Directory(getFileUri(path)).create({ intermediates: true, idempotent: true });
	},
	async listDirectory(path) {
		const uri = getFileUri(path);
		return new Directory(uri).exists ? readDirectoryAsync(uri) : [];
	},
	deleteDirectory: deleteEntry,
	async getFileSize(path) {
		const file = getFile(path);
		return file.exists ? file.size : null;
	},
	async getModificationTime(path) {
		const file = getFile(path);
		return file.exists ? file.lastModified : null;
	},
	readFile: (path) => getFile(path).bytes(),
	async readRange(path, offset, length) {
		const handle = getFile(path).open(FileMode.ReadOnly);
		try {
			handle.offset = offset;
			return handle.readBytes(length);
		} finally {
			handle.close();
		}
	},
	async writeFile(path, bytes) {
		getFile(path).write(bytes);
	},
	async openWriter(path) {
		const file = getFile(path);
		// `open` creates a missing file on Android only.
		file.create({ overwrite: true });
		const handle = file.open(FileMode.WriteOnly);
		return {
			write: async (bytes) => handle.writeBytes(bytes),
			close: async () => handle.close(),
		};
	},
	copyFile: (sourcePath, targetPath) => getFile(sourcePath).copy(getFile(targetPath)),
	moveFile: (sourcePath, targetPath) => getFile(sourcePath).move(getFile(targetPath)),
	async copyExternalFile(sourceUri, targetPath) {
		// `File.copy` copies the size of the descriptor, which is 0 when a provider streams the file.
		if (sourceUri.startsWith("content://"))
			await copyAsync({ from: sourceUri, to: getFileUri(targetPath) });
		else await new File(sourceUri).copy(getFile(targetPath));
	},
	deleteFile: deleteEntry,
	hashFile: (path, algorithm) => BlobUtil.fs.hash(getAbsolutePath(path), algorithm),
	// Unlike `Paths.availableDiskSpace`, this includes the space that iOS can purge. It rejects when
	// iOS cannot read the volume; a write then reports the error itself.
	getFreeBytes: () => getFreeDiskStorageAsync().catch(() => Number.POSITIVE_INFINITY),
};
