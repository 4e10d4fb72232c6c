import type { DocumentContent, NewPage } from "@/services/library/types";
import { AppError } from "@/utils/AppError";
import { isIdentityEdit, isReadyToSave, listFullImages } from "./draftPages";
import type { DraftPage, PageImage } from "./types";

/** Returns the first page that lacks an image that its document needs. */
export function findUnfinishedPage(documents: DraftPage[][]): DraftPage | undefined {
	return documents.flatMap((pages) =>
		pages.filter((page, index) => !isReadyToSave(page, index)),
	)[0];
}

/** The error numbers the page by its index in `pageIds`. */
export function assertPagesFinished(documents: DraftPage[][], pageIds: string[]): void {
	const page = findUnfinishedPage(documents);
	if (!page) return;
	const index = pageIds.indexOf(page.id);
	const code = page.lacksStorage ? "library.errors.notEnoughStorage" : "scan.errors.pageFailed";
	throw new AppError(code, `The page at index ${index} has no image`, {
		values: { number: index + 1 },
	});
}

function createNewPage(
	{ photoPath, analysis }: DraftPage,
	{ path, width, height }: PageImage,
): NewPage {
	const newPage = { sourcePath: path, mimeType: "image/jpeg", width, height } as const;
	if (!analysis || photoPath === path) return newPage;
	const photoSize = { width: analysis.width, height: analysis.height };
	return { ...newPage, fallback: { ...newPage, ...photoSize, sourcePath: photoPath } };
}

/** `pages` must be finished. An unedited page among `savedPageIds` keeps its id and its file. */
export function getDocumentContent(
	pages: DraftPage[],
	savedPageIds: string[] = [],
): DocumentContent {
	const images = listFullImages(pages);
	return {
		pages: pages.map((page, index) =>
			savedPageIds.includes(page.id) && isIdentityEdit(page.edit)
				? { pageId: page.id }
				: createNewPage(page, images[index]),
		),
		thumbnailSourcePath: pages[0].images.thumbnail?.path ?? null,
	};
}
