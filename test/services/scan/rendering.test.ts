import { describe, expect, test, vi } from "vitest";
import { createImage } from "../../support/generatedFiles";
import {
	assertFilesMatchDrafts,
	createRenderedDraft,
	getPages,
	launchScan,
	readSavedWidths,
	runBeforeNextCall,
	waitForBackgroundWork,
	writeScannerFiles,
} from "./scanContext";

test("the page on screen does not wait for the rendering of another", async () => {
	const context = await launchScan();
	const { editor, renderQueue } = context.scan;
	const { draftId, pageIds } = await createRenderedDraft(context, [30, 31]);
	const listRevisions = () => getPages(context, draftId).map(({ images }) => images.full.revision);
	let revisionsDuringFirstRender = [];
	runBeforeNextCall(context.device, "loadSkia", async () => {
		editor.rotatePage(draftId, pageIds[1]);
		await renderQueue.waitUntil(() => listRevisions()[1] === 1, undefined);
		revisionsDuringFirstRender = listRevisions();
	});
	renderQueue.showPage(pageIds[1]);
	editor.rotatePage(draftId, pageIds[0]);
	await waitForBackgroundWork(context);

	expect(revisionsDuringFirstRender).toEqual([0, 1]);
});

test("a save stores the image that was on screen, without rendering again", async () => {
	const context = await launchScan();
	const { draftId, pageIds } = await createRenderedDraft(context, [30]);
	const hidePage = context.scan.renderQueue.showPage(pageIds[0]);
	context.scan.editor.rotatePage(draftId, pageIds[0]);
	await waitForBackgroundWork(context);
	const runTask = vi.spyOn(context.scan.processor, "runTask");
	hidePage();
	await context.scan.saver.saveDraft(draftId, context.details);

	expect(runTask).not.toHaveBeenCalled();
});

test("an edit during a render makes its result obsolete", async () => {
	const context = await launchScan();
	const {
		scan,
		device: { fileSystem },
	} = context;
	const {
		draftId,
		pageIds: [pageId],
	} = await createRenderedDraft(context, [30]);
	const { writeFile } = fileSystem;
	vi.spyOn(fileSystem, "writeFile").mockImplementationOnce((path, bytes) => {
		scan.editor.rotatePage(draftId, pageId);
		return writeFile(path, bytes);
	});
	scan.editor.rotatePage(draftId, pageId);
	await assertFilesMatchDrafts(context);

	expect(getPages(context, draftId)[0].images.full).toMatchObject({ width: 30, revision: 2 });
});

test.each([
	["small", 1240],
	["standard", 1654],
])("the %s quality stores an A4 page %i pixels wide", async (pageQuality, expectedWidth) => {
	const context = await launchScan();
	context.preferences.setState({ pageQuality, pageLook: "original" });
	const draftId = context.scan.startDraft(null);
	await context.device.writeCapturedFile(
		"scanner",
		await createImage("jpeg", { width: 1680, height: 2376 }),
	);
	await context.scan.capture.addScannerPages(draftId);
	await context.scan.saver.saveDraft(draftId, context.details);

	expect(await readSavedWidths(context, draftId)).toEqual([expectedWidth]);
});

describe("a page that cannot be rendered", () => {
	async function createDraftWithDamagedPage() {
		const context = await launchScan();
		await writeScannerFiles(context, [30]);
		await context.device.writeCapturedFile("scanner", Buffer.from("not an image"));
		return { context, ...(await createRenderedDraft(context, [32])) };
	}

	test("fails the save with its page number and stays in the draft", async () => {
		const { context, draftId } = await createDraftWithDamagedPage();

		await expect(context.scan.saver.saveDraft(draftId, context.details)).rejects.toMatchObject({
			code: "scan.errors.pageFailed",
			values: { number: 2 },
		});
		expect(getPages(context, draftId).map((page) => page.hasFailed)).toEqual([false, true, false]);
	});

	test("reaches the crash reports", async () => {
		const { context } = await createDraftWithDamagedPage();
		expect(context.reportedErrors).toHaveLength(1);
	});

	test("because the disk is full fails the save for lack of storage", async () => {
		const context = await launchScan();
		const { fileSystem } = context.device;
		const getFreeBytes = vi.spyOn(fileSystem, "getFreeBytes");
		vi.spyOn(fileSystem, "writeFile").mockImplementation(async () => {
			getFreeBytes.mockResolvedValueOnce(0);
			throw new Error("ENOSPC");
		});
		const { draftId } = await createRenderedDraft(context, [30]);

		await expect(context.scan.saver.saveDraft(draftId, context.details)).rejects.toMatchObject({
			code: "library.errors.notEnoughStorage",
		});
	});

	test("can be removed so that the other pages are saved", async () => {
		const { context, draftId, pageIds } = await createDraftWithDamagedPage();
		context.scan.editor.discardPage(draftId, pageIds[1]);
		await context.scan.saver.saveDraft(draftId, context.details);

		expect(await readSavedWidths(context, draftId)).toEqual([30, 32]);
	});

	test("does not keep the other pages from a caller that leaves it out", async () => {
		const { context, draftId, pageIds } = await createDraftWithDamagedPage();
		const images = await context.scan.saver.renderPages(draftId, [pageIds[0], pageIds[2]]);

		expect(images.map(({ width }) => width)).toEqual([30, 32]);
	});

	test("is retried by the save", async () => {
		const context = await launchScan();
		vi.spyOn(context.device, "loadSkia").mockRejectedValueOnce(new Error("Out of memory"));
		const { draftId } = await createRenderedDraft(context, [30]);
		expect(getPages(context, draftId)[0].hasFailed).toBe(true);
		await context.scan.saver.saveDraft(draftId, context.details);

		expect(await readSavedWidths(context, draftId)).toEqual([30]);
	});

	test("can be saved as its unprocessed photo without Skia", async () => {
		const context = await launchScan();
		vi.spyOn(context.device, "loadSkia").mockRejectedValue(new Error("Out of memory"));
		const { draftId } = await createRenderedDraft(context, [30]);
		await context.scan.processor.keepUnprocessedPhoto(draftId, getPages(context, draftId)[0]);
		await context.scan.saver.saveDraft(draftId, context.details);

		expect(await readSavedWidths(context, draftId)).toEqual([30]);
	});
});
