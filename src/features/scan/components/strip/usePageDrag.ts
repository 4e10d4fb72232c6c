import { useEffect } from "react";
import type Animated from "react-native-reanimated";
import {
	type AnimatedRef,
	clamp,
	type DerivedValue,
	type SharedValue,
	scrollTo,
	useAnimatedReaction,
	useDerivedValue,
	useFrameCallback,
	useSharedValue,
} from "react-native-reanimated";
import type { DraftPage } from "@/services/scan/types";
import { CELL_WIDTH, STRIP_PADDING } from "./stripLayout";

/** Scrolled points per millisecond, for each point by which the dragged cell passes an edge. */
const AUTO_SCROLL_RATE = 0.015;

export interface PageDrag {
	/** The page ids in the order that is on screen. */
	order: SharedValue<string[]>;
	draggedId: SharedValue<string | null>;
	/** The position of the dragged cell, relative to the visible part of the strip. */
	viewportX: SharedValue<number>;
	/** The position of the dragged cell, relative to the first cell. */
	contentX: DerivedValue<number>;
	scrollOffset: SharedValue<number>;
}

interface PageDragOptions {
	pages: DraftPage[];
	isDragging: boolean;
	scrollView: AnimatedRef<Animated.ScrollView>;
	scrollOffset: SharedValue<number>;
	viewportWidth: number;
}

/** Reorders the cells around the dragged one, and scrolls while it is at an edge of the strip. */
export function usePageDrag({
	pages,
	isDragging,
	scrollView,
	scrollOffset,
	viewportWidth,
}: PageDragOptions): PageDrag {
	const order = useSharedValue(pages.map((page) => page.id));
	const draggedId = useSharedValue<string | null>(null);
	const viewportX = useSharedValue(0);
	const maxContentX = (pages.length - 1) * CELL_WIDTH;
	const maxViewportX = viewportWidth - 2 * STRIP_PADDING - CELL_WIDTH;
	const contentX = useDerivedValue(() =>
		clamp(viewportX.get() + scrollOffset.get(), 0, maxContentX),
	);

	useAnimatedReaction(
		() => Math.round(contentX.get() / CELL_WIDTH),
		(targetIndex) => {
			const id = draggedId.get();
			if (id === null || order.get()[targetIndex] === id) return;
			const ids = order.get().filter((otherId) => otherId !== id);
			ids.splice(targetIndex, 0, id);
			order.set(ids);
		},
	);

	const { setActive: setAutoScrollActive } = useFrameCallback(({ timeSincePreviousFrame }) => {
		const overshoot = viewportX.get() - clamp(viewportX.get(), 0, maxViewportX);
		if (overshoot === 0 || draggedId.get() === null) return;
		const distance = overshoot * AUTO_SCROLL_RATE * (timeSincePreviousFrame ?? 0);
		scrollTo(scrollView, scrollOffset.get() + distance, 0, false);
	}, false);

	useEffect(() => setAutoScrollActive(isDragging), [setAutoScrollActive, isDragging]);
	useEffect(() => {
		if (!isDragging) order.set(pages.map((page) => page.id));
	}, [isDragging, order, pages]);

	return { order, draggedId, viewportX, contentX, scrollOffset };
}
