import type { FastifyBaseLogger } from "fastify";
import type { Database } from "./database";

const DELETION_INTERVAL_MS = 60_000;
const EXPIRING_TABLES = [
	"accounts",
	"connect_attempts",
	"connect_codes",
	"locks",
	"rate_limits",
	"uploads",
];

/** Deletes expired rows now and once a minute. Returns a function that cancels the schedule. */
export function scheduleExpiredRowDeletion(database: Database, log: FastifyBaseLogger): () => void {
	const statements = EXPIRING_TABLES.map(
		(table) => `DELETE FROM ${table} WHERE expires_at < now()`,
	);
	const deleteExpiredRows = () =>
		database
			.query(statements.join(";"))
			.catch((error) => log.warn({ err: error }, "Deleting expired rows failed"));

	void deleteExpiredRows();
	const timer = setInterval(deleteExpiredRows, DELETION_INTERVAL_MS);
	return () => clearInterval(timer);
}
