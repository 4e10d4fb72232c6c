import type { PDFDict, PDFObject } from "leafkeep-libraries/pdf";

export interface SourcePdfPage {
	/** The object that links and annotations refer to. */
	node: PDFDict;
	/** The entries of `node`, and those that it inherits. */
	dict: PDFDict;
	annotations: PDFDict[];
}

/** A parsed and decrypted file. Writing never modifies it, so it serves any number of outputs. */
export interface SourcePdf {
	catalog: PDFDict;
	info: PDFDict | undefined;
	pages: SourcePdfPage[];
	/** The catalog, page tree, annotations and signatures: no reference alone may copy these. */
	structure: Set<PDFObject>;
	/** The targets of links, by name. */
	destinations: Map<string, PDFObject>;
	isVersion2: boolean;
	isSigned: boolean;
	needsPassword: boolean;
}
