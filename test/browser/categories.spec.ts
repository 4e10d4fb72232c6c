import type { Page } from "@playwright/test";
import { createImage } from "../support/generatedFiles";
import { getButton, getItem, getNameField, openApp, pressButtons, submitName } from "./support/app";
import { expect, test } from "./support/fixtures";
import { pressSortableItem } from "./support/gestures";
import { openLibrary } from "./support/library";
import { pickFiles } from "./support/media";

const PREDEFINED_NAMES = [
	"Education",
	"Business",
	"Payments",
	"Financial",
	"Medical",
	"Travel",
	"Identity",
	"Other",
];

function getTiles(page: Page) {
	return page.getByRole("button", { name: /, \d+ documents?$/ });
}

async function deleteCategory(page: Page, name: string) {
	await pressButtons(page, "Edit categories", name, "Delete");
	await pressButtons(page.getByRole("dialog", { name: `Delete “${name}”?` }), "Delete");
	await expect(getItem(page, name)).toHaveCount(0);
}

test.beforeEach(({ page }) => openApp(page));

test("Check 1: First launch", async ({ page }) => {
	await expect(getTiles(page)).toHaveCount(8);
	for (const name of PREDEFINED_NAMES)
		await expect(getButton(page, `${name}, 0 documents`)).toBeVisible();
	await expect(page.getByText("Scan or import your first document.")).toBeVisible();
});

test("a new category survives a reload", async ({ page }) => {
	await pressButtons(page, "Add", "New category");
	await submitName(page, "Pets 🐾");
	await page.reload();
	await expect(getButton(page, "Pets 🐾, 0 documents")).toBeVisible();
});

test("a long press opens the menu that renames a category", async ({ page }) => {
	await pressSortableItem(getItem(page, "Education"));
	await getButton(page, "Rename").waitFor();
	await page.mouse.up();
	await pressButtons(page, "Rename");
	await submitName(page, "University");
	await expect(getTiles(page).first()).toContainText("University");
});

test("a changed icon is stored", async ({ page }) => {
	await pressButtons(page, "Edit categories", "Other", "Change icon");
	await page.getByRole("radio", { name: "Star" }).click();
	await pressButtons(page, "Save", "Edit categories", "Other", "Change icon");
	await expect(page.getByRole("radio", { name: "Star" })).toBeChecked();
});

for (const [name, message] of [
	["business", "A category with this name already exists."],
	[" \u200b\u2060 ", "Enter a name."],
	["x".repeat(41), "Use 40 characters or fewer."],
]) {
	test(`a name can be corrected after "${message}"`, async ({ page }) => {
		await pressButtons(page, "Add", "New category");
		await getNameField(page).fill(name);
		await pressButtons(page, "Create");
		await expect(page.getByRole("alert")).toHaveText(message);
		await submitName(page, "Pets");
		await expect(getItem(page, "Pets")).toBeVisible();
	});
}

test("categories can be reordered", async ({ page }) => {
	await pressButtons(page, "Edit categories", "Business", "Reorder", "Move Business up", "Done");
	await expect(getTiles(page).first()).toContainText("Business");
});

test("a predefined category with a document says why it cannot be deleted", async ({ page }) => {
	await openLibrary(page, "Other/Lease");
	await pressButtons(page, "Edit categories", "Other", "Delete");
	await expect(page.getByRole("dialog")).toContainText("can’t be deleted while it holds documents");
});

test("New category offers a deleted predefined category", async ({ page }) => {
	await deleteCategory(page, "Travel");
	await pressButtons(page, "Add", "New category", "Bring back Travel");
	await expect(getItem(page, "Travel")).toBeVisible();
});

test("with no category left, Save creates one", async ({ page }) => {
	for (const name of PREDEFINED_NAMES) await deleteCategory(page, name);
	await pickFiles(page, [{ name: "Lease.jpg", buffer: await createImage() }]);
	await pressButtons(page, "Category", "New category");
	await submitName(page, "Flat");
	await pressButtons(page, "Save");
	await expect(getItem(page, "Lease")).toBeVisible();
});

test("a name with translation syntax is shown as typed", async ({ page }) => {
	const name = "$t(common.add) {{name}} <b> $& $$";
	await pressButtons(page, "Add", "New category");
	await submitName(page, name);
	await pressButtons(page, "Edit categories", name, "Delete");
	await expect(page.getByRole("heading", { name: `Delete “${name}”?` })).toBeVisible();
});

test("choosing French translates the screens and the predefined categories", async ({ page }) => {
	await pressButtons(page, "Settings", "Language", "Français", "Retour");
	await expect(getButton(page, "Santé, 0 document")).toBeVisible();
});

test.describe("on a French phone", () => {
	test.use({ locale: "fr-CA", hasOwnContext: true });

	test("the app starts in French", async ({ page }) => {
		await expect(getButton(page, "Études, 0 document")).toBeVisible();
	});
});

test("the icon picker opens on the selected icon", async ({ page }) => {
	await pressButtons(page, "Edit categories", "Other", "Change icon");
	await expect(page.getByRole("radio", { checked: true })).toBeInViewport({ ratio: 0.95 });
});

test("the name and its button stay visible in the height that a keyboard leaves", async ({
	page,
}) => {
	await pressButtons(page, "Add", "New category");
	await page.setViewportSize({ width: 844, height: 180 });
	await expect(page.getByRole("textbox", { name: "Name" })).toBeInViewport({ ratio: 0.95 });
	await expect(getButton(page, "Create")).toBeInViewport({ ratio: 0.95 });
});
