import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DiscardDialog } from "@/components/scan/DiscardDialog";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { PromptCard } from "@/components/ui/PromptCard";
import { useUnsavedDrafts } from "@/hooks/drafts";
import { useOverlay } from "@/hooks/ui/useOverlay";
import { useServices } from "@/hooks/useServices";
import type { Draft } from "@/services/scan/types";

function DraftCard({ draft: { id, name, isEdit, pages } }: { draft: Draft }): ReactElement {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { scan } = useServices();
	const [overlay, openOverlay] = useOverlay();
	const description = [name, t("common.pageCount", { count: pages.length })]
		.filter(Boolean)
		.join(" · ");

	function resumeDraft(): void {
		scan.openDraft(id);
		navigation.navigate("SaveScan", { draftId: id });
	}

	function confirmDiscard(): void {
		openOverlay(DiscardDialog, {
			title: t(isEdit ? "scan.drafts.discardEditTitle" : "scan.drafts.discardTitle"),
			message: description,
			confirmLabel: t("scan.drafts.discard"),
			onConfirm: () => scan.drafts.deleteDraft(id),
		});
	}

	return (
		<PromptCard
			title={t(isEdit ? "scan.drafts.editTitle" : "scan.drafts.title")}
			detail={description}
		>
			<ButtonRow>
				<Button
					label={t("scan.drafts.resume")}
					accessibilityHint={description}
					onPress={resumeDraft}
				/>
				<Button
					label={t("scan.drafts.discard")}
					accessibilityHint={description}
					variant="secondary"
					onPress={confirmDiscard}
				/>
			</ButtonRow>
			{overlay}
		</PromptCard>
	);
}

/** Offers to resume each draft that has unsaved pages. */
export function DraftCards(): ReactElement[] {
	return useUnsavedDrafts().map((draft) => <DraftCard key={draft.id} draft={draft} />);
}
