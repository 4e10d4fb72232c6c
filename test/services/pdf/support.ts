import { createSynchronousDevice } from "../../support/devices/core";
import { buildPdf } from "../../support/generatedPdfs";
import {
	addPdf,
	combineAll,
	openPdfContext,
	readDocumentFiles,
	splitIntoParts,
} from "../../support/pdfContext";
import { createTestDevice } from "../testContext";

export function openTestContext() {
	return openPdfContext(createTestDevice(createSynchronousDevice()));
}

/** Returns the combination of a page with the text "Cover" and `pdfs`. */
export async function combineWithCover(...pdfs: Uint8Array[]) {
	const context = await openTestContext();
	const documents = [];
	for (const [index, bytes] of [await buildPdf(["Cover"]), ...pdfs].entries()) {
		documents.push(await addPdf(context, `Source ${index}`, bytes));
	}
	await combineAll(context, documents);
	return (await readDocumentFiles(context, "Combined"))[0];
}

export async function extractPages(pdf: Uint8Array, pageIndexes: number[]) {
	const context = await openTestContext();
	await splitIntoParts(context, await addPdf(context, "Source", pdf), [pageIndexes]);
	return (await readDocumentFiles(context, "Part 1"))[0];
}
