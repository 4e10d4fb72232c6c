import { FileExtractor } from "@/services/backup/archive/FileExtractor";
import { openFileSource } from "@/services/backup/archive/fileStreams";
import { mergeOmissions, omitDamagedFiles } from "@/services/backup/archive/omitDamagedFiles";
import { type Backup, openBackup, sortSources } from "@/services/backup/archive/openBackup";
import { TaskMonitor } from "@/services/backup/archive/TaskMonitor";
import type { RecoveryKey } from "@/services/backup/encryption/recoveryKey";
import { getParentId } from "@/services/library/locations";
import { FILE_EXTENSIONS } from "@/services/library/mimeTypes";
import type { StoredFile } from "@/services/library/types";
import { createNodeFileSystem } from "../node/fileSystem";
import { importNodeAesKey } from "../node/importNodeAesKey";
import { OutputPaths } from "./OutputPaths";

export interface RecoveredBackup extends Backup {
	/** Full archives of an earlier time or of another phone, which may hold other documents. */
	otherBackupPaths: string[];
}

async function listOtherBackups({ archives, fullArchive }: Backup): Promise<string[]> {
	const paths: string[] = [];
	for (const archive of archives.filter((archive) => archive !== fullArchive)) {
		const manifest = await archive.readManifest().catch(() => null);
		if (manifest && !manifest.baseId) paths.push(archive.source.id);
	}
	return paths;
}

/** Returns a path such as `Financial/Housing/Lease p2.jpg` for the library path of each page. */
async function assignPaths(backup: Backup, output: OutputPaths): Promise<Record<string, string>> {
	const directories: Record<string, string> = {};
	for (const category of backup.categories) {
		directories[category.id] = await output.createDirectory([category.name]);
		for (const { id, name } of backup.folders.filter((row) => row.categoryId === category.id)) {
			directories[id] = await output.createDirectory([category.name, name]);
		}
	}
	const outputPaths: Record<string, string> = {};
	for (const { document, pages } of backup.records) {
		const suffixes = pages.map(({ mimeType }, index) => {
			const pageNumber = String(index + 1).padStart(String(pages.length).length, "0");
			return `${pages.length > 1 ? ` p${pageNumber}` : ""}.${FILE_EXTENSIONS[mimeType]}`;
		});
		const directory = directories[getParentId(document)];
		const paths = await output.reservePaths(directory, document.name, suffixes);
		for (const [index, { filePath }] of pages.entries()) outputPaths[filePath] = paths[index];
	}
	return outputPaths;
}

/**
 * Writes each intact page of the newest backup among `archivePaths` below `outputDirectory`, and
 * overwrites nothing. Returns the backup as far as it was recovered.
 */
export async function recoverDocuments(
	archivePaths: string[],
	outputDirectory: string,
	recoveryKeys: RecoveryKey[],
): Promise<RecoveredBackup> {
	const device = { importAesKey: importNodeAesKey };
	const monitor = new TaskMonitor({});
	const sources = await Promise.all(
		archivePaths.map((path) => openFileSource(createNodeFileSystem(""), path)),
	);
	const sortedSources = await sortSources(device, sources, { recoveryKeys });
	const backup = await openBackup(sortedSources, { device, recoveryKeys, monitor });

	const fileSystem = createNodeFileSystem(outputDirectory);
	await fileSystem.createDirectory("");
	const outputPaths = await assignPaths(backup, new OutputPaths(fileSystem));
	const pageFiles = backup.records.flatMap(({ files }) =>
		files.filter(({ path }) => outputPaths[path]),
	);
	const extractor = await FileExtractor.create(fileSystem, backup, pageFiles, monitor);
	const damagedFiles = new Set<StoredFile>();
	await extractor.prepareFiles();
	await extractor.extractFiles({
		getPath: ({ path }) => outputPaths[path],
		onDamage: async (file) => void damagedFiles.add(file),
	});
	const recovered = await omitDamagedFiles(
		backup.records,
		(file) => !damagedFiles.has(file),
		monitor,
	);
	const omissions = mergeOmissions(backup.omissions, recovered.omissions);
	const otherBackupPaths = await listOtherBackups(backup);
	return { ...backup, records: recovered.records, omissions, otherBackupPaths };
}
