import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { ConfirmButtons } from "@/components/ui/ConfirmDialog";
import { Dialog } from "@/components/ui/Dialog";
import { useDraftActions, useRunningPhotoBatch, useUnsavedDrafts } from "@/hooks/drafts";
import { useLeaveConfirmation } from "@/hooks/ui/useLeaveConfirmation";
import type { Draft } from "@/services/scan/types";

interface LeaveDraftOptions {
	/** False for a screen that returns to another screen of the same draft. */
	isEnabled?: boolean;
	/** Holds the question back, because a save that has reached its commit cannot be stopped. */
	isSaving?: boolean;
	onStay?(): void;
}

/**
 * Before the screen closes, stops a running save and asks whether to keep or discard the unsaved
 * pages. The caller renders `dialog`.
 */
export function useLeaveDraft(
	draft: Draft,
	{ isEnabled = true, isSaving = false, onStay }: LeaveDraftOptions,
): { dialog: ReactElement | null; allowLeaving(): void } {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { closeDraft, discardDraft } = useDraftActions();
	const isAddingPhotos = useRunningPhotoBatch(draft.id) !== undefined;
	const hasUnsavedWork = useUnsavedDrafts().includes(draft) || isAddingPhotos;
	const { prompt, allowLeaving } = useLeaveConfirmation(isEnabled && hasUnsavedWork);

	const handleLeaveAttempt = useEffectEvent(() => closeDraft(draft.id));
	useEffect(() => {
		if (isEnabled) return navigation.addListener("beforeRemove", () => handleLeaveAttempt());
	}, [isEnabled, navigation]);

	function discardAndLeave(): void {
		discardDraft(draft.id);
		prompt?.onConfirm();
	}

	function cancelLeaving(): void {
		prompt?.onClose();
		onStay?.();
	}

	if (!prompt || isSaving) return { dialog: null, allowLeaving };
	const dialog = (
		<Dialog
			title={t("scan.drafts.leaveTitle")}
			message={t("scan.drafts.leaveMessage")}
			buttons={
				<>
					<Button label={t("scan.drafts.keep")} onPress={prompt.onConfirm} />
					<ConfirmButtons
						confirmLabel={t("scan.drafts.discard")}
						isDestructive
						onConfirm={discardAndLeave}
						onClose={cancelLeaving}
					/>
				</>
			}
			onClose={cancelLeaving}
		/>
	);
	return { dialog, allowLeaving };
}
