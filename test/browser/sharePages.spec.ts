import type { Page } from "@playwright/test";
import { buildPdf, createNoise, createSignedPdf } from "../support/generatedPdfs";
import { readPages, readPageTexts } from "../support/inspectPdf";
import { getButton, getItem, openApp, openItems, pressButtons } from "./support/app";
import { expect, test } from "./support/fixtures";
import { getDocumentRows } from "./support/library";
import { importFiles, shareFiles } from "./support/media";
import { addSmallPhotos, selectRadio } from "./support/scan";

async function openPdf(page: Page, buffer: Buffer) {
	await openApp(page, "camera=samples");
	await importFiles(page, [{ name: "Lease.pdf", buffer }]);
	await openItems(page, "Lease");
}

function toggleCheckbox(page: Page, name: string) {
	return page.getByRole("checkbox", { name, exact: true }).click();
}

test("combines a selection in the chosen order", async ({ page }) => {
	await openApp(page);
	await importFiles(page, [
		{ name: "Form.pdf", buffer: await buildPdf(["Form"]) },
		{ name: "Payslip.pdf", buffer: await buildPdf(["Payslip"]) },
	]);
	await pressButtons(page, "More actions for Form", "Select", "Select all", "Combine");
	await pressButtons(page, "Move Payslip up", "Combine");
	await expect(getDocumentRows(page)).toHaveCount(3);
	await openItems(page, "Form (combined)");
	const [{ buffer }] = await shareFiles(page);
	expect(await readPageTexts(buffer)).toEqual(["Payslip", "Form"]);
});

test("splits a PDF in place of the original, and undoes that", async ({ page }) => {
	await openPdf(page, await buildPdf(["One", "Two", "Three"]));
	await pressButtons(page, "More actions", "Split");
	await toggleCheckbox(page, "Cut after page 1");
	await page.getByRole("switch", { name: "Delete the original" }).click();
	await pressButtons(page, "Split");
	await expect(getItem(page, "Lease (pages 2–3)")).toHaveAccessibleName(/, 2 pages, /);
	await expect(getItem(page, "Lease")).toBeHidden();
	await pressButtons(page, "Undo");
	await expect(getItem(page, "Lease")).toHaveAccessibleName(/, 3 pages, /);
	await expect(getDocumentRows(page)).toHaveCount(1);
});

test("reorders, rotates, removes and adds pages of a PDF", async ({ page }) => {
	await openPdf(page, await buildPdf(["One", "Two", "Three"]));
	await pressButtons(page, "Edit pages", "Page 3", "Rotate", "Move", "Choose a position", "Page 1");
	await pressButtons(page, "Add page");
	await addSmallPhotos(page, [100]);
	await pressButtons(page, "Keep", "Done", "Page 2", "Remove", "Save");
	await getButton(page, "Info").waitFor();
	const [{ buffer }] = await shareFiles(page);
	expect(await readPages(buffer)).toMatchObject([
		{ text: "Three", rotation: 90 },
		{ text: "Two", rotation: 0 },
		{ text: "" },
	]);
});

test("says why the edit of a signed PDF becomes a copy", async ({ page }) => {
	await openPdf(page, await createSignedPdf(["One"]));
	await pressButtons(page, "Edit pages", "Rotate");
	await expect(page.getByText(/^This PDF is digitally signed/)).toBeVisible();
	await pressButtons(page, "Save a copy");
	await expect(getItem(page, "Lease (edited)")).toBeVisible();
	await expect(getItem(page, "Lease")).toBeVisible();
});

test("shares the chosen pages under a size limit, at the size shown", async ({ page }) => {
	const photo = await createNoise(1, 1000, 1400).jpeg({ quality: 100 }).toBuffer();
	const addPhoto = async (pdf) => pdf.getPage(1).drawImage(await pdf.embedJpg(photo));
	await openPdf(page, await buildPdf(["One", "Two"], addPhoto));
	await pressButtons(page, "More actions", "Share as…", "Pages");
	await toggleCheckbox(page, "Page 1");
	await pressButtons(page, "Done");
	await selectRadio(page, "Under 1 MB");
	const summary = await page.getByText(/^1 PDF, \d+ KB$/).textContent();
	const [{ buffer }] = await shareFiles(page);
	expect(summary).toBe(`1 PDF, ${Math.floor(buffer.length / 1000)} KB`);
	expect(await readPageTexts(buffer)).toEqual(["Two"]);
});
