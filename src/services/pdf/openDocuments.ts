import type { Document } from "@/services/library/types";
import { sumSizes } from "@/utils/sumSizes";
import { assertWithinPdfLimit, listPages, openPdf, readDocuments } from "./sources";
import type { PdfJob, SourceDocument } from "./types";
import { writePdf } from "./writePdf";

export interface PagePreview {
	/** Unique among all documents. */
	id: string;
	documentId: string;
	pageIndex: number;
	kind: Document["kind"];
	/** An image, or a PDF that needs no password. */
	path: string;
}

export interface OpenedDocument extends Document {
	previews: PagePreview[];
	isSigned: boolean;
	needsPassword: boolean;
}

/** Returns the PDF or, because the system's renderer takes no password, a decrypted copy of it. */
export async function getRenderablePath(job: PdfJob, document: SourceDocument): Promise<string> {
	const [{ path }] = document.files;
	if (!(await openPdf(job, document)).needsPassword) return path;
	return job.workspace.memoize(`decrypted ${path}`, async () =>
		writePdf(job, { title: document.name, pages: await listPages(job, document) }),
	);
}

async function openDocument(job: PdfJob, document: SourceDocument): Promise<OpenedDocument> {
	const { id: documentId, kind, pages } = document;
	const pdf = kind === "pdf" ? await openPdf(job, document) : null;
	const pdfPath = pdf && (await getRenderablePath(job, document));
	const previews = (pdf?.pages ?? pages).map((_, pageIndex) => ({
		id: `${documentId}/${pageIndex}`,
		documentId,
		pageIndex,
		kind,
		path: pdfPath ?? pages[pageIndex].filePath,
	}));
	return {
		...document,
		previews,
		pageCount: previews.length,
		isSigned: pdf?.isSigned ?? false,
		needsPassword: pdf?.needsPassword ?? false,
	};
}

/** Returns what a screen shows of the documents, and prepares them for the next job. */
export async function openDocuments(job: PdfJob, ids: string[]): Promise<OpenedDocument[]> {
	const documents = await readDocuments(job, ids);
	assertWithinPdfLimit(sumSizes(documents.filter(({ kind }) => kind === "pdf")));
	const openedDocuments: OpenedDocument[] = [];
	for (const document of documents) openedDocuments.push(await openDocument(job, document));
	return openedDocuments;
}
