import { expect, test, vi } from "vitest";
import { writeArchive } from "@/services/backup/archive";
import { restoreArchive } from "../../support/archives";
import { getLocation } from "../../support/library";
import {
	createRenderedDraft,
	createSavedScan,
	getPages,
	launchScan,
	listDraftPageCounts,
	readWidthsByName,
	relaunchAndCleanUp,
	waitForBackgroundWork,
} from "./scanContext";

const ARCHIVE_PATH = "cache/backup.zip";

async function createBackedUpScan() {
	const context = await launchScan();
	const id = await createSavedScan(context, [30, 31, 32]);
	await writeArchive(context, ARCHIVE_PATH);
	return { context, id };
}

async function removeFirstPageInEdit(context, documentId) {
	await context.scan.startEditDraft(documentId);
	context.scan.editor.discardPage(documentId, getPages(context, documentId)[0].id);
	await waitForBackgroundWork(context);
}

async function saveDraft(context, draftId) {
	await context.scan.saver.saveDraft(draftId, context.details);
	await waitForBackgroundWork(context);
}

test("an edit does not overwrite pages that a restore brought back", async () => {
	const { context, id } = await createBackedUpScan();
	await removeFirstPageInEdit(context, id);
	await saveDraft(context, id);
	await removeFirstPageInEdit(context, id);
	await restoreArchive(context, ARCHIVE_PATH);
	await saveDraft(context, id);

	expect(await readWidthsByName(context)).toEqual({ Lease: [30, 31, 32], "Lease (2)": [32] });
});

test("an edit applies to a document that a restore left unchanged", async () => {
	const { context, id } = await createBackedUpScan();
	await removeFirstPageInEdit(context, id);
	await restoreArchive(context, ARCHIVE_PATH);
	await saveDraft(context, id);

	expect(await readWidthsByName(context)).toEqual({ Lease: [31, 32] });
});

test("an edit whose draft outlasted its save does not conflict with that save", async () => {
	const { context, id } = await createBackedUpScan();
	await removeFirstPageInEdit(context, id);
	vi.spyOn(context.scan.drafts, "deleteDraft").mockImplementationOnce(() => {});
	await saveDraft(context, id);
	const relaunched = await relaunchAndCleanUp(context.core);
	await saveDraft(relaunched, id);

	expect(await readWidthsByName(relaunched)).toEqual({ Lease: [31, 32] });
});

test("an edit of a document that a restore removed is saved as a new document", async () => {
	const context = await launchScan();
	await writeArchive(context, ARCHIVE_PATH);
	const id = await createSavedScan(context, [30, 31, 32]);
	await removeFirstPageInEdit(context, id);
	await restoreArchive(context, ARCHIVE_PATH);
	await context.library.files.waitForDeletions();
	await saveDraft(context, id);

	expect(await readWidthsByName(context)).toEqual({ Lease: [31, 32] });
});

test("a save into a folder that a restore removed fails and keeps the draft", async () => {
	const { context } = await createBackedUpScan();
	const location = await getLocation(context, "Business/Contracts");
	const { draftId } = await createRenderedDraft(context, [33]);
	await restoreArchive(context, ARCHIVE_PATH);

	await expect(
		context.scan.saver.saveDraft(draftId, { name: "Offer", location }),
	).rejects.toMatchObject({
		code: "library.errors.locationNotFound",
	});
	expect(listDraftPageCounts(context)).toEqual([1]);
});
