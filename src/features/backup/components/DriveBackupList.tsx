import Archive from "lucide-react-native/icons/archive";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Cloud from "lucide-react-native/icons/cloud";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { formatBackupContent, formatBackupTime } from "@/components/backup/formatBackup";
import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { useDriveBackups } from "@/hooks/backups";
import type { BackupSummary } from "@/services/backup/apiContract";
import { useColors } from "@/theme/colorScheme";
import { SPACING } from "@/theme/tokens";
import { getErrorMessage } from "@/utils/getErrorMessage";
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
	const { data: backups, error, refetch } = useDriveBackups();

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
	return backups.map((backup) => (
		<Row
			key={backup.id}
			aria-label={`${formatBackupTime(backup.createdAt)}, ${formatBackupContent(backup)}`}
			accessibilityHint={undefined}
			label={formatBackupTime(backup.createdAt)}
			detail={formatBackupContent(backup)}
			Icon={Archive}
			hasChevron
			onPress={() => onSelect(backup)}
		/>
	));
}

const styles = StyleSheet.create({
	loading: { minHeight: 52, flexDirection: "row", alignItems: "center", gap: SPACING.md },
	loadingText: { flex: 1 },
	prompt: { gap: SPACING.sm, paddingBottom: SPACING.sm },
});
