import type { SqlConnection } from "@/device/core/types";
import { groupBy } from "@/utils/groupBy";
import { recordDisposableFiles } from "../FileSweeper";
import { insertMissingRows } from "../insertMissingRows";
import type { LibraryTables } from "../LibrarySnapshots";
import { findRetainedSources, insertUnverifiedFiles } from "../retainedSources";
import { selectRows, selectValues } from "../sql";
import type { StoredFile } from "../types";
import { gatherFiles } from "./gatherFiles";
import { groupFiles } from "./groupFiles";
import { type FoundFile, inspectFiles } from "./inspectFiles";
import {
	listUnexplainedFiles,
	type RecoveryContext,
	type RecoveryResult,
	type SalvageRequest,
} from "./LibraryRecovery";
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

/** Omits empty files, and content that a restore has given the same document under another name. */
function omitRedundantFiles(foundFiles: FoundFile[], storedFiles: StoredFile[]): FoundFile[] {
	const getKey = (file: FoundFile | StoredFile): string => `${file.documentId} ${file.sha256}`;
	const storedKeys = new Set(storedFiles.map(getKey));
	return foundFiles.filter((file) => file.sizeBytes > 0 && !storedKeys.has(getKey(file)));
}

/**
 * Gathers all page files in one directory, then commits a row for each that has none. An
 * interruption leaves files without rows and the abandoned databases, so the next call continues.
 */
export async function salvageDocuments(
	context: RecoveryContext,
	request: SalvageRequest,
): Promise<RecoveryResult> {
	const { database } = context;
	const { databaseStorage, fileSystem, createUuid } = context.device;
	const { databaseNames, isRebuild, onProgress } = request;
	const databases: SalvagedDatabase[] = [];
	// Each database is one step, and the inspection of the files is the last.
	const reportStep = (fraction: number): void =>
		onProgress?.((databases.length + fraction) / (databaseNames.length + 1));

	for (const name of databaseNames) {
		databases.push(await salvageDatabase(databaseStorage, name, reportStep));
	}
	const salvaged = mergeTables(databases);
	const { storedFiles, documentIds } = await database.runQuery(async (connection) => ({
		storedFiles: await selectRows<StoredFile>(connection, "files"),
		documentIds: new Set(await selectValues<string>(connection, "id", "documents")),
	}));
	const knownFiles = [...salvaged.files, ...storedFiles];
	const { directory, adoptedId } = await gatherFiles(context, request, databases, knownFiles);

	const paths = await listUnexplainedFiles(context, directory);
	const deletedPaths = new Set(databases.flatMap((salvage) => salvage.deletedPaths));
	const livePaths = paths.filter((path) => !deletedPaths.has(path));
	const foundFiles = await inspectFiles(fileSystem, directory, livePaths, salvaged, reportStep);
	const groups = groupFiles(omitRedundantFiles(foundFiles, storedFiles));
	const { tables, unfiledCount } = rebuildTables(salvaged, groups, documentIds, createUuid);
	const recoveredPaths = new Set(tables.files.map(({ path }) => path));
	const surplusPaths = paths.filter((path) => !recoveredPaths.has(path));
	const unverifiedFiles = await findRetainedSources(fileSystem, tables.files);

	async function writeRows(connection: SqlConnection): Promise<void> {
		if (isRebuild) await restoreLocations(connection, databases);
		await recordDisposableFiles(connection, surplusPaths);
		await insertMissingRows(connection, tables);
		await insertUnverifiedFiles(connection, unverifiedFiles);
	}
	if (adoptedId) await database.switchLibrary(adoptedId, writeRows);
	else await database.runUserTransaction(writeRows);
	return { documentCount: tables.documents.length, unfiledCount };
}
