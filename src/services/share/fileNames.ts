import sanitizeFilename from "sanitize-filename";
import truncateUtf8 from "truncate-utf8-bytes";
import { FILE_EXTENSIONS, type MimeType } from "@/services/library/mimeTypes";
import type { NameRegistry } from "@/services/library/names";

// File systems allow 255 bytes, which must also hold a copy number and the extension.
const MAX_STEM_BYTES = 240;

function sanitizeStem(stem: string): string {
	// The padding exempts the stem from the library's rules for whole Windows names, which would
	// replace all of "Con. Edison" and the last character of "Acme Inc.".
	const paddedStem = `_${truncateUtf8(stem, MAX_STEM_BYTES)}_`;
	return sanitizeFilename(paddedStem, { replacement: "-" }).slice(1, -1);
}

/** Returns a valid file name for a document that no earlier call with `registry` has returned. */
export function reserveFileName(
	documentName: string,
	mimeType: MimeType,
	registry: NameRegistry,
): string {
	const extension = FILE_EXTENSIONS[mimeType];
	const stem = documentName.replace(new RegExp(`(.)\\.${extension}$`, "i"), "$1");
	return `${registry.reserveName(sanitizeStem(stem))}.${extension}`;
}
