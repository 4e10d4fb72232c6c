import type { FileSystem } from "@/device/core/types";
import { detectFullDisk } from "@/services/library/freeSpace";
import { AppError } from "@/utils/AppError";

/** Rejects the archive as damaged unless `condition` is truthy. */
export function assertIntact(condition: unknown, message: string): asserts condition {
	if (!condition) throw new AppError("archive.errors.damaged", message);
}

/** Converts a failure of `call` to an `AppError`, so that it is not attributed to the archive. */
export async function runStorageCall<Result>(
	fileSystem: FileSystem,
	call: () => Promise<Result>,
): Promise<Result> {
	try {
		return await detectFullDisk(fileSystem, call);
	} catch (cause) {
		if (cause instanceof AppError) throw cause;
		throw new AppError("archive.errors.storageFailed", "A FileSystem call failed", { cause });
	}
}
