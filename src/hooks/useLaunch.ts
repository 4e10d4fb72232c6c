import {
	type UseQueryOptions,
	type UseQueryResult,
	useQuery,
	useQueryClient,
} from "@tanstack/react-query";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import type { Services } from "@/services/createServices";
import { cleanUpAfterLaunch, openLibraryAtLaunch } from "@/services/launch";
import { LIBRARY_QUERY_KEY } from "./useLibraryQueries";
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

/** Opens the library and keeps the query cache current. Resetting the query launches again. */
export function useLaunch(): UseQueryResult<boolean> {
	const services = useServices();
	const { library, monitoring } = services;
	const queryClient = useQueryClient();
	const { resolvedLanguage } = useTranslation().i18n;
	const launch = useQuery(getLaunchQueryOptions(services));
	const isOpen = launch.isSuccess;

	useEffect(
		() =>
			library.subscribe(() => {
				// An inactive query would show its stale rows for a frame when its screen reopens.
				queryClient.removeQueries({ queryKey: [LIBRARY_QUERY_KEY], type: "inactive" });
				void queryClient.invalidateQueries({ queryKey: [LIBRARY_QUERY_KEY] });
				library.checksums.scheduleBackfill();
			}),
		[library, queryClient],
	);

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
