import type { SharedFile, ShareOutcome } from "@/device/media/types";
import { readBlob } from "../core/opfs";

// Chromium drops the downloads that exceed ten in one second.
const DOWNLOAD_INTERVAL_MS = 150;

/** Stands in for the share sheet. */
export async function downloadFiles(files: SharedFile[]): Promise<ShareOutcome> {
	for (const [index, { path, mimeType }] of files.entries()) {
		if (index > 0) await new Promise((resolve) => setTimeout(resolve, DOWNLOAD_INTERVAL_MS));
		const file = await readBlob(path);
		const link = document.createElement("a");
		link.href = URL.createObjectURL(new Blob([file], { type: mimeType }));
		link.download = file.name;
		link.click();
		URL.revokeObjectURL(link.href);
	}
	return "handedOver";
}
