import type { LibrarySnapshot } from "@/services/library/LibrarySnapshots";
import { ArchiveWriter } from "./ArchiveWriter";
import { runStorageCall } from "./errors";
import { writeFileInChunks } from "./fileStreams";
import { assertArchiveSpace, estimateArchiveBytes } from "./space";
import { TaskMonitor } from "./TaskMonitor";
import type { ArchiveContext, ArchiveOptions, ArchiveSummary } from "./types";

/**
 * Writes a consistent snapshot of the library to `path`, after checking the free space. Creates
 * the parent directory, and deletes the partial file after a failure.
 */
export function writeArchive(
	{ library, device: { fileSystem } }: ArchiveContext,
	path: string,
	options: ArchiveOptions = {},
): Promise<ArchiveSummary> {
	const monitor = new TaskMonitor(options);

	async function writeSnapshot(snapshot: LibrarySnapshot): Promise<ArchiveSummary> {
		const parentDirectory = path.slice(0, path.lastIndexOf("/"));
		await runStorageCall(fileSystem, () => fileSystem.createDirectory(parentDirectory));
		try {
			return await writeFileInChunks(fileSystem, path, (writeChunk) =>
				new ArchiveWriter(fileSystem, monitor, writeChunk).writeSnapshot(snapshot),
			);
		} catch (error) {
			await fileSystem.deleteFile(path).catch(() => undefined);
			throw error;
		}
	}

	return library.snapshots.runWithSnapshot(async (snapshot) => {
		await assertArchiveSpace(fileSystem, estimateArchiveBytes(snapshot.tables));
		if (snapshot.tables.files.every(({ crc32 }) => crc32 !== null)) return writeSnapshot(snapshot);

		await library.checksums.fillMissingChecksums((processedBytes, totalBytes) => {
			monitor.setProgress({ phase: "checking", processedBytes, totalBytes });
			return monitor.runCheckpoint();
		});
		// Only a new snapshot contains the values that the backfill recorded.
		return library.snapshots.runWithSnapshot(writeSnapshot);
	});
}
