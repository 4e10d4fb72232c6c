import type { CoreDevice } from "@/device/core/types";
import { mapConcurrently } from "@/utils/mapConcurrently";
import { getLibraryDirectory } from "../paths";
import type { StoredFile } from "../types";
import type { RecoveryContext, SalvageRequest } from "./LibraryRecovery";
import type { SalvagedDatabase } from "./salvageDatabase";

/**
 * Moves the files of `sourceDirectory` into `targetDirectory`, then deletes the source directory. A
 * restore keeps file names, so both can hold a copy of one file. The intact copy is kept.
 */
async function mergeDirectory(
	{ fileSystem, createUuid }: Pick<CoreDevice, "fileSystem" | "createUuid">,
	sourceDirectory: string,
	targetDirectory: string,
	recordedHashes: Map<string, string>,
): Promise<void> {
	const targetNames = new Set(await fileSystem.listDirectory(targetDirectory));
	await mapConcurrently(await fileSystem.listDirectory(sourceDirectory), async (name) => {
		const sourcePath = `${sourceDirectory}/${name}`;
		const targetPath = `${targetDirectory}/${name}`;
		if (!targetNames.has(name)) return fileSystem.moveFile(sourcePath, targetPath);

		const targetHash = await fileSystem.hashFile(targetPath, "sha256");
		if (targetHash === recordedHashes.get(name)) return;
		const sourceHash = await fileSystem.hashFile(sourcePath, "sha256");
		if (sourceHash === targetHash) return;
		if (sourceHash === recordedHashes.get(name)) {
			await fileSystem.deleteFile(targetPath);
			return fileSystem.moveFile(sourcePath, targetPath);
		}
		// Nothing says which is intact, so both stay.
		const newName = name.replace(/[^_]+(?=\.)/, createUuid().slice(-12));
		return fileSystem.moveFile(sourcePath, `${targetDirectory}/${newName}`);
	});
	await fileSystem.deleteDirectory(sourceDirectory);
}

/** Deletes the directories that a restore made obsolete, and returns the ids of the others. */
async function deleteObsoleteDirectories(
	{ device }: RecoveryContext,
	libraryIds: string[],
	databases: SalvagedDatabase[],
): Promise<string[]> {
	// A database whose own directory is gone has lost the commit that made another one current.
	const obsoleteIds = databases
		.filter(({ libraryId }) => libraryId && libraryIds.includes(libraryId))
		.flatMap(({ obsoleteLibraryIds }) => obsoleteLibraryIds);
	for (const id of libraryIds.filter((libraryId) => obsoleteIds.includes(libraryId))) {
		await device.fileSystem.deleteDirectory(getLibraryDirectory(id));
	}
	return libraryIds.filter((id) => !obsoleteIds.includes(id));
}

/**
 * Moves all page files into one directory. A provisional library adopts an abandoned directory,
 * whose files then stay in place until the commit and after it.
 */
export async function gatherFiles(
	context: RecoveryContext,
	request: SalvageRequest,
	databases: SalvagedDatabase[],
	knownFiles: StoredFile[],
): Promise<{ directory: string; adoptedId: string | undefined }> {
	const libraryIds = await deleteObsoleteDirectories(context, request.libraryIds, databases);
	const namedId = databases
		.map(({ libraryId }) => libraryId)
		.find((id) => id && libraryIds.includes(id));
	const adoptedId = request.isRebuild ? (namedId ?? libraryIds.at(0)) : undefined;
	const directory = adoptedId ? getLibraryDirectory(adoptedId) : context.database.directory;
	const hashes = new Map(knownFiles.map((file) => [file.path, file.sha256]));
	for (const id of libraryIds.filter((libraryId) => libraryId !== adoptedId)) {
		await mergeDirectory(context.device, getLibraryDirectory(id), directory, hashes);
	}
	return { directory, adoptedId };
}
