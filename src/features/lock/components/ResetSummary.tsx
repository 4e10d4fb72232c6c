import { t } from "i18next";
import type { LucideIcon } from "lucide-react-native";
import Cloud from "lucide-react-native/icons/cloud";
import CloudOff from "lucide-react-native/icons/cloud-off";
import FileArchive from "lucide-react-native/icons/file-archive";
import KeyRound from "lucide-react-native/icons/key-round";
import Trash from "lucide-react-native/icons/trash";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { formatBackupTime } from "@/components/backup/formatBackup";
import { IconBadge } from "@/components/ui/IconBadge";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { useBackupCoverage, useBackupStatus, useDriveBackups } from "@/hooks/backups";
import { useHasLargeText } from "@/hooks/ui/useHasLargeText";
import type { Coverage } from "@/services/backup/BackupCoverage";
import type { ColorName } from "@/theme/palettes";
import { SPACING } from "@/theme/tokens";
import { useHasRecoveryKey } from "../hooks/useReset";

interface SummaryItemProps {
	Icon: LucideIcon;
	tint: ColorName;
	title: string;
	details: (string | false | null | undefined)[];
}

function SummaryItem({ Icon, tint, title, details }: SummaryItemProps): ReactElement {
	const hasLargeText = useHasLargeText();
	return (
		<View accessible style={styles.item}>
			{!hasLargeText && <IconBadge Icon={Icon} tint={tint} />}
			<View style={styles.itemText}>
				<Text>{title}</Text>
				<Text variant="caption" tone="muted">
					{details.filter(Boolean).join(" ")}
				</Text>
			</View>
		</View>
	);
}

function LossItem({ unprotectedCount }: Coverage): ReactElement | null {
	if (!unprotectedCount) return null;
	return (
		<SummaryItem
			Icon={TriangleAlert}
			tint="warning"
			title={t("lock.reset.unprotected", { count: unprotectedCount })}
			details={[t("lock.reset.unprotectedDetail", { count: unprotectedCount })]}
		/>
	);
}

function DriveItem({ coverage }: { coverage?: Coverage }): ReactElement {
	const { lastBackupAt, incompleteDocumentCount: count } = useBackupStatus();
	const { backups, error } = useDriveBackups();
	const isConfirmed = backups !== null && error === null;
	if (lastBackupAt === null) {
		return (
			<SummaryItem
				Icon={CloudOff}
				tint="muted"
				title={t("lock.reset.noBackup")}
				details={[t("lock.reset.noBackupDetail")]}
			/>
		);
	}
	return (
		<SummaryItem
			Icon={Cloud}
			tint="link"
			title={t("lock.reset.lastBackup", { date: formatBackupTime(lastBackupAt) })}
			details={[
				count > 0 && t("lock.reset.incompleteDetail", { count }),
				coverage?.hasChangesSinceDrive && t("lock.reset.changesDetail"),
				t(isConfirmed ? "lock.reset.lastBackupDetail" : "lock.reset.unconfirmedDetail"),
			]}
		/>
	);
}

function FileItem({ coverage }: { coverage?: Coverage }): ReactElement | null {
	const { lastBackupFileAt } = useBackupStatus();
	if (lastBackupFileAt === null) return null;
	return (
		<SummaryItem
			Icon={FileArchive}
			tint="link"
			title={t("lock.reset.lastFile", { date: formatBackupTime(lastBackupFileAt) })}
			details={[
				coverage?.hasChangesSinceFile && t("lock.reset.changesDetail"),
				t("lock.reset.lastFileDetail"),
			]}
		/>
	);
}

/** Says what a reset deletes and what can be restored. The app is locked, so it names nothing. */
export function ResetSummary({ documentCount }: { documentCount?: number }): ReactElement {
	const coverage = useBackupCoverage();
	const hasRecoveryKey = useHasRecoveryKey();
	return (
		<Section>
			<SummaryItem
				Icon={Trash}
				tint="error"
				title={
					documentCount === undefined
						? t("lock.reset.allDocuments")
						: t("lock.reset.documentCount", { count: documentCount })
				}
				details={[t("lock.reset.otherData")]}
			/>
			{coverage && <LossItem {...coverage} />}
			<DriveItem coverage={coverage} />
			<FileItem coverage={coverage} />
			{hasRecoveryKey && (
				<SummaryItem
					Icon={KeyRound}
					tint="warning"
					title={t("lock.reset.recoveryKey")}
					details={[t("lock.reset.recoveryKeyDetail")]}
				/>
			)}
		</Section>
	);
}

const styles = StyleSheet.create({
	item: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.md,
		paddingVertical: SPACING.sm,
	},
	itemText: { flex: 1 },
});
