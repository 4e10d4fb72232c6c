import { z } from "zod/v3";
import type { Library } from "@/services/library/Library";
import type { StoredFile } from "@/services/library/types";
import { fileTextSchema } from "@/services/text/fileTextSchema";
import { addTextEntry } from "../zip/BufferedEntry";
import type { ZipWriter } from "../zip/ZipWriter";
import type { Archive } from "./Archive";
import { isDamageError } from "./errors";
import { parseValue, tableSchema } from "./manifestSchema";
import { readJsonEntry } from "./readJsonEntry";
import type { TaskMonitor } from "./TaskMonitor";

// Texts are grouped by the first two digits of their file's SHA-256. That keeps the zip directory
// short, and a restore of one document reads 1/256 of the text for each of its pages.

const textEntrySchema = z.object({ texts: tableSchema });

function getTextPath(sha256: string): string {
	return `text/${sha256.slice(0, 2)}.json`;
}

/** Stands for a text in `ArchiveSummary.filePaths`. */
export function getTextMarker(sha256: string): string {
	return `text/${sha256}`;
}

export async function addTextEntries(
	library: Library,
	zipWriter: ZipWriter,
	hashes: string[],
	monitor: TaskMonitor,
): Promise<void> {
	for (const [path, groupHashes] of await monitor.groupRows(hashes, getTextPath)) {
		const rows = await monitor.mapRows(
			await library.texts.exportTexts(groupHashes),
			JSON.stringify,
		);
		await addTextEntry(zipWriter, path, `{"texts":[${rows.join()}]}`, monitor);
	}
}

/** Returns the entries that may hold the text of `files`. */
export async function listTextPaths(files: StoredFile[], monitor: TaskMonitor): Promise<string[]> {
	return [...(await monitor.indexRows(files, ({ sha256 }) => getTextPath(sha256))).keys()];
}

/** Gives the library the intact text that `archive` holds at `paths`. The rows must be committed. */
export async function importTextEntries(
	library: Library,
	archive: Archive,
	paths: string[],
	monitor: TaskMonitor,
): Promise<void> {
	for (const path of paths) {
		const entry = archive.findEntry(path);
		if (!entry) continue;
		try {
			const json = await readJsonEntry(archive.zipFile, entry, monitor);
			const { texts } = parseValue(textEntrySchema, json);
			await library.texts.importTexts(
				await monitor.mapRows(texts, (text) => parseValue(fileTextSchema, text)),
			);
		} catch (error) {
			if (!isDamageError(error)) throw error;
		}
	}
}
