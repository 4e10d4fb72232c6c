import type { FileChooser, Page } from "@playwright/test";
import { createImage } from "../../support/generatedFiles";
import { getButton, getNameField, pressButtons, seedLocalStorage } from "./app";

interface SaveOptions {
	name: string;
	/** Without it, the destination stays the list from which the scan started. */
	category?: string;
	/** An existing folder of the category. */
	folder?: string;
}

/** From Home or a list, opens the scanner. */
export async function openScanner(page: Page) {
	await pressButtons(page, "Add");
	await pressButtons(page.getByRole("dialog"), "Scan");
}

/** From the camera, takes `pageCount` photos and opens Save Document. */
export async function scanPages(page: Page, pageCount: number) {
	for (let index = 1; index < pageCount; index++)
		await pressButtons(page, "Take photo", "Add page");
	await pressButtons(page, "Take photo", "Keep", "Done");
}

/** From the scanner, adds `files` through "From photos". */
export async function addPhotos(page: Page, files: Parameters<FileChooser["setFiles"]>[0]) {
	const chooser = page.waitForEvent("filechooser");
	await pressButtons(page, "From photos");
	await (await chooser).setFiles(files);
}

/** From the scanner, adds one small photo for each width. The widths identify the pages. */
export async function addSmallPhotos(page: Page, widths: number[]) {
	const files = widths.map(async (width) => ({
		name: `${width}.jpg`,
		mimeType: "image/jpeg",
		buffer: await createImage("jpeg", { width, height: 140 }),
	}));
	await addPhotos(page, await Promise.all(files));
}

/** Holds back Skia, and so all rendering, until `resumeRendering`. */
export function pauseRendering(page: Page) {
	return seedLocalStorage(page, { pauseRendering: "true" });
}

export function resumeRendering(page: Page) {
	return page.evaluate(() => {
		localStorage.removeItem("pauseRendering");
		dispatchEvent(new Event("resumeRendering"));
	});
}

export function selectRadio(page: Page, name: string) {
	return page.getByRole("radio", { name, exact: true }).click();
}

/** On Save Document, waits until all pages are rendered. */
export async function waitForRenderedPages(page: Page) {
	await page
		.getByText(/^\d+ pages? · [\d.]+ [KM]B/)
		.filter({ visible: true })
		.waitFor();
}

/** Fills Save Document, saves and waits until the target list shows. */
export async function saveScan(page: Page, { name, category, folder }: SaveOptions) {
	await getNameField(page).fill(name);
	if (category) await pressButtons(page, "Category", category);
	if (folder) await pressButtons(page, "Folder", folder);
	await pressButtons(page, "Save");
	await getButton(page, "Save").waitFor({ state: "detached" });
}

/** From Home or a list, scans sample papers and saves them. Ends on the target list. */
export async function scanDocument(page: Page, options: SaveOptions & { pageCount?: number }) {
	await openScanner(page);
	await scanPages(page, options.pageCount ?? 1);
	await saveScan(page, options);
}
