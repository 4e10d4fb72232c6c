const { transformSync } = require("esbuild");

module.exports = {
	process: (source, filePath, { transformerConfig: { platform } }) =>
		transformSync(source, {
			loader: filePath.match(/\.(tsx?)$/)?.[1] ?? "jsx",
			jsx: "automatic",
			format: "cjs",
			define: { "process.env.EXPO_OS": JSON.stringify(platform) },
			supported: { "dynamic-import": false },
			// As in Babel's preset, a field without a value does not hide that of a native base class.
			tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
			logLevel: "error",
		}),
};
