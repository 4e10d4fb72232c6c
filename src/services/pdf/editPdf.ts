import type { UndoHandle } from "@/services/library/types";
import { AppError } from "@/utils/AppError";
import { sumSizes } from "@/utils/sumSizes";
import { commitChanges, createPdfContent, describePdfFile } from "./documentContent";
import { selectPages } from "./pageRanges";
import { recognizeNewPages } from "./recognition";
import { assertWithinPdfLimit, listPages, openPdf, readDocuments } from "./sources";
import type { OutputPage, PdfJob } from "./types";
import type { FileChunk } from "./writing/chunks";

/** A page of the PDF, or a scanned JPEG, turned clockwise. */
export type EditedPage = { quarterTurns: number } & ({ pageIndex: number } | { scan: FileChunk });

export interface EditRequest {
	documentId: string;
	/** Of the document whose pages the indexes refer to. */
	updatedAt: number;
	pages: EditedPage[];
	/** The name of the copy that takes the edit of a digitally signed PDF. */
	copyName: string;
}

async function resolvePage(
	{ device }: PdfJob,
	page: EditedPage,
	sourcePages: OutputPage[],
): Promise<OutputPage> {
	const { quarterTurns } = page;
	if ("pageIndex" in page)
		return { ...selectPages(sourcePages, [page.pageIndex])[0], quarterTurns };
	const filePath = page.scan.path;
	const sha256 = await device.fileSystem.hashFile(filePath, "sha256");
	return { kind: "image", mimeType: "image/jpeg", filePath, sha256, quarterTurns };
}

export async function editPdf(job: PdfJob, request: EditRequest): Promise<UndoHandle> {
	const [document] = await readDocuments(job, [request.documentId]);
	if (document.updatedAt !== request.updatedAt) {
		throw new AppError("pdf.errors.changed", "request.updatedAt differs from the document's");
	}
	if (request.pages.length === 0) throw new RangeError("request.pages is empty");
	const scans = request.pages.flatMap((page) => ("scan" in page ? page.scan : []));
	if (scans.length > 0) assertWithinPdfLimit(sumSizes([document, ...scans]));

	const sourcePages = await listPages(job, document);
	const pages: OutputPage[] = [];
	for (const page of request.pages) pages.push(await resolvePage(job, page, sourcePages));
	await recognizeNewPages(
		job,
		pages.filter((page) => page.kind === "image"),
	);

	const { id, name, source, documentDate, categoryId, folderId, files } = document;
	const { isSigned } = await openPdf(job, document);
	const title = isSigned ? request.copyName : name;
	const fallback = isSigned ? undefined : describePdfFile(files[0].path);
	const content = await createPdfContent(job, { title, pages, keepsAttachments: true }, fallback);
	if (!isSigned) return commitChanges(job, { replacements: [{ ...content, id }] });

	const location = { categoryId, folderId };
	const copy = { id: job.device.createUuid(), name: title, location, source, documentDate };
	return commitChanges(job, { additions: [{ ...content, ...copy }] });
}
