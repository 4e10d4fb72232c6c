// Metro transforms each module once for each platform. In a build for both phones, this transformer
// returns the result of the first platform to the second, unless the two could differ.
const { getDefaultConfig } = require("expo/metro-config");

const expoTransformer = require(getDefaultConfig(__dirname).transformerPath);

// Babel inlines the platform for `Platform.OS`, `Platform.select` and `process.env.EXPO_OS`.
const PLATFORM_REFERENCE_PATTERN = /\b(Platform|EXPO_OS)\b/;

const resultsByInput = new Map();

function transform(config, projectRoot, filePath, data, options) {
	const { platform, ...sharedOptions } = options;
	const source = data.toString();
	const runTransform = () =>
		expoTransformer.transform(config, projectRoot, filePath, data, options);
	const isShareable =
		!options.dev &&
		options.type === "module" &&
		["android", "ios"].includes(platform) &&
		!PLATFORM_REFERENCE_PATTERN.test(source);
	if (!isShareable) return runTransform();

	const input = JSON.stringify([filePath, sharedOptions, source]);
	if (!resultsByInput.has(input)) resultsByInput.set(input, runTransform());
	return resultsByInput.get(input);
}

module.exports = { ...expoTransformer, transform };
