import { defineConfig } from "@playwright/test";
import baseConfig from "../../playwright.config";

// Decoding a large HEIC photo in JavaScript takes far longer than any step of the other tests.
export default defineConfig(baseConfig, {
	testDir: ".",
	timeout: 300_000,
	use: { actionTimeout: 120_000 },
});
