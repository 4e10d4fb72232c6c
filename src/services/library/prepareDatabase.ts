import type { SqlConnection } from "@/device/core/types";
import { AppError } from "@/utils/AppError";
import { MIGRATIONS, type Migration } from "./migrations";
import { runTransaction, TABLE_NAMES } from "./sql";

// The cache (in KiB) holds the database of 10,000 documents, so a large transaction does not spill.
const CONNECTION_PRAGMAS = `
	PRAGMA journal_mode = WAL;
	PRAGMA synchronous = FULL;
	PRAGMA foreign_keys = ON;
	PRAGMA secure_delete = ON;
	PRAGMA temp_store = MEMORY;
	PRAGMA cache_size = -16384;`;

interface PreparationSteps {
	/** Runs in the transaction that creates the schema. */
	populateNewDatabase(): Promise<void>;
	/** Runs before an existing schema is migrated. */
	copyDatabase(): Promise<void>;
}

async function readRowCounts(connection: SqlConnection): Promise<Record<string, number>> {
	const columns = TABLE_NAMES.map((table) => `(SELECT count(*) FROM ${table}) AS ${table}`);
	const [rowCounts] = await connection.execute<Record<string, number>>(`SELECT ${columns.join()}`);
	return rowCounts;
}

async function assertRowsPreserved(
	connection: SqlConnection,
	previousCounts: Record<string, number>,
): Promise<void> {
	const rowCounts = await readRowCounts(connection);
	for (const table of TABLE_NAMES) {
		const lostCount = previousCounts[table] - rowCounts[table];
		if (lostCount > 0) throw new Error(`The migration deleted ${lostCount} rows of ${table}`);
	}
	const [violation] = await connection.execute<{ table: string }>("PRAGMA foreign_key_check");
	if (violation) throw new Error(`The migration broke a foreign key of ${violation.table}`);
}

async function runMigrations(
	connection: SqlConnection,
	migrations: readonly Migration[],
	version: number,
): Promise<void> {
	for (const step of migrations.slice(version).flat()) {
		await (typeof step === "string" ? connection.executeScript(step) : step(connection));
	}
	await connection.executeScript(`PRAGMA user_version = ${migrations.length}`);
}

/**
 * Configures `connection` and migrates its schema in one transaction. A database from a newer
 * release is rejected before anything is written to it. After a failure, close the connection.
 */
export async function prepareDatabase(
	connection: SqlConnection,
	steps: PreparationSteps,
	migrations = MIGRATIONS,
): Promise<void> {
	const [{ user_version: version }] = await connection.execute<{ user_version: number }>(
		"PRAGMA user_version",
	);
	if (version > migrations.length) {
		throw new AppError(
			"library.errors.databaseTooNew",
			`user_version ${version} is above the supported version ${migrations.length}`,
		);
	}
	await connection.executeScript(CONNECTION_PRAGMAS);
	if (version === migrations.length) return;

	if (version === 0) {
		return runTransaction(connection, async () => {
			await runMigrations(connection, migrations, version);
			await steps.populateNewDatabase();
		});
	}

	await steps.copyDatabase();
	// SQLite's procedure for schema changes. With foreign keys on, dropping a table to rebuild it
	// deletes the rows that refer to it. The pragma has no effect inside a transaction.
	await connection.executeScript("PRAGMA foreign_keys = OFF");
	await runTransaction(connection, async () => {
		const rowCounts = await readRowCounts(connection);
		await runMigrations(connection, migrations, version);
		await assertRowsPreserved(connection, rowCounts);
	});
	await connection.executeScript("PRAGMA foreign_keys = ON");
}
