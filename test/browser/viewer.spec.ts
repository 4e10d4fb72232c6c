import { readFile } from "node:fs/promises";
import path from "node:path";
import type { Page } from "@playwright/test";
import { createPdfWithPageSizes } from "../support/createPdfWithPageSizes";
import { createImage, createLockedPdf, createPdf } from "../support/generatedFiles";
import {
	deleteStoredFile,
	getButton,
	listStoredFiles,
	openApp,
	openItems,
	pressButtons,
	submitName,
} from "./support/app";
import { expect, test } from "./support/fixtures";
import { dragFingers } from "./support/gestures";
import { openLibrary } from "./support/library";
import { captureViewerPage, getQuarterColors, getViewerPage, importFiles } from "./support/media";

async function openDocument(page: Page, buffer: Buffer) {
	await openApp(page);
	await importFiles(page, [{ name: "Lease", buffer }]);
	await openItems(page, "Lease");
}

async function openScan(page: Page, pageCount = 1) {
	await openLibrary(page, { path: "Other/Lease", pageCount });
	await openItems(page, "Lease");
	await captureViewerPage(page);
}

async function getPageWidth(page: Page) {
	return (await getViewerPage(page).boundingBox())?.width;
}

test("a swipe shows the next page", async ({ page }) => {
	await openDocument(page, await createPdf(3));
	await captureViewerPage(page);
	await dragFingers(page, 380, [370, 20]);
	await expect(page.getByText("Page 2 of 3")).toBeVisible();
	await expect(getViewerPage(page, 2)).toBeInViewport({ ratio: 0.99 });
});

test("ten quick swipes turn ten pages", async ({ page }) => {
	await openScan(page, 12);
	for (let count = 0; count < 10; count++) await dragFingers(page, 380, [300, 120]);
	await expect(page.getByText("Page 11 of 12")).toBeVisible();
	await expect(getViewerPage(page, 11)).toBeInViewport({ ratio: 0.99 });
});

test("a swipe that ends in a flick back stays on its page", async ({ page }) => {
	await openScan(page, 4);
	await dragFingers(page, 380, [370, 20]);
	await dragFingers(page, 380, [370, 20, 250]);
	await expect(getViewerPage(page, 2)).toBeInViewport({ ratio: 0.99 });
	await expect(page.getByText("Page 2 of 4")).toBeVisible();
});

for (const [kind, createFile] of Object.entries({
	picture: () => createImage("png", { width: 108, height: 2000 }),
	"PDF page": () => createPdfWithPageSizes([[227, 1700]]),
})) {
	test(`a long ${kind} opens at the screen's width and scrolls`, async ({ page }) => {
		await openDocument(page, await createFile());
		const getTop = async () => (await getViewerPage(page).boundingBox()).y;
		expect(await getPageWidth(page)).toBe(390);
		expect(await getTop()).toBeGreaterThan(0);

		await page.mouse.move(195, 600);
		await page.mouse.down();
		await page.mouse.move(195, 200, { steps: 6 });
		await page.mouse.up();
		await expect.poll(getTop).toBeLessThan(-200);
	});
}

test("All pages opens the chosen page", async ({ page }) => {
	await openScan(page, 9);
	await pressButtons(page, "More actions", "All pages");
	await pressButtons(page.getByRole("dialog", { name: "All pages" }), "Go to page 9");
	await expect(getViewerPage(page, 9)).toBeInViewport({ ratio: 0.99 });
});

test("a double tap zooms", async ({ page }) => {
	await openScan(page);
	await page.mouse.dblclick(195, 380);
	await expect.poll(() => getPageWidth(page)).toBeGreaterThan(700);
});

test("a pinch zooms", async ({ page }) => {
	await openScan(page);
	await dragFingers(page, 380, [175, 20], [215, 370]);
	await expect.poll(() => getPageWidth(page)).toBeGreaterThan(500);
});

test("the strip jumps to a page, and a long document draws few pages at once", async ({ page }) => {
	await openDocument(page, await createPdf(100));
	await captureViewerPage(page);
	await expect(getButton(page, "Go to page 1")).toBeInViewport({ ratio: 1 });
	await pressButtons(page, "Go to page 7");
	await expect(page.getByText("Page 7 of 100")).toBeVisible();
	await captureViewerPage(page, 7);
	await expect(page.getByRole("img", { name: /^Page \d+$/, includeHidden: true })).toHaveCount(3);
	expect(await getButton(page, /^Go to page/).count()).toBeLessThan(25);
});

test("shows a photo upright for each EXIF orientation", async ({ page }) => {
	// The quarter, in reading order, where orientations 1 to 8 put the stored top left corner.
	const expectedQuarters = [0, 1, 3, 2, 0, 1, 3, 2];
	const files = await Promise.all(
		expectedQuarters.map(async (_, index) => ({
			name: `Photo ${index + 1}`,
			buffer: await createImage("jpeg", { orientation: index + 1 }),
		})),
	);
	await openApp(page);
	await importFiles(page, files);
	const redQuarters = [];
	for (const { name } of files) {
		await openItems(page, name);
		redQuarters.push((await getQuarterColors(await captureViewerPage(page))).indexOf("#f00"));
		await pressButtons(page, "Back");
	}
	expect(redQuarters).toEqual(expectedQuarters);
});

test("shows a HEIC photo", async ({ page }) => {
	await openDocument(page, await readFile(path.join(__dirname, "../fixtures/red-corner.heic")));
	expect(await getQuarterColors(await captureViewerPage(page))).toEqual([
		"#f00",
		"#fff",
		"#fff",
		"#fff",
	]);
});

test("a locked PDF opens with the right password only, and then has its page count", async ({
	page,
}) => {
	await openDocument(page, await createLockedPdf(3, "open sesame"));
	const passwordField = page.getByLabel("Password", { exact: true });
	await passwordField.fill("wrong");
	await pressButtons(page, "Open");
	await expect(page.getByText("Wrong password. Try again.")).toBeVisible();
	await passwordField.fill("open sesame");
	await pressButtons(page, "Open");
	await expect(page.getByText("Page 1 of 3")).toBeVisible();
	await pressButtons(page, "Back");
	await expect(getButton(page, /^Lease, 3 pages/)).toBeVisible();
});

test("Info reflects a rename and a move", async ({ page }) => {
	await openDocument(page, await createPdf(2));
	await pressButtons(page, "Rename");
	await submitName(page, "Flat");
	await expect(page.getByRole("heading", { name: "Flat" })).toBeVisible();
	await pressButtons(page, "Move", "Financial", "Info");
	await expect(page.getByRole("dialog", { name: "Info" })).toContainText(
		/NameFlatLocationFinancialSourceImportedTypePDFPages2Size\d KBCreated.*\d{4}/,
	);
});

test.describe("with a fake clock", () => {
	test.use({ hasOwnContext: true });

	test("Delete returns to the list and leaves no file", async ({ page }) => {
		await page.clock.install();
		await openDocument(page, await createPdf(2));
		await pressButtons(page, "Delete");
		await pressButtons(page.getByRole("dialog"), "Delete");
		await expect(page.getByText("No documents yet")).toBeVisible();
		await getButton(page, "Undo").waitFor();
		await page.clock.fastForward(8000);
		await expect.poll(() => listStoredFiles(page)).toEqual([]);
		expect(await listStoredFiles(page, "cache")).toEqual([]);
	});
});

for (const [extension, message] of [
	["pdf", "This file is missing or damaged."],
	["png", "This page is missing or damaged."],
]) {
	test(`a missing ${extension} file affects its own document only`, async ({ page }) => {
		await openApp(page);
		await importFiles(page, [
			{ name: "Lease", buffer: await (extension === "pdf" ? createPdf() : createImage("png")) },
			{ name: "Receipt", buffer: await createImage("jpeg") },
		]);
		const filePath = (await listStoredFiles(page)).find((name) => name.endsWith(extension));
		await deleteStoredFile(page, filePath);
		await openItems(page, "Lease");
		await expect(page.getByText(message)).toBeVisible();
		await pressButtons(page, "Share");
		await expect(
			page.getByText("“Lease” can’t be shared: a page is missing or damaged."),
		).toBeVisible();

		await pressButtons(page, "Back");
		await openItems(page, "Receipt");
		expect(await getQuarterColors(await captureViewerPage(page))).toContain("#f00");
	});
}
