import { zlibSync } from "fflate";
import type { PDFDict, PDFRawStream } from "leafkeep-libraries/pdf";
import { getPaperSize } from "@/services/share/paperSize";
import { embedImage } from "../images/embedImage";
import type { ImagePage, PdfJob } from "../types";
import type { ObjectGraph } from "./ObjectGraph";
import { FONT_NAME, type TextLayer } from "./TextLayer";

const IMAGE_NAME = "Scan";
const FIRST_SIDEWAYS_ORIENTATION = 5;

/** For each Exif orientation, the matrix that turns the unit square upright. */
const ORIENTATION_MATRICES: Record<number, string> = {
	1: "1 0 0 1 0 0",
	2: "-1 0 0 1 1 0",
	3: "-1 0 0 -1 1 1",
	4: "1 0 0 -1 0 1",
	5: "0 -1 -1 0 1 1",
	6: "0 -1 1 0 0 1",
	7: "0 1 1 0 0 0",
	8: "0 1 -1 0 1 0",
};

function roundPoints(points: number): number {
	return Math.round(points * 100) / 100;
}

function compressOperators({ context }: ObjectGraph, operators: string): PDFRawStream {
	const bytes = zlibSync(new TextEncoder().encode(operators), { level: 1, mem: 2 });
	return context.stream(bytes, { Filter: "FlateDecode" });
}

/** Returns a page of the paper's size that shows the image, with its recognized text over it. */
export async function createImagePage(
	job: PdfJob,
	graph: ObjectGraph,
	textLayer: TextLayer,
	page: ImagePage,
): Promise<PDFDict> {
	const { context } = graph;
	const [{ image, header }, lines] = await Promise.all([
		embedImage(job, context, page),
		page.lines ?? job.library.texts.getPageLines(page.sha256),
	]);
	const { size, orientation } = image;
	const pixels =
		orientation >= FIRST_SIDEWAYS_ORIENTATION ? { width: size.height, height: size.width } : size;
	const paper = getPaperSize(pixels, header);
	const scale = Math.min(paper.width / pixels.width, paper.height / pixels.height);
	const width = roundPoints(pixels.width * scale);
	const height = roundPoints(pixels.height * scale);
	const left = roundPoints((paper.width - width) / 2);
	const bottom = roundPoints((paper.height - height) / 2);
	const drawing = [
		`1 0 0 1 ${left} ${bottom} cm`,
		`q ${width} 0 0 ${height} 0 0 cm ${ORIENTATION_MATRICES[orientation]} cm /${IMAGE_NAME} Do Q`,
	].join("\n");

	const text = lines?.length ? textLayer.formatLines(lines, { width, height }) : undefined;
	const dict = context.obj({
		Type: "Page",
		MediaBox: [0, 0, roundPoints(paper.width), roundPoints(paper.height)],
		Resources: {
			XObject: { [IMAGE_NAME]: image },
			Font: text ? { [FONT_NAME]: textLayer.font } : undefined,
		},
		Contents: text
			? compressOperators(graph, `q ${drawing}\n${text} Q`)
			: context.stream(`q ${drawing} Q`),
	});
	return graph.markIndirect(dict);
}
