import type { LibraryTables } from "@/services/library/LibrarySnapshots";
import { getParentId } from "@/services/library/locations";
import { getNameColumns, getNameKey } from "@/services/library/textKeys";
import type { DocumentRecord } from "../archive/documentRecords";
import type { Backup } from "../archive/openBackup";
import type { TaskMonitor } from "../archive/TaskMonitor";
import { matchDocuments } from "./matchDocuments";
import { DAMAGED_HASH, type PhoneLibrary } from "./readPhoneLibrary";
import type { ComparedDocument, Comparison, DocumentDifference } from "./types";

type Lists = Pick<Comparison, "onlyInBackup" | "onlyOnPhone" | "different" | "identicalCount">;

type ComparedRecord = Pick<DocumentRecord, "document">;

interface Location {
	names: string[];
	/** Equal for the same place in two libraries, whatever their ids and languages. */
	key: string;
}

function indexLocations({
	categories,
	folders,
}: Pick<LibraryTables, "categories" | "folders">): (record: ComparedRecord) => Location {
	const locations: Record<string, Location> = {};
	for (const { id, name, predefinedKey } of categories) {
		locations[id] = { names: [name], key: predefinedKey ?? getNameKey(name) };
	}
	for (const { id, name, categoryId } of folders) {
		const { names, key } = locations[categoryId];
		locations[id] = { names: [...names, name], key: `${key}\n${getNameKey(name)}` };
	}
	return ({ document }) => locations[getParentId(document)];
}

function describeDocument({ document }: ComparedRecord, location: Location): ComparedDocument {
	const { id, name, pageCount, sizeBytes } = document;
	const { searchKey, sortKey } = getNameColumns(name);
	return { id, name, pageCount, sizeBytes, locationNames: location.names, searchKey, sortKey };
}

async function sortByName<Item>(
	items: Item[],
	getDocument: (item: Item) => ComparedDocument,
	monitor: TaskMonitor,
): Promise<Item[]> {
	const keys = items.map((item, index) => `${getDocument(item).sortKey}\0${index}`);
	await monitor.runCheckpoint();
	// Without a comparator the sort calls no JavaScript, and is too short to need slicing.
	return monitor.mapRows(keys.sort(), (key) => items[Number(key.split("\0")[1])]);
}

export async function compareLibraries(
	backup: Backup,
	phone: PhoneLibrary,
	monitor: TaskMonitor,
): Promise<Lists> {
	const { matches, phoneOnlyRecords } = await matchDocuments(
		backup.records,
		phone.records,
		monitor,
	);
	const locateInBackup = indexLocations(backup);
	const locateOnPhone = indexLocations(phone);

	function findDetailDifference(
		inBackup: ComparedRecord,
		onPhone: ComparedRecord,
	): DocumentDifference["kind"] | null {
		if (inBackup.document.name !== onPhone.document.name) return "name";
		const isSameLocation =
			getParentId(inBackup.document) === getParentId(onPhone.document) ||
			locateInBackup(inBackup).key === locateOnPhone(onPhone).key;
		if (!isSameLocation) return "location";
		return inBackup.document.documentDate === onPhone.document.documentDate ? null : "date";
	}

	const onlyInBackup: ComparedDocument[] = [];
	const different: DocumentDifference[] = [];
	await monitor.forEachRow(matches, ({ backupRecord, equalRecord, editedRecord }) => {
		const phoneRecord = equalRecord ?? editedRecord;
		const isDamaged = editedRecord?.contentKey.includes(DAMAGED_HASH);
		const pageDifference = isDamaged ? "damage" : "pages";
		const kind = equalRecord ? findDetailDifference(backupRecord, equalRecord) : pageDifference;
		if (!kind) return;
		const inBackup = describeDocument(backupRecord, locateInBackup(backupRecord));
		const onPhone = phoneRecord && describeDocument(phoneRecord, locateOnPhone(phoneRecord));
		if (onPhone) different.push({ kind, inBackup, onPhone });
		else onlyInBackup.push(inBackup);
	});
	const onlyOnPhone = await monitor.mapRows(phoneOnlyRecords, (record) =>
		describeDocument(record, locateOnPhone(record)),
	);
	return {
		onlyInBackup: await sortByName(onlyInBackup, (document) => document, monitor),
		onlyOnPhone: await sortByName(onlyOnPhone, (document) => document, monitor),
		different: await sortByName(different, ({ inBackup }) => inBackup, monitor),
		identicalCount: matches.length - onlyInBackup.length - different.length,
	};
}
