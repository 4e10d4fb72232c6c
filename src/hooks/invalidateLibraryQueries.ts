import type { QueryClient } from "@tanstack/react-query";
import { LIBRARY_QUERY_KEY } from "./documents";

export function invalidateLibraryQueries(queryClient: QueryClient): void {
	// An inactive query would show its stale rows for a frame when its screen reopens.
	queryClient.removeQueries({ queryKey: [LIBRARY_QUERY_KEY], type: "inactive" });
	// Reads run one at a time, and the newest queries belong to the screens on top.
	const queries = queryClient.getQueryCache().findAll({ queryKey: [LIBRARY_QUERY_KEY] });
	for (const { queryKey } of queries.reverse()) {
		void queryClient.invalidateQueries({ queryKey, exact: true });
	}
}
