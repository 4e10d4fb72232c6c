import type { Page } from "@playwright/test";
import { openApp, openItems, pressButtons, submitName } from "./support/app";
import { expect, test } from "./support/fixtures";
import { createFolder, getDocumentRows, importPdfs } from "./support/library";

function typeQuery(page: Page, query: string) {
	return page.getByRole("textbox", { name: "Search documents" }).pressSequentially(query);
}

test.beforeEach(async ({ page }) => {
	await openApp(page);
	await openItems(page, "Financial");
	await createFolder(page, "Housing");
	await openItems(page, "Housing");
	await importPdfs(page, "Lease", "Tax 2023");
	await pressButtons(page, "Back", "Back", "Search documents");
});

test("Check 6: Search", async ({ page }) => {
	await typeQuery(page, "lea");
	await expect(getDocumentRows(page)).toHaveText(["LeaseFinancial / Housing"]);
});

test("the most recent documents are listed before anything is typed", async ({ page }) => {
	await expect(getDocumentRows(page)).toContainText(["Tax 2023", "Lease"]);
});

test("an open search reflects a rename", async ({ page }) => {
	await typeQuery(page, "lea");
	await expect(getDocumentRows(page)).toHaveCount(1);
	await pressButtons(page, "More actions for Lease", "Rename");
	await submitName(page, "Deed");
	await expect(page.getByText("No documents match 'lea'.")).toBeVisible();
});
