import type { PDFDocumentProxy } from "pdfjs-dist";

/** Opens `bytes` with pdf.js, which shares no code with the app's PDF writer. */
export async function readPdf<Result>(
	bytes: Uint8Array,
	read: (document: PDFDocumentProxy) => Promise<Result>,
	password?: string,
) {
	const { getDocument } = await import("pdfjs-dist/legacy/build/pdf.mjs");
	// Registers this copy's worker in the global where the app's copy of pdf.js may have put its own.
	// @ts-expect-error The worker has no type declarations.
	await import("pdfjs-dist/legacy/build/pdf.worker.mjs");
	const task = getDocument({
		data: new Uint8Array(bytes),
		password,
		stopAtErrors: true,
		verbosity: 0,
	});
	return task.promise.then(read).finally(() => task.destroy());
}

interface DecodedImage {
	width: number;
	height: number;
	data: Uint8ClampedArray;
}

/** Returns the title, and each page's size in points with its decoded RGB image. */
export async function readScanPdf(bytes: Uint8Array) {
	const { OPS } = await import("pdfjs-dist/legacy/build/pdf.mjs");
	return readPdf(bytes, async (document) => {
		const pages = [];
		for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber++) {
			const page = await document.getPage(pageNumber);
			const { fnArray, argsArray } = await page.getOperatorList();
			const [imageId] = argsArray[fnArray.indexOf(OPS.paintImageXObject)];
			const image = await new Promise<DecodedImage>((resolve) => page.objs.get(imageId, resolve));
			pages.push({ size: page.view.slice(2).map(Math.round), image });
		}
		const { info } = await document.getMetadata();
		return { title: (info as { Title?: string }).Title, pages };
	});
}
