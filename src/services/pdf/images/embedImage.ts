import type { PDFContext } from "leafkeep-libraries/pdf";
import type { PdfJob } from "../types";
import { convertForPdf, type ImageFile } from "./convertForPdf";
import type { ImageFileStream } from "./ImageFileStream";
import { embedJpeg } from "./jpeg";
import { embedPng } from "./png";

export interface EmbeddedImage {
	image: ImageFileStream;
	/** The start of a JPEG file, which records its resolution. */
	header?: Uint8Array;
}

/** Returns null for a file whose data a PDF cannot contain. */
async function embedUnchanged(
	{ device: { fileSystem } }: PdfJob,
	context: PDFContext,
	{ filePath, mimeType }: ImageFile,
): Promise<EmbeddedImage | null> {
	if (mimeType === "image/jpeg") return embedJpeg(context, fileSystem, filePath);
	if (mimeType !== "image/png") return null;
	const image = embedPng(context, filePath, await fileSystem.readFile(filePath));
	return image && { image };
}

export async function embedConvertedImage(
	job: PdfJob,
	context: PDFContext,
	file: ImageFile,
): Promise<ImageFileStream> {
	const embedded = await embedUnchanged(job, context, file);
	if (!embedded) throw new Error(`A PDF cannot contain the converted ${file.mimeType} file`);
	return embedded.image;
}

/** Embeds the data of the file unchanged. Only a format that a PDF cannot contain is converted. */
export async function embedImage(
	job: PdfJob,
	context: PDFContext,
	file: ImageFile,
): Promise<EmbeddedImage> {
	const embedded = await embedUnchanged(job, context, file);
	if (embedded) return embedded;
	const convertedFile = await job.workspace.memoize(`converted ${file.filePath}`, () =>
		convertForPdf(job, file),
	);
	return { image: await embedConvertedImage(job, context, convertedFile) };
}
