import type { Locator, Page } from "@playwright/test";
import { launchApp } from "./pageReuse";

export function getButton(scope: Page | Locator, name: string | RegExp) {
	return scope.getByRole("button", { name, exact: true });
}

/** Presses the buttons with these accessible names, in order. */
export async function pressButtons(scope: Page | Locator, ...names: (string | RegExp)[]) {
	for (const name of names) await getButton(scope, name).click();
}

/** The tile of a category, or the row of a folder or document. */
export function getItem(page: Page, name: string) {
	return page.getByRole("button").and(page.locator(`[aria-label^=${JSON.stringify(`${name}, `)}]`));
}

export function getNameField(page: Page) {
	return page.getByRole("textbox", { name: "Name", exact: true });
}

/** Launches the app with the dev entry's URL options in `query`, and waits for Home. */
export async function openApp(page: Page, query = "") {
	await launchApp(page, query);
	await page
		.getByRole("button", { name: /, [\d,\s]+ documents?$/ })
		.first()
		.waitFor({ timeout: 300_000 });
}

/** From Home, opens a category, then optionally a folder and a document in it. */
export async function openItems(page: Page, ...names: string[]) {
	for (const name of names) await getItem(page, name).click();
}

/** Fills the name dialog that is open, submits it and waits until it has closed. */
export async function submitName(page: Page, name: string) {
	const field = page.getByRole("dialog").getByRole("textbox", { name: "Name" });
	await field.fill(name);
	await field.press("Enter");
	await field.waitFor({ state: "detached" });
}

/** Lists the paths of the files below a `FileSystem` directory, recursively. */
export function listStoredFiles(page: Page, directory = "data/libraries") {
	return page.evaluate(async (rootPath) => {
		const filePaths: string[] = [];
		const pending: [string, FileSystemDirectoryHandle][] = [
			["", await navigator.storage.getDirectory()],
		];
		for (const [parentPath, parent] of pending) {
			// The app may delete a directory while it is being listed.
			for (const entry of await Array.fromAsync(parent.values()).catch(() => [])) {
				if (entry.kind === "file") filePaths.push(parentPath + entry.name);
				else pending.push([`${parentPath}${entry.name}/`, entry]);
			}
		}
		return filePaths.filter((filePath) => filePath.startsWith(`${rootPath}/`)).sort();
	}, directory);
}

export function deleteStoredFile(page: Page, filePath: string) {
	return page.evaluate(async (segments) => {
		let directory = await navigator.storage.getDirectory();
		for (const name of segments.slice(0, -1)) directory = await directory.getDirectoryHandle(name);
		await directory.removeEntry(segments[segments.length - 1]);
	}, filePath.split("/"));
}

/** Writes a key where MMKV keeps it in a browser. */
export function writeSetting(page: Page, key: string, value: string) {
	return seedLocalStorage(page, { [`settings\\${key}`]: value });
}

export function seedLocalStorage(page: Page, entries: Record<string, string>) {
	return page.evaluate((items) => {
		for (const [key, value] of Object.entries(items)) localStorage.setItem(key, value);
	}, entries);
}
