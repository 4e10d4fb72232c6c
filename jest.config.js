// Packages that publish only untranspiled or ES module code.
const TRANSFORMED_PACKAGES = [
	"@?react-native",
	"@?expo",
	"@react-navigation",
	"@shopify/flash-list",
	"@gorhom",
	"@rn-primitives",
	"@noble",
	"@scure",
	"image-meta",
	"chrono-node",
	"lucide",
	"p-map",
	"react-freeze",
	"standard-navigation",
	"unpdf",
];

function createProject(platform) {
	const babelOptions = {
		caller: { name: "metro", bundler: "jest", platform, supportsReactCompiler: true },
		// Jest's CommonJS runtime has no `import()`.
		plugins: ["@babel/plugin-transform-dynamic-import"],
	};
	return {
		displayName: platform,
		preset: `jest-expo/${platform}`,
		resolver: "<rootDir>/test/screens/support/resolveModule.js",
		roots: ["<rootDir>/test/screens"],
		testMatch: ["**/*.test.{ts,tsx}"],
		moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
		transform: {
			// Babel needs minutes for this one file.
			"/unpdf/dist/pdfjs\\.mjs$": "<rootDir>/test/screens/support/transformWithEsbuild.js",
			"\\.[jt]sx?$": ["babel-jest", babelOptions],
			"\\.mjs$": ["babel-jest", babelOptions],
		},
		transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`],
	};
}

module.exports = {
	// One for each platform. The default is a single worker on two cores.
	maxWorkers: 2,
	testTimeout: 120_000,
	projects: ["ios", "android"].map(createProject),
};
