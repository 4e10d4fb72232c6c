import type { BackupGaps, ComparedDocument, Comparison, DocumentDifference } from "./types";

function hasOtherPages({ kind }: DocumentDifference): boolean {
	return kind === "pages" || kind === "damage";
}

/** The documents of the backup whose pages the phone lacks. */
export function listMissingDocuments({ onlyInBackup, different }: Comparison): ComparedDocument[] {
	return onlyInBackup.concat(different.filter(hasOtherPages).map(({ inBackup }) => inBackup));
}

/** The documents of the phone whose pages a replacement would delete. */
export function listDiscardedDocuments({ onlyOnPhone, different }: Comparison): ComparedDocument[] {
	return onlyOnPhone.concat(different.filter(hasOtherPages).map(({ onPhone }) => onPhone));
}

export function hasGaps({ omissions, isEarlierPoint, isFullArchiveMissing }: BackupGaps): boolean {
	return omissions.length > 0 || isEarlierPoint || isFullArchiveMissing;
}
