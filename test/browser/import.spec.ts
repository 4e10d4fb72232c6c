import { rm, truncate, writeFile } from "node:fs/promises";
import { MAX_IMPORT_BYTES } from "@/utils/limits";
import { createImage, createPdf } from "../support/generatedFiles";
import {
	getButton,
	getItem,
	getNameField,
	listStoredFiles,
	openApp,
	openItems,
	pressButtons,
	submitName,
} from "./support/app";
import { expect, test } from "./support/fixtures";
import { doubleTapAt } from "./support/gestures";
import { captureViewerPage, getQuarterColors, importFiles, pickFiles } from "./support/media";

async function createBatch() {
	return [
		{ name: "Lease.pdf", buffer: await createPdf(2) },
		{ name: "Receipt.JPG", buffer: await createImage("jpeg") },
		{ name: "Ticket", buffer: await createImage("png") },
	];
}

test("Check 4: Import", async ({ page }, testInfo) => {
	const originalPath = testInfo.outputPath("Referral letter.pdf");
	await writeFile(originalPath, await createPdf(2));
	await openApp(page);
	await pickFiles(page, originalPath);
	await expect(getNameField(page)).toHaveValue("Referral letter");
	await pressButtons(page, "Category", "Medical", "Folder", "New folder");
	await submitName(page, "Referrals");
	await pressButtons(page, "Save");
	await expect(page.getByText("Saved", { exact: true })).toBeVisible();
	await expect(page.getByRole("heading", { name: "Referrals" })).toBeVisible();

	await rm(originalPath);
	await openApp(page);
	await openItems(page, "Medical", "Referrals", "Referral letter");
	await expect(page.getByText("Page 1 of 2")).toBeVisible();
	expect(await getQuarterColors(await captureViewerPage(page))).toEqual([
		"#00f",
		"#00f",
		"#fff",
		"#fff",
	]);
});

test("an imported PDF has a thumbnail", async ({ page }) => {
	await openApp(page);
	await importFiles(page, [{ name: "Lease.pdf", buffer: await createPdf() }]);
	await expect(getItem(page, "Lease").locator("img")).toHaveJSProperty("naturalHeight", 270);
});

test("Import photos saves into the list where it started", async ({ page }) => {
	await openApp(page);
	await openItems(page, "Travel");
	await pickFiles(page, [{ name: "Visa.jpg", buffer: await createImage() }], "Import photos");
	await getButton(page, "Save").dblclick();
	await expect(getItem(page, "Visa")).toBeVisible();
	await pressButtons(page, "Back");
	await expect(getButton(page, "Travel, 1 document")).toBeVisible();
});

test("an entry overrides the common destination", async ({ page }) => {
	await openApp(page);
	await pickFiles(page, await createBatch());
	await pressButtons(page, "Where to save Ticket", "Category", "Travel", "Done");
	await pressButtons(page, "Category", "Business", "Save");
	await expect(getButton(page, /^Lease, 2 pages/)).toBeVisible();
	await pressButtons(page, "Back");
	await expect(getButton(page, "Business, 2 documents")).toBeVisible();
	await expect(getButton(page, "Travel, 1 document")).toBeVisible();
});

test("an empty name stops the save until it is corrected or its entry is removed", async ({
	page,
}) => {
	await openApp(page);
	await pickFiles(page, await createBatch());
	await page.getByRole("textbox", { name: "Name of Lease.pdf" }).clear();
	await page.getByRole("textbox", { name: "Name of Ticket" }).clear();
	await pressButtons(page, "Save");
	await expect(page.getByText("Check the names marked in red.")).toBeVisible();
	await page.getByRole("textbox", { name: "Name of Lease.pdf" }).fill("Flat");
	await pressButtons(page, "Remove Ticket", "Remove Receipt.JPG", "Save");
	await expect(getItem(page, "Flat")).toBeVisible();
	await expect(getButton(page, /^More actions for (Ticket|Receipt)/)).toHaveCount(0);
});

test("names each rejected file with its cause, and imports the rest", async ({ page }) => {
	const pdf = await createPdf();
	await openApp(page);
	await pickFiles(page, [
		{ name: "empty.pdf", buffer: Buffer.alloc(0) },
		{ name: "notes.txt", buffer: Buffer.from("notes") },
		{ name: "truncated.pdf", buffer: pdf.subarray(0, 200) },
		{ name: "truncated.jpg", buffer: (await createImage()).subarray(0, 200) },
		{ name: "truncated.heic", buffer: Buffer.from("\0\0\0\x18ftypheic\0\0\0\0mif1heic") },
		{ name: "Lease.pdf", buffer: pdf },
	]);
	const alert = page.getByRole("alert");
	await expect(alert).toContainText("empty.pdfThis file is empty.");
	await expect(alert).toContainText("notes.txtThis isn’t a PDF, JPEG, PNG, HEIC or WebP file.");
	await expect(alert.getByText("This file is damaged and can’t be opened.")).toHaveCount(3);
	await pressButtons(page, "Save");
	await expect(getItem(page, "Lease")).toBeVisible();
});

test("refuses a file over 50 MB", async ({ page }, testInfo) => {
	const filePath = testInfo.outputPath("Atlas.pdf");
	await writeFile(filePath, await createPdf());
	await truncate(filePath, MAX_IMPORT_BYTES + 1);
	await openApp(page);
	await pickFiles(page, filePath);
	await expect(page.getByRole("alert")).toContainText("Atlas.pdfFile too large (max 50 MB).");
	await expect(getButton(page, "Save")).toHaveCount(0);
});

test("keeps the entries and their typed names when storage is low", async ({ page }) => {
	await openApp(page, "free=10");
	await pickFiles(page, await createBatch());
	const nameField = page.getByRole("textbox", { name: "Name of Ticket" });
	await nameField.fill("Train");
	await pressButtons(page, "Save");
	await expect(page.getByText("Not enough storage.")).toBeVisible();
	await expect(page.getByRole("textbox")).toHaveCount(3);
	await expect(nameField).toHaveValue("Train");
	expect(await listStoredFiles(page)).toEqual([]);
});

test("leaving asks first, then deletes the copies", async ({ page }) => {
	await openApp(page);
	await pickFiles(page, await createBatch());
	await getButton(page, "Save").waitFor();
	await pressButtons(page, "Back", "Cancel");
	expect(await listStoredFiles(page, "data/inbox")).not.toEqual([]);
	await pressButtons(page, "Back", "Leave");
	await expect(getButton(page, "Other, 0 documents")).toBeVisible();
	await expect.poll(() => listStoredFiles(page, "data/inbox")).toEqual([]);
});

test("a double tap removes one entry", async ({ page }) => {
	await page.setViewportSize({ width: 390, height: 1600 });
	await openApp(page);
	await pickFiles(page, await createBatch());
	await doubleTapAt(getButton(page, "Remove Lease.pdf"));
	await expect(page.getByRole("textbox")).toHaveCount(2);
});
