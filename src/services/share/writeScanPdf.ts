import {
	concatTransformationMatrix,
	drawObject,
	JpegEmbedder,
	PDFContentStream,
	PDFDocument,
	PDFName,
} from "pdf-lib/cjs";
import type { FileSystem } from "@/device/core/types";
import type { DocumentWithPages } from "@/services/library/types";
import { fitSize } from "@/utils/size";
import { yieldToEventLoop } from "@/utils/yieldToEventLoop";
import { JpegFileStream } from "./JpegFileStream";
import { getPaperSize } from "./paperSize";

const TYPICAL_MAX_HEADER_BYTES = 16 * 1024;
// `getFileSize` and `readRange` are synchronous on a phone, so awaiting them lets nothing else run.
const PAGES_PER_TASK = 20;
const IMAGE_NAME = "Scan";

async function readJpegHeader(fileSystem: FileSystem, path: string): Promise<JpegEmbedder> {
	const prefix = await fileSystem.readRange(path, 0, TYPICAL_MAX_HEADER_BYTES);
	// A large colour profile moves the frame header beyond the prefix.
	return JpegEmbedder.for(prefix).catch(async () =>
		JpegEmbedder.for(await fileSystem.readFile(path)),
	);
}

async function addImagePage(
	pdf: PDFDocument,
	fileSystem: FileSystem,
	path: string,
): Promise<JpegFileStream> {
	const { context } = pdf;
	const sizeBytes = await fileSystem.getFileSize(path);
	if (sizeBytes === null) throw new Error(`The page file ${path} does not exist`);
	const header = await readJpegHeader(fileSystem, path);
	const image = new JpegFileStream(context, header, path, sizeBytes);

	const paper = getPaperSize(header);
	const { width, height } = fitSize(header, paper);
	const left = (paper.width - width) / 2;
	const bottom = (paper.height - height) / 2;
	const operators = [
		concatTransformationMatrix(width, 0, 0, height, left, bottom),
		drawObject(IMAGE_NAME),
	];
	// Compressing these few bytes would take longer than all the other work on the page.
	const isCompressed = false;
	const contents = PDFContentStream.of(context.obj({}), operators, isCompressed);

	const { node } = pdf.addPage([paper.width, paper.height]);
	node.set(PDFName.Resources, context.obj({ XObject: { [IMAGE_NAME]: context.register(image) } }));
	node.set(PDFName.Contents, context.register(contents));
	return image;
}

/** Writes the JPEG pages of `document`, unchanged, as one PDF. Reads one page at a time. */
export async function writeScanPdf(
	fileSystem: FileSystem,
	document: DocumentWithPages,
	targetPath: string,
): Promise<void> {
	const pdf = await PDFDocument.create({ updateMetadata: false });
	pdf.setTitle(document.name);
	pdf.setCreator("Leafkeep");
	const images: JpegFileStream[] = [];
	for (const { filePath } of document.pages) {
		images.push(await addImagePage(pdf, fileSystem, filePath));
		if (images.length % PAGES_PER_TASK === 0) await yieldToEventLoop();
	}

	// The buffer has the size of the whole file, but only its start is written.
	const buffer = await pdf.save({ useObjectStreams: false, objectsPerTick: 200 });
	const imageBytes = images.reduce((total, image) => total + image.getContentsSize(), 0);
	const structure = buffer.subarray(0, buffer.length - imageBytes);

	const writer = await fileSystem.openWriter(targetPath);
	try {
		let offset = 0;
		for (const { filePath, insertionOffset } of images) {
			await writer.write(structure.slice(offset, insertionOffset));
			await writer.write(await fileSystem.readFile(filePath));
			offset = insertionOffset;
		}
		await writer.write(structure.slice(offset));
	} finally {
		await writer.close();
	}
}
