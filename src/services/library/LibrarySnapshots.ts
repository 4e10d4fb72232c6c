import type { CoreDevice, SqlConnection } from "@/device/core/types";
import type { CategoryRepository } from "./CategoryRepository";
import type { LibraryDatabase } from "./LibraryDatabase";
import type { LibraryFiles } from "./LibraryFiles";
import { getLibraryDirectory } from "./paths";
import { insertRows, selectRows, selectValues } from "./sql";
import { getNameColumns } from "./textKeys";
import type { Category, Document, Folder, Page, StoredFile } from "./types";

// Bounds the time for which preparing one statement blocks the JavaScript thread.
const ROWS_PER_INSERT = 1000;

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

async function readTables(connection: SqlConnection): Promise<LibraryTables> {
	const categories = await selectRows<CategoryRow>(connection, "categories");
	return {
		categories: categories.map((row) => ({ ...row, hasCustomName: Boolean(row.hasCustomName) })),
		folders: await selectRows(connection, "folders"),
		documents: await selectRows(connection, "documents"),
		pages: await selectRows(connection, "pages"),
		files: await selectRows(connection, "files"),
	};
}

async function replaceTables(connection: SqlConnection, tables: LibraryTables): Promise<void> {
	await connection.executeScript("DELETE FROM categories");
	for (const table of ["categories", "folders", "documents", "pages", "files"] as const) {
		for (let offset = 0; offset < tables[table].length; offset += ROWS_PER_INSERT) {
			const rows = tables[table]
				.slice(offset, offset + ROWS_PER_INSERT)
				.map((row) => ("name" in row ? { ...row, ...getNameColumns(row.name) } : row));
			await insertRows(connection, table, rows);
		}
	}
}

/** Reads and replaces the library as a whole, for backup and restore. */
export class LibrarySnapshots {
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

	/** Runs `task` on a consistent snapshot whose files stay on disk until `task` ends. */
	runWithSnapshot<Result>(task: (snapshot: LibrarySnapshot) => Promise<Result>): Promise<Result> {
		return this.files.runWithLease(async () => {
			const snapshot = await this.database.runQuery(async (connection) => ({
				tables: await readTables(connection),
				directory: this.database.directory,
				revision: await readRevision(connection),
			}));
			return task(snapshot);
		});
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
