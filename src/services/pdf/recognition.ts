import type { ReadOptions } from "@/services/text/TextService";
import type { ImagePage, PdfJob } from "./types";

/** After one Skip, no later job of the workspace waits for recognition. */
async function runUntilSkipped(
	{ workspace, task }: PdfJob,
	readText: (options: Required<ReadOptions>) => Promise<void>,
): Promise<void> {
	if (workspace.isRecognitionSkipped) return;
	await task.runCheckpoint();
	const controller = new AbortController();
	task.signal.addEventListener("abort", () => controller.abort());
	function skip(): void {
		workspace.isRecognitionSkipped = true;
		controller.abort();
	}
	await readText({
		signal: controller.signal,
		onProgress: (completedUnits, totalUnits) =>
			task.setProgress({ phase: "recognizing", completedUnits, totalUnits, skip }),
	});
	await task.runCheckpoint();
}

/** Reads and stores the text of those library files that are unread. */
export async function recognizeFiles(job: PdfJob, files: { sha256: string }[]): Promise<void> {
	const hashes = files.map(({ sha256 }) => sha256);
	if (hashes.length > 0)
		await runUntilSkipped(job, (options) => job.text.readFiles(hashes, options));
}

/** Sets the `lines` of pages that are not in the library. One that cannot be read gets none. */
export function recognizeNewPages(job: PdfJob, pages: ImagePage[]): Promise<void> {
	return runUntilSkipped(job, async ({ signal, onProgress }) => {
		for (const [index, page] of pages.entries()) {
			if (signal.aborted) return;
			onProgress(index, pages.length);
			const source = { path: page.filePath, mimeType: page.mimeType };
			page.lines = await job.text.readFirstPage(source, signal).catch(() => null);
		}
	});
}
