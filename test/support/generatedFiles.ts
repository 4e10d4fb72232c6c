import { PDFDocument, rgb } from "pdf-lib";
import sharp from "sharp";

/** An A4 PDF. Each page has a blue banner and the text "Page N". */
export async function createPdf(pageCount = 1) {
	const document = await PDFDocument.create({ updateMetadata: false });
	for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
		const page = document.addPage([595, 842]);
		page.drawRectangle({ x: 0, y: 642, width: 595, height: 200, color: rgb(0, 0, 1) });
		page.drawText(`Page ${pageNumber}`, { x: 60, y: 540, size: 60 });
	}
	return Buffer.from(await document.save());
}

/** An image whose stored pixels are white with a red top left quarter. */
export function createImage(
	format: "jpeg" | "png" | "gif" | "avif" = "jpeg",
	{ width = 300, height = 400, orientation = 1 } = {},
) {
	const svg = `<svg width="${width}" height="${height}"><rect width="50%" height="50%" fill="red"/></svg>`;
	return sharp(Buffer.from(svg))
		.flatten({ background: "white" })
		.withMetadata({ orientation })
		.toFormat(format)
		.toBuffer();
}
