/**
 * Hermes cannot compile an `import()` whose specifier is computed at run time. This plugin turns it
 * into a `require()`, which Metro compiles to a call that throws (`dynamicDepsInPackages`).
 */
function convertComputedImports({ types }) {
	return {
		visitor: {
			Import(path) {
				if (types.isStringLiteral(path.parent.arguments[0])) return;
				path.replaceWith(types.identifier("require"));
			},
		},
	};
}

module.exports = {
	presets: ["babel-preset-expo"],
	overrides: [
		{
			// zip.js has one such call, for codecs that are registered by URI. The app registers none.
			test: (filename) => Boolean(filename?.includes("@zip.js")),
			plugins: [convertComputedImports],
		},
	],
};
