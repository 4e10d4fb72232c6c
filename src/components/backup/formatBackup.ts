import { isToday } from "date-fns/isToday";
import { isYesterday } from "date-fns/isYesterday";
import { t } from "i18next";
import { formatBytes, formatDateTime, formatRelativeDate } from "@/utils/format";

/** The fields that a Drive backup and a picked backup file share. */
export interface BackupDescription {
	/** ISO 8601, or milliseconds since the Unix epoch. */
	createdAt: string | number;
	documentCount: number;
	sizeBytes: number;
	deviceName?: string;
}

/** Always includes the time of day, which tells the backups of one day apart. */
export function formatBackupTime(createdAt: BackupDescription["createdAt"]): string {
	const timestamp = new Date(createdAt).getTime();
	const isRecent = isToday(timestamp) || isYesterday(timestamp);
	return isRecent ? formatRelativeDate(timestamp) : formatDateTime(timestamp);
}

export function formatBackupContent({ documentCount, sizeBytes }: BackupDescription): string {
	return t("backup.summary", {
		documents: t("common.documentCount", { count: documentCount }),
		size: formatBytes(sizeBytes),
	});
}
