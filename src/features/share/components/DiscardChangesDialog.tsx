import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import type { OverlayProps } from "@/hooks/ui/useOverlay";

export function DiscardChangesDialog(props: OverlayProps & { onConfirm(): void }): ReactElement {
	const { t } = useTranslation();
	return (
		<ConfirmDialog
			title={t("pdf.edit.discardTitle")}
			confirmLabel={t("pdf.edit.discard")}
			isDestructive
			{...props}
		/>
	);
}
