import pMap from "p-map";
import {
	ARCHIVE_CONTENT_TYPE,
	type ArchiveDeclaration,
	type BackupSummary,
	driveIdSchema,
	MAX_ARCHIVE_BYTES,
} from "@/services/backup/apiContract";
import type { Database } from "../database/database";
import { ApiError, ignoreNotFound } from "../errors";
import type { DriveClient } from "../google/driveClient";
import { type DriveFile, deleteFile, getFile, listFiles, updateFile } from "../google/driveFiles";
import { startSession, type UploadSession } from "../google/resumableUpload";
import { ensureBackupFolder } from "./backupFolder";
import { type ArchiveKind, formatProperties, parseBackup } from "./backupProperties";
import type { DriveUser } from "./routeDependencies";

const DRIVE_CONCURRENCY = { concurrency: 4 };

/** Orders newest first and removes repeats, which would push a retained backup into pruning. */
export function sortBackups(backups: BackupSummary[]): BackupSummary[] {
	const backupsById = new Map(backups.map((backup) => [backup.id, backup]));
	return [...backupsById.values()].sort(
		(left, right) =>
			Date.parse(right.createdAt) - Date.parse(left.createdAt) || left.id.localeCompare(right.id),
	);
}

export async function searchBackups(
	drive: DriveClient,
	kind: ArchiveKind,
): Promise<BackupSummary[]> {
	const query = `appProperties has { key='leafkeepKind' and value='${kind}' } and trashed = false`;
	return (await listFiles(drive, query)).flatMap((file) => parseBackup(file) ?? []);
}

/** Drive's search index can lag behind an upload, so each of `recentIds` that it lacks is read. */
export async function listBackups(
	drive: DriveClient,
	kinds: ArchiveKind[],
	recentIds: string[],
): Promise<BackupSummary[]> {
	const indexed = (await Promise.all(kinds.map((kind) => searchBackups(drive, kind)))).flat();
	const unindexed = await pMap(
		recentIds.filter((id) => !indexed.some((backup) => backup.id === id)),
		(id) => getBackup(drive, id).catch(ignoreNotFound),
		DRIVE_CONCURRENCY,
	);
	const backups = [...indexed, ...unindexed.filter((backup) => backup !== undefined)];
	return sortBackups(backups.filter((backup) => kinds.includes(getArchiveKind(backup))));
}

function getArchiveKind({ baseId }: Pick<BackupSummary, "baseId">): ArchiveKind {
	return baseId ? "changes" : "backup";
}

/** Throws `not_found` unless `id` is one of the account's backups. */
export async function getBackup(drive: DriveClient, id: string): Promise<BackupSummary> {
	const backup = driveIdSchema.safeParse(id).success && parseBackup(await getFile(drive, id));
	if (!backup) throw new ApiError("not_found", "The account has no backup with this id.");
	return backup;
}

/** The change archives go first, so that a repeated request finds what a failed one left. */
export async function removeBackup(
	drive: DriveClient,
	backupId: string,
	{ shouldTrash }: { shouldTrash: boolean },
): Promise<void> {
	const removeFile = (id: string): Promise<unknown> =>
		shouldTrash
			? updateFile(drive, id, { trashed: true }).catch(ignoreNotFound)
			: deleteFile(drive, id);
	const changes = await searchBackups(drive, "changes");
	const changeIds = changes.filter(({ baseId }) => baseId === backupId).map(({ id }) => id);
	await pMap(changeIds, removeFile, DRIVE_CONCURRENCY);
	await removeFile(backupId);
}

export async function startBackupUpload(
	database: Database,
	{ sub, drive }: DriveUser,
	{ name, ...attributes }: ArchiveDeclaration & Pick<BackupSummary, "uploadId">,
): Promise<UploadSession> {
	if (attributes.sizeBytes > MAX_ARCHIVE_BYTES) {
		throw new ApiError(
			"archive_too_large",
			`The declared size is over ${MAX_ARCHIVE_BYTES} bytes.`,
		);
	}
	const folder = await ensureBackupFolder(drive, database, sub);
	const appProperties = formatProperties({
		leafkeepKind: getArchiveKind(attributes),
		...attributes,
	});
	const metadata = { name, mimeType: ARCHIVE_CONTENT_TYPE, parents: [folder.id], appProperties };
	return startSession(drive, metadata, attributes.sizeBytes);
}

/** Deletes an uploaded `file` that differs from its declaration, and throws `archive_mismatch`. */
export async function verifyUpload(drive: DriveClient, file: DriveFile): Promise<BackupSummary> {
	const backup = parseBackup(file);
	if (backup) return backup;

	await deleteFile(drive, file.id);
	const { sizeBytes, md5 } = file.appProperties ?? {};
	throw new ApiError(
		"archive_mismatch",
		`Drive stored ${file.size} bytes with MD5 ${file.md5Checksum}; expected ${sizeBytes} and ${md5}.`,
	);
}
