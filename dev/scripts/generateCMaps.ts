// Packs the character maps that pdf.js needs for Chinese, Japanese and Korean text into one asset.
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { zipSync } from "fflate";

const SOURCE_DIRECTORY = "node_modules/pdfjs-dist/cmaps";
// The PDF standard does not predefine these, so a file that uses one embeds it.
const OMITTED_PATTERN = /UTF8|UTF32|2004/;

const entries = readdirSync(SOURCE_DIRECTORY)
	.filter((name) => !OMITTED_PATTERN.test(name))
	.map((name) => [name, readFileSync(`${SOURCE_DIRECTORY}/${name}`)]);
writeFileSync("assets/cmaps.zip", zipSync(Object.fromEntries(entries), { mtime: "2000-01-01" }));
