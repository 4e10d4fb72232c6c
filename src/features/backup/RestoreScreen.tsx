import CircleAlert from "lucide-react-native/icons/circle-alert";
import FileArchive from "lucide-react-native/icons/file-archive";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Header } from "@/components/ui/Header";
import { Row } from "@/components/ui/Row";
import { Screen } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { useBackupStatus, useRunningJobKind } from "@/hooks/backups";
import { useOverlay } from "@/hooks/ui/useOverlay";
import { useServices } from "@/hooks/useServices";
import type { BackupSummary } from "@/services/backup/apiContract";
import type { BackupFile } from "@/services/backup/BackupFiles";
import { SPACING } from "@/theme/tokens";
import { getErrorMessage } from "@/utils/getErrorMessage";
import { ConnectDialog } from "./components/ConnectDialog";
import { DriveBackupList } from "./components/DriveBackupList";
import { DriveConnection } from "./components/DriveConnection";
import { Notice } from "./components/Notice";
import { RestoreConfirmDialog } from "./components/RestoreConfirmDialog";
import { RunningJobState } from "./components/RunningJobState";
import { isCancellation, usePickBackupFile, useRestoreBackup } from "./hooks/useBackupMutations";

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
