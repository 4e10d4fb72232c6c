import type { StoredFile } from "@/services/library/types";
import { selectPages } from "@/services/pdf/pageRanges";
import { recognizeFiles } from "@/services/pdf/recognition";
import { fitImages } from "@/services/pdf/shrinking/fitImages";
import {
	assertDocumentIntact,
	assertWithinPdfLimit,
	openPdf,
	readDocuments,
} from "@/services/pdf/sources";
import type { PdfJob, SourceDocument } from "@/services/pdf/types";
import { getChunksSize } from "@/services/pdf/writing/chunks";
import { AppError, type ErrorCode } from "@/utils/AppError";
import { sumSizes } from "@/utils/sumSizes";
import { prepareOriginal, preparePdf } from "./preparePdf";
import { preparePicture } from "./preparePicture";
import type {
	DocumentSelection,
	PreparedFile,
	PreparedShare,
	ShareRequest,
	ShrinkableFile,
} from "./types";

// Android passes the URIs of a share in one transaction, whose size is limited to about 1 MB.
export const MAX_SHARED_FILE_COUNT = 500;

/** The dictionary of a replaced image can be this much longer than that of its original. */
const DICTIONARY_RESERVE_BYTES = 64;

/** One file of a share. */
interface FilePlan {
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

function getTotalSize(files: PreparedFile[]): number {
	return files.reduce((total, { chunks }) => total + getChunksSize(chunks), 0);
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

async function planFiles(job: PdfJob, request: ShareRequest): Promise<FilePlan[]> {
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

/** Several files report their count as progress, and a single one its own phases. */
async function mapPlans<Result>(
	job: PdfJob,
	plans: FilePlan[],
	mapPlan: (plan: FilePlan, fileJob: PdfJob) => Promise<Result>,
): Promise<Result[]> {
	const fileJob = plans.length === 1 ? job : { ...job, task: job.task.createSubtask() };
	const results: Result[] = [];
	job.task.startPhase("preparing", plans.length);
	for (const plan of plans) {
		results.push(await mapPlan(plan, fileJob));
		await job.task.runCheckpoint(1);
	}
	return results;
}

/** Works out the files of a share and their exact size. It writes only the shrunk pictures. */
export async function prepareShare(job: PdfJob, request: ShareRequest): Promise<PreparedShare> {
	const { limitBytes = Number.POSITIVE_INFINITY } = request;
	const plans = await planFiles(job, request);
	const rewrittenFiles = new Map<FilePlan, ShrinkableFile>();

	async function rewriteFile(plan: FilePlan, fileJob: PdfJob): Promise<ShrinkableFile> {
		const rewrittenFile = rewrittenFiles.get(plan) ?? (await plan.prepareFile(fileJob));
		rewrittenFiles.set(plan, rewrittenFile);
		return rewrittenFile;
	}

	function describeShare(files: PreparedFile[]): PreparedShare {
		const sizeBytes = getTotalSize(files);
		return { files, sizeBytes, isWithinLimit: sizeBytes < limitBytes };
	}

	const fullSizeFiles = await mapPlans(job, plans, async (plan, fileJob) => {
		if (!plan.original) return (await rewriteFile(plan, fileJob)).file;
		await assertDocumentIntact(fileJob, plan.original);
		return prepareOriginal(plan.original);
	});
	if (getTotalSize(fullSizeFiles) < limitBytes) return describeShare(fullSizeFiles);

	const shrinkableFiles = await mapPlans(job, plans, rewriteFile);
	const images = shrinkableFiles.flatMap((shrinkableFile) => shrinkableFile.listImages());
	const rewrittenBytes = getTotalSize(shrinkableFiles.map(({ file }) => file));
	const reservedBytes = images.length * DICTIONARY_RESERVE_BYTES;
	await fitImages(job, images, rewrittenBytes + reservedBytes - limitBytes);

	const files: PreparedFile[] = [];
	for (const [index, fullSizeFile] of fullSizeFiles.entries()) {
		const shrunkFile = await shrinkableFiles[index].getShrunkFile();
		const isSmaller = getChunksSize(shrunkFile.chunks) < getChunksSize(fullSizeFile.chunks);
		files.push(isSmaller ? shrunkFile : fullSizeFile);
	}
	return describeShare(files);
}
