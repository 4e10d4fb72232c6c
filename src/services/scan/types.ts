import type { CoreDevice } from "@/device/core/types";
import type { MediaDevice } from "@/device/media/types";
import type { ScanDevice } from "@/device/scan/types";
import type { DocumentLocation } from "@/services/library/types";
import type { ServiceContext } from "@/services/types";
import type { Size } from "@/utils/size";
import type { PageEdit, PageLook, PhotoAnalysis } from "./imaging/types";

// Drafts are stored as they are. Those of version 1.0 lack most optional fields.

export type ScanContext = ServiceContext<CoreDevice & ScanDevice & MediaDevice>;

/** `full` is the image that the library stores. */
export type ImageKind = "full" | "thumbnail";

/** The content of a file when it was written. */
export interface FileChecksum {
	sizeBytes: number;
	sha256?: string;
}

export interface PageImage extends Size, FileChecksum {
	path: string;
	/** The `DraftPage.revision` that the image shows. */
	revision: number;
}

export interface DraftPhoto {
	/** A `document` is a copy of a saved scan's page, and an `import` one of an imported picture. */
	origin: "photo" | "systemScanner" | "document" | "import";
	/** The unmodified source of all images of the page. */
	photoPath: string;
	photoChecksum?: FileChecksum;
	/** Null until the photo has been analysed. */
	analysis: PhotoAnalysis | null;
	edit: PageEdit;
	/** Keeps the analysis from changing `edit.rotation`. */
	isRotatedByUser?: boolean;
	/** Whether the user has adjusted or accepted `edit.corners`. */
	isOutlineConfirmed?: boolean;
}

/** Only a card has a `back`. */
export type PageSide = "front" | "back";

export interface DocumentDetails {
	name: string;
	location: DocumentLocation;
	/** `yyyy-MM-dd`. Defaults to the day of the save. */
	documentDate?: string;
}

/** The inherited fields describe the front. */
export interface DraftPage extends DraftPhoto {
	/** A copy of a saved page has the id of that page. */
	id: string;
	/** Increases with each change of a photo's `edit`. */
	revision: number;
	images: Partial<Record<ImageKind, PageImage>>;
	/** Rendering skips the page while this is set. */
	hasFailed: boolean;
	/** Whether a full disk caused the last failure. */
	lacksStorage?: boolean;
	/** Whether the page shows its photos as the sides of a card, at true size. */
	isCard?: boolean;
	cardBack?: DraftPhoto;
	/** Whether the next photo in the card mode becomes `cardBack`. */
	isAwaitingBack?: boolean;
	/** In a save as separate documents, whether the page follows the previous one. */
	continuesDocument?: boolean;
	/** What the user entered for the separate document that starts at this page. */
	details?: Partial<DocumentDetails>;
}

/** Pages that are not in the library yet. */
export interface Draft {
	/** Also the id of the document, which makes a repeated save idempotent. */
	id: string;
	name: string;
	location: DocumentLocation | null;
	documentDate?: string;
	/** The look that the user chose last in this draft, which its later pages get. */
	look?: PageLook;
	/** Whether the draft started as a copy of a saved document. */
	isEdit: boolean;
	/** In an edit, the ids of the saved pages that the draft started from. */
	basePageIds?: string[];
	/** Whether the user has changed `pages`. */
	hasChanges: boolean;
	pages: DraftPage[];
}

export interface AddedPages {
	/** The pages of the requested draft that received a photo. */
	pageIds: string[];
	/** The number of pages past the limit, which were added to further drafts. */
	overflowCount: number;
	/** One error for each source that could not be added. */
	errors: unknown[];
	/** The picked photos that were not added, because of an error or a cancellation. */
	missingNames?: string[];
}

export type SaveResult = "saved" | "cancelled";
