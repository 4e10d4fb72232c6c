import { t } from "i18next";
import { showToast } from "@/utils/toastStore";
import type { RecoveryResult } from "./LibraryRecovery";

export function announceRecovery({ documentCount, unfiledCount }: RecoveryResult): void {
	const location = `${t("library.predefined.other")} / ${t("library.recovery.folderName")}`;
	const sentences: string[] = [t("library.recovery.recovered", { count: documentCount })];
	if (unfiledCount > 0)
		sentences.push(t("library.recovery.unfiled", { count: unfiledCount, location }));
	showToast(sentences.join(" "));
}
