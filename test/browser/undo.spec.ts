import { getButton, getItem, openItems, pressButtons } from "./support/app";
import { expect, test } from "./support/fixtures";
import { doubleTapAt, findOverlap, swipeRow } from "./support/gestures";
import { confirmDeletion, getDocumentRows, openLibrary } from "./support/library";
import { captureViewerPage } from "./support/media";

test("a move says where the documents went, and Undo brings them back", async ({ page }) => {
	await openLibrary(page, "Business/A", "Business/B", "Business/C", "Financial/Housing/A");
	await openItems(page, "Business");
	await pressButtons(page, "Select", "Select all", "Move", "Housing");
	await expect(page.getByText("3 documents moved to Financial / Housing")).toBeVisible();
	await pressButtons(page, "Undo");
	await expect(getDocumentRows(page)).toHaveText([/^C1 page/, /^B1 page/, /^A1 page/]);
});

test("an Undo that takes documents out of a list ends the selection", async ({ page }) => {
	await openLibrary(page, "Business/Lease", "Business/Office/Deed");
	await openItems(page, "Business");
	await pressButtons(page, "More actions for Lease", "Move", "Office");
	await pressButtons(page, "Office, 2 documents", "Select", "Undo");
	await expect(page.getByRole("heading", { name: "Office" })).toBeVisible();
});

test("Undo brings back a deleted document with its page", async ({ page }) => {
	await openLibrary(page, "Business/Lease");
	await openItems(page, "Business");
	await pressButtons(page, "More actions for Lease", "Delete");
	await confirmDeletion(page);
	await expect(page.getByText("1 document deleted")).toBeVisible();
	await pressButtons(page, "Undo");
	await openItems(page, "Lease");
	await captureViewerPage(page);
});

test("Undo does not cover an open sheet, and returns when the sheet closes", async ({ page }) => {
	await openLibrary(page, "Business/Lease");
	await openItems(page, "Business");
	await pressButtons(page, "More actions for Lease", "Move", "Education", "Add");
	await expect(getButton(page, "Undo")).toBeHidden();
	await pressButtons(page, "Close", "Undo");
	await expect(getItem(page, "Lease")).toBeVisible();
});

test("Undo brings back a deleted folder", async ({ page }) => {
	await openLibrary(page, "Business/Invoices/A", "Business/Invoices/B");
	await openItems(page, "Business");
	await pressButtons(page, "More actions for Invoices", "Delete");
	await confirmDeletion(page);
	await expect(page.getByText("“Invoices” and its 2 documents deleted")).toBeVisible();
	await pressButtons(page, "Undo");
	await expect(getButton(page, "Invoices, 2 documents")).toBeVisible();
});

test("deleting a category counts its folders, and can be undone", async ({ page }) => {
	await openLibrary(page, "Pets/Cat/A", "Pets/Dog/B", "Pets/C");
	await pressButtons(page, "Edit categories", "Pets", "Delete");
	await expect(page.getByText("The 2 folders and 3 documents in it will be deleted")).toBeVisible();
	await confirmDeletion(page);
	await pressButtons(page, "Undo");
	await expect(getButton(page, "Pets, 3 documents")).toBeVisible();
});

test.describe("a double tap", () => {
	test("on a swiped row's Delete does not confirm the dialog", async ({ page }) => {
		await openLibrary(page, "Business/A", "Business/B", "Business/C", "Business/D");
		await openItems(page, "Business");
		await swipeRow(page, "A");
		const dialog = page.getByRole("dialog", { name: "Delete “A”?" });
		const point = await findOverlap(getButton(page, "Delete"), getButton(dialog, "Delete"));
		await pressButtons(page, "Cancel");
		await swipeRow(page, "A");

		await doubleTapAt(getButton(page, "Delete"), point);

		await pressButtons(dialog, "Cancel");
		await expect(getItem(page, "A")).toBeVisible();
	});

	test("on Move chooses no destination", async ({ page }) => {
		await openLibrary(page, "Business/Lease");
		await openItems(page, "Business");
		await pressButtons(page, "Select", "Select all");

		await doubleTapAt(getButton(page, "Move"));

		await pressButtons(page, "Education");
		await expect(page.getByText("1 document moved to Education")).toBeVisible();
	});
});
