import { fetch, SERVER_URL, server } from "../fakes/network";
import { resetPhone } from "../fakes/phone";
import { picker } from "../fakes/pickers";
import { appWindow, ExpoKeepAwake } from "../fakes/window";
import { importLease, readLibraryFiles, waitForSharedFiles } from "../support/actions";
import { killApp, launchApp } from "../support/app";
import { findButton, findText, pressButtons, waitUntil } from "../support/queries";

const BACKUP_ROW_NAME = / document · /;

let leaseBytes: Buffer;

async function openRestoreOnNewPhone() {
	const serverState = { ...server };
	killApp();
	resetPhone();
	Object.assign(server, serverState);
	launchApp();
	await pressButtons("Settings", "Restore");
}

describe("backup", () => {
	beforeEach(async () => {
		leaseBytes = await importLease();
		await pressButtons("Back", "Settings");
	});

	test("to a file is restored on a new phone", async () => {
		await pressButtons("Save a backup file");
		const files = await waitForSharedFiles();
		await openRestoreOnNewPhone();
		picker.files = files;
		await pressButtons("Choose a backup file", "Replace all data");
		await findButton("Other, 1 document");
		expect(readLibraryFiles("pdf")).toEqual([leaseBytes]);
	});

	describe("to Drive", () => {
		beforeEach(async () => {
			await pressButtons("Connect Google Drive", "Continue", "Back up now");
			await findText(/^Last backup: /);
		});

		test("is restored on a new phone", async () => {
			await openRestoreOnNewPhone();
			await pressButtons("Connect Google Drive", "Continue", BACKUP_ROW_NAME, "Replace all data");
			await findButton("Other, 1 document");
			expect(readLibraryFiles("pdf")).toEqual([leaseBytes]);
		});

		test("asks to reconnect when its download is refused", async () => {
			await pressButtons("Restore", BACKUP_ROW_NAME);
			server.isTokenValid = false;
			await pressButtons("Replace all data");
			expect(await findButton("Reconnect Google Drive")).toBeOnTheScreen();
		});

		test("contacts only the backup server", () => {
			const origins = fetch.mock.calls.map(([url]) => new URL(url).origin);
			expect(new Set(origins)).toEqual(new Set([SERVER_URL]));
		});

		test("keeps the screen on only until it ends", async () => {
			await waitUntil("the screen to be released", () => !appWindow.isKeptAwake);
			expect(ExpoKeepAwake.activate).toHaveBeenCalledTimes(1);
		});
	});
});
