import { z } from "zod/v3";
import { ARCHIVE_CONTENT_TYPE, type BackupSummary } from "@/services/backup/apiContract";
import { ApiError } from "../errors";
import type { DriveClient } from "../google/driveClient";
import { type DriveFile, deleteFile, getFile, listFiles } from "../google/driveFiles";
import { uploadFile } from "../google/resumableUpload";

const BACKUP_QUERY =
	"appProperties has { key='leafkeepKind' and value='backup' } and trashed = false";
const DRIVE_ID_PATTERN = /^[\w-]+$/;

/** The `appProperties` of a backup: what the phone declared when it uploaded the archive. */
const backupPropertiesSchema = z.object({
	leafkeepKind: z.literal("backup"),
	sizeBytes: z.coerce.number(),
	md5: z.string(),
	documentCount: z.coerce.number(),
});

export interface ArchiveDeclaration {
	name: string;
	sizeBytes: number;
	md5: string;
	documentCount: number;
}

/**
 * Returns undefined unless `file` is one of the account's backups. The size and checksum are
 * compared on every read, so a damaged upload is not listed even if it could not be deleted.
 */
function parseBackup(file: DriveFile): BackupSummary | undefined {
	const declared = backupPropertiesSchema.safeParse(file.appProperties).data;
	if (!declared || file.trashed || !file.ownedByMe) return undefined;
	const { sizeBytes, md5, documentCount } = declared;
	if (file.size !== sizeBytes || file.md5Checksum !== md5) return undefined;
	return { id: file.id, createdAt: file.createdTime, sizeBytes, documentCount };
}

/** Orders newest first and removes repeats, which would push a retained backup into pruning. */
export function sortBackups(backups: BackupSummary[]): BackupSummary[] {
	const backupsById = new Map(backups.map((backup) => [backup.id, backup]));
	return [...backupsById.values()].sort(
		(left, right) =>
			Date.parse(right.createdAt) - Date.parse(left.createdAt) || left.id.localeCompare(right.id),
	);
}

export async function listBackups(drive: DriveClient): Promise<BackupSummary[]> {
	const files = await listFiles(drive, BACKUP_QUERY);
	return sortBackups(files.flatMap((file) => parseBackup(file) ?? []));
}

/** Throws `not_found` unless `id` is one of the account's backups. */
export async function getBackup(drive: DriveClient, id: string): Promise<BackupSummary> {
	const backup = DRIVE_ID_PATTERN.test(id) && parseBackup(await getFile(drive, id));
	if (!backup) throw new ApiError("not_found", "The account has no backup with this id.");
	return backup;
}

export async function createBackup(
	drive: DriveClient,
	folderId: string,
	{ name, sizeBytes, md5, documentCount }: ArchiveDeclaration,
	content: AsyncIterator<Buffer>,
): Promise<BackupSummary> {
	const appProperties = {
		leafkeepKind: "backup",
		sizeBytes: String(sizeBytes),
		md5,
		documentCount: String(documentCount),
	};
	const metadata = { name, mimeType: ARCHIVE_CONTENT_TYPE, parents: [folderId], appProperties };
	const file = await uploadFile(drive, { metadata, sizeBytes, content });
	const backup = parseBackup(file);
	if (backup) return backup;

	await deleteFile(drive, file.id);
	throw new ApiError(
		"archive_mismatch",
		`Drive stored ${file.size} bytes with MD5 ${file.md5Checksum}; expected ${sizeBytes} and ${md5}.`,
	);
}
