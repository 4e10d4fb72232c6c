import sharp from "sharp";
import { describe, expect, test, vi } from "vitest";
import { createImage } from "../../support/generatedFiles";
import {
	buildPdf,
	createEncryptedPdf,
	createNoise,
	createSignedPdf,
} from "../../support/generatedPdfs";
import { readPageTexts } from "../../support/inspectPdf";
import { addPdf, addPicture, addScan, readSharedFiles, shareAs } from "../../support/pdfContext";
import { openTestContext } from "../pdf/support";

const jpegs = await Promise.all([200, 300].map((width) => createImage("jpeg", { width })));
const [png, pdf] = await Promise.all([createImage("png"), buildPdf(["One", "Two"])]);
const largeJpeg = await createNoise(1, 200, 200).jpeg({ quality: 100 }).toBuffer();

async function openLibrary() {
	const context = await openTestContext();
	const scan = await addScan(context, "Scan", jpegs);
	const map = await addPicture(context, "Map", png);
	return { context, scan, map, form: await addPdf(context, "Form", pdf, 2) };
}

test("one PDF has the pages of all documents in order", async () => {
	const { context, scan, map, form } = await openLibrary();
	await shareAs(context, [map, form, scan]);
	const [file, ...otherFiles] = await readSharedFiles(context);
	expect(otherFiles).toEqual([]);
	expect(await readPageTexts(file.bytes)).toEqual(["", "One", "Two", "", ""]);
});

test("separate PDFs include an untouched import byte for byte", async () => {
	const { context, scan, map, form } = await openLibrary();
	await shareAs(context, [scan, map, form], { format: "separatePdfs" });
	const files = await readSharedFiles(context);
	expect(files.map(({ name }) => name)).toEqual(["Scan.pdf", "Map.pdf", "Form.pdf"]);
	expect(files[2].bytes).toEqual(pdf);
});

test("the announced size is that of the shared files", async () => {
	const { context, scan, map, form } = await openLibrary();
	const { sizeBytes } = await shareAs(context, [scan, map, form]);
	expect((await readSharedFiles(context))[0].bytes).toHaveLength(sizeBytes);
});

test("only the chosen pages are shared", async () => {
	const { context, scan, map, form } = await openLibrary();
	const pages = [form, scan].map(({ id }) => ({ documentId: id, pageIndex: 1 }));
	await shareAs(context, [form, map, scan], { pages });
	const [{ bytes }] = await readSharedFiles(context);
	expect(await readPageTexts(bytes)).toEqual(["Two", ""]);
	expect(jpegs.map((jpeg) => bytes.includes(jpeg))).toEqual([false, true]);
});

describe("pictures", () => {
	test("of scans and imports are their own files", async () => {
		const { context, scan, map } = await openLibrary();
		await shareAs(context, [scan, map], { format: "pictures" });
		expect(await readSharedFiles(context)).toEqual([
			{ name: "Scan 1.jpg", bytes: jpegs[0] },
			{ name: "Scan 2.jpg", bytes: jpegs[1] },
			{ name: "Map.png", bytes: png },
		]);
	});

	test.each([
		["an A4 PDF", pdf],
		[
			"an A4 PDF with a larger crop box",
			buildPdf(["One", "Two"], (source) => source.getPage(1).setCropBox(-9, -9, 2000, 900)),
		],
	])("of %s are rendered at 200 dpi", async (_title, source) => {
		const context = await openTestContext();
		const form = await addPdf(context, "Form", await source, 2);
		vi.spyOn(context.device, "writePdfPageImage").mockImplementation(async ({ targetPath, size }) =>
			context.device.fileSystem.writeFile(targetPath, await createImage("jpeg", size)),
		);
		const pages = [{ documentId: form.id, pageIndex: 1 }];
		await shareAs(context, [form], { format: "pictures", pages });
		const [{ name, bytes }] = await readSharedFiles(context);
		expect(name).toBe("Form 2.jpg");
		expect((await sharp(bytes).metadata()).width).toBeCloseTo(1654, -1);
	});

	test("are refused when one share sheet cannot take them", async () => {
		const context = await openTestContext();
		const book = await addPdf(context, "Book", pdf, 501);
		await expect(shareAs(context, [book], { format: "pictures" })).rejects.toMatchObject({
			code: "sharing.errors.tooManyPictures",
		});
	});
});

describe.each([
	["password", createEncryptedPdf(["One", "Two"], "secret"), "losesPassword"],
	["signature", createSignedPdf(["One", "Two"]), "losesSignature"],
])("a PDF with a %s", (_title, source, flag) => {
	test("keeps it when it is shared whole", async () => {
		const context = await openTestContext();
		await shareAs(context, [await addPdf(context, "Lease", await source)], { limitBytes: 1e6 });
		expect((await readSharedFiles(context))[0].bytes).toEqual(await source);
	});

	test("keeps it when shrinking another file meets the limit", async () => {
		const context = await openTestContext();
		const documents = [
			await addPdf(context, "Lease", await source),
			await addScan(context, "Scan", [largeJpeg]),
		];
		const choices = { format: "separatePdfs", limitBytes: largeJpeg.length } as const;
		expect((await shareAs(context, documents, choices)).isWithinLimit).toBe(true);
		expect((await readSharedFiles(context))[0].bytes).toEqual(await source);
	});

	test("is reported to lose it when only a rewrite meets the limit", async () => {
		const context = await openTestContext();
		const paddedSource = Buffer.concat([await source, Buffer.alloc(9000, " ")]);
		const lease = await addPdf(context, "Lease", paddedSource);
		context.workspace.passwords.set(lease.id, "secret");
		expect(await shareAs(context, [lease], { limitBytes: 9000 })).toMatchObject({
			isWithinLimit: true,
			files: [{ [flag]: true }],
		});
	});

	test("is reported to lose it when some pages are shared", async () => {
		const context = await openTestContext();
		const lease = await addPdf(context, "Lease", await source);
		context.workspace.passwords.set(lease.id, "secret");
		const pages = [{ documentId: lease.id, pageIndex: 0 }];
		expect((await shareAs(context, [lease], { pages })).files[0][flag]).toBe(true);
	});
});
