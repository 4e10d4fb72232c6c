import { existsSync, mkdirSync, readdirSync, rmSync } from "node:fs";
import path from "node:path";
import Database from "better-sqlite3";
import type { DatabaseStorage, SqlValue } from "@/device/core/types";

/**
 * A `DatabaseStorage` on real SQLite files in `directory`. `skipFsync` suits tests, because only a
 * power loss shows the difference. Benchmarks must include the cost.
 */
export function createNodeDatabaseStorage(
	directory: string,
	{ skipFsync = false } = {},
): DatabaseStorage & { closeAll(): void } {
	const databases: Database.Database[] = [];
	return {
		listFileNames: async () => (existsSync(directory) ? readdirSync(directory) : []),
		async openDatabase(name) {
			mkdirSync(directory, { recursive: true });
			const database = new Database(path.join(directory, name));
			databases.push(database);
			// The default of expo-sqlite; better-sqlite3 enables foreign keys.
			database.pragma("foreign_keys = OFF");
			if (skipFsync) database.pragma("synchronous = OFF");
			return {
				async executeScript(sql) {
					database.exec(skipFsync ? sql.replace("synchronous = FULL", "synchronous = OFF") : sql);
				},
				async execute<Row>(sql: string, parameters: SqlValue[] = []) {
					const statement = database.prepare<SqlValue[], Row>(sql);
					if (statement.reader) return statement.all(...parameters);
					statement.run(...parameters);
					return [];
				},
				close: async () => void database.close(),
			};
		},
		async deleteDatabase(name) {
			for (const suffix of ["-wal", "-shm", "-journal", ""])
				rmSync(path.join(directory, name + suffix), { force: true });
		},
		closeAll() {
			for (const database of databases) database.close();
		},
	};
}
