import { defineConfig } from "@playwright/test";
import { getLaunchOptions } from "./test/support/chromium";

export default defineConfig({
	testDir: "test/browser",
	fullyParallel: true,
	workers: "100%",
	timeout: 120_000,
	expect: { timeout: 20_000 },
	reporter: "list",
	use: {
		launchOptions: getLaunchOptions(),
		contextOptions: {
			viewport: { width: 390, height: 844 },
			reducedMotion: "reduce",
			hasTouch: true,
			locale: "en-GB",
		},
		actionTimeout: 20_000,
		screenshot: "only-on-failure",
	},
});
