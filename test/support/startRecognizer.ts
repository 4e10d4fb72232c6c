import { rmSync } from "node:fs";
import path from "node:path";
import { copyLanguageData } from "../../dev/scripts/copyLanguageData";
import { recognizeImage, startTesseract } from "../../dev/standIns/text/tesseract";
import { createTemporaryDirectory } from "./temporaryDirectory";

/** Starts Tesseract as the `recognizeText` of the Node device in `rootDirectory`. */
export async function startRecognizer(rootDirectory: string) {
	const langPath = createTemporaryDirectory();
	copyLanguageData(langPath);
	const worker = await startTesseract({ langPath });
	rmSync(langPath, { recursive: true });
	return {
		recognizeText: (filePath: string) => recognizeImage(worker, path.join(rootDirectory, filePath)),
		stop: async () => void (await worker.terminate()),
	};
}
