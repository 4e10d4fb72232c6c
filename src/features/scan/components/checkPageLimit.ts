import { t } from "i18next";
import { isDraftFull } from "@/services/scan/draftPages";
import type { Draft } from "@/services/scan/types";
import { MAX_SCAN_PAGE_COUNT } from "@/utils/limits";
import { showToast } from "@/utils/toastStore";

/** Returns whether `draft` accepts another page, and tells the user when it does not. */
export function checkPageLimit(draft: Draft): boolean {
	if (!isDraftFull(draft)) return true;
	showToast(t("scan.errors.pageLimit", { maxCount: MAX_SCAN_PAGE_COUNT }), "error");
	return false;
}
