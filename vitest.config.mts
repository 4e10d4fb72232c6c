import { readdirSync, readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

const NODE_TEST_PATHS = ["test/services", "test/server"].flatMap((directory) =>
	readdirSync(directory, { recursive: true, encoding: "utf8" })
		.filter((name) => name.endsWith(".test.ts"))
		.map((name) => `${directory}/${name.replaceAll("\\", "/")}`),
);
const MOCKING_TEST_PATHS = NODE_TEST_PATHS.filter((path) =>
	readFileSync(path, "utf8").includes("vi.mock("),
);

export default defineConfig({
	resolve: { alias: { "@": fileURLToPath(new URL("src", import.meta.url)) } },
	test: {
		// The default leaves one core unused, which is half of a two-core machine.
		maxWorkers: "100%",
		testTimeout: 600_000,
		hookTimeout: 600_000,
		expect: { poll: { timeout: 90_000 } },
		restoreMocks: true,
		projects: [
			// A worker loads the services and CanvasKit once, except for a file that mocks a module.
			{ name: "node", include: NODE_TEST_PATHS, exclude: MOCKING_TEST_PATHS, isolate: false },
			{ name: "node-isolated", include: MOCKING_TEST_PATHS },
			{ name: "build", include: ["test/build/*.test.ts"] },
		].map((test) => ({ extends: true, test })),
	},
});
