import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useServices } from "@/hooks/useServices";
import { hideToast, showToast } from "@/utils/toastStore";

/** Returns a function that opens the pages of a saved scan for editing. */
export function useEditPages(): (documentId: string) => void {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { scan } = useServices();
	const { mutate } = useMutation({
		async mutationFn(documentId: string) {
			showToast(t("scan.save.preparing"), "progress");
			await scan.startEditDraft(documentId);
			hideToast();
		},
	});
	return (draftId) =>
		mutate(draftId, { onSuccess: () => navigation.navigate("SaveScan", { draftId }) });
}
