import { expect, test } from "vitest";
import { formatDocumentDate } from "@/services/library/documentDates";
import { createNodeDevice } from "../support/devices";
import { assertFilesMatchRows, getLocation, readTables } from "../support/library";
import { loadPhoneFixture, RELEASED_TABLES } from "../support/releasedData";
import { CODE, launchApp, submitWrongCodes } from "./lock/launchApp";
import { createTestDevice } from "./testContext";

/** The first launch after the update of a phone that ran release 1.0.0. */
async function launchUpdatedApp() {
	const app = await launchApp(await loadPhoneFixture(createNodeDevice(createTestDevice())));
	await app.launcher.cleanUpAfterLaunch();
	return app;
}

async function saveDraft({ scan, library }, draftName) {
	const { id, name, location } = scan.drafts.listDrafts().find((draft) => draft.name === draftName);
	await scan.saver.saveDraft(id, { name, location });
	return library.queries.getDocument(id);
}

test("every row and file is unchanged, invisible names included", async () => {
	const app = await launchUpdatedApp();
	expect(await readTables(app)).toMatchObject(RELEASED_TABLES);
	await assertFilesMatchRows(app);
});

test("each document is dated with the day on which it was added", async () => {
	const { documents } = await readTables(await launchUpdatedApp());
	expect(documents.map(({ documentDate }) => documentDate)).toEqual(
		RELEASED_TABLES.documents.map(({ createdAt }) => formatDocumentDate(createdAt)),
	);
});

test("the unsaved scan is saved with its name, location and pages", async () => {
	const app = await launchUpdatedApp();
	expect(await saveDraft(app, "Referral")).toMatchObject({
		...(await getLocation(app, "Medical/Referrals")),
		pages: [{ width: 60 }, { width: 38 }],
	});
});

test("the kept edit replaces the pages of its document", async () => {
	// It removed the page of width 32, rotated the next one and added the last one.
	expect(await saveDraft(await launchUpdatedApp(), "Lease")).toMatchObject({
		name: "Lease",
		pages: [{ width: 31 }, { height: 33 }, { width: 39 }],
	});
});

test("the code unlocks the app", async () => {
	const { lock, getStatus } = await launchUpdatedApp();
	expect(getStatus()).toBe("locked");
	expect(await lock.unlockApp(CODE)).toBe(true);
});

test("two earlier wrong codes count toward the lockout", async () => {
	const app = await launchUpdatedApp();
	await submitWrongCodes(app, 3);
	expect(await app.lock.unlockApp(CODE)).toBe(false);
});

test("the preferences are kept", async () => {
	expect((await launchUpdatedApp()).preferences.getState()).toMatchObject({
		language: "fr",
		documentSort: { field: "name", direction: "ascending" },
		scanner: "builtIn",
		pageQuality: "high",
		isMonitoringEnabled: false,
	});
});
