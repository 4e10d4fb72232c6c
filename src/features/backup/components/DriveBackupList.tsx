import CircleAlert from "lucide-react-native/icons/circle-alert";
import Cloud from "lucide-react-native/icons/cloud";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { useDriveBackups } from "@/hooks/backups";
import { useOverlay } from "@/hooks/ui/useOverlay";
import type { BackupSummary } from "@/services/backup/apiContract";
import { groupIntoChains } from "@/services/backup/chains";
import { useColors } from "@/theme/colorScheme";
import { SPACING } from "@/theme/tokens";
import { getErrorMessage } from "@/utils/getErrorMessage";
import { BackupChainRows } from "./BackupChainRows";
import { BackupMenu } from "./BackupMenu";
import { Notice } from "./Notice";

interface DriveBackupListProps {
	onSelect(backup: BackupSummary): void;
	onSwitchAccount(): void;
}

function LoadingRow(): ReactElement {
	const { t } = useTranslation();
	const colors = useColors();
	return (
		<View accessible style={styles.loading}>
			<ActivityIndicator aria-hidden color={colors.muted} />
			<Text tone="muted" style={styles.loadingText}>
				{t("backup.restore.loading")}
			</Text>
		</View>
	);
}

export function DriveBackupList({ onSelect, onSwitchAccount }: DriveBackupListProps): ReactNode {
	const { t } = useTranslation();
	const { backups, error, refetch } = useDriveBackups();
	const [overlay, openOverlay] = useOverlay();

	if (error) {
		return (
			<View style={styles.prompt}>
				<Notice Icon={CircleAlert} tone="error" title={getErrorMessage(error)} />
				<Button label={t("common.retry")} variant="secondary" onPress={() => refetch()} />
			</View>
		);
	}
	if (!backups) return <LoadingRow />;
	if (backups.length === 0) {
		return (
			<View style={styles.prompt}>
				<Notice
					Icon={Cloud}
					title={t("backup.restore.empty")}
					details={[t("backup.restore.emptyDetail")]}
				/>
				<Button
					label={t("backup.restore.switchAccount")}
					variant="secondary"
					onPress={() => onSwitchAccount()}
				/>
			</View>
		);
	}
	return (
		<>
			{groupIntoChains(backups).map((chain) => (
				<BackupChainRows
					key={chain.id}
					chain={chain}
					onSelect={onSelect}
					onOpenMenu={() => openOverlay(BackupMenu, { chain, openOverlay })}
				/>
			))}
			{overlay}
		</>
	);
}

const styles = StyleSheet.create({
	loading: { minHeight: 52, flexDirection: "row", alignItems: "center", gap: SPACING.md },
	loadingText: { flex: 1 },
	prompt: { gap: SPACING.sm, paddingBottom: SPACING.sm },
});
