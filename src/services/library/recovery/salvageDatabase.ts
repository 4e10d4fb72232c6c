import type { DatabaseStorage, SqlConnection } from "@/device/core/types";
import { TimeSlicer } from "@/utils/TimeSlicer";
import { isCorruptionError } from "../integrity";
import type { LibraryTables } from "../LibrarySnapshots";
import { ROW_SCHEMAS, type RowSchema } from "./rowSchemas";

const TABLE_COUNT = 8;
const ROWS_PER_QUERY = 500;
const MAX_ROWID = 2 ** 32;
// Each probe for the end of a damaged range goes this much further than the previous one.
const PROBE_GROWTH_FACTOR = 1.5;
const UNREADABLE_PATTERN = /no such table|disk I\/O error/i;

export interface SalvagedDatabase extends LibraryTables {
	libraryId: string | undefined;
	obsoleteLibraryIds: string[];
	deletedPaths: string[];
}

type RawRow = Record<string, unknown> & { rowid: number };

/** Resolves to null for damage. Any other failure may be transient, and must stop the salvage. */
async function catchDamage<Result>(operation: Promise<Result>): Promise<Result | null> {
	try {
		return await operation;
	} catch (error) {
		if (isCorruptionError(error) || UNREADABLE_PATTERN.test(String(error))) return null;
		throw error;
	}
}

/** Reads the rows between two rowids, exclusive, from one end until the first damaged page. */
async function readRange(
	connection: SqlConnection,
	table: string,
	range: { low: number; high: number },
	order: "ASC" | "DESC",
): Promise<{ rows: RawRow[]; isComplete: boolean }> {
	const statement = `SELECT rowid, * FROM ${table} NOT INDEXED
		WHERE rowid > ? AND rowid < ? ORDER BY rowid ${order} LIMIT ?`;
	const rows: RawRow[] = [];
	let { low, high } = range;
	// A query that reaches damage returns no rows at all, so the last ones are read singly.
	for (const limit of [ROWS_PER_QUERY, 1]) {
		for (;;) {
			const batch = await catchDamage(connection.execute<RawRow>(statement, [low, high, limit]));
			if (!batch) break;
			rows.push(...batch);
			if (batch.length < limit) return { rows, isComplete: true };
			if (order === "ASC") low = batch[limit - 1].rowid;
			else high = batch[limit - 1].rowid;
		}
	}
	return { rows, isComplete: false };
}

/** Returns a rowid above `rowid` whose page is readable, or null when there is none. */
async function findReadableRowid(
	connection: SqlConnection,
	table: string,
	rowid: number,
): Promise<number | null> {
	for (
		let distance = 2;
		distance < MAX_ROWID;
		distance = Math.ceil(distance * PROBE_GROWTH_FACTOR)
	) {
		const probe = connection.execute(`SELECT * FROM ${table} WHERE rowid = ?`, [rowid + distance]);
		if (await catchDamage(probe)) return rowid + distance;
	}
	return null;
}

/** Returns the rows on the readable pages of `table`, in rowid order. */
async function salvageRows(connection: SqlConnection, table: string): Promise<RawRow[]> {
	if (!(await catchDamage(connection.execute(`SELECT * FROM ${table} LIMIT 0`)))) return [];
	const ranges: RawRow[][] = [];
	for (let low = 0; ;) {
		const { rows, isComplete } = await readRange(
			connection,
			table,
			{ low, high: MAX_ROWID },
			"ASC",
		);
		ranges.push(rows);
		low = rows.at(-1)?.rowid ?? low;
		const readableRowid = isComplete ? null : await findReadableRowid(connection, table, low);
		if (readableRowid === null) return ranges.flat();
		// The probe may have passed over readable rows.
		const skipped = await readRange(connection, table, { low, high: readableRowid + 1 }, "DESC");
		ranges.push(skipped.rows.reverse());
		low = readableRowid;
	}
}

/** Reads what can be read of a database of any schema version, and writes no row to it. */
export async function salvageDatabase(
	storage: DatabaseStorage,
	name: string,
	onProgress: (fraction: number) => void,
): Promise<SalvagedDatabase> {
	const connection = await catchDamage(storage.openDatabase(name));
	const timeSlicer = new TimeSlicer(() => undefined);
	let salvagedTableCount = 0;
	async function salvageTable<Row>(table: string, schema: RowSchema<Row>): Promise<Row[]> {
		const rows = connection ? await salvageRows(connection, table) : [];
		const validRows: Row[] = [];
		for (const row of rows) {
			if (timeSlicer.hasSliceElapsed) await timeSlicer.yieldIfElapsed();
			const result = schema.safeParse(row);
			if (result.success) validRows.push(result.data);
		}
		onProgress(++salvagedTableCount / TABLE_COUNT);
		return validRows;
	}
	try {
		const [library] = await salvageTable("library", ROW_SCHEMAS.library);
		const obsoleteLibraries = await salvageTable("obsoleteLibraries", ROW_SCHEMAS.library);
		const deletedFiles = await salvageTable("disposableFiles", ROW_SCHEMAS.deletedFile);
		return {
			libraryId: library?.id,
			obsoleteLibraryIds: obsoleteLibraries.map(({ id }) => id),
			deletedPaths: deletedFiles.map(({ path }) => path),
			categories: await salvageTable("categories", ROW_SCHEMAS.category),
			folders: await salvageTable("folders", ROW_SCHEMAS.folder),
			documents: await salvageTable("documents", ROW_SCHEMAS.document),
			pages: await salvageTable("pages", ROW_SCHEMAS.page),
			files: await salvageTable("files", ROW_SCHEMAS.file),
		};
	} finally {
		await connection?.close();
	}
}
