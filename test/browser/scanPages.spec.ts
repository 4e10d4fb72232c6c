import { createImage } from "../support/generatedFiles";
import { getButton, getItem, openApp, openItems, pressButtons } from "./support/app";
import { expect, test } from "./support/fixtures";
import { dragFingers } from "./support/gestures";
import { captureViewerPage, getQuarterColors } from "./support/media";
import { addPhotos, openScanner, saveScan, scanPages, waitForRenderedPages } from "./support/scan";

/** Opens the scanner and adds one small photo for each width. The widths identify the pages. */
async function scanPhotos(page, widths) {
	const files = widths.map(async (width) => ({
		name: `${width}.jpg`,
		mimeType: "image/jpeg",
		buffer: await createImage("jpeg", { width, height: 140 }),
	}));
	await openApp(page, "camera=samples");
	await openScanner(page);
	await addPhotos(page, await Promise.all(files));
	await getButton(page, "More actions").waitFor({ timeout: 90_000 });
}

function expectThumbnailWidths(page, widths) {
	const images = getButton(page, /^Page \d+$/).locator("img");
	return expect
		.poll(() => images.evaluateAll((all) => all.map((image) => image.naturalWidth)))
		.toEqual(widths);
}

test.describe("on Save Document", () => {
	test.beforeEach(async ({ page }) => {
		await scanPhotos(page, [101, 102, 103]);
		await pressButtons(page, "Done");
		await waitForRenderedPages(page);
	});

	test("a long press and a drag reorder the pages", async ({ page }) => {
		const firstPage = getButton(page, "Page 1");
		const target = await getButton(page, "Page 3").boundingBox();
		await firstPage.hover();
		await page.mouse.down();
		// The cell grows when the long press has picked it up.
		await expect
			.poll(async () => (await firstPage.boundingBox()).width)
			.toBeGreaterThan(target.width + 1);
		await page.mouse.move(target.x + target.width / 2, target.y + target.height / 2, { steps: 10 });
		await expect
			.poll(async () => (await getButton(page, "Page 3").boundingBox()).x)
			.toBeLessThan(target.x);
		await page.mouse.up();

		await expectThumbnailWidths(page, [102, 103, 101]);
	});

	test("the menu of a page reorders it", async ({ page }) => {
		await pressButtons(page, "Page 3", "Move earlier");
		await expectThumbnailWidths(page, [101, 103, 102]);
	});

	test("a page can be removed", async ({ page }) => {
		await pressButtons(page, "Remove page 2", "Remove");
		await expectThumbnailWidths(page, [101, 103]);
	});

	test("a page can be edited again", async ({ page }) => {
		await pressButtons(page, "Page 2", "Edit page", "Rotate", "Done");
		await expectThumbnailWidths(page, [101, 140, 103]);
	});
});

test.describe("Edit pages", () => {
	test.beforeEach(async ({ page }) => {
		await scanPhotos(page, [101, 102]);
		await pressButtons(page, "Done");
		await saveScan(page, { name: "Lease" });
		await openItems(page, "Lease");
		await pressButtons(page, "Edit pages");
	});

	test("adds a page to a saved scan", async ({ page }) => {
		await pressButtons(page, "Add page");
		await scanPages(page, 1);
		await pressButtons(page, "Save");
		await getButton(page, "Share").waitFor();
		await pressButtons(page, "Back");

		await expect(getItem(page, "Lease")).toHaveAccessibleName(/^Lease, 3 pages/);
	});

	test("shows a rotated page in the viewer", async ({ page }) => {
		await pressButtons(page, "Rotate", "Save");

		// The capture throws when the viewer replaces the previous page meanwhile.
		await expect(async () => {
			const colors = await getQuarterColors(await captureViewerPage(page));
			expect(colors).toEqual(["#fff", "#f00", "#fff", "#fff"]);
		}).toPass();
	});

	test("leaves the scan as it was when the changes are discarded", async ({ page }) => {
		await pressButtons(page, "Remove page 1", "Remove", "Back", "Discard", "Edit pages");
		await expectThumbnailWidths(page, [101, 102]);
	});
});

test("photos past the 100th go to a second draft", async ({ page }) => {
	await scanPhotos(page, Array(102).fill(100));
	await expect(page.getByRole("alert")).toContainText(
		"2 pages were put in a separate unsaved scan",
	);
	await pressButtons(page, "Add page");
	await expect(page.getByRole("alert")).toContainText("A scan holds at most 100 pages.");

	await openApp(page);
	await expect(page.getByText(/· \d+ pages$/)).toHaveText([/· 100 pages$/, /· 2 pages$/]);
});

test("a swipe that starts on a thumbnail scrolls the strip", async ({ page }) => {
	await scanPhotos(page, Array(5).fill(100));
	const { y, height } = await getButton(page, "Page 5").boundingBox();
	await expect(getButton(page, "Page 1")).not.toBeInViewport();
	await dragFingers(page, y + height / 2, [120, 370]);
	await expect(getButton(page, "Page 1")).toBeInViewport();
});
