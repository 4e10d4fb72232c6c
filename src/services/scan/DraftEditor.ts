import type { PreferencesStore } from "@/services/preferencesStore";
import type { DraftRepository } from "./DraftRepository";
import type { PageEdit, PageLook } from "./imaging/types";
import type { Draft, DraftPage } from "./types";

const NEXT_ROTATIONS = { 0: 90, 90: 180, 180: 270, 270: 0 } as const;

function applyEdit(page: DraftPage, changes: Partial<PageEdit>): DraftPage {
	const edit = { ...page.edit, ...changes };
	if (JSON.stringify(edit) === JSON.stringify(page.edit)) return page;
	return { ...page, edit, revision: page.revision + 1, hasFailed: false };
}

/** The changes that the user makes to a draft. Each is persisted before the method returns. */
export class DraftEditor {
	constructor(
		private readonly drafts: DraftRepository,
		private readonly preferences: PreferencesStore,
	) {}

	setDetails(draftId: string, details: Partial<Pick<Draft, "name" | "location">>): void {
		this.drafts.updateDraft(draftId, () => details);
	}

	/** A look in `changes` also becomes the look of later pages. */
	editPage(draftId: string, pageId: string, changes: Partial<PageEdit>): void {
		this.drafts.changePages(draftId, (pages) =>
			pages.map((page) => (page.id === pageId ? applyEdit(page, changes) : page)),
		);
		if (changes.look) this.preferences.setState({ pageLook: changes.look });
	}

	/** Rotates the page by 90 degrees clockwise. */
	rotatePage(draftId: string, pageId: string): void {
		this.drafts.changePages(draftId, (pages) =>
			pages.map((page) =>
				page.id === pageId
					? applyEdit(page, { rotation: NEXT_ROTATIONS[page.edit.rotation] })
					: page,
			),
		);
	}

	applyLookToAllPages(draftId: string, look: PageLook): void {
		this.drafts.changePages(draftId, (pages) => pages.map((page) => applyEdit(page, { look })));
	}

	movePage(draftId: string, pageId: string, targetIndex: number): void {
		this.drafts.changePages(draftId, (pages) => {
			const otherPages = pages.filter(({ id }) => id !== pageId);
			otherPages.splice(targetIndex, 0, ...pages.filter(({ id }) => id === pageId));
			return otherPages;
		});
	}

	removePage(draftId: string, pageId: string): void {
		this.drafts.changePages(draftId, (pages) => pages.filter(({ id }) => id !== pageId));
	}
}
