import { describe, expect, test, vi } from "vitest";
import { getOutlineProblem, listPhotos } from "@/services/scan/draftPages";
import { analyzePhoto } from "@/services/scan/imaging/analyzePhoto";
import {
	addCameraPhoto,
	addScannerPages,
	createPageImage,
	getPages,
	launchScan,
	readSavedWidths,
	waitForBackgroundWork,
} from "./scanContext";

vi.mock("@/services/scan/imaging/analyzePhoto", { spy: true });

/** Starts a draft in `scanMode` that does not render. */
async function startPausedDraft(scanMode) {
	const context = await launchScan();
	context.preferences.setState({ scanMode, pageQuality: "small" });
	const draftId = context.scan.startDraft(null);
	await context.scan.renderQueue.stopRendering();
	return { context, draftId };
}

test.each([
	["page", 1],
	["stack", null],
	["card", 2],
])("the %s mode gives the system scanner the page limit %s", async (scanMode, expectedLimit) => {
	const { context, draftId } = await startPausedDraft(scanMode);
	const scanPages = vi.spyOn(context.device.systemScanner, "scanPages");
	await context.scan.capture.addScannerPages(draftId);

	expect(scanPages).toHaveBeenCalledWith(expectedLimit);
});

describe("the card mode", () => {
	const countSides = (context, draftId) =>
		getPages(context, draftId).map((page) => listPhotos(page).length);

	test("pairs successive photos", async () => {
		const { context, draftId } = await startPausedDraft("card");
		await addScannerPages(context, draftId, [30]);
		await addScannerPages(context, draftId, [31, 32]);

		expect(countSides(context, draftId)).toEqual([2, 1]);
	});

	test("starts a new card after one whose back was skipped", async () => {
		const { context, draftId } = await startPausedDraft("card");
		const { pageIds } = await addScannerPages(context, draftId, [30]);
		context.scan.editor.skipCardBack(draftId, pageIds[0]);
		await addScannerPages(context, draftId, [31]);

		expect(countSides(context, draftId)).toEqual([1, 1]);
	});

	test("saves both sides as one A4 page", async () => {
		const { context, draftId } = await startPausedDraft("card");
		await addScannerPages(context, draftId, [63, 63]);
		await context.scan.saver.saveDraft(draftId, context.details);

		const { pages } = await context.library.queries.getDocument(draftId);
		expect(pages.map(({ width, height }) => height / width)).toEqual([expect.closeTo(Math.SQRT2)]);
	});

	test("keeps both photos when a card is saved unprocessed", async () => {
		const { context, draftId } = await startPausedDraft("card");
		await addScannerPages(context, draftId, [30, 31]);
		await context.scan.processor.keepUnprocessedPhoto(draftId, getPages(context, draftId)[0]);
		await context.scan.saver.saveDraft(draftId, context.details);

		expect(await readSavedWidths(context, draftId)).toEqual([30, 31]);
	});
});

describe("a photo whose page is upside down and has a doubtful outline", () => {
	/** Calls `beforeAnalysis` with the editor and the ids, and returns a getter of the page. */
	async function analyzePage(beforeAnalysis = () => {}) {
		const analysis = { width: 30, height: 40, corners: null, certainty: "doubtful", rotation: 180 };
		vi.mocked(analyzePhoto).mockResolvedValueOnce(analysis);
		const { context, draftId } = await startPausedDraft("stack");
		const { pageIds } = await addCameraPhoto(context, draftId, await createPageImage(30));
		const { editor } = context.scan;
		beforeAnalysis(editor, draftId, pageIds[0]);
		context.scan.resumeDraft(draftId);
		await waitForBackgroundWork(context);
		return { editor, draftId, getPage: () => getPages(context, draftId)[0] };
	}

	test("is turned upright", async () => {
		const { getPage } = await analyzePage();
		expect(getPage().edit.rotation).toBe(180);
	});

	test("keeps the rotation that the user gave it before the analysis", async () => {
		const { getPage } = await analyzePage((editor, draftId, pageId) =>
			editor.rotatePage(draftId, pageId),
		);
		expect(getPage().edit.rotation).toBe(90);
	});

	test("is marked until the user accepts it", async () => {
		const { editor, draftId, getPage } = await analyzePage();
		expect(getOutlineProblem(getPage())).toBe("doubtful");

		editor.confirmOutlines(draftId, getPage().id);
		expect(getOutlineProblem(getPage())).toBeUndefined();
	});
});
