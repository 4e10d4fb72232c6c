import sharp from "sharp";
import { createPdf } from "../support/generatedFiles";
import { getButton, getNameField, pressButtons } from "./support/app";
import { expect, test } from "./support/fixtures";
import {
	enterCode,
	getLockTitle,
	openUnlockedApp,
	setForeground,
	simulateBackground,
} from "./support/lock";
import { preventReuse } from "./support/pageReuse";

const HOME_TILE = "Business, 0 documents";

test.beforeEach(async ({ page }) => {
	await openUnlockedApp(page);
});

test("a launch renders no content before the code is right", async ({ page }) => {
	preventReuse(page);
	await page.addInitScript(() => {
		new MutationObserver(() => {
			if (document.getElementById("root")?.textContent.includes("Business")) {
				document.body.setAttribute("data-content-rendered", "");
			}
		}).observe(document, { childList: true, subtree: true });
	});
	await page.reload();
	// The document count proves that the library is open.
	await pressButtons(page, "Forgot your code?");
	await page.getByText("0 documents will be deleted").waitFor();
	await expect(page.locator("body")).not.toHaveAttribute("data-content-rendered");

	await pressButtons(page, "Back");
	await enterCode(page);
	await expect(page.locator("body")).toHaveAttribute("data-content-rendered");
});

test("a short time in the background blanks the screen without locking", async ({ page }) => {
	await setForeground(page, false);
	await expect(getButton(page, HOME_TILE)).toBeHidden();
	const { channels } = await sharp(await page.screenshot()).stats();
	expect(channels.map(({ min }) => min)).toEqual(channels.map(({ max }) => max));
	await setForeground(page, true);
	await expect(getButton(page, HOME_TILE)).toBeVisible();
});

test("neither a link nor Back passes the lock", async ({ page }) => {
	await page.goto("/?screen=Settings#/Settings");
	await expect(getLockTitle(page)).toBeVisible();
	await page.goBack();
	await expect(getLockTitle(page)).toBeVisible();
});

test("a sheet is hidden by the lock and still open afterwards", async ({ page }) => {
	await pressButtons(page, "Add");
	await getButton(page, "New category").hover();
	await simulateBackground(page, 60);
	await expect(getButton(page, "New category")).toBeHidden();
	await enterCode(page);
	await expect(getButton(page, "New category")).toBeInViewport();
});

test.describe("a dialog under the lock", () => {
	test.beforeEach(async ({ page }) => {
		await pressButtons(page, "Add", "New category");
		await getNameField(page).fill("Divorce");
		await simulateBackground(page, 60);
		await getLockTitle(page).waitFor();
	});

	test("is absent from the accessibility tree, like its screen", async ({ page }) => {
		expect(await page.locator("body").ariaSnapshot()).not.toMatch(/Divorce|dialog|Business/);
	});

	test("takes no keyboard focus", async ({ page }) => {
		const focusedNames = new Set<string | null | undefined>();
		for (let index = 0; index < 30; index++) {
			await page.keyboard.press("Tab");
			focusedNames.add(await page.evaluate(() => document.activeElement?.ariaLabel));
		}
		focusedNames.delete(null);
		expect(focusedNames).toEqual(
			new Set([..."0123456789", "Delete last digit", "Forgot your code?"]),
		);
	});

	test("keeps its text", async ({ page }) => {
		await enterCode(page);
		await expect(getNameField(page)).toHaveValue("Divorce");
	});
});

test("a file that comes back to a locked app is there after unlocking", async ({ page }) => {
	const chooser = page.waitForEvent("filechooser");
	await pressButtons(page, "Import");
	await simulateBackground(page, 60);
	const file = { name: "Lease.pdf", mimeType: "application/pdf", buffer: await createPdf(1) };
	await (await chooser).setFiles(file);
	const hiddenField = page.getByRole("textbox", { name: "Name", includeHidden: true });
	await hiddenField.waitFor({ state: "attached" });
	await expect(getNameField(page)).toBeHidden();

	await enterCode(page);
	await expect(getNameField(page)).toHaveValue("Lease");
});

test("a list keeps its scroll position under the lock", async ({ page }) => {
	await page.goto("/?seed=40");
	await enterCode(page);
	await pressButtons(page, "Search documents");
	await getButton(page, /^More actions/)
		.first()
		.hover();
	await page.mouse.wheel(0, 1500);
	const getScrollOffset = () =>
		page
			.locator("div")
			.evaluateAll((elements) => Math.max(...elements.map(({ scrollTop }) => scrollTop)));
	await expect.poll(getScrollOffset).toBeGreaterThan(1000);

	await simulateBackground(page, 60);
	await enterCode(page);
	await getButton(page, "Back").waitFor();
	expect(await getScrollOffset()).toBeGreaterThan(1000);
});
