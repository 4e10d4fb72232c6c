import { createImage } from "../support/generatedFiles";
import { getButton, getItem, openApp, openItems, pressButtons } from "./support/app";
import { expect, test } from "./support/fixtures";
import { pressSortableItem } from "./support/gestures";
import { confirmDeletion } from "./support/library";
import { captureViewerPage, getQuarterColors, importFiles } from "./support/media";
import {
	addPhotos,
	addSmallPhotos,
	openScanner,
	pauseRendering,
	saveScan,
	waitForRenderedPages,
} from "./support/scan";

async function scanPhotos(page, widths) {
	await openApp(page, "camera=samples");
	await openScanner(page);
	await addSmallPhotos(page, widths);
	await getButton(page, "More actions").waitFor();
}

/** The name of a cell may end in a warning. */
function getPageCell(page, number = "\\d+") {
	return getButton(page, new RegExp(`^Page ${number}(,|$)`));
}

function expectThumbnailWidths(page, widths) {
	const images = getPageCell(page).locator("img");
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
		const firstPage = getPageCell(page, 1);
		const target = await getPageCell(page, 3).boundingBox();
		await pressSortableItem(firstPage);
		// The cell grows when the long press has picked it up.
		await expect
			.poll(async () => (await firstPage.boundingBox()).width)
			.toBeGreaterThan(target.width + 1);
		await page.mouse.move(target.x + target.width / 2, target.y + target.height / 2, { steps: 10 });
		await expect
			.poll(async () => (await getPageCell(page, 3).boundingBox()).x)
			.toBeLessThan(target.x);
		await page.mouse.up();

		await expectThumbnailWidths(page, [102, 103, 101]);
	});

	test("the menu of a page reorders it", async ({ page }) => {
		await getPageCell(page, 3).click();
		await pressButtons(page, "Move earlier");
		await expectThumbnailWidths(page, [101, 103, 102]);
	});

	test("a page can be removed, and Undo brings it back", async ({ page }) => {
		await pressButtons(page, "Remove page 2");
		await expectThumbnailWidths(page, [101, 103]);
		await pressButtons(page, "Undo");
		await expectThumbnailWidths(page, [101, 102, 103]);
	});

	test("a page can be edited again", async ({ page }) => {
		await getPageCell(page, 2).click();
		await pressButtons(page, "Edit page", "Rotate", "Done");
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
		await addSmallPhotos(page, [103]);
		await pressButtons(page, "Keep", "Done");
		await expect(getPageCell(page, 3).getByTestId("selection")).toBeInViewport();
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
		await pressButtons(page, "Remove page 1", "Back", "Discard", "Edit pages");
		await expectThumbnailWidths(page, [101, 102]);
	});

	test("says that it reopens kept changes, and can start over", async ({ page }) => {
		await pressButtons(page, "Remove page 1", "Back", "Keep for later", "Edit pages");
		await expect(page.getByText("Your unsaved changes from earlier are shown.")).toBeVisible();

		await pressButtons(page, "Start over", "Discard");
		await expectThumbnailWidths(page, [101, 102]);
	});

	test("is not offered on Home while its document is deleted", async ({ page }) => {
		await pressButtons(page, "Rotate", "Back", "Keep for later", "Delete");
		await confirmDeletion(page);
		await pressButtons(page, "Back");
		await expect(getButton(page, "Settings")).toBeVisible();
		expect(await getButton(page, "Resume").count()).toBe(0);
	});

	test("does not offer the Original look", async ({ page }) => {
		await pressButtons(page, "Edit page");
		await expect(page.getByRole("radio")).toHaveText(["Color", "Gray", "B&W", "As saved"]);
	});
});

test("photos past the 100th go to a second draft", async ({ page }) => {
	await pauseRendering(page);
	await scanPhotos(page, Array(102).fill(100));
	await expect(page.getByRole("alert")).toContainText(
		"2 pages were put in a separate unsaved scan",
	);
	await pressButtons(page, "Add page");
	await expect(page.getByRole("alert")).toContainText("A scan holds at most 100 pages.");

	await openApp(page);
	await expect(page.getByText(/· \d+ pages$/)).toHaveText([/· 100 pages$/, /· 2 pages$/]);
});

test("Save document shows twelve pages and Add page at once", async ({ page }) => {
	await pauseRendering(page);
	await scanPhotos(page, Array(12).fill(100));
	await pressButtons(page, "Done");
	await getButton(page, "Save").waitFor();

	for (const control of [
		getPageCell(page, 1),
		getPageCell(page, 12),
		getButton(page, "Add page"),
	]) {
		await expect(control).toBeInViewport({ ratio: 1 });
	}
});

test("a swipe that starts on a thumbnail scrolls the grid", async ({ page }) => {
	await page.setViewportSize({ width: 320, height: 568 });
	await scanPhotos(page, Array(13).fill(100));
	await expect(page.getByRole("progressbar", { includeHidden: true })).toHaveCount(0);
	await expect(getPageCell(page, 13)).toBeInViewport({ ratio: 0.9 });
	await expect(getPageCell(page, 1)).not.toBeInViewport();

	const { x, y } = await getPageCell(page, 8).boundingBox();
	const session = await page.context().newCDPSession(page);
	// The events are sent together, because a pause after the first would be a long press.
	await Promise.all(
		[0, 50, 150, 250, 350].map((distance) =>
			session.send("Input.dispatchTouchEvent", {
				type: distance === 0 ? "touchStart" : "touchMove",
				touchPoints: [{ x: x + 20, y: y + 60 + distance }],
			}),
		),
	);
	await expect(getPageCell(page, 1)).toBeInViewport();
	await session.send("Input.dispatchTouchEvent", { type: "touchCancel", touchPoints: [] });
});

test("unreadable photos are counted and named", async ({ page }) => {
	const createFile = (name) => ({
		name,
		mimeType: "image/jpeg",
		buffer: Buffer.from("not an image"),
	});
	await openApp(page, "camera=samples");
	await openScanner(page);
	await addPhotos(page, ["a.jpg", "b.jpg", "c.jpg"].map(createFile));

	await expect(page.getByRole("alert")).toHaveText(
		"3 photos couldn’t be read and weren’t added: a.jpg, b.jpg, c.jpg.",
	);
});

test("an imported picture can be edited", async ({ page }) => {
	await openApp(page);
	await importFiles(page, [
		{ name: "Ticket.png", buffer: await createImage("png", { width: 100, height: 140 }) },
	]);
	await openItems(page, "Ticket");
	await pressButtons(page, "Edit pages", "Rotate", "Save", "Edit pages");

	await expectThumbnailWidths(page, [140]);
});
