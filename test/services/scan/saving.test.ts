import { describe, expect, test, vi } from "vitest";
import { MIN_FREE_BYTES } from "@/utils/limits";
import { getLocation, readTables } from "../../support/library";
import {
	assertFilesMatchDrafts,
	createRenderedDraft,
	launchScan,
	listDraftPageCounts,
	readSavedWidths,
	readWidthsByName,
	relaunchAndCleanUp,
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

describe("saving separate documents", () => {
	test("cuts before each page that does not continue a document", async () => {
		const context = await launchScan();
		const { draftId, pageIds } = await createRenderedDraft(context, [30, 31, 32]);
		context.scan.editor.setContinuesDocument(draftId, [pageIds[1]], true);
		await context.scan.saver.saveSeparateDocuments(draftId, [
			context.details,
			{ ...context.details, name: "Receipt" },
		]);

		expect(await readWidthsByName(context)).toEqual({ Lease: [30, 31], Receipt: [32] });
		expect(listDraftPageCounts(context)).toEqual([]);
	});

	test("gives each its own date and place", async () => {
		const context = await launchScan();
		const { draftId, pageIds } = await createRenderedDraft(context, [30, 31]);
		const location = await getLocation(context, "Payments/Water");
		const details = { name: "Acme Water", documentDate: "2026-03-14" };
		await context.scan.saver.saveSeparateDocuments(draftId, [
			context.details,
			{ ...details, location },
		]);

		expect(await context.library.queries.getDocument(pageIds[1])).toMatchObject({
			...details,
			...location,
		});
	});

	test("saves none when one cannot be saved", async () => {
		const context = await launchScan();
		const { draftId } = await createRenderedDraft(context, [30, 31]);
		const invalidDetails = { name: "Receipt", location: { categoryId: "missing", folderId: null } };

		await expect(
			context.scan.saver.saveSeparateDocuments(draftId, [context.details, invalidDetails]),
		).rejects.toThrow();
		expect(await readWidthsByName(context)).toEqual({});
		expect(listDraftPageCounts(context)).toEqual([2]);
	});

	test("leaves no draft after a kill that follows the commit", async () => {
		const context = await launchScan();
		const { draftId } = await createRenderedDraft(context, [30, 31]);
		vi.spyOn(context.scan.drafts, "deleteDraft").mockImplementationOnce(() => {});
		await context.scan.saver.saveSeparateDocuments(draftId, [context.details, context.details]);

		expect(listDraftPageCounts(await relaunchAndCleanUp(context.core))).toEqual([]);
	});
});
