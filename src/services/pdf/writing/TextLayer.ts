import { type PDFDict, PDFString } from "@cantoo/pdf-lib";
import { base64 } from "@scure/base";
import type { TextLine } from "@/device/text/types";
import type { Size } from "@/utils/size";
import { setEntries } from "../objects";
import { BLANK_FONT_BASE64, BLANK_FONT_METRICS } from "./blankFont";
import type { ObjectGraph } from "./ObjectGraph";

export const FONT_NAME = "T";

const { glyphWidth, ascent, descent } = BLANK_FONT_METRICS;
/** Narrow, so that a space does not reach into the next word. */
const SPACE_WIDTH = 200;
const SPACE_CODE = "0001";
/** Whole numbers compress better than points with decimals. */
const UNITS_PER_SHORT_SIDE = 1500;
/** The share of the line height by which a word may protrude before the baseline follows it. */
const BASELINE_TOLERANCE = 0.25;
const MAX_CMAP_BLOCK_LENGTH = 100;

// Hebrew, Arabic and neighbouring scripts, without the Arabic digits, which run from left to right.
const RIGHT_TO_LEFT_RANGES = "\u0590-\u065f\u066e-\u06ef\u06fa-\u08ff\ufb1d-\ufdff\ufe70-\ufefc";
const RIGHT_TO_LEFT_PATTERN = new RegExp(`([${RIGHT_TO_LEFT_RANGES}])`);

/** A PDF holds glyphs from left to right, and readers restore the reading order. */
function convertToVisualOrder(word: string): string {
	return word.split(RIGHT_TO_LEFT_PATTERN).reverse().join("");
}

function formatCode(code: number): string {
	return code.toString(16).padStart(4, "0");
}

/** The invisible text of all scanned pages of one file. It shares one font for every script. */
export class TextLayer {
	readonly font: PDFDict;
	private readonly codesByCharacter = new Map([[" ", SPACE_CODE]]);
	private readonly codesByWord = new Map<string, string>();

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
				const codes = this.encodeWord(word.text);
				if (codes === "") continue;
				const baseline = Math.round((1 - word.y - word.height / 2) * height - baselineBelowCenter);
				const isOffBaseline = index === 0 || Math.abs(baseline - y) > fontSize * BASELINE_TOLERANCE;
				const offsetX = Math.round(word.x * width) - x;
				const offsetY = isOffBaseline ? baseline - y : 0;
				const naturalWidth = ((codes.length / SPACE_CODE.length) * fontSize * glyphWidth) / 1000;
				const scalePercent = Math.max(1, Math.round((100 * word.width * width) / naturalWidth));
				const separator = index < line.length - 1 ? SPACE_CODE : "";
				operators += `${offsetX} ${offsetY} Td ${scalePercent} Tz<${codes}${separator}>Tj\n`;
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
			CIDToGIDMap: context.stream("\x00\x01".repeat(this.codesByCharacter.size + 1)),
			DW: glyphWidth,
			W: [Number(SPACE_CODE), [SPACE_WIDTH]],
			FontDescriptor: this.graph.markIndirect(descriptor),
		});
		setEntries(this.font, {
			DescendantFonts: context.obj([this.graph.markIndirect(descendant)]),
			ToUnicode: context.flateStream(this.formatUnicodeMap()),
		});
	}

	private encodeWord(word: string): string {
		let codes = this.codesByWord.get(word);
		if (codes !== undefined) return codes;
		codes = "";
		for (const character of convertToVisualOrder(word)) {
			const code =
				this.codesByCharacter.get(character) ?? formatCode(this.codesByCharacter.size + 1);
			this.codesByCharacter.set(character, code);
			codes += code;
		}
		this.codesByWord.set(word, codes);
		return codes;
	}

	private formatUnicodeMap(): string {
		const mappings = Array.from(this.codesByCharacter, ([character, code]) => {
			const codeUnits = character.split("").map((codeUnit) => formatCode(codeUnit.charCodeAt(0)));
			return `<${code}> <${codeUnits.join("")}>`;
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
