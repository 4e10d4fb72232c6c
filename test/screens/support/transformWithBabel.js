const { createTransformer } = require("babel-jest");

// The caller names no platform, so each result is valid for both.
const babelTransformer = createTransformer({
	caller: { name: "metro", bundler: "jest", engine: "hermes", supportsReactCompiler: true },
	// Jest's CommonJS runtime has no `import()`.
	plugins: ["@babel/plugin-transform-dynamic-import"],
});
const resultsByInput = new Map();

module.exports = {
	getCacheKey: babelTransformer.getCacheKey,
	process(source, filePath, options) {
		const input = filePath + source;
		const result = resultsByInput.get(input) ?? babelTransformer.process(source, filePath, options);
		resultsByInput.set(input, result);
		return result;
	},
};
