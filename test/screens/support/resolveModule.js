const path = require("node:path");
const resolveWithPreset = require("@react-native/jest-preset/jest/resolver");

// Metro prefers a package's `react-native` entry. Its `main` entry has no compilable worklets.
function preferReactNativeEntry(packageJson) {
	const entry = packageJson["react-native"];
	return typeof entry === "string" ? { ...packageJson, main: entry } : packageJson;
}

// Jest cannot resolve chrono-node's export patterns. This is the file that Metro bundles.
function expandChronoLocale(request) {
	return request.replace(/^chrono-node\/(\w+)$/, (_match, locale) =>
		path.join(require.resolve("chrono-node"), "../../esm/locales", locale, "index.js"),
	);
}

module.exports = (request, options) =>
	resolveWithPreset(expandChronoLocale(request), {
		...options,
		packageFilter: preferReactNativeEntry,
		// zip.js exports its core only as an ES module.
		conditions: request.startsWith("@zip.js/") ? ["import"] : options.conditions,
	});
