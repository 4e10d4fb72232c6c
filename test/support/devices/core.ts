import { randomBytes, randomUUID } from "node:crypto";
import { rmSync } from "node:fs";
import path from "node:path";
import { setImmediate } from "node:timers/promises";
import type { CoreDevice } from "@/device/core/types";
import { createNodeFileSystem } from "../../../dev/node/fileSystem";
import { importNodeAesKey } from "../../../dev/node/importNodeAesKey";
import { createTemporaryDirectory } from "../temporaryDirectory";
import { createNodeDatabaseStorage } from "./databaseStorage";
import { createSynchronousFileSystem } from "./synchronousFileSystem";

export interface NodeCoreDevice extends CoreDevice {
	/** The directory that holds `data/` and `cache/`. */
	rootDirectory: string;
	/** Closes the SQLite connections and discards their open transactions, as a kill does. */
	closeDatabases(): void;
	/** Deletes `rootDirectory`. */
	dispose(): void;
}

/** The core device under Node, on a new temporary directory. */
export function createCoreDevice({
	skipFsync = false,
	createFileSystem = createNodeFileSystem,
} = {}): NodeCoreDevice {
	const rootDirectory = createTemporaryDirectory();
	const databaseStorage = createNodeDatabaseStorage(path.join(rootDirectory, "data/database"), {
		skipFsync,
	});
	const values = new Map<string, string>();
	const secrets = new Map<string, string>();
	return {
		rootDirectory,
		fileSystem: createFileSystem(rootDirectory),
		databaseStorage,
		keyValueStore: {
			getString: (key) => values.get(key),
			set: (key, value) => void values.set(key, value),
			remove: (key) => void values.delete(key),
			getAllKeys: () => [...values.keys()],
		},
		secretStore: {
			getSecret: async (key) => secrets.get(key) ?? null,
			setSecret: async (key, value) => void secrets.set(key, value),
			deleteSecret: async (key) => void secrets.delete(key),
		},
		FileImage: () => null,
		createUuid: () => randomUUID(),
		getRandomBytes: (byteCount) => randomBytes(byteCount),
		importAesKey: importNodeAesKey,
		waitForIdle: () => setImmediate(),
		closeDatabases: databaseStorage.closeAll,
		dispose() {
			databaseStorage.closeAll();
			rmSync(rootDirectory, { recursive: true, force: true, maxRetries: 3 });
		},
	};
}

/** The fastest core device. Most of its file operations do not yield to the event loop. */
export function createSynchronousDevice(): NodeCoreDevice {
	return createCoreDevice({ skipFsync: true, createFileSystem: createSynchronousFileSystem });
}
