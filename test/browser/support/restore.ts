import { readFile } from "node:fs/promises";
import type { Page } from "@playwright/test";

/** Returns the bytes of the file that `saveFile` makes the app share. */
export async function captureBackupFile(page: Page, saveFile: () => Promise<void>) {
	const download = page.waitForEvent("download");
	await saveFile();
	return readFile(await (await download).path());
}

export function getRecoveryKey(page: Page) {
	return page.getByText(/^(\w{4}[-\s]){7}\w{4}$/);
}
