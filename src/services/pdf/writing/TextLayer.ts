import { base64 } from "@scure/base";
import { type PDFDict, PDFString } from "leafkeep-libraries/pdf";
import type { TextLine } from "@/device/text/types";
import type { Size } from "@/utils/size";
import { setEntries } from "../objects";
import { BLANK_FONT_BASE64, BLANK_FONT_METRICS } from "./blankFont";
import type { ObjectGraph } from "./ObjectGraph";

export const FONT_NAME = "T";

const { glyphWidth, ascent, descent } = BLANK_FONT_METRICS;
/** Narrow, so that a space does not reach into the next word. */
const SPACE_WIDTH = 200;
const SPACE_CODE = 1;
/** Whole numbers compress better than points with decimals. */
const UNITS_PER_SHORT_SIDE = 1000;
/** The share of the line height by which a word may protrude before the baseline follows it. */
const BASELINE_TOLERANCE = 0.25;
const MAX_CMAP_BLOCK_LENGTH = 100;

// Hebrew, Arabic and neighbouring scripts, without the Arabic digits, which run from left to right.
const RIGHT_TO_LEFT_RANGES = "\u0590-\u065f\u066e-\u06ef\u06fa-\u08ff\ufb1d-\ufdff\ufe70-\ufefc";
const RIGHT_TO_LEFT_PATTERN = new RegExp(`([${RIGHT_TO_LEFT_RANGES}])`);

/** A PDF holds glyphs from left to right, and readers restore the reading order. */
function listInVisualOrder(word: string): string[] {
	if (!RIGHT_TO_LEFT_PATTERN.test(word)) return Array.from(word);
	return Array.from(word.split(RIGHT_TO_LEFT_PATTERN).reverse().join(""));
}

/** Returns the two bytes of `code` for a literal string, which is half as long as a hex string. */
function formatLiteral(code: number): string {
	return String.fromCharCode(code >> 8, code & 0xff).replace(
		/[()\\\r\x80-\xff]/g,
		(character) => `\\${character.charCodeAt(0).toString(8).padStart(3, "0")}`,
	);
}

function formatHex(code: number): string {
	return code.toString(16).padStart(4, "0");
}

/** The invisible text of all scanned pages of one file. It shares one font for every script. */
export class TextLayer {
	readonly font: PDFDict;
	/** The code of a character is its position, counted from `SPACE_CODE`. */
	private readonly literalsByCharacter = new Map([[" ", formatLiteral(SPACE_CODE)]]);

	constructor(private readonly graph: ObjectGraph) {
		const entries = { Type: "Font", Subtype: "Type0", BaseFont: "Blank", Encoding: "Identity-H" };
		this.font = graph.markIndirect(graph.context.obj(entries));
	}

	/** Returns the operators that lay `lines` over an image of `size` points at the origin. */
	formatLines(lines: TextLine[], size: Size): string {
		const unit = Math.min(size.width, size.height) / UNITS_PER_SHORT_SIDE;
		const width = size.width / unit;
		const height = size.height / unit;
		let operators = `${unit.toFixed(6)} 0 0 ${unit.toFixed(6)} 0 0 cm\nBT 3 Tr\n`;
		let x = 0;
		let y = 0;
		for (const line of lines) {
			const fontSize = Math.max(
				1,
				Math.round(height * Math.max(...line.map((word) => word.height))),
			);
			const baselineBelowCenter = (fontSize * (ascent + descent)) / 2000;
			operators += `/${FONT_NAME} ${fontSize} Tf\n`;
			for (let index = 0; index < line.length; index++) {
				const word = line[index];
				const characters = listInVisualOrder(word.text);
				if (characters.length === 0) continue;
				const baseline = Math.round((1 - word.y - word.height / 2) * height - baselineBelowCenter);
				const isOffBaseline = index === 0 || Math.abs(baseline - y) > fontSize * BASELINE_TOLERANCE;
				const offsetX = Math.round(word.x * width) - x;
				const offsetY = isOffBaseline ? baseline - y : 0;
				const naturalWidth = (characters.length * fontSize * glyphWidth) / 1000;
				const scalePercent = Math.max(1, Math.round((100 * word.width * width) / naturalWidth));
				if (index < line.length - 1) characters.push(" ");
				operators += `${offsetX} ${offsetY} Td ${scalePercent} Tz(${this.encodeCharacters(characters)})Tj\n`;
				x += offsetX;
				y += offsetY;
			}
		}
		return `${operators}ET`;
	}

	/** Call after the last `formatLines`. */
	completeFont(): void {
		const { context } = this.graph;
		const fontFile = base64.decode(BLANK_FONT_BASE64);
		const descriptor = context.obj({
			Type: "FontDescriptor",
			FontName: "Blank",
			Flags: 5,
			FontBBox: [0, descent, glyphWidth, ascent],
			ItalicAngle: 0,
			Ascent: ascent,
			Descent: descent,
			CapHeight: ascent,
			StemV: 80,
			FontFile2: context.stream(fontFile, { Length1: fontFile.length }),
		});
		const descendant = context.obj({
			Type: "Font",
			Subtype: "CIDFontType2",
			BaseFont: "Blank",
			CIDSystemInfo: {
				Registry: PDFString.of("Adobe"),
				Ordering: PDFString.of("Identity"),
				Supplement: 0,
			},
			CIDToGIDMap: context.stream("\x00\x01".repeat(SPACE_CODE + this.literalsByCharacter.size)),
			DW: glyphWidth,
			W: [SPACE_CODE, [SPACE_WIDTH]],
			FontDescriptor: this.graph.markIndirect(descriptor),
		});
		setEntries(this.font, {
			DescendantFonts: context.obj([this.graph.markIndirect(descendant)]),
			ToUnicode: context.flateStream(this.formatUnicodeMap()),
		});
	}

	private encodeCharacters(characters: string[]): string {
		const { literalsByCharacter } = this;
		let text = "";
		for (const character of characters) {
			if (!literalsByCharacter.has(character)) {
				literalsByCharacter.set(character, formatLiteral(SPACE_CODE + literalsByCharacter.size));
			}
			text += literalsByCharacter.get(character);
		}
		return text;
	}

	private formatUnicodeMap(): string {
		const mappings = Array.from(this.literalsByCharacter.keys(), (character, index) => {
			const codeUnits = character.split("").map((codeUnit) => formatHex(codeUnit.charCodeAt(0)));
			return `<${formatHex(SPACE_CODE + index)}> <${codeUnits.join("")}>`;
		});
		const blocks: string[] = [];
		while (mappings.length > 0) {
			const block = mappings.splice(0, MAX_CMAP_BLOCK_LENGTH);
			blocks.push(`${block.length} beginbfchar`, ...block, "endbfchar");
		}
		return [
			"/CIDInit /ProcSet findresource begin 12 dict begin begincmap",
			"/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def",
			"/CMapName /Adobe-Identity-UCS def /CMapType 2 def",
			"1 begincodespacerange <0000> <ffff> endcodespacerange",
			...blocks,
			"endcmap CMapName currentdict /CMap defineresource pop end end",
		].join("\n");
	}
}
