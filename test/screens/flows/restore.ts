import { fireEvent } from "@testing-library/react-native";
import { findFiles, resetPhone } from "../fakes/phone";
import { picker } from "../fakes/pickers";
import { importLease, readLibraryFiles, waitForSharedFiles } from "../support/actions";
import { killApp, launchApp } from "../support/app";
import { enterText, findButton, findText, pressButtons, waitUntil } from "../support/queries";

describe("an encrypted backup file", () => {
	test("is restored on a new phone with its key, and leaves no copy", async () => {
		const leaseBytes = await importLease();
		await pressButtons("Back", "Settings");
		fireEvent.press(await findText("Encrypt backups"));
		const keyText = (await findText(/^(\w{4}[-\s]){7}\w{4}$/)).props.children;
		await pressButtons(/^I have saved this key/, "Turn on", "Save a backup file");
		const files = await waitForSharedFiles();
		expect(files[0].bytes.includes("%PDF")).toBe(false);

		killApp();
		resetPhone();
		launchApp();
		picker.files = files;
		await pressButtons("Settings", "Restore", "Choose a backup file");
		await enterText("Recovery key", keyText);
		await pressButtons("Continue", "Add missing documents");
		await findButton("Other, 1 document");
		expect(readLibraryFiles("pdf")).toEqual([leaseBytes]);
		await waitUntil("the deletion", () => findFiles(/\/backupStaging\//).length === 0);
	});
});
