import { MAX_PDF_BYTES, MAX_SCAN_PAGE_COUNT } from "@/utils/limits";
import type { ImagePage, PdfJob } from "../types";
import { getFileChunk } from "../writing/chunks";

export type ImageFile = Pick<ImagePage, "filePath" | "mimeType">;

/** A PNG is used when it is within either of these limits. */
const MAX_PNG_BYTES = MAX_PDF_BYTES / MAX_SCAN_PAGE_COUNT;
const MAX_PNG_GROWTH_FACTOR = 3;
const JPEG_QUALITY = 0.92;

/** Returns undefined when the PNG would be too large, as for a photo. */
async function tryConvertToPng(
	{ device, workspace }: PdfJob,
	{ filePath, mimeType }: ImageFile,
): Promise<ImageFile | undefined> {
	const source = await getFileChunk(device.fileSystem, filePath);
	const maxBytes = Math.max(MAX_PNG_BYTES, MAX_PNG_GROWTH_FACTOR * source.sizeBytes);
	// A HEIC photo grows about tenfold, and encoding that PNG takes seconds.
	if (mimeType === "image/heic" && maxBytes > MAX_PNG_BYTES) return undefined;
	const pngPath = workspace.createPath("png");
	await device.convertImageToPng(filePath, pngPath);
	const png = await getFileChunk(device.fileSystem, pngPath);
	if (png.sizeBytes <= maxBytes) return { filePath: pngPath, mimeType: "image/png" };
	await device.fileSystem.deleteFile(pngPath);
	return undefined;
}

/** Converts an image to a format that a PDF can contain: without loss, unless it is a photo. */
export async function convertForPdf(job: PdfJob, file: ImageFile): Promise<ImageFile> {
	const png = await tryConvertToPng(job, file);
	if (png) return png;
	const targetPath = job.workspace.createPath("jpg");
	await job.device.convertImage({ sourcePath: file.filePath, targetPath, quality: JPEG_QUALITY });
	return { filePath: targetPath, mimeType: "image/jpeg" };
}
