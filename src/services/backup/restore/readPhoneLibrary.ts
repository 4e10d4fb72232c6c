import type { LibrarySnapshot } from "@/services/library/LibrarySnapshots";
import { type DocumentRecord, groupRows } from "../archive/documentRecords";
import type { RestoreJob } from "./unpackRecords";

/** Equals no SHA-256, so that a document with such a page differs from its backup. */
export const DAMAGED_HASH = "damaged";

export interface PhoneLibrary extends LibrarySnapshot {
	/** A file that is missing, or known to be damaged, has `DAMAGED_HASH`. */
	records: DocumentRecord[];
	/** Includes the files whose deletion can still be undone. */
	isPathUsed(path: string): boolean;
}

/** Hashing every file would take as long as a backup, so this hashes only the suspect ones. */
export async function readPhoneLibrary({
	library: { snapshots },
	device: { fileSystem },
	monitor,
}: RestoreJob): Promise<PhoneLibrary> {
	const snapshot = await snapshots.readSnapshot();
	const { directory, tables } = snapshot;
	const usedPaths = await monitor.indexRows(await fileSystem.listDirectory(directory), String);
	const suspectFiles = await monitor.filterRows(
		tables.files,
		({ path }) => !usedPaths.has(path) || snapshots.suspectPaths.has(`${directory}/${path}`),
	);
	for (const file of suspectFiles) {
		await monitor.runCheckpoint();
		const hash = await fileSystem.hashFile(`${directory}/${file.path}`, "sha256").catch(() => null);
		if (hash !== file.sha256) file.sha256 = DAMAGED_HASH;
		usedPaths.set(file.path, file.path);
	}
	const records = await groupRows(tables, monitor);
	return { ...snapshot, records, isPathUsed: (path) => usedPaths.has(path) };
}
