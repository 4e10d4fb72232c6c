import { availableParallelism } from "node:os";
import { defineConfig } from "@playwright/test";
import { getLaunchOptions } from "./test/support/chromium";

export default defineConfig({
	testDir: "test/browser",
	fullyParallel: true,
	// A worker waits for frames and timers for part of each test.
	workers: availableParallelism() + 1,
	// A loaded machine can be ten times slower. Only a failing test waits this long.
	timeout: 600_000,
	expect: { timeout: 90_000 },
	reporter: "list",
	use: {
		launchOptions: getLaunchOptions(),
		contextOptions: {
			viewport: { width: 390, height: 844 },
			reducedMotion: "reduce",
			hasTouch: true,
			locale: "en-GB",
		},
		actionTimeout: 90_000,
		screenshot: "only-on-failure",
	},
});
