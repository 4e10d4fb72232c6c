import { uniformInt } from "pure-rand/distribution/uniformInt";
import { xoroshiro128plus } from "pure-rand/generator/xoroshiro128plus";
import type { TextLine } from "@/device/text/types";
import type { Library } from "@/services/library/Library";
import { selectValues } from "@/services/library/sql";
import { encodePageText } from "@/services/text/pageText";
import { toTextLines } from "@/services/text/toTextLines";
import type { FileText } from "@/services/text/types";

const VOCABULARY_SIZE = 50_000;
const WORDS_PER_LINE = 10;
const LINES_PER_PAGE = 30;
const FILES_PER_IMPORT = 500;
const BULK_PRAGMAS =
	"PRAGMA journal_mode = TRUNCATE; PRAGMA synchronous = OFF; PRAGMA secure_delete = OFF";
const COMMON_WORDS = `the of and to de la total for your date account le payment is amount et
	invoice number tax les service please customer balance facture reference period address`.split(
	/\s+/,
);
const ONSETS = "b c ch d f g gr h j l m n p pl pr r s st t tr v w".split(" ");
const RIMES = "a al an ar e é en er es i in is o on or ou u ur".split(" ");

export interface TextGenerator {
	pickInteger(minimum: number, maximum: number): number;
	pickItem<Item>(items: readonly Item[]): Item;
	/** Each is as likely as the others. */
	inventWord(): string;
	/** Words follow Zipf's law, and one in ten is an amount, a date or a reference. */
	generateLine(): string;
	generatePage(): string;
}

export function createTextGenerator(seed: number): TextGenerator {
	const generator = xoroshiro128plus(seed);
	const pickInteger = (minimum: number, maximum: number): number =>
		uniformInt(generator, minimum, maximum);
	const pickItem = <Item>(items: readonly Item[]): Item => items[pickInteger(0, items.length - 1)];
	const inventWord = (): string =>
		Array.from({ length: pickInteger(2, 3) }, () => pickItem(ONSETS) + pickItem(RIMES)).join("");
	const vocabulary = [...COMMON_WORDS, ...Array.from({ length: VOCABULARY_SIZE }, inventWord)];

	function generateWord(): string {
		const kind = pickInteger(0, 29);
		if (kind === 0) return `${pickInteger(1, 999)}.${pickInteger(10, 99)}`;
		if (kind === 1)
			return `${pickInteger(10, 28)}/0${pickInteger(1, 9)}/${pickInteger(2020, 2026)}`;
		if (kind === 2) return `INV-${pickInteger(2020, 2026)}-${pickInteger(10_000, 99_999)}`;
		return vocabulary[Math.floor(VOCABULARY_SIZE ** (pickInteger(0, 1e6) / 1e6)) - 1];
	}

	const generateLine = (): string => Array.from({ length: WORDS_PER_LINE }, generateWord).join(" ");
	const generatePage = (): string =>
		Array.from({ length: LINES_PER_PAGE }, generateLine).join("\n");
	return { pickInteger, pickItem, inventWord, generateLine, generatePage };
}

/** Lays out `text` in a fixed-width font. A line that starts with "# " is twice as large. */
export function layOutText(text: string): TextLine[] {
	const lines = text.split("\n");
	const runsByLine = lines.map((line, index) => {
		const scale = line.startsWith("# ") ? 2 : 1;
		const runText = line.replace(/^# /, "");
		return [
			{
				text: runText,
				x: 2,
				y: 2 * index + 4 - scale,
				width: scale * runText.length,
				height: scale,
			},
		];
	});
	return toTextLines(runsByLine, { width: 140, height: Math.max(100, 2 * lines.length + 4) });
}

/**
 * Gives each page of the library 300 generated words, with the boxes of the first page. Close the
 * library afterwards, which restores its pragmas.
 */
export async function generatePageTexts(library: Library, seed: number): Promise<void> {
	const { generatePage } = createTextGenerator(seed);
	await library.database.runQuery((connection) => connection.executeScript(BULK_PRAGMAS));
	const hashes = await library.database.runQuery((connection) =>
		selectValues<string>(connection, "sha256", "pages CROSS JOIN files ON path = filePath"),
	);
	let boxes: string | undefined;
	function generateFileText(sha256: string): FileText {
		const text = generatePage();
		boxes ??= encodePageText(layOutText(text)).boxes;
		return { sha256, pages: [{ text, boxes }] };
	}
	for (let offset = 0; offset < hashes.length; offset += FILES_PER_IMPORT) {
		const batch = hashes.slice(offset, offset + FILES_PER_IMPORT);
		await library.texts.importTexts(batch.map(generateFileText));
	}
}
