import FileArchive from "lucide-react-native/icons/file-archive";
import Folder from "lucide-react-native/icons/folder";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { Text } from "@/components/ui/Text";
import type { OverlayProps } from "@/hooks/ui/useOverlay";
import { useServices } from "@/hooks/useServices";
import type { BackupSummary } from "@/services/backup/apiContract";
import { useColors } from "@/theme/colorScheme";
import { ICON_SIZE, SPACING } from "@/theme/tokens";
import { useConnectDrive } from "../hooks/useBackupMutations";

const TOPICS = [
	{ key: "storage", Icon: Folder },
	{ key: "transit", Icon: FileArchive },
	{ key: "access", Icon: ShieldCheck },
] as const;

interface ConnectDialogProps extends OverlayProps {
	onConnect?(backupToOffer: BackupSummary | null): void;
}

/** Explains where a backup goes, then opens Google's consent page. */
export function ConnectDialog({ onConnect, onClose }: ConnectDialogProps): ReactElement {
	const { t } = useTranslation();
	const colors = useColors();
	const { account, status } = useServices().backup;
	// Read once, because the flag is cleared shortly before the dialog closes.
	const [{ isReconnectRequired }] = useState(status.getState);
	const connection = useConnectDrive();

	function handleSuccess(backupToOffer: BackupSummary | null): void {
		onClose();
		onConnect?.(backupToOffer);
	}

	function handleCancel(): void {
		account.cancelConnect();
		onClose();
	}

	return (
		<ConfirmDialog
			title={t(isReconnectRequired ? "backup.drive.reconnect" : "backup.drive.connect")}
			message={isReconnectRequired ? t("backup.errors.reconnectRequired") : undefined}
			confirmLabel={t("backup.drive.continue")}
			isBusy={connection.isPending}
			onConfirm={() => connection.mutate(undefined, { onSuccess: handleSuccess })}
			onClose={handleCancel}
		>
			{!isReconnectRequired &&
				TOPICS.map(({ key, Icon }) => (
					<View key={key} style={styles.topic}>
						<Icon size={ICON_SIZE.regular} color={colors.link} />
						<Text tone="muted" style={styles.text}>
							{t(`backup.drive.explanation.${key}`)}
						</Text>
					</View>
				))}
		</ConfirmDialog>
	);
}

const styles = StyleSheet.create({
	topic: { flexDirection: "row", gap: SPACING.md },
	text: { flex: 1 },
});
