import { act, screen } from "@testing-library/react-native";
import { createPdf } from "../../support/generatedFiles";
import { ReactNativeBlobUtil } from "../fakes/fileSystem";
import { DIRECTORIES, findFiles, IS_IOS, parseFileUri, setAppState } from "../fakes/phone";
import { picker } from "../fakes/pickers";
import { stores } from "../fakes/storage";
import { appWindow } from "../fakes/window";
import { importLease } from "../support/actions";
import { recreateActivity, relaunchApp } from "../support/app";
import {
	enterText,
	findButton,
	findText,
	pressButtons,
	queryButton,
	waitUntil,
} from "../support/queries";

const CODE = "2580";

/** Device sleep advances the wall clock only. */
function simulateSleep(durationSeconds: number) {
	act(() => setAppState("background"));
	const wakeTime = Date.now() + durationSeconds * 1000;
	const clock = jest.spyOn(Date, "now").mockReturnValue(wakeTime);
	act(() => setAppState("active"));
	clock.mockRestore();
}

async function resetApp() {
	await pressButtons(/^Forgot/);
	await enterText("Type DELETE to confirm", "DELETE");
	await pressButtons("Delete everything");
	await findButton("Add");
}

describe("with a privacy code", () => {
	beforeEach(async () => {
		await pressButtons("Settings", "Privacy code", "Set code");
		await pressButtons(...CODE, "Confirm", ...CODE, "Confirm");
		await findButton("Privacy code");
		await pressButtons("Back");
	});

	test("a launch shows Home only after the code is entered", async () => {
		relaunchApp();
		await findText("Enter your code");
		expect(queryButton("Add")).toBeNull();
		await pressButtons(...CODE);
		expect(await findButton("Add")).toBeOnTheScreen();
	});

	test("the app switcher hides the content", async () => {
		expect(await waitUntil("the protection", () => appWindow.isHiddenInAppSwitcher)).toBe(true);
	});

	test("an import continues after a minute of sleep has locked the app", async () => {
		picker.files = [{ name: "Lease.pdf", bytes: await createPdf() }];
		await pressButtons("Add", "Import");
		await enterText("Name", "Contract");
		simulateSleep(60);
		expect(screen.queryByLabelText("Name")).toBeNull();
		await pressButtons(...CODE, "Save");
		expect(await findButton(/^Contract, /)).toBeOnTheScreen();
	});

	test("a reset deletes the documents and the secrets", async () => {
		await importLease();
		simulateSleep(60);
		await resetApp();
		expect(findFiles(/\.(pdf|jpg)$/)).toHaveLength(0);
		expect(stores.secrets.size).toBe(0);
	});

	if (!IS_IOS) {
		test("a reset empties the library in a recreated activity", async () => {
			await importLease();
			recreateActivity();
			simulateSleep(60);
			await resetApp();
			expect(await findButton(/^Other, /)).toHaveAccessibleName("Other, 0 documents");
		});
	}
});

if (IS_IOS) {
	test("each file in Documents is excluded from iCloud backup", async () => {
		await importLease();
		const [[excludedUri]] = ReactNativeBlobUtil.excludeFromBackupKey.mock.calls;
		const findFilesIn = (directory) => findFiles(/./).filter((path) => path.startsWith(directory));
		expect(findFilesIn(parseFileUri(excludedUri))).toEqual(findFilesIn(DIRECTORIES.document));
	});
}
