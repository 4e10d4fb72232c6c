import { AppError } from "@/utils/AppError";
import type { ArchiveSummary } from "./archive/types";
import type { JobControls } from "./JobRunner";
import type { BackupContext } from "./types";

/** Writes the library's archive to `path`. Rejects when it would hold no document. */
export async function packLibrary(
	context: BackupContext,
	path: string,
	controls: JobControls,
): Promise<ArchiveSummary> {
	const { writeArchive } = await import("./archive");
	const summary = await writeArchive(context, path, controls);
	if (summary.documentCount > 0) return summary;
	if (summary.omissions.length > 0) {
		throw new AppError("backup.errors.nothingReadable", "Every document was omitted");
	}
	throw new AppError("backup.errors.emptyLibrary", "The library has no documents");
}
