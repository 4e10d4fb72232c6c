import { splitIntoDocuments } from "@/services/scan/draftPages";
import type { DocumentDetails, Draft, DraftPage } from "@/services/scan/types";
import { useDraftSuggestions } from "./useDraftSuggestions";

export interface SeparateDocument {
	pages: DraftPage[];
	/** Each field is what the user entered, else what the first page suggests, else the default. */
	details: DocumentDetails;
	/** Whether the first page is still being read. */
	isPending: boolean;
}

export function useSeparateDocuments(draft: Draft, defaults: DocumentDetails): SeparateDocument[] {
	const documents = splitIntoDocuments(draft.pages);
	const states = useDraftSuggestions(
		draft,
		documents.map(([firstPage]) => firstPage),
	);
	return documents.map((pages, index) => {
		const { isPending, suggestion } = states[index];
		const details = {
			name: suggestion?.name ?? defaults.name,
			location: suggestion?.location ?? defaults.location,
			documentDate: suggestion?.documentDate ?? defaults.documentDate,
			...pages[0].details,
		};
		return { pages, details, isPending };
	});
}
