import { randomUUID } from "node:crypto";
import { writeArchive } from "@/services/backup/archive";
import type { WriteOptions } from "@/services/backup/archive/types";
import { encodePageText } from "@/services/text/pageText";
import { readTables } from "../../support/library";
import { ARCHIVE_PATH, readVerifiedTables, type TestContext } from "./support";

export type MemoryArchive = Awaited<ReturnType<typeof createArchive>>;

export const ADD_MISSING = { mode: "add" } as const;
export const REPLACE = { mode: "replace" } as const;

/** An `ArchiveSource` that records the ranges that are read. */
export function createMemorySource(bytes: Uint8Array) {
	const readRanges: { offset: number; length: number }[] = [];
	return {
		id: randomUUID(),
		bytes,
		sizeBytes: bytes.length,
		readRanges,
		async readRange(offset: number, length: number) {
			readRanges.push({ offset, length });
			return new Uint8Array(bytes.subarray(offset, offset + length));
		},
	};
}

/** Writes a full archive, or an archive of changes when `chain` has a full one first. */
export async function createArchive(context: TestContext, chain = [], options: WriteOptions = {}) {
	const storedPaths = new Set<string>(chain.flatMap(({ summary }) => summary.filePaths));
	const base = chain[0] && { baseline: chain[0].summary.baseline, storedPaths };
	const summary = await writeArchive(context, ARCHIVE_PATH, { ...options, base });
	const bytes = await context.device.fileSystem.readFile(ARCHIVE_PATH);
	return { ...createMemorySource(bytes), summary };
}

/** Alters one bit of a page of `document` in a plain archive. */
export async function damagePage(
	context: TestContext,
	archive: MemoryArchive,
	document,
	index = 0,
) {
	const page = await context.device.fileSystem.readFile(document.pages[index].filePath);
	archive.bytes[Buffer.from(archive.bytes).indexOf(page) + 10] ^= 1;
}

/** Returns "Category/Folder/Name" for each document, after verifying all files. */
export async function listDocumentPaths(context: TestContext) {
	const { categories, folders, documents } = await readVerifiedTables(context);
	const names = new Map([...categories, ...folders].map(({ id, name }) => [id, name]));
	return documents
		.map(({ categoryId, folderId, name }) =>
			[names.get(categoryId), names.get(folderId), name].filter(Boolean).join("/"),
		)
		.sort();
}

/** Stores `word` as the text of the first page of `document`, and returns the exported form. */
export async function addPageText(context: TestContext, document, word: string) {
	const { files } = await readTables(context);
	const { sha256 } = files.find(({ path }) => document.pages[0].filePath.endsWith(path));
	const page = encodePageText([[{ text: word, x: 0.1, y: 0.1, width: 0.5, height: 0.1 }]]);
	const text = { sha256, pages: [page] };
	await context.library.texts.importTexts([text]);
	return text;
}
