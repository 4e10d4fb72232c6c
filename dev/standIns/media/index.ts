import { pickDocuments } from "@/device/media/documentPicker";
import type { MediaDevice } from "@/device/media/types";
import { preloadAfterLaunch } from "../../preloadAfterLaunch";
import { convertImage, convertImageToPng } from "./convertImage";
import { DatePicker } from "./DatePicker";
import { downloadFiles } from "./downloadFiles";
import { PdfPagePreview, PdfPager } from "./PdfPager";
import { countPdfPages, writePdfPageImage, writePdfThumbnail } from "./pdfDocuments";

preloadAfterLaunch(() => import("@/services/pdf/engine"));

export const mediaDevice: MediaDevice = {
	hasFullHeicSupport: true,
	DatePicker,
	isDatePickerModal: false,
	countPdfPages,
	writePdfThumbnail,
	writePdfPageImage,
	// pdf.js draws on a detached canvas.
	PdfThumbnailHost: () => null,
	PdfPager,
	PdfPagePreview,
	pickDocuments,
	pickPhotos: () =>
		pickDocuments({ mimeTypes: ["image/*", ".heic", ".heif"], allowMultiple: true }),
	async releasePickedFiles(files) {
		for (const { uri } of files) URL.revokeObjectURL(uri);
	},
	// A browser's pickers make no copies.
	clearMediaCaches: () => Promise.resolve(),
	convertImage,
	convertImageToPng,
	openShareSheet: downloadFiles,
	startTimer: (callback, delayMs) => void setTimeout(callback, delayMs),
};
