import { useEffect, useState } from "react";
import type Animated from "react-native-reanimated";
import {
	type AnimatedRef,
	useAnimatedReaction,
	useAnimatedRef,
	useScrollOffset,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import type { GridLayout } from "./gridLayout";

/** The number of rows beyond each edge of the viewport that count as near it. */
const OVERSCAN_ROW_COUNT = 3;

interface GridScroll {
	scrollView: AnimatedRef<Animated.ScrollView>;
	isNearViewport(index: number): boolean;
}

/** Tracks the visible rows, and scrolls the cell at `selectedIndex` into view unless that is -1. */
export function useGridScroll(
	{ columnCount, cellSize: { height: rowHeight } }: GridLayout,
	viewportHeight: number,
	selectedIndex: number,
): GridScroll {
	const scrollView = useAnimatedRef<Animated.ScrollView>();
	const scrollOffset = useScrollOffset(scrollView);
	const [firstVisibleRow, setFirstVisibleRow] = useState(0);

	useAnimatedReaction(
		() => Math.floor(scrollOffset.get() / rowHeight),
		(row, previousRow) => {
			if (row !== previousRow) scheduleOnRN(setFirstVisibleRow, row);
		},
	);

	useEffect(() => {
		if (selectedIndex < 0) return;
		const maxOffset = Math.floor(selectedIndex / columnCount) * rowHeight;
		const minOffset = maxOffset + rowHeight - viewportHeight;
		const y = Math.min(Math.max(scrollOffset.get(), minOffset), maxOffset);
		scrollView.current?.scrollTo({ y });
	}, [scrollView, scrollOffset, selectedIndex, columnCount, rowHeight, viewportHeight]);

	function isNearViewport(index: number): boolean {
		const row = Math.floor(index / columnCount);
		const lastVisibleRow = firstVisibleRow + viewportHeight / rowHeight;
		return (
			row >= firstVisibleRow - OVERSCAN_ROW_COUNT && row <= lastVisibleRow + OVERSCAN_ROW_COUNT
		);
	}

	return { scrollView, isNearViewport };
}
