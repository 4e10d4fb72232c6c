import type { StoredFile } from "./fileStore";
import { GoogleError } from "./googleError";

/** Drive may return fewer files than `pageSize`. A small page makes every client follow tokens. */
const PAGE_SIZE = 2;
/** Matches an `and` outside braces. */
const CONJUNCTION_PATTERN = /\s+and\s+(?![^{]*})/;
const TRASHED_PATTERN = /^trashed\s*=\s*(true|false)$/;
const PROPERTY_PATTERN = /^appProperties has {\s*key='([^']*)' and value='([^']*)'\s*}$/;

function parseSearchTerm(term: string): (file: StoredFile) => boolean {
	const trashed = TRASHED_PATTERN.exec(term);
	if (trashed) return (file) => String(file.trashed) === trashed[1];
	const property = PROPERTY_PATTERN.exec(term);
	if (property) return (file) => file.appProperties?.[property[1]] === property[2];
	throw new GoogleError(400, "invalid", `Unsupported search term: ${term}`);
}

/** Supports conjunctions of `trashed` and `appProperties has` terms. */
export function searchFiles(files: StoredFile[], searchQuery?: string): StoredFile[] {
	const predicates = searchQuery?.split(CONJUNCTION_PATTERN).map(parseSearchTerm) ?? [];
	return files.filter((file) => predicates.every((predicate) => predicate(file)));
}

/**
 * The first page is always empty, as any of Drive's pages may be. A page token is the
 * `createdTime` of the page's first file.
 */
export function getPage(
	files: StoredFile[],
	pageToken?: string,
): { files: StoredFile[]; nextPageToken?: string } {
	if (!pageToken) return { files: [], nextPageToken: files[0]?.createdTime };
	const remaining = files.filter((file) => file.createdTime >= pageToken);
	return { files: remaining.slice(0, PAGE_SIZE), nextPageToken: remaining[PAGE_SIZE]?.createdTime };
}
