import { z } from "zod/v3";
import { type BackupSummary, backupSummarySchema } from "@/services/backup/apiContract";
import type { DriveFile } from "../google/driveFiles";

const flagSchema = z
	.string()
	.transform((text) => text === "true")
	.optional();

/** The `appProperties` of an archive, all of which Drive stores as text. */
const propertiesSchema = z
	.object({
		leafkeepKind: z.enum(["backup", "changes"]),
		sizeBytes: z.coerce.number(),
		md5: z.string(),
		documentCount: z.coerce.number(),
		incompleteDocumentCount: z.coerce.number().optional(),
		sourceCount: z.coerce.number().optional(),
		isEncrypted: flagSchema,
		isKept: flagSchema,
		isDamaged: flagSchema,
	})
	.passthrough();

export type ArchiveKind = z.infer<typeof propertiesSchema>["leafkeepKind"];

export function formatProperties(values: object): Record<string, string> {
	return Object.fromEntries(Object.entries(values).map(([key, value]) => [key, String(value)]));
}

/**
 * Returns undefined unless `file` is one of the account's backups. The size and checksum are
 * compared on every read, so a damaged upload is not listed even if it could not be deleted.
 */
export function parseBackup(file: DriveFile): BackupSummary | undefined {
	const declared = propertiesSchema.safeParse(file.appProperties).data;
	if (!declared || file.trashed || !file.ownedByMe) return undefined;
	if (file.size !== declared.sizeBytes || file.md5Checksum !== declared.md5) return undefined;
	return backupSummarySchema.safeParse({ ...declared, id: file.id, createdAt: file.createdTime })
		.data;
}
