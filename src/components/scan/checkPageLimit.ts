import { t } from "i18next";
import { MAX_SCAN_PAGE_COUNT } from "@/constants/limits";
import { isDraftFull } from "@/services/scan/draftPages";
import type { Draft } from "@/services/scan/types";
import { showToast } from "@/stores/toastStore";

/** Returns whether `draft` accepts another page, and tells the user when it does not. */
export function checkPageLimit(draft: Draft): boolean {
	if (!isDraftFull(draft)) return true;
	showToast(t("scan.errors.pageLimit", { maxCount: MAX_SCAN_PAGE_COUNT }), "error");
	return false;
}
