import { expect, test } from "vitest";
import { getPackageName, PLATFORMS, readNativeBundle } from "../../dev/scripts/nativeBundles";
import { PARTIAL_GLOBALS } from "../support/phoneRuntime";
import { findMissingFeatures } from "./support/findMissingFeatures";

/** These define the runtime, or contain only browser integrations that the app does not enable. */
const SKIPPED_PACKAGE_PATTERN = /^(react-native$|@react-native\/|metro-runtime|@sentry-internal\/)/;

/** Each use was read in the library's source. */
const REVIEWED_FEATURES = {
	// Guarded by a test other than `typeof`, or by `try`.
	"@sentry/core": "DOMError ErrorEvent",
	"core-js": "ActiveXObject Bun Deno",
	"react-native-mmkv": "FinalizationRegistry",
	"whatwg-url-minimum": "Symbol.dispose",
	// Installed by the library itself.
	"@react-navigation/native": "REACT_NAVIGATION_DEVTOOLS",
	"magic-bytes.js": ".toHex",
	"react-native-gesture-handler": "_WORKLET",
	// In code for the web, or in functions that the app does not call.
	"@react-navigation/elements": "ResizeObserver",
	"@sentry/browser": "addEventListener indexedDB",
	// Its native module installs `SkiaApi` and `SkiaViewApi`.
	"@shopify/react-native-skia": `HTMLCanvasElement HTMLImageElement HTMLVideoElement ImageBitmap
		OffscreenCanvas SVGImageElement SkiaApi SkiaViewApi Symbol.dispose`,
	"@zip.js/zip.js": "Symbol.asyncDispose Worker crypto location",
	expo: "Worker document",
	"expo-asset": "Image",
	fflate: "Worker postMessage",
	i18next: "Intl.ListFormat Intl.Locale Intl.RelativeTimeFormat",
	"react-native-reanimated": "MutationObserver document getComputedStyle jest location",
	tslib: "Symbol.asyncDispose Symbol.dispose",
	// By line: installed by itself, installed by openPdfText.ts, guarded by `try`, and in the code
	// that draws or edits pages.
	unpdf: `.getOrInsert .getOrInsertComputed DOMMatrix FinalizationRegistry Promise.try Promise.withResolvers
		Iterator Iterator.filter Iterator.find Iterator.some
		DecompressionStream
		.intersection .transferToFixedLength FontFace GPUBufferUsage ImageBitmap ImageData Path2D
			WebAssembly createImageBitmap crypto getComputedStyle`,
};

const modulesByPath = new Map(
	PLATFORMS.flatMap((platform) => readNativeBundle(platform).modules)
		.filter(({ path }) => /\.[cm]?[jt]sx?$/.test(path))
		.map((module) => [module.path, { ...module, packageName: getPackageName(module.path) }]),
);
const modules = [...modulesByPath.values()];

test.each([
	["Buffer.from(text)", ["Buffer"]],
	["new Intl.Segmenter()", ["Intl.Segmenter"]],
	["[text].toSorted()", [".toSorted"]],
	["new Map().keys().map(String)", ["Iterator.map"]],
	["typeof crypto === 'object' && crypto.subtle", []],
	["const bytes: Buffer = text", []],
])("the missing features of `%s` are %j", (statement, expectedFeatures) => {
	const source = `let text; export function run() { ${statement}; }`;
	expect(findMissingFeatures({ path: "sample.ts", source })).toEqual(expectedFeatures);
});

test("the app's code uses nothing that a phone lacks", () => {
	const uses = modules
		.filter(({ packageName }) => !packageName)
		.flatMap((module) => findMissingFeatures(module).map((name) => `${module.path}: ${name}`));
	// It replaces a global that Expo defines.
	expect(uses).toEqual(["src/device/text/patchStructuredClone.ts: globalThis"]);
});

test("no translation uses an i18next format that needs a missing Intl class", () => {
	const paths = modules
		.filter(({ path }) => path.startsWith("src/i18n/"))
		.filter(({ source }) => /\{\{\w+,\s*(list|relativetime)/i.test(source))
		.map(({ path }) => path);
	expect(paths).toEqual([]);
});

test("the libraries refer only to missing features that were reviewed", () => {
	const uses = modules
		.filter(({ packageName }) => packageName && !SKIPPED_PACKAGE_PATTERN.test(packageName))
		.flatMap((module) => {
			const reviewedNames = REVIEWED_FEATURES[module.packageName]?.split(/\s+/) ?? [];
			return findMissingFeatures(module)
				.filter((name) => !PARTIAL_GLOBALS.has(name) && !reviewedNames.includes(name))
				.map((name) => `${module.path}: ${name}`);
		});
	expect(uses).toEqual([]);
});
