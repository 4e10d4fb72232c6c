import { keepPreviousData, type UseQueryResult, useQuery } from "@tanstack/react-query";
import { useState } from "react";
import type {
	CategorySummary,
	DocumentList,
	DocumentLocation,
	DocumentSort,
	DocumentWithPages,
	FolderSummary,
} from "@/services/library/types";
import { useServices } from "./useServices";

/** Each change to the library invalidates the queries whose key starts with this. */
export const LIBRARY_QUERY_KEY = "library";

const INITIAL_ROW_LIMIT = 50;

interface DocumentListResult<List = DocumentList> {
	query: UseQueryResult<List>;
	loadMore(): void;
}

export function useCategories(): UseQueryResult<CategorySummary[]> {
	const { library } = useServices();
	return useQuery({
		queryKey: [LIBRARY_QUERY_KEY, "categories"],
		queryFn: () => library.categories.listCategories(),
	});
}

export function useFolders(): UseQueryResult<FolderSummary[]> {
	const { library } = useServices();
	return useQuery({
		queryKey: [LIBRARY_QUERY_KEY, "folders"],
		queryFn: () => library.folders.listFolders(),
	});
}

/** Undefined until the categories are loaded. */
export function useLibraryTotals(): { documentCount: number; sizeBytes: number } | undefined {
	return useCategories().data?.reduce(
		(totals, { documentCount, sizeBytes }) => ({
			documentCount: totals.documentCount + documentCount,
			sizeBytes: totals.sizeBytes + sizeBytes,
		}),
		{ documentCount: 0, sizeBytes: 0 },
	);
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
function useDocumentList<List extends DocumentList>(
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
