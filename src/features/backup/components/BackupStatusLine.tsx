import { t } from "i18next";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Clock from "lucide-react-native/icons/clock";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { formatBackupTime } from "@/components/backup/formatBackup";
import { useBackupStatus, useHasChangesSinceBackup } from "@/hooks/backups";
import { useLibraryTotals } from "@/hooks/documents";
import type { BackupStatus } from "@/services/backup/backupStatusStore";
import { Notice, type NoticeProps } from "./Notice";

const WARNING = { Icon: TriangleAlert, tone: "warning" } as const;

function describeMissingBackup(status: BackupStatus, hasDocuments: boolean): NoticeProps {
	if (!hasDocuments) return { Icon: Clock, title: t("backup.status.none") };
	const key = status.lastBackupFileAt === null ? "none" : "fileOnly";
	return {
		...WARNING,
		title: t(`backup.status.${key}`),
		details: [t(`backup.status.${key}Detail`)],
	};
}

function describeLastBackup(
	{ incompleteDocumentCount: count, lastOperation }: BackupStatus,
	lastBackupAt: number,
	hasChanges: boolean,
): NoticeProps {
	const timeText = t("backup.status.lastBackup", { time: formatBackupTime(lastBackupAt) });
	if (hasChanges) {
		const details = [t("backup.status.changedDetail"), timeText];
		return { Icon: Clock, tone: "warning", title: t("backup.status.changed"), details };
	}
	if (count > 0) {
		return { ...WARNING, title: t("backup.status.incomplete", { count }), details: [timeText] };
	}
	const title = t(`backup.status.complete.${lastOperation}`);
	return { Icon: CircleCheck, tone: "success", title, details: [timeText] };
}

/** Says how the last attempt ended, and what exists only on this phone. */
export function BackupStatusLine(): ReactElement {
	const status = useBackupStatus();
	const hasChanges = useHasChangesSinceBackup();
	const hasDocuments = Boolean(useLibraryTotals()?.documentCount);
	const { lastBackupAt, lastError, lastOperation } = status;
	if (lastBackupAt !== null && hasChanges === undefined) {
		return <Notice Icon={Clock} title={t("common.loading")} />;
	}

	const coverage =
		lastBackupAt === null
			? describeMissingBackup(status, hasDocuments)
			: describeLastBackup(status, lastBackupAt, hasChanges === true);
	if (!lastError) return <Notice {...coverage} />;
	return (
		<Notice
			Icon={CircleAlert}
			tone="error"
			title={t(`backup.status.failed.${lastOperation}`)}
			message={t(lastError.code, { ...lastError.values })}
			details={coverage.details}
		/>
	);
}
