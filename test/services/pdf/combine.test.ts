import { describe, expect, test, vi } from "vitest";
import { openForCombining } from "@/services/pdf/combineDocuments";
import { PdfService } from "@/services/pdf/PdfService";
import { MAX_PDF_BYTES } from "@/utils/limits";
import { FAULT_MODES, runWithEachFault } from "../../support/faults";
import { createImage } from "../../support/generatedFiles";
import { buildPdf, createSignedPdf } from "../../support/generatedPdfs";
import { readPageTexts } from "../../support/inspectPdf";
import { assertFilesMatchRows, readTables, reopenAndSweep } from "../../support/library";
import {
	addPdf,
	addPicture,
	addScan,
	combineAll,
	findDocument,
	listNames,
	openPdfContext,
	readDocumentFiles,
} from "../../support/pdfContext";
import { openTestContext } from "./support";

const [jpeg, otherJpeg, png, pdf] = await Promise.all([
	createImage("jpeg", { width: 30, height: 40 }),
	createImage("jpeg", { width: 200 }),
	createImage("png"),
	buildPdf(["First", "Second"]),
]);

async function addScanAndPdf(context) {
	return [await addScan(context, "Scan", [jpeg]), await addPdf(context, "Form", pdf)];
}

describe("without a PDF", () => {
	test("scans become one scan with the same page files, in the chosen order", async () => {
		const context = await openTestContext();
		const first = await addScan(context, "A", [jpeg]);
		const second = await addScan(context, "B", [otherJpeg]);
		await combineAll(context, [second, first]);
		expect(await findDocument(context, "Combined")).toMatchObject({
			kind: "images",
			source: "scan",
		});
		expect(await readDocumentFiles(context, "Combined")).toEqual([otherJpeg, jpeg]);
	});

	test("a picture keeps its file", async () => {
		const context = await openTestContext();
		const documents = [await addScan(context, "A", [jpeg]), await addPicture(context, "B", png)];
		await combineAll(context, documents);
		expect(await readDocumentFiles(context, "Combined")).toEqual([jpeg, png]);
	});

	test("more pages than a scan can have become a PDF", async () => {
		const context = await openTestContext();
		const longScan = await addScan(context, "A", Array(100).fill(jpeg));
		await context.text.setEnabled(false);
		await combineAll(context, [longScan, await addScan(context, "B", [jpeg])]);
		expect(await findDocument(context, "Combined")).toMatchObject({ kind: "pdf", pageCount: 101 });
	});
});

test("a scan joins a PDF with its JPEG unchanged and its text searchable", async () => {
	const context = await openTestContext();
	const run = { text: "Scanned", x: 2, y: 2, width: 10, height: 2 };
	vi.spyOn(context.device, "recognizeText").mockResolvedValue([[run]]);
	await combineAll(context, await addScanAndPdf(context));
	const [combined] = await readDocumentFiles(context, "Combined");
	expect(await readPageTexts(combined)).toEqual(["Scanned", "First", "Second"]);
	expect(combined.includes(jpeg)).toBe(true);
});

describe("the originals", () => {
	test.each([
		["stay by default", false, ["Combined", "Form", "Scan"]],
		["are deleted on request", true, ["Combined"]],
	])("%s", async (_title, deletesOriginals, expectedNames) => {
		const context = await openTestContext();
		await combineAll(context, await addScanAndPdf(context), { deletesOriginals });
		expect(await listNames(context)).toEqual(expectedNames);
	});

	test("stay when they are digitally signed", async () => {
		const context = await openTestContext();
		const signed = await addPdf(context, "Signed", await createSignedPdf(["Lease"]));
		const documents = [signed, await addScan(context, "Scan", [jpeg])];
		await combineAll(context, documents, { deletesOriginals: true });
		expect(await listNames(context)).toEqual(["Combined", "Signed"]);
	});

	test("come back exactly with Undo", async () => {
		const context = await openTestContext();
		const documents = await addScanAndPdf(context);
		const change = await combineAll(context, documents, { deletesOriginals: true });
		await change.undo();
		expect(await listNames(context)).toEqual(["Form", "Scan"]);
		expect(await findDocument(context, "Scan")).toEqual(documents[0]);
		await assertFilesMatchRows(context);
	});
});

test.each(["opening", "recognizing", "preparing", "writing", "saving"])(
	"a cancellation while %s changes nothing",
	async (cancelledPhase) => {
		const context = await openTestContext();
		const controller = new AbortController();
		const combining = combineAll(context, await addScanAndPdf(context), {
			deletesOriginals: true,
			signal: controller.signal,
			onProgress: ({ phase }) => phase === cancelledPhase && controller.abort(),
		});
		await expect(combining).rejects.toMatchObject({ code: "library.errors.cancelled" });
		expect(await listNames(context)).toEqual(["Form", "Scan"]);
		await assertFilesMatchRows(context);
	},
);

test.each(FAULT_MODES)("a %s at any step leaves the originals or the result", async (mode) => {
	const template = await openTestContext();
	await template.text.setEnabled(false);
	const documents = await addScanAndPdf(template);
	await template.device.fileSystem.deleteDirectory("cache/sources");
	await template.text.waitForBackgroundWork();
	await template.library.close();
	await runWithEachFault(mode, {
		template: template.device,
		setUp: openPdfContext,
		runOperation: (context) => combineAll(context, documents, { deletesOriginals: true }),
		async verify(device, _fixture, hasSucceeded) {
			const names = await listNames(await reopenAndSweep(device));
			const allowedStates = hasSucceeded ? [["Combined"]] : [["Combined"], ["Form", "Scan"]];
			expect(allowedStates).toContainEqual(names);
		},
	});
});

test("refuses a result over the limit before it reads a file", async () => {
	const context = await openTestContext();
	const documents = await addScanAndPdf(context);
	await context.library.database.runUserTransaction((connection) =>
		connection.execute("UPDATE documents SET sizeBytes = ?", [MAX_PDF_BYTES / 2 + 1]),
	);
	const hashFile = vi.spyOn(context.device.fileSystem, "hashFile");
	const ids = documents.map(({ id }) => id);
	await expect(context.workspace.runJob((job) => openForCombining(job, ids))).rejects.toMatchObject(
		{
			code: "pdf.errors.tooLarge",
			values: { megabytes: 101, maxMegabytes: 100 },
		},
	);
	expect(hashFile).not.toHaveBeenCalled();
});

test.each([
	["Scan", 0],
	["Form", 1],
])("names the damaged %s, and gives its file no new checksum", async (name, index) => {
	const context = await openTestContext();
	const documents = await addScanAndPdf(context);
	await context.device.fileSystem.writeFile(documents[index].pages[0].filePath, otherJpeg);
	await expect(combineAll(context, documents)).rejects.toMatchObject({
		code: "pdf.errors.damaged",
		values: { name },
	});
	expect((await readTables(context)).documents).toHaveLength(2);
});

test.each([
	["closing the screen", (context) => context.workspace.clear()],
	["a reset", (context) => context.pdf.stopForReset()],
	["the next launch", (context) => new PdfService(context).cleanUpAfterLaunch()],
])("%s deletes the temporary files", async (_title, cleanUp) => {
	const context = await openTestContext();
	await combineAll(context, await addScanAndPdf(context));
	expect(await context.device.fileSystem.listDirectory("cache/pdf")).toHaveLength(1);
	await cleanUp(context);
	expect(await context.device.fileSystem.listDirectory("cache/pdf")).toEqual([]);
});
