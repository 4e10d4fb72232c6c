import { imageMeta } from "image-meta";
import type { FileSystem } from "@/device/core/types";
import { mapConcurrently } from "@/utils/mapConcurrently";
import type { Size } from "@/utils/size";
import { TimeSlicer } from "@/utils/TimeSlicer";
import { type FileRole, parseFileName } from "../fileNames";
import { getStoredMimeType, type MimeType } from "../mimeTypes";
import type { DocumentRows, StoredFile } from "../types";

// Holds the EXIF data and the color profile that precede the frame header of a JPEG.
const HEADER_BYTES = 256 * 1024;
// EXIF orientations from this value on swap the width and the height.
const FIRST_TRANSPOSED_ORIENTATION = 5;
const UNKNOWN_SIZE: Size = { width: 0, height: 0 };

/** A file without a row in the library, with what salvaged rows, its name and its content say. */
export interface FoundFile extends Omit<StoredFile, "documentId">, Size {
	mimeType: MimeType;
	documentId: string | undefined;
	role: FileRole | undefined;
	pageId: string | undefined;
	modifiedAt: number;
}

function parseImageSize(header: Uint8Array): Size {
	try {
		const { width = 0, height = 0, orientation = 1 } = imageMeta(header);
		return orientation < FIRST_TRANSPOSED_ORIENTATION
			? { width, height }
			: { width: height, height: width };
	} catch {
		return UNKNOWN_SIZE;
	}
}

async function computeChecksums(
	fileSystem: FileSystem,
	path: string,
): Promise<Pick<StoredFile, "sizeBytes" | "sha256" | "crc32">> {
	const sha256 = await fileSystem.hashFile(path, "sha256");
	return { sha256, sizeBytes: (await fileSystem.getFileSize(path)) ?? 0, crc32: null };
}

/** Returns the document and role of each file that `rows` mention. */
function listKnownRoles({
	documents,
	pages,
	files,
}: DocumentRows): Map<string, { documentId: string; role: FileRole }> {
	const roles = new Map<string, { documentId: string; role: FileRole }>();
	// The rows of files were inserted in the order of their pages.
	for (const [index, { path, documentId }] of files.entries()) {
		roles.set(path, { documentId, role: parseFileName(path)?.role ?? index });
	}
	for (const { filePath, documentId, index } of pages)
		roles.set(filePath, { documentId, role: index });
	for (const { id, thumbnailPath } of documents) {
		if (thumbnailPath) roles.set(thumbnailPath, { documentId: id, role: "thumbnail" });
	}
	return roles;
}

/** Describes the files `paths` of `directory`. It reads only those whose rows are lost. */
export function inspectFiles(
	fileSystem: FileSystem,
	directory: string,
	paths: string[],
	salvagedRows: DocumentRows,
	onProgress: (fraction: number) => void,
): Promise<FoundFile[]> {
	const roles = listKnownRoles(salvagedRows);
	const fileRows = new Map(salvagedRows.files.map((file) => [file.path, file]));
	const pageRows = new Map(salvagedRows.pages.map((page) => [page.filePath, page]));
	const updateTimes = new Map(salvagedRows.documents.map(({ id, updatedAt }) => [id, updatedAt]));

	let startedCount = 0;
	const timeSlicer = new TimeSlicer(() => onProgress(startedCount / paths.length));

	return mapConcurrently(paths, async (path) => {
		startedCount++;
		await timeSlicer.yieldIfElapsed();
		const fullPath = `${directory}/${path}`;
		const mimeType = getStoredMimeType(path) ?? "image/jpeg";
		const { documentId, role } = roles.get(path) ?? parseFileName(path) ?? {};
		const { sizeBytes, sha256, crc32 } =
			fileRows.get(path) ?? (await computeChecksums(fileSystem, fullPath));
		const needsSize = role !== "thumbnail" && mimeType !== "application/pdf";
		const { width, height } =
			pageRows.get(path) ??
			(needsSize
				? parseImageSize(await fileSystem.readRange(fullPath, 0, HEADER_BYTES))
				: UNKNOWN_SIZE);
		const modifiedAt =
			updateTimes.get(documentId ?? "") ??
			(await fileSystem.getModificationTime(fullPath)) ??
			Date.now();
		const pageId = pageRows.get(path)?.id;
		return {
			path,
			mimeType,
			documentId,
			role,
			pageId,
			sizeBytes,
			sha256,
			crc32,
			width,
			height,
			modifiedAt,
		};
	});
}
