import {
	keepPreviousData,
	type UseMutationResult,
	type UseQueryResult,
	useMutation,
	useQuery,
} from "@tanstack/react-query";
import { t } from "i18next";
import { useState } from "react";
import type { DateField } from "@/services/library/documentFilters";
import type {
	Document,
	DocumentList,
	DocumentLocation,
	DocumentSort,
	DocumentWithPages,
	UndoHandle,
} from "@/services/library/types";
import { describeLocation } from "./folders";
import {
	dependOnDocument,
	dependOnLocation,
	dependOnResources,
	LIBRARY_QUERY_KEY,
} from "./invalidation";
import { useOfferUndo } from "./undo";
import { useServices } from "./useServices";

const INITIAL_ROW_LIMIT = 50;

export interface DocumentListResult<List = DocumentList> {
	query: UseQueryResult<List>;
	loadMore(): void;
}

export interface SortedDocumentList extends DocumentList {
	/** The order of `documents`, which lags behind the requested order during a read. */
	sort: DocumentSort;
}

export interface MonthFilter {
	location: DocumentLocation;
	dateField: DateField;
	/** In the format yyyy-MM. */
	month: string;
}

/** The data is null when the document does not exist. */
export function useDocument(id: string): UseQueryResult<DocumentWithPages | null> {
	const { library } = useServices();
	return useQuery({
		queryKey: [LIBRARY_QUERY_KEY, "document", id],
		queryFn: () => library.queries.getDocument(id),
		meta: dependOnDocument(id),
	});
}

/** Reads a growing prefix of a list in one query, so that its rows are always consistent. */
export function useDocumentList<List extends { totalCount: number }>(
	listKey: string,
	readList: (limit: number) => Promise<List>,
	{ dependency = dependOnResources("documents"), initialLimit = INITIAL_ROW_LIMIT },
): DocumentListResult<List> {
	const [extension, setExtension] = useState({ listKey, limit: initialLimit });
	const limit = extension.listKey === listKey ? extension.limit : initialLimit;
	const query = useQuery({
		queryKey: [LIBRARY_QUERY_KEY, "list", listKey, limit],
		queryFn: () => readList(limit),
		meta: dependency,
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
): DocumentListResult<SortedDocumentList> & { listAllIds(): Promise<string[]> } {
	const { queries } = useServices().library;
	const result = useDocumentList(
		JSON.stringify({ location, sort }),
		async (limit) => ({ ...(await queries.listDocuments(location, sort, limit)), sort }),
		{ dependency: dependOnLocation(location) },
	);
	return { ...result, listAllIds: () => queries.listDocumentIds(location, sort) };
}

export function useRecentDocuments(limit: number): UseQueryResult<Document[]> {
	const { queries } = useServices().library;
	return useQuery({
		queryKey: [LIBRARY_QUERY_KEY, "recentDocuments", limit],
		queryFn: () => queries.listRecentDocuments(limit),
		meta: dependOnResources("documents"),
	});
}

export function useListMonthIds(): (filter: MonthFilter) => Promise<string[]> {
	const { queries } = useServices().library;
	return ({ location, dateField, month }) => queries.listMonthIds(location, dateField, month);
}

/** Empty until the ids are loaded. */
export function useMonthIds(filter: MonthFilter, { isEnabled }: { isEnabled: boolean }): string[] {
	const listMonthIds = useListMonthIds();
	const { data = [] } = useQuery({
		queryKey: [LIBRARY_QUERY_KEY, "monthIds", filter],
		queryFn: () => listMonthIds(filter),
		meta: dependOnLocation(filter.location),
		enabled: isEnabled,
	});
	return data;
}

/** The size in bytes of the documents' pages. It lags behind `ids` during a read. */
export function useTotalSize(ids: string[]): number {
	const { queries } = useServices().library;
	const { data = 0 } = useQuery({
		queryKey: [LIBRARY_QUERY_KEY, "totalSize", ids.join()],
		queryFn: () => queries.getTotalSize(ids),
		meta: dependOnResources("pages"),
		placeholderData: keepPreviousData,
		gcTime: 0,
	});
	return data;
}

/** Shows no error toast: the caller shows the error beside the name. */
export function useRenameDocument(id: string): UseMutationResult<string, Error, string> {
	const { documents } = useServices().library;
	return useMutation({
		mutationFn: (name) => documents.renameDocument(id, name),
		onError: undefined,
	});
}

export function useSetDocumentDate(): UseMutationResult<
	void,
	Error,
	Pick<Document, "id" | "documentDate">
> {
	const { documents } = useServices().library;
	return useMutation({
		mutationFn: ({ id, documentDate }) => documents.setDocumentDate(id, documentDate),
	});
}

/** Shows no error toast: the count is recorded again when the document is next opened. */
export function useSetPdfPageCount(id: string): UseMutationResult<void, Error, number> {
	const { documents } = useServices().library;
	return useMutation({
		mutationFn: (pageCount) => documents.setPdfPageCount(id, pageCount),
		onError: undefined,
	});
}

export function useMoveDocuments(
	ids: string[],
	onMoved?: () => void,
): UseMutationResult<void, Error, DocumentLocation> {
	const { categories, folders, documents } = useServices().library;
	const offerUndo = useOfferUndo();
	return useMutation({
		mutationFn: async (target) => {
			// The queries do not have a folder yet that was created for this move.
			const { path } = describeLocation(
				target,
				await categories.listCategories(),
				await folders.listFolders(),
			);
			const move = await documents.moveDocuments(ids, target);
			offerUndo(t("library.move.done", { count: move.documentCount, path }), move);
		},
		onSuccess: onMoved,
	});
}

export function useDeleteDocuments(
	ids: string[],
	onDeleted?: () => void,
): UseMutationResult<UndoHandle, Error, void> {
	const { documents } = useServices().library;
	const offerUndo = useOfferUndo();
	return useMutation({
		mutationFn: () => documents.deleteDocuments(ids),
		onSuccess: (deletion) => {
			offerUndo(t("library.delete.done", { count: ids.length }), deletion);
			onDeleted?.();
		},
	});
}
