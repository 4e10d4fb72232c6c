import { act, fireEvent, screen } from "@testing-library/react-native";
import { ExpoDevice, fetch, SERVER_URL, server } from "../fakes/network";
import { resetPhone, setAppState } from "../fakes/phone";
import { appWindow, ExpoKeepAwake } from "../fakes/window";
import { importLease, readLibraryFiles } from "../support/actions";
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

async function connectWithoutAutomaticBackups() {
	await pressButtons("Connect Google Drive");
	await findButton("Continue");
	fireEvent.press(screen.getByRole("switch", { name: "Back up automatically" }));
	await pressButtons("Continue");
}

/** Goes to the background while a native transfer runs, and returns once it has been cancelled. */
async function leaveDuringTransfer(startTransfer: () => Promise<void>) {
	server.isStalled = true;
	await startTransfer();
	await waitUntil("a transfer", () => server.pendingTransferCount > 0);
	act(() => setAppState("background"));
	await waitUntil("its cancellation", () => server.pendingTransferCount === 0);
	server.isStalled = false;
	act(() => setAppState("active"));
}

describe("backup", () => {
	beforeEach(async () => {
		leaseBytes = await importLease();
		await pressButtons("Back", "Settings");
	});

	test("runs by itself after connecting, under the phone's model name", async () => {
		await pressButtons("Connect Google Drive", "Continue");
		await findText("Backup complete");
		expect(server.backups).toMatchObject([{ deviceName: ExpoDevice.modelName }]);
	});

	test("stops its upload in the background, and continues on the return", async () => {
		await connectWithoutAutomaticBackups();
		await leaveDuringTransfer(() => pressButtons("Back up now"));
		await findText("Backup complete");
		expect([...server.uploads.keys()]).toEqual([server.backups[0].uploadId]);
	});

	describe("to Drive", () => {
		beforeEach(async () => {
			await connectWithoutAutomaticBackups();
			await pressButtons("Back up now");
			await findText("Backup complete");
		});

		test("is restored on a new phone that goes to the background during the download", async () => {
			await openRestoreOnNewPhone();
			await connectWithoutAutomaticBackups();
			await leaveDuringTransfer(() => pressButtons(BACKUP_ROW_NAME));
			await pressButtons("Add missing documents");
			await findButton("Other, 1 document");
			expect(readLibraryFiles("pdf")).toEqual([leaseBytes]);
		});

		test("asks to reconnect when its download is refused", async () => {
			await pressButtons("Restore");
			await findButton(BACKUP_ROW_NAME);
			server.isTokenValid = false;
			await pressButtons(BACKUP_ROW_NAME);
			await findText(/no longer has access/);
			await pressButtons("Back");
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
