import type { Page } from "@playwright/test";
import { createImage } from "../support/generatedFiles";
import { getButton, getNameField, openItems, pressButtons } from "./support/app";
import { expect, test } from "./support/fixtures";
import { getDocumentRows, openLibrary } from "./support/library";
import { pickFiles, shareFiles } from "./support/media";

async function shareFileNames(page: Page, fileCount: number) {
	await page.getByRole("heading", { name: `${fileCount} selected` }).waitFor();
	return (await shareFiles(page, fileCount)).map(({ name }) => name).sort();
}

test("a recently used folder is one tap away on Save Document", async ({ page }) => {
	await openLibrary(page, "Education/Algebra/Week 1");
	await pickFiles(page, [{ name: "Week 2.jpg", buffer: await createImage() }]);
	await pressButtons(page, "File under Education / Algebra", "Save");

	await expect(getDocumentRows(page)).toContainText(["Week 2", "Week 1"]);
});

test("a month of a list is shared at once", async ({ page }) => {
	await openLibrary(
		page,
		{ path: "Other/Taxi", documentDate: "2030-02-20" },
		{ path: "Other/Hotel", documentDate: "2030-03-10" },
		{ path: "Other/Lunch", documentDate: "2030-03-11" },
	);
	await openItems(page, "Other");
	await pressButtons(page, "Sort", "Document date, newest first");

	await pressButtons(page, "More actions for Hotel");
	await getButton(page, "Select the whole month").filter({ hasText: "March 2030" }).click();

	expect(await shareFileNames(page, 2)).toEqual(["Hotel.pdf", "Lunch.pdf"]);
});

test("a form scrolls to its error at each Save", async ({ page }) => {
	await page.setViewportSize({ width: 320, height: 300 });
	await openLibrary(page);
	await pickFiles(page, [{ name: "Lease.jpg", buffer: await createImage() }]);
	await getNameField(page).fill("");
	for (let attempt = 0; attempt < 2; attempt++) {
		await getButton(page, "Folder").evaluate((element) => element.scrollIntoView());
		await expect(getNameField(page)).not.toBeInViewport();
		await pressButtons(page, "Save");
		await expect(page.getByText("Enter a name.")).toBeInViewport();
	}
});

test.describe("search results from two categories", () => {
	test.beforeEach(async ({ page }) => {
		await openLibrary(page, "Other/Taxi receipt", "Other/Lease", "Travel/Hotel receipt");
		await pressButtons(page, "Search documents");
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
