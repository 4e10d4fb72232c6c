import type { PDFDict } from "leafkeep-libraries/pdf";
import { getNumberEntry, setEntries } from "../objects";
import type { SourcePdf } from "../reading/types";
import type { PdfContent, PdfJob, PdfPage } from "../types";
import { createCatalog } from "./createCatalog";
import { createImagePage } from "./createImagePage";
import { ObjectGraph } from "./ObjectGraph";
import { pruneResources } from "./pruneResources";
import { SourceExcerpt } from "./SourceExcerpt";
import { TextLayer } from "./TextLayer";

function rotatePage(page: PDFDict, quarterTurns: number): void {
	const degrees = (getNumberEntry(page, "Rotate") ?? 0) + 90 * quarterTurns;
	setEntries(page, { Rotate: page.context.obj(((degrees % 360) + 360) % 360) });
}

export async function assemblePdf(job: PdfJob, content: PdfContent): Promise<ObjectGraph> {
	const { task } = job;
	const graph = new ObjectGraph();
	const textLayer = new TextLayer(graph);
	const excerptsBySource = new Map<SourcePdf, SourceExcerpt>();

	function copyPdfPage({ pdf, pageIndex }: PdfPage): PDFDict {
		const excerpt = excerptsBySource.get(pdf) ?? new SourceExcerpt(graph, pdf);
		excerptsBySource.set(pdf, excerpt);
		return excerpt.copyPage(pageIndex);
	}

	task.startPhase("preparing", content.pages.length);
	const pages: PDFDict[] = [];
	for (const page of content.pages) {
		const dict =
			page.kind === "pdf" ? copyPdfPage(page) : await createImagePage(job, graph, textLayer, page);
		if (page.quarterTurns) rotatePage(dict, page.quarterTurns);
		pages.push(dict);
		await task.runCheckpoint(1);
	}
	textLayer.completeFont();

	const excerpts = [...excerptsBySource.values()];
	for (const excerpt of excerpts) {
		await excerpt.copyAnnotations(task);
		await pruneResources(excerpt, task);
		if (excerpt.source.isVersion2) graph.version = "2.0";
	}
	const { title, keepsAttachments = false } = content;
	await createCatalog(graph, { pages, excerpts, title, keepsAttachments }, task);
	return graph;
}
