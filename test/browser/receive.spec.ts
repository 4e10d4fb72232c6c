import { PDFDocument } from "@cantoo/pdf-lib";
import type { Page } from "@playwright/test";
import { createImage } from "../support/generatedFiles";
import { getButton, getItem, getNameField, openApp, pressButtons } from "./support/app";
import { expect, test } from "./support/fixtures";
import { enterCode, getLockTitle, openUnlockedApp, simulateBackground } from "./support/lock";

async function dropFile(page: Page, fileName: string, content: Uint8Array) {
	await page.evaluate(
		({ name, bytes }) => {
			const dataTransfer = new DataTransfer();
			dataTransfer.items.add(new File([new Uint8Array(bytes)], name));
			window.dispatchEvent(new DragEvent("drop", { dataTransfer }));
		},
		{ name: fileName, bytes: [...content] },
	);
}

async function dropImage(page: Page, fileName: string) {
	await dropFile(page, fileName, await createImage("webp"));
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

test("a dialog waits below the screen of a received file", async ({ page }) => {
	await openApp(page);
	await pressButtons(page, "Edit categories", "Travel", "Delete");
	await dropImage(page, "Visa.webp");
	await expect(getNameField(page)).toHaveValue("Visa");
	await expect(page.getByRole("dialog")).toBeHidden();
});

test.describe("with text reading", () => {
	test.use({ readsText: true });

	test("a received PDF is named and saved in two taps", async ({ page }) => {
		const pdf = await PDFDocument.create();
		const firstPage = pdf.addPage();
		firstPage.drawText("Acme Water", { x: 60, y: 760, size: 28 });
		firstPage.drawText("Invoice date: 14 March 2026", { x: 60, y: 700, size: 11 });
		firstPage.drawText("Total amount due for this bill: 42.10", { x: 60, y: 680, size: 11 });
		await openApp(page);
		await dropFile(page, "attachment.pdf", await pdf.save());
		await pressButtons(page, "Use suggestion: Acme Water 2026-03-14", "Save");
		await expect(getItem(page, "Acme Water 2026-03-14")).toBeVisible();
	});
});
