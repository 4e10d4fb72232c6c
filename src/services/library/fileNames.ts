import { FILE_EXTENSIONS, type MimeType } from "./mimeTypes";

// A name holds the document and the page index that the file was written for, so that a file
// without a row can be recovered in order. Archives allow 64 characters before the extension.

const RANDOM_PART_LENGTH = 12;
const FILE_NAME_PATTERN = /^([\w-]+)_(\d+|thumbnail)_\w+\.\w+$/;

/** The index of a page in its document, or "thumbnail". */
export type FileRole = number | "thumbnail";

export function createFileName(
	documentId: string,
	role: FileRole,
	mimeType: MimeType,
	uuid: string,
): string {
	return `${documentId}_${role}_${uuid.slice(-RANDOM_PART_LENGTH)}.${FILE_EXTENSIONS[mimeType]}`;
}

/** Returns null for the names of release 1.0.0, which are plain UUIDs. */
export function parseFileName(name: string): { documentId: string; role: FileRole } | null {
	const [, documentId, role] = FILE_NAME_PATTERN.exec(name) ?? [];
	if (!documentId) return null;
	return { documentId, role: role === "thumbnail" ? role : Number(role) };
}
