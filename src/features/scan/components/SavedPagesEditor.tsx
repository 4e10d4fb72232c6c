import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { DiscardDialog } from "@/components/ui/DiscardDialog";
import { LinkButton } from "@/components/ui/LinkButton";
import { Text } from "@/components/ui/Text";
import { useDraftActions, useStartEditDraft } from "@/hooks/drafts";
import { useOverlay } from "@/hooks/ui/useOverlay";
import type { Draft } from "@/services/scan/types";
import { SPACING } from "@/theme/tokens";
import { PagesOverview } from "./PagesOverview";
import { type SaveState, SaveStatus } from "./SaveStatus";

interface SavedPagesEditorProps {
	draft: Draft;
	/** Whether Edit pages found the changes of an earlier visit. */
	isResumed: boolean;
	saveState: SaveState;
	onAddPage(): void;
	onSave(): void;
}

/** The Edit pages screen of a saved document. */
export function SavedPagesEditor({
	draft,
	isResumed,
	saveState,
	onAddPage,
	onSave,
}: SavedPagesEditorProps): ReactElement {
	const { t } = useTranslation();
	const { discardDraft } = useDraftActions();
	const restart = useStartEditDraft();
	const [overlay, openOverlay] = useOverlay();
	const [showsNotice, setShowsNotice] = useState(isResumed);
	// Until a restart succeeds, the screen shows a draft that no longer exists.
	const isLocked = saveState.isSaving || restart.isPending || restart.isError;

	function confirmRestart(): void {
		openOverlay(DiscardDialog, {
			title: t("scan.drafts.discardEditTitle"),
			confirmLabel: t("scan.drafts.discard"),
			onConfirm() {
				setShowsNotice(false);
				discardDraft(draft.id);
				restart.mutate(draft.id);
			},
		});
	}

	const notice = showsNotice && (
		<View style={styles.notice}>
			<Text variant="caption" style={styles.message}>
				{t("scan.drafts.resumed")}
			</Text>
			<LinkButton label={t("scan.drafts.restart")} disabled={isLocked} onPress={confirmRestart} />
		</View>
	);
	return (
		<>
			<PagesOverview
				draft={draft}
				title={t("scan.save.editTitle")}
				notice={notice}
				picker={<SaveStatus draft={draft} {...saveState} />}
				initialPage={draft.pages[0]}
				isLocked={isLocked}
			>
				<Button
					label={t("scan.addPage")}
					variant="secondary"
					disabled={isLocked}
					onPress={onAddPage}
				/>
				<Button
					label={t("common.save")}
					isBusy={saveState.isSaving}
					disabled={isLocked || draft.pages.length === 0}
					onPress={onSave}
				/>
			</PagesOverview>
			{overlay}
		</>
	);
}

const styles = StyleSheet.create({
	notice: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.md,
		paddingHorizontal: SPACING.lg,
	},
	message: { flex: 1 },
});
