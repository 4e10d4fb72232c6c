import type { Page } from "@playwright/test";
import sharp from "sharp";
import { getItem, openItems, pressButtons, submitName } from "./support/app";
import { expect, test } from "./support/fixtures";
import { getDocumentRows, importPdfs, openLibrary } from "./support/library";
import { captureViewerPage, pickFiles } from "./support/media";

function typeQuery(page: Page, query: string) {
	return page.getByRole("textbox", { name: "Search documents" }).pressSequentially(query);
}

async function searchFor(page: Page, query: string) {
	await pressButtons(page, "Search documents");
	await typeQuery(page, query);
}

test("Check 6: Search", async ({ page }) => {
	const lease = { path: "Financial/Housing/Lease", documentDate: "2023-03-14" };
	await openLibrary(page, lease, "Financial/Housing/Tax 2023");
	await pressButtons(page, "Search documents");
	await expect(getDocumentRows(page)).toContainText(["Tax 2023", "Lease"]);
	await typeQuery(page, "lea");
	await expect(getDocumentRows(page)).toHaveText(["LeaseFinancial / Housing · 14 Mar 2023"]);
});

test("an open search reflects a rename", async ({ page }) => {
	await openLibrary(page, "Business/Lease");
	await searchFor(page, "lea");
	await pressButtons(page, "More actions for Lease", "Rename");
	await submitName(page, "Deed");
	await expect(page.getByText("No documents match 'lea'.")).toBeVisible();
});

test("a folder is found by its name, and can be searched on its own", async ({ page }) => {
	await openLibrary(page, "Payments/Receipts/Taxi", "Financial/Tax 2023");
	await searchFor(page, "receipts");
	await openItems(page, "Receipts");
	await pressButtons(page, /^Search/);
	await typeQuery(page, "tax");
	await expect(getDocumentRows(page)).toHaveText([/^Taxi/]);
});

test.describe("with page text", () => {
	test.use({ readsText: true, permissions: ["clipboard-read", "clipboard-write"] });

	test("names come first, then folders, then page text", async ({ page }) => {
		await openLibrary(page, "Business/Deposit slip", "Financial/Deposits/Scan");
		await searchFor(page, "deposit");
		await expect(page.getByRole("heading")).toHaveText([
			"1 document",
			"Folders and categories",
			"In page text",
		]);
		await expect(getItem(page, "Scan")).toContainText("A deposit of 1,410.00");
	});

	test("a result opens with its words highlighted, and Find steps through the pages", async ({
		page,
	}) => {
		await openLibrary(page, { path: "Business/Scan", pageCount: 2 });
		await searchFor(page, "plumbing");
		// Until the results arrive, the document is listed as a recent one.
		await pressButtons(page, /^Scan, .*plumbing/);
		await expect(page.getByTestId("highlight").first()).toBeInViewport();
		await pressButtons(page, "Next match");
		await expect(page.getByText("2 of 2 · page 2")).toBeVisible();
		await expect(page.getByTestId("highlight").last()).toBeInViewport();
	});

	test("a PDF's text is copied, and the viewer still draws it", async ({ page }) => {
		await openLibrary(page);
		await importPdfs(page, "Letter");
		await openItems(page, "Letter");
		await pressButtons(page, "More actions", "Copy text");
		await page.getByText("Text copied").waitFor();
		expect(await page.evaluate(() => navigator.clipboard.readText())).toBe("Page 1");
		await captureViewerPage(page);
	});

	test("a photo gets a suggestion, and is found by its words", async ({ page }) => {
		const svg = `<svg width="600" height="400" font-family="sans-serif" font-size="24">
			<text x="40" y="80" font-size="48">Acme Water</text>
			<text x="40" y="160">Date: 14 March 2024</text>
			<text x="40" y="200">Your meter was read today</text></svg>`;
		const buffer = await sharp(Buffer.from(svg)).flatten({ background: "white" }).png().toBuffer();
		await openLibrary(page);
		await pickFiles(page, [{ name: "IMG_1.png", buffer }]);
		await pressButtons(page, "Use suggestion: Acme Water 2024-03-14", "Save", /^Search/);
		await typeQuery(page, "meter");
		await expect(getDocumentRows(page)).toHaveText([/^Acme Water 2024-03-14Other · 14 Mar 2024/]);
	});

	test("switching reading off removes the text from search", async ({ page }) => {
		await openLibrary(page, "Business/Scan");
		await pressButtons(page, "Settings");
		await expect(page.getByText("1 page read.")).toBeVisible();
		await page.getByRole("switch", { name: "Read pages" }).click();
		await pressButtons(page, "Turn off", "Back");
		await searchFor(page, "deposit");
		await expect(page.getByText("No documents match 'deposit'.")).toBeVisible();
	});
});
