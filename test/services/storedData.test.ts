import { cpSync, readFileSync } from "node:fs";
import { describe, expect, test } from "vitest";
import { createBackupStatusStore } from "@/services/backup/backupStatusStore";
import { LockService } from "@/services/lock/LockService";
import { ScanService } from "@/services/scan/ScanService";
import { createNodeDevice } from "../support/devices";
import { addDocument, getLocation, reopenAndSweep } from "../support/library";
import { createTestDevice } from "./testContext";

// Release 1.0.0 wrote these files. Never regenerate them: each later release must open them.
const FIXTURE_DIRECTORY = "test/fixtures/library-v1";

async function openFixture() {
	const device = createNodeDevice(createTestDevice());
	cpSync(FIXTURE_DIRECTORY, device.rootDirectory, { recursive: true });
	const { keyValues, secrets } = JSON.parse(
		readFileSync(`${FIXTURE_DIRECTORY}/stores.json`, "utf8"),
	);
	for (const [key, value] of Object.entries(keyValues)) device.keyValueStore.set(key, value);
	await device.secretStore.setSecret("privacyCode", secrets.privacyCode);
	return reopenAndSweep(device);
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
