import { AppError } from "@/utils/AppError";
import { sumSizes } from "@/utils/sumSizes";
import { flattenRecords } from "../archive/documentRecords";
import { mergeOmissions } from "../archive/omitDamagedFiles";
import { type Backup, openBackup } from "../archive/openBackup";
import { importTextEntries, listTextPaths } from "../archive/pageTexts";
import { TaskMonitor } from "../archive/TaskMonitor";
import type { ArchiveContext, ArchiveSource, ReadOptions } from "../archive/types";
import { addMissingDocuments } from "./addMissingDocuments";
import { compareLibraries } from "./compareLibraries";
import { readPhoneLibrary } from "./readPhoneLibrary";
import { getStateKey, replaceDocuments } from "./replaceDocuments";
import type { BackupGaps, Comparison, RestoreRequest, RestoreResult } from "./types";
import type { RestoreJob, UnpackedRecords } from "./unpackRecords";

async function startJob(
	{ device, library, reportError }: ArchiveContext,
	sources: ArchiveSource[],
	{ recoveryKeys = [], ...options }: ReadOptions,
): Promise<RestoreJob> {
	const monitor = new TaskMonitor(options);
	const backup = await openBackup(sources, { device, recoveryKeys, monitor });
	return { device, library, reportError, backup, monitor };
}

function describeGaps({ createdAt, omissions, isEarlierPoint, fullArchive }: Backup): BackupGaps {
	return { createdAt, omissions, isEarlierPoint, isFullArchiveMissing: fullArchive === null };
}

async function importTexts(
	{ library, backup, monitor }: RestoreJob,
	{ records }: UnpackedRecords,
): Promise<void> {
	const { files } = await flattenRecords(records, monitor);
	const paths = await listTextPaths(files, monitor);
	for (const archive of backup.archives) await importTextEntries(library, archive, paths, monitor);
}

/** Compares the library with the backup in `sources`, oldest first. Reads no page. */
export async function compareBackup(
	context: ArchiveContext,
	sources: ArchiveSource[],
	options: ReadOptions = {},
): Promise<Comparison> {
	const job = await startJob(context, sources, options);
	const { backup, monitor } = job;
	const phone = await readPhoneLibrary(job);
	return {
		...(await compareLibraries(backup, phone, monitor)),
		...describeGaps(backup),
		damagedSourceIds: backup.damagedSourceIds,
		documentCount: backup.records.length,
		sizeBytes: sumSizes(sources),
		stateKey: getStateKey(phone.revision, backup),
	};
}

/** Returns the library paths of the files that the backup in `sources` holds. */
export async function readBackupFilePaths(
	context: ArchiveContext,
	sources: ArchiveSource[],
	options: ReadOptions = {},
): Promise<string[]> {
	const { backup } = await startJob(context, sources, options);
	return backup.records.flatMap(({ files }) => files.map(({ path }) => path));
}

/** All or nothing: it rejects only while the library is unchanged. */
export async function restoreBackup(
	context: ArchiveContext,
	sources: ArchiveSource[],
	request: RestoreRequest,
	options: ReadOptions = {},
): Promise<RestoreResult> {
	const job = await startJob(context, sources, options);
	const { backup, monitor } = job;
	const { files } = await flattenRecords(backup.records, monitor);
	const { revision, ...unpacked } =
		request.mode === "replace"
			? await replaceDocuments(job, request.stateKey)
			: { ...(await addMissingDocuments(job, request.documentIds)), revision: null };
	// The documents are restored already. Pages that get no text here are read again.
	await importTexts(job, unpacked).catch((error) => {
		if (!(error instanceof AppError)) context.reportError(error);
	});

	const { records, damagedFiles } = unpacked;
	const chosenIds = request.mode === "add" && request.documentIds && new Set(request.documentIds);
	const intactFiles =
		damagedFiles.size > 0 ? files.filter((file) => !damagedFiles.has(file)) : files;
	const omissions = mergeOmissions(backup.omissions, unpacked.omissions);
	return {
		...describeGaps(backup),
		omissions: omissions.filter(({ documentId }) => !chosenIds || chosenIds.has(documentId)),
		restoredCount: records.length,
		filePaths: intactFiles.map(({ path }) => path),
		revision: damagedFiles.size > 0 ? null : revision,
		damagedSourceIds: [...new Set([...backup.damagedSourceIds, ...damagedFiles.values()])],
	};
}
