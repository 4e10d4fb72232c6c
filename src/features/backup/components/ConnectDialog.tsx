import FileArchive from "lucide-react-native/icons/file-archive";
import Folder from "lucide-react-native/icons/folder";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { Text } from "@/components/ui/Text";
import { useBackupStatus, useCancelConnect, useConnectDrive } from "@/hooks/backups";
import { useHasLargeText } from "@/hooks/ui/useHasLargeText";
import type { OverlayProps } from "@/hooks/ui/useOverlay";
import type { BackupSummary } from "@/services/backup/apiContract";
import { useColors } from "@/theme/colorScheme";
import { ICON_SIZE, SPACING } from "@/theme/tokens";
import { AutomaticBackupSwitch } from "./AutomaticBackupSwitch";
import { EncryptionSwitch } from "./EncryptionSwitch";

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
	const hasLargeText = useHasLargeText();
	const cancelConnect = useCancelConnect();
	// Read once, because the flag is cleared shortly before the dialog closes.
	const [{ isReconnectRequired }] = useState(useBackupStatus());
	const [isAutomatic, setIsAutomatic] = useState(true);
	const connection = useConnectDrive();

	function handleSuccess(backupToOffer: BackupSummary | null): void {
		onClose();
		onConnect?.(backupToOffer);
	}

	function handleCancel(): void {
		cancelConnect();
		onClose();
	}

	return (
		<ConfirmDialog
			title={t(isReconnectRequired ? "backup.drive.reconnect" : "backup.drive.connect")}
			message={isReconnectRequired ? t("backup.errors.reconnectRequired") : undefined}
			confirmLabel={t("backup.drive.continue")}
			isBusy={connection.isPending}
			onConfirm={() =>
				connection.mutate(isReconnectRequired ? {} : { isAutomatic }, { onSuccess: handleSuccess })
			}
			onClose={handleCancel}
		>
			{!isReconnectRequired &&
				TOPICS.map(({ key, Icon }) => (
					<View key={key} style={styles.topic}>
						{!hasLargeText && <Icon size={ICON_SIZE.regular} color={colors.link} />}
						<Text tone="muted" style={styles.text}>
							{t(`backup.drive.explanation.${key}`)}
						</Text>
					</View>
				))}
			{!isReconnectRequired && (
				<View>
					<AutomaticBackupSwitch value={isAutomatic} onChange={setIsAutomatic} />
					<EncryptionSwitch disabled={connection.isPending} />
				</View>
			)}
		</ConfirmDialog>
	);
}

const styles = StyleSheet.create({
	topic: { flexDirection: "row", gap: SPACING.md },
	text: { flex: 1 },
});
