import { getButton, openApp, pressButtons } from "./support/app";
import { expect, test } from "./support/fixtures";
import { doubleTapAt } from "./support/gestures";
import {
	CODE,
	enterCode,
	enterNewCode,
	enterWrongCodes,
	openLockedApp,
	openUnlockedApp,
	setCode,
	simulateBackground,
} from "./support/lock";

const BLOCK_MESSAGE = /^Too many attempts\. Try again in \d+ s\.$/;

test.describe("with a fake clock", () => {
	test.use({ hasOwnContext: true });

	test("Check 8: Privacy code lockout", async ({ page }) => {
		await page.clock.install();
		await openApp(page);
		await setCode(page);
		await page.reload();

		await enterWrongCodes(page, 5);
		await expect(page.getByText(BLOCK_MESSAGE)).toBeVisible();
		await expect(getButton(page, CODE[0])).toBeDisabled();

		await page.clock.fastForward(30_000);
		await expect(page.getByText(BLOCK_MESSAGE)).toBeHidden();
		await enterCode(page);
		await expect(getButton(page, "Business, 0 documents")).toBeVisible();
	});
});

test.describe("setting a code", () => {
	test.beforeEach(async ({ page }) => {
		await openApp(page);
		await pressButtons(page, "Settings", "Privacy code", "Set code");
	});

	test("takes 4 to 6 digits", async ({ page }) => {
		await enterCode(page, "123");
		await expect(getButton(page, "Confirm")).toBeDisabled();
		await enterCode(page, "4567");
		await expect(page.getByRole("img", { name: "6 digits entered" })).toBeVisible();
	});

	test("starts again, with its warning, when the entries differ", async ({ page }) => {
		await pressButtons(page, ..."1234", "Confirm", ..."12345", "Confirm");
		await expect(page.getByRole("alert")).toHaveText("The codes didn’t match. Start again.");
		await pressButtons(page, "1");
		await expect(page.getByRole("heading", { name: "Choose 4 to 6 digits" })).toBeVisible();
		await expect(page.getByText("A forgotten code cannot be recovered.")).toBeVisible();
	});
});

test.describe("with a code", () => {
	test.beforeEach(async ({ page }) => {
		await openUnlockedApp(page);
		await pressButtons(page, "Settings");
	});

	test("a changed code opens the app", async ({ page }) => {
		await pressButtons(page, "Privacy code", "Change code", ...CODE);
		await getButton(page, "Confirm").waitFor();
		await enterNewCode(page, "013579");
		await pressButtons(page, "Lock now");
		await enterCode(page, "013579");
		await expect(getButton(page, "Lock now")).toBeVisible();
	});

	test("a removed code is not asked for at the next launch", async ({ page }) => {
		await pressButtons(page, "Privacy code", "Remove code", ...CODE);
		await page.getByText("Code removed").waitFor();
		await page.reload();
		await expect(getButton(page, "Business, 0 documents")).toBeVisible();
	});

	test("wrong codes in Settings still count after a relaunch", async ({ page }) => {
		await pressButtons(page, "Privacy code", "Change code");
		await enterWrongCodes(page, 1);
		await pressButtons(page, "Back", "Remove code");
		await enterWrongCodes(page, 1);
		await page.reload();
		await enterWrongCodes(page, 1);
		await expect(page.getByRole("alert")).toHaveText("Wrong code. 2 tries left.");
	});
});

test("a double tap on the last digit does not press the dialog under the lock", async ({
	page,
}) => {
	await openUnlockedApp(page);
	await pressButtons(page, "Edit categories", "Travel", "Delete");
	const dialog = page.getByRole("dialog", { name: "Delete “Travel”?" });
	const { x, y } = await getButton(dialog, "Delete").boundingBox();
	await simulateBackground(page, 60);
	await enterCode(page, CODE.slice(0, -1));
	await doubleTapAt(getButton(page, CODE.slice(-1)), { x: x + 24, y: y + 24 });
	await pressButtons(dialog, "Cancel");
	await expect(getButton(page, "Travel, 0 documents")).toBeVisible();
});

test("quick taps on one key all count", async ({ page }) => {
	await openLockedApp(page);
	await getButton(page, "5").click({ clickCount: 3 });
	await expect(page.getByRole("img", { name: "3 digits entered" })).toBeVisible();
});
