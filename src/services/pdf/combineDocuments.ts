import { parseName } from "@/services/library/names";
import type { Document, DocumentLocation, UndoHandle } from "@/services/library/types";
import { MAX_SCAN_PAGE_COUNT } from "@/utils/limits";
import { sumSizes } from "@/utils/sumSizes";
import {
	commitChanges,
	createImageContent,
	createPdfContent,
	type NewContent,
} from "./documentContent";
import { type OpenedDocument, openDocuments } from "./openDocuments";
import { recognizeFiles } from "./recognition";
import { assertWithinPdfLimit, listPages, openPdf, readDocuments } from "./sources";
import type { OutputPage, PdfJob, SourceDocument } from "./types";

export interface CombineRequest {
	/** In the order of their pages in the result. */
	documentIds: string[];
	name: string;
	location: DocumentLocation;
	/** A digitally signed original always stays, because the result lacks its signature. */
	deletesOriginals: boolean;
}

export function countPages(documents: Document[]): number {
	return documents.reduce((total, { pageCount }) => total + pageCount, 0);
}

/** Scans and pictures stay editable pages, up to as many as a scan can have. */
export function isCombinedAsPdf(documents: Document[]): boolean {
	return (
		countPages(documents) > MAX_SCAN_PAGE_COUNT || documents.some(({ kind }) => kind === "pdf")
	);
}

function assertCombinable(documents: Document[]): void {
	if (isCombinedAsPdf(documents)) assertWithinPdfLimit(sumSizes(documents));
}

/** Refuses a selection that is too large before it reads any file. */
export async function openForCombining(job: PdfJob, ids: string[]): Promise<OpenedDocument[]> {
	assertCombinable(await job.library.queries.listDocumentsByIds(ids));
	return openDocuments(job, ids);
}

export async function listUnsignedIds(job: PdfJob, documents: SourceDocument[]): Promise<string[]> {
	const ids: string[] = [];
	for (const document of documents) {
		const isSigned = document.kind === "pdf" && (await openPdf(job, document)).isSigned;
		if (!isSigned) ids.push(document.id);
	}
	return ids;
}

async function combineAsPdf(
	job: PdfJob,
	documents: SourceDocument[],
	title: string,
): Promise<NewContent> {
	const pages: OutputPage[] = [];
	for (const document of documents) pages.push(...(await listPages(job, document)));
	const imagePages = pages.filter(({ kind }) => kind === "image");
	await recognizeFiles(job, imagePages);
	return createPdfContent(job, { title, pages });
}

export async function combineDocuments(job: PdfJob, request: CombineRequest): Promise<UndoHandle> {
	const { documentIds, location, deletesOriginals } = request;
	const name = parseName(request.name, "document");
	const documents = await readDocuments(job, documentIds);
	assertCombinable(documents);
	const imagePages = documents.flatMap((document) => document.pages);
	const content = isCombinedAsPdf(documents)
		? await combineAsPdf(job, documents, name)
		: await createImageContent(job, imagePages);
	const isScan = content.kind === "images" && documents.every(({ source }) => source === "scan");
	const id = job.device.createUuid();
	return commitChanges(job, {
		additions: [{ ...content, id, name, location, source: isScan ? "scan" : "import" }],
		deletedIds: deletesOriginals ? await listUnsignedIds(job, documents) : [],
	});
}
