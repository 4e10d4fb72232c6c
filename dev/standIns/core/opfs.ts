// Resolves `FileSystem` paths in the browser's origin private file system.
import { parseLinkName, SAMPLE_DIRECTORY } from "../../seed/sampleLinks";

function splitPath(path: string): { parentPath: string; name: string } {
	const separatorIndex = path.lastIndexOf("/");
	return {
		parentPath: path.slice(0, Math.max(0, separatorIndex)),
		name: path.slice(separatorIndex + 1),
	};
}

export async function getDirectoryHandle(
	path: string,
	create = false,
): Promise<FileSystemDirectoryHandle> {
	let handle = await navigator.storage.getDirectory();
	for (const name of path.split("/").filter(Boolean))
		handle = await handle.getDirectoryHandle(name, { create });
	return handle;
}

// A handle refers to a path, so it stays valid when its directory is deleted and created again.
const parentHandles = new Map<string, FileSystemDirectoryHandle>();

async function getParentHandle(path: string): Promise<FileSystemDirectoryHandle> {
	const { parentPath } = splitPath(path);
	const handle = parentHandles.get(parentPath) ?? (await getDirectoryHandle(parentPath));
	parentHandles.set(parentPath, handle);
	return handle;
}

async function getFileHandle(path: string, create: boolean): Promise<FileSystemFileHandle> {
	return (await getParentHandle(path)).getFileHandle(splitPath(path).name, { create });
}

export async function createEmptyFile(path: string): Promise<void> {
	await getFileHandle(path, true);
}

const sampleFiles = new Map<string, File>();

export async function readBlob(path: string): Promise<File> {
	const file = await (await getFileHandle(path, false)).getFile();
	const link = file.size === 0 && parseLinkName(file.name);
	if (!link) return file;
	const { sampleName, suffix } = link;
	const sample =
		sampleFiles.get(sampleName) ?? (await readBlob(`${SAMPLE_DIRECTORY}/${sampleName}`));
	sampleFiles.set(sampleName, sample);
	return suffix ? new File([sample, suffix], file.name) : sample;
}

export async function openWritable(path: string): Promise<FileSystemWritableFileStream> {
	return (await getFileHandle(path, true)).createWritable();
}

export async function writeBlob(path: string, content: Blob | BufferSource): Promise<void> {
	const writable = await openWritable(path);
	await writable.write(content);
	await writable.close();
}

// All current browsers have `move`, but TypeScript's DOM types do not.
interface MovableHandle extends FileSystemFileHandle {
	move(directory: FileSystemDirectoryHandle, name: string): Promise<void>;
}

export async function moveFile(sourcePath: string, targetPath: string): Promise<void> {
	const handle = (await getFileHandle(sourcePath, false)) as MovableHandle;
	await handle.move(await getParentHandle(targetPath), splitPath(targetPath).name);
}

export async function removeEntry(path: string): Promise<void> {
	await (await getParentHandle(path)).removeEntry(splitPath(path).name, { recursive: true });
}
