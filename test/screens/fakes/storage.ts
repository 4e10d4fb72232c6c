// The native modules of expo-sqlite, expo-secure-store, expo-crypto and react-native-mmkv.
import assert from "node:assert/strict";
import { randomFillSync, randomUUID } from "node:crypto";
import { mkdirSync } from "node:fs";
import path from "node:path";
import Database from "better-sqlite3";
import { createPhoneState, defineAsync, IS_IOS, parseFileUri } from "./phone";

export const stores = createPhoneState(() => ({
	values: new Map<string, string>(),
	secrets: new Map<string, string>(),
}));
/** Opening an open path returns the same connection, which only the last close releases. */
const openConnections: Database.Database[] = [];
const runAsync = defineAsync((callback) => callback());

export function closeDatabases() {
	for (const connection of openConnections.splice(0)) connection.close();
}

/** A native error has SQLite's message, but not its result code as `code`. */
function runSql(callback: () => unknown) {
	return runAsync(callback).catch(({ message }) => {
		throw Object.assign(new Error(message), { code: "ERR_INTERNAL_SQLITE_ERROR" });
	});
}

class NativeDatabase {
	private readonly connection: Database.Database;

	constructor(
		databaseUri: string,
		private readonly options,
	) {
		const databasePath = parseFileUri(databaseUri);
		this.connection =
			openConnections.find(({ name }) => name === databasePath) ?? new Database(databasePath);
		openConnections.push(this.connection);
	}

	initAsync() {
		// The default of expo-sqlite; better-sqlite3 enables foreign keys.
		return this.execAsync("PRAGMA foreign_keys = OFF");
	}

	execAsync(sql: string) {
		return runSql(() => void this.connection.exec(sql));
	}

	prepareAsync(target: NativeStatement, sql: string) {
		return runSql(() => Object.assign(target, { statement: this.connection.prepare(sql) }));
	}

	closeAsync() {
		return runSql(() => {
			assert(this.connection.open, "Access to closed resource");
			const { finalizeUnusedStatementsBeforeClosing = true } = this.options;
			assert(!finalizeUnusedStatementsBeforeClosing, "Double free of the statements of FTS5");
			openConnections.splice(openConnections.indexOf(this.connection), 1);
			if (!openConnections.includes(this.connection)) this.connection.close();
		});
	}
}

class NativeStatement {
	statement: Database.Statement;
	private rows: unknown[] = [];

	runAsync(_database: NativeDatabase, parametersByIndex: object) {
		return runSql(() => {
			const parameters = Object.values(parametersByIndex);
			if (!this.statement.reader) return { ...this.statement.run(parameters), firstRowValues: [] };
			this.rows = this.statement.raw().all(parameters);
			return { firstRowValues: this.rows.shift() ?? [] };
		});
	}

	getAllAsync() {
		return runSql(() => [...this.rows]);
	}

	getColumnNamesAsync() {
		const { statement } = this;
		return runSql(() => (statement.reader ? statement.columns().map(({ name }) => name) : []));
	}

	finalizeAsync() {
		return runSql(() => undefined);
	}
}

export const ExpoSQLite = {
	NativeDatabase,
	NativeStatement,
	ensureDatabasePathExistsAsync: defineAsync((uri) => {
		mkdirSync(path.dirname(parseFileUri(uri)), { recursive: true });
	}),
};

export const ExpoSecureStore = {
	WHEN_UNLOCKED_THIS_DEVICE_ONLY: IS_IOS ? 6 : undefined,
	getValueWithKeyAsync: defineAsync((key) => stores.secrets.get(key) ?? null),
	setValueWithKeyAsync: defineAsync((value, key) => void stores.secrets.set(key, value)),
	deleteValueWithKeyAsync: defineAsync((key) => void stores.secrets.delete(key)),
};

export const ExpoCrypto = { randomUUID: () => randomUUID(), getRandomValues: randomFillSync };

export function createMMKV(configuration: { path: string }) {
	assert(path.isAbsolute(configuration.path), "MMKV takes a path, not a URI");
	return {
		getString: (key) => stores.values.get(key),
		set: (key, value) => void stores.values.set(key, value),
		remove: (key) => stores.values.delete(key),
		getAllKeys: () => [...stores.values.keys()],
	};
}
