import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";
import { getNameKey } from "@/services/library/textKeys";
import type { Document } from "@/services/library/types";
import { type DocumentRecord, getContentKey } from "../archive/documentRecords";
import type { TaskMonitor } from "../archive/TaskMonitor";
import type { PhoneRecord } from "./readPhoneLibrary";

export interface DocumentMatch {
	backupRecord: DocumentRecord;
	/** The document on the phone that has the same pages. */
	equalRecord?: PhoneRecord;
	/** The document on the phone that has the same id, but other pages. */
	editedRecord?: PhoneRecord;
	/** The id under which the backup's document can be added. */
	freeId: string;
}

/** The same id and pages always give the same result, so a second restore finds the first copy. */
function deriveCopyId(id: string, contentKey: string): string {
	const digits = bytesToHex(sha256(utf8ToBytes(id + contentKey)));
	return digits.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, "$1-$2-4$3-8$4-$5");
}

function matchById(backupRecord: DocumentRecord, phone: Map<string, PhoneRecord>): DocumentMatch {
	const { id } = backupRecord.document;
	const sameIdRecord = phone.get(id);
	if (!sameIdRecord) return { backupRecord, freeId: id };
	const contentKey = getContentKey(backupRecord);
	let freeId = id;
	let equalRecord: PhoneRecord | undefined = sameIdRecord;
	while (equalRecord && equalRecord.contentKey !== contentKey) {
		freeId = deriveCopyId(freeId, contentKey);
		equalRecord = phone.get(freeId);
	}
	const editedRecord = equalRecord ? undefined : sameIdRecord;
	return { backupRecord, equalRecord, editedRecord, freeId };
}

/** Ignores the number that a name gets when it is taken. */
function getTwinKey({ name }: Document, contentKey: string): string {
	return `${contentKey} ${getNameKey(name).replace(/( \(\d+\))+$/, "")}`;
}

/**
 * Finds each document of a backup on the phone: by its id, as a copy that an earlier restore added,
 * or as an unrelated document with the same name and pages, such as a file imported on two phones.
 */
export async function matchDocuments(
	backupRecords: DocumentRecord[],
	phoneRecords: PhoneRecord[],
	monitor: TaskMonitor,
): Promise<{ matches: DocumentMatch[]; phoneOnlyRecords: PhoneRecord[] }> {
	const phone = await monitor.indexRows(phoneRecords, ({ document }) => document.id);
	const matchedRecords = new Set<PhoneRecord | undefined>();
	const matches = await monitor.mapRows(backupRecords, (record) => {
		const match = matchById(record, phone);
		matchedRecords.add(match.equalRecord ?? match.editedRecord);
		return match;
	});

	const listUnmatched = (): Promise<PhoneRecord[]> =>
		monitor.filterRows(phoneRecords, (record) => !matchedRecords.has(record));
	const twinsByKey = await monitor.groupRows(await listUnmatched(), ({ document, contentKey }) =>
		getTwinKey(document, contentKey),
	);
	await monitor.forEachRow(matches, (match) => {
		if (match.equalRecord || twinsByKey.size === 0) return;
		const twinKey = getTwinKey(match.backupRecord.document, getContentKey(match.backupRecord));
		match.equalRecord = twinsByKey.get(twinKey)?.pop();
		if (!match.equalRecord) return;
		matchedRecords.add(match.equalRecord).delete(match.editedRecord);
		match.editedRecord = undefined;
	});
	return { matches, phoneOnlyRecords: await listUnmatched() };
}
