import type { TFunction } from "i18next";
import { getParentId } from "@/services/library/locations";
import type { Document, DocumentLocation } from "@/services/library/types";
import type { TextMatch } from "@/services/text/search/SearchService";
import type { TextQuery } from "@/services/text/search/textQuery";
import type { SearchResults } from "../hooks/useSearchResults";

// More than a screen, so that no visible row changes when the later sections arrive.
const COLLAPSED_NAME_COUNT = 12;

export type ResultItem = { key: string } & (
	| { type: "heading"; title: string; canSelect: boolean }
	| { type: "name"; document: Document; nameQuery: string }
	| { type: "showAll"; totalCount: number }
	| { type: "location"; location: DocumentLocation }
	| { type: "text"; match: TextMatch; query: TextQuery; searchText: string }
);

/** Lists names, then locations, then text. Many names are collapsed to keep the rest in reach. */
export function createResultItems(
	{ searchText, names: exactNames, locations, text }: SearchResults,
	isExpanded: boolean,
	t: TFunction,
): ResultItem[] {
	const isApproximate = exactNames.totalCount === 0 && Boolean(text?.similarNames);
	const { documents, totalCount } = (isApproximate && text?.similarNames) || exactNames;
	const nameQuery = (isApproximate && text?.filter.nameQuery) || searchText;

	const locationItems = locations.map(
		(location): ResultItem => ({ type: "location", key: getParentId(location), location }),
	);
	const query = text?.filter.query ?? [];
	const textItems = (text?.textMatches ?? []).map((match): ResultItem => {
		return { type: "text", key: `text ${match.document.id}`, match, query, searchText };
	});
	let nameItems = documents.map(
		(document): ResultItem => ({ type: "name", key: document.id, document, nameQuery }),
	);
	const hasOtherItems = locationItems.length + textItems.length > 0;
	if (hasOtherItems && !isExpanded && totalCount > COLLAPSED_NAME_COUNT) {
		nameItems = nameItems.slice(0, COLLAPSED_NAME_COUNT);
		nameItems.push({ type: "showAll", key: "showAll", totalCount });
	}

	const namesTitle = searchText
		? t("common.documentCount", { count: totalCount })
		: t("library.search.recent");
	const sections = [
		{ key: "names", title: namesTitle, items: nameItems, canSelect: true },
		{ key: "locations", title: t("text.search.locations"), items: locationItems, canSelect: false },
		{
			key: "text",
			title: t("text.search.pageText"),
			items: textItems,
			canSelect: totalCount === 0,
		},
	];
	return sections
		.filter(({ items }) => items.length > 0)
		.flatMap(({ items, ...heading }): ResultItem[] => [{ type: "heading", ...heading }, ...items]);
}
