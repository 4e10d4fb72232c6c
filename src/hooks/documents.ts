import {
	keepPreviousData,
	type UseMutationResult,
	type UseQueryResult,
	useMutation,
	useQuery,
} from "@tanstack/react-query";
import { useState } from "react";
import type {
	DocumentList,
	DocumentLocation,
	DocumentSort,
	DocumentWithPages,
} from "@/services/library/types";
import { LIBRARY_QUERY_KEY } from "./invalidation";
import { useServices } from "./useServices";

export { useCategories, useLibraryTotals } from "./categories";
export { LIBRARY_QUERY_KEY };

const INITIAL_ROW_LIMIT = 50;

export interface DocumentListResult<List = DocumentList> {
	query: UseQueryResult<List>;
	loadMore(): void;
}

/** The data is null when the document does not exist. */
export function useDocument(id: string): UseQueryResult<DocumentWithPages | null> {
	const { library } = useServices();
	return useQuery({
		queryKey: [LIBRARY_QUERY_KEY, "document", id],
		queryFn: () => library.queries.getDocument(id),
	});
}

/** Reads a growing prefix of a list in one query, so that its rows are always consistent. */
export function useDocumentList<List extends DocumentList>(
	listKey: string,
	readList: (limit: number) => Promise<List>,
): DocumentListResult<List> {
	const [extension, setExtension] = useState({ listKey, limit: INITIAL_ROW_LIMIT });
	const limit = extension.listKey === listKey ? extension.limit : INITIAL_ROW_LIMIT;
	const query = useQuery({
		queryKey: [LIBRARY_QUERY_KEY, "list", listKey, limit],
		queryFn: () => readList(limit),
		placeholderData: keepPreviousData,
		structuralSharing: false,
		gcTime: 0,
	});

	function loadMore(): void {
		if (query.isPlaceholderData || (query.data?.totalCount ?? 0) <= limit) return;
		setExtension({ listKey, limit: limit * 2 });
	}

	return { query, loadMore };
}

export function useLocationDocuments(
	location: DocumentLocation,
	sort: DocumentSort,
): DocumentListResult {
	const { queries } = useServices().library;
	return useDocumentList(JSON.stringify({ location, sort }), (limit) =>
		queries.listDocuments(location, sort, limit),
	);
}

/** The data includes the text that it answers, which lags behind `searchText` during a read. */
export function useSearchResults(
	searchText: string,
): DocumentListResult<DocumentList & { searchText: string }> {
	const { queries } = useServices().library;
	return useDocumentList(JSON.stringify({ searchText }), async (limit) => ({
		...(await queries.searchDocuments(searchText, limit)),
		searchText,
	}));
}

/** Shows no error toast: the caller shows the error beside the name. */
export function useRenameDocument(id: string): UseMutationResult<string, Error, string> {
	const { documents } = useServices().library;
	return useMutation({
		mutationFn: (name) => documents.renameDocument(id, name),
		onError: undefined,
	});
}
