import type { CoreDevice } from "@/device/core/types";
import type { MediaDevice } from "@/device/media/types";
import type { TextDevice, TextLine, TextWord } from "@/device/text/types";
import { type Size, scaleSize } from "@/utils/size";
import { CACHE_DIRECTORIES } from "../cacheDirectories";
import type { PdfText } from "./openPdfText";
import { encodePageText } from "./pageText";
import { toTextLines } from "./toTextLines";
import type { PageText, TextSource } from "./types";

// A4 at 250 dpi.
const MAX_IMAGE_PIXEL_COUNT = 6_000_000;
// A4 at 200 dpi.
const PDF_PAGE_PIXEL_COUNT = 3_900_000;
const JPEG_QUALITY = 0.95;
// A PDF page with less text is taken for a picture, which may bear a stamp.
const MIN_OWN_CHARACTER_COUNT = 40;
// Text in this part of the height, at the top and the bottom, may be a fax header or a page number.
const MARGIN_FRACTION = 0.08;

function countCharacters(words: TextWord[]): number {
	return words.reduce((count, { text }) => count + text.length, 0);
}

export type ReaderDevice = TextDevice &
	Pick<CoreDevice, "fileSystem" | "createUuid"> &
	Pick<MediaDevice, "convertImage" | "writePdfPageImage">;

export interface PageReading extends PageText {
	/** Of the whole file. 0 for a PDF that needs a password or cannot be parsed. */
	pageCount: number;
}

/** Gets the words of one page at a time, from the file's own text or by recognition. */
export class PageReader {
	/** Stays open between the pages of one file. */
	private openPdf: { path: string; pdf: PdfText | null } | null = null;

	constructor(private readonly device: ReaderDevice) {}

	async readPage({ path, mimeType }: TextSource, pageIndex: number): Promise<PageReading> {
		if (mimeType !== "application/pdf") {
			return { ...encodePageText(await this.readImage(path)), pageCount: 1 };
		}
		const pdf = await this.getPdf(path);
		const lines = pdf ? await this.readPdfPage(pdf, path, pageIndex) : [];
		return { ...encodePageText(lines), pageCount: pdf?.pageCount ?? 0 };
	}

	/** Frees the memory of the PDF that was read last. */
	closePdf(): void {
		// Not awaited: a document that has stopped responding must not hold up the next file.
		this.openPdf?.pdf?.close().catch(() => undefined);
		this.openPdf = null;
	}

	private async getPdf(path: string): Promise<PdfText | null> {
		if (this.openPdf?.path === path) return this.openPdf.pdf;
		this.closePdf();
		const { openPdfText } = await import("./openPdfText");
		const pdf = await openPdfText(await this.device.fileSystem.readFile(path), this.device);
		this.openPdf = { path, pdf };
		return pdf;
	}

	private readImage(sourcePath: string): Promise<TextLine[]> {
		const options = { sourcePath, maxPixelCount: MAX_IMAGE_PIXEL_COUNT, quality: JPEG_QUALITY };
		return this.recognizeJpeg((targetPath) => this.device.convertImage({ ...options, targetPath }));
	}

	private async readPdfPage(
		pdf: PdfText,
		sourcePath: string,
		pageIndex: number,
	): Promise<TextLine[]> {
		const { lines: ownLines, size: pageSize } = await pdf.readPage(pageIndex);
		const ownWords = ownLines.flat();
		const bodyWords = ownWords.filter(({ y }) => y > MARGIN_FRACTION && y < 1 - MARGIN_FRACTION);
		if (countCharacters(bodyWords) >= MIN_OWN_CHARACTER_COUNT) return ownLines;

		const scale = Math.sqrt(PDF_PAGE_PIXEL_COUNT / (pageSize.width * pageSize.height));
		const size = scaleSize(pageSize, scale);
		try {
			const recognizedLines = await this.recognizeJpeg(async (targetPath) => {
				await this.device.writePdfPageImage({ sourcePath, pageIndex, targetPath, size });
				return size;
			});
			const hasMoreText = countCharacters(recognizedLines.flat()) > countCharacters(ownWords);
			return hasMoreText ? recognizedLines : ownLines;
		} catch (error) {
			if (ownWords.length > 0) return ownLines;
			throw error;
		}
	}

	private async recognizeJpeg(
		writeJpeg: (targetPath: string) => Promise<Size>,
	): Promise<TextLine[]> {
		const { fileSystem, createUuid, recognizeText } = this.device;
		const path = `${CACHE_DIRECTORIES.text}/${createUuid()}.jpg`;
		await fileSystem.createDirectory(CACHE_DIRECTORIES.text);
		try {
			const size = await writeJpeg(path);
			return toTextLines(await recognizeText(path), size);
		} finally {
			await fileSystem.deleteFile(path);
		}
	}
}
