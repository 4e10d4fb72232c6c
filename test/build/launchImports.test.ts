import { build } from "esbuild";
import { expect, test } from "vitest";

/** Returns the modules and packages that the entry point reaches without `import()`. */
async function listStaticImports() {
	const { metafile } = await build({
		entryPoints: ["index.ts"],
		bundle: true,
		packages: "external",
		external: ["*.zip"],
		format: "esm",
		metafile: true,
		write: false,
	});
	const paths = new Set(["index.ts"]);
	for (const path of paths) {
		for (const dependency of metafile.inputs[path]?.imports ?? []) {
			if (dependency.kind === "import-statement") paths.add(dependency.path);
		}
	}
	return [...paths];
}

test("a launch evaluates no PDF, zip or recognition library", async () => {
	const paths = await listStaticImports();
	expect(paths).toContain("src/services/createServices.ts");
	expect(
		paths.filter((path) =>
			/^(leafkeep-libraries|@cantoo|unpdf|@zip\.js|fflate|expo-mlkit-ocr|chrono-node)/.test(path),
		),
	).toEqual([]);
});
