import { t } from "i18next";
import { formatBackupTime } from "@/components/backup/formatBackup";
import type { Omission } from "@/services/backup/archive/types";
import type {
	BackupGaps,
	ComparedDocument,
	DocumentDifference,
} from "@/services/backup/restore/types";
import { formatBytes } from "@/utils/format";

function formatLocation({ locationNames }: ComparedDocument): string {
	return locationNames.join(" / ");
}

/** A locked PDF has an unknown page count. */
function formatLength({ pageCount, sizeBytes }: ComparedDocument): string {
	return pageCount > 0 ? t("common.pageCount", { count: pageCount }) : formatBytes(sizeBytes);
}

export function describeDocument(document: ComparedDocument): string {
	return `${formatLocation(document)} · ${formatLength(document)}`;
}

export function describeDifference({ kind, inBackup, onPhone }: DocumentDifference): string {
	switch (kind) {
		case "pages":
			return t("archive.compare.differences.pages", {
				inBackup: formatLength(inBackup),
				onPhone: formatLength(onPhone),
			});
		case "name":
			return t("archive.compare.differences.name", { onPhone: onPhone.name });
		case "location":
			return t("archive.compare.differences.location", { onPhone: formatLocation(onPhone) });
		default:
			return t(`archive.compare.differences.${kind}`);
	}
}

export function describeOmission({ isWholeDocument, omittedPageCount }: Omission): string {
	return isWholeDocument
		? t("archive.gaps.wholeDocument")
		: t("archive.gaps.pages", { count: omittedPageCount });
}

export function describeGaps(gaps: BackupGaps): string {
	const { omissions, isEarlierPoint, isFullArchiveMissing, createdAt } = gaps;
	const sentences = [
		isFullArchiveMissing && t("archive.gaps.fullArchiveMissing"),
		isEarlierPoint && t("archive.gaps.earlierPoint", { time: formatBackupTime(createdAt) }),
		omissions.length > 0 && t("archive.gaps.omissions", { count: omissions.length }),
	];
	return sentences.filter(Boolean).join(" ");
}
