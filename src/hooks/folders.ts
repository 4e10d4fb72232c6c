import { CommonActions, useNavigation } from "@react-navigation/native";
import {
	keepPreviousData,
	type UseMutationResult,
	type UseQueryResult,
	useMutation,
	useQuery,
} from "@tanstack/react-query";
import { t } from "i18next";
import { getParentId } from "@/services/library/locations";
import type {
	CategorySummary,
	DocumentLocation,
	DocumentSort,
	Folder,
	FolderSummary,
	UndoHandle,
} from "@/services/library/types";
import { useCategories } from "./categories";
import { dependOnResources, LIBRARY_QUERY_KEY } from "./invalidation";
import { useOfferUndo } from "./undo";
import { useServices } from "./useServices";

const MAX_RECENT_LOCATION_COUNT = 6;

interface LocationDescription {
	category?: CategorySummary;
	folder?: FolderSummary;
	/** For example "Financial / Housing". */
	path: string;
}

/** The folders of all categories, in natural name order unless `sort` is given. */
export function useFolders(sort?: DocumentSort): UseQueryResult<FolderSummary[]> {
	const { folders } = useServices().library;
	return useQuery({
		queryKey: [LIBRARY_QUERY_KEY, "folders", sort],
		queryFn: () => folders.listFolders(sort),
		meta: dependOnResources("folders", "documents"),
		placeholderData: keepPreviousData,
	});
}

export function useRecentLocations(): DocumentLocation[] {
	const { queries } = useServices().library;
	const { data = [] } = useQuery({
		queryKey: [LIBRARY_QUERY_KEY, "recentLocations"],
		queryFn: () => queries.listRecentLocations(MAX_RECENT_LOCATION_COUNT),
		meta: dependOnResources("documents"),
	});
	return data;
}

export function describeLocation(
	location: DocumentLocation | null,
	categories: CategorySummary[] = [],
	folders: FolderSummary[] = [],
): LocationDescription {
	const category = categories.find(({ id }) => id === location?.categoryId);
	const folder = folders.find(({ id }) => id === location?.folderId);
	return { category, folder, path: [category?.name, folder?.name].filter(Boolean).join(" / ") };
}

export function useDescribeLocation(): (location: DocumentLocation | null) => LocationDescription {
	const categories = useCategories().data;
	const folders = useFolders().data;
	return (location) => describeLocation(location, categories, folders);
}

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

/** While this is true, the result of `useDefaultDestination` lacks its category or its folder. */
export function useIsDestinationPending(): boolean {
	const categories = useCategories();
	const folders = useFolders();
	return categories.isPending || folders.isPending;
}

/**
 * Returns a function that replaces the stack with Home, the category and, if any, the folder. With
 * `resetsLists`, a list that is already open loses its selection and its scroll position.
 */
export function useShowLocation({
	resetsLists = false,
} = {}): (location: DocumentLocation) => void {
	const navigation = useNavigation();
	return ({ categoryId, folderId }) => {
		const locations: DocumentLocation[] = [{ categoryId, folderId: null }];
		if (folderId) locations.push({ categoryId, folderId });

		navigation.dispatch((state) => {
			// A route that is already open keeps its key, so that its screen is not mounted again.
			const locationRoutes = locations.map(
				(params) =>
					state.routes.find(
						(route) =>
							!resetsLists &&
							route.name === "Location" &&
							getParentId(route.params as DocumentLocation) === getParentId(params),
					) ?? { name: "Location", params },
			);
			const routes = [state.routes[0], ...locationRoutes].map((route) => ({
				...route,
				state: undefined,
			}));
			return CommonActions.reset({ index: routes.length - 1, routes });
		});
	};
}

/** Shows no error toast: the caller shows the error beside the name. */
export function useCreateFolder(categoryId: string): UseMutationResult<Folder, Error, string> {
	const { folders } = useServices().library;
	return useMutation({
		mutationFn: (name) => folders.createFolder(categoryId, name),
		onError: undefined,
	});
}

/** Shows no error toast: the caller shows the error beside the name. */
export function useRenameFolder(folder: Folder): UseMutationResult<void, Error, string> {
	const { folders } = useServices().library;
	return useMutation({
		mutationFn: (name) => folders.renameFolder(folder, name),
		onError: undefined,
	});
}

export function useDeleteFolder({
	id,
	name,
	documentCount: count,
}: FolderSummary): UseMutationResult<UndoHandle, Error, void> {
	const { folders } = useServices().library;
	const offerUndo = useOfferUndo();
	return useMutation({
		mutationFn: () => folders.deleteFolder(id),
		onSuccess: (deletion) => offerUndo(t("library.delete.doneNamed", { name, count }), deletion),
	});
}
