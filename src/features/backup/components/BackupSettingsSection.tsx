import { useIsFocused, useNavigation } from "@react-navigation/native";
import Cloud from "lucide-react-native/icons/cloud";
import FileArchive from "lucide-react-native/icons/file-archive";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { formatBackupTime } from "@/components/backup/formatBackup";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import {
	useBackUpToDrive,
	useBackupStatus,
	useDriveBackups,
	useIsAutomaticBackupRunning,
	useRunningJobKind,
} from "@/hooks/backups";
import { useLibraryTotals } from "@/hooks/categories";
import { useOverlay } from "@/hooks/ui/useOverlay";
import { useDevice } from "@/hooks/useDevice";
import { createThemedStyles } from "@/theme/colorScheme";
import { SPACING } from "@/theme/tokens";
import { hasErrorCode } from "@/utils/AppError";
import { useShareBackupFile } from "../hooks/useShareBackupFile";
import { AccountSheet } from "./AccountSheet";
import { AutomaticBackupSettings } from "./AutomaticBackupSettings";
import { BackupReviewDialogs } from "./BackupReviewDialogs";
import { BackupStatusLine } from "./BackupStatusLine";
import { CancelJobButton } from "./CancelJobButton";
import { ConnectDialog } from "./ConnectDialog";
import { DriveConnection } from "./DriveConnection";
import { EncryptionSwitch } from "./EncryptionSwitch";
import { JobProgressBar } from "./JobProgressBar";
import { RecoveryKeyRow } from "./RecoveryKeyRow";

export function BackupSettingsSection(): ReactElement {
	const { t } = useTranslation();
	const styles = useStyles();
	const navigation = useNavigation();
	const isFocused = useIsFocused();
	const { backupServerUrl } = useDevice();
	const {
		backupAccountEmail: email,
		isReconnectRequired,
		lastBackupAt,
		lastBackupFileAt,
	} = useBackupStatus();
	const isRunning = useRunningJobKind() !== undefined;
	const isAutomaticBackupRunning = useIsAutomaticBackupRunning();
	const hasDocuments = useLibraryTotals()?.documentCount !== 0;
	const driveList = useDriveBackups();
	// Set while "Back up now" waits for the answer to a restore offer.
	const [isBackupDeferred, setIsBackupDeferred] = useState(false);
	const [overlay, openOverlay] = useOverlay();
	const driveBackup = useBackUpToDrive();
	const fileBackup = useShareBackupFile();

	function openConnectDialog({ shouldBackUp }: { shouldBackUp: boolean }): void {
		openOverlay(ConnectDialog, {
			onConnect(backupToOffer) {
				setIsBackupDeferred(shouldBackUp && backupToOffer !== null);
				if (shouldBackUp && !backupToOffer) driveBackup.mutate({});
			},
		});
	}

	function startDeferredBackup(): void {
		if (isBackupDeferred) driveBackup.mutate({});
		setIsBackupDeferred(false);
	}

	function connectIfRequired(error: Error): void {
		if (
			hasErrorCode(error, "backup.errors.notConnected") ||
			hasErrorCode(error, "backup.errors.reconnectRequired")
		) {
			openConnectDialog({ shouldBackUp: true });
		}
	}

	return (
		<Section title={t("backup.title")}>
			<DriveConnection
				connectDetail={t("backup.drive.connectDetail")}
				onConnect={() => openConnectDialog({ shouldBackUp: false })}
			>
				{email && (
					<Row
						label={t("backup.drive.title")}
						detail={email}
						Icon={Cloud}
						hasChevron
						onPress={() => openOverlay(AccountSheet, { email })}
					/>
				)}
			</DriveConnection>
			<View style={styles.controls}>
				{isRunning || isAutomaticBackupRunning ? (
					<View style={styles.progress}>
						<JobProgressBar />
						<Text variant="caption" tone="muted">
							{lastBackupAt === null
								? t("backup.progress.keepOpen")
								: t("backup.status.lastBackup", { time: formatBackupTime(lastBackupAt) })}
						</Text>
					</View>
				) : (
					<BackupStatusLine
						isUnverified={!email || isReconnectRequired || driveList.error !== null}
					/>
				)}
				<ButtonRow>
					{isRunning && <CancelJobButton />}
					{!isRunning && backupServerUrl !== null && (
						<Button
							label={t("backup.backUpNow")}
							onPress={() => driveBackup.mutate({}, { onError: connectIfRequired })}
						/>
					)}
					<Button
						label={t("common.restore")}
						variant="secondary"
						disabled={isRunning}
						onPress={() => navigation.navigate("Restore")}
					/>
				</ButtonRow>
			</View>
			{email && <AutomaticBackupSettings />}
			<EncryptionSwitch
				disabled={isRunning}
				onEnable={() => email && hasDocuments && driveBackup.mutate({})}
			/>
			<RecoveryKeyRow />
			<Row
				label={t("backup.file.save")}
				detail={
					lastBackupFileAt === null
						? t("backup.file.saveDetail")
						: t("backup.file.lastFile", { time: formatBackupTime(lastBackupFileAt) })
				}
				Icon={FileArchive}
				hasChevron
				disabled={isRunning}
				onPress={() => fileBackup.mutate()}
			/>
			{overlay}
			{isFocused && <BackupReviewDialogs onDeclineRestore={startDeferredBackup} />}
		</Section>
	);
}

const useStyles = createThemedStyles((colors) => ({
	controls: {
		gap: SPACING.sm,
		marginBottom: SPACING.sm,
		paddingBottom: SPACING.md,
		borderBottomWidth: 1,
		borderBottomColor: colors.divider,
	},
	progress: { gap: SPACING.xs, paddingTop: SPACING.xs },
}));
