import { AppError } from "@/utils/AppError";
import type { ArchiveSummary, PackOptions } from "./archive/types";
import type { JobControls } from "./JobRunner";
import type { BackupDependencies } from "./types";

/** Writes an archive to `path`, encrypted if that is on. Rejects when no document is readable. */
export async function packLibrary(
	dependencies: BackupDependencies,
	path: string,
	controls: JobControls,
	options: PackOptions = {},
): Promise<ArchiveSummary> {
	const { writeArchive } = await import("./archive");
	const recoveryKey = await dependencies.encryption.getCurrentKey();
	const summary = await writeArchive(dependencies, path, { ...controls, ...options, recoveryKey });
	if (summary.documentCount > 0) return summary;
	if (summary.omissions.length > 0) {
		throw new AppError("backup.errors.nothingReadable", "Every document was omitted");
	}
	throw new AppError("backup.errors.emptyLibrary", "The library has no documents");
}
