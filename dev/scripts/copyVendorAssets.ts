// Copies the files that the browser stand-ins fetch at run time into the served directory.
import { cpSync } from "node:fs";
import path from "node:path";

const VENDOR_DIRECTORY = path.join(__dirname, "../public/vendor");
const MODULES_DIRECTORY = path.join(__dirname, "../../node_modules");

/** Paths in node_modules. Each is served at `/vendor/<path>`. */
const ASSET_PATHS = ["canvaskit-wasm/bin/full/canvaskit.wasm"];

for (const assetPath of ASSET_PATHS) {
	cpSync(path.join(MODULES_DIRECTORY, assetPath), path.join(VENDOR_DIRECTORY, assetPath), {
		recursive: true,
	});
}
