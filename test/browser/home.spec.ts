import { getButton, getItem, openApp, openItems, pressButtons } from "./support/app";
import { expect, test } from "./support/fixtures";
import { pressSortableItem } from "./support/gestures";
import { createFolder, getDocumentRows, openLibrary } from "./support/library";
import { preventReuse } from "./support/pageReuse";

test("Home lists the recent documents, and a tap opens one", async ({ page }) => {
	await openLibrary(page, "Business/Lease", "Travel/Tickets/Train");
	await expect(getDocumentRows(page)).toContainText(["Train", "Lease"]);
	await openItems(page, "Train");
	await expect(page.getByRole("heading", { name: "Train" })).toBeVisible();
});

test("one tap on Home opens the scanner", async ({ page }) => {
	await openLibrary(page, "Business/Lease");
	await pressButtons(page, "Scan");
	await expect(getButton(page, "Take photo")).toBeVisible();
});

test("a dragged category keeps its new position", async ({ page }) => {
	await openLibrary(page);
	const { x, y, width, height } = await getItem(page, "Education").boundingBox();
	await pressSortableItem(getItem(page, "Financial"));
	await getButton(page, "Rename").waitFor();
	await page.mouse.move(x + width / 2, y + height / 2, { steps: 12 });
	await page.mouse.up();

	await pressButtons(page, "Edit categories");
	await expect(page.getByRole("dialog")).toContainText("FinancialEducationBusinessPayments");
});

test("after a change, Home shows its backup reminder before it is read again", async ({ page }) => {
	await openApp(page, "seed=3");
	await getButton(page, /^Set up backup/).waitFor();
	await openItems(page, "Travel");
	preventReuse(page);
	await page.evaluate(() => {
		window.requestIdleCallback = () => 0;
	});
	await createFolder(page, "Visas");
	await pressButtons(page, "Back");
	await expect(getButton(page, /^Set up backup/)).toBeVisible();
});
