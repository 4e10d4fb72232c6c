import { deleteDatabaseAsync } from "expo-sqlite";
import { openSqlConnection } from "@/device/core/sqlConnection";
import type { DatabaseStorage } from "@/device/core/types";
import { fileSystem } from "./fileSystem";

// expo-sqlite keeps its browser databases in a private pool that cannot be listed, so a marker
// directory records that a database exists.
const MARKER_DIRECTORY = "data/database";

export const databaseStorage: DatabaseStorage = {
	hasDatabase: async (name) => (await fileSystem.listDirectory(MARKER_DIRECTORY)).includes(name),
	async openDatabase(name) {
		const [connection] = await Promise.all([
			openSqlConnection(name),
			fileSystem.createDirectory(`${MARKER_DIRECTORY}/${name}`),
		]);
		// Only one tab can open the database, and each file lock is a slow call in a browser.
		await connection.executeScript("PRAGMA locking_mode = EXCLUSIVE");
		return connection;
	},
	async deleteDatabase(name) {
		await deleteDatabaseAsync(name);
		await fileSystem.deleteDirectory(`${MARKER_DIRECTORY}/${name}`);
	},
};
