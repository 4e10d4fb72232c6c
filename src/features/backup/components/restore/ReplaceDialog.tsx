import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { ConfirmButtons } from "@/components/ui/ConfirmDialog";
import { Dialog } from "@/components/ui/Dialog";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { useCodeLength } from "@/hooks/lock";
import type { OverlayProps } from "@/hooks/ui/useOverlay";
import type { ComparedDocument } from "@/services/backup/restore/types";
import type { SafetyBackupOutcome } from "../../hooks/restores";
import { Notice } from "../Notice";

// The comparison behind the dialog lists them all.
const MAX_NAME_COUNT = 20;

interface ReplaceDialogProps extends OverlayProps {
	discardedDocuments: ComparedDocument[];
	/** Null until "Back up first" has succeeded. */
	backupOutcome: SafetyBackupOutcome;
	onBackUp(): void;
	onConfirm(): void;
}

export function ReplaceDialog({
	discardedDocuments,
	backupOutcome,
	onBackUp,
	onConfirm,
	onClose,
}: ReplaceDialogProps): ReactElement {
	const { t } = useTranslation();
	const hasCode = useCodeLength() !== null;
	const count = discardedDocuments.length;

	function closeAndCall(callback: () => void): void {
		onClose();
		callback();
	}

	return (
		<Dialog
			title={t("archive.replace.title")}
			message={t("archive.replace.loses", { count })}
			buttons={
				<>
					{count > 0 && !backupOutcome && (
						<Button
							label={t("archive.replace.backUpFirst")}
							onPress={() => closeAndCall(onBackUp)}
						/>
					)}
					<ConfirmButtons
						confirmLabel={t("archive.compare.replace")}
						isDestructive={count > 0}
						onConfirm={() => closeAndCall(onConfirm)}
						onClose={onClose}
					/>
				</>
			}
			onClose={onClose}
		>
			{backupOutcome && (
				<Notice Icon={CircleCheck} tone="success" title={t(`archive.replace.${backupOutcome}`)} />
			)}
			{count > 0 && (
				<Section>
					{discardedDocuments.slice(0, MAX_NAME_COUNT).map(({ id, name }) => (
						<Text key={id}>{name}</Text>
					))}
					{count > MAX_NAME_COUNT && (
						<Text tone="muted">
							{t("backup.omissions.more", { count: count - MAX_NAME_COUNT })}
						</Text>
					)}
				</Section>
			)}
			<Text variant="caption" tone="muted">
				{t(hasCode ? "archive.replace.keeps" : "archive.replace.keepsWithoutCode")}
			</Text>
		</Dialog>
	);
}
