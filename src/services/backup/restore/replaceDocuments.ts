import { AppError } from "@/utils/AppError";
import { flattenRecords } from "../archive/documentRecords";
import { FileExtractor } from "../archive/FileExtractor";
import { type RestoreJob, type UnpackedRecords, unpackRecords } from "./unpackRecords";

/** Replaces the library with the backup. Other changes are rejected from the download on. */
export async function replaceDocuments(
	job: RestoreJob,
	comparedRevision: number | undefined,
): Promise<UnpackedRecords & { revision: number }> {
	const { library, device, backup, monitor } = job;
	let unpacked: UnpackedRecords = { records: [], omissions: [], damagedFiles: new Map() };
	const revision = await library.snapshots.replaceLibrary(async (directory) => {
		const currentRevision = await library.snapshots.getRevision();
		if (currentRevision !== (comparedRevision ?? currentRevision)) {
			const message = `The revision is ${currentRevision}, not comparedRevision ${comparedRevision}`;
			throw new AppError("archive.errors.libraryChanged", message);
		}
		const { files } = await flattenRecords(backup.records, monitor);
		const extractor = await FileExtractor.create(device.fileSystem, backup, files, monitor);
		await extractor.prepareFiles();
		unpacked = await unpackRecords(
			job,
			extractor,
			backup.records,
			({ path }) => `${directory}/${path}`,
		);
		const rows = await flattenRecords(unpacked.records, monitor);
		await monitor.runCheckpoint();
		return { categories: backup.categories, folders: backup.folders, ...rows };
	});
	return { ...unpacked, revision };
}
