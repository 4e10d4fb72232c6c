import type { TextLine as NativeLine } from "expo-mlkit-ocr";
import { getFileUri } from "../core/paths";
import type { TextRun } from "./types";

function getRuns(line: NativeLine): TextRun[] {
	// Vision gives a word that it cannot locate the box of its line, and ML Kit an empty object.
	const hasWordBoxes = line.elements.every(
		({ boundingBox }) => boundingBox.width < line.boundingBox.width,
	);
	return (hasWordBoxes ? line.elements : [line]).map(({ text, boundingBox }) => {
		const { x = 0, y = 0, width = 0, height = 0 } = boundingBox;
		return { text, x, y, width, height };
	});
}

export async function recognizeText(path: string): Promise<TextRun[][]> {
	const recognizer = await import("expo-mlkit-ocr");
	const { blocks } = await recognizer.recognizeText(getFileUri(path));
	return blocks.flatMap((block) => block.lines).map(getRuns);
}
