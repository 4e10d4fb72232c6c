// Writes the licenses of the packages in the phone bundles, which the Licenses screen shows.
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { listBundledPackageDirectories } from "./nativeBundles";

// Most licenses differ only in their copyright line, so each paragraph is stored once.
const paragraphs: string[] = [];

function internParagraph(paragraph: string): number {
	if (!paragraphs.includes(paragraph)) paragraphs.push(paragraph);
	return paragraphs.indexOf(paragraph);
}

function readLicenseParagraphs(directory: string): string[] {
	return readdirSync(directory)
		.filter((fileName) => /^(licen[cs]e|notice)([._-]|$)/i.test(fileName))
		.flatMap((fileName) => readFileSync(path.join(directory, fileName), "utf8").split(/\n\s*\n/))
		.map((paragraph) => paragraph.replace(/\s+/g, " ").trim())
		.filter(Boolean);
}

const packagesByName = new Map<string, object>();
for (const directory of listBundledPackageDirectories().sort()) {
	const { name, license } = JSON.parse(readFileSync(path.join(directory, "package.json"), "utf8"));
	// The WTFPL requires no notice, and its text is profane.
	const notice = license.includes("WTFPL") ? [] : readLicenseParagraphs(directory);
	packagesByName.set(name, {
		name,
		license,
		paragraphIndexes: notice.map(internParagraph),
	});
}
const packages = [...packagesByName.keys()].sort().map((name) => packagesByName.get(name));
writeFileSync(
	"src/features/settings/licenses.json",
	`${JSON.stringify({ packages, paragraphs })}\n`,
);
