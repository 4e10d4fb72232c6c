import { createRequire } from "node:module";
import { expect, test } from "vitest";

const require = createRequire(import.meta.url);
const config = require("../../metro.config.js");
const { transform } = require(config.transformerPath);

function transformSource(source: string, platform: string) {
	return transform(config.transformer, config.projectRoot, "sample.ts", Buffer.from(source), {
		platform,
		type: "module",
		dev: false,
		customTransformOptions: { engine: "hermes" },
	});
}

test("both phones share the result for a module that names no platform", async () => {
	const source = "export const value = 1;";
	expect(await transformSource(source, "ios")).toBe(await transformSource(source, "android"));
});

test.each([
	"Platform.OS",
	'Platform.select({ android: "android", ios: "ios" })',
	"process.env.EXPO_OS",
])("each phone gets its own value of %s", async (expression) => {
	for (const platform of ["android", "ios"]) {
		const { output } = await transformSource(`report(${expression});`, platform);
		expect(output[0].data.code).toContain(`report("${platform}")`);
	}
});
