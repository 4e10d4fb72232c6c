import type { FileSystem } from "@/device/core/types";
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

async function copyIfIntact(
	fileSystem: FileSystem,
	{ sha256 }: StoredFile,
	sourcePath: string,
	targetPath: string,
): Promise<boolean> {
	if ((await fileSystem.getFileSize(sourcePath)) === null) return false;
	if ((await fileSystem.hashFile(sourcePath, "sha256")) !== sha256) return false;
	await fileSystem.copyFile(sourcePath, targetPath);
	return true;
}

/**
 * Damage in the full archive ends the restore. Damage in an archive of changes costs only the
 * damaged files, and not even those while the library still has them.
 */
export async function unpackRecords(
	{ device: { fileSystem }, library, backup, monitor }: RestoreJob,
	extractor: FileExtractor,
	allRecords: DocumentRecord[],
	getPath: (file: StoredFile) => string,
): Promise<UnpackedRecords> {
	const damagedFiles = new Map<StoredFile, string>();
	const lostFiles = new Set<StoredFile>();
	await extractor.extractFiles({
		getPath,
		async onDamage(file, archive, error) {
			if (archive === backup.fullArchive) throw error;
			damagedFiles.set(file, archive.source.id);
			const libraryPath = `${library.database.directory}/${file.path}`;
			const isCopied = await runStorageCall(fileSystem, () =>
				copyIfIntact(fileSystem, file, libraryPath, getPath(file)),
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
