import { PDFDocument } from "@cantoo/pdf-lib";

/** A PDF of blank pages. Each size is a width and a height in points. */
export async function createPdfWithPageSizes(pageSizes: number[][]) {
	const document = await PDFDocument.create();
	for (const [width, height] of pageSizes) document.addPage([width, height]);
	return Buffer.from(await document.save());
}
