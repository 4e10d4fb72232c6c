import type { CoreDevice } from "@/device/core/types";
import type { MediaDevice } from "@/device/media/types";
import type { ScanDevice } from "@/device/scan/types";
import type { DocumentLocation } from "@/services/library/types";
import type { ServiceContext } from "@/services/types";
import type { Size } from "@/utils/size";
import type { PageEdit, PhotoAnalysis } from "./imaging/types";

export type ScanContext = ServiceContext<CoreDevice & ScanDevice & MediaDevice>;

/** `full` is the image that the library stores. */
export type ImageKind = "preview" | "full" | "thumbnail";

export interface PageImage extends Size {
	path: string;
	sizeBytes: number;
	/** The `DraftPage.revision` that the image shows. */
	revision: number;
}

export interface DraftPage {
	id: string;
	/** Only a `photo` needs corner detection. A `document` page is a copy of a saved page. */
	origin: "photo" | "systemScanner" | "document";
	/** The unmodified source of all images of the page. */
	photoPath: string;
	/** Null until the photo has been analysed. */
	analysis: PhotoAnalysis | null;
	edit: PageEdit;
	/** Increases with each change of `edit`. */
	revision: number;
	images: Partial<Record<ImageKind, PageImage>>;
	/** Rendering skips the page while this is set. */
	hasFailed: boolean;
}

/** Pages that are not in the library yet. */
export interface Draft {
	/** Also the id of the document, which makes a repeated save idempotent. */
	id: string;
	name: string;
	location: DocumentLocation | null;
	/** Whether the draft started as a copy of a saved document. */
	isEdit: boolean;
	/** In an edit, the ids of the saved pages that the draft started from. */
	basePageIds?: string[];
	/** Whether the user has changed `pages`. */
	hasChanges: boolean;
	pages: DraftPage[];
}

export interface AddedPages {
	/** The pages that were added to the requested draft. */
	pageIds: string[];
	/** The number of pages past the limit, which were added to further drafts. */
	overflowCount: number;
	/** One error for each source that could not be added. */
	errors: unknown[];
}
