// Compiles with SWC, which is many times faster than Babel.
const babel = require("@babel/core");
const swc = require("@swc/core");

// These hooks read the closure that the Babel plugin of react-native-worklets attaches to a callback.
const WORKLET_HOOK_PATTERN = /\buse(Animated(Props|Reaction|ScrollHandler|Style)|DerivedValue)\b/;

function needsBabel(source, filename) {
	return WORKLET_HOOK_PATTERN.test(source) && !filename.includes("react-native-reanimated");
}

function getParserOptions(filename) {
	if (/\.tsx?$/.test(filename)) return { syntax: "typescript", tsx: filename.endsWith(".tsx") };
	// React Native and its libraries have Flow types, with or without a pragma.
	if (/node_modules[\\/]@?react-native/.test(filename))
		return { syntax: "flow", all: true, jsx: true, components: true, enums: true };
	return { syntax: "ecmascript", jsx: true };
}

function transformWithSwc(source, filename, platform) {
	const isProjectFile = !filename.includes("node_modules");
	return swc.transformSync(source, {
		filename,
		swcrc: false,
		isModule: "unknown",
		inputSourceMap: false,
		sourceMaps: isProjectFile,
		module: { type: "commonjs" },
		jsc: {
			target: "es2022",
			parser: getParserOptions(filename),
			transform: {
				react: { runtime: "automatic" },
				reactCompiler: isProjectFile,
				// As in Babel's preset, a field without a value does not hide that of a native base class.
				useDefineForClassFields: false,
				optimizer: { simplify: false, globals: { envs: { EXPO_OS: JSON.stringify(platform) } } },
				// Hoists the calls of `jest.mock`.
				hidden: { jest: true },
			},
		},
	});
}

function transformWithBabel(source, filename) {
	const caller = { name: "metro", bundler: "jest", engine: "hermes", supportsReactCompiler: true };
	return babel.transformSync(source, { filename, caller, sourceMaps: true });
}

const resultsByInput = new Map();

module.exports = {
	process(source, filename, { transformerConfig: { platform } }) {
		const transform = needsBabel(source, filename) ? transformWithBabel : transformWithSwc;
		const input = JSON.stringify([filename, source, source.includes("EXPO_OS") && platform]);
		if (!resultsByInput.has(input))
			resultsByInput.set(input, transform(source, filename, platform));
		return resultsByInput.get(input);
	},
};
