import type { PDFContext } from "leafkeep-pdf-core";
import type { ImagePage, PdfJob } from "../types";
import type { ImageFileStream } from "./ImageFileStream";
import { embedJpeg } from "./jpeg";
import { embedPng } from "./png";

const CONVERSION_QUALITY = 0.92;

export interface EmbeddedImage {
	image: ImageFileStream;
	/** The start of a JPEG file, which records its resolution. */
	header?: Uint8Array;
}

export async function embedConvertedJpeg(
	{ device }: PdfJob,
	context: PDFContext,
	path: string,
): Promise<ImageFileStream> {
	const embedded = await embedJpeg(context, device.fileSystem, path);
	if (!embedded) throw new Error("convertImage wrote a JPEG without a supported frame");
	return embedded.image;
}

/** Embeds the data of the file unchanged. Only a format that a PDF cannot contain is converted. */
export async function embedImage(
	job: PdfJob,
	context: PDFContext,
	{ filePath, mimeType }: ImagePage,
): Promise<EmbeddedImage> {
	const { device, workspace } = job;
	if (mimeType === "image/jpeg") {
		const embedded = await embedJpeg(context, device.fileSystem, filePath);
		if (embedded) return embedded;
	}
	if (mimeType === "image/png") {
		const image = embedPng(context, filePath, await device.fileSystem.readFile(filePath));
		if (image) return { image };
	}
	const jpegPath = await workspace.memoize(`jpeg ${filePath}`, async () => {
		const targetPath = workspace.createPath("jpg");
		await device.convertImage({ sourcePath: filePath, targetPath, quality: CONVERSION_QUALITY });
		return targetPath;
	});
	return { image: await embedConvertedJpeg(job, context, jpegPath) };
}
