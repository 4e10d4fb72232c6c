import { useNavigation, useNavigationState } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useDescribeLocation, useShowLocation } from "@/hooks/folders";
import type { DocumentLocation } from "@/services/library/types";
import { showToast } from "@/utils/toastStore";

const BROWSING_ROUTE_NAMES = ["Home", "Location", "Search", "Viewer"];

/** Returns a function that leaves the screen after a save to `destination`. */
export function useCloseImport(): (destination: DocumentLocation) => void {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const showLocation = useShowLocation();
	const describeLocation = useDescribeLocation();
	// Files can arrive during other work, such as a scan, which must stay open.
	const hasOtherWork = useNavigationState(
		({ routes }) => routes.filter(({ name }) => !BROWSING_ROUTE_NAMES.includes(name)).length > 1,
	);

	return (destination) => {
		if (hasOtherWork) {
			navigation.goBack();
			showToast(t("importing.savedTo", { path: describeLocation(destination).path }));
		} else {
			showLocation(destination);
			showToast(t("common.saved"));
		}
	};
}
