import { groupBy } from "@/utils/groupBy";
import { parseFileName } from "../fileNames";
import type { FoundFile } from "./inspectFiles";

const MAX_THUMBNAIL_SIDE = 640;
// iOS gives a copy the modification time of its source, which is when the page was scanned.
const MAX_PAGE_INTERVAL_MS = 10 * 60_000;
const MIN_BOUNDARY_INTERVAL_RATIO = 3;

/** The files of one document. `id` is undefined when they were grouped by their times. */
export interface FileGroup {
	id: string | undefined;
	pages: FoundFile[];
	thumbnail: FoundFile | undefined;
}

function compareTimes(left: FoundFile, right: FoundFile): number {
	return left.modifiedAt - right.modifiedAt;
}

/** Neither a row nor the name tells the role of a file of release 1.0.0, but its size does. */
function isProbableThumbnail({ path, pageId, mimeType, width, height }: FoundFile): boolean {
	if (pageId || parseFileName(path)) return false;
	return mimeType === "image/jpeg" && width > 0 && Math.max(width, height) <= MAX_THUMBNAIL_SIDE;
}

/** `files` are in time order. A small JPEG counts as a thumbnail only beside a larger page. */
function createGroup(id: string | undefined, files: FoundFile[]): FileGroup {
	const thumbnail =
		files.findLast(({ role }) => role === "thumbnail") ??
		(files.every(isProbableThumbnail) ? undefined : files.findLast(isProbableThumbnail));
	const pages = files
		.filter((file) => file !== thumbnail && file.role !== "thumbnail")
		.sort((left, right) => Number(left.role ?? 0) - Number(right.role ?? 0));
	return { id, pages, thumbnail };
}

/**
 * Returns the index of the first file of the later of two documents, given the indexes of their
 * thumbnails. A thumbnail is written last, unless a much longer interval says otherwise.
 */
function findBoundary(intervals: number[], firstIndex: number, secondIndex: number): number {
	const candidates = intervals.slice(firstIndex + 1, secondIndex + 1);
	candidates[0] *= MIN_BOUNDARY_INTERVAL_RATIO;
	return firstIndex + 1 + candidates.indexOf(Math.max(...candidates));
}

/** Splits files in time order at long intervals, and once between any two thumbnails. */
function splitByTime(files: FoundFile[]): FoundFile[][] {
	const intervals = files.map(
		(file, index) => file.modifiedAt - (files[index - 1]?.modifiedAt ?? 0),
	);
	const startIndexes: number[] = [];
	let thumbnailIndex: number | null = null;
	for (const [index, file] of files.entries()) {
		if (index === 0 || intervals[index] > MAX_PAGE_INTERVAL_MS) {
			startIndexes.push(index);
			thumbnailIndex = null;
		}
		if (!isProbableThumbnail(file)) continue;
		if (thumbnailIndex !== null) startIndexes.push(findBoundary(intervals, thumbnailIndex, index));
		thumbnailIndex = index;
	}
	return startIndexes.map((startIndex, index) => files.slice(startIndex, startIndexes[index + 1]));
}

/** A PDF is always a document of its own. */
function separatePdfs({ id, pages, thumbnail }: FileGroup): FileGroup[] {
	const parts = groupBy(pages, (page) => (page.mimeType === "application/pdf" ? page : "images"));
	return [...parts.values()].map((part, index) => ({
		id,
		pages: part,
		thumbnail: index === 0 ? thumbnail : undefined,
	}));
}

/** Groups `files` into documents, the oldest first. Only surplus thumbnails are left out. */
export function groupFiles(files: FoundFile[]): FileGroup[] {
	const filesById = groupBy([...files].sort(compareTimes), (file) => file.documentId);
	return [...filesById]
		.flatMap(([id, members]) =>
			(id ? [members] : splitByTime(members)).map((part) => createGroup(id, part)),
		)
		.flatMap(separatePdfs)
		.sort((left, right) => compareTimes(left.pages[0], right.pages[0]));
}
