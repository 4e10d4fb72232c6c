import { expect, test } from "vitest";
import { writeArchive } from "@/services/backup/archive";
import { openTestContext } from "../testContext";
import {
	ARCHIVE_PATH,
	addSampleDocuments,
	overrideFileSystem,
	readVerifiedTables,
	restoreOnNewDevice,
	type TestContext,
} from "./support";

async function getPages(context: TestContext, documentId: string) {
	return (await context.library.queries.getDocument(documentId)).pages;
}

async function getPagePath(context: TestContext, documentId: string, index: number) {
	return (await getPages(context, documentId))[index].filePath;
}

async function backUpAndRestore(context: TestContext) {
	const summary = await writeArchive(context, ARCHIVE_PATH);
	const target = await restoreOnNewDevice(await context.device.fileSystem.readFile(ARCHIVE_PATH));
	return { summary, target, tables: await readVerifiedTables(target) };
}

test.each([
	["missing", (fileSystem, path) => fileSystem.deleteFile(path)],
	["truncated", (fileSystem, path) => fileSystem.writeFile(path, new Uint8Array(10))],
	["overwritten", (fileSystem, path) => fileSystem.writeFile(path, new Uint8Array(1000))],
])("names the document of a page that is %s", async (_title, damageFile) => {
	const context = await openTestContext();
	const { lease } = await addSampleDocuments(context);
	await damageFile(context.device.fileSystem, await getPagePath(context, lease.id, 1));
	const { summary } = await backUpAndRestore(context);
	expect(summary.omissions).toEqual([
		{ documentId: lease.id, documentName: "Lease", omittedPageCount: 1, isWholeDocument: false },
	]);
});

test("keeps the other pages of a document in order", async () => {
	const context = await openTestContext();
	const { lease } = await addSampleDocuments(context);
	const pages = await getPages(context, lease.id);
	await context.device.fileSystem.deleteFile(await getPagePath(context, lease.id, 1));
	const { target } = await backUpAndRestore(context);
	expect(await target.library.queries.getDocument(lease.id)).toMatchObject({
		pageCount: 2,
		sizeBytes: 2000,
		pages: [
			{ id: pages[0].id, index: 0 },
			{ id: pages[2].id, index: 1 },
		],
	});
});

test("omits a document that has no intact page, and keeps the others", async () => {
	const context = await openTestContext();
	const { receipt } = await addSampleDocuments(context);
	await context.device.fileSystem.deleteFile(await getPagePath(context, receipt.id, 0));
	const { summary, tables } = await backUpAndRestore(context);
	expect(summary).toMatchObject({
		documentCount: 1,
		omissions: [{ documentName: "Receipt", omittedPageCount: 1, isWholeDocument: true }],
	});
	expect(tables.documents).toMatchObject([{ name: "Lease", pageCount: 3 }]);
});

test("a missing thumbnail is not an omission", async () => {
	const context = await openTestContext();
	const { lease } = await addSampleDocuments(context);
	await context.device.fileSystem.deleteFile(lease.thumbnailPath);
	const { summary, target } = await backUpAndRestore(context);
	expect(summary.omissions).toEqual([]);
	expect(await target.library.queries.getDocument(lease.id)).toMatchObject({
		pageCount: 3,
		thumbnailPath: null,
	});
});

test("an unreadable page does not stop the backup", async () => {
	const context = await openTestContext();
	const { lease } = await addSampleDocuments(context);
	const unreadablePath = await getPagePath(context, lease.id, 0);
	const failingContext = overrideFileSystem(context, {
		async hashFile(path, algorithm) {
			if (path === unreadablePath) throw new Error("EIO");
			return context.device.fileSystem.hashFile(path, algorithm);
		},
	});
	const { summary } = await backUpAndRestore(failingContext);
	expect(summary).toMatchObject({ documentCount: 2, omissions: [{ documentName: "Lease" }] });
});

test("an omission does not change the library", async () => {
	const context = await openTestContext();
	const { lease } = await addSampleDocuments(context);
	await context.device.fileSystem.deleteFile(await getPagePath(context, lease.id, 1));
	await writeArchive(context, ARCHIVE_PATH);
	expect(await context.library.queries.getDocument(lease.id)).toEqual(lease);
});
