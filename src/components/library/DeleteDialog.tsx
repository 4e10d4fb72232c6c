import type { UseMutationResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import type { OverlayProps } from "@/hooks/ui/useOverlay";
import type { UndoHandle } from "@/services/library/types";

interface DeleteDialogProps extends OverlayProps {
	title: string;
	/** Says what is deleted with the item. */
	contentsMessage?: string;
	deletion: UseMutationResult<UndoHandle, Error, void>;
}

export function DeleteDialog({
	title,
	contentsMessage,
	deletion,
	onClose,
}: DeleteDialogProps): ReactElement {
	const { t } = useTranslation();
	return (
		<ConfirmDialog
			title={title}
			message={[contentsMessage, t("library.delete.warning")].filter(Boolean).join(" ")}
			confirmLabel={t("common.delete")}
			isDestructive
			isBusy={deletion.isPending}
			onConfirm={() => deletion.mutate(undefined, { onSuccess: onClose })}
			onClose={onClose}
		/>
	);
}
