import {
	createTimestampName,
	NAME_SCHEMAS,
	normalizeName,
	truncateName,
} from "@/services/library/names";
import { EXTENSION_PATTERN } from "@/utils/importableExtensions";
import { MAX_NAME_LENGTH } from "@/utils/limits";

const MAX_FILE_NAME_LENGTH = 255;

/** Returns a name that is safe to store and to show, for any name that another app supplies. */
export function normalizeFileName(fileName: string): string {
	// These controls can make "exe.pdf" of "fdp.exe".
	const name = normalizeName(fileName.replace(/[\u202a-\u202e\u2066-\u2069]/g, ""));
	return truncateName(name, MAX_FILE_NAME_LENGTH) || createTimestampName("Import");
}

/** Returns a valid document name for any file name. */
export function getDefaultName(fileName: string): string {
	// Any other ending may be part of the name, as in "Invoice 2026.03".
	const stem = normalizeName(fileName).replace(EXTENSION_PATTERN, "").trimEnd();
	const name = truncateName(stem, MAX_NAME_LENGTH.document);
	return NAME_SCHEMAS.document.safeParse(name).success ? name : createTimestampName("Import");
}
