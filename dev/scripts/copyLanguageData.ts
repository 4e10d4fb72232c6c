import { cpSync } from "node:fs";
import path from "node:path";
import { LANGUAGES } from "../standIns/text/tesseract";

const DATA_PACKAGES_DIRECTORY = path.join(__dirname, "../../node_modules/@tesseract.js-data");

/** Tesseract reads all languages from one directory, whereas npm has a package for each. */
export function copyLanguageData(outputDirectory: string): void {
	for (const language of LANGUAGES) {
		const fileName = `${language}.traineddata.gz`;
		cpSync(
			path.join(DATA_PACKAGES_DIRECTORY, language, "4.0.0_best_int", fileName),
			path.join(outputDirectory, fileName),
		);
	}
}
