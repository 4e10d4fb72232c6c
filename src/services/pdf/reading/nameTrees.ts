import type { PDFDict, PDFObject } from "leafkeep-libraries/pdf";
import { getDictEntry, isPdfString, listDicts, listItems } from "../objects";
import type { PdfTask } from "../PdfTask";

/** Returns the entries of one tree in the catalog's `Names`. */
export async function readNameTree(
	catalog: PDFDict,
	treeName: "Dests" | "EmbeddedFiles",
	task: PdfTask,
): Promise<Map<string, PDFObject>> {
	const entries = new Map<string, PDFObject>();
	const nodes = new Set(listDicts(getDictEntry(catalog, "Names"), treeName));
	for (const node of nodes) {
		for (const child of listDicts(node, "Kids")) nodes.add(child);
		const items = listItems(node, "Names");
		for (const [index, item] of items.entries()) {
			if (isPdfString(item) && items[index + 1]) entries.set(item.decodeText(), items[index + 1]);
			if (task.isCheckpointDue) await task.runCheckpoint();
		}
	}
	return entries;
}

export async function readDestinations(
	catalog: PDFDict,
	task: PdfTask,
): Promise<Map<string, PDFObject>> {
	const destinations = await readNameTree(catalog, "Dests", task);
	for (const [name, value] of getDictEntry(catalog, "Dests")?.entries() ?? []) {
		destinations.set(name.decodeText(), catalog.context.lookup(value) ?? value);
	}
	return destinations;
}
