import { pickDocuments } from "@/device/media/documentPicker";
import type { MediaDevice } from "@/device/media/types";
import { convertImage } from "./convertImage";
import { downloadFiles } from "./downloadFiles";

export const mediaDevice: MediaDevice = {
	pickDocuments,
	pickPhotos: () =>
		pickDocuments({ mimeTypes: ["image/*", ".heic", ".heif"], allowMultiple: true }),
	async releasePickedFiles(files) {
		for (const { uri } of files) URL.revokeObjectURL(uri);
	},
	// A browser's pickers make no copies.
	clearMediaCaches: () => Promise.resolve(),
	convertImage,
	openShareSheet: downloadFiles,
	startTimer: (callback, delayMs) => void setTimeout(callback, delayMs),
};
