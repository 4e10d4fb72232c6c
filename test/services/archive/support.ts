import JSZip from "jszip";
import { expect } from "vitest";
import type { FileSystem } from "@/device/core/types";
import { writeArchive } from "@/services/backup/archive";
import { restoreArchive } from "../../support/archives";
import { addDocument, assertFilesMatchRows, readTables } from "../../support/library";
import { openTestContext } from "../testContext";

export type TestContext = Awaited<ReturnType<typeof openTestContext>>;

export const ARCHIVE_PATH = "cache/backup/archive.zip";

function sortRows<Row>(rows: Row[], getKey: (row: Row) => string) {
	return [...rows].sort((left, right) => getKey(left).localeCompare(getKey(right)));
}

/** Returns all rows in a canonical order, after asserting that the files on disk match them. */
export async function readVerifiedTables(context: TestContext) {
	await assertFilesMatchRows(context);
	const tables = await readTables(context);
	return {
		categories: sortRows(tables.categories, ({ id }) => id),
		folders: sortRows(tables.folders, ({ id }) => id),
		documents: sortRows(tables.documents, ({ id }) => id),
		pages: sortRows(tables.pages, ({ id }) => id),
		files: sortRows(tables.files, ({ path }) => path),
	};
}

/** Adds "Lease" (3 pages, in a folder) and "Receipt" (1 page), and records their CRC-32 values. */
export async function addSampleDocuments(context: TestContext) {
	const lease = await addDocument(context, "Lease", { path: "Financial/Housing", pageCount: 3 });
	const receipt = await addDocument(context, "Receipt", { path: "Garden" });
	await context.library.checksums.fillMissingChecksums(async () => undefined);
	return { lease, receipt };
}

export async function createArchiveBytes(context: TestContext) {
	await writeArchive(context, ARCHIVE_PATH);
	return context.device.fileSystem.readFile(ARCHIVE_PATH);
}

async function writeSampleArchive() {
	const source = await openTestContext();
	await addSampleDocuments(source);
	return { bytes: await createArchiveBytes(source), tables: await readVerifiedTables(source) };
}

let sampleArchive: ReturnType<typeof writeSampleArchive> | undefined;

/** Returns a copy of the sample library's archive, as bytes and as jszip reads it. */
export async function createSampleArchive() {
	sampleArchive ??= writeSampleArchive();
	const { bytes, tables } = structuredClone(await sampleArchive);
	return { bytes, tables, ...(await loadWithJszip(bytes)) };
}

export async function loadWithJszip(bytes: Uint8Array) {
	const zip = await JSZip.loadAsync(bytes, { checkCRC32: true });
	return { zip, manifest: JSON.parse(await zip.files["manifest.json"].async("string")) };
}

export function compressWithJszip(zip: JSZip, options: { streamFiles?: boolean } = {}) {
	return zip.generateAsync({
		type: "nodebuffer",
		compression: "DEFLATE",
		compressionOptions: { level: 1 },
		...options,
	});
}

export async function storeArchive({ device }: TestContext, bytes: Uint8Array) {
	await device.fileSystem.createDirectory("cache/backup");
	await device.fileSystem.writeFile(ARCHIVE_PATH, bytes);
}

export async function restoreOnNewDevice(bytes: Uint8Array) {
	const target = await openTestContext();
	await storeArchive(target, bytes);
	await restoreArchive(target, ARCHIVE_PATH);
	return target;
}

/** Returns the error code of restoring `bytes`, after asserting that the library is unchanged. */
export async function getRestoreErrorCode(bytes: Uint8Array) {
	const target = await openTestContext();
	await addDocument(target, "Passport");
	const tablesBefore = await readVerifiedTables(target);
	await storeArchive(target, bytes);
	const error = await restoreArchive(target, ARCHIVE_PATH).catch((reason) => reason);
	expect(await readVerifiedTables(target)).toEqual(tablesBefore);
	return error.code;
}

export function overrideFileSystem(context: TestContext, overrides: Partial<FileSystem>) {
	const fileSystem = { ...context.device.fileSystem, ...overrides };
	return { ...context, device: { ...context.device, fileSystem } };
}
