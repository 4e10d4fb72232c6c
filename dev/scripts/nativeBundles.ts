import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";

export const PLATFORMS = ["android", "ios"] as const;
const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/((?:@[^/]+\/)?[^/]+)/;
/** This build output contains only code of @cantoo/pdf-lib. */
const PDF_CORE_PATH = "pdf-core/dist/index.js";

interface NativeBundle {
	bytecodeBytes: number;
	/** Each bundled module, with its path relative to the project root. */
	modules: { path: string; source: string }[];
}

/** Reads the output of `npm run build:native`. */
export function readNativeBundle(platform: (typeof PLATFORMS)[number]): NativeBundle {
	const directory = path.join(__dirname, "../../dist/_expo/static/js", platform);
	const [fileName] = readdirSync(directory).filter((name) => name.endsWith(".hbc"));
	const bytecodePath = path.join(directory, fileName);
	const sourceMap: { sources: string[]; sourcesContent: (string | null)[] } = JSON.parse(
		readFileSync(`${bytecodePath}.map`, "utf8"),
	);
	return {
		bytecodeBytes: statSync(bytecodePath).size,
		modules: sourceMap.sources.map((sourcePath, index) => ({
			path: sourcePath.replace(/^\//, ""),
			source: sourceMap.sourcesContent[index] ?? "",
		})),
	};
}

function matchPackageDirectory(modulePath: string): RegExpMatchArray | null {
	const sourcePath = modulePath.endsWith(PDF_CORE_PATH)
		? "node_modules/@cantoo/pdf-lib"
		: modulePath;
	return sourcePath.match(PACKAGE_DIRECTORY_PATTERN);
}

/** Returns the directory of each package in the phone bundles, relative to the project root. */
export function listBundledPackageDirectories(): string[] {
	const modules = PLATFORMS.flatMap((platform) => readNativeBundle(platform).modules);
	const directories = modules.flatMap((module) => matchPackageDirectory(module.path)?.[0] ?? []);
	return [...new Set(directories)];
}

/** Returns undefined for a path outside node_modules. */
export function getPackageName(modulePath: string): string | undefined {
	return matchPackageDirectory(modulePath)?.[1];
}
