const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// Babel inlines these variables, but they are not part of Metro's cache key. A build would
// otherwise contain the addresses of an earlier one.
config.cacheVersion = JSON.stringify(
	Object.entries(process.env)
		.filter(([name]) => name.startsWith("EXPO_PUBLIC_"))
		.sort(),
);

// Expo's own module transform adds a getter for each export; Babel's makes smaller bytecode.
// Do not enable Expo's tree shaking: it removes modules that have side effects, such as the
// set-up of i18next and the inflate codec of zip.js.
config.transformer.getTransformOptions = async () => ({
	transform: { experimentalImportSupport: false, inlineRequires: false },
});

module.exports = config;
