import { execFileSync } from "node:child_process";
import { describe, expect, test } from "vitest";
import licenses from "@/features/settings/licenses.json";
import {
	getPackageName,
	listBundledPackageDirectories,
	PLATFORMS,
	readNativeBundle,
} from "../../dev/scripts/nativeBundles";

// For a build with crash reports, whose SDK is the largest optional part.
const MAX_BYTECODE_BYTES = 10_500_000;

describe.each(PLATFORMS)("the %s bundle", (platform) => {
	const { bytecodeBytes, modules } = readNativeBundle(platform);
	const modulePaths = modules.map(({ path }) => path);

	test("contains the app and its native adapters", () => {
		expect(modulePaths).toEqual(
			expect.arrayContaining(["src/App.tsx", "src/device/core/fileSystem.ts"]),
		);
	});

	test("contains the crash report SDK", () => {
		expect(modulePaths.map(getPackageName)).toContain("@sentry/react-native");
	});

	test("contains the inflate codec that zip.js registers by a side effect", () => {
		expect(modulePaths).toContain("node_modules/@zip.js/zip.js/lib/zip-module-native.js");
	});

	test("contains nothing from dev, test, bench or server", () => {
		expect(modulePaths.filter((path) => /^(dev|test|bench|server)\//.test(path))).toEqual([]);
	});

	test("is within the size budget", () => {
		expect(bytecodeBytes).toBeLessThanOrEqual(MAX_BYTECODE_BYTES);
	});
});

test("the Licenses screen lists every bundled package", () => {
	const bundledNames = listBundledPackageDirectories().map(getPackageName);
	expect(
		new Set(licenses.packages.map(({ name }) => name)),
		"Run npm run generate:licenses",
	).toEqual(new Set([...bundledNames, "cmap-resources"]));
});

test("every entry of the Licenses screen has a text", () => {
	expect(licenses.packages.filter(({ paragraphIndexes }) => paragraphIndexes.length === 0)).toEqual(
		[],
	);
});

test.each(["EXPO_PUBLIC_BACKUP_SERVER_URL", "EXPO_PUBLIC_SENTRY_DSN"])(
	"builds that differ in %s do not share a Metro cache",
	(name) => {
		const readCacheVersion = (value: string) =>
			execFileSync("node", ["--print", "require('./metro.config.js').cacheVersion"], {
				env: { ...process.env, [name]: value },
				encoding: "utf8",
			});
		expect(readCacheVersion("http://127.0.0.1:9")).not.toBe(readCacheVersion(""));
	},
);
