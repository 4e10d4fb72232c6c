import { PDFDocument, PDFString } from "@cantoo/pdf-lib";
import sharp from "sharp";
import { afterAll, describe, expect, test, vi } from "vitest";
import { createNodeDevice } from "../../support/devices";
import { createLockedPdf } from "../../support/generatedFiles";
import { startRecognizer } from "../../support/startRecognizer";
import { createTestDevice } from "../testContext";
import { launchTextApp, saveAndRead, saveDocument, writeSource } from "./textContext";

const PDF = "application/pdf";
const SENTENCE = "Le dépôt de garantie est rendu dans un délai de deux mois";

function drawPage(text) {
	const svg = `<svg width="800" height="400"><text x="400" y="220" font-size="48" font-family="sans-serif">${text}</text></svg>`;
	return sharp(Buffer.from(svg)).flatten({ background: "white" });
}

/** A string becomes a page of text, and a JPEG a page that is only a picture. */
async function createPdf(...contents) {
	const document = await PDFDocument.create();
	for (const content of contents) {
		const page = document.addPage([800, 400]);
		if (typeof content === "string") page.drawText(content, { x: 80, y: 300, size: 20 });
		else page.drawImage(await document.embedJpg(content), page.getSize());
	}
	return document.save();
}

function launchWithoutRecognizer() {
	return launchTextApp({
		...createNodeDevice(createTestDevice()),
		async writePdfPageImage() {},
		recognizeText: vi.fn(async () => []),
	});
}

const recognizer = await startRecognizer("");
afterAll(recognizer.stop);

function launchWithTesseract() {
	const device = createNodeDevice(createTestDevice());
	const recognizeText = (path) => recognizer.recognizeText(`${device.rootDirectory}/${path}`);
	return launchTextApp({ ...device, recognizeText });
}

describe("a PDF", () => {
	test("gives its own text without recognition", async () => {
		const app = await launchWithoutRecognizer();
		const id = await saveAndRead(app, "Business/Bail", [await createPdf(SENTENCE)], PDF);
		expect(await app.search.getDocumentText(id)).toBe(SENTENCE);
		expect(app.device.recognizeText).not.toHaveBeenCalled();
	});

	test("gives text whose font has a predefined character map", async () => {
		const document = await PDFDocument.create();
		const { context } = document;
		const CIDSystemInfo = { Registry: PDFString.of("Adobe"), Ordering: PDFString.of("Japan1") };
		const FontDescriptor = { FontName: "HeiseiMin-W3", Flags: 4 };
		const font = context.obj({
			Subtype: "Type0",
			Encoding: "90ms-RKSJ-H",
			DescendantFonts: [{ Subtype: "CIDFontType0", CIDSystemInfo, FontDescriptor }],
		});
		const { node } = document.addPage([800, 400]);
		const shiftJisText = "90bf8b818f91";
		const content = `BT ${node.newFontDictionary("F", font)} 20 Tf 80 300 Td <${shiftJisText}> Tj ET`;
		node.addContentStream(context.register(context.stream(content)));
		const app = await launchWithoutRecognizer();
		const id = await saveAndRead(app, "Business/Invoice", [await document.save()], PDF);
		expect(await app.search.getDocumentText(id)).toBe("請求書");
	});

	test("keeps apart two columns that are drawn from right to left", async () => {
		const document = await PDFDocument.create();
		const page = document.addPage([800, 400]);
		page.drawText("31.20", { x: 600, y: 200 });
		page.drawText("Total", { x: 80, y: 200 });
		const app = await launchWithoutRecognizer();
		const id = await saveAndRead(app, "Business/Bill", [await document.save()], PDF);
		expect(await app.search.getDocumentText(id)).toBe("31.20 Total");
	});

	test("has a page recognized whose only text is a header", async () => {
		const document = await PDFDocument.create();
		document.addPage([800, 400]).drawText(SENTENCE, { x: 20, y: 385, size: 10 });
		const app = await launchWithoutRecognizer();
		await saveAndRead(app, "Business/Fax", [await document.save()], PDF);
		expect(app.device.recognizeText).toHaveBeenCalledOnce();
	});

	test("has its picture-only page recognized", async () => {
		const app = await launchWithTesseract();
		const pdf = await createPdf(SENTENCE, await drawPage("Signature").jpeg().toBuffer());
		const id = await saveAndRead(app, "Business/Bail", [pdf], PDF);
		expect(await app.search.findInDocument(id, "signature")).toMatchObject([{ pageIndex: 1 }]);
	});

	test.each([
		["needs a password", () => createLockedPdf(2, "secret")],
		["cannot be parsed", async () => "%PDF-1.7\n%%EOF\n"],
	])("that %s leaves the queue without text", async (_description, createFile) => {
		const app = await launchWithoutRecognizer();
		await saveAndRead(app, "Business/Locked", [await createFile()], PDF);
		expect(await app.text.queue.getProgress("all")).toMatchObject({ readCount: 0, totalCount: 0 });
	});

	test("is read on after a page that keeps failing", async () => {
		const app = await launchWithoutRecognizer();
		app.device.writePdfPageImage = () => Promise.reject(new Error("RENDER_FAILED"));
		const id = await saveAndRead(app, "Business/Bail", [await createPdf("", SENTENCE)], PDF, 2);
		expect(await app.search.getDocumentText(id)).toBe(SENTENCE);
	});

	test("is given up on as a whole after it has ended the process three times", async () => {
		const app = await launchWithoutRecognizer();
		app.device.setForeground(false);
		const id = await saveDocument(app, "Business/Book", [await createPdf("", SENTENCE)], PDF, 2);
		const [{ sha256 }] = await app.library.queries.listStoredFiles(id);
		for (let attempt = 0; attempt < 3; attempt++) await app.text.queue.recordAttempt(sha256);
		await app.text.readDocument(id);
		expect(await app.text.queue.getProgress("all")).toMatchObject({ failedCount: 2 });
	});

	test("that is made from read pages takes their text", async () => {
		const app = await launchTextApp();
		const scanId = await saveAndRead(app, "Business/Scan", ["scanned words"]);
		const [{ sha256 }] = await app.library.queries.listStoredFiles(scanId);
		const pdf = await createPdf("");
		const pdfSha256 = await app.device.fileSystem.hashFile(
			(await writeSource(app, pdf)).path,
			"sha256",
		);
		await app.text.reusePageTexts(pdfSha256, [{ sha256, pageIndex: 0 }]);
		const id = await saveAndRead(app, "Business/Combined", [pdf], PDF);
		expect(await app.search.getDocumentText(id)).toBe("scanned words");
	});
});

test("a photo with an EXIF rotation is read upright, with accents and boxes", async () => {
	const app = await launchWithTesseract();
	const photo = await drawPage("Société")
		.rotate(270)
		.withMetadata({ orientation: 6 })
		.jpeg()
		.toBuffer();
	const id = await saveAndRead(app, "Business/Photo", [photo]);
	const [{ boxes }] = await app.search.findInDocument(id, "societe");
	expect(boxes).toMatchObject([
		{ text: "Société", x: expect.closeTo(0.5, 1), y: expect.closeTo(0.45, 1) },
	]);
});
