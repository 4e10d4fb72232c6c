import type { CoreDevice } from "@/device/core/types";
import { mapConcurrently } from "@/utils/mapConcurrently";

/**
 * Moves the files of `sourceDirectory` into `targetDirectory`, then deletes the source directory. A
 * restore keeps file names, so both can hold a copy of one file. The intact copy is kept.
 */
export async function mergeDirectory(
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
