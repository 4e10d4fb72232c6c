import type { FileSystem } from "@/device/core/types";
import type { LibraryTables } from "@/services/library/LibrarySnapshots";
import { AppError } from "@/utils/AppError";
import { formatBytes } from "@/utils/format";
import { MIN_FREE_BYTES } from "@/utils/limits";
import { sumSizes } from "@/utils/sumSizes";

// The JSON of one manifest row and, for a file, its two zip headers.
const ROW_OVERHEAD_BYTES = 600;

export function estimateArchiveBytes(tables: LibraryTables): number {
	const rowCount = Object.values(tables).reduce((total, rows) => total + rows.length, 0);
	return sumSizes(tables.files) + rowCount * ROW_OVERHEAD_BYTES;
}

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
