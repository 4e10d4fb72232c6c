import type { LibraryTables } from "@/services/library/LibrarySnapshots";
import { mapConcurrently } from "@/utils/mapConcurrently";
import { Archive, type ReadContext } from "./Archive";
import { assertConsistentLocations } from "./assertConsistentTables";
import type { DocumentRecord } from "./documentRecords";
import { assertIntact, isDamageError } from "./errors";
import { mergeOmissions, omitDamagedFiles } from "./omitDamagedFiles";
import type { Manifest } from "./parseManifest";
import { TaskMonitor } from "./TaskMonitor";
import type { ArchiveSource, Omission, ReadOptions } from "./types";

/** A library at one time, as far as its archives hold it. */
export interface Backup extends Pick<LibraryTables, "categories" | "folders"> {
	createdAt: number;
	/** Refers only to files that `archives` hold. */
	records: DocumentRecord[];
	/** What was left out when the backup was made, and what its lost archives held. */
	omissions: Omission[];
	/** Newest first, so that a file that was sent again is found in its intact archive. */
	archives: Archive[];
	/** Null when the full archive is missing or damaged. */
	fullArchive: Archive | null;
	/** The newest archive is unreadable, so this is the library of an earlier time. */
	isEarlierPoint: boolean;
	damagedSourceIds: string[];
}

async function applyChanges(
	base: Manifest,
	changes: Manifest,
	monitor: TaskMonitor,
): Promise<DocumentRecord[]> {
	const removedIds = new Set(changes.removedDocumentIds);
	const keptRecords = await monitor.filterRows(
		base.records,
		({ document }) => !removedIds.has(document.id),
	);
	const records = keptRecords.concat(changes.records);
	await assertConsistentLocations(changes, records, monitor);
	return records;
}

/**
 * Opens the newest readable point among `sources`, which are ordered from oldest to newest. It
 * reads their directories and at most two intact manifests, and no page.
 */
export async function openBackup(sources: ArchiveSource[], context: ReadContext): Promise<Backup> {
	const { monitor } = context;
	const errorsBySourceId = new Map<string, unknown>();

	function tolerateDamage<Result>(sourceId: string, read: Promise<Result>): Promise<Result | null> {
		return read.catch((error) => {
			if (!isDamageError(error)) throw error;
			errorsBySourceId.set(sourceId, error);
			return null;
		});
	}

	async function findManifest(
		candidates: Archive[],
		isMatch: (manifest: Manifest) => boolean,
	): Promise<{ archive: Archive; manifest: Manifest } | null> {
		for (const archive of candidates) {
			const manifest = await tolerateDamage(archive.source.id, archive.readManifest());
			if (manifest && isMatch(manifest)) return { archive, manifest };
		}
		return null;
	}

	const oldestFirst = (
		await mapConcurrently(sources, (source) =>
			tolerateDamage(source.id, Archive.open(source, context)),
		)
	).filter((archive) => archive !== null);
	const archives = [...oldestFirst].reverse();
	const newestSourceId = sources[sources.length - 1].id;
	const head = await findManifest(archives, () => true);
	if (!head) throw errorsBySourceId.get(newestSourceId);

	const { baseId, createdAt, categories, folders } = head.manifest;
	const full = baseId ? await findManifest(oldestFirst, ({ id }) => id === baseId) : head;
	if (!baseId) {
		await monitor.forEachRow(head.manifest.records, ({ files }) =>
			assertIntact(
				files.every((file) => head.archive.hasFile(file)),
				"A file of the manifest has no matching entry",
			),
		);
	}
	const { records, omissions } = await omitDamagedFiles(
		baseId && full
			? await applyChanges(full.manifest, head.manifest, monitor)
			: head.manifest.records,
		(file) => !baseId || oldestFirst.some((archive) => archive.hasFile(file)),
		monitor,
	);
	return {
		createdAt,
		categories,
		folders,
		records,
		omissions: mergeOmissions(head.manifest.omissions, omissions),
		archives,
		fullArchive: full?.archive ?? null,
		isEarlierPoint: head.archive.source.id !== newestSourceId,
		damagedSourceIds: [...errorsBySourceId.keys()],
	};
}

/**
 * Orders files that a user chose from oldest to newest. A damaged one may be the newest, so it comes
 * last, where `openBackup` reports it as a gap.
 */
export async function sortSources(
	device: ReadContext["device"],
	sources: ArchiveSource[],
	{ recoveryKeys = [], ...options }: ReadOptions,
): Promise<ArchiveSource[]> {
	if (sources.length === 1) return sources;
	const context = { device, recoveryKeys, monitor: new TaskMonitor(options) };
	const creationTimes = new Map<ArchiveSource, number>();
	for (const source of sources) {
		try {
			const { createdAt } = await (await Archive.open(source, context)).readManifest();
			creationTimes.set(source, createdAt);
		} catch (error) {
			if (!isDamageError(error)) throw error;
		}
	}
	const getTime = (source: ArchiveSource): number => creationTimes.get(source) ?? Number.MAX_VALUE;
	return [...sources].sort((left, right) => getTime(left) - getTime(right));
}
