import { PDFContext, PDFDict, PDFNull, type PDFObject } from "leafkeep-libraries/pdf";

/**
 * The objects of one output file. Objects of several source files join it without being copied:
 * a reference is resolved in the file of the dictionary that contains it. A dictionary of one file
 * therefore holds the objects of another directly, never their references or arrays.
 */
export class ObjectGraph {
	/** Creates the objects that belong to no source file. */
	readonly context = PDFContext.create();
	readonly trailer = this.context.obj({});
	version = "1.7";
	private readonly replacements = new Map<PDFObject, PDFObject>();
	private readonly indirectObjects = new Set<PDFObject>();
	private readonly exclusions = new Map<PDFContext, Set<PDFObject>>();

	/** `dict` is written once, and as a reference wherever it occurs. */
	markIndirect(dict: PDFDict): PDFDict {
		this.indirectObjects.add(dict);
		return dict;
	}

	isIndirect(object: PDFObject): boolean {
		return this.indirectObjects.has(object);
	}

	replaceObject(original: PDFObject, replacement: PDFObject): void {
		this.replacements.set(original, replacement);
	}

	/** Returns a modifiable copy of `content` that is written wherever `original` occurs. */
	createCopy(original: PDFDict, content = original): PDFDict {
		const copy = this.markIndirect(content.clone());
		this.replaceObject(original, copy);
		return copy;
	}

	/** Each of these dictionaries of `context` is written as null unless it has a replacement. */
	excludeDicts(context: PDFContext, dicts: Set<PDFObject>): void {
		this.exclusions.set(context, dicts);
	}

	/** Returns what is written in place of `object`. */
	resolveObject(object: PDFObject): PDFObject {
		const replacement = this.replacements.get(object);
		if (replacement) return replacement;
		const isExcluded =
			object instanceof PDFDict && this.exclusions.get(object.context)?.has(object);
		return isExcluded ? PDFNull : object;
	}
}
