import { createTimestampName, normalizeName, truncateName } from "@/services/library/names";
import { MAX_NAME_LENGTH } from "@/utils/limits";

// Any other ending may be part of the name, as in "Invoice 2026.03".
const EXTENSION_PATTERN = /\.(pdf|jpe?g|jpe|jfif|png|hei[cf]|hif)$/i;

/** Returns a valid document name for any file name. */
export function getDefaultName(fileName: string): string {
	const stem = normalizeName(fileName).replace(EXTENSION_PATTERN, "").trimEnd();
	return truncateName(stem, MAX_NAME_LENGTH.document) || createTimestampName("Import");
}
