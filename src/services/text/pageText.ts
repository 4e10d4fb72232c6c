import { base64 } from "@scure/base";
import type { TextLine } from "@/device/text/types";
import type { PageText } from "./types";

const BOX_SCALE = 0xffff;
const VALUES_PER_BOX = 4;
const BYTES_PER_BOX = VALUES_PER_BOX * Uint16Array.BYTES_PER_ELEMENT;

export function splitWords(text: string): string[] {
	return text === "" ? [] : text.split(/[ \n]/);
}

export function joinWords(line: TextLine): string {
	return line.map((word) => word.text).join(" ");
}

/** No line may be empty, and no word may contain white space. */
export function encodePageText(lines: TextLine[]): PageText {
	const fractions = lines.flat().flatMap(({ x, y, width, height }) => [x, y, width, height]);
	const values = Uint16Array.from(fractions, (fraction) => Math.round(fraction * BOX_SCALE));
	return {
		text: lines.map(joinWords).join("\n"),
		boxes: base64.encode(new Uint8Array(values.buffer)),
	};
}

export function decodePageText({ text, boxes }: PageText): TextLine[] {
	if (text === "") return [];
	const values = new Uint16Array(base64.decode(boxes).slice().buffer);
	let offset = 0;
	const readFraction = (): number => values[offset++] / BOX_SCALE;
	return text.split("\n").map((line) =>
		line.split(" ").map((word) => ({
			text: word,
			x: readFraction(),
			y: readFraction(),
			width: readFraction(),
			height: readFraction(),
		})),
	);
}

export function hasBoxForEachWord({ text, boxes }: PageText): boolean {
	const byteCount = Math.floor((boxes.replace(/=/g, "").length * 3) / 4);
	return boxes.length % 4 === 0 && byteCount === splitWords(text).length * BYTES_PER_BOX;
}
