import type { FileSystem } from "@/device/core/types";
import { AppError } from "@/utils/AppError";
import { formatBytes } from "@/utils/format";
import { MIN_FREE_BYTES } from "@/utils/limits";

/**
 * Throws unless writing `byteCount` bytes leaves the `MIN_FREE_BYTES` that saving a document
 * requires. The user's message states the required space.
 */
export async function assertArchiveSpace(fileSystem: FileSystem, byteCount: number): Promise<void> {
	const requiredBytes = byteCount + MIN_FREE_BYTES;
	const freeBytes = await fileSystem.getFreeBytes();
	if (freeBytes >= requiredBytes) return;
	const values = {
		required: formatBytes(requiredBytes),
		missing: formatBytes(requiredBytes - freeBytes),
	};
	throw new AppError(
		"archive.errors.notEnoughStorage",
		`freeBytes ${freeBytes} is below requiredBytes ${requiredBytes}`,
		{ values },
	);
}
