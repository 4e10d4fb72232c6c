import { getParentId } from "./locations";
import type { DocumentLocation } from "./types";

/**
 * "pages" means that pages were added or removed. "files" means that files were deleted from the
 * disk or repaired, which is not a change by the user.
 */
export type LibraryResource = "categories" | "folders" | "documents" | "pages" | "files";

export interface LibraryChange {
	resources: LibraryResource[];
	documentIds: string[] | "all";
	/** The folders and categories whose document lists changed: for a move, source and target. */
	parentIds: string[] | "all";
	/** Deleted documents whose offer to undo has ended. An id may be reported more than once. */
	purgedDocumentIds: string[];
}

export const FULL_CHANGE: LibraryChange = {
	resources: ["categories", "folders", "documents", "pages", "files"],
	documentIds: "all",
	parentIds: "all",
	purgedDocumentIds: [],
};

export function describeChange(
	resources: LibraryResource[],
	documents: (DocumentLocation & { id: string })[] = [],
): LibraryChange & { documentIds: string[]; parentIds: string[] } {
	return {
		resources,
		documentIds: [...new Set(documents.map(({ id }) => id))],
		parentIds: [...new Set(documents.map(getParentId))],
		purgedDocumentIds: [],
	};
}
