import { t } from "i18next";
import { hideToast, showToast } from "@/utils/toastStore";
import { useExclusiveAction } from "./ui/useExclusiveAction";
import { useServices } from "./useServices";

/** Returns a referentially stable function that opens one share sheet for the documents. */
export function useShareDocuments(): (documentIds: string[]) => void {
	const { sharing, lock } = useServices();
	return useExclusiveAction((documentIds: string[]) =>
		sharing.shareDocuments(documentIds, {
			onProgress(preparedCount) {
				const values = { position: preparedCount + 1, count: documentIds.length };
				showToast(t("sharing.preparing", values), "progress");
			},
			async onPrepared() {
				hideToast();
				// The share sheet would open above the lock screen.
				await lock.waitUntilUnlocked();
			},
		}),
	);
}
