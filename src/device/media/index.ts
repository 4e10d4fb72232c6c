import { convertImage } from "./convertImage";
import { pickDocuments } from "./documentPicker";
import { pickPhotos } from "./photoPicker";
import { openShareSheet } from "./shareSheet";
import { clearMediaCaches, releasePickedFiles } from "./temporaryFiles";
import type { MediaDevice } from "./types";

export const mediaDevice: MediaDevice = {
	pickDocuments,
	pickPhotos,
	releasePickedFiles,
	clearMediaCaches,
	convertImage,
	openShareSheet,
	startTimer: (callback, delayMs) => void setTimeout(callback, delayMs),
};
