import type { FileSystem } from "@/device/core/types";
import { detectFullDisk } from "@/services/library/freeSpace";
import { AppError, hasErrorCode } from "@/utils/AppError";

/** Rejects the archive as damaged unless `condition` is truthy. */
export function assertIntact(condition: unknown, message: string): asserts condition {
	if (!condition) throw new AppError("archive.errors.damaged", message);
}

/** Whether `error` blames the bytes of an archive, and not its source, version or key. */
export function isDamageError(error: unknown): boolean {
	return (["damaged", "notABackup", "unsupported"] as const).some((name) =>
		hasErrorCode(error, `archive.errors.${name}`),
	);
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
