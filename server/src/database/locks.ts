import { randomUUID } from "node:crypto";
import { setTimeout } from "node:timers/promises";
import type { Database } from "./database";

const POLL_INTERVAL_MS = 100;
const ACQUIRE_SQL = `
	INSERT INTO locks (name, owner_id) VALUES ($1, $2)
	ON CONFLICT (name) DO UPDATE SET owner_id = $2, expires_at = DEFAULT WHERE locks.expires_at < now()
	RETURNING name`;

/**
 * Runs `task` under the lock `lockName`, which all instances share and which expires after 20 s.
 * Unlike an advisory lock it holds no connection, so slow tasks cannot exhaust the pool.
 */
export async function runExclusively<Result>(
	database: Database,
	lockName: string,
	task: () => Promise<Result>,
): Promise<Result> {
	const ownerId = randomUUID();
	while ((await database.query(ACQUIRE_SQL, [lockName, ownerId])).length === 0) {
		await setTimeout(POLL_INTERVAL_MS);
	}
	try {
		return await task();
	} finally {
		await database.query("DELETE FROM locks WHERE name = $1 AND owner_id = $2", [
			lockName,
			ownerId,
		]);
	}
}
