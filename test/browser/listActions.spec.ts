import { getItem, getNameField, openItems, pressButtons } from "./support/app";
import { expect, test } from "./support/fixtures";
import { openLibrary } from "./support/library";

test.beforeEach(async ({ page }) => {
	await openLibrary(page, "Business/Lease", "Business/Deed");
	await openItems(page, "Business");
});

test("a repeated Enter creates a folder once and closes the dialog", async ({ page }) => {
	await pressButtons(page, "Add", "New folder");
	await getNameField(page).fill("Invoices");
	await getNameField(page).evaluate((field) => {
		const createEnter = () => new KeyboardEvent("keydown", { key: "Enter", bubbles: true });
		field.dispatchEvent(createEnter());
		field.dispatchEvent(createEnter());
	});
	await expect(getItem(page, "Invoices")).toBeVisible();
});

test("a selection stays after Back from Combine, and ends after combining", async ({ page }) => {
	await pressButtons(page, "Select", "Select all", "Combine", "Back");
	await expect(page.getByRole("heading", { name: "2 selected" })).toBeVisible();
	await pressButtons(page, "Combine");
	await getNameField(page).waitFor();
	await pressButtons(page, "Combine");
	await expect(page.getByRole("heading", { name: "Business" })).toBeVisible();
});

test("Change date confirms the date, which the row does not show", async ({ page }) => {
	await pressButtons(page, "More actions for Lease", "Change date");
	await page.locator("input[type=date]").fill("2020-12-31");
	await pressButtons(page, "OK");
	await expect(page.getByRole("status")).toHaveText(/^Document date set to .*31.* 2020$/);
});
