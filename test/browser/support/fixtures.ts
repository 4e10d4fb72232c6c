import { test as base, expect } from "@playwright/test";
import { startWebServer } from "../../support/webServer";

export { expect };

export const test = base.extend<object, { appUrl: string }>({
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
