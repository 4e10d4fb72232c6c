import { AppError } from "@/utils/AppError";
import { flattenRecords } from "../archive/documentRecords";
import { FileExtractor } from "../archive/FileExtractor";
import type { Backup } from "../archive/openBackup";
import { type RestoreJob, type UnpackedRecords, unpackRecords } from "./unpackRecords";

export function getStateKey(revision: number, { createdAt, records }: Backup): string {
	const pageCount = records.reduce((total, { pages }) => total + pages.length, 0);
	return `${revision} ${createdAt} ${pageCount}`;
}

/** Replaces the library with the backup. Other changes are rejected from the download on. */
export async function replaceDocuments(
	job: RestoreJob,
	expectedStateKey: string | undefined,
): Promise<UnpackedRecords & { revision: number }> {
	const { library, device, backup, monitor } = job;
	let unpacked: UnpackedRecords = { records: [], omissions: [], damagedFiles: new Map() };
	const revision = await library.snapshots.replaceLibrary(async (directory) => {
		const stateKey = getStateKey(await library.snapshots.getRevision(), backup);
		if (stateKey !== (expectedStateKey ?? stateKey)) {
			const message = `stateKey "${stateKey}" differs from expectedStateKey "${expectedStateKey}"`;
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
