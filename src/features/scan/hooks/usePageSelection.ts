import { useState } from "react";
import type { DraftPage } from "@/services/scan/types";

/**
 * Returns the selected page and its setter. A page that is added becomes selected, and a selected
 * page that is removed passes the selection to its successor.
 */
export function usePageSelection(
	pages: DraftPage[],
	initialPage?: DraftPage,
): [DraftPage | undefined, (pageId: string) => void] {
	const [selectedId, setSelectedId] = useState(initialPage?.id);
	const [previousPages, setPreviousPages] = useState(pages);
	const selectedPage = pages.find(({ id }) => id === selectedId);

	if (pages !== previousPages) {
		const previousIds = previousPages.map(({ id }) => id);
		const addedPage = pages.filter(({ id }) => !previousIds.includes(id)).at(-1);
		const previousIndex = previousPages.findIndex(({ id }) => id === selectedId);
		const successor = pages[Math.min(previousIndex, pages.length - 1)];
		setPreviousPages(pages);
		setSelectedId((addedPage ?? selectedPage ?? successor)?.id);
	}
	return [selectedPage, setSelectedId];
}
