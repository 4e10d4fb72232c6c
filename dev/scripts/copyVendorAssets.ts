// Copies the files that the browser stand-ins fetch at run time into the served directory.
import { cpSync } from "node:fs";
import path from "node:path";
import { copyLanguageData } from "./copyLanguageData";

const VENDOR_DIRECTORY = path.join(__dirname, "../public/vendor");
const MODULES_DIRECTORY = path.join(__dirname, "../../node_modules");

/** Paths in node_modules. Each is served at `/vendor/<path>`. */
const ASSET_PATHS = [
	"@sqlite.org/sqlite-wasm/dist/index.mjs",
	"@sqlite.org/sqlite-wasm/dist/sqlite3.wasm",
	"canvaskit-wasm/bin/full/canvaskit.wasm",
	"heic-to/dist/heic-to.js",
	"pdfjs-dist/legacy/build/pdf.min.mjs",
	"pdfjs-dist/legacy/build/pdf.worker.min.mjs",
	"pdfjs-dist/cmaps",
	"pdfjs-dist/iccs",
	"pdfjs-dist/standard_fonts",
	"pdfjs-dist/wasm",
	"tesseract.js/dist/worker.min.js",
	"tesseract.js-core/tesseract-core-simd-lstm.wasm.js",
];

for (const assetPath of ASSET_PATHS) {
	cpSync(path.join(MODULES_DIRECTORY, assetPath), path.join(VENDOR_DIRECTORY, assetPath), {
		recursive: true,
	});
}
copyLanguageData(path.join(VENDOR_DIRECTORY, "tessdata"));
