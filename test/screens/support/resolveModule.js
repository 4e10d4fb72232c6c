const resolveWithPreset = require("@react-native/jest-preset/jest/resolver");

// Metro prefers a package's `react-native` entry. Its `main` entry has no compilable worklets.
function preferReactNativeEntry(packageJson) {
	const entry = packageJson["react-native"];
	return typeof entry === "string" ? { ...packageJson, main: entry } : packageJson;
}

module.exports = (request, options) =>
	resolveWithPreset(request, {
		...options,
		packageFilter: preferReactNativeEntry,
		// zip.js exports its core only as an ES module.
		conditions: request.startsWith("@zip.js/") ? ["import"] : options.conditions,
	});
