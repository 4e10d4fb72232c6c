import type { Page } from "@playwright/test";
import {
	getButton,
	getItem,
	listStoredFiles,
	openApp,
	openItems,
	pressButtons,
	submitName,
} from "./support/app";
import { expect, test } from "./support/fixtures";
import { pressTwice } from "./support/gestures";
import { createFolder, getDocumentRows, importPdfs, swipeRow } from "./support/library";

function confirmDeletion(page: Page) {
	return pressButtons(page.getByRole("dialog", { name: /^Delete .*\?$/ }), "Delete");
}

test.beforeEach(async ({ page }) => {
	await openApp(page);
	await openItems(page, "Business");
});

test("an empty category offers Scan and Import", async ({ page }) => {
	await expect(page.getByText("No documents yet")).toBeVisible();
	await expect(getButton(page, /^(Scan|Import)$/)).toHaveCount(2);
});

test("Check 5: Move", async ({ page }) => {
	await importPdfs(page, "Lease", "Invoice");
	await pressButtons(page, "Back", "Financial, 0 documents");
	await createFolder(page, "Housing");
	await pressButtons(page, "Back", "Business, 2 documents");

	await pressButtons(page, "More actions for Lease", "Move");
	await expect(getButton(page, "Business")).toContainText("Current");
	await pressButtons(page, "Housing", "Back");

	await expect(getButton(page, "Business, 1 document")).toBeVisible();
	await openItems(page, "Financial", "Housing");
	await expect(getItem(page, "Lease")).toBeVisible();
});

test("Check 12: Delete a folder with documents", async ({ page }) => {
	const storageUsed = page.getByRole("group", { name: "Storage used" });
	await createFolder(page, "Invoices");
	await openItems(page, "Invoices");
	await importPdfs(page, "January", "February", "March");
	await pressButtons(page, "Back", "Back", "Settings");
	await expect(storageUsed).toHaveText(/^[1-9]\d* KB3 documents/);
	expect(await listStoredFiles(page)).not.toEqual([]);

	await pressButtons(page, "Back", "Business, 3 documents", "More actions for Invoices", "Delete");
	await expect(page.getByText("The 3 documents in it will be deleted too.")).toBeVisible();
	await confirmDeletion(page);

	await expect(page.getByText("No documents yet")).toBeVisible();
	await expect.poll(() => listStoredFiles(page)).toEqual([]);
	await pressButtons(page, "Back", "Settings");
	await expect(storageUsed).toHaveText(/^0 KB/);
});

test("a swipe reveals Rename", async ({ page }) => {
	await importPdfs(page, "Lease");
	await swipeRow(page, "Lease");
	await pressButtons(page, "Rename");
	await submitName(page, "Deed 1/2");
	await expect(getItem(page, "Deed 1/2")).toBeVisible();
});

test("a swipe closes the row that was swiped before", async ({ page }) => {
	await importPdfs(page, "Lease", "Deed");
	await swipeRow(page, "Lease");
	await expect(getItem(page, "Lease")).not.toBeInViewport({ ratio: 0.99 });
	await swipeRow(page, "Deed");
	await expect(getItem(page, "Lease")).toBeInViewport({ ratio: 0.99 });
});

test("the sort order survives a reload", async ({ page }) => {
	await importPdfs(page, "Bill 2", "Bill 10", "Bill 3");
	await pressButtons(page, "Sort", "Name, A to Z");
	await page.reload();
	await openItems(page, "Business");
	await expect(getDocumentRows(page)).toContainText(["Bill 2", "Bill 3", "Bill 10"]);
});

test("a selection moves into a folder created from the Move sheet", async ({ page }) => {
	await importPdfs(page, "Lease", "Deposit", "Invoice");
	await pressButtons(page, "More actions for Lease", "Select");
	await page.getByRole("checkbox", { name: "Deposit" }).click();
	await pressButtons(page, "Move", "New folder");
	await pressButtons(page.getByRole("dialog", { name: "New folder in" }), "Business");
	await submitName(page, "Office");
	await expect(getButton(page, "Office, 2 documents")).toBeVisible();
});

test("Select all includes the rows that have not been scrolled to", async ({ page }) => {
	await openApp(page, "seed=140");
	await openItems(page, "Payments", "Receipts");
	await pressButtons(page, "Select", "Select all");
	await expect(page.getByRole("heading", { name: "70 selected" })).toBeVisible();
	await pressButtons(page, "Delete");
	await confirmDeletion(page);
	await expect(page.getByText("No documents yet")).toBeVisible();
});

test("a double tap opens a folder once", async ({ page }) => {
	await createFolder(page, "Invoices");
	await pressTwice(getItem(page, "Invoices"));
	await pressButtons(page, "Back");
	await expect(page.getByRole("heading", { name: "Business" })).toBeVisible();
});

test("a double tap on Back closes one screen", async ({ page }) => {
	await createFolder(page, "Invoices");
	await openItems(page, "Invoices");
	await pressTwice(getButton(page, "Back"));
	await expect(page.getByRole("heading", { name: "Business" })).toBeVisible();
});
