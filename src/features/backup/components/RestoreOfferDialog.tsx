import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { Dialog } from "@/components/ui/Dialog";
import type { OverlayProps } from "@/hooks/ui/useOverlay";
import type { BackupSummary } from "@/services/backup/apiContract";
import { BackupCard } from "./BackupCard";

interface RestoreOfferDialogProps extends OverlayProps {
	backup: BackupSummary;
	onDecline(): void;
}

export function RestoreOfferDialog({
	backup,
	onDecline,
	onClose,
}: RestoreOfferDialogProps): ReactElement {
	const { t } = useTranslation();
	const navigation = useNavigation();

	function openRestoreScreen(): void {
		onClose();
		navigation.navigate("Restore");
	}

	function declineOffer(): void {
		onClose();
		onDecline();
	}

	return (
		<Dialog
			title={t("backup.offer.title")}
			message={t("backup.offer.message")}
			buttons={
				<ButtonRow isMainActionLast>
					<Button label={t("backup.offer.decline")} variant="secondary" onPress={declineOffer} />
					<Button label={t("common.restore")} onPress={openRestoreScreen} />
				</ButtonRow>
			}
			onClose={declineOffer}
		>
			<BackupCard backups={[backup]} />
		</Dialog>
	);
}
