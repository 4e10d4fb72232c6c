import { CommonActions, useNavigation } from "@react-navigation/native";
import { getParentId } from "@/services/library/locations";
import type { DocumentLocation } from "@/services/library/types";

/** Returns a function that replaces the stack with Home, the category and, if any, the folder. */
export function useShowLocation(): (location: DocumentLocation) => void {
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
