import type { FileEntry } from "@zip.js/zip.js/lib/zip-core-native.js";
import type { FileSystem } from "@/device/core/types";
import type { LibraryTables } from "@/services/library/LibrarySnapshots";
import type { StoredFile } from "@/services/library/types";
import { mapConcurrently } from "@/utils/mapConcurrently";
import { sumSizes } from "@/utils/sumSizes";
import { assertIntact, runStorageCall } from "./errors";
import { writeFileInChunks } from "./fileStreams";
import { type Archive, openArchive } from "./openArchive";
import { assertArchiveSpace, estimateArchiveBytes } from "./space";
import { TaskMonitor } from "./TaskMonitor";
import type { ArchiveContext, ArchiveInfo, ArchiveOptions } from "./types";

// The number of zip entries that are held in memory at once.
const BATCH_SIZE = 64;

interface ArchivedFile {
	entry: FileEntry;
	file: StoredFile;
}

async function extractFiles(
	fileSystem: FileSystem,
	{ zipFile, tables, filesByEntryName }: Archive,
	directory: string,
	monitor: TaskMonitor,
): Promise<void> {
	async function extractFile({ entry, file }: ArchivedFile): Promise<void> {
		const targetPath = `${directory}/${file.path}`;
		await writeFileInChunks(fileSystem, targetPath, (writeChunk) =>
			zipFile.readEntry(entry, async (chunk) => {
				await writeChunk(chunk);
				monitor.addProcessedBytes(chunk.length);
			}),
		);
		const sha256 = await runStorageCall(fileSystem, () =>
			fileSystem.hashFile(targetPath, "sha256"),
		);
		assertIntact(sha256 === file.sha256, "The SHA-256 of a file differs from the manifest");
	}

	monitor.setProgress({
		phase: "unpacking",
		processedBytes: 0,
		totalBytes: sumSizes(tables.files),
	});
	let batch: ArchivedFile[] = [];
	for await (const entry of zipFile.listFileEntries()) {
		const file = filesByEntryName.get(entry.filename);
		if (file) batch.push({ entry, file });
		if (batch.length < BATCH_SIZE) continue;
		await mapConcurrently(batch, extractFile);
		batch = [];
	}
	await mapConcurrently(batch, extractFile);
}

/** Validates the manifest and the entry list of the archive at `path`. Writes nothing. */
export async function inspectArchive(
	{ device }: Pick<ArchiveContext, "device">,
	path: string,
	options: ArchiveOptions = {},
): Promise<ArchiveInfo> {
	const monitor = new TaskMonitor(options);
	const { createdAt, tables, zipFile } = await openArchive(device.fileSystem, path, monitor);
	return { createdAt, documentCount: tables.documents.length, sizeBytes: zipFile.sizeBytes };
}

/**
 * Validates the archive at `path`, checks the free space, then extracts each file into `directory`
 * and verifies it there. Call it from the callback of `replaceLibrary`.
 */
export async function unpackArchive(
	{ device: { fileSystem } }: Pick<ArchiveContext, "device">,
	path: string,
	directory: string,
	options: ArchiveOptions = {},
): Promise<LibraryTables> {
	const monitor = new TaskMonitor(options);
	const archive = await openArchive(fileSystem, path, monitor);
	await assertArchiveSpace(fileSystem, estimateArchiveBytes(archive.tables));
	await extractFiles(fileSystem, archive, directory, monitor);
	await monitor.runCheckpoint();
	return archive.tables;
}

/** Replaces the library with the archive at `path`. */
export async function restoreArchive(
	context: ArchiveContext,
	path: string,
	options: ArchiveOptions = {},
): Promise<void> {
	await context.library.snapshots.replaceLibrary((directory) =>
		unpackArchive(context, path, directory, options),
	);
}
