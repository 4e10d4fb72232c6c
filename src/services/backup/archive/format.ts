/** Increases with each change of the format that an older release cannot restore. */
export const SCHEMA_VERSION = 1;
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
