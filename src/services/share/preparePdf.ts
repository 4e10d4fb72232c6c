import { selectPages } from "@/services/pdf/pageRanges";
import { listPages } from "@/services/pdf/sources";
import type { OutputPage, PdfJob, SourceDocument } from "@/services/pdf/types";
import type { DocumentSelection, PreparedFile, ShrinkableFile } from "./types";

export function prepareOriginal({ id, name, pages, files }: SourceDocument): PreparedFile {
	return { name, mimeType: pages[0].mimeType, documentIds: [id], chunks: [files[0]] };
}

/** Prepares one new PDF of the selected pages, named after the first document. */
export async function preparePdf(
	job: PdfJob,
	selections: DocumentSelection[],
): Promise<ShrinkableFile> {
	const pages: OutputPage[] = [];
	for (const { document, pageIndexes } of selections) {
		const allPages = await listPages(job, document);
		pages.push(...(pageIndexes ? selectPages(allPages, pageIndexes) : allPages));
	}
	const { assemblePdf, listShrinkableImages, serializeGraph } = await import(
		"@/services/pdf/engine"
	);
	const { name } = selections[0].document;
	const graph = await assemblePdf(job, { title: name, pages });
	const { chunks, streams } = await serializeGraph(graph, job.task);
	const file: PreparedFile = {
		name,
		mimeType: "application/pdf",
		documentIds: selections.map(({ document }) => document.id),
		chunks,
		losesPassword: pages.some((page) => page.kind === "pdf" && page.pdf.needsPassword),
		losesSignature: pages.some((page) => page.kind === "pdf" && page.pdf.isSigned),
	};
	return {
		file,
		listImages: () => listShrinkableImages(job, graph, streams),
		getShrunkFile: async () => ({
			...file,
			chunks: (await serializeGraph(graph, job.task)).chunks,
		}),
	};
}
