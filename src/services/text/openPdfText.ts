// Loaded on first use. pdf.js needs these iterator helpers, which Hermes lacks.
import "core-js/modules/es.iterator.constructor.js";
import "core-js/modules/es.iterator.filter.js";
import "core-js/modules/es.iterator.find.js";
import "core-js/modules/es.iterator.some.js";
import "core-js/modules/es.iterator.to-array.js";
import { getDocument, type PDFPageProxy, PDFWorker, Util, VerbosityLevel } from "unpdf/pdfjs";
import type { Bytes } from "@/device/core/types";
import type { TextLine, TextRun } from "@/device/text/types";
import type { Size } from "@/utils/size";
import { toTextLines } from "./toTextLines";

// The part of the font size that lies above the baseline.
const ASCENT = 0.8;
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

async function readPageText(page: PDFPageProxy): Promise<PdfPageText> {
	const { width, height, transform } = page.getViewport({ scale: 1 });
	const { items } = await page.getTextContent();
	page.cleanup();
	let runs: TextRun[] = [];
	const runsByLine = [runs];
	for (const item of items.filter((candidate) => "str" in candidate)) {
		const [, , skew, scale, x, baselineY] = Util.transform(transform, item.transform);
		const fontSize = Math.hypot(skew, scale);
		const lastRun = runs.at(-1);
		// A change of font starts a new item, even inside a word.
		if (lastRun && /\S$/.test(lastRun.text) && /^\S/.test(item.str)) {
			lastRun.text += item.str;
			lastRun.width += item.width;
		} else {
			const y = baselineY - ASCENT * fontSize;
			runs.push({ text: item.str, x, y, width: item.width, height: fontSize });
		}
		if (item.hasEOL) {
			runs = [];
			runsByLine.push(runs);
		}
	}
	const size = { width, height };
	return { lines: toTextLines(runsByLine, size), size };
}

/** Returns null for a file that needs a password or is no PDF. Takes ownership of `data`. */
export async function openPdfText(data: Bytes): Promise<PdfText | null> {
	const task = getDocument({ data, worker, verbosity: VerbosityLevel.ERRORS, useWasm: false });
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
