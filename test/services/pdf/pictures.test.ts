import sharp from "sharp";
import { expect, test, vi } from "vitest";
import { createImage } from "../../support/generatedFiles";
import { createNoise } from "../../support/generatedPdfs";
import { measureDifference, renderPage } from "../../support/inspectPdf";
import { addPicture, readSharedFiles, shareAs } from "../../support/pdfContext";
import { openTestContext } from "./support";

const TRANSPARENT_SVG = Buffer.from(`<svg width="120" height="120">
	<rect width="60" height="60" fill="red"/><rect x="60" y="60" width="60" height="60" fill="blue" opacity="0.5"/>
</svg>`);
const drawTransparent = () => sharp(TRANSPARENT_SVG);
const drawOpaque = () => drawTransparent().flatten({ background: "white" });

async function convertToPdf(picture: Buffer) {
	const context = await openTestContext();
	await context.text.setEnabled(false);
	const encoders = {
		png: vi.spyOn(context.device, "convertImageToPng"),
		jpeg: vi.spyOn(context.device, "convertImage"),
	};
	await shareAs(context, [await addPicture(context, "Picture", picture)]);
	const [{ bytes }] = await readSharedFiles(context);
	const difference = await measureDifference(await renderPage(bytes), picture);
	const encodings = Object.keys(encoders).filter((name) => encoders[name].mock.calls.length > 0);
	return { looksAlike: difference < 4, encodings };
}

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
	"a JPEG with orientation %i is upright",
	async (orientation) => {
		const jpeg = await createImage("jpeg", { width: 120, height: 100, orientation });
		expect(await convertToPdf(jpeg)).toEqual({ looksAlike: true, encodings: [] });
	},
);

test.each([
	["a progressive JPEG", drawOpaque().jpeg({ progressive: true })],
	["a gray JPEG", drawOpaque().toColorspace("b-w").jpeg()],
	["an opaque PNG", drawOpaque().png()],
	["a 16-bit PNG", drawOpaque().toColorspace("rgb16").png()],
	["a PNG with alpha", drawTransparent().png()],
	["a gray PNG with alpha", drawTransparent().toColorspace("b-w").png()],
	["a PNG with a transparent palette", drawTransparent().png({ palette: true })],
])("%s is embedded without being encoded again", async (_title, image) => {
	expect(await convertToPdf(await image.toBuffer())).toEqual({
		looksAlike: true,
		encodings: [],
	});
});

test.each([
	["a small lossy WebP", drawTransparent().webp()],
	["a lossless WebP", drawTransparent().webp({ lossless: true })],
	["an interlaced PNG", drawTransparent().png({ progressive: true })],
])("%s, which a PDF cannot contain, is converted without loss", async (_title, image) => {
	expect(await convertToPdf(await image.toBuffer())).toEqual({
		looksAlike: true,
		encodings: ["png"],
	});
});

test("a WebP photo becomes a JPEG when its PNG is too large", async () => {
	const photo = await createNoise(1, 700, 990).webp({ effort: 0 }).toBuffer();
	expect((await convertToPdf(photo)).encodings).toEqual(["png", "jpeg"]);
});
