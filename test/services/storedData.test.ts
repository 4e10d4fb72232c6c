import { describe, expect, test } from "vitest";
import { createBackupStatusStore } from "@/services/backup/backupStatusStore";
import { LockService } from "@/services/lock/LockService";
import { ScanService } from "@/services/scan/ScanService";
import { createNodeDevice } from "../support/devices";
import { addDocument, getLocation, reopenAndSweep } from "../support/library";
import { loadPhoneFixture } from "../support/releasedData";
import { createTestDevice } from "./testContext";

// Its draft files have names from before release 1.0.0. Never regenerate it.
const FIXTURE_DIRECTORY = "test/fixtures/library-v1";

async function openFixture() {
	const device = createNodeDevice(createTestDevice());
	return reopenAndSweep(await loadPhoneFixture(device, FIXTURE_DIRECTORY));
}

describe("the version 1 library", () => {
	test.each([
		["lease", "Lease", "Financial/Housing", 2],
		["recu", "Reçu 1/2 🧾", "Garden", 1],
		["script", "Transcript", "Études", 3],
	])("a search for %s finds %s in %s", async (query, name, path, pageCount) => {
		const context = await openFixture();
		const { documents } = await context.library.queries.searchDocuments(query, 10);
		expect(documents).toMatchObject([{ name, pageCount, ...(await getLocation(context, path)) }]);
	});

	test("its name keys detect a duplicate", async () => {
		const { name } = await addDocument(await openFixture(), "REÇU 1/2 🧾", { path: "Garden" });
		expect(name).toBe("REÇU 1/2 🧾 (2)");
	});

	test("its draft can be saved", async () => {
		const context = await openFixture();
		const scan = new ScanService(context);
		const [{ id, name, location }] = scan.drafts.listDrafts();
		await scan.saver.saveDraft(id, { name, location });
		expect(await context.library.queries.getDocument(id)).toMatchObject({
			name: "Referral",
			pageCount: 1,
		});
	});

	test("its code hash verifies the code", async () => {
		expect(await new LockService(await openFixture()).verifyCode("2580")).toBe(true);
	});

	test("its preferences load", async () => {
		expect((await openFixture()).preferences.getState()).toMatchObject({
			language: "fr",
			pageQuality: "high",
		});
	});

	test("its backup status loads", async () => {
		const status = createBackupStatusStore((await openFixture()).device.keyValueStore);
		expect(status.getState()).toMatchObject({
			backupAccountEmail: "alice@example.com",
			lastBackupStatus: "ok",
		});
	});
});
