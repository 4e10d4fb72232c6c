const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
config.watchFolders.push(path.resolve(__dirname, ".."));
// expo-sqlite loads its WebAssembly build as an asset.
config.resolver.assetExts.push("wasm");

module.exports = config;
