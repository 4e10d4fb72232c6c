import type { BackupGaps, ComparedDocument, Comparison } from "./types";

/** The documents of the backup whose pages the phone lacks. */
export function listMissingDocuments({ onlyInBackup, different }: Comparison): ComparedDocument[] {
	return onlyInBackup.concat(
		different.flatMap(({ kind, inBackup }) => (kind === "pages" ? [inBackup] : [])),
	);
}

/** The documents of the phone whose pages a replacement would delete. */
export function listDiscardedDocuments({ onlyOnPhone, different }: Comparison): ComparedDocument[] {
	return onlyOnPhone.concat(
		different.flatMap(({ kind, onPhone }) => (kind === "pages" ? [onPhone] : [])),
	);
}

export function hasGaps({ omissions, isEarlierPoint, isFullArchiveMissing }: BackupGaps): boolean {
	return omissions.length > 0 || isEarlierPoint || isFullArchiveMissing;
}
