import type { SqlConnection } from "@/device/core/types";

// expo-sqlite gives SQLite's message, but not its result code.
const CORRUPTION_PATTERN =
	/disk image is malformed|malformed database schema|not a database|fts5: corrupt|vtable constructor failed/i;

export function isCorruptionError(error: unknown): boolean {
	return CORRUPTION_PATTERN.test(String(error));
}

/** Throws a corruption error when `table`, or by default any table, has a damaged page. */
export async function assertIntegrity(connection: SqlConnection, table?: string): Promise<void> {
	const [{ quick_check: result }] = await connection.execute<{ quick_check: string }>(
		`PRAGMA quick_check(${table ?? 1})`,
	);
	if (result !== "ok") throw new Error(`The database disk image is malformed: ${result}`);
}
