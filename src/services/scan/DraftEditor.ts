import type { DraftRepository } from "./DraftRepository";
import { getPhoto, updatePhoto } from "./draftPages";
import type { Quad } from "./geometry";
import type { PageEdit, PageLook } from "./imaging/types";
import { NEXT_ROTATIONS } from "./rotation";
import type { DocumentDetails, DraftPage, PageSide } from "./types";

/** Exactly one of the methods must be called. */
export interface PageRemoval {
	undo(): void;
	/** Deletes the files of the page. */
	finalize(): void;
}

function applyEdit(page: DraftPage, side: PageSide, changes: Partial<PageEdit>): DraftPage {
	const previousEdit = getPhoto(page, side).edit;
	const edit = { ...previousEdit, ...changes };
	if (JSON.stringify(edit) === JSON.stringify(previousEdit)) return page;
	return { ...updatePhoto(page, side, { edit }), revision: page.revision + 1, hasFailed: false };
}

function applyLook(page: DraftPage, look: PageLook): DraftPage {
	return applyEdit(applyEdit(page, "front", { look }), "back", { look });
}

function confirmOutline(page: DraftPage, side: PageSide): DraftPage {
	// The user cannot have seen an outline that is still being detected.
	return updatePhoto(page, side, { isOutlineConfirmed: getPhoto(page, side).analysis !== null });
}

/** The changes that the user makes to a draft. Each is persisted before the method returns. */
export class DraftEditor {
	constructor(private readonly drafts: DraftRepository) {}

	setDetails(draftId: string, details: Partial<DocumentDetails>): void {
		this.drafts.updateDraft(draftId, () => details);
	}

	/** Sets details of the separate documents that start at the pages with `pageIds`. */
	setSeparateDetails(draftId: string, pageIds: string[], details: Partial<DocumentDetails>): void {
		this.changePages(draftId, pageIds, (page) => ({
			...page,
			details: { ...page.details, ...details },
		}));
	}

	setContinuesDocument(draftId: string, pageIds: string[], continuesDocument: boolean): void {
		this.changePages(draftId, pageIds, (page) => ({ ...page, continuesDocument }));
	}

	/** Null `corners` select the whole photo. */
	cropPage(draftId: string, pageId: string, corners: Quad | null, side: PageSide = "front"): void {
		this.changePages(draftId, [pageId], (page) =>
			confirmOutline(applyEdit(page, side, { corners }), side),
		);
	}

	/** Removes the mark of a page whose outline was doubtful or not found. */
	confirmOutlines(draftId: string, pageId: string): void {
		this.drafts.updatePage(draftId, pageId, (page) =>
			confirmOutline(confirmOutline(page, "front"), "back"),
		);
	}

	/** Rotates by 90 degrees clockwise. */
	rotatePage(draftId: string, pageId: string, side: PageSide = "front"): void {
		this.changePages(draftId, [pageId], (page) => {
			const rotation = NEXT_ROTATIONS[getPhoto(page, side).edit.rotation];
			return updatePhoto(applyEdit(page, side, { rotation }), side, { isRotatedByUser: true });
		});
	}

	/** `look` also becomes the look of later pages of this draft. */
	setLook(draftId: string, pageId: string, look: PageLook): void {
		this.changePages(draftId, [pageId], (page) => applyLook(page, look));
		// In an edit, the original look leaves a page as it was saved, and says nothing of new pages.
		this.drafts.updateDraft(draftId, ({ isEdit }) => ({
			look: isEdit && look === "original" ? undefined : look,
		}));
	}

	applyLookToAllPages(draftId: string, look: PageLook): void {
		this.drafts.changePages(draftId, (pages) => pages.map((page) => applyLook(page, look)));
	}

	movePage(draftId: string, pageId: string, targetIndex: number): void {
		this.drafts.changePages(draftId, (pages) => {
			const otherPages = pages.filter(({ id }) => id !== pageId);
			otherPages.splice(targetIndex, 0, ...pages.filter(({ id }) => id === pageId));
			return otherPages;
		});
	}

	/** Returns null when the page does not exist. */
	removePage(draftId: string, pageId: string): PageRemoval | null {
		const previousPages = this.drafts.getDraft(draftId)?.pages ?? [];
		const index = previousPages.findIndex(({ id }) => id === pageId);
		if (index < 0) return null;
		const page = previousPages[index];
		const releaseFiles = this.drafts.retainPageFiles(page);
		this.drafts.changePages(draftId, (pages) => pages.filter(({ id }) => id !== pageId));
		return {
			undo: () => {
				this.drafts.changePages(draftId, (pages) => [
					...pages.slice(0, index),
					page,
					...pages.slice(index),
				]);
				releaseFiles();
			},
			finalize: releaseFiles,
		};
	}

	/** Removes the page without an offer to undo. */
	discardPage(draftId: string, pageId: string): void {
		this.removePage(draftId, pageId)?.finalize();
	}

	skipCardBack(draftId: string, pageId: string): void {
		this.changePages(draftId, [pageId], (page) => ({ ...page, isAwaitingBack: false }));
	}

	private changePages(
		draftId: string,
		pageIds: string[],
		getPage: (page: DraftPage) => DraftPage,
	): void {
		this.drafts.changePages(draftId, (pages) =>
			pages.map((page) => (pageIds.includes(page.id) ? getPage(page) : page)),
		);
	}
}
