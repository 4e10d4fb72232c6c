import type { PDFDocumentProxy } from "pdfjs-dist";
import type { PdfPageImageRequest } from "@/device/media/types";
import type { Size } from "@/utils/size";
import { fitSize } from "@/utils/size";
import { readBlob, writeBlob } from "../core/opfs";
import { loadPdfjs, PDFJS_URL } from "./vendorScripts";

const THUMBNAIL_BOUNDS = { width: 270, height: 270 };

export function isPasswordError(error: unknown): boolean {
	return error instanceof Error && error.name === "PasswordException";
}

/** The caller destroys the document. */
export async function openPdf(path: string, password?: string): Promise<PDFDocumentProxy> {
	const { getDocument, worker } = await loadPdfjs();
	const task = getDocument({
		data: await (await readBlob(path)).arrayBuffer(),
		password,
		worker,
		// By default, pdf.js decodes each JPEG in JavaScript in Chromium.
		isImageDecoderSupported: true,
		cMapUrl: `${PDFJS_URL}/cmaps/`,
		iccUrl: `${PDFJS_URL}/iccs/`,
		standardFontDataUrl: `${PDFJS_URL}/standard_fonts/`,
		wasmUrl: `${PDFJS_URL}/wasm/`,
	});
	return task.promise.catch(async (error) => {
		await task.destroy();
		throw error;
	});
}

/** Draws a page as large as fits in `bounds`, which are in pixels. */
export async function renderPdfPage(
	pdf: PDFDocumentProxy,
	pageIndex: number,
	bounds: Size,
): Promise<HTMLCanvasElement> {
	const page = await pdf.getPage(pageIndex + 1);
	const pageSize = page.getViewport({ scale: 1 });
	const canvas = Object.assign(document.createElement("canvas"), fitSize(pageSize, bounds));
	const viewport = page.getViewport({ scale: canvas.width / pageSize.width });
	await page.render({ canvas, viewport }).promise;
	page.cleanup();
	return canvas;
}

export async function countPdfPages(path: string): Promise<number | null> {
	try {
		const pdf = await openPdf(path);
		await pdf.destroy();
		return pdf.numPages;
	} catch (error) {
		if (isPasswordError(error)) return null;
		throw error;
	}
}

export async function writePdfPageImage(request: PdfPageImageRequest): Promise<void> {
	const { sourcePath, pageIndex, targetPath, size } = request;
	const pdf = await openPdf(sourcePath);
	const canvas = await renderPdfPage(pdf, pageIndex, size).finally(() => pdf.destroy());
	const blob = await new Promise<Blob | null>((resolve) =>
		canvas.toBlob(resolve, "image/jpeg", 0.8),
	);
	if (!blob) throw new Error("The canvas cannot be encoded");
	await writeBlob(targetPath, blob);
}

export function writePdfThumbnail(sourcePath: string, targetPath: string): Promise<void> {
	return writePdfPageImage({ sourcePath, pageIndex: 0, targetPath, size: THUMBNAIL_BOUNDS });
}
