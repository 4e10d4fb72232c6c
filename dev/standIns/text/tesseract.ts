// Shared by the browser stand-in and the Node device.
import { createWorker, type ImageLike, OEM, type Worker, type WorkerOptions } from "tesseract.js";
import type { TextRun } from "@/device/text/types";

export const LANGUAGES = ["eng", "fra"];

/** Tesseract downloads each of its files that `localPaths` does not locate. */
export function startTesseract(localPaths: Partial<WorkerOptions>): Promise<Worker> {
	return createWorker(LANGUAGES, OEM.LSTM_ONLY, {
		...localPaths,
		cacheMethod: "none",
		// Without a handler, the error of a rejected job is also thrown as an uncaught one.
		errorHandler: () => undefined,
	});
}

export async function recognizeImage(worker: Worker, image: ImageLike): Promise<TextRun[][]> {
	const { data } = await worker.recognize(image, {}, { text: false, blocks: true });
	return (data.blocks ?? [])
		.flatMap((block) => block.paragraphs)
		.flatMap((paragraph) => paragraph.lines)
		.map((line) =>
			line.words.map(({ text, bbox: { x0, y0, x1, y1 } }) => ({
				text,
				x: x0,
				y: y0,
				width: x1 - x0,
				height: y1 - y0,
			})),
		);
}
