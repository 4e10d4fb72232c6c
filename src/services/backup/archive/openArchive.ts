import type { FileEntry } from "@zip.js/zip.js/lib/zip-core-native.js";
import type { FileSystem } from "@/device/core/types";
import type { StoredFile } from "@/services/library/types";
import { AppError } from "@/utils/AppError";
import { MEGABYTE } from "@/utils/limits";
import { assertIntact } from "./errors";
import { COMPRESSION_METHOD_STORE, configureZip } from "./fileStreams";
import { FILES_PREFIX, MANIFEST_NAME } from "./format";
import { type Manifest, parseManifest } from "./parseManifest";
import type { TaskMonitor } from "./TaskMonitor";
import { ZipFile } from "./ZipFile";

// The manifest is parsed in memory. This size corresponds to about 500,000 pages.
const MAX_MANIFEST_BYTES = 256 * MEGABYTE;

export interface Archive extends Manifest {
	zipFile: ZipFile;
	filesByEntryName: Map<string, StoredFile>;
}

/** Also accepts a manifest inside directories, which desktop tools add when they repack. */
async function scanEntries(zipFile: ZipFile) {
	const manifestEntries: FileEntry[] = [];
	let isCompressed = false;
	// Entry names are validated later, because a newer schemaVersion takes precedence.
	for await (const entry of zipFile.listFileEntries("tolerant")) {
		if (`/${entry.filename}`.endsWith(`/${MANIFEST_NAME}`)) manifestEntries.push(entry);
		if (entry.compressionMethod !== COMPRESSION_METHOD_STORE) isCompressed = true;
	}
	if (manifestEntries.length !== 1) {
		const message = `Expected 1 entry named ${MANIFEST_NAME}, found ${manifestEntries.length}`;
		throw new AppError("archive.errors.notABackup", message);
	}
	return { manifestEntry: manifestEntries[0], isCompressed };
}

async function readManifestText(zipFile: ZipFile, entry: FileEntry): Promise<string> {
	assertIntact(
		entry.uncompressedSize <= MAX_MANIFEST_BYTES,
		`${MANIFEST_NAME} has ${entry.uncompressedSize} bytes, more than MAX_MANIFEST_BYTES`,
	);
	const decoder = new TextDecoder();
	let text = "";
	async function appendChunk(chunk: Uint8Array): Promise<void> {
		text += decoder.decode(chunk, { stream: true });
	}
	await zipFile.readEntry(entry, appendChunk, { checkCrc32: true });
	return text + decoder.decode();
}

/** Entries that the manifest does not list, such as `.DS_Store`, are ignored. */
async function assertEntriesMatchManifest({ zipFile, filesByEntryName }: Archive): Promise<void> {
	const missingNames = new Set(filesByEntryName.keys());
	for await (const entry of zipFile.listFileEntries()) {
		const file = filesByEntryName.get(entry.filename);
		if (!file) continue;
		assertIntact(missingNames.has(entry.filename), "Two entries have the same name");
		assertIntact(
			entry.uncompressedSize === file.sizeBytes && entry.crc32 === file.crc32,
			"The size or CRC-32 of an entry differs from the manifest",
		);
		missingNames.delete(entry.filename);
	}
	assertIntact(missingNames.size === 0, `${missingNames.size} files of the manifest have no entry`);
}

/** Validates everything that can be validated without reading the content of the page files. */
export async function openArchive(
	fileSystem: FileSystem,
	path: string,
	monitor: TaskMonitor,
): Promise<Archive> {
	const zipFile = await ZipFile.open(fileSystem, path, monitor);
	const { manifestEntry, isCompressed } = await scanEntries(zipFile);
	configureZip(isCompressed ? "compressed" : "stored");
	const manifest = await parseManifest(await readManifestText(zipFile, manifestEntry), monitor);

	const prefix = manifestEntry.filename.slice(0, -MANIFEST_NAME.length) + FILES_PREFIX;
	const filesByEntryName = new Map(manifest.tables.files.map((file) => [prefix + file.path, file]));
	const archive = { ...manifest, zipFile, filesByEntryName };
	await assertEntriesMatchManifest(archive);
	return archive;
}
