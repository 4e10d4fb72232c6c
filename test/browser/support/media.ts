import { readFile } from "node:fs/promises";
import { type Download, expect, type Page } from "@playwright/test";
import { getButton, pressButtons } from "./app";

export interface TestFile {
	name: string;
	buffer: Buffer;
}

/** From Home or a list, picks `files` in the document picker. The Save screen opens. */
export async function pickFiles(page: Page, files: TestFile[], menuItem = "Import") {
	await pressButtons(page, "Add");
	const chooser = page.waitForEvent("filechooser");
	await pressButtons(page.getByRole("dialog"), menuItem);
	const mimeType = "application/octet-stream";
	await (await chooser).setFiles(files.map((file) => ({ ...file, mimeType })));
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
