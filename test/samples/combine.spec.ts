import { readFileSync } from "node:fs";
import path from "node:path";
import { getItem, getNameField, openItems, pressButtons } from "../browser/support/app";
import { expect, test } from "../browser/support/fixtures";
import { openLibrary } from "../browser/support/library";
import { importFiles, shareFiles } from "../browser/support/media";
import { measureDifference, readPages, renderPage } from "../support/inspectPdf";

const directory = process.env.SAMPLE_DIRECTORY ?? "";
const samples = JSON.parse(readFileSync(path.join(directory, "expected.json"), "utf8"));

async function describePages(pdf: Buffer, password?: string) {
	return (await readPages(pdf, password)).map(({ text, rotation, box, annotations }) => ({
		text,
		rotation,
		box,
		urls: annotations.flatMap(({ url }) => url ?? []),
		fieldValues: annotations.flatMap(({ fieldValue }) => fieldValue ?? []),
	}));
}

for (const { file, kind, pages, needsPassword, password } of samples) {
	if (kind !== "pdf") continue;
	test(`combines ${file} with a scan`, async ({ page }) => {
		const original = readFileSync(path.join(directory, file));
		await openLibrary(page, "Other/Cover");
		await importFiles(page, [{ name: "Sample.pdf", buffer: original }]);
		await pressButtons(page, "More actions for Cover", "Select", "Select all", "Combine");
		if (needsPassword) {
			await page.getByLabel("Password", { exact: true }).fill(password);
			await pressButtons(page, "Open");
			await expect(page.getByText("The result will have no password.")).toBeVisible();
		}
		await getNameField(page).fill("Combined");
		await pressButtons(page, "Combine");
		await expect(getItem(page, "Combined")).toHaveAccessibleName(
			new RegExp(`, ${(pages + 1).toLocaleString("en")} pages`),
		);
		await openItems(page, "Combined");

		const [{ buffer: combined }] = await shareFiles(page);
		const [_scan, ...copiedPages] = await describePages(combined);
		const originalPassword = needsPassword ? password : undefined;
		expect(copiedPages).toEqual(await describePages(original, originalPassword));
		const difference = await measureDifference(
			await renderPage(combined, 2),
			await renderPage(original, 1, originalPassword),
		);
		expect(difference, "The first page looks the same").toBe(0);
	});
}
