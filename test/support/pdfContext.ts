import assert from "node:assert/strict";
import sharp from "sharp";
import type { NewDocument } from "@/services/library/types";
import { LockService } from "@/services/lock/LockService";
import { type CombineRequest, combineDocuments } from "@/services/pdf/combineDocuments";
import { PdfService } from "@/services/pdf/PdfService";
import type { TaskOptions } from "@/services/pdf/PdfTask";
import { splitDocument } from "@/services/pdf/splitDocument";
import { DocumentSharing } from "@/services/share/DocumentSharing";
import { prepareShare } from "@/services/share/prepareShare";
import { ShareService } from "@/services/share/ShareService";
import type { ShareRequest } from "@/services/share/types";
import { TextService } from "@/services/text/TextService";
import { createNodeDevice } from "./devices";
import type { NodeCoreDevice } from "./devices/core";
import { createNewDocument, getLocation, openContext, readTables } from "./library";

/** Text is read only on request, because the background queue waits for an unlock. */
export async function openPdfContext(core: NodeCoreDevice) {
	const context = await openContext(createNodeDevice(core));
	const text = new TextService(context, new LockService(context));
	text.start();
	const pdf = new PdfService({ ...context, text });
	const sharing = new ShareService(context);
	const documentSharing = new DocumentSharing(sharing, pdf);
	return { ...context, text, pdf, sharing, documentSharing, workspace: pdf.createWorkspace() };
}

export type PdfTestContext = Awaited<ReturnType<typeof openPdfContext>>;

export async function findDocument(context: PdfTestContext, name: string) {
	const { documents } = await readTables(context);
	const id = documents.find((document) => document.name === name)?.id ?? "";
	const document = await context.library.queries.getDocument(id);
	assert(document, `No document is named ${name}`);
	return document;
}

export async function listNames(context: PdfTestContext) {
	return (await readTables(context)).documents.map(({ name }) => name).sort();
}

async function addFiles(
	context: PdfTestContext,
	name: string,
	files: Uint8Array[],
	fields: Partial<NewDocument>,
) {
	const document = await createNewDocument(context, name, { pageCount: files.length });
	for (const [index, page] of document.pages.entries()) {
		await context.device.fileSystem.writeFile(page.sourcePath, files[index]);
		const image = fields.kind === "pdf" ? null : await sharp(files[index]).metadata();
		const mimeType = image ? `image/${image.format}` : "application/pdf";
		Object.assign(page, { mimeType, width: 0, height: 0 }, image?.autoOrient);
	}
	await context.library.writer.addDocument({ ...document, ...fields });
	return findDocument(context, name);
}

export function addScan(context: PdfTestContext, name: string, jpegs: Uint8Array[]) {
	return addFiles(context, name, jpegs, {});
}

export function addPicture(context: PdfTestContext, name: string, bytes: Uint8Array) {
	return addFiles(context, name, [bytes], { source: "import" });
}

/** A `pageCount` of 0 is unknown, as for a protected file. */
export function addPdf(context: PdfTestContext, name: string, bytes: Uint8Array, pageCount = 0) {
	return addFiles(context, name, [bytes], { source: "import", kind: "pdf", pageCount });
}

export async function readDocumentFiles(context: PdfTestContext, name: string) {
	const { pages } = await findDocument(context, name);
	const { readFile } = context.device.fileSystem;
	return Promise.all(pages.map(async ({ filePath }) => Buffer.from(await readFile(filePath))));
}

/** Returns the files of the last share sheet. */
export function readSharedFiles({ device }: PdfTestContext) {
	return Promise.all(
		device.shareSheets[device.shareSheets.length - 1].map(async ({ path }) => ({
			name: path.slice(path.lastIndexOf("/") + 1),
			bytes: Buffer.from(await device.fileSystem.readFile(path)),
		})),
	);
}

/** Combines `documents` into one named "Combined". */
export async function combineAll(
	context: PdfTestContext,
	documents: { id: string }[],
	{ deletesOriginals = false, ...options }: Partial<CombineRequest> & TaskOptions = {},
) {
	const location = await getLocation(context, "Business");
	const documentIds = documents.map(({ id }) => id);
	const request = { documentIds, name: "Combined", location, deletesOriginals };
	return context.workspace.runJob((job) => combineDocuments(job, request), options);
}

/** Splits `document` into "Part 1", "Part 2" and so on. */
export function splitIntoParts(
	context: PdfTestContext,
	document: { id: string },
	pageLists: number[][],
	{ deletesOriginal = false } = {},
) {
	const parts = pageLists.map((pageIndexes, index) => ({ name: `Part ${index + 1}`, pageIndexes }));
	const request = { documentId: document.id, parts, deletesOriginal };
	return context.workspace.runJob((job) => splitDocument(job, request));
}

export async function shareAs(
	{ workspace, documentSharing }: PdfTestContext,
	documents: { id: string }[],
	choices: Partial<ShareRequest> = {},
) {
	const request = {
		documentIds: documents.map(({ id }) => id),
		format: "pdf",
		...choices,
	} as const;
	const share = await workspace.runJob((job) => prepareShare(job, request));
	await documentSharing.sharePrepared(workspace, share);
	return share;
}
