import type { MimeType } from "../library/mimeTypes";
import type { DocumentLocation } from "../library/types";

/** The stored form of one page's words. */
export interface PageText {
	/** A space separates words, and a line feed separates lines. */
	text: string;
	/** Base64 of x, y, width and height of each word, as little-endian 16-bit fractions. */
	boxes: string;
}

/** The text of one picture or of a whole PDF, which belongs to the file's content. */
export interface FileText {
	sha256: string;
	pages: PageText[];
}

export interface TextSource {
	/** `FileSystem` path of a file whose content never changes. */
	path: string;
	mimeType: MimeType;
}

/** A field is null when the page gives no clear answer. At least one is not null. */
export interface Suggestion {
	name: string | null;
	/** `yyyy-MM-dd` */
	documentDate: string | null;
	location: DocumentLocation | null;
}
