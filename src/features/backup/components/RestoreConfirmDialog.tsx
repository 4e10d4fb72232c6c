import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { BackupDescription } from "@/components/backup/formatBackup";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { Text } from "@/components/ui/Text";
import { useLibraryTotals } from "@/hooks/documents";
import { useCodeLength } from "@/hooks/lock";
import type { OverlayProps } from "@/hooks/ui/useOverlay";
import { BackupCard } from "./BackupCard";

interface RestoreConfirmDialogProps extends OverlayProps {
	backup: BackupDescription;
	onConfirm(): void;
	onCancel?(): void;
}

export function RestoreConfirmDialog({
	backup,
	onConfirm,
	onCancel,
	onClose,
}: RestoreConfirmDialogProps): ReactElement | null {
	const { t } = useTranslation();
	const totals = useLibraryTotals();
	const hasCode = useCodeLength() !== null;
	if (!totals) return null;

	function closeAndCall(callback?: () => void): void {
		onClose();
		callback?.();
	}

	return (
		<ConfirmDialog
			title={t("backup.restore.confirmTitle")}
			message={t("backup.restore.replaces", { count: totals.documentCount })}
			confirmLabel={t("backup.restore.confirm")}
			isDestructive={totals.documentCount > 0}
			onConfirm={() => closeAndCall(onConfirm)}
			onClose={() => closeAndCall(onCancel)}
		>
			<BackupCard backups={[backup]} />
			<Text variant="caption" tone="muted">
				{t(hasCode ? "backup.restore.keeps" : "backup.restore.keepsWithoutCode")}
			</Text>
		</ConfirmDialog>
	);
}
