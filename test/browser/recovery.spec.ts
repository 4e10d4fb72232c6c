import { getItem, openItems, pressButtons, writeSetting } from "./support/app";
import { expect, test } from "./support/fixtures";
import { openLibrary } from "./support/library";

test("Recover my documents works after a restore that was abandoned", async ({ page }) => {
	await openLibrary(page, "Financial/Housing/Lease");
	// This generation has no database, although page files exist.
	await writeSetting(page, "databaseGeneration", "2");
	await page.goto("/");
	await pressButtons(page, "Restore", "Continue", "Back", "Recover my documents");
	await expect(page.getByText("1 document recovered.")).toBeVisible();
	await openItems(page, "Financial", "Housing");
	await expect(getItem(page, "Lease")).toBeVisible();
});
