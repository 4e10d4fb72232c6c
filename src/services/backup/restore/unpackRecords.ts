import { selectValues } from "@/services/library/sql";
import type { StoredFile } from "@/services/library/types";
import type { DocumentRecord } from "../archive/documentRecords";
import { runStorageCall } from "../archive/errors";
import type { FileExtractor } from "../archive/FileExtractor";
import { omitDamagedFiles } from "../archive/omitDamagedFiles";
import type { Backup } from "../archive/openBackup";
import type { TaskMonitor } from "../archive/TaskMonitor";
import type { ArchiveContext, Omission } from "../archive/types";

export interface RestoreJob extends ArchiveContext {
	backup: Backup;
	monitor: TaskMonitor;
}

export interface UnpackedRecords {
	/** Each of their files is on disk and verified. */
	records: DocumentRecord[];
	omissions: Omission[];
	/** The source id of each file that was damaged in its archive. */
	damagedFiles: Map<StoredFile, string>;
}

/** Returns false unless the library has an intact file with the content of `file`. */
async function copyFromLibrary(
	{ library: { database }, device: { fileSystem } }: ArchiveContext,
	{ sha256 }: StoredFile,
	targetPath: string,
): Promise<boolean> {
	const paths = await database.runQuery((connection) =>
		selectValues<string>(connection, "path", "files WHERE sha256 = ?", [sha256]),
	);
	for (const sourcePath of paths.map((path) => `${database.directory}/${path}`)) {
		if ((await fileSystem.getFileSize(sourcePath)) === null) continue;
		if ((await fileSystem.hashFile(sourcePath, "sha256")) !== sha256) continue;
		await fileSystem.copyFile(sourcePath, targetPath);
		return true;
	}
	return false;
}

/**
 * Damage in the full archive ends the restore. Damage in an archive of changes costs only the
 * damaged files, and not even those while the library still has them.
 */
export async function unpackRecords(
	job: RestoreJob,
	extractor: FileExtractor,
	allRecords: DocumentRecord[],
	getPath: (file: StoredFile) => string,
): Promise<UnpackedRecords> {
	const { backup, monitor } = job;
	const { fileSystem } = job.device;
	const damagedFiles = new Map<StoredFile, string>();
	const lostFiles = new Set<StoredFile>();
	await extractor.extractFiles({
		getPath,
		async onDamage(file, archive, error) {
			if (archive === backup.fullArchive) throw error;
			damagedFiles.set(file, archive.source.id);
			const isCopied = await runStorageCall(fileSystem, () =>
				copyFromLibrary(job, file, getPath(file)),
			);
			if (!isCopied) lostFiles.add(file);
		},
	});

	const isIntact = (file: StoredFile): boolean => !lostFiles.has(file);
	const { records, omissions } = await omitDamagedFiles(allRecords, isIntact, monitor);
	// The thumbnail of a document that lost all its pages gets no row.
	const lostIds = new Set(
		omissions.flatMap(({ documentId, isWholeDocument }) => (isWholeDocument ? [documentId] : [])),
	);
	for (const { files } of allRecords.filter(({ document }) => lostIds.has(document.id))) {
		for (const file of files) await fileSystem.deleteFile(getPath(file));
	}
	return { records, omissions, damagedFiles };
}
