import type { Query, QueryClient } from "@tanstack/react-query";
import type { LibraryChange, LibraryResource } from "@/services/library/changes";
import { getParentId } from "@/services/library/locations";
import type { DocumentLocation } from "@/services/library/types";

/** The first element of the key of each query that reads the library. */
export const LIBRARY_QUERY_KEY = "library";

/** The `meta` of a library query. Without one, every change invalidates the query. */
type QueryDependency = { isAffectedBy(change: LibraryChange): boolean };

declare module "@tanstack/react-query" {
	interface Register {
		queryMeta: QueryDependency;
	}
}

export function dependOnResources(...resources: LibraryResource[]): QueryDependency {
	return { isAffectedBy: (change) => resources.some((name) => change.resources.includes(name)) };
}

export function dependOnDocument(id: string): QueryDependency {
	return { isAffectedBy: ({ documentIds }) => documentIds === "all" || documentIds.includes(id) };
}

/** For a query of the documents that are directly in `location`. */
export function dependOnLocation(location: DocumentLocation): QueryDependency {
	const id = getParentId(location);
	return { isAffectedBy: ({ parentIds }) => parentIds === "all" || parentIds.includes(id) };
}

export function invalidateLibraryQueries(queryClient: QueryClient, change: LibraryChange): void {
	const filter = {
		queryKey: [LIBRARY_QUERY_KEY],
		predicate: ({ meta }: Query) => meta?.isAffectedBy(change) ?? true,
	};
	// An inactive query would show its stale rows for a frame when its screen reopens.
	queryClient.removeQueries({ ...filter, type: "inactive" });
	// Reads run one at a time, and the newest queries belong to the screens on top.
	for (const { queryKey } of queryClient.getQueryCache().findAll(filter).reverse()) {
		void queryClient.invalidateQueries({ queryKey, exact: true });
	}
}
