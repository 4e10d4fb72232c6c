import type { CoreDevice } from "@/device/core/types";
import type { MediaDevice } from "@/device/media/types";
import { assertFreeSpace } from "@/services/library/freeSpace";
import type { MimeType } from "@/services/library/mimeTypes";
import { AppError } from "@/utils/AppError";
import { THUMBNAIL_OPTIONS } from "@/utils/limits";
import type { Size } from "@/utils/size";
import type { ImportEntry } from "./types";

const UNKNOWN_SIZE = { width: 0, height: 0 };

interface FileContent extends Pick<ImportEntry, "pageCount" | "thumbnailPath"> {
	size: Size;
}

async function inspectPdf(
	device: MediaDevice,
	sourcePath: string,
	targetPath: string,
): Promise<FileContent> {
	const pageCount = await device.countPdfPages(sourcePath);
	if (!pageCount) return { size: UNKNOWN_SIZE, pageCount: 0, thumbnailPath: null };
	const thumbnailPath = await device.writePdfThumbnail(sourcePath, targetPath).then(
		() => targetPath,
		() => null,
	);
	return { size: UNKNOWN_SIZE, pageCount, thumbnailPath };
}

async function inspectImage(
	device: MediaDevice,
	sourcePath: string,
	targetPath: string,
	mimeType: MimeType,
): Promise<FileContent> {
	try {
		const { sourceSize } = await device.convertImage({
			sourcePath,
			targetPath,
			...THUMBNAIL_OPTIONS,
		});
		return { size: sourceSize, pageCount: 1, thumbnailPath: targetPath };
	} catch (error) {
		if (mimeType !== "image/heic" || device.hasFullHeicSupport) throw error;
		return { size: UNKNOWN_SIZE, pageCount: 1, thumbnailPath: null };
	}
}

/**
 * Reads the type, size and page count of `sourcePath`, and writes a thumbnail beside it where one
 * can be made. Throws an `AppError` for an unsupported or damaged file.
 */
export async function inspectFile(
	device: CoreDevice & MediaDevice,
	sourcePath: string,
): Promise<Pick<ImportEntry, "page" | "pageCount" | "thumbnailPath">> {
	const { detectMimeType, HEADER_BYTE_COUNT } = await import("./detectMimeType");
	const mimeType = detectMimeType(
		await device.fileSystem.readRange(sourcePath, 0, HEADER_BYTE_COUNT),
	);
	if (!mimeType) {
		throw new AppError("importing.errors.unsupported", "The header has no supported signature");
	}
	const targetPath = `${sourcePath}-thumbnail.jpg`;
	// A resumed import inspects its files again.
	await device.fileSystem.deleteFile(targetPath);
	try {
		const { size, ...content } =
			mimeType === "application/pdf"
				? await inspectPdf(device, sourcePath, targetPath)
				: await inspectImage(device, sourcePath, targetPath, mimeType);
		return { ...content, page: { ...size, sourcePath, mimeType } };
	} catch (cause) {
		// A full disk also makes the conversion fail.
		await assertFreeSpace(device.fileSystem);
		throw new AppError("importing.errors.damaged", `Cannot decode the file as ${mimeType}`, {
			cause,
		});
	}
}
