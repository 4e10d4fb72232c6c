import type { SqlConnection } from "@/device/core/types";
import { groupBy } from "@/utils/groupBy";
import { recordDisposableFiles } from "../FileSweeper";
import { insertMissingRows } from "../insertMissingRows";
import type { LibraryTables } from "../LibrarySnapshots";
import { getLibraryDirectory } from "../paths";
import { findRetainedSources, insertUnverifiedFiles } from "../retainedSources";
import { selectRows, selectValues } from "../sql";
import type { StoredFile } from "../types";
import { groupFiles } from "./groupFiles";
import { inspectFiles } from "./inspectFiles";
import {
	type AbandonedData,
	listUnexplainedFiles,
	type RecoveryContext,
	type RecoveryResult,
} from "./LibraryRecovery";
import { mergeDirectory } from "./mergeDirectory";
import { rebuildTables } from "./rebuildTables";
import { type SalvagedDatabase, salvageDatabase } from "./salvageDatabase";

/** `databases` start with the latest, whose row wins where several have one. */
function mergeTables(databases: SalvagedDatabase[]): LibraryTables {
	function mergeRows<Row>(rows: Row[], getKey: (row: Row) => string): Row[] {
		return [...groupBy(rows, getKey).values()].map(([row]) => row);
	}
	return {
		categories: mergeRows(
			databases.flatMap(({ categories }) => categories),
			({ id }) => id,
		),
		folders: mergeRows(
			databases.flatMap(({ folders }) => folders),
			({ id }) => id,
		),
		documents: mergeRows(
			databases.flatMap(({ documents }) => documents),
			({ id }) => id,
		),
		pages: mergeRows(
			databases.flatMap(({ pages }) => pages),
			({ id }) => id,
		),
		files: mergeRows(
			databases.flatMap(({ files }) => files),
			({ path }) => path,
		),
	};
}

/** Returns the directories that hold pages. Those that a restore made obsolete are deleted. */
async function deleteObsoleteDirectories(
	{ device }: RecoveryContext,
	libraryIds: string[],
	databases: SalvagedDatabase[],
): Promise<string[]> {
	// A database whose own directory is gone has lost the commit that made another one current.
	const obsoleteIds = databases
		.filter(({ libraryId }) => libraryId && libraryIds.includes(libraryId))
		.flatMap(({ obsoleteLibraryIds }) => obsoleteLibraryIds);
	for (const id of libraryIds.filter((libraryId) => obsoleteIds.includes(libraryId))) {
		await device.fileSystem.deleteDirectory(getLibraryDirectory(id));
	}
	return libraryIds.filter((id) => !obsoleteIds.includes(id));
}

/** Replaces the categories of a new library with the salvaged ones, the empty ones included. */
async function restoreLocations(
	connection: SqlConnection,
	databases: SalvagedDatabase[],
): Promise<void> {
	const latest = databases.find(({ categories }) => categories.length > 0);
	if (!latest) return;
	const { categories } = latest;
	const folders = latest.folders.filter(({ categoryId }) =>
		categories.some(({ id }) => id === categoryId),
	);
	await connection.execute("DELETE FROM categories");
	await insertMissingRows(connection, { categories, folders, documents: [], pages: [], files: [] });
}

/**
 * Gathers all page files in one directory, then commits a row for each that has none. An
 * interruption leaves files without rows and the abandoned databases, so the next call continues.
 * To "rebuild" a provisional library, it takes over an abandoned directory, which moves no file.
 */
export async function salvageDocuments(
	context: RecoveryContext,
	abandoned: AbandonedData,
	mode: "add" | "rebuild",
	onProgress?: (fraction: number) => void,
): Promise<RecoveryResult> {
	const { database, device } = context;
	const databases: SalvagedDatabase[] = [];
	for (const name of abandoned.databaseNames)
		databases.push(await salvageDatabase(device.databaseStorage, name));
	const salvaged = mergeTables(databases);
	const { storedFiles, documentIds } = await database.runQuery(async (connection) => ({
		storedFiles: await selectRows<StoredFile>(connection, "files"),
		documentIds: new Set(await selectValues<string>(connection, "id", "documents")),
	}));

	const libraryIds = await deleteObsoleteDirectories(context, abandoned.libraryIds, databases);
	const namedId = databases
		.map(({ libraryId }) => libraryId)
		.find((id) => id && libraryIds.includes(id));
	const adoptedId = mode === "rebuild" ? (namedId ?? libraryIds.at(0)) : undefined;
	const directory = adoptedId ? getLibraryDirectory(adoptedId) : database.directory;
	const hashes = new Map(
		[...salvaged.files, ...storedFiles].map((file) => [file.path, file.sha256]),
	);
	for (const id of libraryIds) {
		if (id !== adoptedId) await mergeDirectory(device, getLibraryDirectory(id), directory, hashes);
	}

	const paths = await listUnexplainedFiles(context, directory);
	const deletedPaths = new Set(databases.flatMap((salvage) => salvage.deletedPaths));
	const livePaths = paths.filter((path) => !deletedPaths.has(path));
	const foundFiles = await inspectFiles(
		device.fileSystem,
		directory,
		livePaths,
		salvaged,
		onProgress,
	);
	// A restore can have given a document the same content under another file name.
	const storedContents = new Set(storedFiles.map((file) => file.documentId + file.sha256));
	const groups = groupFiles(
		foundFiles.filter(
			(file) => file.sizeBytes > 0 && !storedContents.has(file.documentId + file.sha256),
		),
	);
	const { tables, unfiledCount } = rebuildTables(salvaged, groups, documentIds, device.createUuid);

	const unverifiedFiles = await findRetainedSources(device.fileSystem, tables.files);

	async function writeRows(connection: SqlConnection): Promise<void> {
		if (mode === "rebuild") await restoreLocations(connection, databases);
		const recoveredPaths = new Set(tables.files.map(({ path }) => path));
		await recordDisposableFiles(
			connection,
			paths.filter((path) => !recoveredPaths.has(path)),
		);
		await insertMissingRows(connection, tables);
		await insertUnverifiedFiles(connection, unverifiedFiles);
	}
	await (adoptedId
		? database.switchLibrary(adoptedId, writeRows)
		: database.runUserTransaction(writeRows));
	return { documentCount: tables.documents.length, unfiledCount };
}
