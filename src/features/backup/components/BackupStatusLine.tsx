import { t } from "i18next";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Clock from "lucide-react-native/icons/clock";
import FileArchive from "lucide-react-native/icons/file-archive";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { formatBackupTime } from "@/components/backup/formatBackup";
import { useBackupCoverage, useBackupStatus, useIsWaitingForWifi } from "@/hooks/backups";
import type { Coverage } from "@/services/backup/BackupCoverage";
import type { BackupStatus } from "@/services/backup/backupStatusStore";
import { Notice, type NoticeProps } from "./Notice";

const WARNING = { Icon: TriangleAlert, tone: "warning" } as const;
const CHANGED = { Icon: Clock, tone: "warning" } as const;

function describeChanges({ unprotectedCount, notInDriveCount }: Coverage): string {
	if (unprotectedCount) return t("backup.status.unprotected", { count: unprotectedCount });
	if (notInDriveCount) return t("backup.status.onlyInFile", { count: notInDriveCount });
	return t("backup.status.changedDetail");
}

function describeWithoutDriveBackup(
	{ lastBackupFileAt }: BackupStatus,
	coverage: Coverage,
): NoticeProps {
	const { documentCount, hasChangesSinceFile } = coverage;
	if (documentCount === 0) return { Icon: Clock, title: t("backup.status.none") };
	if (lastBackupFileAt === null) {
		const details = [describeChanges(coverage), t("backup.status.noneDetail")];
		return { ...WARNING, title: t("backup.status.none"), details };
	}
	if (hasChangesSinceFile) {
		const details = [describeChanges({ ...coverage, notInDriveCount: 0 })];
		return { ...CHANGED, title: t("backup.status.changedSinceFile"), details };
	}
	const title = t("backup.status.fileOnly");
	if (hasChangesSinceFile === null)
		return { ...WARNING, title, details: [t("backup.status.fileOnlyDetail")] };
	if (coverage.unprotectedCount) return { ...WARNING, title, details: [describeChanges(coverage)] };
	return { Icon: FileArchive, title, details: [t("backup.status.unchangedSinceFile")] };
}

function describeCoverage(status: BackupStatus, coverage: Coverage): NoticeProps {
	const { lastBackupAt, incompleteDocumentCount, lastOperation } = status;
	if (lastBackupAt === null) return describeWithoutDriveBackup(status, coverage);

	const details = [t("backup.status.lastBackup", { time: formatBackupTime(lastBackupAt) })];
	if (coverage.hasChangesSinceDrive) {
		return {
			...CHANGED,
			title: t("backup.status.changed"),
			details: [describeChanges(coverage), ...details],
		};
	}
	if ((coverage.notInDriveCount ?? 0) > incompleteDocumentCount) {
		return {
			...WARNING,
			title: t("backup.status.partMissing"),
			details: [describeChanges(coverage), ...details],
		};
	}
	if (incompleteDocumentCount > 0) {
		return {
			...WARNING,
			title: t("backup.status.incomplete", { count: incompleteDocumentCount }),
			details,
		};
	}
	return {
		Icon: CircleCheck,
		tone: "success",
		title: t(`backup.status.complete.${lastOperation}`),
		details,
	};
}

/** The result of the last attempt, and what the backups hold. `isUnverified`: Drive gave no list. */
export function BackupStatusLine({ isUnverified }: { isUnverified: boolean }): ReactElement {
	const { t } = useTranslation();
	const status = useBackupStatus();
	const coverage = useBackupCoverage();
	const isWaitingForWifi = useIsWaitingForWifi();
	const { backupAccountEmail, lastBackupAt, lastError, lastOperation } = status;
	if (!coverage) return <Notice Icon={Clock} title={t("common.loading")} />;

	const notice = describeCoverage(status, coverage);
	const details = [...(notice.details ?? [])];
	if (!lastError) {
		if (isUnverified && lastBackupAt !== null) details.push(t("backup.status.unverified"));
		if (isWaitingForWifi && backupAccountEmail && coverage.hasChangesSinceDrive)
			details.push(t("backup.automatic.waitingForWifi"));
		return <Notice {...notice} details={details} />;
	}
	// A kill can also come just after the restore's commit.
	if (lastOperation === "restore" && lastError.code !== "backup.errors.interrupted") {
		details.unshift(t("backup.status.libraryUnchanged"));
	}
	return (
		<Notice
			Icon={CircleAlert}
			tone="error"
			title={t(`backup.status.failed.${lastOperation}`)}
			message={t(lastError.code, { ...lastError.values })}
			details={details}
		/>
	);
}
