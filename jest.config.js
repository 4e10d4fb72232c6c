// Packages that publish only untranspiled or ES module code.
const TRANSFORMED_PACKAGES = [
	"@?react-native",
	"@?expo",
	"@react-navigation",
	"@shopify",
	"@gorhom",
	"@rn-primitives",
	"@sentry",
	"@noble",
	"@zip.js",
	"lucide",
	"p-map",
];

module.exports = {
	testTimeout: 120_000,
	projects: ["ios", "android"].map((platform) => ({
		displayName: platform,
		preset: `jest-expo/${platform}`,
		testMatch: ["<rootDir>/test/screens/**/*.test.{ts,tsx}"],
		moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
		transform: { "\\.mjs$": "babel-jest" },
		transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`],
	})),
};
