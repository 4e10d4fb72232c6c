import { PDFArray, PDFDict, PDFName, PDFNumber, type PDFObject } from "leafkeep-libraries/pdf";
import { getDictEntry, getEntry, hasNameEntry, isPdfString, setEntries } from "../objects";
import type { PdfTask } from "../PdfTask";
import type { SourcePdf, SourcePdfPage } from "../reading/types";
import type { ObjectGraph } from "./ObjectGraph";

/** The pages that one output takes from one source file, with their annotations and links. */
export class SourceExcerpt {
	readonly pages: { source: SourcePdfPage; copy: PDFDict }[] = [];
	/** By their originals. */
	readonly annotationCopies = new Map<PDFDict, PDFDict>();
	private readonly includedNodes = new Set<PDFObject>();

	constructor(
		readonly graph: ObjectGraph,
		readonly source: SourcePdf,
	) {}

	get omittedPages(): SourcePdfPage[] {
		return this.source.pages.filter(({ node }) => !this.includedNodes.has(node));
	}

	copyPage(pageIndex: number): PDFDict {
		const source = this.source.pages[pageIndex];
		const copy = this.graph.createCopy(source.node, source.dict);
		this.graph.excludeDicts(copy.context, this.source.structure);
		this.includedNodes.add(source.node);
		this.pages.push({ source, copy });
		return copy;
	}

	/** Call after the last `copyPage`. Omits the links to pages that are not in the output. */
	async copyAnnotations(task: PdfTask): Promise<void> {
		for (const { source, copy } of this.pages) {
			const annotations = source.annotations.flatMap((annotation) => {
				const target = this.getTargetEntries(annotation);
				if (!target && hasNameEntry(annotation, "Subtype", "Link")) return [];
				const annotationCopy = this.graph.createCopy(annotation);
				setEntries(annotationCopy, { A: undefined, Dest: undefined, ...target });
				this.annotationCopies.set(annotation, annotationCopy);
				return annotationCopy;
			});
			// `B` holds article threads, which run across pages.
			setEntries(copy, { Annots: copy.context.obj(annotations), B: undefined });
			await task.runCheckpoint();
		}
	}

	/**
	 * Returns the entries that give a copy of a link or a bookmark its target, or null when that is
	 * an omitted page. Named destinations become explicit, because names clash between files.
	 */
	getTargetEntries(link: PDFDict): { A?: PDFDict; Dest?: PDFArray } | null {
		const action = getDictEntry(link, "A");
		const isJump = hasNameEntry(action, "S", "GoTo");
		const target = isJump ? getEntry(action, "D") : getEntry(link, "Dest");
		if (!target) return { A: action };
		const destination = this.resolveDestination(target);
		if (!destination) return null;
		return isJump ? { A: link.context.obj({ S: "GoTo", D: destination }) } : { Dest: destination };
	}

	private resolveDestination(target: PDFObject): PDFArray | null {
		const { catalog, destinations, pages } = this.source;
		const isNamed = isPdfString(target) || target instanceof PDFName;
		const value = isNamed ? destinations.get(target.decodeText()) : target;
		const destination = value instanceof PDFDict ? getEntry(value, "D") : value;
		if (!(destination instanceof PDFArray)) return null;
		const [page, ...view] = destination.asArray();
		const node =
			page instanceof PDFNumber ? pages[page.asNumber()]?.node : catalog.context.lookup(page);
		return node && this.includedNodes.has(node) ? catalog.context.obj([node, ...view]) : null;
	}
}
