import { assertFreeSpace } from "@/services/library/freeSpace";
import { assertWithinPdfLimit } from "./sources";
import type { PdfContent, PdfJob } from "./types";
import { writeChunks } from "./writing/chunks";

/** Writes a PDF into the workspace and returns its path. */
export async function writePdf(job: PdfJob, content: PdfContent): Promise<string> {
	const { device, workspace, task } = job;
	const { assemblePdf, serializeGraph } = await import("./engine");
	const { chunks, sizeBytes } = await serializeGraph(await assemblePdf(job, content), task);
	// A converted picture can be larger than its source.
	assertWithinPdfLimit(sizeBytes);
	// The library makes its own copy of the file.
	await assertFreeSpace(device.fileSystem, 2 * sizeBytes);
	const path = workspace.createPath("pdf");
	task.startPhase("writing", sizeBytes);
	await writeChunks(device.fileSystem, chunks, path, task);
	return path;
}
