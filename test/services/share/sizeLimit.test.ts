import sharp from "sharp";
import { describe, expect, test, vi } from "vitest";
import { buildPdf, createNoise } from "../../support/generatedPdfs";
import { measureDifference, readPages, readPageTexts, renderPage } from "../../support/inspectPdf";
import { addPdf, addPicture, addScan, readSharedFiles, shareAs } from "../../support/pdfContext";
import { openTestContext } from "../pdf/support";

const pages = await Promise.all(
	[1, 2].map((seed) => createNoise(seed, 1000, 1414).jpeg({ quality: 90 }).toBuffer()),
);

describe("a scan", () => {
	async function shareScan(choices) {
		const context = await openTestContext();
		const run = { text: "Payslip", x: 100, y: 100, width: 200, height: 40 };
		vi.spyOn(context.device, "recognizeText").mockResolvedValue([[run]]);
		const share = await shareAs(context, [await addScan(context, "Scan", pages)], choices);
		return { ...share, files: (await readSharedFiles(context)).map(({ bytes }) => bytes) };
	}

	test("that fits keeps its pictures", async () => {
		const { files } = await shareScan({ limitBytes: 5_000_000 });
		expect(pages.every((page) => files[0].includes(page))).toBe(true);
	});

	test.each(["pdf", "pictures"])("as %s uses most of the limit and no more", async (format) => {
		const { files, isWithinLimit } = await shareScan({ format, limitBytes: 600_000 });
		expect(isWithinLimit).toBe(true);
		expect(Buffer.concat(files).length).toBeLessThan(600_000);
		expect(Buffer.concat(files).length).toBeGreaterThan(540_000);
	});

	test("keeps its text and paper size when it is shrunk", async () => {
		const { files } = await shareScan({ limitBytes: 600_000 });
		const expectedPage = { text: "Payslip", box: [0, 0, 595.28, 841.89] };
		expect(await readPages(files[0])).toMatchObject([expectedPage, expectedPage]);
	});

	test("that cannot fit is reported with its size at 100 dpi", async () => {
		const { files, isWithinLimit, sizeBytes } = await shareScan({ limitBytes: 50_000 });
		expect(isWithinLimit).toBe(false);
		expect(files[0]).toHaveLength(sizeBytes);
		expect(files[0].toString("latin1").match(/(?<=\/Width )\d+/g)).toEqual(["827", "827"]);
	});
});

describe("shrinking keeps the appearance of", () => {
	const LIMIT_BYTES = 16_000;
	const drawPhoto = () => createNoise(1, 160, 192);

	async function expectShrunk(context, document) {
		await shareAs(context, [document]);
		const [original] = await readSharedFiles(context);
		expect(original.bytes.length).toBeGreaterThan(LIMIT_BYTES);
		await shareAs(context, [document], { limitBytes: LIMIT_BYTES });
		const [{ bytes }] = await readSharedFiles(context);
		expect(bytes.length).toBeLessThan(LIMIT_BYTES);
		expect(await readPageTexts(bytes)).toEqual(await readPageTexts(original.bytes));
		const renderings = await Promise.all([renderPage(bytes), renderPage(original.bytes)]);
		expect(await measureDifference(...renderings)).toBeLessThan(3);
	}

	test.each([
		["a JPEG", "embedJpg", drawPhoto().jpeg({ quality: 100 })],
		[
			"a JPEG with Exif",
			"embedJpg",
			drawPhoto().withMetadata({ orientation: 6 }).jpeg({ quality: 100 }),
		],
		["a lossless picture", "embedPng", drawPhoto().png()],
		["a picture with a soft mask", "embedPng", drawPhoto().ensureAlpha(0.5).png()],
	])("%s inside an imported PDF", async (_title, embedMethod, image) => {
		const source = await buildPdf(["Report"], async (pdf) => {
			const embedded = await pdf[embedMethod](new Uint8Array(await image.toBuffer()));
			pdf.getPage(0).drawImage(embedded, { width: 595, height: 714 });
		});
		const context = await openTestContext();
		await expectShrunk(context, await addPdf(context, "Report", source));
	});

	test("a rotated photo", async () => {
		const context = await openTestContext();
		const photo = await drawPhoto()
			.withMetadata({ orientation: 6 })
			.jpeg({ quality: 100 })
			.toBuffer();
		await expectShrunk(context, await addPicture(context, "Photo", photo));
	});

	test.each([
		["an opaque PNG", drawPhoto()],
		["a PNG with alpha", drawPhoto().ensureAlpha(0.5)],
	])("%s that the app has put into a PDF", async (_title, image) => {
		const context = await openTestContext();
		await shareAs(context, [await addPicture(context, "Map", await image.png().toBuffer())]);
		const [{ bytes }] = await readSharedFiles(context);
		await expectShrunk(context, await addPdf(context, "Combined", bytes));
	});
});

test("a long receipt keeps its width", async () => {
	const context = await openTestContext();
	const receipt = await createNoise(1, 100, 1000).jpeg({ quality: 90 }).toBuffer();
	const choices = { format: "pictures", limitBytes: 10_000 } as const;
	await shareAs(context, [await addScan(context, "Receipt", [receipt])], choices);
	const [{ bytes }] = await readSharedFiles(context);
	expect(bytes.length).toBeLessThan(receipt.length);
	expect((await sharp(bytes).metadata()).width).toBe(100);
});

test("a picture that the phone cannot decode stays as it is", async () => {
	const context = await openTestContext();
	await context.text.setEnabled(false);
	vi.spyOn(context.device, "convertImage").mockRejectedValue(new Error("Cannot decode"));
	const scan = await addScan(context, "Scan", [pages[0]]);
	expect((await shareAs(context, [scan], { limitBytes: 100_000 })).isWithinLimit).toBe(false);
	expect((await readSharedFiles(context))[0].bytes.includes(pages[0])).toBe(true);
});

test("a picture stays as it is when shrinking the others meets the limit", async () => {
	const context = await openTestContext();
	const jpeg = await createNoise(1, 200, 200).jpeg({ quality: 100 }).toBuffer();
	const choices = { format: "pictures", limitBytes: 1.9 * jpeg.length } as const;
	await shareAs(context, [await addScan(context, "Scan", [jpeg, jpeg])], choices);
	const files = await readSharedFiles(context);
	expect(files.filter(({ bytes }) => bytes.equals(jpeg))).toHaveLength(1);
});
