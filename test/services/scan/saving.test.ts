import sharp from "sharp";
import { describe, expect, test, vi } from "vitest";
import { MIN_FREE_BYTES } from "@/utils/limits";
import { assertFilesMatchRows, readTables } from "../../support/library";
import {
	addScannerPages,
	assertFilesMatchDrafts,
	createPageImage,
	createRenderedDraft,
	createSavedScan,
	getPages,
	launchScan,
	listDraftPageCounts,
	readSavedWidths,
	relaunchAndCleanUp,
	waitForBackgroundWork,
} from "./scanContext";

describe("saving a draft", () => {
	test("stores the pages in their order and deletes the draft", async () => {
		const context = await launchScan();
		const { draftId, pageIds } = await createRenderedDraft(context, [30, 31, 32]);
		context.scan.editor.movePage(draftId, pageIds[0], 2);
		await context.scan.saver.saveDraft(draftId, context.details);

		expect(await readSavedWidths(context, draftId)).toEqual([31, 32, 30]);
		expect(listDraftPageCounts(context)).toEqual([]);
		await assertFilesMatchDrafts(context);
	});

	test("does no pixel work when the pages are rendered", async () => {
		const context = await launchScan();
		const { draftId } = await createRenderedDraft(context, [30, 31]);
		const loadSkia = vi.spyOn(context.device, "loadSkia");
		await context.scan.saver.saveDraft(draftId, context.details);

		expect(loadSkia).not.toHaveBeenCalled();
	});

	test("twice at once creates one document", async () => {
		const context = await launchScan();
		const { draftId } = await createRenderedDraft(context, [30]);
		const saveDraft = () => context.scan.saver.saveDraft(draftId, context.details);
		await Promise.all([saveDraft(), saveDraft()]);

		expect((await readTables(context)).documents).toMatchObject([{ name: "Lease" }]);
	});

	test("with less than 20 MB free fails and keeps the draft", async () => {
		const context = await launchScan();
		vi.spyOn(context.device.fileSystem, "getFreeBytes").mockResolvedValue(MIN_FREE_BYTES - 1);
		const { draftId } = await createRenderedDraft(context, [30, 31]);

		await expect(context.scan.saver.saveDraft(draftId, context.details)).rejects.toMatchObject({
			code: "library.errors.notEnoughStorage",
		});
		expect(await readSavedWidths(context, draftId)).toBeNull();
		expect(listDraftPageCounts(context)).toEqual([2]);
	});
});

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
		editor.removePage(id, pageIds[0]);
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
		editor.removePage(id, pageIds[0]);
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
		editor.removePage(id, pageIds[0]);
		await waitForBackgroundWork(context);
		const relaunched = await relaunchAndCleanUp(context.core);
		await relaunched.scan.startEditDraft(id);

		expect(getPages(relaunched, id)).toHaveLength(2);
		expect(await readSavedWidths(relaunched, id)).toEqual([30, 31, 32]);
	});

	test("saves a new document when the scan was deleted in the meantime", async () => {
		const { context, id, pageIds, editor, saver } = await startEdit();
		editor.removePage(id, pageIds[0]);
		await context.library.documents.deleteDocuments([id]);
		await context.library.files.waitForDeletions();
		await saver.saveDraft(id, context.details);
		await waitForBackgroundWork(context);

		expect(await readSavedWidths(context, id)).toEqual([31, 32]);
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
