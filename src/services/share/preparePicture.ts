import { getRenderablePath } from "@/services/pdf/openDocuments";
import { assertDocumentIntact, openPdf } from "@/services/pdf/sources";
import type { PdfJob, SourceDocument } from "@/services/pdf/types";
import { type FileChunk, getFileChunk } from "@/services/pdf/writing/chunks";
import { type Size, scaleSize } from "@/utils/size";
import type { PreparedFile, ShrinkableFile } from "./types";

/** A4 at 200 dpi. */
const RENDERED_PIXEL_COUNT = 1654 * 2339;

interface Picture extends Pick<PreparedFile, "mimeType" | "losesPassword" | "losesSignature"> {
	source: FileChunk;
	size: Size;
}

async function renderPdfPage(
	job: PdfJob,
	document: SourceDocument,
	pageIndex: number,
): Promise<Picture> {
	const { device, workspace } = job;
	const { getPageSize } = await import("@/services/pdf/engine");
	const { pages, needsPassword, isSigned } = await openPdf(job, document);
	const sourcePath = await getRenderablePath(job, document);
	const points = getPageSize(pages[pageIndex].dict);
	const size = scaleSize(points, Math.sqrt(RENDERED_PIXEL_COUNT / (points.width * points.height)));
	const source = await workspace.memoize(`page ${pageIndex} ${sourcePath}`, async () => {
		const targetPath = workspace.createPath("jpg");
		await device.writePdfPageImage({ sourcePath, pageIndex, targetPath, size });
		return getFileChunk(device.fileSystem, targetPath);
	});
	const losses = { losesPassword: needsPassword, losesSignature: isSigned };
	return { source, size, mimeType: "image/jpeg", ...losses };
}

async function getStoredPage(
	job: PdfJob,
	document: SourceDocument,
	pageIndex: number,
): Promise<Picture> {
	await assertDocumentIntact(job, document);
	const { width, height, mimeType } = document.pages[pageIndex];
	return { source: document.files[pageIndex], size: { width, height }, mimeType };
}

/** Prepares one page as a picture: its own file, or a rendering of a PDF page. */
export async function preparePicture(
	job: PdfJob,
	document: SourceDocument,
	pageIndex: number,
): Promise<ShrinkableFile> {
	const getPicture = document.kind === "pdf" ? renderPdfPage : getStoredPage;
	const { source, size, ...format } = await getPicture(job, document, pageIndex);
	const { id, name, pageCount } = document;
	// With leading zeros, the recipient's file list keeps the order of the pages.
	const pageNumber = String(pageIndex + 1).padStart(String(pageCount).length, "0");
	const file: PreparedFile = {
		...format,
		name: pageCount === 1 ? name : `${name} ${pageNumber}`,
		documentIds: [id],
		chunks: [source],
	};
	let shrunkFile = file;
	function replaceWith(jpeg: FileChunk): void {
		shrunkFile = { ...file, mimeType: "image/jpeg", chunks: [jpeg] };
	}
	const getSourcePath = async (): Promise<string> => source.path;
	return {
		file,
		listImages: () => [{ size, sizeBytes: source.sizeBytes, getSourcePath, replaceWith }],
		getShrunkFile: async () => shrunkFile,
	};
}
