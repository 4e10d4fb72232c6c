import { useNavigation } from "@react-navigation/native";
import { useStartEditDraft } from "@/hooks/drafts";

/** Returns a function that opens the pages of a scan or an imported picture for editing. */
export function useEditPages(): (documentId: string) => void {
	const navigation = useNavigation();
	const { mutate } = useStartEditDraft();
	return (draftId) =>
		mutate(draftId, {
			onSuccess: ({ isResumed }) => navigation.navigate("SaveScan", { draftId, isResumed }),
		});
}
