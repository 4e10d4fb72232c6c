import type { Page } from "@playwright/test";
import { createPdf } from "../support/generatedFiles";
import { getItem, openApp, pressButtons } from "./support/app";
import { backUpNow, connectDrive, getBackupRows, test } from "./support/backup";
import { expect } from "./support/fixtures";
import { importFiles } from "./support/media";
import { scanDocument } from "./support/scan";

test.use({ preloadsLibraries: true });

async function goOffline(page: Page) {
	await page.locator("body[data-preloaded]").waitFor();
	await page.context().setOffline(true);
}

test("Check 10: Offline use and backup", async ({ page, backendQuery }) => {
	await openApp(page, `camera=samples&${backendQuery}`);
	await pressButtons(page, "Settings");
	await connectDrive(page);
	await pressButtons(page, "Back");
	await goOffline(page);

	await scanDocument(page, { name: "Lease", category: "Business" });
	await importFiles(page, [{ name: "Tax 2023.pdf", buffer: await createPdf(2) }]);
	await expect(getItem(page, "Tax 2023")).toContainText("2 pages");

	await pressButtons(page, "Back", "Search documents");
	await page.getByPlaceholder("Search documents").fill("lea");
	await expect(getItem(page, "Tax 2023")).toBeHidden();
	await expect(getItem(page, "Lease")).toBeVisible();

	await pressButtons(page, "Back", "Settings", "Back up now");
	await expect(page.getByText("No connection, try again later", { exact: true })).toBeVisible();
	await expect(page.getByText("Backup failed")).toBeVisible();
});

test("saves a backup file offline", async ({ page }) => {
	await openApp(page, "seed=2");
	await goOffline(page);
	const download = page.waitForEvent("download");
	await pressButtons(page, "Settings", "Save a backup file");
	expect((await download).suggestedFilename()).toMatch(/^docs-backup-.+\.zip$/);
});

test("Restore lists the backups on Retry once back online", async ({ connectedPage: page }) => {
	await backUpNow(page);
	await goOffline(page);
	await pressButtons(page, "Restore");
	await expect(page.getByText("No connection, try again later")).toBeVisible();
	await page.context().setOffline(false);
	await pressButtons(page, "Retry");
	await expect(getBackupRows(page)).toHaveCount(1);
});
