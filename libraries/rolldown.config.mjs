// Metro bundles every module that a library's entry point imports. For two large libraries, this
// build keeps only the code that the app's imports need. `npm install` runs it. Expo's own tree
// shaking is no substitute: it removes modules with side effects, such as the set-up of i18next.
const output = { dir: "dist", sourcemap: "hidden" };

export default [
	{
		input: "pdf.ts",
		output: { ...output, format: "esm" },
		external: ["fflate", "tslib"],
		treeshake: {
			moduleSideEffects: false,
			// The unused result of `values(FontNames)` would keep the metrics of the standard fonts.
			manualPureFunctions: ["values"],
		},
	},
	{
		input: "sentry.ts",
		// It loads some of React Native's modules with `require`.
		output: { ...output, format: "cjs" },
		platform: "browser",
		external: [/^(react|react-native|promise)(\/|$)/],
	},
];
