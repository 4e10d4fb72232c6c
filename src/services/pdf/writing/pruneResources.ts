import { PDFDict, PDFName, type PDFObject, PDFRawStream } from "leafkeep-libraries/pdf";
import {
	decodeLatin1,
	getDictEntry,
	getEntry,
	hasNameEntry,
	listDicts,
	listItems,
	setEntries,
} from "../objects";
import type { PdfTask } from "../PdfTask";
import { decodeStream } from "../reading/decodeStream";
import type { SourcePdfPage } from "../reading/types";
import type { SourceExcerpt } from "./SourceExcerpt";

const PART_BYTES = 16 * 1024;
const MAX_OPERATION_LENGTH = 256;
const DRAW_OPERATION_PATTERN = /\/([^\s/[\]()<>{}%]+)\s+Do\b/g;

function getXObjects(owner: PDFDict): PDFDict | undefined {
	return getDictEntry(getDictEntry(owner, "Resources"), "XObject");
}

function listValues(object: PDFObject | undefined): PDFObject[] {
	if (!(object instanceof PDFDict)) return [];
	return [...object.values()].flatMap((value) => object.context.lookup(value) ?? []);
}

/** Returns the appearances of the annotations and the tiling patterns, which have resources too. */
function listOtherDrawings({ dict, annotations }: SourcePdfPage): PDFRawStream[] {
	const appearances = annotations
		.flatMap((annotation) => listValues(getDictEntry(annotation, "AP")))
		.flatMap((appearance) => [appearance, ...listValues(appearance)]);
	const patterns = listValues(getDictEntry(getDictEntry(dict, "Resources"), "Pattern"));
	return [...appearances, ...patterns].filter((object) => object instanceof PDFRawStream);
}

async function listDrawnNames(contents: PDFObject[], task: PdfTask): Promise<Set<PDFName>> {
	const names = new Set<PDFName>();
	let text = "";
	for (const stream of contents.filter((content) => content instanceof PDFRawStream)) {
		if (listDicts(stream.dict, "DecodeParms").some((dict) => getEntry(dict, "Predictor"))) {
			throw new Error("decodeStream does not apply a predictor");
		}
		text += "\n";
		await decodeStream(stream, PART_BYTES, task, (part) => {
			text = text.slice(-MAX_OPERATION_LENGTH) + decodeLatin1(part);
			for (const [, name] of text.matchAll(DRAW_OPERATION_PATTERN)) {
				names.add(PDFName.of(name.replace(/#../g, (hexEscape) => hexEscape.toUpperCase())));
			}
		});
	}
	return names;
}

/**
 * Many writers list the pictures of all pages in the resources of each. Without pruning, a file of
 * some of the pages would contain the pictures of the others.
 */
export async function pruneResources(excerpt: SourceExcerpt, task: PdfTask): Promise<void> {
	const omittedDicts = new Set(excerpt.omittedPages.map(({ dict }) => getXObjects(dict)));
	const omittedXObjects = new Set([...omittedDicts].flatMap(listValues));
	if (omittedXObjects.size === 0) return;
	const prunedForms = new Set<PDFRawStream>();

	async function pruneOwner(owner: PDFDict, contents: PDFObject[]): Promise<void> {
		const resources = getDictEntry(owner, "Resources")?.clone();
		const xObjects = getXObjects(owner);
		const isShared = listValues(xObjects).some((xObject) => omittedXObjects.has(xObject));
		if (!resources || !xObjects || !isShared) return;

		const drawnXObjects = owner.context.obj({});
		const names = await listDrawnNames(contents, task);
		for (const name of names) {
			const xObject = xObjects.lookup(name);
			if (!(xObject instanceof PDFRawStream)) continue;
			drawnXObjects.set(name, xObject);
			if (!hasNameEntry(xObject.dict, "Subtype", "Form")) continue;
			// A form without resources uses those of its owner.
			if (getDictEntry(xObject.dict, "Resources")) await pruneForm(xObject);
			else for (const nestedName of await listDrawnNames([xObject], task)) names.add(nestedName);
		}
		setEntries(resources, { XObject: drawnXObjects });
		setEntries(owner, { Resources: resources });
	}

	async function pruneForm(form: PDFRawStream): Promise<void> {
		if (prunedForms.has(form)) return;
		prunedForms.add(form);
		const copy = PDFRawStream.of(form.dict.clone(), form.contents);
		excerpt.graph.replaceObject(form, copy);
		await pruneOwner(copy.dict, [form]);
	}

	for (const { source, copy } of excerpt.pages) {
		// Contents that cannot be decoded keep all resources.
		await pruneOwner(copy, listItems(copy, "Contents")).catch(() => undefined);
		for (const form of listOtherDrawings(source)) await pruneForm(form).catch(() => undefined);
		await task.runCheckpoint();
	}
}
