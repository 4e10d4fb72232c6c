// Packages that publish only untranspiled or ES module code.
const TRANSFORMED_PACKAGES = [
	"@?expo",
	"@?react-native",
	"@gorhom",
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
	"standard-navigation",
	"unpdf",
];

// A read of a global is slow in Jest's sandbox. Each module receives these as parameters instead.
const INJECTED_GLOBALS = [
	...["Array", "Error", "JSON", "Map", "Math", "Number", "Object", "Reflect", "Set", "String"],
	...["WeakMap", "Float32Array", "Int32Array", "Uint8Array", "Infinity"],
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
			"\\.m?[jt]sx?$": ["<rootDir>/test/screens/support/transformModule.js", { platform }],
		},
		transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`],
	};
}

module.exports = {
	// In one process, the platforms share the compiled modules.
	maxWorkers: 1,
	testTimeout: 600_000,
	projects: ["ios", "android"].map(createProject),
};
