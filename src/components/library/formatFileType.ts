import type { MimeType } from "@/services/library/mimeTypes";

/** For example "PDF" or "JPEG". */
export function formatFileType(mimeType: MimeType): string {
	return mimeType.split("/")[1].toUpperCase();
}
