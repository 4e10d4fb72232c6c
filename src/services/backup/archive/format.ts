import { MEGABYTE } from "@/utils/limits";

/**
 * Increases with each change of the format that an older release cannot restore. Version 2 adds
 * archives of changes, encryption and WebP. An archive that uses none of them stays version 1.
 */
export const SCHEMA_VERSION = 2;
/** The rows of a manifest are held in memory. This size corresponds to about 500,000 pages. */
export const MAX_MANIFEST_BYTES = 256 * MEGABYTE;
export const MANIFEST_NAME = "manifest.json";
/** Precedes the path of each library file in the archive and in the manifest. */
export const FILES_PREFIX = "files/";

// File systems reject colons in names.
function formatTimestamp(date: Date): string {
	return date.toISOString().replace(/[-:]|\.\d+/g, "");
}

/** For example `docs-backup-20270108T205156Z.zip`. */
export function getArchiveName(date: Date): string {
	return `docs-backup-${formatTimestamp(date)}.zip`;
}

export function getChangeArchiveName(date: Date): string {
	return `docs-changes-${formatTimestamp(date)}.zip`;
}
