// A page load costs more than most tests do, so the tests of a worker use one page in turn. The dev
// entry kills the app and deletes its storage between them.
import { setTimeout } from "node:timers/promises";
import type { Page } from "@playwright/test";

declare global {
	interface Window {
		launchApp(): Promise<void>;
		resetPhone(): Promise<void>;
	}
}

const RESET_URL = "/#reset";
// A device call that waits for the user, such as a file picker, never ends.
const RESET_TIMEOUT_MS = 3000;

const singleUsePages = new WeakSet<Page>();

/** Required after a change that a reset would leave, such as an init script or a replaced global. */
export function preventReuse(page: Page) {
	singleUsePages.add(page);
}

/** Keeps access to the app's storage. The next `launchApp` loads the page and each library again. */
export function unloadApp(page: Page) {
	return page.goto("/metadata.json");
}

/** Only the first launch after a reset reuses the loaded code. */
export async function launchApp(page: Page, query = "") {
	if (!page.url().endsWith(RESET_URL)) {
		await page.goto(`/?${query}`);
		return;
	}
	await page.evaluate((url) => {
		history.replaceState(null, "", url);
		return window.launchApp();
	}, `/?${query}`);
}

/** Returns whether another test can use `page`. */
export async function tryResetPage(page: Page) {
	if (singleUsePages.has(page)) return false;
	await page.unrouteAll({ behavior: "ignoreErrors" });
	const reset = page.evaluate(async (url) => {
		await window.resetPhone();
		history.replaceState(null, "", url);
		return true;
	}, RESET_URL);
	return Promise.race([reset.catch(() => false), setTimeout(RESET_TIMEOUT_MS, false)]);
}
