const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
config.transformerPath = require.resolve("./metro.transformer.js");

// Babel inlines these variables, but they are not part of Metro's cache key. A build would
// otherwise contain the addresses of an earlier one.
config.cacheVersion = JSON.stringify(
	Object.entries(process.env)
		.filter(([name]) => name.startsWith("EXPO_PUBLIC_"))
		.sort(),
);

module.exports = config;
