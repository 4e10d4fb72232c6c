import { expect, test } from "vitest";
import { isFileIntact } from "@/services/library/isFileIntact";
import {
	addDocument,
	assertFilesMatchRows,
	createContent,
	createNewDocument,
} from "../../support/library";
import { openTestContext } from "../testContext";
import { listDocumentPaths } from "./support";

async function createLease() {
	const context = await openTestContext();
	const lease = await addDocument(context, "Lease", { pageCount: 3, pageBytes: 100 });
	const existingPages = lease.pages.map(({ id }) => ({ pageId: id }));
	const extract = {
		...(await createNewDocument(context, "Extract")),
		pages: [existingPages[1]],
		thumbnailSourcePath: null,
	};
	return { ...context, lease, existingPages, extract };
}

test("an edit keeps the id and the file of an untouched page", async () => {
	const context = await createLease();
	const { library, lease, existingPages } = context;
	const content = await createContent(context, 1, 50);
	await library.writer.replacePages(lease.id, {
		...content,
		pages: [...content.pages, existingPages[2]],
	});
	expect(await library.queries.getDocument(lease.id)).toMatchObject({
		pageCount: 2,
		sizeBytes: 150,
		pages: [{ index: 0 }, { ...lease.pages[2], index: 1 }],
	});
	await assertFilesMatchRows(context);
});

test.each([
	[0, true],
	[1, false],
])("with page %i first and no new thumbnail, the old one is kept: %s", async (index, isKept) => {
	const { library, lease, existingPages } = await createLease();
	await library.writer.replacePages(lease.id, {
		pages: [existingPages[index]],
		thumbnailSourcePath: null,
	});
	expect((await library.queries.getDocument(lease.id)).thumbnailPath).toBe(
		isKept ? lease.thumbnailPath : null,
	);
});

test("a page that was taken from another document outlives that document", async () => {
	const context = await createLease();
	await context.library.writer.addDocument(context.extract);
	await context.library.documents.deleteDocuments([context.lease.id]);
	expect(await listDocumentPaths(context)).toEqual(["Business//Extract:1"]);
	await assertFilesMatchRows(context);
});

test("the copy of a damaged page does not count as intact", async () => {
	const { library, device, lease, extract } = await createLease();
	await device.fileSystem.writeFile(lease.pages[1].filePath, new Uint8Array(100));
	await library.writer.addDocument(extract);
	const files = await library.queries.listStoredFiles(extract.id);
	expect(await isFileIntact(device.fileSystem, files, files[0].path)).toBe(false);
});

test("an empty source file is refused", async () => {
	const context = await openTestContext();
	await expect(addDocument(context, "Lease", { pageBytes: 0 })).rejects.toThrow("0 bytes");
	await assertFilesMatchRows(context);
});

test("an abort after the last copy changes nothing", async () => {
	const context = await createLease();
	const { library, lease } = context;
	const controller = new AbortController();
	const write = library.writer.applyChanges(
		{ additions: [await createNewDocument(context, "Deed")], deletedIds: [lease.id] },
		{
			signal: controller.signal,
			onProgress: (count, total) => count === total && controller.abort(),
		},
	);
	await expect(write).rejects.toMatchObject({ code: "library.errors.cancelled" });
	expect(await listDocumentPaths(context)).toEqual(["Business//Lease:3"]);
	await assertFilesMatchRows(context);
});

test("a write fails when a document that it takes pages from is deleted during the copy", async () => {
	const context = await createLease();
	const { library, lease, extract } = context;
	const { thumbnailSourcePath } = await createContent(context);
	const write = library.writer.applyChanges(
		{ additions: [{ ...extract, thumbnailSourcePath }], deletedIds: [lease.id] },
		{ onProgress: () => library.documents.deleteDocuments([lease.id]) },
	);
	await expect(write).rejects.toMatchObject({ code: "library.errors.documentNotFound" });
	await assertFilesMatchRows(context);
});
