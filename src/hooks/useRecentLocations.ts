import { useQuery } from "@tanstack/react-query";
import type { DocumentLocation } from "@/services/library/types";
import { LIBRARY_QUERY_KEY } from "./documents";
import { useServices } from "./useServices";

const MAX_LOCATION_COUNT = 6;

export function useRecentLocations(): DocumentLocation[] {
	const { queries } = useServices().library;
	const { data = [] } = useQuery({
		queryKey: [LIBRARY_QUERY_KEY, "recentLocations"],
		queryFn: () => queries.listRecentLocations(MAX_LOCATION_COUNT),
	});
	return data;
}
