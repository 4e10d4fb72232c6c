import { omitChosenFields, type SuggestionState, useSuggestions } from "@/hooks/suggestions";
import { useIsReadingEnabled } from "@/hooks/texts";
import { getCurrentImage } from "@/services/scan/draftPages";
import type { Draft, DraftPage } from "@/services/scan/types";

/**
 * Returns what each of `firstPages` suggests for its document, less the place and the date that
 * the user has chosen for the draft. A page that is still being rendered is pending.
 */
export function useDraftSuggestions(
	draft: Draft,
	firstPages: (DraftPage | undefined)[],
): SuggestionState[] {
	const isReadingEnabled = useIsReadingEnabled();
	const images = firstPages.map((page) => page && getCurrentImage(page, "full"));
	const states = useSuggestions(
		images.map((image) => (image ? { path: image.path, mimeType: "image/jpeg" } : null)),
	);
	return states.map(({ isPending, suggestion }, index) => ({
		isPending: images[index]
			? isPending
			: isReadingEnabled && firstPages[index]?.hasFailed === false,
		suggestion: omitChosenFields(suggestion, draft),
	}));
}
