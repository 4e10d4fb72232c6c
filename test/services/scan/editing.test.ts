import sharp from "sharp";
import { describe, expect, test, vi } from "vitest";
import { createImage } from "../../support/generatedFiles";
import { assertFilesMatchRows } from "../../support/library";
import { photographPage } from "../../support/photographPage";
import {
	addScannerPages,
	assertFilesMatchDrafts,
	createPageImage,
	createSavedScan,
	getPages,
	launchScan,
	listDraftPageCounts,
	readSavedWidths,
	relaunchAndCleanUp,
	waitForBackgroundWork,
} from "./scanContext";

/** Adds `bytes` to the library as a document of one page, and opens its edit. */
async function startImageEdit(source, bytes) {
	const context = await launchScan();
	const { device, library, scan, details } = context;
	const { width, height, format } = await sharp(bytes).metadata();
	const id = device.createUuid();
	await device.fileSystem.createDirectory("cache");
	await device.fileSystem.writeFile("cache/image", bytes);
	const pages = [{ sourcePath: "cache/image", mimeType: `image/${format}`, width, height }];
	await library.writer.addDocument({
		...details,
		id,
		source,
		kind: "images",
		pageCount: 1,
		pages,
		thumbnailSourcePath: null,
	});
	await scan.startEditDraft(id);
	await waitForBackgroundWork(context);
	return { context, id, page: getPages(context, id)[0] };
}

async function saveEdit(context, id) {
	await context.scan.saver.saveDraft(id, context.details);
	await waitForBackgroundWork(context);
	return context.library.queries.getDocument(id);
}

describe("editing the pages of a saved scan", () => {
	async function startEdit() {
		const context = await launchScan();
		const id = await createSavedScan(context, [30, 31, 32]);
		await context.scan.startEditDraft(id);
		const { editor, saver } = context.scan;
		return { context, id, pageIds: getPages(context, id).map((page) => page.id), editor, saver };
	}

	test("adds, reorders, rotates and removes pages", async () => {
		const { context, id, pageIds, editor, saver } = await startEdit();
		await addScannerPages(context, id, [33]);
		editor.discardPage(id, pageIds[0]);
		editor.rotatePage(id, pageIds[1]);
		editor.movePage(id, pageIds[2], 0);
		await saver.saveDraft(id, context.details);

		expect(await readSavedWidths(context, id)).toEqual([32, 40, 33]);
		await assertFilesMatchRows(context);
		await assertFilesMatchDrafts(context);
	});

	test("updates the page count, size, thumbnail and modification date", async () => {
		const { context, id, pageIds, editor, saver } = await startEdit();
		const before = await context.library.queries.getDocument(id);
		editor.discardPage(id, pageIds[0]);
		await saver.saveDraft(id, context.details);
		await waitForBackgroundWork(context);

		const after = await context.library.queries.getDocument(id);
		const thumbnail = await context.device.fileSystem.readFile(after.thumbnailPath);
		expect(after.pageCount).toBe(2);
		expect(after.sizeBytes).toBeLessThan(before.sizeBytes);
		expect(after.updatedAt).toBeGreaterThan(before.updatedAt);
		expect((await sharp(thumbnail).metadata()).width).toBe(31);
	});

	test("keeps the bytes of pages that end up unchanged", async () => {
		const { context, id, pageIds, editor, saver } = await startEdit();
		async function readPageBytes() {
			const { pages } = await context.library.queries.getDocument(id);
			return Promise.all(pages.map((page) => context.device.fileSystem.readFile(page.filePath)));
		}
		const [first, second, third] = await readPageBytes();
		for (let turn = 0; turn < 4; turn++) editor.rotatePage(id, pageIds[0]);
		editor.movePage(id, pageIds[0], 1);
		await saver.saveDraft(id, context.details);
		await waitForBackgroundWork(context);

		expect(await readPageBytes()).toEqual([second, first, third]);
	});

	test("resumes unsaved changes after a relaunch", async () => {
		const { context, id, pageIds, editor } = await startEdit();
		editor.discardPage(id, pageIds[0]);
		await waitForBackgroundWork(context);
		const relaunched = await relaunchAndCleanUp(context.core);

		expect(await relaunched.scan.startEditDraft(id)).toEqual({ isResumed: true });
		expect(getPages(relaunched, id)).toHaveLength(2);
		expect(await readSavedWidths(relaunched, id)).toEqual([30, 31, 32]);
	});

	test("keeps the id and the file of each untouched page", async () => {
		const { context, id, pageIds, editor } = await startEdit();
		const [first, , third] = (await context.library.queries.getDocument(id)).pages;
		editor.rotatePage(id, pageIds[1]);

		expect((await saveEdit(context, id)).pages).toMatchObject([first, { width: 40 }, third]);
	});

	test("keeps a new order of the pages over a relaunch", async () => {
		const { context, id, pageIds, editor } = await startEdit();
		editor.movePage(id, pageIds[0], 2);
		await waitForBackgroundWork(context);

		expect(listDraftPageCounts(await relaunchAndCleanUp(context.core))).toEqual([3]);
	});

	test("changes nothing when the only change was undone", async () => {
		const { context, id, pageIds, editor } = await startEdit();
		const before = await context.library.queries.getDocument(id);
		editor.removePage(id, pageIds[1]).undo();

		expect(await saveEdit(context, id)).toEqual(before);
	});

	test("ends when its document is deleted for good", async () => {
		const { context, id, pageIds, editor } = await startEdit();
		editor.rotatePage(id, pageIds[0]);
		(await context.library.documents.deleteDocuments([id])).finalize();

		await expect.poll(() => listDraftPageCounts(context)).toEqual([]);
		await assertFilesMatchDrafts(context);
	});

	test("leaves its new pages as an unsaved scan when its document is deleted", async () => {
		const { context, id } = await startEdit();
		await addScannerPages(context, id, [33]);
		await waitForBackgroundWork(context);
		(await context.library.documents.deleteDocuments([id])).finalize();

		await expect.poll(() => listDraftPageCounts(context)).toEqual([1]);
	});

	test("survives a deletion of its document that is undone", async () => {
		const { context, id, pageIds, editor } = await startEdit();
		editor.discardPage(id, pageIds[0]);
		await (await context.library.documents.deleteDocuments([id])).undo();

		expect((await saveEdit(context, id)).pageCount).toBe(2);
	});

	test.each([
		["missing", (fileSystem, path) => fileSystem.deleteFile(path)],
		["damaged", async (fileSystem, path) => fileSystem.writeFile(path, await createPageImage(30))],
	])("marks a page whose file is %s as failed", async (_title, damageFile) => {
		const context = await launchScan();
		const id = await createSavedScan(context, [30, 31]);
		const { pages } = await context.library.queries.getDocument(id);
		await damageFile(context.device.fileSystem, pages[0].filePath);
		await context.scan.startEditDraft(id);
		await waitForBackgroundWork(context);

		expect(getPages(context, id).map((page) => page.hasFailed)).toEqual([true, false]);
	});
});

test("rotating a saved page keeps its resolution under a lower quality setting", async () => {
	const { context, id, page } = await startImageEdit(
		"scan",
		await createImage("jpeg", { width: 1400, height: 1980 }),
	);
	context.preferences.setState({ pageQuality: "small" });
	context.scan.editor.rotatePage(id, page.id);

	expect((await saveEdit(context, id)).pages).toMatchObject([{ width: 1980, height: 1400 }]);
});

describe("editing an imported picture", () => {
	test("crops it to the paper that is found in it", async () => {
		const photo = await photographPage({ content: "", photoSize: { width: 400, height: 400 } });
		const { context, id, page } = await startImageEdit("import", photo.bytes);
		context.scan.editor.cropPage(id, page.id, page.analysis.corners);

		const [{ width, height }] = (await saveEdit(context, id)).pages;
		expect(height / width).toBeCloseTo(Math.SQRT2, 1);
	});

	test("leaves no draft after a kill that follows the commit", async () => {
		const { context, id } = await startImageEdit("import", await createImage("png"));
		await addScannerPages(context, id, [30]);
		vi.spyOn(context.scan.drafts, "deleteDraft").mockImplementationOnce(() => {});
		await saveEdit(context, id);

		expect(listDraftPageCounts(await relaunchAndCleanUp(context.core))).toEqual([]);
	});

	test("keeps its file when only a page is added", async () => {
		const { context, id } = await startImageEdit("import", await createImage("png"));
		const [importedPage] = (await context.library.queries.getDocument(id)).pages;
		await addScannerPages(context, id, [30]);

		expect((await saveEdit(context, id)).pages).toMatchObject([importedPage, { width: 30 }]);
	});
});
