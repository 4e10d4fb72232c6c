import sharp from "sharp";
import { readPdf } from "./readPdf";

/** Returns what pdf.js finds on each page. */
export function readPages(bytes: Uint8Array, password?: string) {
	return readPdf(
		bytes,
		async (document) => {
			const pages = [];
			for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber++) {
				const page = await document.getPage(pageNumber);
				const { items } = await page.getTextContent();
				pages.push({
					text: items.map(({ str, hasEOL }) => (hasEOL ? `${str}\n` : str)).join(""),
					items,
					rotation: page.rotate,
					box: page.view,
					annotations: await page.getAnnotations(),
				});
			}
			return pages;
		},
		password,
	);
}

export async function readPageTexts(bytes: Uint8Array) {
	return (await readPages(bytes)).map(({ text }) => text);
}

/** Returns a PNG of one page as pdf.js draws it. */
export function renderPage(bytes: Uint8Array, pageNumber = 1, password?: string): Promise<Buffer> {
	return readPdf(
		bytes,
		async (document) => {
			const page = await document.getPage(pageNumber);
			const viewport = page.getViewport({ scale: 300 / page.getViewport({ scale: 1 }).width });
			const { canvas } = document.canvasFactory.create(viewport.width, viewport.height);
			await page.render({ canvas, viewport }).promise;
			return canvas.toBuffer("image/png");
		},
		password,
	);
}

/** Returns the mean difference, from 0 to 255, of small upright copies over white. */
export async function measureDifference(...images: [Uint8Array, Uint8Array]) {
	const [first, second] = await Promise.all(
		images.map((image) =>
			sharp(image)
				.autoOrient()
				.flatten({ background: "white" })
				.resize(32, 32, { fit: "fill" })
				.toColorspace("srgb")
				.raw()
				.toBuffer(),
		),
	);
	const total = first.reduce((sum, value, index) => sum + Math.abs(value - second[index]), 0);
	return total / first.length;
}
