import { usePreference } from "@/hooks/preferences";
import type { DraftPage, PageSide } from "@/services/scan/types";

/** Returns the side that the next photo becomes, or null outside the card mode. */
export function useNextCardSide(pages: DraftPage[]): PageSide | null {
	const [mode] = usePreference("scanMode");
	if (mode !== "card") return null;
	return pages.at(-1)?.isAwaitingBack ? "back" : "front";
}
