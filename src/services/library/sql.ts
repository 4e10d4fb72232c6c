import type { SqlConnection, SqlValue } from "@/device/core/types";

// Rows cross the native bridge as one JSON string per statement. expo-sqlite otherwise converts
// each value separately, which dominates the time of large reads and writes.

/** The columns that hold user data, without those derived from `name`. */
const COLUMNS = {
	categories: ["id", "name", "icon", "predefinedKey", "hasCustomName", "sortOrder", "createdAt"],
	folders: ["id", "categoryId", "name", "createdAt"],
	documents: [
		"id",
		"categoryId",
		"folderId",
		"name",
		"source",
		"kind",
		"pageCount",
		"sizeBytes",
		"thumbnailPath",
		"documentDate",
		"createdAt",
		"updatedAt",
	],
	pages: ["id", "documentId", "index", "filePath", "mimeType", "width", "height"],
	files: ["path", "documentId", "sizeBytes", "sha256", "crc32"],
} as const;

export type TableName = keyof typeof COLUMNS;

export const TABLE_NAMES = Object.keys(COLUMNS) as TableName[];

const KEY_COLUMNS: Record<TableName, string[]> = {
	categories: ["nameKey"],
	folders: ["nameKey", "sortKey"],
	documents: ["nameKey", "searchKey", "sortKey"],
	pages: [],
	files: [],
};

/** The right operand of `IN` for a parameter that is a JSON array. */
export const JSON_VALUES = "(SELECT value FROM json_each(?))";

/** Inserts `rows`. Rows of a table with a name must include the result of `getNameColumns`. */
export async function insertRows(
	connection: SqlConnection,
	table: TableName,
	rows: readonly object[],
): Promise<void> {
	if (rows.length === 0) return;
	const columns = [...COLUMNS[table], ...KEY_COLUMNS[table]];
	await connection.execute(
		`INSERT INTO ${table} (${columns.map((column) => `"${column}"`).join()})
		SELECT ${columns.map((column) => `value ->> '${column}'`).join()} FROM json_each(?)`,
		[JSON.stringify(rows)],
	);
}

/** Returns the value of `expression` for each row of `SELECT ... FROM <source>`, in order. */
export async function selectValues<Value>(
	connection: SqlConnection,
	expression: string,
	source: string,
	parameters: SqlValue[] = [],
): Promise<Value[]> {
	const [{ json }] = await connection.execute<{ json: string }>(
		`SELECT json_group_array(json(item)) AS json
		FROM (SELECT json_quote(${expression}) AS item FROM ${source})`,
		parameters,
	);
	return JSON.parse(json);
}

/** Returns the rows of `table` that `clauses` (WHERE, ORDER BY, LIMIT) select. */
export function selectRows<Row>(
	connection: SqlConnection,
	table: TableName,
	clauses = "",
	parameters: SqlValue[] = [],
): Promise<Row[]> {
	const members = COLUMNS[table].map((column) => `'${column}', "${column}"`).join();
	return selectValues(connection, `json_object(${members})`, `${table} ${clauses}`, parameters);
}

export async function countRows(
	connection: SqlConnection,
	table: TableName,
	condition: string,
	parameters: SqlValue[],
): Promise<number> {
	const [{ rowCount }] = await connection.execute<{ rowCount: number }>(
		`SELECT count(*) AS rowCount FROM ${table} WHERE ${condition}`,
		parameters,
	);
	return rowCount;
}

export async function deleteRowsByPath(
	connection: SqlConnection,
	table: "disposableFiles" | "unverifiedFiles",
	paths: string[],
): Promise<void> {
	await connection.execute(`DELETE FROM ${table} WHERE path IN ${JSON_VALUES}`, [
		JSON.stringify(paths),
	]);
}

export async function runTransaction<Result>(
	connection: SqlConnection,
	task: () => Promise<Result>,
): Promise<Result> {
	try {
		await connection.executeScript("BEGIN IMMEDIATE");
		const result = await task();
		await connection.executeScript("COMMIT");
		return result;
	} catch (error) {
		// ROLLBACK fails when SQLite has already rolled back, as it does after SQLITE_FULL.
		await connection.executeScript("ROLLBACK").catch(() => undefined);
		throw error;
	}
}
