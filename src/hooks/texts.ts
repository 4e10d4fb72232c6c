import { type UseMutationResult, useMutation, useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useStore } from "zustand";
import type { ReadingProgress } from "@/services/text/ReadingQueue";
import { LIBRARY_QUERY_KEY } from "./invalidation";
import { useServices } from "./useServices";

export function useIsReadingEnabled(): boolean {
	return useStore(useServices().text.settings, (state) => state.isEnabled);
}

export function useSetReadingEnabled(): UseMutationResult<void, Error, boolean> {
	const { text } = useServices();
	return useMutation({ mutationFn: (isEnabled) => text.setEnabled(isEnabled) });
}

/** Text arrives without a change to the library, so a query that reads it needs this too. */
export function useRefetchOnTextChange({ refetch }: { refetch(): Promise<unknown> }): void {
	const { texts } = useServices().library;
	useEffect(() => texts.subscribe(() => void refetch()), [texts, refetch]);
}

export function useReadingProgress(): ReadingProgress | undefined {
	const { queue } = useServices().text;
	const query = useQuery({
		queryKey: [LIBRARY_QUERY_KEY, "readingProgress"],
		queryFn: () => queue.getProgress("all"),
		gcTime: 0,
	});
	useRefetchOnTextChange(query);
	return query.data;
}
