import { openDatabaseAsync } from "expo-sqlite";
import type { SqlConnection } from "./types";

export async function openSqlConnection(name: string, directory?: string): Promise<SqlConnection> {
	const database = await openDatabaseAsync(name, {}, directory);
	return {
		executeScript: (sql) => database.execAsync(sql),
		execute: (sql, parameters = []) => database.getAllAsync(sql, parameters),
		close: () => database.closeAsync(),
	};
}
