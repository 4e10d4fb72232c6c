import CircleAlert from "lucide-react-native/icons/circle-alert";
import FileArchive from "lucide-react-native/icons/file-archive";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ConnectDialog } from "@/components/backup/ConnectDialog";
import { DriveBackupList } from "@/components/backup/DriveBackupList";
import { DriveConnection } from "@/components/backup/DriveConnection";
import { Notice } from "@/components/backup/Notice";
import { RestoreConfirmDialog } from "@/components/backup/RestoreConfirmDialog";
import { RunningJobState } from "@/components/backup/RunningJobState";
import { Header } from "@/components/ui/Header";
import { Row } from "@/components/ui/Row";
import { Screen } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/theme";
import { isCancellation, usePickBackupFile, useRestoreBackup } from "@/hooks/useBackupMutations";
import { useBackupStatus, useRunningJobKind } from "@/hooks/useBackupState";
import { useOverlay } from "@/hooks/useOverlay";
import { useServices } from "@/hooks/useServices";
import type { BackupSummary } from "@/services/backup/apiContract";
import type { BackupFile } from "@/services/backup/BackupFiles";
import { getErrorMessage } from "@/utils/getErrorMessage";

export function RestoreScreen(): ReactElement {
	const { t } = useTranslation();
	const { files } = useServices().backup;
	const { backupAccountEmail: email, isReconnectRequired } = useBackupStatus();
	const runningJobKind = useRunningJobKind();
	const [overlay, openOverlay] = useOverlay();
	const filePick = usePickBackupFile();
	const restore = useRestoreBackup();
	const openConnectDialog = (): void => openOverlay(ConnectDialog, { onConnect: restore.reset });

	function confirmRestore(backup: BackupSummary | BackupFile, onCancel?: () => void): void {
		openOverlay(RestoreConfirmDialog, {
			backup,
			onConfirm: () => restore.mutate(backup),
			onCancel,
		});
	}

	function pickFile(): void {
		restore.reset();
		filePick.mutate(undefined, {
			onSuccess: (file) => confirmRestore(file, () => files.discardBackupFile()),
		});
	}

	return (
		<Screen>
			<Header title={t("common.restore")} />
			{runningJobKind ? (
				<RunningJobState kind={runningJobKind} />
			) : (
				<ScrollContent>
					{restore.error && !isCancellation(restore.error) ? (
						<Section>
							<Notice
								Icon={CircleAlert}
								tone="error"
								title={t("backup.status.failed.restore")}
								message={getErrorMessage(restore.error)}
							/>
						</Section>
					) : (
						<Text tone="muted">{t("backup.restore.intro")}</Text>
					)}
					<Section title={t("backup.drive.title")}>
						<DriveConnection
							connectDetail={t("backup.restore.connectDetail")}
							onConnect={openConnectDialog}
						>
							<DriveBackupList onSelect={confirmRestore} onSwitchAccount={openConnectDialog} />
						</DriveConnection>
					</Section>
					{email && !isReconnectRequired && (
						<Text variant="caption" tone="muted" style={styles.account}>
							{t("backup.drive.connectedAs", { email })}
						</Text>
					)}
					<Section title={t("backup.file.title")}>
						<Row
							label={t("backup.file.pick")}
							detail={t("backup.file.pickDetail")}
							Icon={FileArchive}
							hasChevron
							onPress={pickFile}
						/>
					</Section>
				</ScrollContent>
			)}
			{overlay}
		</Screen>
	);
}

const styles = StyleSheet.create({
	account: { marginTop: -SPACING.sm, paddingHorizontal: SPACING.md },
});
