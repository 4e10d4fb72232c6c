import type { LibraryTables } from "@/services/library/LibrarySnapshots";
import type { StoredFile } from "@/services/library/types";
import { sumSizes } from "@/utils/sumSizes";
import { ENCRYPTED_SEGMENT_BYTES, SEGMENT_BYTES } from "../encryption/segments";
import { compareWithBaseline, type Difference } from "./baseline";
import { type DocumentRecord, groupRows } from "./documentRecords";
import { getTextMarker } from "./pageTexts";
import { measureManifest } from "./serializeManifest";
import type { TaskMonitor } from "./TaskMonitor";
import type { ArchiveBase, ArchiveContext } from "./types";

// The two zip headers of an entry with the longest name.
const ENTRY_OVERHEAD_BYTES = 250;
// The end of the directory, the rest of the manifest, and the zip around a ciphertext.
const FIXED_OVERHEAD_BYTES = 2048;
// The words of a dense page and their boxes.
const PAGE_TEXT_BYTES = 10 * 1024;
const DOCUMENT_ID_BYTES = 40;

export interface ArchivePlan {
	/** All documents of the library. */
	records: DocumentRecord[];
	/** Undefined for a full archive. */
	difference: Difference | undefined;
	/** The files to store. */
	files: StoredFile[];
	textHashes: string[];
	estimatedBytes: number;
}

/** Decides what an archive stores, and validates the rows that its manifest will hold. */
export async function planArchive(
	{ library }: ArchiveContext,
	tables: LibraryTables,
	base: ArchiveBase | undefined,
	monitor: TaskMonitor,
): Promise<ArchivePlan> {
	const records = await groupRows(tables, monitor);
	// A row of the manifest needs its CRC-32, which only storing the file computes.
	const files = await monitor.filterRows(
		tables.files,
		({ path, crc32 }) => !base?.storedPaths.has(path) || crc32 === null,
	);

	// Deleted pages keep their text for a while, and it must not reach the archive.
	const readHashes = await monitor.indexRows(await library.texts.listHashes(), (hash) => hash);
	const textHashes = new Set<string>();
	let textPageCount = 0;
	await monitor.forEachRow(records, ({ document, files: documentFiles }) => {
		for (const { sha256 } of documentFiles) {
			if (!readHashes.has(sha256) || base?.storedPaths.has(getTextMarker(sha256))) continue;
			textHashes.add(sha256);
			textPageCount += document.kind === "pdf" ? document.pageCount : 1;
		}
	});

	const difference = base && (await compareWithBaseline(base.baseline, records, monitor));
	const plaintextBytes =
		sumSizes(files) +
		files.length * ENTRY_OVERHEAD_BYTES +
		textPageCount * PAGE_TEXT_BYTES +
		(await measureManifest(tables, difference?.changedRecords ?? records, monitor)) +
		(difference?.removedDocumentIds.length ?? 0) * DOCUMENT_ID_BYTES +
		FIXED_OVERHEAD_BYTES;
	const estimatedBytes = Math.ceil((plaintextBytes * ENCRYPTED_SEGMENT_BYTES) / SEGMENT_BYTES);
	return { records, difference, files, textHashes: [...textHashes], estimatedBytes };
}
