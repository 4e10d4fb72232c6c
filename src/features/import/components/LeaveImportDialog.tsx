import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { useDiscardImport } from "@/hooks/imports";

interface LeaveImportDialogProps {
	batchId: string;
	onConfirm(): void;
	onClose(): void;
}

export function LeaveImportDialog({
	batchId,
	onConfirm,
	onClose,
}: LeaveImportDialogProps): ReactElement {
	const { t } = useTranslation();
	const discardImport = useDiscardImport();

	function leaveImport(): void {
		discardImport(batchId);
		onConfirm();
	}

	return (
		<ConfirmDialog
			title={t("importing.leave.title")}
			message={t("importing.leave.message")}
			confirmLabel={t("importing.leave.confirm")}
			onConfirm={leaveImport}
			onClose={onClose}
		/>
	);
}
