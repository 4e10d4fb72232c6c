import type { FileSystem } from "@/device/core/types";
import type { StoredFile } from "./types";

/** Whether `path` is readable and has the size and SHA-256 that `storedFiles` records for it. */
export async function isFileIntact(
	fileSystem: FileSystem,
	storedFiles: StoredFile[],
	path: string,
): Promise<boolean> {
	const storedFile = storedFiles.find((file) => file.path === path);
	return (
		storedFile !== undefined &&
		(await fileSystem.getFileSize(path)) === storedFile.sizeBytes &&
		(await fileSystem.hashFile(path, "sha256").catch(() => null)) === storedFile.sha256
	);
}
