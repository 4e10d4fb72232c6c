import { getButton, getItem, openItems, pressButtons } from "./support/app";
import { expect, test } from "./support/fixtures";
import { pressSortableItem } from "./support/gestures";
import { getDocumentRows, openLibrary } from "./support/library";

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
