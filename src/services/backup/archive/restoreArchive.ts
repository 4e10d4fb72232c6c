import { restoreBackup } from "../restore/restoreBackup";
import { openFileSource } from "./fileStreams";
import type { ArchiveContext } from "./types";

/** Replaces the library with the archive at `path`. */
export async function restoreArchive(context: ArchiveContext, path: string): Promise<void> {
	const sources = [await openFileSource(context.device.fileSystem, path)];
	await restoreBackup(context, sources, { mode: "replace" });
}
