import type { FileSystem } from "@/device/core/types";
import { AppError } from "@/utils/AppError";
import { MIN_FREE_BYTES } from "@/utils/limits";

/** Throws when less than `requiredBytes`, or less than `MIN_FREE_BYTES`, is free. */
export async function assertFreeSpace(fileSystem: FileSystem, requiredBytes = 0): Promise<void> {
	const freeBytes = await fileSystem.getFreeBytes();
	if (freeBytes < Math.max(MIN_FREE_BYTES, requiredBytes)) {
		throw new AppError(
			"library.errors.notEnoughStorage",
			`freeBytes ${freeBytes} is below MIN_FREE_BYTES or requiredBytes ${requiredBytes}`,
		);
	}
}

/**
 * Runs `writeFiles`, and reports its failure as lack of storage when the disk is then full. The
 * platforms give write errors no common code.
 */
export async function detectFullDisk<Result>(
	fileSystem: FileSystem,
	writeFiles: () => Promise<Result>,
): Promise<Result> {
	try {
		return await writeFiles();
	} catch (error) {
		if (!(error instanceof AppError)) await assertFreeSpace(fileSystem);
		throw error;
	}
}
