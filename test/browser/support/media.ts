import { readFile } from "node:fs/promises";
import { type Download, expect, type Page } from "@playwright/test";
import sharp from "sharp";
import { getButton, pressButtons } from "./app";

export interface TestFile {
	name: string;
	buffer: Buffer;
}

/** From Home or a list, picks `files`, or the file at a path. The Save screen opens. */
export async function pickFiles(page: Page, files: TestFile[] | string, menuItem = "Import") {
	await pressButtons(page, "Add");
	const chooser = page.waitForEvent("filechooser");
	await pressButtons(page.getByRole("dialog"), menuItem);
	const mimeType = "application/octet-stream";
	await (await chooser).setFiles(
		typeof files === "string" ? files : files.map((file) => ({ ...file, mimeType })),
	);
}

/**
 * Imports `files` into the open list, or from Home into Other, and ends on that list. Each document
 * has its file's name without the extension.
 */
export async function importFiles(page: Page, files: TestFile[]) {
	await pickFiles(page, files);
	await pressButtons(page, "Save");
	await getButton(page, "Sort").waitFor();
}

/** Presses Share and returns the files that the share sheet's stand-in downloads. */
export async function shareFiles(page: Page, fileCount = 1): Promise<TestFile[]> {
	const downloads: Download[] = [];
	const addDownload = (download: Download) => downloads.push(download);
	page.on("download", addDownload);
	await pressButtons(page, "Share");
	await expect.poll(() => downloads.length, { intervals: [20] }).toBe(fileCount);
	page.off("download", addDownload);
	return Promise.all(
		downloads.map(async (download) => ({
			name: download.suggestedFilename(),
			buffer: await readFile(await download.path()),
		})),
	);
}

/** The viewer's current page. */
export function getViewerPage(page: Page, pageNumber = 1) {
	return page.getByRole("img", { name: `Page ${pageNumber}`, exact: true });
}

/** Waits until the viewer has drawn the page, and returns its screenshot. */
export async function captureViewerPage(page: Page, pageNumber = 1) {
	const viewerPage = getViewerPage(page, pageNumber);
	await viewerPage
		.locator("canvas, img")
		.evaluate((element) => (element instanceof HTMLImageElement ? element.decode() : undefined));
	return viewerPage.screenshot();
}

/** The colour of each quarter of `image` in reading order, with saturated channels, as "#f00". */
export async function getQuarterColors(image: Buffer) {
	const pixels = await sharp(image).resize(2, 2, { fit: "fill" }).removeAlpha().raw().toBuffer();
	const digits = [...pixels].map((value) => (value < 128 ? "0" : "f")).join("");
	return [0, 3, 6, 9].map((offset) => `#${digits.slice(offset, offset + 3)}`);
}
