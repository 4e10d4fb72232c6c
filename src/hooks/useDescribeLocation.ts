import { useMemo } from "react";
import type { CategorySummary, DocumentLocation, FolderSummary } from "@/services/library/types";
import { useCategories, useFolders } from "./documents";

interface LocationDescription {
	category?: CategorySummary;
	folder?: FolderSummary;
	/** For example "Financial / Housing". */
	path: string;
}

export function useDescribeLocation(): (location: DocumentLocation | null) => LocationDescription {
	const categories = useCategories().data;
	const folders = useFolders().data;
	return useMemo(() => {
		const categoriesById = new Map(categories?.map((category) => [category.id, category]));
		const foldersById = new Map(folders?.map((folder) => [folder.id, folder]));
		return (location) => {
			const category = location ? categoriesById.get(location.categoryId) : undefined;
			const folder = location?.folderId ? foldersById.get(location.folderId) : undefined;
			return { category, folder, path: [category?.name, folder?.name].filter(Boolean).join(" / ") };
		};
	}, [categories, folders]);
}
