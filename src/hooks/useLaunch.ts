import {
	type QueryClient,
	type UseQueryOptions,
	type UseQueryResult,
	useQuery,
} from "@tanstack/react-query";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import type { Services } from "@/services/createServices";
import { cleanUpAfterLaunch, openLibraryAtLaunch } from "@/services/launch";
import { LIBRARY_QUERY_KEY } from "./documents";
import { useServices } from "./useServices";

// Leaves the database queue and the JavaScript thread to the first screen.
const CLEANUP_DELAY_MS = 1000;

export function getLaunchQueryOptions(services: Services): UseQueryOptions<boolean> {
	return {
		queryKey: ["launch"],
		queryFn: () => openLibraryAtLaunch(services).then(() => true),
		gcTime: Number.POSITIVE_INFINITY,
	};
}

export function invalidateLibraryQueries(queryClient: QueryClient): void {
	// An inactive query would show its stale rows for a frame when its screen reopens.
	queryClient.removeQueries({ queryKey: [LIBRARY_QUERY_KEY], type: "inactive" });
	// Reads run one at a time, and the newest queries belong to the screens on top.
	const queries = queryClient.getQueryCache().findAll({ queryKey: [LIBRARY_QUERY_KEY] });
	for (const { queryKey } of queries.reverse()) {
		void queryClient.invalidateQueries({ queryKey, exact: true });
	}
}

/** Opens the library. Resetting the query launches again. */
export function useLaunch(): UseQueryResult<boolean> {
	const services = useServices();
	const { library, monitoring } = services;
	const { resolvedLanguage } = useTranslation().i18n;
	const launch = useQuery(getLaunchQueryOptions(services));
	const isOpen = launch.isSuccess;

	useEffect(() => {
		if (!isOpen) return;
		const timer = setTimeout(() => cleanUpAfterLaunch(services), CLEANUP_DELAY_MS);
		return () => clearTimeout(timer);
	}, [isOpen, services]);

	useEffect(() => {
		if (!isOpen || !resolvedLanguage) return;
		library.categories.translatePredefinedNames().catch((error) => monitoring.reportError(error));
	}, [isOpen, resolvedLanguage, library, monitoring]);

	return launch;
}
