import type { Page } from "@playwright/test";
import { createPdf } from "../support/generatedFiles";
import { getButton, openApp, openItems, pressButtons } from "./support/app";
import { expect, test } from "./support/fixtures";
import { createFolder, getDocumentRows, importPdfs } from "./support/library";
import { pickFiles, shareFiles } from "./support/media";

async function shareFileNames(page: Page, fileCount: number) {
	await page.getByRole("heading", { name: `${fileCount} selected` }).waitFor();
	return (await shareFiles(page, fileCount)).map(({ name }) => name).sort();
}

test.beforeEach(({ page }) => openApp(page));

test("a recently used folder is one tap away on Save Document", async ({ page }) => {
	await openItems(page, "Education");
	await createFolder(page, "Algebra");
	await openItems(page, "Algebra");
	await importPdfs(page, "Week 1");
	await pressButtons(page, "Back", "Back");

	await pickFiles(page, [{ name: "Week 2.pdf", buffer: await createPdf() }]);
	await pressButtons(page, "File under Education / Algebra", "Save");

	await expect(getDocumentRows(page)).toContainText(["Week 2", "Week 1"]);
});

test("a month of a list is shared at once", async ({ page }) => {
	await page.clock.setSystemTime(new Date(2030, 1, 20));
	await importPdfs(page, "Taxi");
	await page.clock.setSystemTime(new Date(2030, 2, 10));
	await importPdfs(page, "Hotel", "Lunch");

	await pressButtons(page, "More actions for Hotel");
	await getButton(page, "Select the whole month").filter({ hasText: "March 2030" }).click();

	expect(await shareFileNames(page, 2)).toEqual(["Hotel.pdf", "Lunch.pdf"]);
});

test.describe("search results from two categories", () => {
	test.beforeEach(async ({ page }) => {
		await importPdfs(page, "Taxi receipt", "Lease");
		await pressButtons(page, "Back", "Travel, 0 documents");
		await importPdfs(page, "Hotel receipt");
		await pressButtons(page, "Back", "Search documents");
		await page.getByRole("textbox").fill("receipt");
		await pressButtons(page, "Select", "Select all");
	});

	test("are shared at once", async ({ page }) => {
		expect(await shareFileNames(page, 2)).toEqual(["Hotel receipt.pdf", "Taxi receipt.pdf"]);
	});

	test("are moved at once", async ({ page }) => {
		await pressButtons(page, "Move", "Payments");
		await expect(getDocumentRows(page)).toContainText(["Payments", "Payments"]);
	});
});
