import { expect, test } from "vitest";
import { DRAFTS_DIRECTORY } from "@/services/scan/DraftRepository";
import { CAPTURE_DIRECTORIES } from "../../support/devices/scan";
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
	writeScannerFiles,
} from "./scanContext";

test("the default name holds the date and the time", async () => {
	const { scan } = await launchScan();
	expect(scan.drafts.getDraft(scan.startDraft(null)).name).toMatch(
		/^Scan \d{4}-\d\d-\d\d \d\d\.\d\d$/,
	);
});

test("pages that were not rendered before a crash can be saved after the relaunch", async () => {
	const context = await launchScan();
	const draftId = context.scan.startDraft(null);
	await context.scan.renderQueue.stopRendering();
	await addScannerPages(context, draftId, [30, 31]);
	await context.device.fileSystem.deleteDirectory("cache");

	const relaunched = await relaunchAndCleanUp(context.core);
	await relaunched.scan.saver.saveDraft(draftId, context.details);
	expect(await readSavedWidths(relaunched, draftId)).toEqual([30, 31]);
});

test("a new page gets the look that was chosen last", async () => {
	const context = await launchScan();
	const { draftId, pageIds } = await createRenderedDraft(context, [30, 31]);
	context.scan.editor.setLook(draftId, pageIds[1], "gray");
	await addScannerPages(context, draftId, [32]);
	await waitForBackgroundWork(context);

	expect(getPages(context, draftId).map(({ edit }) => edit.look)).toEqual([
		"color",
		"gray",
		"gray",
	]);
});

test("a look that was tried in one scan is not the look of the next", async () => {
	const context = await launchScan();
	const first = await createRenderedDraft(context, [30]);
	context.scan.editor.setLook(first.draftId, first.pageIds[0], "blackWhite");
	const second = await createRenderedDraft(context, [31]);

	expect(getPages(context, second.draftId)[0].edit.look).toBe("color");
});

test("applying a look to all pages renders only the pages that it changes", async () => {
	const context = await launchScan();
	const { draftId, pageIds } = await createRenderedDraft(context, [30, 31]);
	context.scan.editor.setLook(draftId, pageIds[1], "gray");
	await waitForBackgroundWork(context);
	const before = getPages(context, draftId);
	context.scan.editor.applyLookToAllPages(draftId, "gray");
	await waitForBackgroundWork(context);

	const after = getPages(context, draftId);
	expect(after[0].edit.look).toBe("gray");
	expect(after[0].images.full.path).not.toBe(before[0].images.full.path);
	expect(after[1]).toEqual(before[1]);
});

test("a final removal of a page deletes its files", async () => {
	const context = await launchScan();
	const { draftId, pageIds } = await createRenderedDraft(context, [30, 31]);
	context.scan.editor.removePage(draftId, pageIds[0]).finalize();

	expect(listDraftPageCounts(context)).toEqual([1]);
	await assertFilesMatchDrafts(context);
});

test("an undone removal puts the page back at its index, with its files", async () => {
	const context = await launchScan();
	const { draftId, pageIds } = await createRenderedDraft(context, [30, 31, 32]);
	const pagesBefore = getPages(context, draftId);
	const removal = context.scan.editor.removePage(draftId, pageIds[1]);
	await waitForBackgroundWork(context);
	removal.undo();

	expect(getPages(context, draftId)).toEqual(pagesBefore);
	await assertFilesMatchDrafts(context);
});

test("the size of the drafts is that of their files", async () => {
	const context = await launchScan();
	const { fileSystem } = context.device;
	await createRenderedDraft(context, [30, 31]);
	let expectedBytes = 0;
	for (const name of await fileSystem.listDirectory(DRAFTS_DIRECTORY)) {
		expectedBytes += await fileSystem.getFileSize(`${DRAFTS_DIRECTORY}/${name}`);
	}

	expect(await context.scan.drafts.getSizeBytes()).toBe(expectedBytes);
});

test("a launch deletes an empty draft", async () => {
	const context = await launchScan();
	context.scan.startDraft(null);

	expect(listDraftPageCounts(await relaunchAndCleanUp(context.core))).toEqual([]);
});

test("a launch deletes an unchanged edit with its files", async () => {
	const context = await launchScan();
	await context.scan.startEditDraft(await createSavedScan(context, [30]));
	await waitForBackgroundWork(context);
	const relaunched = await relaunchAndCleanUp(context.core);

	expect(listDraftPageCounts(relaunched)).toEqual([]);
	await assertFilesMatchDrafts(relaunched);
});

test("the cleanup after launch deletes the camera's files", async () => {
	const context = await launchScan();
	await context.device.writeCapturedFile("camera", await createPageImage(30));
	const { device } = await relaunchAndCleanUp(context.core);

	expect(await device.fileSystem.listDirectory(CAPTURE_DIRECTORIES.camera)).toEqual([]);
});

test("the cleanup after launch does not disturb a scan that has started", async () => {
	const context = await launchScan();
	const draftId = context.scan.startDraft(null);
	await writeScannerFiles(context, [30, 31, 32]);
	await Promise.all([
		context.scan.cleanUpAfterLaunch(),
		context.scan.capture.addScannerPages(draftId),
	]);

	expect(listDraftPageCounts(context)).toEqual([3]);
	await assertFilesMatchDrafts(context);
});

test("a reset deletes the drafts and the scanner's files, also while pages render", async () => {
	const context = await launchScan();
	await addScannerPages(context, context.scan.startDraft(null), [30, 31]);
	await writeScannerFiles(context, [32]);
	await context.scan.stopForReset();

	expect(await context.device.fileSystem.listDirectory(DRAFTS_DIRECTORY)).toEqual([]);
	expect(listDraftPageCounts(await relaunchAndCleanUp(context.core))).toEqual([]);
});
