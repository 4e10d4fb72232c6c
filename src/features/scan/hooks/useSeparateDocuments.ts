import { splitIntoDocuments } from "@/services/scan/draftPages";
import type { DocumentDetails, Draft, DraftPage } from "@/services/scan/types";

export interface SeparateDocument {
	pages: DraftPage[];
	/** Each field is what the user entered, else what the first page suggests, else the default. */
	details: DocumentDetails;
	/** Whether the first page is still being read. */
	isPending: boolean;
}

export function useSeparateDocuments(draft: Draft, defaults: DocumentDetails): SeparateDocument[] {
	return splitIntoDocuments(draft.pages).map((pages) => ({
		pages,
		details: { ...defaults, ...pages[0].details },
		isPending: false,
	}));
}
