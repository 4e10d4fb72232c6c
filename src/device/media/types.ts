import type { ComponentType } from "react";
import type { Size, SizeLimits } from "@/utils/size";

export interface PickedFile {
	/** The `sourceUri` for `FileSystem.copyExternalFile`. */
	uri: string;
	/** The provider's display name. Its extension may be missing or wrong. */
	name: string;
	/** Null when the provider does not report it. */
	sizeBytes: number | null;
}

export interface DocumentPickerOptions {
	mimeTypes: string[];
	allowMultiple: boolean;
}

export interface ImageConversion extends SizeLimits {
	/** `FileSystem` path of a JPEG, PNG, HEIC or WebP file. */
	sourcePath: string;
	/** Must not exist; its directory must. */
	targetPath: string;
	/** JPEG quality, from 0 to 1. */
	quality: number;
}

export interface ConvertedImage extends Size {
	/** The upright size of the source. */
	sourceSize: Size;
}

export interface SharedFile {
	/** `FileSystem` path in `cache/`. The recipient sees its last segment as the name. */
	path: string;
	mimeType: string;
}

export interface ShareSheetOptions {
	/** Asks for a known outcome also when there is only one file. */
	needsOutcome?: boolean;
}

/** `handedOver` means that the user chose a recipient, not that the recipient kept the files. */
export type ShareOutcome = "handedOver" | "dismissed" | "unknown";

/** A pager opens at the requested page, and goes to the page of each new request object. */
export interface PageRequest {
	pageIndex: number;
	/** The part of a long page to show, from 0 at its top to 1 at its bottom. */
	position?: number;
}

export type PdfError = "passwordRequired" | "unreadable";

export interface PdfPagerProps {
	path: string;
	password?: string;
	pageRequest: PageRequest;
	onLoad(pageCount: number): void;
	onPageChange(pageIndex: number): void;
	/** A wrong password is also reported as `passwordRequired`. */
	onError(error: PdfError): void;
}

export interface PdfPagePreviewProps {
	path: string;
	pageIndex: number;
	size: Size;
}

export interface DatePickerProps {
	value: Date;
	/** A BCP 47 language tag. */
	locale: string;
	onChange(date: Date): void;
	/** Called when the user cancels a modal picker. */
	onDismiss(): void;
}

export interface PdfPageImageRequest {
	sourcePath: string;
	pageIndex: number;
	targetPath: string;
	/** In pixels, with the upright page's aspect ratio. */
	size: Size;
}

interface PdfDevice {
	/** Rejects for a damaged file. Null when only `PdfPager` can tell, as for a locked file. */
	countPdfPages(path: string): Promise<number | null>;
	/** Writes a small JPEG of the first page. Needs a mounted `PdfThumbnailHost`. */
	writePdfThumbnail(sourcePath: string, targetPath: string): Promise<void>;
	/** Writes a JPEG of one page of a file that needs no password. Needs the same host. */
	writePdfPageImage(request: PdfPageImageRequest): Promise<void>;
	/** Draws in the top left corner of its parent, so an opaque sibling must cover it. */
	PdfThumbnailHost: ComponentType;
	/** Fills its parent with swipeable, zoomable pages. */
	PdfPager: ComponentType<PdfPagerProps>;
	/** One small page of a file that needs no password. Draws nothing when it cannot be read. */
	PdfPagePreview: ComponentType<PdfPagePreviewProps>;
}

export interface MediaDevice extends PdfDevice {
	/** False where `convertImage` can reject an intact HEIC file. */
	hasFullHeicSupport: boolean;
	DatePicker: ComponentType<DatePickerProps>;
	/** Whether `DatePicker` is a system dialog with its own buttons, and not a view. */
	isDatePickerModal: boolean;
	/** Resolves to an empty array when the user cancels. */
	pickDocuments(options: DocumentPickerOptions): Promise<PickedFile[]>;
	/** Resolves to the unmodified photos, or to an empty array when the user cancels. */
	pickPhotos(): Promise<PickedFile[]>;
	/** Deletes the picker's temporary copies of `files`, never the originals. Does not reject. */
	releasePickedFiles(files: PickedFile[]): Promise<void>;
	/** Deletes all temporary files of the pickers and of `convertImage`. */
	clearMediaCaches(): Promise<void>;
	/** Writes an upright JPEG without metadata. Decodes at full size: convert one image at a time. */
	convertImage(conversion: ImageConversion): Promise<ConvertedImage>;
	/** Writes the upright pixels of an image as a PNG that is not interlaced. */
	convertImageToPng(sourcePath: string, targetPath: string): Promise<void>;
	/** Also resolves when the user cancels. The recipient may read the files after it resolves. */
	openShareSheet(files: SharedFile[], options?: ShareSheetOptions): Promise<ShareOutcome>;
	/** Calls `callback` after `delayMs`, unless the process has ended by then. */
	startTimer(callback: () => void, delayMs: number): void;
}
