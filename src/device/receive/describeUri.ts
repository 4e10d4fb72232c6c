import { EXTENSION_PATTERN } from "@/utils/importableExtensions";
import { isOwnUri } from "./isOwnUri";
import type { ReceivedFile } from "./types";

/** Another app's URI can contain a percent sign that starts no escape. */
function decodeUri(uri: string): string {
	try {
		return decodeURIComponent(uri);
	} catch {
		return uri;
	}
}

/** Describes a file by its URI alone. Many Android providers put the display name in the URI. */
export function describeUri(uri: string): ReceivedFile {
	const isContentUri = uri.startsWith("content:");
	const name = decodeUri(uri).replace(isContentUri ? /.*[/:]/s : /.*\//s, "");
	return {
		uri,
		// The last segment of the other content URIs is an id.
		name: isContentUri && !EXTENSION_PATTERN.test(name) ? "" : name,
		sizeBytes: null,
		refusalReason: isOwnUri(uri) ? "ownFile" : undefined,
	};
}
