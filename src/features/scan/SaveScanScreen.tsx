import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useDocument } from "@/hooks/documents";
import { type SaveRequest, useDraft, useSaveDraft } from "@/hooks/drafts";
import { useShowLocation } from "@/hooks/folders";
import type { ScreenProps } from "@/navigation/routes";
import { getParentId } from "@/services/library/locations";
import { showToast } from "@/utils/toastStore";
import { checkPageLimit } from "./components/checkPageLimit";
import { SavedPagesEditor } from "./components/SavedPagesEditor";
import { SaveScanForm } from "./components/SaveScanForm";
import { useLeaveDraft } from "./hooks/useLeaveDraft";

export function SaveScanScreen({ navigation, route }: ScreenProps<"SaveScan">): ReactElement {
	const { draftId, isResumed = false } = route.params;
	const { t } = useTranslation();
	const showLocation = useShowLocation();
	const draft = useDraft(draftId);
	const { name, location } = draft;
	const { data: document } = useDocument(draftId);
	const { save, missingBytes } = useSaveDraft(draftId);
	// The pages of a document that a restore removed during the edit are saved as a new document.
	const replacesPages = draft.isEdit && document !== null;
	// The screen stays busy while it closes after the save.
	const saveState = { isSaving: save.isPending || save.data === "saved", missingBytes };

	function showSavedDocuments(request: SaveRequest): void {
		const locations = [request].flat().map((details) => details.location);
		const count = locations.length;
		if (replacesPages) navigation.goBack();
		else if (new Set(locations.map(getParentId)).size === 1) showLocation(locations[0]);
		else navigation.popToTop();
		showToast(count === 1 ? t("common.saved") : t("scan.separate.saved", { count }));
	}

	const { dialog, allowLeaving } = useLeaveDraft(draft, {
		isSaving: saveState.isSaving,
		onStay: () => save.data === "cancelled" && saveDraft(save.variables),
	});

	function saveDraft(request: SaveRequest): void {
		save.mutate(request, {
			onSuccess(result) {
				if (result === "cancelled") return;
				allowLeaving();
				showSavedDocuments(request);
			},
		});
	}

	function addPage(): void {
		if (checkPageLimit(draft)) navigation.navigate("Scanner", { draftId, returnsToCaller: true });
	}

	return (
		<>
			{replacesPages ? (
				<SavedPagesEditor
					draft={draft}
					isResumed={isResumed}
					saveState={saveState}
					onAddPage={addPage}
					onSave={() => location && saveDraft({ name, location })}
				/>
			) : (
				<SaveScanForm
					draft={draft}
					saveState={saveState}
					onAddPage={addPage}
					onSubmit={saveDraft}
				/>
			)}
			{dialog}
		</>
	);
}
