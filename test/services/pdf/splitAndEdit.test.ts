import { degrees } from "@cantoo/pdf-lib";
import { describe, expect, test, vi } from "vitest";
import { type EditedPage, editPdf } from "@/services/pdf/editPdf";
import { cutIntoParts, formatPageRanges } from "@/services/pdf/pageRanges";
import { createImage } from "../../support/generatedFiles";
import { buildPdf, createSignedPdf } from "../../support/generatedPdfs";
import { readPages, readPageTexts } from "../../support/inspectPdf";
import { assertFilesMatchRows } from "../../support/library";
import {
	addPdf,
	addScan,
	findDocument,
	listNames,
	readDocumentFiles,
	splitIntoParts,
} from "../../support/pdfContext";
import { readPdf } from "../../support/readPdf";
import { openTestContext } from "./support";

const jpegs = await Promise.all([200, 300, 400].map((width) => createImage("jpeg", { width })));
const pdf = await buildPdf(["One", "Two", "Three"], async (document) => {
	document.getPage(2).setRotation(degrees(270));
	await document.attach(Buffer.from("<invoice/>"), "invoice.xml");
});

test("cuts follow the chosen pages", () => {
	expect(cutIntoParts(5, new Set([0, 2]))).toEqual([[0], [1, 2], [3, 4]]);
});

test("consecutive pages are named as a range", () => {
	expect(formatPageRanges([0, 1, 2, 6, 8, 9])).toBe("1–3, 7, 9–10");
});

describe("splitting", () => {
	test("a scan gives scans of the same page files, each with a thumbnail", async () => {
		const context = await openTestContext();
		await splitIntoParts(context, await addScan(context, "Scan", jpegs), [[0], [1, 2]]);
		expect(await readDocumentFiles(context, "Part 2")).toEqual(jpegs.slice(1));
		for (const name of ["Part 1", "Part 2"]) {
			const expected = { source: "scan", thumbnailPath: expect.any(String) };
			expect(await findDocument(context, name)).toMatchObject(expected);
		}
	});

	test("a PDF gives PDFs of the chosen pages, and leaves it unchanged", async () => {
		const context = await openTestContext();
		await splitIntoParts(context, await addPdf(context, "Form", pdf), [[0, 2], [1]]);
		const [part] = await readDocumentFiles(context, "Part 1");
		expect(await readPageTexts(part)).toEqual(["One", "Three"]);
		expect(await readDocumentFiles(context, "Form")).toEqual([pdf]);
	});

	test("is undone together with the deletion of the original", async () => {
		const context = await openTestContext();
		const scan = await addScan(context, "Scan", jpegs);
		const change = await splitIntoParts(context, scan, [[0], [1, 2]], { deletesOriginal: true });
		expect(await listNames(context)).toEqual(["Part 1", "Part 2"]);
		await change.undo();
		expect(await listNames(context)).toEqual(["Scan"]);
		expect(await readDocumentFiles(context, "Scan")).toEqual(jpegs);
		await assertFilesMatchRows(context);
	});

	test("adds no part when one names a page that does not exist", async () => {
		const context = await openTestContext();
		const form = await addPdf(context, "Form", pdf);
		await expect(splitIntoParts(context, form, [[0], [3]])).rejects.toThrow(RangeError);
		expect(await listNames(context)).toEqual(["Form"]);
	});
});

describe("editing a PDF", () => {
	async function applyEdit(bytes: Uint8Array, pages: EditedPage[], requestFields = {}) {
		const context = await openTestContext();
		const { id: documentId, updatedAt } = await addPdf(context, "Form", bytes);
		await context.device.fileSystem.writeFile("cache/scan.jpg", jpegs[0]);
		const run = { text: "Annex", x: 20, y: 20, width: 100, height: 20 };
		vi.spyOn(context.device, "recognizeText").mockResolvedValue([[run]]);
		const request = { documentId, updatedAt, pages, copyName: "Copy", ...requestFields };
		const change = await context.workspace.runJob((job) => editPdf(job, request));
		const [edited] = await readDocumentFiles(context, "Form");
		return { context, change, edited };
	}

	const SECOND_PAGE = { pageIndex: 1, quarterTurns: 0 };

	test("reorders, rotates and removes pages", async () => {
		const { edited } = await applyEdit(pdf, [{ pageIndex: 2, quarterTurns: 2 }, SECOND_PAGE]);
		expect(await readPages(edited)).toMatchObject([
			{ text: "Three", rotation: 90 },
			{ text: "Two", rotation: 0 },
		]);
	});

	test("adds a scanned page unchanged and searchable, and updates the page count", async () => {
		const scan = { path: "cache/scan.jpg", sizeBytes: jpegs[0].length };
		const { context, edited } = await applyEdit(pdf, [{ scan, quarterTurns: 0 }, SECOND_PAGE]);
		expect(edited.includes(jpegs[0])).toBe(true);
		expect(await readPageTexts(edited)).toEqual(["Annex", "Two"]);
		expect(await findDocument(context, "Form")).toMatchObject({ kind: "pdf", pageCount: 2 });
	});

	test("keeps its attachments when pages are removed", async () => {
		const { edited } = await applyEdit(pdf, [SECOND_PAGE]);
		const attachments = await readPdf(edited, (document) => document.getAttachments());
		expect(Object.keys(attachments)).toEqual(["invoice.xml"]);
	});

	test("is undone byte for byte", async () => {
		const { context, change } = await applyEdit(pdf, [SECOND_PAGE]);
		await change.undo();
		expect(await readDocumentFiles(context, "Form")).toEqual([pdf]);
	});

	test("leaves a signed file unchanged, and saves a copy without the signature", async () => {
		const signed = await createSignedPdf(["One", "Two"]);
		const { context, edited } = await applyEdit(signed, [{ pageIndex: 0, quarterTurns: 1 }]);
		expect(edited).toEqual(signed);
		const [copy] = await readDocumentFiles(context, "Copy");
		expect(await readPageTexts(copy)).toEqual(["One"]);
		expect(copy.includes("/ByteRange")).toBe(false);
	});

	test("is refused when the document has changed since it was opened", async () => {
		await expect(applyEdit(pdf, [SECOND_PAGE], { updatedAt: 1 })).rejects.toMatchObject({
			code: "pdf.errors.changed",
		});
	});
});
