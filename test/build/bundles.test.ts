import { describe, expect, test } from "vitest";
import licenses from "@/constants/licenses.json";
import {
	listBundledPackageDirectories,
	PLATFORMS,
	readNativeBundle,
} from "../../dev/scripts/nativeBundles";

const MAX_BYTECODE_BYTES = 7_000_000;

describe.each(PLATFORMS)("the %s bundle", (platform) => {
	const { bytecodeBytes, modules } = readNativeBundle(platform);
	const modulePaths = modules.map(({ path }) => path);

	test("contains the app and its native adapters", () => {
		expect(modulePaths).toEqual(
			expect.arrayContaining(["src/App.tsx", "src/device/core/fileSystem.ts"]),
		);
	});

	test("contains nothing from dev, test, bench or server", () => {
		expect(modulePaths.filter((path) => /^(dev|test|bench|server)\//.test(path))).toEqual([]);
	});

	test("is within the size budget", () => {
		expect(bytecodeBytes).toBeLessThanOrEqual(MAX_BYTECODE_BYTES);
	});
});

test("the Licenses screen lists every bundled package", () => {
	const bundledNames = listBundledPackageDirectories().map((directory) =>
		directory.split("node_modules/").at(-1),
	);
	expect(
		new Set(licenses.packages.map(({ name }) => name)),
		"Run npm run generate:licenses",
	).toEqual(new Set(bundledNames));
});
