import { test as base, expect } from "@playwright/test";
import { startWebServer } from "../../support/webServer";

export { expect };

const SKIP_PRELOAD = { name: "skipPreload", value: "true" };
const DISABLE_TEXT = {
	name: "settings\\text",
	value: JSON.stringify({ state: { isEnabled: false }, version: 1 }),
};

/** Both cost seconds of CPU time, so a test that needs one enables it with `test.use`. */
interface AppOptions {
	preloadsLibraries: boolean;
	readsText: boolean;
}

export const test = base.extend<AppOptions, { appUrl: string }>({
	preloadsLibraries: [false, { option: true }],
	readsText: [false, { option: true }],
	storageState: ({ appUrl, preloadsLibraries, readsText }, use) => {
		const localStorage = [
			...(preloadsLibraries ? [] : [SKIP_PRELOAD]),
			...(readsText ? [] : [DISABLE_TEXT]),
		];
		return use({ cookies: [], origins: [{ origin: appUrl, localStorage }] });
	},
	appUrl: [
		// biome-ignore lint/correctness/noEmptyPattern: Playwright requires a destructuring pattern.
		async ({}, use) => {
			const server = await startWebServer();
			await use(server.url);
			server.close();
		},
		{ scope: "worker" },
	],
	baseURL: ({ appUrl }, use) => use(appUrl),
	// An uncaught exception or rejection in the app fails the test.
	page: async ({ page }, use) => {
		const pageErrors: Error[] = [];
		page.on("pageerror", (error) => pageErrors.push(error));
		await use(page);
		expect(pageErrors).toEqual([]);
	},
});
