import { getButton, listStoredFiles, pressButtons, writeSetting } from "./support/app";
import { expect, test } from "./support/fixtures";
import { confirmReset, enterCode, getLockTitle, openLockedApp, SECRET_KEY } from "./support/lock";

const FIRST_LAUNCH_HINT = "Scan or import your first document.";

test.beforeEach(async ({ page }) => {
	await openLockedApp(page, "seed=3");
});

test("the reset says how many documents go and when they were backed up", async ({ page }) => {
	const state = { lastBackupAt: new Date(2026, 2, 14, 21, 4).getTime() };
	await writeSetting(page, "backupStatus", JSON.stringify({ state, version: 1 }));
	await page.goto("/");
	await pressButtons(page, "Forgot your code?");
	await expect(page.getByText("3 documents will be deleted")).toBeVisible();
	await expect(page.getByText(/^Last backup: .*14.* 2026/)).toBeVisible();
});

test("the reset counts the documents that are in no backup", async ({ page }) => {
	await pressButtons(page, "Forgot your code?");
	await expect(page.getByText("3 documents are in no backup")).toBeVisible();
});

test("the reset mentions missing pages and a backup file", async ({ page }) => {
	const state = { lastBackupAt: 1, incompleteDocumentCount: 2, lastBackupFileAt: 1 };
	await writeSetting(page, "backupStatus", JSON.stringify({ state, version: 1 }));
	await page.goto("/");
	await pressButtons(page, "Forgot your code?");
	await expect(page.getByText("It lacks pages of 2 documents.")).toBeVisible();
	await expect(page.getByText(/^Last backup file: /)).toBeVisible();
});

test("a small phone shows the field and a hint for lower case", async ({ page }) => {
	await page.setViewportSize({ width: 320, height: 568 });
	await pressButtons(page, "Forgot your code?");
	await page.getByText("3 documents are in no backup").waitFor();
	await expect(page.getByRole("textbox")).toBeInViewport({ ratio: 1 });
	await page.getByRole("textbox").fill("delete");
	await expect(page.getByText("Use capital letters: DELETE")).toBeInViewport();
});

test("the reset needs the word DELETE", async ({ page }) => {
	await pressButtons(page, "Forgot your code?");
	await page.getByText("3 documents will be deleted").waitFor();
	await page.getByRole("textbox").fill("DELET");
	await expect(getButton(page, "Delete everything")).toBeDisabled();
});

test("a reset of a running app ends on an empty Home", async ({ page }) => {
	await enterCode(page);
	await pressButtons(page, "Settings", "Lock now", "Forgot your code?");
	await confirmReset(page);
	await expect(page.getByText(FIRST_LAUNCH_HINT)).toBeVisible();
	expect(await listStoredFiles(page, "data")).toEqual([]);
	expect(await page.evaluate(() => Object.keys(localStorage))).not.toContain(SECRET_KEY);
});

test("an interrupted reset finishes at the next launch", async ({ page }) => {
	await pressButtons(page, "Forgot your code?");
	await page.evaluate(() => {
		Storage.prototype.removeItem = (key) => {
			if (key === "secret.privacyCode") throw new Error("Key store failed");
			delete localStorage[key];
		};
	});
	await confirmReset(page);
	await expect(page.getByText("The reset didn’t finish")).toBeVisible();
	await page.goto("/");
	await expect(page.getByText(FIRST_LAUNCH_HINT)).toBeVisible();
});

test("a missing secret keeps the app locked until a retry finds it", async ({ page }) => {
	const secret = await page.evaluate((key) => localStorage[key], SECRET_KEY);
	await page.evaluate((key) => localStorage.removeItem(key), SECRET_KEY);
	await page.goto("/");
	await expect(page.getByRole("button")).toHaveText(["Retry", "Reset Leafkeep"]);

	await page.evaluate(([key, value]) => localStorage.setItem(key, value), [SECRET_KEY, secret]);
	await pressButtons(page, "Retry");
	await expect(getLockTitle(page)).toBeVisible();
});

test("the recovery screen is behind the lock", async ({ page }) => {
	// This generation has no database, although page files exist.
	await writeSetting(page, "databaseGeneration", "2");
	await page.goto("/");
	await getLockTitle(page).waitFor();
	await expect(getButton(page, "Restore")).toBeHidden();
	await enterCode(page);
	await expect(getButton(page, "Restore")).toBeVisible();
});
