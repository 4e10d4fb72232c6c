import { Platform } from "react-native";
import { convertImage, convertImageToPng } from "./convertImage";
import { DatePicker } from "./DatePicker";
import { pickDocuments } from "./documentPicker";
import { PdfPager } from "./PdfPager";
import { PdfThumbnailHost, writePdfPageImage, writePdfThumbnail } from "./PdfThumbnailHost";
import { pickPhotos } from "./photoPicker";
import { openShareSheet } from "./shareSheet";
import { countPdfPages, PdfPagePreview } from "./systemPdfRenderer";
import { clearMediaCaches, releasePickedFiles } from "./temporaryFiles";
import type { MediaDevice } from "./types";

export const mediaDevice: MediaDevice = {
	// Android decodes HEIC from version 9, and its 10-bit variant on some phones only.
	hasFullHeicSupport: Platform.OS === "ios",
	DatePicker,
	isDatePickerModal: Platform.OS === "android",
	countPdfPages,
	writePdfThumbnail,
	writePdfPageImage,
	PdfThumbnailHost,
	PdfPager,
	PdfPagePreview,
	pickDocuments,
	pickPhotos,
	releasePickedFiles,
	clearMediaCaches,
	convertImage,
	convertImageToPng,
	openShareSheet,
	startTimer: (callback, delayMs) => void setTimeout(callback, delayMs),
};
