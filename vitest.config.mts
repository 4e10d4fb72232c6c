import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

export default defineConfig({
	resolve: { alias: { "@": fileURLToPath(new URL("src", import.meta.url)) } },
	test: {
		// The default leaves one core unused, which is half of a two-core machine.
		maxWorkers: "100%",
		testTimeout: 60_000,
		hookTimeout: 60_000,
		projects: ["services", "server", "build"].map((name) => ({
			extends: true,
			test: { name, include: [`test/${name}/**/*.test.ts`] },
		})),
	},
});
