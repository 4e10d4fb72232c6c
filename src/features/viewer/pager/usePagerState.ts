import { Easing, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import type { Size } from "@/utils/size";
import {
	clampViewport,
	getPageViewport,
	INITIAL_VIEWPORT,
	type PageLayout,
	type PagerValues,
	type Viewport,
} from "./viewport";

const ANIMATION = { duration: 220, easing: Easing.out(Easing.cubic) };

interface PagerOptions {
	frame: Size;
	pages: PageLayout[];
	initialPageIndex: number;
	onPageChange(pageIndex: number): void;
}

/** The animated state of a pager. Its functions are worklets. */
export interface PagerState {
	values: PagerValues;
	getViewport(pageIndex: number): Viewport;
	/** Pans and zooms the current page, within its limits. */
	setViewport(viewport: Viewport, isAnimated?: boolean): void;
	selectPage(pageIndex: number, isAnimated: boolean): void;
	/** Shows the page unzoomed, centered on `heightFraction` as far as its height allows. */
	showPage(pageIndex: number, heightFraction: number): void;
}

export function usePagerState({
	frame,
	pages,
	initialPageIndex,
	onPageChange,
}: PagerOptions): PagerState {
	const pageIndex = useSharedValue(initialPageIndex);
	const position = useSharedValue(initialPageIndex);
	const scale = useSharedValue(INITIAL_VIEWPORT.scale);
	const x = useSharedValue(INITIAL_VIEWPORT.x);
	const y = useSharedValue(INITIAL_VIEWPORT.y);
	const previousPage = useSharedValue({ index: -1, viewport: INITIAL_VIEWPORT });
	const values = { pageIndex, position, viewport: { scale, x, y }, previousPage };

	const getViewport = (index: number): Viewport => {
		"worklet";
		return getPageViewport(values, index, pages[index], frame);
	};

	const setViewport = (viewport: Viewport, isAnimated?: boolean): void => {
		"worklet";
		const target = clampViewport(viewport, pages[pageIndex.get()], frame);
		scale.set(isAnimated ? withTiming(target.scale, ANIMATION) : target.scale);
		x.set(isAnimated ? withTiming(target.x, ANIMATION) : target.x);
		y.set(isAnimated ? withTiming(target.y, ANIMATION) : target.y);
	};

	// The index changes before the slide, so that a swipe during the slide counts from the new page.
	const selectPage = (index: number, isAnimated: boolean): void => {
		"worklet";
		const previousIndex = pageIndex.get();
		const nextIndex = Math.min(pages.length - 1, Math.max(0, index));
		position.set(isAnimated ? withTiming(nextIndex, ANIMATION) : nextIndex);
		if (nextIndex === previousIndex) return;
		const nextViewport = getViewport(nextIndex);
		previousPage.set({ index: previousIndex, viewport: getViewport(previousIndex) });
		pageIndex.set(nextIndex);
		setViewport(nextViewport);
		scheduleOnRN(onPageChange, nextIndex);
	};

	const showPage = (index: number, heightFraction: number): void => {
		"worklet";
		selectPage(index, false);
		const top = frame.height / 2 - pages[pageIndex.get()].height * heightFraction;
		setViewport({ ...INITIAL_VIEWPORT, y: top });
	};

	return { values, getViewport, setViewport, selectPage, showPage };
}
