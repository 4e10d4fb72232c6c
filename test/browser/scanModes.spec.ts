import { getButton, getItem, getNameField, openApp, pressButtons } from "./support/app";
import { expect, test } from "./support/fixtures";
import { openScanner, scanPages, selectRadio } from "./support/scan";

// For the receipt that the fake webcam films.
const SUGGESTED_NAME = "Acme Water 2026-03-14";

function getTapCount(page) {
	return page.evaluate(() => window.tapCount);
}

function takePhotos(page, count) {
	return pressButtons(page, ...Array(count).fill("Take photo"));
}

async function saveAndWaitForList(page) {
	await pressButtons(page, "Save");
	// Rendering every page can take most of the test's timeout.
	await getButton(page, "Sort").waitFor({ timeout: 0 });
}

/** Opens the scanner from Home, and counts the taps from there on. */
async function startScan(page, query = "") {
	await openApp(page, query);
	await page.evaluate(() => {
		window.tapCount = 0;
		window.countTap ??= () => window.tapCount++;
		window.addEventListener("pointerdown", window.countTap, true);
	});
	await openScanner(page);
}

test("the first scan takes at most 6 taps", async ({ page }) => {
	await startScan(page);
	await scanPages(page, 1);
	await saveAndWaitForList(page);

	expect(await getTapCount(page)).toBeLessThanOrEqual(6);
});

test("a stack of 30 pages takes at most 36 taps", async ({ page }) => {
	await startScan(page, "camera=samples");
	await selectRadio(page, "Stack");
	await takePhotos(page, 30);
	await pressButtons(page, "Done");
	await saveAndWaitForList(page);

	await expect(getButton(page, /^Scan .*, 30 pages/)).toBeVisible();
	expect(await getTapCount(page)).toBeLessThanOrEqual(36);
});

test.describe("with text recognition", () => {
	test.use({ readsText: true });

	test("12 receipts become 12 named documents in at most 20 taps", async ({ page }) => {
		await startScan(page);
		await selectRadio(page, "Stack");
		await takePhotos(page, 12);
		await pressButtons(page, "Done", "Save as separate documents");
		await saveAndWaitForList(page);
		await page.setViewportSize({ width: 390, height: 1600 });

		await expect(getButton(page, new RegExp(`^${SUGGESTED_NAME}.*, 1 page`))).toHaveCount(12);
		expect(await getTapCount(page)).toBeLessThanOrEqual(20);
	});

	test("a stack is cut where the user chooses", async ({ page }) => {
		await startScan(page);
		await selectRadio(page, "Stack");
		await takePhotos(page, 3);
		await pressButtons(page, "Done", "Save as separate documents");
		await page.getByRole("heading", { name: "3 documents" }).waitFor();
		await selectRadio(page, "Choose cuts");
		await pressButtons(page, "Cut after page 2");
		await page.getByRole("button", { expanded: false }).last().click();
		await getNameField(page).fill("Refund");
		await saveAndWaitForList(page);

		await expect(getItem(page, SUGGESTED_NAME)).toHaveAccessibleName(/, 2 pages/);
		await expect(getItem(page, "Refund")).toHaveAccessibleName(/, 1 page/);
	});

	test("one tap takes the suggested name, date and place", async ({ page }) => {
		await startScan(page);
		await scanPages(page, 1);
		await getButton(page, `Use suggestion: ${SUGGESTED_NAME}`).click();
		await pressButtons(page, "Back", "Keep for later", "Resume");

		await expect(getNameField(page)).toHaveValue(SUGGESTED_NAME);
		await expect(getButton(page, "Category")).toHaveText("Payments");
		await expect(getButton(page, "Document date")).toHaveText(/14.*2026/);
	});
});

test("the front and the back of a card are one page", async ({ page }) => {
	await startScan(page);
	await selectRadio(page, "Card");
	await takePhotos(page, 1);
	await expect(page.getByRole("heading", { name: "Back of the card" })).toBeVisible();
	await pressButtons(page, "Take photo", "Keep");

	await expect(page.getByRole("heading", { name: "1 page" })).toBeVisible();
});

test("the mode is remembered", async ({ page }) => {
	await startScan(page);
	await selectRadio(page, "Stack");
	await openApp(page);
	await openScanner(page);

	await expect(page.getByRole("radio", { name: "Stack" })).toBeChecked();
});
