import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { ConfirmButtons } from "@/components/ui/ConfirmDialog";
import { Dialog } from "@/components/ui/Dialog";
import { useLeaveConfirmation } from "@/hooks/ui/useLeaveConfirmation";
import { useServices } from "@/hooks/useServices";
import { hasUnsavedPages } from "@/services/scan/draftPages";
import type { Draft } from "@/services/scan/types";

/**
 * Asks whether to keep or discard the unsaved pages before the screen closes. `isEnabled` is false
 * for a screen that returns to another screen of the same draft. The caller renders `dialog`.
 */
export function useLeaveDraft(
	draft: Draft,
	isEnabled = true,
): { dialog: ReactElement | null; allowLeaving(): void } {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { scan } = useServices();
	const { prompt, allowLeaving } = useLeaveConfirmation(isEnabled && hasUnsavedPages(draft));

	useEffect(() => {
		if (isEnabled) return navigation.addListener("beforeRemove", () => scan.closeDraft(draft.id));
	}, [isEnabled, navigation, scan, draft.id]);

	function discardDraft(): void {
		scan.drafts.deleteDraft(draft.id);
		prompt?.onConfirm();
	}

	const dialog = prompt && (
		<Dialog
			title={t("scan.drafts.leaveTitle")}
			message={t("scan.drafts.leaveMessage")}
			buttons={
				<>
					<Button label={t("scan.drafts.keep")} onPress={prompt.onConfirm} />
					<ConfirmButtons
						confirmLabel={t("scan.drafts.discard")}
						isDestructive
						onConfirm={discardDraft}
						onClose={prompt.onClose}
					/>
				</>
			}
			onClose={prompt.onClose}
		/>
	);
	return { dialog, allowLeaving };
}
