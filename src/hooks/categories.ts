import {
	type UseMutationResult,
	type UseQueryResult,
	useMutation,
	useQuery,
} from "@tanstack/react-query";
import type { PredefinedKey } from "@/services/library/predefinedCategories";
import type { Category, CategorySummary } from "@/services/library/types";
import { LIBRARY_QUERY_KEY } from "./invalidation";
import { useServices } from "./useServices";

type CategoryFields = Pick<Category, "name" | "icon">;

export function useCategories(): UseQueryResult<CategorySummary[]> {
	const { categories } = useServices().library;
	return useQuery({
		queryKey: [LIBRARY_QUERY_KEY, "categories"],
		queryFn: () => categories.listCategories(),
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

/** Shows no error toast: the caller shows the error beside the name. */
export function useCreateCategory(): UseMutationResult<Category, Error, CategoryFields> {
	const { categories } = useServices().library;
	return useMutation({
		mutationFn: (fields) => categories.createCategory(fields),
		onError: undefined,
	});
}

/** Shows no error toast: the caller shows the error beside the name. */
export function useUpdateCategory(id: string): UseMutationResult<void, Error, CategoryFields> {
	const { categories } = useServices().library;
	return useMutation({
		mutationFn: (fields) => categories.updateCategory(id, fields),
		onError: undefined,
	});
}

export function useRestorePredefinedCategory(): UseMutationResult<Category, Error, PredefinedKey> {
	const { categories } = useServices().library;
	return useMutation({ mutationFn: (key) => categories.restorePredefinedCategory(key) });
}

export function useReorderCategories(): UseMutationResult<void, Error, string[]> {
	const { categories } = useServices().library;
	return useMutation({ mutationFn: (orderedIds) => categories.reorderCategories(orderedIds) });
}
