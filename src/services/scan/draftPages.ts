import { createTimestampName } from "@/services/library/names";
import type { DocumentLocation, DocumentWithPages, StoredFile } from "@/services/library/types";
import { MAX_SCAN_PAGE_COUNT } from "@/utils/limits";
import { sumSizes } from "@/utils/sumSizes";
import type { PageEdit } from "./imaging/types";
import type { Draft, DraftPage, DraftPhoto, ImageKind, PageImage, PageSide } from "./types";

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

export function listPhotos(page: DraftPage): DraftPhoto[] {
	return page.cardBack ? [page, page.cardBack] : [page];
}

export function getPhoto(page: DraftPage, side: PageSide): DraftPhoto {
	return side === "back" && page.cardBack ? page.cardBack : page;
}

export function updatePhoto(
	page: DraftPage,
	side: PageSide,
	changes: Partial<DraftPhoto>,
): DraftPage {
	return side === "back" && page.cardBack
		? { ...page, cardBack: { ...page.cardBack, ...changes } }
		: { ...page, ...changes };
}

export function isSavedPageCopy({ origin }: DraftPhoto): boolean {
	return origin === "document" || origin === "import";
}

/** Returns why the user should check the crop of a new photo, or undefined. */
export function getOutlineProblem(photo: DraftPhoto): "doubtful" | "notFound" | undefined {
	const certainty = photo.analysis?.certainty;
	const isSettled = certainty === "certain" || photo.isOutlineConfirmed || isSavedPageCopy(photo);
	return isSettled ? undefined : certainty;
}

/** Returns the image of `kind` only if it shows the current edit. */
export function getCurrentImage(page: DraftPage, kind: ImageKind): PageImage | undefined {
	const image = page.images[kind];
	return image?.revision === page.revision ? image : undefined;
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

export function listPageFiles(page: DraftPage): string[] {
	return [
		...listPhotos(page).map((photo) => photo.photoPath),
		...Object.values(page.images).map((image) => image.path),
	];
}

/** Returns the pages of each document of a save as separate documents. */
export function splitIntoDocuments(pages: DraftPage[]): DraftPage[][] {
	const documents: DraftPage[][] = [];
	for (const page of pages) {
		const lastDocument = documents.at(-1);
		if (lastDocument && page.continuesDocument) lastDocument.push(page);
		else documents.push([page]);
	}
	return documents;
}

function isUnchangedEdit({ pages, basePageIds }: Draft): boolean {
	return (
		pages.length === basePageIds?.length &&
		pages.every(({ id, edit }, index) => id === basePageIds[index] && isIdentityEdit(edit))
	);
}

export function hasUnsavedPages(draft: Draft): boolean {
	return draft.hasChanges && draft.pages.length > 0 && !isUnchangedEdit(draft);
}

/** Whether `document` is the result of saving `draft` in its current state. */
export function isSavedAs(
	{ pages, basePageIds }: Draft,
	document: DocumentWithPages,
	storedFiles: StoredFile[],
): boolean {
	if (document.pages.length !== pages.length) return false;
	return document.pages.every(({ id, filePath }, index) => {
		const page = pages[index];
		if (basePageIds?.includes(id)) return id === page.id && isIdentityEdit(page.edit);
		const sizeBytes = getCurrentImage(page, "full")?.sizeBytes;
		return storedFiles.some((file) => file.path === filePath && file.sizeBytes === sizeBytes);
	});
}

export function isDraftFull(draft: Draft): boolean {
	return draft.pages.length >= MAX_SCAN_PAGE_COUNT;
}
