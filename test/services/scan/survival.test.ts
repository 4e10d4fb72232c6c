import sharp from "sharp";
import { describe, expect, test, vi } from "vitest";
import { rotateSize } from "@/services/scan/rotation";
import { FAULT_MODES, runWithEachFault } from "../../support/faults";
import {
	addCameraPhoto,
	assertFilesMatchDrafts,
	createPageImage,
	createRenderedDraft,
	createSavedScan,
	getPages,
	launchScan,
	listDraftPageCounts,
	readSavedWidths,
	relaunchAndCleanUp,
	startScan,
	waitForBackgroundWork,
	writeScannerFiles,
} from "./scanContext";

// Each fault repeats the whole scenario, so imaging is replaced by a copy that Skia need not decode.
vi.mock("@/services/scan/imaging/analyzePhoto", () => {
	const analyze = async (_skia, bytes) => ({ ...(await readSize(bytes)), corners: null });
	return { analyzePhoto: analyze, analyzeCroppedPage: analyze };
});
vi.mock("@/services/scan/imaging/renderPage", () => ({
	renderPage: async (_skia, bytes, { rotation }) => ({
		bytes,
		...rotateSize(await readSize(bytes), rotation),
	}),
}));

const sizesByContent = {};

async function readSize(bytes) {
	const content = Buffer.from(bytes).toString("base64");
	sizesByContent[content] ??= await sharp(bytes).metadata();
	const { width, height } = sizesByContent[content];
	return { width, height };
}

/** Runs `createScan` once, and returns the storage that it leaves beside its result. */
async function createTemplate(createScan, widths) {
	const context = await launchScan();
	const result = await createScan(context, widths);
	await context.library.close();
	return [context.core, result];
}

/** Saves whatever remains of the draft, and returns the page widths of its document. */
async function finishSave(context, draftId) {
	await assertFilesMatchDrafts(context);
	await context.scan.saver.saveDraft(draftId, context.details);
	await waitForBackgroundWork(context);
	return readSavedWidths(context, draftId);
}

describe.each(FAULT_MODES)("after a fault of mode %s at each storage call", (mode) => {
	test("a shot that was reported as added can be saved", async () => {
		const [template, { draftId }] = await createTemplate(createRenderedDraft, [30]);
		await runWithEachFault(mode, {
			template,
			async setUp(device) {
				const context = await startScan(device);
				context.scan.renderQueue.openDraft(draftId);
				return { context, addedCount: 0 };
			},
			async runOperation(fixture) {
				const { context } = fixture;
				const { pageIds } = await addCameraPhoto(context, draftId, await createPageImage(2));
				fixture.addedCount = pageIds.length;
				await waitForBackgroundWork(context);
			},
			async verify(device, { addedCount }) {
				const widths = await finishSave(await relaunchAndCleanUp(device), draftId);
				expect(widths.length).toBeGreaterThanOrEqual(1 + addedCount);
			},
		});
	});

	test("no page of the system scanner is lost", async () => {
		const [template] = await createTemplate(createRenderedDraft, []);
		await runWithEachFault(mode, {
			template,
			async setUp(device) {
				const context = await startScan(device);
				const draftId = context.scan.startDraft(null);
				await context.scan.renderQueue.stopRendering();
				await writeScannerFiles(context, [30, 31]);
				return { context, draftId };
			},
			runOperation: ({ context, draftId }) => context.scan.capture.addScannerPages(draftId),
			async verify(device) {
				const context = await relaunchAndCleanUp(device);
				const widths = [];
				for (const { id } of context.scan.drafts.listDrafts()) {
					widths.push(...(await finishSave(context, id)));
				}
				expect(new Set(widths)).toEqual(new Set([30, 31]));
			},
		});
	});

	test("a save leaves either the document or the draft", async () => {
		const [template, { draftId }] = await createTemplate(createRenderedDraft, [30, 31]);
		await runWithEachFault(mode, {
			template,
			setUp: startScan,
			async runOperation(context) {
				await context.scan.saver.saveDraft(draftId, context.details);
				await waitForBackgroundWork(context);
			},
			async verify(device) {
				const context = await relaunchAndCleanUp(device);
				const isSaved = (await readSavedWidths(context, draftId)) !== null;
				expect(listDraftPageCounts(context)).toEqual(isSaved ? [] : [2]);
				expect(await finishSave(context, draftId)).toEqual([30, 31]);
			},
		});
	});

	test("an edit of the pages is applied entirely or not at all", async () => {
		const [template, id] = await createTemplate(createSavedScan, [30, 31]);
		await runWithEachFault(mode, {
			template,
			setUp: startScan,
			async runOperation(context) {
				await context.scan.startEditDraft(id);
				const [first, second] = getPages(context, id);
				context.scan.editor.discardPage(id, first.id);
				context.scan.editor.rotatePage(id, second.id);
				await context.scan.saver.saveDraft(id, context.details);
			},
			async verify(device, _context, hasSucceeded) {
				const context = await relaunchAndCleanUp(device);
				const validStates = hasSucceeded ? [[40]] : [[30, 31], [40]];
				expect(validStates).toContainEqual(await readSavedWidths(context, id));
				await assertFilesMatchDrafts(context);
			},
		});
	});
});
