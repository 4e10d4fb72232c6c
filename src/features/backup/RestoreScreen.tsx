import { useIsFocused, useNavigation } from "@react-navigation/native";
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
import { SPACING } from "@/theme/tokens";
import { ConnectDialog } from "./components/ConnectDialog";
import { DriveBackupList } from "./components/DriveBackupList";
import { DriveConnection } from "./components/DriveConnection";
import { RunningJobState } from "./components/RunningJobState";
import { usePickBackup } from "./hooks/restores";

export function RestoreScreen(): ReactElement {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { backupAccountEmail: email, isReconnectRequired } = useBackupStatus();
	const runningJobKind = useRunningJobKind();
	const [overlay, openOverlay] = useOverlay();
	const isFocused = useIsFocused();
	const filePick = usePickBackup();
	const openConnectDialog = (): void => openOverlay(ConnectDialog, {});

	return (
		<Screen>
			<Header title={t("common.restore")} />
			{runningJobKind && isFocused ? (
				<RunningJobState kind={runningJobKind} />
			) : (
				<ScrollContent>
					<Text tone="muted">{t("archive.restore.intro")}</Text>
					<Section title={t("backup.drive.title")}>
						<DriveConnection
							connectDetail={t("archive.restore.connectDetail")}
							onConnect={openConnectDialog}
						>
							<DriveBackupList
								onSelect={(backup) => navigation.navigate("CompareBackup", { backup })}
								onSwitchAccount={openConnectDialog}
							/>
						</DriveConnection>
					</Section>
					{email && !isReconnectRequired && (
						<Text variant="caption" tone="muted" style={styles.account}>
							{t("backup.drive.connectedAs", { email })}
						</Text>
					)}
					<Section title={t("archive.restore.fileTitle")}>
						<Row
							label={t("archive.restore.pickFile")}
							detail={t("archive.restore.pickFileDetail")}
							Icon={FileArchive}
							hasChevron
							onPress={() => filePick.mutate()}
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
