// Runs SQLite's own browser build, because expo-sqlite's lacks FTS5. Its files are in OPFS, whose
// synchronous handles only a worker can open.
import initializeSqlite from "/vendor/@sqlite.org/sqlite-wasm/dist/index.mjs";

const LOCK_TIMEOUT_MS = 5000;
// A database, its write-ahead log, its journal and a copy.
const FILES_PER_DATABASE = 4;

globalThis.sqlite3ApiConfig = { disable: { vfs: { kvvfs: true, opfs: true, "opfs-wl": true } } };

/** Only one worker can hold the files. After a reload, the previous one needs a moment to end. */
function acquireLock() {
	return new Promise((resolve, reject) => {
		const signal = AbortSignal.timeout(LOCK_TIMEOUT_MS);
		const holdForever = () => new Promise(() => resolve());
		navigator.locks.request("sqlite", { signal }, holdForever).catch(reject);
	});
}

const poolPromise = Promise.all([initializeSqlite(), acquireLock()]).then(([sqlite]) =>
	sqlite.installOpfsSAHPoolVfs({ initialCapacity: FILES_PER_DATABASE }),
);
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
