import { describe, expect, test, vi } from "vitest";
import { listMissingNames } from "@/services/scan/PhotoBatches";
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
	readWidthsByName,
	runBeforeNextCall,
	waitForBackgroundWork,
} from "./scanContext";

describe("a running save", () => {
	test("stops when the draft is closed, so that a later save has the later details", async () => {
		const context = await launchScan();
		const { scan, device, details } = context;
		const draftId = scan.startDraft(null);
		await scan.renderQueue.stopRendering();
		await addScannerPages(context, draftId, [30, 31]);
		runBeforeNextCall(device, "loadSkia", () => scan.closeDraft(draftId));

		expect(await scan.saver.saveDraft(draftId, details)).toBe("cancelled");
		expect(await scan.saver.saveDraft(draftId, { ...details, name: "Will" })).toBe("saved");
		expect(await readWidthsByName(context)).toEqual({ Will: [30, 31] });
	});

	test("stops while it copies the pages", async () => {
		const context = await launchScan();
		const { draftId } = await createRenderedDraft(context, [30]);
		runBeforeNextCall(context.device.fileSystem, "copyFile", () =>
			context.scan.closeDraft(draftId),
		);

		expect(await context.scan.saver.saveDraft(draftId, context.details)).toBe("cancelled");
		expect(await readSavedWidths(context, draftId)).toBeNull();
	});

	test("of an edit leaves the document as it was when the edit is discarded", async () => {
		const context = await launchScan();
		const { scan, device, details } = context;
		const id = await createSavedScan(context, [30, 31]);
		await scan.startEditDraft(id);
		await scan.renderQueue.stopRendering();
		scan.editor.rotatePage(id, getPages(context, id)[0].id);
		runBeforeNextCall(device, "loadSkia", () => scan.discardDraft(id));

		expect(await scan.saver.saveDraft(id, details)).toBe("cancelled");
		expect(await readSavedWidths(context, id)).toEqual([30, 31]);
		await assertFilesMatchDrafts(context);
	});
});

describe("adding three picked photos", () => {
	/** Calls `interrupt` while the second photo is being converted. */
	async function startAdding(interrupt) {
		const context = await launchScan();
		const { device, scan } = context;
		for (const name of ["a.jpg", "b.jpg", "c.jpg"])
			await device.addPickedFile(name, await createPageImage(30));
		const draftId = scan.startDraft(null);
		await scan.renderQueue.stopRendering();
		const { convertImage } = device;
		vi.spyOn(device, "convertImage")
			.mockImplementationOnce(convertImage)
			.mockImplementationOnce(async (conversion) => {
				await interrupt(scan, draftId);
				return convertImage(conversion);
			});
		return { context, adding: scan.capture.addPickedPhotos(draftId) };
	}

	test("leaves no draft after a discard", async () => {
		const { context, adding } = await startAdding((scan, draftId) => scan.discardDraft(draftId));
		await adding;

		expect(listDraftPageCounts(context)).toEqual([]);
		await assertFilesMatchDrafts(context);
	});

	test("keeps the first and names the others after a cancellation", async () => {
		const { context, adding } = await startAdding((scan, draftId) =>
			scan.capture.cancelCaptures(draftId),
		);

		expect((await adding).missingNames).toEqual(["b.jpg", "c.jpg"]);
		expect(listDraftPageCounts(context)).toEqual([1]);
	});

	test("continues when the draft is kept for later", async () => {
		const { context, adding } = await startAdding((scan, draftId) => scan.closeDraft(draftId));
		await adding;
		await waitForBackgroundWork(context);

		expect(listDraftPageCounts(context)).toEqual([3]);
	});

	test("names at the next launch those that a kill left out", async () => {
		const haltProcess = vi.fn(() => new Promise(() => {}));
		const { context } = await startAdding(haltProcess);
		await expect.poll(() => haltProcess.mock.calls).toHaveLength(1);

		const [batch] = (await launchScan(context.core)).scan.capture.photoBatches.store.getState()
			.batches;
		expect(batch.isInterrupted).toBe(true);
		expect(listMissingNames(batch)).toEqual(["b.jpg", "c.jpg"]);
	});
});
