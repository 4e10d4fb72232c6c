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
import { doubleTapAt, pressTwice } from "./support/gestures";
import { preventReuse } from "./support/pageReuse";
import {
	addSmallPhotos,
	openScanner,
	pauseRendering,
	resumeRendering,
	saveScan,
	scanDocument,
	scanPages,
	waitForRenderedPages,
} from "./support/scan";

const DRAFTS_DIRECTORY = "data/drafts";

async function scanSmallPhoto(page) {
	await addSmallPhotos(page, [100]);
	await pressButtons(page, "Keep", "Done");
}

test("Check 2: Scan and save", async ({ page }) => {
	await openApp(page, "camera=samples");
	await openScanner(page);
	await scanPages(page, 2);
	await expect(getNameField(page)).toHaveValue(/^Scan \d{4}-\d\d-\d\d \d\d\.\d\d$/);
	await saveScan(page, { name: "Lease", category: "Business" });

	await expect(page.getByRole("status")).toHaveText("Saved");
	await expect(page.getByRole("heading", { name: "Business" })).toBeVisible();
	await expect(getItem(page, "Lease")).toHaveAccessibleName(/^Lease, 2 pages/);
});

test("Check 3: Camera permission denied", async ({ page }) => {
	await openApp(page, "camera=denied");
	await openScanner(page);

	await expect(page.getByText("Leafkeep needs permission to use the camera")).toBeVisible();
	await expect(getButton(page, "Open settings")).toBeVisible();
});

test("Check 7: Duplicate name", async ({ page }) => {
	await openApp(page, "camera=samples");
	await openItems(page, "Financial");
	await pressButtons(page, "Add", "New folder");
	await submitName(page, "Housing");
	await openItems(page, "Housing");
	await scanDocument(page, { name: "Lease" });
	await scanDocument(page, { name: "Lease" });

	await expect(page.getByRole("heading", { name: "Housing" })).toBeVisible();
	await expect(getItem(page, "Lease")).toBeVisible();
	await expect(getItem(page, "Lease (2)")).toBeVisible();
});

test("with under 20 MB free, Save fails and the pages can be saved later", async ({ page }) => {
	await openApp(page, "camera=samples&free=10");
	await openScanner(page);
	await expect(page.getByText("Storage is almost full: 10 MB left.")).toBeVisible();
	await scanSmallPhoto(page);
	await pressButtons(page, "Save");
	await expect(page.getByRole("alert")).toHaveText("Not enough storage.");
	await expect(
		page.getByText(/^Free up 1\d MB, then save again. Your scan is kept.$/),
	).toBeVisible();
	expect(await listStoredFiles(page)).toEqual([]);

	await openApp(page);
	await pressButtons(page, "Resume");
	await saveScan(page, { name: "Lease" });
	await expect(getItem(page, "Lease")).toHaveAccessibleName(/^Lease, 1 page/);
});

test.describe("in the scanner", () => {
	test.beforeEach(async ({ page }) => {
		await pauseRendering(page);
		await openApp(page, "camera=samples");
		await openScanner(page);
	});

	test("Retake drops the shot and reopens the camera", async ({ page }) => {
		await pressButtons(page, "Take photo", "Retake");

		await expect(getButton(page, "Take photo")).toBeVisible();
		await expect(getButton(page, "Done")).toBeHidden();
		await expect.poll(() => listStoredFiles(page, DRAFTS_DIRECTORY)).toEqual([]);
	});

	test("a shot that is still under review is resumed after a reload", async ({ page }) => {
		await pressButtons(page, "Take photo", "Add page", "Take photo");
		await getButton(page, "Keep").waitFor();
		await page.reload();
		await resumeRendering(page);
		await pressButtons(page, "Resume");
		await saveScan(page, { name: "Lease" });

		await expect(getItem(page, "Lease")).toHaveAccessibleName(/^Lease, 2 pages/);
	});

	test("Keep for later keeps the entered name and category", async ({ page }) => {
		await scanSmallPhoto(page);
		await getNameField(page).fill("Lease");
		await pressButtons(page, "Category", "Travel", "Back", "Keep for later", "Resume");

		await expect(getNameField(page)).toHaveValue("Lease");
		await expect(getButton(page, "Category")).toHaveText("Travel");
	});

	test("closing asks first, and Discard deletes the pages", async ({ page }) => {
		await pressButtons(page, "Take photo", "Keep", "Close", "Cancel", "Close", "Discard");

		await expect(getItem(page, "Business")).toBeVisible();
		await expect(getButton(page, "Resume")).toBeHidden();
		await expect.poll(() => listStoredFiles(page, DRAFTS_DIRECTORY)).toEqual([]);
	});

	test("an empty name is scrolled to and refused until it is corrected", async ({ page }) => {
		await resumeRendering(page);
		await page.setViewportSize({ width: 320, height: 400 });
		await scanSmallPhoto(page);
		await getNameField(page).fill(" ");
		await getButton(page, "Document date").scrollIntoViewIfNeeded();
		await pressButtons(page, "Save");
		await expect(page.getByText("Enter a name.")).toBeInViewport();

		await saveScan(page, { name: "Lease" });
		await expect(getItem(page, "Lease")).toBeVisible();
	});

	test("a double tap on Save saves once", async ({ page }) => {
		await resumeRendering(page);
		await scanSmallPhoto(page);
		await waitForRenderedPages(page);
		await pressTwice(getButton(page, "Save"));
		await getButton(page, "Sort").waitFor();
		await openApp(page);

		await expect(getItem(page, "Other")).toHaveAccessibleName("Other, 1 document");
	});

	test("a double tap on Add page takes no photo", async ({ page }) => {
		await pressButtons(page, "Take photo");
		await doubleTapAt(getButton(page, "Add page"));
		await pressButtons(page, "Done");

		await expect(page.getByText(/^1 page ·/).filter({ visible: true })).toBeVisible();
	});

	test("a double tap on Keep skips no step", async ({ page }) => {
		await pressButtons(page, "Take photo");
		await doubleTapAt(getButton(page, "Keep"));
		await pressButtons(page, "Add page");

		await expect(page.getByText("Save document")).toHaveCount(0);
	});

	test("a double tap on Done does not save", async ({ page }) => {
		await pressButtons(page, "Take photo", "Keep");
		await doubleTapAt(getButton(page, "Done"));

		await expect(getButton(page, "Save")).toBeEnabled();
	});

	test("Keep for later stops a running save, so the next save has the new name", async ({
		page,
	}) => {
		await scanSmallPhoto(page);
		await pressButtons(page, "Save", "Back", "Keep for later", "Resume");
		await resumeRendering(page);
		await saveScan(page, { name: "Lease", category: "Travel" });

		await expect(page.getByRole("heading", { name: "Travel" })).toBeVisible();
		await expect(getItem(page, "Lease")).toBeVisible();
	});

	test("a save goes on when the user does not leave after all", async ({ page }) => {
		await scanSmallPhoto(page);
		await pressButtons(page, "Save", "Back", "Cancel");
		await resumeRendering(page);

		await expect(getButton(page, /^Scan .*, 1 page/)).toBeVisible();
	});

	test.describe("while photos are being added", () => {
		test.beforeEach(async ({ page }) => {
			preventReuse(page);
			await page.evaluate(() => {
				const decodeImage = window.createImageBitmap.bind(window);
				const { promise, resolve } = Promise.withResolvers();
				window.resumeDecoding = resolve;
				window.createImageBitmap = (blob) => promise.then(() => decodeImage(blob));
			});
			await addSmallPhotos(page, [101, 102]);
			await page.getByRole("progressbar", { name: "Adding photos…" }).waitFor();
		});

		test("Cancel names the photos that are left out", async ({ page }) => {
			await pressButtons(page, "Cancel");
			await page.evaluate(() => window.resumeDecoding());

			await expect(page.getByRole("alert")).toHaveText("2 photos weren’t added: 101.jpg, 102.jpg.");
		});

		test("a reload leaves their names on Home", async ({ page }) => {
			await page.reload();
			await expect(page.getByText("2 photos weren’t added: 101.jpg, 102.jpg.")).toBeVisible();
		});
	});
});
