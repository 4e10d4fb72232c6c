/** Increases with each change of the format that an older release cannot restore. */
export const SCHEMA_VERSION = 1;
export const MANIFEST_NAME = "manifest.json";
/** Precedes the path of each library file in the archive and in the manifest. */
export const FILES_PREFIX = "files/";

/** For example `docs-backup-20270108T205156Z.zip`. File systems reject colons in names. */
export function getArchiveName(date: Date): string {
	return `docs-backup-${date.toISOString().replace(/[-:]|\.\d+/g, "")}.zip`;
}
