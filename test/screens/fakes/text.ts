// The native modules that read and copy text.
import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import sharp from "sharp";
import { createPhoneState, defineAsync, IS_IOS, parseFileUri } from "./phone";

export const textState = createPhoneState(() => ({
	/** The lines that the recognizer finds in any image. */
	printedLines: [] as string[],
	/** Words for which it finds no box. */
	unlocatedWords: [] as string[],
	clipboard: "",
}));

function describeLine(text: string, lineIndex: number, imageSize) {
	const characterWidth = imageSize.width / 50;
	const height = imageSize.height / (lineIndex === 0 ? 15 : 30);
	const y = (imageSize.height * (lineIndex + 1)) / 12;
	const getBox = (offset: number, length: number) => ({
		x: (offset + 2) * characterWidth,
		y,
		width: length * characterWidth,
		height,
	});
	const boundingBox = getBox(0, text.length);
	const missingBox = IS_IOS ? boundingBox : {};
	const elements = [...text.matchAll(/\S+/g)].map(({ 0: word, index }) => ({
		text: word,
		boundingBox: textState.unlocatedWords.includes(word) ? missingBox : getBox(index, word.length),
	}));
	return { text, boundingBox, elements };
}

export const ExpoMlkitOcr = {
	recognizeText: defineAsync(async (uri: string) => {
		const { orientation = 1, ...size } = await sharp(readFileSync(parseFileUri(uri))).metadata();
		assert.equal(orientation, 1, "On iOS, the boxes of a rotated image have the wrong scale");
		const lines = textState.printedLines.map((text, index) => describeLine(text, index, size));
		// Vision's result is always one block. ML Kit has one for each paragraph.
		const blocks = IS_IOS ? [{ lines }] : lines.map((line) => ({ lines: [line] }));
		return { text: textState.printedLines.join("\n"), blocks };
	}),
};

export const ExpoClipboard = {
	setStringAsync: defineAsync((text: string) => {
		assert.equal(typeof text, "string");
		textState.clipboard = text;
		return true;
	}),
};
