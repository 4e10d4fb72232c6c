import { PDFRawStream, PDFStream } from "leafkeep-libraries/pdf";
import { embedConvertedImage } from "../images/embedImage";
import { ImageFileStream } from "../images/ImageFileStream";
import { clearExif } from "../images/jpeg";
import { getEntry, getNumberEntry, hasNameEntry, inheritEntries } from "../objects";
import type { PdfJob } from "../types";
import { writeChunks } from "../writing/chunks";
import type { ObjectGraph } from "../writing/ObjectGraph";
import { findExtraction, type ImageExtraction } from "./extractImage";
import type { ShrinkableImage } from "./fitImages";

type GetSourcePath = ShrinkableImage["getSourcePath"];

function findSourceFile(job: PdfJob, stream: PDFStream): GetSourcePath | undefined {
	const { device, workspace, task } = job;

	function writeOnce({ extension, createChunks }: ImageExtraction): GetSourcePath {
		return () =>
			workspace.memoize(stream, async () => {
				const path = workspace.createPath(extension);
				await writeChunks(device.fileSystem, await createChunks(task), path, task.createSubtask());
				return path;
			});
	}

	if (stream instanceof ImageFileStream) {
		const { filePath, orientation } = stream;
		if (orientation === 1) return async () => filePath;
		return writeOnce({
			extension: "jpg",
			createChunks: async () => [clearExif(await device.fileSystem.readFile(filePath))],
		});
	}
	const extraction = stream instanceof PDFRawStream ? findExtraction(stream) : undefined;
	return extraction && writeOnce(extraction);
}

/** Returns the pictures among `streams` that a JPEG can replace without a change of appearance. */
export function listShrinkableImages(
	job: PdfJob,
	graph: ObjectGraph,
	streams: PDFStream[],
): ShrinkableImage[] {
	const images = streams.filter(({ dict }) => hasNameEntry(dict, "Subtype", "Image"));
	// A soft mask must stay gray, and phones write only colour JPEGs.
	const softMasks = new Set(images.map(({ dict }) => getEntry(dict, "SMask")));
	return images.flatMap((stream): ShrinkableImage | [] => {
		const { dict } = stream;
		const width = getNumberEntry(dict, "Width");
		const height = getNumberEntry(dict, "Height");
		const getSourcePath = findSourceFile(job, stream);
		if (!width || !height || !getSourcePath || softMasks.has(stream)) return [];
		return {
			size: { width, height },
			sizeBytes: stream.getContentsSize(),
			getSourcePath,
			async replaceWith({ path }) {
				const jpeg = { filePath: path, mimeType: "image/jpeg" } as const;
				const replacement = await embedConvertedImage(job, dict.context, jpeg);
				inheritEntries(replacement.dict, dict, ["SMask", "OC", "Interpolate", "StructParent"]);
				const hasStencilMask = getEntry(dict, "Mask") instanceof PDFStream;
				if (hasStencilMask) inheritEntries(replacement.dict, dict, ["Mask"]);
				graph.replaceObject(stream, replacement);
			},
		};
	});
}
