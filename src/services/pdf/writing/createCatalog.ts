import { PDFDict, PDFHexString } from "leafkeep-libraries/pdf";
import { getDictEntry, hasNameEntry, inheritEntries, listDicts, setEntries } from "../objects";
import type { PdfTask } from "../PdfTask";
import { readNameTree } from "../reading/nameTrees";
import { mergeForms } from "./mergeForms";
import { mergeOutlines } from "./mergeOutlines";
import type { ObjectGraph } from "./ObjectGraph";
import type { SourceExcerpt } from "./SourceExcerpt";

/** Returns the catalog's `OCProperties`, without which hidden layers would show. */
function mergeLayers(graph: ObjectGraph, excerpts: SourceExcerpt[]): PDFDict | undefined {
	const layers: PDFDict[] = [];
	const hiddenLayers: PDFDict[] = [];
	const usageRules: PDFDict[] = [];
	for (const { source } of excerpts) {
		const properties = getDictEntry(source.catalog, "OCProperties");
		const configuration = getDictEntry(properties, "D");
		const isHiddenByDefault = hasNameEntry(configuration, "BaseState", "OFF");
		const exceptions = new Set(listDicts(configuration, isHiddenByDefault ? "ON" : "OFF"));
		for (const layer of listDicts(properties, "OCGs")) {
			layers.push(graph.markIndirect(layer));
			if (exceptions.has(layer) !== isHiddenByDefault) hiddenLayers.push(layer);
		}
		usageRules.push(...listDicts(configuration, "AS"));
	}
	if (layers.length === 0) return undefined;
	return graph.context.obj({
		OCGs: layers,
		D: { Order: layers, OFF: hiddenLayers, AS: usageRules },
	});
}

/** Returns the catalog's `Names`. */
async function mergeAttachments(
	graph: ObjectGraph,
	excerpts: SourceExcerpt[],
	task: PdfTask,
): Promise<PDFDict | undefined> {
	const filesByKey = new Map<string, PDFDict>();
	for (const { source } of excerpts) {
		for (const [name, file] of await readNameTree(source.catalog, "EmbeddedFiles", task)) {
			const key = filesByKey.has(name) ? `${name} (${filesByKey.size})` : name;
			if (file instanceof PDFDict) filesByKey.set(key, graph.markIndirect(file));
		}
	}
	if (filesByKey.size === 0) return undefined;
	const keys = [...filesByKey.keys()].sort();
	const names = keys.flatMap((key) => [PDFHexString.fromText(key), filesByKey.get(key)]);
	return graph.context.obj({ EmbeddedFiles: { Names: names } });
}

/** Returns the keys of the only source's catalog that are still true of the output. */
function listInheritedKeys(excerpt: SourceExcerpt, pageCount: number): string[] {
	const keys = ["Lang", "ViewerPreferences", "PageLayout", "OutputIntents"];
	if (excerpt.omittedPages.length > 0) return keys;
	keys.push("StructTreeRoot", "MarkInfo", "Collection", "AF");
	const hasSamePages =
		pageCount === excerpt.source.pages.length &&
		excerpt.pages.every(({ source }, index) => source === excerpt.source.pages[index]);
	return hasSamePages ? [...keys, "PageLabels"] : keys;
}

interface CatalogContent {
	pages: PDFDict[];
	excerpts: SourceExcerpt[];
	title: string;
	keepsAttachments: boolean;
}

/** Sets the `Root` and the `Info` of the graph's trailer. */
export async function createCatalog(
	graph: ObjectGraph,
	{ pages, excerpts, title, keepsAttachments }: CatalogContent,
	task: PdfTask,
): Promise<void> {
	const onlyExcerpt = excerpts.length === 1 ? excerpts[0] : undefined;
	const context = onlyExcerpt?.source.catalog.context ?? graph.context;
	const pageTree = graph.markIndirect(
		context.obj({ Type: "Pages", Kids: pages, Count: pages.length }),
	);
	for (const page of pages) setEntries(page, { Parent: pageTree });

	const attachmentSources = excerpts.filter(
		(excerpt) => keepsAttachments || excerpt.omittedPages.length === 0,
	);
	const catalog = context.obj({
		Type: "Catalog",
		Pages: pageTree,
		AcroForm: mergeForms(graph, excerpts),
		OCProperties: mergeLayers(graph, excerpts),
		Outlines: await mergeOutlines(graph, excerpts, task),
		Names: await mergeAttachments(graph, attachmentSources, task),
	});
	const info = context.obj({
		Title: PDFHexString.fromText(title),
		Creator: PDFHexString.fromText("Leafkeep"),
	});
	if (onlyExcerpt) {
		const { source } = onlyExcerpt;
		inheritEntries(catalog, source.catalog, listInheritedKeys(onlyExcerpt, pages.length));
		inheritEntries(info, source.info, ["Author", "Subject", "Keywords", "CreationDate"]);
	}
	setEntries(graph.trailer, { Root: graph.markIndirect(catalog), Info: graph.markIndirect(info) });
}
