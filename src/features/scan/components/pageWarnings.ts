import { t } from "i18next";
import { getOutlineProblem, listPhotos } from "@/services/scan/draftPages";
import type { DraftPage } from "@/services/scan/types";

/** Returns the few words that mark `page` in a grid, if it needs the user's attention. */
export function getPageWarning(page: DraftPage): string | undefined {
	if (page.hasFailed) return t(page.lacksStorage ? "scan.marks.lacksStorage" : "scan.marks.failed");
	const problem = listPhotos(page).map(getOutlineProblem).find(Boolean);
	return problem && t(`scan.marks.${problem}`);
}

/** Returns one sentence on the most serious problem of `pages`, if there is any. */
export function getPagesWarning(pages: DraftPage[]): string | undefined {
	const failedPages = pages.filter((page) => page.hasFailed);
	if (failedPages.some((page) => page.lacksStorage)) return t("scan.storage.pagesWaiting");
	if (failedPages.length > 0) {
		return t("scan.errors.pageFailed", { number: pages.indexOf(failedPages[0]) + 1 });
	}
	const count = pages.filter(getPageWarning).length;
	return count > 0 ? t("scan.pages.checkCrop", { count }) : undefined;
}
