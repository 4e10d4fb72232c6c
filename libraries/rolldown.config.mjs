// Metro bundles every module that a library's entry point imports. For two large libraries, this
// build keeps only the code that the app's imports need. `npm install` runs it.
const output = { dir: "dist", format: "cjs", sourcemap: "hidden" };

export default [
	{
		input: "pdf.ts",
		output,
		external: ["fflate", "tslib"],
		treeshake: {
			moduleSideEffects: false,
			// The unused result of `values(FontNames)` would keep the metrics of the standard fonts.
			manualPureFunctions: ["values"],
		},
	},
	{
		input: "sentry.ts",
		output,
		platform: "browser",
		external: [/^(react|react-native|promise)(\/|$)/],
	},
];
