import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import type { OverlayProps } from "@/hooks/ui/useOverlay";

interface DeleteDialogProps extends OverlayProps {
	title: string;
	message: string;
	onDelete(): Promise<unknown>;
}

export function DeleteDialog({ onDelete, ...dialogProps }: DeleteDialogProps): ReactElement {
	const { t } = useTranslation();
	const deletion = useMutation({
		mutationFn: onDelete,
		onSuccess: () => {
			dialogProps.onClose();
		},
	});
	return (
		<ConfirmDialog
			{...dialogProps}
			confirmLabel={t("common.delete")}
			isDestructive
			isBusy={deletion.isPending}
			onConfirm={deletion.mutate}
		/>
	);
}
