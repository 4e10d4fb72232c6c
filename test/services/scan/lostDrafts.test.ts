import { expect, test } from "vitest";
import { MAX_SCAN_PAGE_COUNT } from "@/utils/limits";
import { getLocation } from "../../support/library";
import { launchApp } from "../lock/launchApp";
import {
	addScannerPages,
	assertFilesMatchDrafts,
	createPageImage,
	createRenderedDraft,
	listDraftPageCounts,
	readSavedWidths,
	waitForBackgroundWork,
} from "./scanContext";

async function relaunchApp({ device }) {
	const app = await launchApp(device);
	await app.scan.cleanUpAfterLaunch();
	return app;
}

function relaunchWithoutDraftEntry(app) {
	app.device.keyValueStore.remove("drafts");
	return relaunchApp(app);
}

test.each([
	["missing", (keyValueStore) => keyValueStore.remove("drafts")],
	["truncated", (keyValueStore) => keyValueStore.set("drafts", '{"state":{"dra')],
])("the pages can be saved in their order when the drafts entry is %s", async (_, damageEntry) => {
	const app = await launchApp();
	await createRenderedDraft(app, [30, 31, 32, 33]);
	damageEntry(app.device.keyValueStore);

	const relaunchedApp = await relaunchApp(app);
	const [{ id, name }] = relaunchedApp.scan.drafts.listDrafts();
	const location = await getLocation(relaunchedApp, "Business");
	await relaunchedApp.scan.saver.saveDraft(id, { name, location });

	expect(await readSavedWidths(relaunchedApp, id)).toEqual([30, 31, 32, 33]);
	await assertFilesMatchDrafts(relaunchedApp);
});

test("a picked photo is recovered as one page", async () => {
	const app = await launchApp();
	const draftId = app.scan.startDraft(null);
	await app.scan.renderQueue.stopRendering();
	await app.device.addPickedFile("photo.jpg", await createPageImage(30));
	await app.scan.capture.addPickedPhotos(draftId);
	await waitForBackgroundWork(app);

	expect(listDraftPageCounts(await relaunchWithoutDraftEntry(app))).toEqual([1]);
});

test("recovered pages past the limit start a further draft", async () => {
	const app = await launchApp();
	const draftId = app.scan.startDraft(null);
	await app.scan.renderQueue.stopRendering();
	await addScannerPages(app, draftId, new Array(MAX_SCAN_PAGE_COUNT + 1).fill(30));

	const relaunchedApp = await relaunchWithoutDraftEntry(app);
	expect(listDraftPageCounts(relaunchedApp)).toEqual([MAX_SCAN_PAGE_COUNT, 1]);
});

test("a discarded draft stays discarded when a kill prevented the deletion of its files", async () => {
	const app = await launchApp();
	await createRenderedDraft(app, [30]);
	app.scan.drafts.store.setState({ drafts: [] });

	const relaunchedApp = await relaunchApp(app);
	expect(listDraftPageCounts(relaunchedApp)).toEqual([]);
	await assertFilesMatchDrafts(relaunchedApp);
});
