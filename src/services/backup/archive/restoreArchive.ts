import type { LibraryTables } from "@/services/library/LibrarySnapshots";
import { compareBackup, restoreBackup } from "../restore/restoreBackup";
import type { Comparison } from "../restore/types";
import { unpackRecords } from "../restore/unpackRecords";
import { flattenRecords } from "./documentRecords";
import { FileExtractor } from "./FileExtractor";
import { openFileSource } from "./fileStreams";
import { openBackup } from "./openBackup";
import { TaskMonitor } from "./TaskMonitor";
import type { ArchiveContext, ReadOptions } from "./types";

export async function inspectArchive(
	context: ArchiveContext,
	path: string,
	options: ReadOptions = {},
): Promise<Comparison> {
	return compareBackup(context, [await openFileSource(context.device.fileSystem, path)], options);
}

export async function unpackArchive(
	context: ArchiveContext,
	path: string,
	directory: string,
	options: ReadOptions = {},
): Promise<LibraryTables> {
	const { device } = context;
	const monitor = new TaskMonitor(options);
	const sources = [await openFileSource(device.fileSystem, path)];
	const backup = await openBackup(sources, { device, monitor, recoveryKeys: [] });
	const rows = await flattenRecords(backup.records, monitor);
	const extractor = await FileExtractor.create(device.fileSystem, backup, rows.files, monitor);
	await extractor.prepareFiles();
	await unpackRecords(
		{ ...context, backup, monitor },
		extractor,
		backup.records,
		(file) => `${directory}/${file.path}`,
	);
	return { categories: backup.categories, folders: backup.folders, ...rows };
}

/** Replaces the library with the archive at `path`. */
export async function restoreArchive(
	context: ArchiveContext,
	path: string,
	options: ReadOptions = {},
): Promise<void> {
	const sources = [await openFileSource(context.device.fileSystem, path)];
	await restoreBackup(context, sources, { mode: "replace" }, options);
}
