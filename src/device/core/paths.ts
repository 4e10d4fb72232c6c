import { Directory, Paths } from "expo-file-system";

// One directory holds the database, the settings and the pages, so that a single flag excludes
// all of them from iCloud backup.
const DATA_DIRECTORY = new Directory(Paths.document, "leafkeep");

/** Converts a `FileSystem` path to a `file://` URI. */
export function getFileUri(path: string): string {
	const [rootName, ...segments] = path.split("/");
	const root = rootName === "data" ? DATA_DIRECTORY : Paths.cache;
	return [root.uri.replace(/\/$/, ""), ...segments.map(encodeURIComponent)].join("/");
}

/** Converts a `FileSystem` path to an absolute path without a scheme or percent-encoding. */
export function getAbsolutePath(path: string): string {
	return decodeURIComponent(getFileUri(path).slice("file://".length));
}
