import { type UseQueryResult, useQuery, useQueryClient } from "@tanstack/react-query";
import { getLaunchQueryOptions } from "@/hooks/useLaunch";
import { useServices } from "@/hooks/useServices";

/** The number of documents that a reset deletes. Fails when the library does not open. */
export function useResetDocumentCount(): UseQueryResult<number> {
	const services = useServices();
	const queryClient = useQueryClient();
	return useQuery({
		queryKey: ["resetDocumentCount"],
		async queryFn() {
			await queryClient.ensureQueryData(getLaunchQueryOptions(services));
			return (await services.library.queries.searchDocuments("", 1)).totalCount;
		},
		gcTime: 0,
	});
}

/** Returns a function that deletes all data and launches again. */
export function useResetApp(): () => void {
	const services = useServices();
	const queryClient = useQueryClient();
	return () => {
		services.reset.requestReset();
		queryClient.clear();
		void queryClient.prefetchQuery(getLaunchQueryOptions(services));
	};
}
