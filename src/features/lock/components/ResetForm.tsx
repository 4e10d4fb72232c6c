import type { LucideIcon } from "lucide-react-native";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import Cloud from "lucide-react-native/icons/cloud";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatBackupTime } from "@/components/backup/formatBackup";
import { Button } from "@/components/ui/Button";
import { Header } from "@/components/ui/Header";
import { IconBadge } from "@/components/ui/IconBadge";
import { IconButton } from "@/components/ui/IconButton";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import { useBackupStatus, useHasChangesSinceBackup } from "@/hooks/backups";
import { useHardwareBack } from "@/hooks/ui/useHardwareBack";
import type { ColorName } from "@/theme/palettes";
import { SPACING } from "@/theme/tokens";
import { useResetApp, useResetDocumentCount } from "../hooks/useReset";

const CONFIRMATION_WORD = "DELETE";

interface SummaryItemProps {
	Icon: LucideIcon;
	tint: ColorName;
	title: string;
	detail: string;
}

function SummaryItem({ Icon, tint, title, detail }: SummaryItemProps): ReactElement {
	return (
		<View style={styles.item}>
			<IconBadge Icon={Icon} tint={tint} />
			<View style={styles.itemText}>
				<Text>{title}</Text>
				<Text variant="caption" tone="muted">
					{detail}
				</Text>
			</View>
		</View>
	);
}

function BackupSummaryItem(): ReactElement {
	const { t } = useTranslation();
	const { lastBackupAt } = useBackupStatus();
	const hasChanges = useHasChangesSinceBackup();

	if (lastBackupAt === null) {
		return (
			<SummaryItem
				Icon={CloudOff}
				tint="warning"
				title={t("lock.reset.noBackup")}
				detail={t("lock.reset.noBackupDetail")}
			/>
		);
	}
	return (
		<SummaryItem
			Icon={Cloud}
			tint={hasChanges ? "warning" : "link"}
			title={t("lock.reset.lastBackup", { date: formatBackupTime(lastBackupAt) })}
			detail={t(hasChanges ? "lock.reset.changesDetail" : "lock.reset.lastBackupDetail")}
		/>
	);
}

/** Says what a reset deletes, and starts it after a typed confirmation. */
export function ResetForm({ onClose }: { onClose(): void }): ReactElement {
	const { t } = useTranslation();
	const documentCount = useResetDocumentCount();
	const resetApp = useResetApp();
	const [confirmation, setConfirmation] = useState("");
	useHardwareBack(onClose);

	return (
		<>
			<Header
				title={t("lock.reset.title")}
				leading={<IconButton label={t("common.back")} Icon={ArrowLeft} onPress={onClose} />}
			/>
			<ScrollContent
				footer={
					<Button
						label={t("lock.reset.action")}
						variant="destructive"
						disabled={confirmation.trim() !== CONFIRMATION_WORD || documentCount.isPending}
						onPress={resetApp}
					/>
				}
			>
				<Text tone="muted">{t("lock.reset.explanation")}</Text>
				<Section>
					<SummaryItem
						Icon={Trash}
						tint="error"
						title={
							documentCount.isSuccess
								? t("lock.reset.documentCount", { count: documentCount.data })
								: t("lock.reset.allDocuments")
						}
						detail={t("lock.reset.otherData")}
					/>
					<BackupSummaryItem />
				</Section>
				<TextField
					label={t("lock.reset.confirmationLabel", { word: CONFIRMATION_WORD })}
					autoCapitalize="characters"
					autoCorrect={false}
					value={confirmation}
					onChangeText={setConfirmation}
				/>
			</ScrollContent>
		</>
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
