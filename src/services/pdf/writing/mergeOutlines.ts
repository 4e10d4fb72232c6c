import type { PDFDict } from "leafkeep-libraries/pdf";
import { getDictEntry, inheritEntries, setEntries } from "../objects";
import type { PdfTask } from "../PdfTask";
import type { ObjectGraph } from "./ObjectGraph";
import type { SourceExcerpt } from "./SourceExcerpt";

function linkChildren(parent: PDFDict, children: PDFDict[], state: "open" | "closed"): void {
	if (children.length === 0) return;
	const count = parent.context.obj(state === "open" ? children.length : -children.length);
	setEntries(parent, { First: children[0], Last: children[children.length - 1], Count: count });
	for (const [index, child] of children.entries()) {
		setEntries(child, { Parent: parent, Prev: children[index - 1], Next: children[index + 1] });
	}
}

/** Returns the catalog's `Outlines`: the bookmarks of the pages that are in the output. */
export async function mergeOutlines(
	graph: ObjectGraph,
	excerpts: SourceExcerpt[],
	task: PdfTask,
): Promise<PDFDict | undefined> {
	const visitedItems = new Set<PDFDict>();

	async function copyChildren(excerpt: SourceExcerpt, parent?: PDFDict): Promise<PDFDict[]> {
		const copies: PDFDict[] = [];
		let item = getDictEntry(parent, "First");
		for (; item && !visitedItems.has(item); item = getDictEntry(item, "Next")) {
			visitedItems.add(item);
			if (task.isCheckpointDue) await task.runCheckpoint();
			const target = excerpt.getTargetEntries(item);
			const children = await copyChildren(excerpt, item);
			if (!target && children.length === 0) continue;
			const copy = graph.markIndirect(item.context.obj({ ...target }));
			inheritEntries(copy, item, ["Title", "C", "F"]);
			linkChildren(copy, children, "closed");
			copies.push(copy);
		}
		return copies;
	}

	const items: PDFDict[] = [];
	for (const excerpt of excerpts) {
		items.push(...(await copyChildren(excerpt, getDictEntry(excerpt.source.catalog, "Outlines"))));
	}
	if (items.length === 0) return undefined;
	const root = graph.markIndirect(graph.context.obj({ Type: "Outlines" }));
	linkChildren(root, items, "open");
	return root;
}
