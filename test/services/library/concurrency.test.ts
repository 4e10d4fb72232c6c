import { expect, test } from "vitest";
import {
	addDocument,
	assertFilesMatchRows,
	createNewDocument,
	readTables,
} from "../../support/library";
import { openTestContext } from "../testContext";

test("two simultaneous saves of one document store it once", async () => {
	const context = await openTestContext();
	const { writer } = context.library;
	const newDocument = await createNewDocument(context, "Lease");
	await Promise.all([writer.addDocument(newDocument), writer.addDocument(newDocument)]);
	expect((await readTables(context)).documents).toHaveLength(1);
	await assertFilesMatchRows(context);
});

test("a sweep during a save keeps the files that are not committed yet", async () => {
	const context = await openTestContext();
	const { hashFile } = context.device.fileSystem;
	context.device.fileSystem.hashFile = (...args) => {
		context.library.files.scheduleSweep();
		return hashFile(...args);
	};
	await addDocument(context, "Lease", { pageCount: 20 });
	context.device.fileSystem.hashFile = hashFile;
	await assertFilesMatchRows(context);
});

test("a deletion waits for the snapshot that reads the files", async () => {
	const context = await openTestContext();
	const { library, device } = context;
	const { id, pages } = await addDocument(context, "Lease", { pageBytes: 1000 });
	await library.snapshots.runWithSnapshot(async () => {
		await library.documents.deleteDocuments([id]);
		library.files.scheduleSweep();
		await library.files.waitForDeletions();
		expect(await device.fileSystem.getFileSize(pages[0].filePath)).toBe(1000);
	});
	await assertFilesMatchRows(context);
});

test("a save during a restore is rejected instead of being overwritten", async () => {
	const context = await openTestContext();
	const tables = await readTables(context);
	await context.library.snapshots.replaceLibrary(async () => {
		await expect(addDocument(context, "Lease")).rejects.toMatchObject({
			code: "library.errors.restoreInProgress",
		});
		return tables;
	});
	await assertFilesMatchRows(context);
});
