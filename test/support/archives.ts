import { compareBackup, restoreBackup } from "@/services/backup/archive";
import { openFileSource } from "@/services/backup/archive/fileStreams";
import type { ArchiveContext, ReadOptions } from "@/services/backup/archive/types";
import type { RestoreRequest } from "@/services/backup/restore/types";

/** Restores the archive at the `FileSystem` path `path`. By default it replaces the library. */
export async function restoreArchive(
	context: ArchiveContext,
	path: string,
	options: ReadOptions = {},
	request: RestoreRequest = { mode: "replace" },
) {
	const source = await openFileSource(context.device.fileSystem, path);
	return restoreBackup(context, [source], request, options);
}

export async function compareArchive(
	context: ArchiveContext,
	path: string,
	options: ReadOptions = {},
) {
	return compareBackup(context, [await openFileSource(context.device.fileSystem, path)], options);
}
