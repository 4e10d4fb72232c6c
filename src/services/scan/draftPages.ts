import { createTimestampName } from "@/services/library/names";
import type { Document, DocumentLocation } from "@/services/library/types";
import { MAX_SCAN_PAGE_COUNT } from "@/utils/limits";
import { sumSizes } from "@/utils/sumSizes";
import type { PageEdit } from "./imaging/types";
import type { Draft, DraftPage, ImageKind, PageImage } from "./types";

/** The edit that leaves a photo as it is. */
export const IDENTITY_EDIT: PageEdit = { corners: null, rotation: 0, look: "original" };

export function isIdentityEdit({ corners, rotation, look }: PageEdit): boolean {
	return corners === null && rotation === 0 && look === "original";
}

export function createDraft(id: string, location: DocumentLocation | null): Draft {
	const name = createTimestampName("Scan");
	return { id, name, location, isEdit: false, hasChanges: false, pages: [] };
}

export function createPage(
	fields: Pick<DraftPage, "id" | "origin" | "photoPath" | "edit"> & Partial<DraftPage>,
): DraftPage {
	return { analysis: null, revision: 0, images: {}, hasFailed: false, ...fields };
}

/** Returns the image of `kind` only if it shows the current edit. */
export function getCurrentImage(page: DraftPage, kind: ImageKind): PageImage | undefined {
	const image = page.images[kind];
	return image?.revision === page.revision ? image : undefined;
}

/** Returns the smallest current image that is sharp at screen size. */
export function getScreenImage(page: DraftPage): PageImage | undefined {
	return getCurrentImage(page, "preview") ?? getCurrentImage(page, "full");
}

/** Returns the current full-size images. A page that is not rendered yet has none. */
export function listFullImages(pages: DraftPage[]): PageImage[] {
	return pages.flatMap((page) => getCurrentImage(page, "full") ?? []);
}

export function getSizeBytes(pages: DraftPage[]): number {
	return sumSizes(listFullImages(pages));
}

/** The first page also supplies the thumbnail of the document. */
export function isReadyToSave(page: DraftPage, index: number): boolean {
	return Boolean(
		getCurrentImage(page, "full") && (index > 0 || getCurrentImage(page, "thumbnail")),
	);
}

export function listPageFiles({ photoPath, images }: DraftPage): string[] {
	return [photoPath, ...Object.values(images).map((image) => image.path)];
}

export function hasUnsavedPages(draft: Draft): boolean {
	return draft.hasChanges && draft.pages.length > 0;
}

/** Whether `document` is the result of saving `draft` in its current state. */
export function isSavedAs({ pages }: Draft, document: Document): boolean {
	return document.pageCount === pages.length && document.sizeBytes === getSizeBytes(pages);
}

export function isDraftFull(draft: Draft): boolean {
	return draft.pages.length >= MAX_SCAN_PAGE_COUNT;
}
