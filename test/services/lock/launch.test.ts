import { describe, expect, test, vi } from "vitest";
import { createNodeDevice } from "../../support/devices";
import { addDocument } from "../../support/library";
import { createTestDevice } from "../testContext";
import { CODE, launchApp, launchLockedApp } from "./launchApp";

function deleteSettings({ keyValueStore }) {
	for (const key of keyValueStore.getAllKeys()) keyValueStore.remove(key);
}

describe("an enabled code without a readable hash", () => {
	test("stays locked when the hash is missing", async () => {
		const { device } = await launchLockedApp();
		await device.secretStore.deleteSecret("privacyCode");
		expect((await launchApp(device)).getStatus()).toBe("codeUnreadable");
	});

	test.each(["", "{", "null", "{}"])("stays locked when the hash is %j", async (secret) => {
		const { device } = await launchLockedApp();
		await device.secretStore.setSecret("privacyCode", secret);
		expect((await launchApp(device)).getStatus()).toBe("codeUnreadable");
	});

	test("costs no attempt", async () => {
		const { lock, device } = await launchLockedApp();
		await device.secretStore.deleteSecret("privacyCode");
		await expect(lock.unlockApp(CODE)).rejects.toThrow("no privacyCode entry");
		expect(lock.attempts.getSummary().failedCount).toBe(0);
	});

	test("asks for the code once a retry reads the hash", async () => {
		const { device } = await launchLockedApp();
		vi.spyOn(device.secretStore, "getSecret").mockRejectedValueOnce(new Error("Key store failed"));
		const app = await launchApp(device);
		expect(app.getStatus()).toBe("codeUnreadable");
		await app.launcher.runLaunch();
		expect(app.getStatus()).toBe("locked");
	});
});

describe("damaged settings", () => {
	test("lost settings do not open the app", async () => {
		const { device } = await launchLockedApp();
		deleteSettings(device);
		expect((await launchApp(device)).getStatus()).toBe("locked");
	});

	test.each(["\u0000", "false"])("an enabled flag of %j does not open the app", async (value) => {
		const { device } = await launchLockedApp();
		device.keyValueStore.set("codeEnabled", value);
		expect((await launchApp(device)).getStatus()).toBe("locked");
	});

	test("lost settings with a failing key store do not open the app", async () => {
		const { device } = await launchLockedApp();
		deleteSettings(device);
		vi.spyOn(device.secretStore, "getSecret").mockRejectedValue(new Error("Key store failed"));
		expect((await launchApp(device)).getStatus()).toBe("codeUnreadable");
	});

	test("page files alone keep the code", async () => {
		const app = await launchLockedApp();
		await addDocument(app, "Lease");
		await app.library.close();
		await app.device.fileSystem.deleteDirectory("data/database");
		deleteSettings(app.device);
		await expect(launchApp(app.device)).rejects.toThrow("Cannot open the database");
		expect(await app.device.secretStore.getSecret("privacyCode")).not.toBeNull();
	});
});

test("a failing key store does not lock out a user without a code", async () => {
	const { device } = await launchApp();
	vi.spyOn(device.secretStore, "getSecret").mockRejectedValue(new Error("Key store failed"));
	expect((await launchApp(device)).getStatus()).toBe("unlocked");
});

test("a corrupt hash that was never enabled does not lock the app", async () => {
	const { device } = await launchApp();
	await device.secretStore.setSecret("privacyCode", "{");
	expect((await launchApp(device)).getStatus()).toBe("unlocked");
});

test("a retry from the recovery screen does not ask for the code again", async () => {
	const app = await launchLockedApp();
	await app.lock.unlockApp(CODE);
	await app.launcher.runLaunch();
	expect(app.getStatus()).toBe("unlocked");
});

test.each(["privacyCode", "backupToken"] as const)(
	"a fresh install deletes the %s of an earlier installation",
	async (secretKey) => {
		const device = createNodeDevice(createTestDevice());
		await device.secretStore.setSecret(secretKey, "earlier value");
		await launchApp(device);
		expect(await device.secretStore.getSecret(secretKey)).toBeNull();
	},
);

test("each launch excludes the data directory from the system backup", async () => {
	const app = await launchLockedApp();
	const excludeDirectory = vi.spyOn(app.device, "excludeFromSystemBackup");
	await app.launcher.startApp();
	await expect.poll(() => excludeDirectory.mock.calls).toEqual([["data"]]);
});
