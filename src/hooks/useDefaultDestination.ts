import type { DocumentLocation } from "@/services/library/types";
import { useCategories } from "./documents";
import { useDescribeLocation } from "./useDescribeLocation";

/**
 * The destination that a Save form starts with: what still exists of `origin`, else the predefined
 * "other" category. Null when the user has to choose or create a category.
 */
export function useDefaultDestination(origin: DocumentLocation | null): DocumentLocation | null {
	const { category, folder } = useDescribeLocation()(origin);
	const fallback = useCategories().data?.find(({ predefinedKey }) => predefinedKey === "other");
	const categoryId = (category ?? fallback)?.id;
	return categoryId ? { categoryId, folderId: folder?.id ?? null } : null;
}
