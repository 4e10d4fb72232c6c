import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";

export const PLATFORMS = ["android", "ios"] as const;
const ROOT_DIRECTORY = path.join(__dirname, "../..");
const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/((?:@[^/]+\/)?[^/]+)/;

interface BundledModule {
	/** Relative to the project root. */
	path: string;
	source: string;
}

interface NativeBundle {
	bytecodeBytes: number;
	modules: BundledModule[];
}

/** Replaces each file that the `libraries` workspace built with the modules that it contains. */
function listModules(bundlePath: string): BundledModule[] {
	const sourceMap: { sources: string[]; sourcesContent: (string | null)[] } = JSON.parse(
		readFileSync(path.resolve(ROOT_DIRECTORY, `${bundlePath}.map`), "utf8"),
	);
	return sourceMap.sources.flatMap((sourcePath, index) => {
		const modulePath = sourcePath.replace(/^(\/|\.\.\/)+/, "");
		if (modulePath.startsWith("libraries/dist/")) return listModules(modulePath);
		return { path: modulePath, source: sourceMap.sourcesContent[index] ?? "" };
	});
}

/** Reads the output of `npm run build:native`. */
export function readNativeBundle(platform: (typeof PLATFORMS)[number]): NativeBundle {
	const directory = path.join(ROOT_DIRECTORY, "dist/_expo/static/js", platform);
	const [fileName] = readdirSync(directory).filter((name) => name.endsWith(".hbc"));
	const bytecodePath = path.join(directory, fileName);
	return { bytecodeBytes: statSync(bytecodePath).size, modules: listModules(bytecodePath) };
}

/** Returns the directory of each package in the phone bundles, relative to the project root. */
export function listBundledPackageDirectories(): string[] {
	const modules = PLATFORMS.flatMap((platform) => readNativeBundle(platform).modules);
	const directories = modules.flatMap(
		(module) => module.path.match(PACKAGE_DIRECTORY_PATTERN)?.[0] ?? [],
	);
	return [...new Set(directories)];
}

/** Returns undefined for a path outside node_modules. */
export function getPackageName(modulePath: string): string | undefined {
	return modulePath.match(PACKAGE_DIRECTORY_PATTERN)?.[1];
}
