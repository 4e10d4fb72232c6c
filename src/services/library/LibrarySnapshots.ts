import type { CoreDevice, SqlConnection } from "@/device/core/types";
import { TimeSlicer } from "@/utils/TimeSlicer";
import type { CategoryRepository } from "./CategoryRepository";
import { insertMissingRows } from "./insertMissingRows";
import type { LibraryDatabase } from "./LibraryDatabase";
import type { LibraryFiles } from "./LibraryFiles";
import { getLibraryDirectory } from "./paths";
import { insertRows, selectRows, selectValues, type TableName } from "./sql";
import { getNameColumns } from "./textKeys";
import type { Category, Document, Folder, Page, StoredFile } from "./types";

// Bounds the time for which one statement blocks the JavaScript thread.
const ROWS_PER_STATEMENT = 500;

/** Rolls back a transaction that inserted nothing, so that it does not count as a change. */
class NothingAddedError extends Error {}

export interface CategoryRow extends Category {
	/** False while the name is a translation that follows the app's language. */
	hasCustomName: boolean;
}

/** All rows of a library. Every path is relative to the library directory. */
export interface LibraryTables {
	categories: CategoryRow[];
	folders: Folder[];
	documents: Document[];
	pages: Page[];
	files: StoredFile[];
}

export interface LibrarySnapshot {
	tables: LibraryTables;
	directory: string;
	revision: number;
}

async function readRevision(connection: SqlConnection): Promise<number> {
	const [revision] = await selectValues<number>(connection, "revision", "library");
	return revision;
}

async function readTable<Row>(
	connection: SqlConnection,
	table: TableName,
	timeSlicer: TimeSlicer,
): Promise<Row[]> {
	const rowIds = await selectValues<number>(connection, "rowid", `${table} ORDER BY rowid`);
	const clauses = `WHERE rowid >= ? ORDER BY rowid LIMIT ${ROWS_PER_STATEMENT}`;
	const rows: Row[] = [];
	for (let offset = 0; offset < rowIds.length; offset += ROWS_PER_STATEMENT) {
		await timeSlicer.yieldIfElapsed();
		rows.push(...(await selectRows<Row>(connection, table, clauses, [rowIds[offset]])));
	}
	return rows;
}

async function readTables(connection: SqlConnection): Promise<LibraryTables> {
	const timeSlicer = new TimeSlicer(() => undefined);
	const categories = await selectRows<CategoryRow>(connection, "categories");
	return {
		categories: categories.map((row) => ({ ...row, hasCustomName: Boolean(row.hasCustomName) })),
		folders: await readTable(connection, "folders", timeSlicer),
		documents: await readTable(connection, "documents", timeSlicer),
		pages: await readTable(connection, "pages", timeSlicer),
		files: await readTable(connection, "files", timeSlicer),
	};
}

async function countAllRows(connection: SqlConnection): Promise<number> {
	const [{ rowCount }] = await connection.execute<{ rowCount: number }>(
		`SELECT (SELECT count(*) FROM categories) + (SELECT count(*) FROM folders)
			+ (SELECT count(*) FROM documents) AS rowCount`,
	);
	return rowCount;
}

async function replaceTables(connection: SqlConnection, tables: LibraryTables): Promise<void> {
	const timeSlicer = new TimeSlicer(() => undefined);
	await connection.executeScript("DELETE FROM categories");
	for (const table of ["categories", "folders", "documents", "pages", "files"] as const) {
		for (let offset = 0; offset < tables[table].length; offset += ROWS_PER_STATEMENT) {
			const rows = tables[table]
				.slice(offset, offset + ROWS_PER_STATEMENT)
				.map((row) => ("name" in row ? { ...row, ...getNameColumns(row.name) } : row));
			await insertRows(connection, table, rows);
			await timeSlicer.yieldIfElapsed();
		}
	}
}

/** Reads and replaces the library as a whole, for backup and restore. */
export class LibrarySnapshots {
	/** `FileSystem` paths of files that failed a check since the launch. A restore checks them again. */
	readonly suspectPaths = new Set<string>();

	constructor(
		private readonly database: LibraryDatabase,
		private readonly files: LibraryFiles,
		private readonly categories: CategoryRepository,
		private readonly device: Pick<CoreDevice, "fileSystem" | "createUuid">,
	) {}

	/** Returns a number that increases with each change by the user. */
	getRevision(): Promise<number> {
		return this.database.runQuery(readRevision);
	}

	/** Returns consistent rows. Their files may be deleted at any time. */
	readSnapshot(): Promise<LibrarySnapshot> {
		return this.database.runQuery(async (connection) => ({
			tables: await readTables(connection),
			directory: this.database.directory,
			revision: await readRevision(connection),
		}));
	}

	/** Runs `task` on a consistent snapshot whose files stay on disk until `task` ends. */
	runWithSnapshot<Result>(task: (snapshot: LibrarySnapshot) => Promise<Result>): Promise<Result> {
		return this.files.runWithLease(async () => task(await this.readSnapshot()));
	}

	/** Inserts what the library lacks of `batches`, in one transaction. Their files are pending. */
	async addMissingRows(batches: LibraryTables[]): Promise<void> {
		const timeSlicer = new TimeSlicer(() => undefined);
		try {
			await this.database.runUserTransaction(async (connection) => {
				const rowCount = await countAllRows(connection);
				const [sortOffset] = await selectValues<number>(
					connection,
					"coalesce(max(sortOrder) + 1, 0)",
					"categories",
				);
				for (const batch of batches) {
					await timeSlicer.yieldIfElapsed();
					const categories = batch.categories.map((category) => ({
						...category,
						sortOrder: sortOffset + category.sortOrder,
					}));
					await insertMissingRows(connection, { ...batch, categories });
				}
				if ((await countAllRows(connection)) === rowCount) throw new NothingAddedError();
				await this.categories.writePredefinedNames(connection);
			});
		} catch (error) {
			if (!(error instanceof NothingAddedError)) throw error;
		} finally {
			this.files.scheduleSweep();
		}
	}

	/**
	 * Calls `writeLibrary` to fill a new, empty directory and return its rows, then switches to them
	 * in one transaction. Other changes are rejected meanwhile. Returns the new revision.
	 */
	async replaceLibrary(
		writeLibrary: (directory: string) => Promise<LibraryTables>,
	): Promise<number> {
		this.database.assertWritable();
		this.database.isRestoring = true;
		try {
			return await this.files.directoryMutex.runExclusive(async () => {
				const libraryId = this.device.createUuid();
				const directory = getLibraryDirectory(libraryId);
				// Recorded first, so that the sweep removes the directory when the switch is not reached.
				await this.database.runInternalTransaction((connection) =>
					connection.execute("INSERT INTO obsoleteLibraries VALUES (?)", [libraryId]),
				);
				await this.device.fileSystem.createDirectory(directory);
				const tables = await writeLibrary(directory);
				return this.database.switchLibrary(libraryId, async (connection) => {
					await replaceTables(connection, tables);
					await this.categories.writePredefinedNames(connection);
				});
			});
		} finally {
			this.database.isRestoring = false;
			this.database.notifyListeners();
			this.files.scheduleSweep();
		}
	}
}
