import { createImage, createPdf } from "../support/generatedFiles";
import { readScanPdf } from "../support/readPdf";
import { openApp, openItems, pressButtons } from "./support/app";
import { expect, test } from "./support/fixtures";
import { importFiles, shareFiles } from "./support/media";
import { scanDocument } from "./support/scan";

test("Check 9: Share a scan", async ({ page }) => {
	await openApp(page, "camera=samples");
	await scanDocument(page, { name: "Lease", pageCount: 3, category: "Business" });
	await openApp(page);
	await openItems(page, "Business", "Lease");
	await expect(page.getByText("Page 1 of 3")).toBeVisible();

	const [file] = await shareFiles(page, 1);
	expect(file.name).toBe("Lease.pdf");
	const { pages } = await readScanPdf(file.buffer);
	expect(pages).toHaveLength(3);
	for (const { size, image } of pages) {
		expect(size[0] / size[1]).toBeCloseTo(image.width / image.height, 1);
		expect(
			image.data.some((value) => value < 100),
			"The page has print",
		).toBe(true);
	}
});

test("shares a selection as the original files under the documents' names", async ({ page }) => {
	const files = [
		{ name: "Bail d’été [100%].pdf", buffer: await createPdf() },
		{ name: "Receipt.png", buffer: await createImage("png") },
	];
	await openApp(page);
	await importFiles(page, files);
	await pressButtons(page, "More actions for Receipt", "Select", "Select all");
	expect(await shareFiles(page, 2)).toEqual(expect.arrayContaining(files));
});
