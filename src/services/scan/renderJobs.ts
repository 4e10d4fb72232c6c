import {
	getCurrentImage,
	getScreenImage,
	isReadyToSave,
	isSavedPageCopy,
	listPhotos,
} from "./draftPages";
import type { PageTask } from "./PageProcessor";
import type { DraftPage } from "./types";

export interface Job {
	page: DraftPage;
	task: PageTask;
}

/** The page that is on screen. */
export interface VisiblePage {
	pageId: string;
	/** Defers the full-size image, which the next edit would make obsolete. */
	isEditing: boolean;
}

/** Returns the next job of `page`, if any. `imageKind` is the image that it needs. */
function listNextJob(page: DraftPage, imageKind: "preview" | "full"): Job[] {
	if (page.hasFailed) return [];
	if (listPhotos(page).some((photo) => !photo.analysis)) return [{ page, task: "analysis" }];
	const image = imageKind === "preview" ? getScreenImage(page) : getCurrentImage(page, "full");
	if (!image) return [{ page, task: imageKind }];
	return getCurrentImage(page, "thumbnail") ? [] : [{ page, task: "thumbnail" }];
}

export function getJobKey({ page, task }: Job): string {
	return `${page.id} ${page.revision} ${task}`;
}

export function listPreviewJobs(pages: DraftPage[], visiblePage: VisiblePage | null): Job[] {
	const page = pages.find(({ id }) => id === visiblePage?.pageId);
	return page ? listNextJob(page, "preview") : [];
}

export function listFullSizeJobs(pages: DraftPage[], visiblePage: VisiblePage | null): Job[] {
	// An unchanged saved page lacks only its thumbnail, which must not delay a save.
	const isUrgent = (page: DraftPage, index: number): boolean =>
		!isSavedPageCopy(page) || !isReadyToSave(page, index);
	return [...pages.filter(isUrgent), ...pages.filter((page, index) => !isUrgent(page, index))]
		.filter(({ id }) => !(visiblePage?.isEditing && id === visiblePage.pageId))
		.flatMap((page) => listNextJob(page, "full"));
}
