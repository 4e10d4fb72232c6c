import type { UseQueryResult } from "@tanstack/react-query";
import { useCategories } from "@/hooks/categories";
import { useDocumentList } from "@/hooks/documents";
import { useFolders } from "@/hooks/folders";
import { useRefetchOnTextChange } from "@/hooks/texts";
import { useServices } from "@/hooks/useServices";
import type { DocumentList, DocumentLocation } from "@/services/library/types";
import { findLocations } from "@/services/text/search/findLocations";
import { INITIAL_RESULT_LIMIT, type TextResults } from "@/services/text/search/SearchService";

const LIST_OPTIONS = { initialLimit: INITIAL_RESULT_LIMIT };

export interface SearchResults {
	/** What the results answer, which lags behind the field during a read. */
	searchText: string;
	names: DocumentList;
	locations: DocumentLocation[];
	/** Read after the names, so that it never delays them. */
	text?: TextResults;
}

interface SearchState {
	results?: SearchResults;
	/** The query that has failed or that `results` waits for. */
	pendingQuery: UseQueryResult<unknown> | null;
	loadMoreNames(): void;
	loadMoreText(): void;
	listAllIds(): Promise<string[]>;
}

export function useSearchResults(inputText: string, scope?: DocumentLocation): SearchState {
	const { library, search } = useServices();
	const names = useDocumentList(
		JSON.stringify({ inputText, scope }),
		async (limit) => ({
			...(await library.queries.searchDocuments(inputText, limit, scope)),
			searchText: inputText,
		}),
		LIST_OPTIONS,
	);

	const nameList = names.query.data;
	const searchText = nameList?.searchText ?? "";
	const lists = { categories: useCategories().data ?? [], folders: useFolders().data ?? [] };
	const exactLocations = findLocations(searchText, lists, { scope });
	const canApproximate = nameList?.totalCount === 0 && exactLocations.length === 0;
	const request = { searchText, scope, canApproximate };
	const texts = useDocumentList(
		JSON.stringify(request),
		(limit) => search.searchText(request, limit),
		LIST_OPTIONS,
	);
	useRefetchOnTextChange(texts.query);

	const text = texts.query.data;
	const isApproximate = canApproximate && Boolean(text?.similarNames);
	const locations = isApproximate
		? findLocations(searchText, lists, { scope, isApproximate })
		: exactLocations;
	const failedTextQuery = texts.query.isError ? texts.query : null;
	return {
		results: nameList && { searchText, names: nameList, locations, text },
		pendingQuery: nameList ? failedTextQuery : names.query,
		loadMoreNames: names.loadMore,
		loadMoreText: texts.loadMore,
		listAllIds: async () => search.listResultIds((await search.searchText(request, 1)).filter),
	};
}
