import { defineConfig } from "@playwright/test";
import { getLaunchOptions } from "./test/support/chromium";

export default defineConfig({
	testDir: "test/browser",
	fullyParallel: true,
	workers: 2,
	retries: process.env.CI ? 1 : 0,
	timeout: 120_000,
	expect: { timeout: 20_000 },
	reporter: "list",
	use: {
		launchOptions: getLaunchOptions(),
		viewport: { width: 390, height: 844 },
		hasTouch: true,
		locale: "en-GB",
		actionTimeout: 20_000,
		screenshot: "only-on-failure",
	},
});
