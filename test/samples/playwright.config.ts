import { defineConfig } from "@playwright/test";
import baseConfig from "../../playwright.config";

export default defineConfig(baseConfig, {
	testDir: ".",
	use: {
		// Decoding a large HEIC photo in JavaScript takes longer than any step of the other tests.
		actionTimeout: 300_000,
		// As on a phone. At 1, thin lines alias too much for a comparison of pixels.
		contextOptions: { ...baseConfig.use.contextOptions, deviceScaleFactor: 3 },
	},
});
