import { getCurrentImage, isReadyToSave, isSavedPageCopy, listPhotos } from "./draftPages";
import type { PageTask } from "./PageProcessor";
import type { DraftPage } from "./types";

export interface Job {
	page: DraftPage;
	task: PageTask;
}

/** Returns the next job of `page`, if any. */
function listNextJob(page: DraftPage): Job[] {
	if (page.hasFailed) return [];
	if (listPhotos(page).some((photo) => !photo.analysis)) return [{ page, task: "analysis" }];
	if (!getCurrentImage(page, "full")) return [{ page, task: "full" }];
	return getCurrentImage(page, "thumbnail") ? [] : [{ page, task: "thumbnail" }];
}

export function getJobKey({ page, task }: Job): string {
	return `${page.id} ${page.revision} ${task}`;
}

/** Returns the next job of each of `pages`, the most urgent first. */
export function listJobs(pages: DraftPage[]): Job[] {
	// An unchanged saved page lacks only its thumbnail, which must not delay a save.
	const isUrgent = (page: DraftPage, index: number): boolean =>
		!isSavedPageCopy(page) || !isReadyToSave(page, index);
	const otherPages = pages.filter((page, index) => !isUrgent(page, index));
	return [...pages.filter(isUrgent), ...otherPages].flatMap(listNextJob);
}
