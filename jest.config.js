// Packages with Flow types or worklets, which only Babel compiles.
const BABEL_PACKAGES = ["@?react-native", "@gorhom"];
// Other packages that publish only untranspiled or ES module code. esbuild is many times faster.
const ESBUILD_PACKAGES = [
	"@?expo",
	"@noble",
	"@react-navigation",
	"@rn-primitives",
	"@scure",
	"@shopify/flash-list",
	"@zip.js",
	"chrono-node",
	"image-meta",
	"lucide",
	"p-map",
	"react-freeze",
	"react-native-(screens|svg)/",
	"standard-navigation",
	"unpdf",
];

// A read of a global is slow in Jest's sandbox. Each module receives these as parameters instead.
const INJECTED_GLOBALS = [
	...["Array", "Error", "JSON", "Map", "Math", "Number", "Object", "Reflect", "Set", "String"],
	...["Symbol", "WeakMap", "Float32Array", "Int32Array", "Uint8Array", "Infinity"],
];

function createProject(platform) {
	return {
		displayName: platform,
		preset: `jest-expo/${platform}`,
		resolver: "<rootDir>/test/screens/support/resolveModule.js",
		sandboxInjectedGlobals: INJECTED_GLOBALS,
		roots: ["<rootDir>/test/screens"],
		testMatch: ["**/*.test.{ts,tsx}"],
		moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
		transform: {
			[`/node_modules/(${ESBUILD_PACKAGES.join("|")}).*\\.(m?js|tsx?)$`]: [
				"<rootDir>/test/screens/support/transformWithEsbuild.js",
				{ platform },
			],
			"\\.[jt]sx?$": "<rootDir>/test/screens/support/transformWithBabel.js",
		},
		transformIgnorePatterns: [
			`/node_modules/(?!${[...BABEL_PACKAGES, ...ESBUILD_PACKAGES].join("|")})`,
		],
	};
}

module.exports = {
	// In one process, the platforms share the results of Babel.
	maxWorkers: 1,
	testTimeout: 600_000,
	projects: ["ios", "android"].map(createProject),
};
