import { useQueries } from "@tanstack/react-query";
import type { Suggestion, TextSource } from "@/services/text/types";
import { useIsReadingEnabled } from "./texts";
import { useServices } from "./useServices";

export interface SuggestionState {
	isPending: boolean;
	/** Null while pending, and when the page is unreadable or gives no clear answer. */
	suggestion: Suggestion | null;
}

/** Removes the location and the date from `suggestion` where the user has chosen one. */
export function omitChosenFields(
	suggestion: Suggestion | null,
	choices: Partial<Omit<Suggestion, "name">>,
): Suggestion | null {
	if (!suggestion) return null;
	const { name } = suggestion;
	const location = choices.location ? null : suggestion.location;
	const documentDate = choices.documentDate ? null : suggestion.documentDate;
	return name || location || documentDate ? { name, location, documentDate } : null;
}

/** Reads the first page of each file, one at a time and in order. */
export function useSuggestions(files: (TextSource | null)[]): SuggestionState[] {
	const { text } = useServices();
	const isEnabled = useIsReadingEnabled();
	return useQueries({
		queries: files.map((file, index) => ({
			queryKey: ["suggestion", file?.path ?? index],
			queryFn: ({ signal }: { signal: AbortSignal }) => file && text.suggestDetails(file, signal),
			enabled: isEnabled && file !== null,
			gcTime: 0,
		})),
		combine: (queries) =>
			queries.map(({ isLoading, data }) => ({ isPending: isLoading, suggestion: data ?? null })),
	});
}
