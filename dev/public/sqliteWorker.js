// Runs SQLite's own browser build, because expo-sqlite's lacks FTS5. Its files are in OPFS, whose
// synchronous handles only a worker can open.
import initializeSqlite from "/vendor/@sqlite.org/sqlite-wasm/dist/index.mjs";

const LOCK_TIMEOUT_MS = 5000;
// A database, its write-ahead log, its journal and a copy.
const FILES_PER_DATABASE = 4;
// Each of its files has a header that starts with the path of the database.
const LEGACY_POOL = { directoryName: "expo-sqlite", headerBytes: 4096 };

globalThis.sqlite3ApiConfig = { disable: { vfs: { kvvfs: true, opfs: true, "opfs-wl": true } } };

/** Only one worker can hold the files. After a reload, the previous one needs a moment to end. */
function acquireLock() {
	return new Promise((resolve, reject) => {
		const signal = AbortSignal.timeout(LOCK_TIMEOUT_MS);
		const holdForever = () => new Promise(() => resolve());
		navigator.locks.request("sqlite", { signal }, holdForever).catch(reject);
	});
}

/** Moves the databases that release 1.0.0 stored through expo-sqlite into `pool`. */
async function importLegacyDatabases(pool) {
	const root = await navigator.storage.getDirectory();
	const directory = await root.getDirectoryHandle(LEGACY_POOL.directoryName).catch(() => null);
	if (!directory) return;
	for await (const handle of directory.values()) {
		const file = await handle.getFile();
		const [path] = (await file.slice(0, LEGACY_POOL.headerBytes).text()).split("\0");
		if (!path.endsWith(".db")) continue;
		const content = await file.slice(LEGACY_POOL.headerBytes).arrayBuffer();
		await pool.reserveMinimumCapacity(pool.getFileCount() + 1);
		pool.importDb(`/${path.split("/").at(-1)}`, content);
	}
	await root.removeEntry(LEGACY_POOL.directoryName, { recursive: true });
}

async function openPool() {
	const [sqlite] = await Promise.all([initializeSqlite(), acquireLock()]);
	const pool = await sqlite.installOpfsSAHPoolVfs({ initialCapacity: FILES_PER_DATABASE });
	await importLegacyDatabases(pool);
	return pool;
}

const poolPromise = openPool();
const connections = [];

const methods = {
	listFiles: (pool) => pool.getFileNames().map((path) => path.slice(1)),
	async openDatabase(pool, name) {
		await pool.reserveMinimumCapacity(pool.getFileCount() + FILES_PER_DATABASE);
		const connection = new pool.OpfsSAHPoolDb(`/${name}`);
		// Without shared memory, a write-ahead log needs this mode.
		connection.exec("PRAGMA locking_mode = EXCLUSIVE");
		return connections.push(connection) - 1;
	},
	deleteDatabase(pool, name) {
		for (const suffix of ["-wal", "-journal", ""]) pool.unlink(`/${name}${suffix}`);
	},
	async deleteAllDatabases(pool) {
		for (const connection of connections) connection.close();
		await pool.wipeFiles();
	},
	executeScript: (_pool, connectionId, sql) => void connections[connectionId].exec(sql),
	execute: (_pool, connectionId, sql, parameters) =>
		connections[connectionId].selectObjects(sql, parameters),
	close: (_pool, connectionId) => void connections[connectionId].close(),
};

addEventListener("message", async ({ data: { requestId, method, parameters } }) => {
	try {
		postMessage({ requestId, result: await methods[method](await poolPromise, ...parameters) });
	} catch (error) {
		postMessage({ requestId, errorMessage: error.message });
	}
});
