import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";
import { useDocument } from "@/hooks/documents";
import { useDraft } from "@/hooks/drafts";
import { useServices } from "@/hooks/useServices";
import { useShowLocation } from "@/hooks/useShowLocation";
import type { ScreenProps } from "@/navigation/routes";
import type { DocumentDetails } from "@/services/scan/DraftSaver";
import { showToast } from "@/utils/toastStore";
import { checkPageLimit } from "./components/checkPageLimit";
import { PagesOverview } from "./components/PagesOverview";
import { SaveScanForm } from "./components/SaveScanForm";
import { useLeaveDraft } from "./hooks/useLeaveDraft";

export function SaveScanScreen({ navigation, route }: ScreenProps<"SaveScan">): ReactElement {
	const { draftId } = route.params;
	const { t } = useTranslation();
	const { saver } = useServices().scan;
	const showLocation = useShowLocation();
	const draft = useDraft(draftId);
	const { name, location } = draft;
	const { data: document } = useDocument(draftId);
	const { dialog, allowLeaving } = useLeaveDraft(draft);
	const save = useMutation({
		mutationFn: (details: DocumentDetails) => saver.saveDraft(draftId, details),
	});
	// The pages of a document that was deleted during the edit are saved as a new document.
	const replacesPages = draft.isEdit && document !== null;

	function saveDraft(details: DocumentDetails): void {
		save.mutate(details, {
			onSuccess() {
				allowLeaving();
				if (replacesPages) navigation.goBack();
				else showLocation(details.location);
				showToast(t("common.saved"));
			},
		});
	}

	function addPage(): void {
		if (checkPageLimit(draft)) navigation.navigate("Scanner", { draftId, returnsToSave: true });
	}

	return (
		<>
			{replacesPages ? (
				<PagesOverview draft={draft} title={t("scan.save.editTitle")} isSaving={save.isPending}>
					<Button
						label={t("scan.addPage")}
						variant="secondary"
						disabled={save.isPending}
						onPress={addPage}
					/>
					<Button
						label={t("common.save")}
						isBusy={save.isPending}
						disabled={draft.pages.length === 0}
						onPress={() => location && saveDraft({ name, location })}
					/>
				</PagesOverview>
			) : (
				<Screen>
					<Header title={t("scan.save.title")} />
					<SaveScanForm
						draft={draft}
						isSaving={save.isPending}
						onAddPage={addPage}
						onSubmit={saveDraft}
					/>
				</Screen>
			)}
			{dialog}
		</>
	);
}
