import { t } from "i18next";
import type { PdfProgress } from "@/services/pdf/PdfTask";
import { hideToast, showToast } from "@/utils/toastStore";
import { useExclusiveAction } from "./ui/useExclusiveAction";
import { useServices } from "./useServices";

function showProgress({ completedUnits, totalUnits, skip }: PdfProgress): void {
	const values = { position: Math.min(completedUnits + 1, totalUnits), count: totalUnits };
	const action = skip && { label: t("sharing.skip"), onPress: skip };
	showToast(t(skip ? "sharing.recognizing" : "sharing.preparing", values), "progress", action);
}

/** Returns a referentially stable function that opens one share sheet for the documents. */
export function useShareDocuments(): (documentIds: string[]) => void {
	const { documentSharing, lock } = useServices();
	return useExclusiveAction((documentIds: string[]) =>
		documentSharing.shareDocuments(documentIds, {
			onProgress: showProgress,
			async onPrepared() {
				hideToast();
				// The share sheet would open above the lock screen.
				await lock.waitUntilUnlocked();
			},
		}),
	);
}
