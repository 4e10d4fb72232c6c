import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import { useStore } from "zustand";
import { useServices } from "@/hooks/useServices";

/** The number of documents that a reset deletes. Fails when the library does not open. */
export function useResetDocumentCount(): UseQueryResult<number> {
	const services = useServices();
	return useQuery({
		queryKey: ["resetDocumentCount"],
		async queryFn() {
			await services.launcher.waitForLaunch();
			return (await services.library.queries.searchDocuments("", 1)).totalCount;
		},
		gcTime: 0,
	});
}

/** Returns a function that deletes all data and launches again. */
export function useResetApp(): () => void {
	const { launcher, reportError } = useServices();
	return () => launcher.resetApp().catch(reportError);
}

export function useHasRecoveryKey(): boolean {
	return useStore(useServices().backup.encryption.state, (state) => state.isEnabled);
}
