import type { DraftPage } from "./types";

/** The origin of the page whose photo the file is, or `derived` for any other draft file. */
export type DraftFileRole = DraftPage["origin"] | "derived";

/** Keeps a 12 MP photo at its size, and bounds the memory that rendering a larger one needs. */
export const PHOTO_CONVERSION = { maxPixelCount: 4096 * 3072, quality: 0.92 };

const PAGE_ORIGINS: DraftPage["origin"][] = ["photo", "systemScanner", "document", "import"];

/** Names sort in order of creation. `sequenceNumber` orders the files of one millisecond. */
export function getDraftFileName(role: DraftFileRole, sequenceNumber: number, id: string): string {
	return `${Date.now()}_${String(sequenceNumber).padStart(6, "0")}_${role}_${id}.jpg`;
}

/** Returns undefined unless `fileName` names the photo of a page. */
export function getPhotoOrigin(fileName: string): DraftPage["origin"] | undefined {
	return PAGE_ORIGINS.find((origin) => fileName.includes(`_${origin}_`));
}
