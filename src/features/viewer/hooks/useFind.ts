import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useState } from "react";
import { useIsReadingEnabled, useRefetchOnTextChange } from "@/hooks/texts";
import { useServices } from "@/hooks/useServices";
import type { Document } from "@/services/library/types";
import type { FindMatch } from "@/services/text/search/SearchService";

export interface Find {
	isOpen: boolean;
	searchText: string;
	status: "switchedOff" | "reading" | "searching" | "done";
	matches: FindMatch[];
	currentIndex: number;
	open(): void;
	close(): void;
	setSearchText(searchText: string): void;
	/** Shows the next or the previous match, and wraps around at the ends. */
	stepMatch(offset: 1 | -1): void;
}

/** `showPage` receives the match's distance from the top of its page, from 0 to 1. */
export function useFind(
	{ id }: Document,
	initial: { text?: string; pageIndex: number },
	showPage: (pageIndex: number, y: number) => void,
): Find {
	const { search, text } = useServices();
	const isReadingEnabled = useIsReadingEnabled();
	const [searchText, setSearchText] = useState(initial.text ?? null);
	const [chosenIndex, setChosenIndex] = useState<number | null>(null);
	const isOpen = searchText !== null;

	const reading = useQuery({
		queryKey: ["documentReading", id],
		queryFn: ({ signal }) => text.readDocument(id, { signal }).then(() => null),
		enabled: isOpen,
		gcTime: 0,
	});
	const query = useQuery({
		queryKey: ["find", id, searchText],
		queryFn: ({ signal }) => (searchText ? search.findInDocument(id, searchText, signal) : []),
		placeholderData: keepPreviousData,
		gcTime: 0,
	});
	useRefetchOnTextChange(query);

	const matches = query.data ?? [];
	const firstIndex = matches.findIndex(({ pageIndex }) => pageIndex >= initial.pageIndex);
	const currentIndex = chosenIndex ?? Math.max(0, firstIndex);
	const currentMatch = query.isPlaceholderData ? undefined : matches.at(currentIndex);

	const showMatch = ({ pageIndex, boxes }: FindMatch): void => showPage(pageIndex, boxes[0].y);
	const handleMatchChange = useEffectEvent(showMatch);
	useEffect(() => {
		if (currentMatch) handleMatchChange(currentMatch);
	}, [currentMatch]);

	function getStatus(): Find["status"] {
		if (!isReadingEnabled) return "switchedOff";
		if (reading.isLoading) return "reading";
		return query.isFetching ? "searching" : "done";
	}

	return {
		isOpen,
		searchText: searchText ?? "",
		status: getStatus(),
		matches,
		currentIndex,
		open: () => setSearchText(""),
		close: () => setSearchText(null),
		setSearchText(newText) {
			setSearchText(newText);
			setChosenIndex(0);
		},
		stepMatch(offset) {
			if (matches.length === 0) return;
			const index = (currentIndex + offset + matches.length) % matches.length;
			// The user may have swiped away from the only match.
			if (index === currentIndex) showMatch(matches[index]);
			setChosenIndex(index);
		},
	};
}
