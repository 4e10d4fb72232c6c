import type { LibraryTables } from "@/services/library/LibrarySnapshots";
import { AppError } from "@/utils/AppError";
import type { BufferedEntry } from "../zip/BufferedEntry";
import { assertConsistentTables } from "./assertConsistentTables";
import { type DocumentRecord, flattenRecords } from "./documentRecords";
import { MAX_MANIFEST_BYTES, SCHEMA_VERSION } from "./format";
import { ROW_CODECS, type TableName } from "./manifestRows";
import { formatDateTime } from "./manifestSchema";
import type { Manifest } from "./parseManifest";
import type { TaskMonitor } from "./TaskMonitor";

const ROWS_PER_CHUNK = 200;
const encoder = new TextEncoder();

/** Passes the tables, as members of a JSON object, to `writeText`. */
async function writeTables(
	tables: LibraryTables,
	monitor: TaskMonitor,
	writeText: (text: string) => Promise<void>,
	checkRow?: (name: TableName, row: object) => void,
): Promise<void> {
	async function writeTable<Name extends TableName>(name: Name): Promise<void> {
		const rows: LibraryTables[Name][number][] = tables[name];
		await writeText(`,"${name}":[`);
		for (let offset = 0; offset < rows.length; offset += ROWS_PER_CHUNK) {
			const chunkRows = await monitor.mapRows(
				rows.slice(offset, offset + ROWS_PER_CHUNK),
				(row) => {
					const manifestRow = ROW_CODECS[name].formatRow(row);
					checkRow?.(name, manifestRow);
					return manifestRow;
				},
			);
			await writeText((offset > 0 ? "," : "") + JSON.stringify(chunkRows).slice(1, -1));
		}
		await writeText("]");
	}
	for (const name of Object.keys(ROW_CODECS)) await writeTable(name as TableName);
}

function assertManifestSize(sizeBytes: number): void {
	if (sizeBytes <= MAX_MANIFEST_BYTES) return;
	throw new AppError("archive.errors.tooManyPages", "The manifest exceeds MAX_MANIFEST_BYTES");
}

/**
 * Returns the size of the rows in a manifest. It applies the rules and the limit of a restore, so
 * that an archive that a restore would refuse is never written.
 */
export async function measureManifest(
	{ categories, folders }: LibraryTables,
	records: DocumentRecord[],
	monitor: TaskMonitor,
): Promise<number> {
	const tables = { categories, folders, ...(await flattenRecords(records, monitor)) };
	await assertConsistentTables(tables, records, monitor);
	let sizeBytes = 0;
	async function countBytes(text: string): Promise<void> {
		sizeBytes += encoder.encode(text).length;
		assertManifestSize(sizeBytes);
	}
	await writeTables(tables, monitor, countBytes, (name, row) => ROW_CODECS[name].parseRow(row));
	return sizeBytes;
}

/** Writes `manifest.json`, with the lowest version that can express the manifest. */
export async function serializeManifest(
	{ categories, folders, records, createdAt, omissions, ...identity }: Manifest,
	monitor: TaskMonitor,
	entry: BufferedEntry,
): Promise<void> {
	const tables = { categories, folders, ...(await flattenRecords(records, monitor)) };
	const hasWebp = tables.pages.some(({ mimeType }) => mimeType === "image/webp");
	const header = JSON.stringify({
		schemaVersion: identity.baseId || hasWebp ? SCHEMA_VERSION : 1,
		createdAt: formatDateTime(createdAt),
		...identity,
	});
	const writeText = (text: string): Promise<void> => entry.appendBytes(encoder.encode(text));
	await writeText(header.slice(0, -1));
	await writeTables(tables, monitor, writeText);
	await writeText(`,"omissions":${JSON.stringify(omissions)}}`);
	assertManifestSize(entry.sizeBytes);
}
