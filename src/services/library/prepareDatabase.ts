import type { SqlConnection } from "@/device/core/types";
import { AppError } from "@/utils/AppError";
import { MIGRATIONS } from "./migrations";
import { runTransaction } from "./sql";

// The cache (in KiB) holds the database of 10,000 documents, so a large transaction does not spill.
const CONNECTION_PRAGMAS = `
	PRAGMA journal_mode = WAL;
	PRAGMA synchronous = FULL;
	PRAGMA foreign_keys = ON;
	PRAGMA secure_delete = ON;
	PRAGMA temp_store = MEMORY;
	PRAGMA cache_size = -16384;`;

/**
 * Configures `connection` and migrates its schema in one transaction. `populateNewDatabase` runs
 * in that transaction when the database had no schema. A database from a newer release is
 * rejected before anything is written to it.
 */
export async function prepareDatabase(
	connection: SqlConnection,
	populateNewDatabase: () => Promise<void>,
): Promise<void> {
	const [{ user_version: version }] = await connection.execute<{ user_version: number }>(
		"PRAGMA user_version",
	);
	if (version > MIGRATIONS.length) {
		throw new AppError(
			"library.errors.databaseTooNew",
			`user_version ${version} is above the supported version ${MIGRATIONS.length}`,
		);
	}
	await connection.executeScript(CONNECTION_PRAGMAS);
	if (version === MIGRATIONS.length) return;

	await runTransaction(connection, async () => {
		for (const step of MIGRATIONS.slice(version).flat()) {
			await (typeof step === "string" ? connection.executeScript(step) : step(connection));
		}
		if (version === 0) await populateNewDatabase();
		await connection.executeScript(`PRAGMA user_version = ${MIGRATIONS.length}`);
	});
}
