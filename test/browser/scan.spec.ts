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
import { pressTwice } from "./support/gestures";
import {
	addSmallPhotos,
	openScanner,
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

	test("an empty name is refused until it is corrected", async ({ page }) => {
		await scanSmallPhoto(page);
		await getNameField(page).fill(" ");
		await pressButtons(page, "Save");
		await expect(page.getByText("Enter a name.")).toBeVisible();

		await saveScan(page, { name: "Lease" });
		await expect(getItem(page, "Lease")).toBeVisible();
	});

	test("a double tap on Save saves once", async ({ page }) => {
		await scanSmallPhoto(page);
		await waitForRenderedPages(page);
		await pressTwice(getButton(page, "Save"));
		await getButton(page, "Sort").waitFor();
		await openApp(page);

		await expect(getItem(page, "Other")).toHaveAccessibleName("Other, 1 document");
	});
});
