// Loaded on first use. pdf.js needs these iterator helpers, which Hermes lacks.
import "core-js/modules/es.iterator.constructor.js";
import "core-js/modules/es.iterator.filter.js";
import "core-js/modules/es.iterator.find.js";
import "core-js/modules/es.iterator.some.js";
import "core-js/modules/es.iterator.to-array.js";
import { unzipSync } from "fflate";
import { getDocument, type PDFPageProxy, PDFWorker, Util, VerbosityLevel } from "unpdf/pdfjs";
import type { Bytes } from "@/device/core/types";
import type { TextDevice, TextLine, TextRun } from "@/device/text/types";
import type { Size } from "@/utils/size";
import { toTextLines } from "./toTextLines";

// The part of the font size that lies above the baseline.
const ASCENT = 0.8;
// In font sizes.
const MAX_LETTER_GAP = 0.25;
const UNREADABLE_ERROR_NAMES = ["PasswordException", "InvalidPDFException"];

// It runs on the JavaScript thread, because Hermes has no workers.
const worker = PDFWorker.create({ verbosity: VerbosityLevel.ERRORS });

interface PdfPageText {
	lines: TextLine[];
	/** Upright, in points. */
	size: Size;
}

export interface PdfText {
	pageCount: number;
	readPage(pageIndex: number): Promise<PdfPageText>;
	close(): Promise<void>;
}

/** A change of font starts a new run, even inside a word. Either may be to the left of the other. */
function isWordContinued(first: TextRun, second: TextRun): boolean {
	const gap = Math.max(second.x - first.x - first.width, first.x - second.x - second.width);
	return gap < MAX_LETTER_GAP * second.height && /\S$/.test(first.text) && /^\S/.test(second.text);
}

function appendRun(runsByLine: TextRun[][], run: TextRun): void {
	const runs = runsByLine[runsByLine.length - 1];
	const lastRun = runs.at(-1);
	// pdf.js does not end a line at the border of a form object.
	if (lastRun && Math.abs(run.y - lastRun.y) > Math.max(run.height, lastRun.height)) {
		runsByLine.push([run]);
	} else if (lastRun && isWordContinued(lastRun, run)) {
		lastRun.text += run.text;
		lastRun.x = Math.min(lastRun.x, run.x);
		lastRun.width += run.width;
	} else {
		runs.push(run);
	}
}

async function readPageText(page: PDFPageProxy): Promise<PdfPageText> {
	const { width, height, transform } = page.getViewport({ scale: 1 });
	const { items } = await page.getTextContent();
	page.cleanup();
	const runsByLine: TextRun[][] = [[]];
	for (const item of items.filter((candidate) => "str" in candidate)) {
		const [, , skew, scale, x, baselineY] = Util.transform(transform, item.transform);
		const fontSize = Math.hypot(skew, scale);
		const y = baselineY - ASCENT * fontSize;
		appendRun(runsByLine, { text: item.str, x, y, width: item.width, height: fontSize });
		if (item.hasEOL) runsByLine.push([]);
	}
	const size = { width, height };
	return { lines: toTextLines(runsByLine, size), size };
}

/** Returns null for a file that needs a password or is no PDF. Takes ownership of `data`. */
export async function openPdfText(
	data: Bytes,
	device: Pick<TextDevice, "readCMapArchive">,
): Promise<PdfText | null> {
	/** pdf.js also asks for standard fonts, but needs them only to draw. */
	class BinaryDataFactory {
		async fetch({ kind, filename }: { kind: string; filename: string }): Promise<Uint8Array> {
			if (kind !== "cMapUrl") throw new Error(`No data of kind ${kind} is bundled`);
			const files = unzipSync(await device.readCMapArchive(), {
				filter: ({ name }) => name === filename,
			});
			if (!files[filename]) throw new Error(`cmaps.zip has no entry ${filename}`);
			return files[filename];
		}
	}
	const task = getDocument({
		data,
		worker,
		verbosity: VerbosityLevel.ERRORS,
		useWasm: false,
		BinaryDataFactory,
	});
	try {
		const pdf = await task.promise;
		return {
			pageCount: pdf.numPages,
			readPage: async (pageIndex) => readPageText(await pdf.getPage(pageIndex + 1)),
			close: () => task.destroy(),
		};
	} catch (error) {
		await task.destroy();
		if (UNREADABLE_ERROR_NAMES.includes((error as Error).name)) return null;
		throw error;
	}
}
