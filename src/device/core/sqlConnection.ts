import { openDatabaseAsync } from "expo-sqlite";
import type { SqlConnection } from "./types";

// By default, closing also finalizes the statements that FTS5 owns, which SQLite then frees again.
const OPEN_OPTIONS = { finalizeUnusedStatementsBeforeClosing: false };

export async function openSqlConnection(name: string, directory?: string): Promise<SqlConnection> {
	const database = await openDatabaseAsync(name, OPEN_OPTIONS, directory);
	return {
		executeScript: (sql) => database.execAsync(sql),
		execute: (sql, parameters = []) => database.getAllAsync(sql, parameters),
		close: () => database.closeAsync(),
	};
}
