import {
	type UseMutationResult,
	type UseQueryResult,
	useMutation,
	useQuery,
	useQueryClient,
} from "@tanstack/react-query";
import { t } from "i18next";
import type { PredefinedKey } from "@/services/library/predefinedCategories";
import type { Category, CategorySummary, UndoHandle } from "@/services/library/types";
import { dependOnResources, LIBRARY_QUERY_KEY } from "./invalidation";
import { useOfferUndo } from "./undo";
import { useServices } from "./useServices";

const CATEGORIES_QUERY_KEY = [LIBRARY_QUERY_KEY, "categories"];

type CategoryFields = Pick<Category, "name" | "icon">;

export function useCategories(): UseQueryResult<CategorySummary[]> {
	const { categories } = useServices().library;
	return useQuery({
		queryKey: CATEGORIES_QUERY_KEY,
		queryFn: () => categories.listCategories(),
		meta: dependOnResources("categories", "folders", "documents"),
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

/** Shows the new order at once, and the stored one again after a failure. */
export function useReorderCategories(): UseMutationResult<void, Error, CategorySummary[]> {
	const { categories } = useServices().library;
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn: (orderedCategories) => {
			queryClient.setQueryData(CATEGORIES_QUERY_KEY, orderedCategories);
			return categories.reorderCategories(orderedCategories.map(({ id }) => id));
		},
		onSettled: (_result, error) =>
			error && queryClient.invalidateQueries({ queryKey: CATEGORIES_QUERY_KEY }),
	});
}

export function useDeleteCategory({
	id,
	name,
	documentCount: count,
}: CategorySummary): UseMutationResult<UndoHandle, Error, void> {
	const { categories } = useServices().library;
	const offerUndo = useOfferUndo();
	return useMutation({
		mutationFn: () => categories.deleteCategory(id),
		onSuccess: (deletion) => offerUndo(t("library.delete.doneNamed", { name, count }), deletion),
	});
}
