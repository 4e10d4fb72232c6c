import type { StoredFile } from "@/services/library/types";
import { selectPages } from "@/services/pdf/pageRanges";
import { recognizeFiles } from "@/services/pdf/recognition";
import { assertWithinPdfLimit, openPdf, readDocuments } from "@/services/pdf/sources";
import type { PdfJob, SourceDocument } from "@/services/pdf/types";
import { AppError, type ErrorCode } from "@/utils/AppError";
import { sumSizes } from "@/utils/sumSizes";
import { preparePdf } from "./preparePdf";
import { preparePicture } from "./preparePicture";
import type { DocumentSelection, ShareRequest, ShrinkableFile } from "./types";

// Android passes the URIs of a share in one transaction, whose size is limited to about 1 MB.
export const MAX_SHARED_FILE_COUNT = 500;

/** One file of a share. */
export interface FilePlan {
	/** An imported PDF that is shared unchanged unless a rewritten one has to be smaller. */
	original?: SourceDocument;
	prepareFile(job: PdfJob): Promise<ShrinkableFile>;
}

export function assertFileCount(fileCount: number, errorCode: ErrorCode): void {
	if (fileCount <= MAX_SHARED_FILE_COUNT) return;
	throw new AppError(errorCode, `fileCount ${fileCount} exceeds MAX_SHARED_FILE_COUNT`, {
		values: { maxCount: MAX_SHARED_FILE_COUNT },
	});
}

async function readSelections(job: PdfJob, request: ShareRequest): Promise<DocumentSelection[]> {
	const documents = await readDocuments(job, request.documentIds);
	return documents.flatMap((document) => {
		const pages = request.pages?.filter(({ documentId }) => documentId === document.id);
		if (pages?.length === 0) return [];
		if (!pages || pages.length === document.pageCount) return { document };
		return { document, pageIndexes: pages.map(({ pageIndex }) => pageIndex) };
	});
}

function listSourceFiles(
	selections: DocumentSelection[],
	kind: SourceDocument["kind"],
): StoredFile[] {
	return selections.flatMap(({ document, pageIndexes }) => {
		if (document.kind !== kind) return [];
		return kind === "images" && pageIndexes
			? selectPages(document.files, pageIndexes)
			: document.files;
	});
}

function planPdf(selections: DocumentSelection[]): FilePlan {
	const [{ document, pageIndexes }] = selections;
	const isUntouched = selections.length === 1 && document.kind === "pdf" && !pageIndexes;
	return {
		original: isUntouched ? document : undefined,
		prepareFile: (job) => preparePdf(job, selections),
	};
}

async function planPictures(job: PdfJob, selections: DocumentSelection[]): Promise<FilePlan[]> {
	const plans: FilePlan[] = [];
	for (const selection of selections) {
		const pageCount =
			selection.document.pageCount || (await openPdf(job, selection.document)).pages.length;
		const document = { ...selection.document, pageCount };
		for (const pageIndex of selection.pageIndexes ?? Array(pageCount).keys()) {
			plans.push({ prepareFile: (fileJob) => preparePicture(fileJob, document, pageIndex) });
		}
	}
	assertFileCount(plans.length, "sharing.errors.tooManyPictures");
	return plans;
}

export async function planFiles(job: PdfJob, request: ShareRequest): Promise<FilePlan[]> {
	const { format, pages, limitBytes } = request;
	assertFileCount(request.documentIds.length, "sharing.errors.tooMany");
	const selections = await readSelections(job, request);
	const imageFiles = listSourceFiles(selections, "images");
	const pdfBytes = sumSizes(listSourceFiles(selections, "pdf"));
	const opensPdfs = format !== "separatePdfs" || pages !== undefined || limitBytes !== undefined;
	if (opensPdfs) assertWithinPdfLimit(pdfBytes);
	if (format === "pictures") return planPictures(job, selections);

	const isCombined = format === "pdf" && selections.length > 1;
	if (isCombined && limitBytes === undefined) assertWithinPdfLimit(pdfBytes + sumSizes(imageFiles));
	await recognizeFiles(job, imageFiles);
	return isCombined ? [planPdf(selections)] : selections.map((selection) => planPdf([selection]));
}
