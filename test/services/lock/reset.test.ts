import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { expect, test, vi } from "vitest";
import { showToast, toastStore } from "@/utils/toastStore";
import { createNodeDevice } from "../../support/devices";
import { runWithEachFault } from "../../support/faults";
import { addDocument, assertFilesMatchRows } from "../../support/library";
import { CODE, launchApp, resetApp, submitWrongCodes } from "./launchApp";

const DOCUMENT_NAME = "Confidential lease";

async function launchUsedApp(device?) {
	const app = await launchApp(device);
	const { fileSystem, secretStore } = app.device;
	await addDocument(app, DOCUMENT_NAME);
	for (const directory of ["data/drafts", "cache/share"]) {
		await fileSystem.createDirectory(directory);
		await fileSystem.writeFile(`${directory}/page`, Buffer.from(DOCUMENT_NAME));
	}
	await secretStore.setSecret("backupToken", "token");
	app.backup.status.setState({ lastBackupAt: 1 });
	app.preferences.setState({ language: "fr" });
	await app.lock.setCode(CODE);
	app.lock.lockApp();
	return app;
}

function listFiles({ rootDirectory }) {
	return readdirSync(rootDirectory, { recursive: true, withFileTypes: true })
		.filter((entry) => entry.isFile())
		.map((entry) => path.join(entry.parentPath, entry.name));
}

async function readState({ library, device, preferences, backup, getStatus }) {
	return {
		status: getStatus(),
		documentCount: (await library.queries.searchDocuments("", 1)).totalCount,
		isNameOnDisk: listFiles(device).some((file) => readFileSync(file).includes(DOCUMENT_NAME)),
		backupToken: await device.secretStore.getSecret("backupToken"),
		lastBackupAt: backup.status.getState().lastBackupAt,
		language: preferences.getState().language,
	};
}

const USED_STATE = {
	status: "locked",
	documentCount: 1,
	isNameOnDisk: true,
	backupToken: "token",
	lastBackupAt: 1,
	language: "fr",
};
const RESET_STATE = {
	status: "unlocked",
	documentCount: 0,
	isNameOnDisk: false,
	backupToken: null,
	lastBackupAt: null,
	language: "system",
};

/** Excludes the empty database that the launch after a reset creates. */
function listUserFiles(device) {
	return listFiles(device).filter(
		(file) =>
			!path.basename(file).startsWith("library-1.db") || readFileSync(file).includes(DOCUMENT_NAME),
	);
}

test("a reset succeeds beside a system cache directory that cannot be deleted", async () => {
	const app = await launchUsedApp();
	const { fileSystem } = app.device;
	const { deleteDirectory } = fileSystem;
	await fileSystem.createDirectory("cache/com.apple.dyld");
	vi.spyOn(fileSystem, "deleteDirectory").mockImplementation((directory) =>
		directory.endsWith("com.apple.dyld")
			? Promise.reject(new Error("EPERM"))
			: deleteDirectory(directory),
	);
	await resetApp(app);
	expect(await readState(app)).toEqual(RESET_STATE);
});

test("a reset leaves no file", async () => {
	const app = await launchUsedApp();
	await resetApp(app);
	expect(listUserFiles(app.device)).toEqual([]);
});

test("a reset returns the running app to its first state", async () => {
	const app = await launchUsedApp();
	await resetApp(app);
	expect(await readState(app)).toEqual(RESET_STATE);
});

test("a reset deletes a database generation that the settings no longer name", async () => {
	const app = await launchUsedApp();
	await app.library.openNewGeneration();
	app.device.keyValueStore.remove("databaseGeneration");
	await resetApp(app);
	expect(listUserFiles(app.device)).toEqual([]);
});

test("a reset ends a block", async () => {
	const app = await launchUsedApp();
	await submitWrongCodes(app, 5);
	await resetApp(app);
	await app.lock.setCode(CODE);
	expect(await app.lock.verifyCode(CODE)).toBe(true);
});

test("a reset discards a toast that waits behind the lock", async () => {
	const app = await launchUsedApp();
	showToast(DOCUMENT_NAME);
	await resetApp(app);
	expect(toastStore.getState().toast).toBeNull();
});

test("the code does not open the app after a failed reset", async () => {
	const app = await launchUsedApp();
	vi.spyOn(app.library, "deleteAllData").mockRejectedValueOnce(new Error("Delete failed"));
	await expect(resetApp(app)).rejects.toThrow("Delete failed");
	await app.lock.unlockApp(CODE);
	expect(app.getStatus()).toBe("resetFailed");
});

test("the code outlasts every file and the backup token", () =>
	runWithEachFault("kill", {
		setUp: (core) => launchUsedApp(createNodeDevice(core)),
		runOperation: resetApp,
		async verify(core) {
			if (await core.secretStore.getSecret("privacyCode")) return;
			expect(listUserFiles(core)).toEqual([]);
			expect(await core.secretStore.getSecret("backupToken")).toBeNull();
		},
	}));

test("a reset succeeds on a full disk", () =>
	runWithEachFault("diskFull", {
		setUp: (core) => launchUsedApp(createNodeDevice(core)),
		runOperation: (app) => app.launcher.resetApp(),
		verify: async (_core, app) => expect(app.getStatus()).toBe("unlocked"),
	}));

test("a reset rejects work that waits for the unlock", async () => {
	const app = await launchUsedApp();
	const unlocked = app.lock.waitUntilUnlocked();
	await Promise.all([expect(unlocked).rejects.toThrow("A reset started"), resetApp(app)]);
});

test.each(["error", "kill"] as const)(
	"an interrupted reset finishes at the next launch: %s",
	async (mode) => {
		const states: object[] = [];
		await runWithEachFault(mode, {
			setUp: (core) => launchUsedApp(createNodeDevice(core)),
			runOperation: resetApp,
			async verify(core) {
				const app = await launchApp(createNodeDevice(core));
				await assertFilesMatchRows(app);
				states.push(await readState(app));
			},
		});
		// The first fault prevents the request itself.
		const [firstState, ...laterStates] = states;
		expect(firstState).toEqual(USED_STATE);
		expect(laterStates).toEqual(laterStates.map(() => RESET_STATE));
	},
);
