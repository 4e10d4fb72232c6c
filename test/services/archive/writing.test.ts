import { createHash } from "node:crypto";
import { expect, test } from "vitest";
import { uploadHeadersSchema } from "@/services/backup/apiContract";
import { writeArchive } from "@/services/backup/archive";
import { getArchiveName } from "@/services/backup/archive/format";
import { compareArchive } from "../../support/archives";
import { addDocument, createContent, createNewDocument } from "../../support/library";
import { openTestContext } from "../testContext";
import {
	ARCHIVE_PATH,
	addSampleDocuments,
	createArchiveBytes,
	createSampleArchive,
	loadWithJszip,
	overrideFileSystem,
	readVerifiedTables,
	restoreOnNewDevice,
} from "./support";

test("the archive name has a UTC timestamp without punctuation", () => {
	const name = getArchiveName(new Date("2027-01-08T20:51:56.789Z"));
	expect(name).toBe("docs-backup-20270108T205156Z.zip");
});

test("the server accepts the archive name", () => {
	const result = uploadHeadersSchema.shape["x-backup-name"].safeParse(getArchiveName(new Date()));
	expect(result.success).toBe(true);
});

test("jszip reads each file with the size and SHA-256 of the manifest", async () => {
	const { zip, manifest } = await createSampleArchive();
	expect(manifest.files).toHaveLength(6);
	for (const { path, sizeBytes, sha256 } of manifest.files) {
		const bytes = await zip.files[path].async("uint8array");
		expect(bytes.length).toBe(sizeBytes);
		expect(createHash("sha256").update(bytes).digest("hex")).toBe(sha256);
	}
});

test("the archive contains only the manifest and the files that it lists", async () => {
	const { zip, manifest } = await createSampleArchive();
	const listedPaths = manifest.files.map(({ path }) => path);
	expect(Object.keys(zip.files)).toEqual([...listedPaths, "manifest.json"]);
});

test.each([
	["categories", "id name icon isPredefined predefinedKey hasCustomName sortOrder createdAt"],
	["folders", "id categoryId name createdAt"],
	[
		"documents",
		"id categoryId folderId name source kind pageCount sizeBytes thumbnailPath documentDate createdAt updatedAt",
	],
	["pages", "id documentId index filePath mimeType width height"],
	["files", "path documentId sizeBytes sha256 crc32"],
])("the rows of %s have the documented fields", async (table, fields) => {
	const { manifest } = await createSampleArchive();
	expect(Object.keys(manifest[table][0]).sort()).toEqual(fields.split(" ").sort());
});

test("the summary describes the written archive", async () => {
	const context = await openTestContext();
	await addSampleDocuments(context);
	expect(await writeArchive(context, ARCHIVE_PATH)).toMatchObject({
		sizeBytes: await context.device.fileSystem.getFileSize(ARCHIVE_PATH),
		documentCount: 2,
		revision: await context.library.snapshots.getRevision(),
		omissions: [],
	});
});

test("a comparison has the date, document count and size", async () => {
	const context = await openTestContext();
	await addSampleDocuments(context);
	const bytes = await createArchiveBytes(context);
	const { manifest } = await loadWithJszip(bytes);
	expect(await compareArchive(context, ARCHIVE_PATH)).toMatchObject({
		createdAt: Date.parse(manifest.createdAt),
		documentCount: 2,
		sizeBytes: bytes.length,
	});
});

test("writing records the missing CRC-32 values for the next backup", async () => {
	const context = await openTestContext();
	await addDocument(context, "Lease");
	await writeArchive(context, ARCHIVE_PATH);
	const { files } = await readVerifiedTables(context);
	expect(files.map(({ crc32 }) => crc32)).toEqual([expect.any(Number), expect.any(Number)]);
});

test("a document whose CRC-32 values are not recorded yet has valid entries", async () => {
	const context = await openTestContext();
	await addDocument(context, "Lease");
	await context.library.checksums.fillMissingChecksums(async () => undefined);
	await addDocument(context, "Receipt");
	const bytes = await createArchiveBytes(context);
	const { manifest } = await loadWithJszip(bytes);
	const { files } = await readVerifiedTables(await restoreOnNewDevice(bytes));
	expect(manifest.documents).toHaveLength(2);
	expect(files).toHaveLength(4);
});

test("edits and deletions during the backup do not change the archive", async () => {
	const context = await openTestContext();
	const { library, device } = context;
	const { lease, receipt } = await addSampleDocuments(context);
	const tablesBefore = await readVerifiedTables(context);
	const editingContext = overrideFileSystem(context, {
		async openWriter(path) {
			await library.documents.deleteDocuments([receipt.id]);
			await library.writer.replacePages(lease.id, await createContent(context));
			await library.documents.renameDocument(lease.id, "Old lease");
			await library.files.waitForDeletions();
			return device.fileSystem.openWriter(path);
		},
	});
	const target = await restoreOnNewDevice(await createArchiveBytes(editingContext));
	expect(await readVerifiedTables(target)).toEqual(tablesBefore);
});

test("a page whose content is itself a zip survives", async () => {
	const context = await openTestContext();
	const { id } = await addDocument(context, "Portfolio");
	const content = await createContent(context);
	const { bytes } = await createSampleArchive();
	await context.device.fileSystem.writeFile(content.pages[0].sourcePath, bytes);
	await context.library.writer.replacePages(id, content);
	const target = await restoreOnNewDevice(await createArchiveBytes(context));
	expect(await readVerifiedTables(target)).toEqual(await readVerifiedTables(context));
});

test("writing fails for rows that a restore would refuse", async () => {
	const context = await openTestContext();
	const tables = await readVerifiedTables(context);
	tables.categories[0].id = "not-a-uuid";
	await context.library.snapshots.replaceLibrary(async () => tables);
	await expect(writeArchive(context, ARCHIVE_PATH)).rejects.toThrow('invalid_string at "id"');
});

test("a large manifest for Drive is deflated, and both jszip and a restore read it", async () => {
	const source = await openTestContext();
	const additions = await Promise.all(
		Array.from({ length: 80 }, (_value, index) => createNewDocument(source, `Reçu 🧾 ${index}`)),
	);
	await source.library.writer.applyChanges({ additions });
	const storedBytes = await createArchiveBytes(source);
	await writeArchive(source, ARCHIVE_PATH, { isForDrive: true });
	const bytes = await source.device.fileSystem.readFile(ARCHIVE_PATH);
	const { manifest } = await loadWithJszip(bytes);
	expect(storedBytes.length - bytes.length).toBeGreaterThan(JSON.stringify(manifest).length / 2);
	const target = await restoreOnNewDevice(bytes);
	expect(await readVerifiedTables(target)).toEqual(await readVerifiedTables(source));
});
