import type { LibraryTables } from "@/services/library/LibrarySnapshots";
import { AppError } from "@/utils/AppError";
import { assertConsistentTables } from "./assertConsistentTables";
import { MAX_MANIFEST_BYTES, SCHEMA_VERSION } from "./format";
import { ROW_CODECS, type TableName } from "./manifestRows";
import { formatDateTime } from "./manifestSchema";
import type { Manifest } from "./parseManifest";
import type { TaskMonitor } from "./TaskMonitor";

const ROWS_PER_CHUNK = 500;

/** Passes the tables, as UTF-8 members of a JSON object, to `addChunk`. Returns their size. */
async function encodeTables(
	tables: LibraryTables,
	monitor: TaskMonitor,
	callbacks: { checkRow?(name: TableName, row: object): void; addChunk?(chunk: Uint8Array): void },
): Promise<number> {
	let sizeBytes = 0;
	function addText(text: string): void {
		const chunk = new TextEncoder().encode(text);
		sizeBytes += chunk.length;
		assertManifestSize(sizeBytes);
		callbacks.addChunk?.(chunk);
	}
	async function encodeTable<Name extends TableName>(name: Name): Promise<void> {
		const rows: LibraryTables[Name][number][] = tables[name];
		addText(`,"${name}":[`);
		for (let offset = 0; offset < rows.length; offset += ROWS_PER_CHUNK) {
			const chunkRows = await monitor.mapRows(
				rows.slice(offset, offset + ROWS_PER_CHUNK),
				(row) => {
					const manifestRow = ROW_CODECS[name].formatRow(row);
					callbacks.checkRow?.(name, manifestRow);
					return manifestRow;
				},
			);
			addText((offset > 0 ? "," : "") + JSON.stringify(chunkRows).slice(1, -1));
		}
		addText("]");
	}
	for (const name of Object.keys(ROW_CODECS)) await encodeTable(name as TableName);
	return sizeBytes;
}

function assertManifestSize(sizeBytes: number): void {
	if (sizeBytes <= MAX_MANIFEST_BYTES) return;
	throw new AppError("archive.errors.tooManyPages", "The manifest exceeds MAX_MANIFEST_BYTES");
}

/**
 * Returns the size of `tables` in a manifest. It applies the rules and the limit of a restore, so
 * that an archive that a restore would refuse is never written.
 */
export async function measureManifest(
	tables: LibraryTables,
	monitor: TaskMonitor,
): Promise<number> {
	await assertConsistentTables(tables, monitor);
	return encodeTables(tables, monitor, {
		checkRow: (name, row) => ROW_CODECS[name].parseRow(row),
	});
}

/** Returns the chunks of `manifest.json`, with the lowest version that can express `manifest`. */
export async function serializeManifest(
	{ tables, createdAt, omissions, ...identity }: Manifest,
	monitor: TaskMonitor,
): Promise<Uint8Array[]> {
	const hasWebp = tables.pages.some(({ mimeType }) => mimeType === "image/webp");
	const schemaVersion = identity.baseId || hasWebp ? SCHEMA_VERSION : 1;
	const header = JSON.stringify({
		schemaVersion,
		createdAt: formatDateTime(createdAt),
		...identity,
	});
	const chunks: Uint8Array[] = [new TextEncoder().encode(header.slice(0, -1))];
	await encodeTables(tables, monitor, { addChunk: (chunk) => chunks.push(chunk) });
	chunks.push(new TextEncoder().encode(`,"omissions":${JSON.stringify(omissions)}}`));
	assertManifestSize(chunks.reduce((total, { length }) => total + length, 0));
	return chunks;
}
