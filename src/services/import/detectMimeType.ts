import { filetypemime, register } from "magic-bytes.js";
import type { MimeType } from "@/services/library/mimeTypes";

const PDF_SIGNATURE = "%PDF-";
// PDF readers accept this many bytes, such as a mail or print header, before the signature.
const MAX_PDF_SIGNATURE_OFFSET = 1024;

export const HEADER_BYTE_COUNT = MAX_PDF_SIGNATURE_OFFSET + PDF_SIGNATURE.length;

const SUPPORTED_TYPES: Record<string, MimeType | undefined> = {
	"application/pdf": "application/pdf",
	"image/jpeg": "image/jpeg",
	"image/png": "image/png",
	"image/heif": "image/heic",
	"image/webp": "image/webp",
};

// The library lacks the brands of 10-bit, multi-layer and burst HEIC files.
for (const brand of ["heix", "heim", "heis", "hevc", "hevx", "msf1"]) {
	const signature = [...`ftyp${brand}`].map(
		(character) => `0x${character.charCodeAt(0).toString(16)}`,
	);
	register("heif", signature, { mime: "image/heif" }, 4);
}

/** Returns the type of a file from its first `HEADER_BYTE_COUNT` bytes, or null if unsupported. */
export function detectMimeType(header: Uint8Array): MimeType | null {
	const candidates = filetypemime(header);
	const mimeType = candidates.map((candidate) => SUPPORTED_TYPES[candidate]).find(Boolean);
	if (mimeType) return mimeType;
	// An uncompressed archive shows the signature of its first entry.
	if (candidates.some((candidate) => /zip|rar|tar/.test(candidate))) return null;
	return String.fromCharCode(...header).includes(PDF_SIGNATURE) ? "application/pdf" : null;
}
