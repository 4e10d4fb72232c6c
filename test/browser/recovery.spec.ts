import { readFileSync } from "node:fs";
import { getItem, openItems, pressButtons, writeSetting } from "./support/app";
import { pickBackupFile } from "./support/backup";
import { expect, test } from "./support/fixtures";
import { openLibrary } from "./support/library";

test.beforeEach(async ({ page }) => {
	await openLibrary(page, "Identity/Family/Will");
	// This generation has no database, although page files exist.
	await writeSetting(page, "databaseGeneration", "2");
	await page.goto("/");
	await pressButtons(page, "Restore", "Continue");
});

test("Recover my documents works after a restore that was abandoned", async ({ page }) => {
	await pressButtons(page, "Back", "Recover my documents");
	await expect(page.getByText("1 document recovered.")).toBeVisible();
	await openItems(page, "Identity", "Family");
	await expect(getItem(page, "Will")).toBeVisible();
});

test("a restore from recovery also brings back the documents that the backup lacks", async ({
	page,
}) => {
	await pickBackupFile(page, readFileSync("test/fixtures/archive-v1.zip"));
	await pressButtons(page, "Add missing documents");
	await expect(getItem(page, "Lease")).toBeVisible();
	await expect(getItem(page, "Will")).toBeVisible();
});
