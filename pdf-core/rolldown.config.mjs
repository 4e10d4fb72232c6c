// @cantoo/pdf-lib has a single entry point, and Metro bundles every module that an entry point
// imports. This build keeps only the modules that the exports of index.ts need.
export default {
	input: "index.ts",
	output: { file: "dist/index.js", format: "cjs" },
	// Metro bundles these, so that the app has one copy of each.
	external: ["fflate", "tslib"],
	treeshake: {
		moduleSideEffects: false,
		// The unused result of `values(FontNames)` would keep the metrics of the standard fonts.
		manualPureFunctions: ["values"],
	},
};
