import type { Page } from "@playwright/test";
import { createImage } from "../support/generatedFiles";
import { getButton, getItem, getNameField, openApp, pressButtons } from "./support/app";
import { expect, test } from "./support/fixtures";
import { enterCode, getLockTitle, openUnlockedApp, simulateBackground } from "./support/lock";

async function dropImage(page: Page, fileName: string) {
	await page.evaluate(
		({ name, bytes }) => {
			const dataTransfer = new DataTransfer();
			dataTransfer.items.add(new File([new Uint8Array(bytes)], name));
			window.dispatchEvent(new DragEvent("drop", { dataTransfer }));
		},
		{ name: fileName, bytes: [...(await createImage("webp"))] },
	);
}

test("a locked app shows a received file only after the code", async ({ page }) => {
	await openUnlockedApp(page);
	await getButton(page, "Add").waitFor();
	await simulateBackground(page, 60);
	await dropImage(page, "Ticket.webp");
	await getLockTitle(page).waitFor();
	expect(await page.locator("body").ariaSnapshot()).not.toContain("Ticket");
	await enterCode(page);
	await pressButtons(page, "Save");
	await expect(getItem(page, "Ticket")).toBeVisible();
});

test("a file that arrives during another import leaves that import as it was", async ({ page }) => {
	await openApp(page);
	await dropImage(page, "Ticket.webp");
	await getNameField(page).fill("Train");
	await dropImage(page, "Visa.webp");
	await expect(getNameField(page)).toHaveValue("Visa");
	await pressButtons(page, "Save");
	await expect(page.getByText("Saved to Other")).toBeVisible();
	await expect(getNameField(page)).toHaveValue("Train");
});

test("a file that arrives during a scan leaves the scan open", async ({ page }) => {
	await openApp(page, "camera=samples");
	await pressButtons(page, "Scan", "Take photo");
	await dropImage(page, "Visa.webp");
	await pressButtons(page, "Save");
	await expect(getButton(page, "Keep")).toBeVisible();
});
