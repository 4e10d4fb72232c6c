import { fileSystem } from "./fileSystem";
import { getFileUri } from "./paths";
import { openSqlConnection } from "./sqlConnection";
import type { DatabaseStorage } from "./types";

const DATABASE_DIRECTORY = "data/database";

export const databaseStorage: DatabaseStorage = {
	listFileNames: () => fileSystem.listDirectory(DATABASE_DIRECTORY),
	openDatabase: (name) => openSqlConnection(name, getFileUri(DATABASE_DIRECTORY)),
	async deleteDatabase(name) {
		// expo-sqlite's own delete leaves the write-ahead log, which holds document names.
		for (const suffix of ["-wal", "-shm", "-journal", ""]) {
			await fileSystem.deleteFile(`${DATABASE_DIRECTORY}/${name}${suffix}`);
		}
	},
};
