import { useNavigation } from "@react-navigation/native";
import type { DocumentLocation } from "@/services/library/types";
import { useDraftActions } from "./drafts";

/** Returns a function that opens the scanner. `location` presets the pickers of Save Document. */
export function useStartScan(): (location?: DocumentLocation) => void {
	const navigation = useNavigation();
	const { startDraft } = useDraftActions();
	return (location) => {
		// The second tap of a double tap would give the open scanner another draft.
		if (!navigation.isFocused()) return;
		navigation.navigate("Scanner", { draftId: startDraft(location ?? null) });
	};
}
