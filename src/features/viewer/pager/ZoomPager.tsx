import {
	type PropsWithChildren,
	type ReactElement,
	type ReactNode,
	useEffect,
	useEffectEvent,
	useState,
} from "react";
import { useTranslation } from "react-i18next";
import { type LayoutChangeEvent, StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { scheduleOnUI } from "react-native-worklets";
import type { PageRequest } from "@/device/media/types";
import { SPACING } from "@/theme/tokens";
import { getDisplaySize, getMaxScale } from "@/utils/pageZoom";
import type { Size } from "@/utils/size";
import { usePagerGesture } from "./usePagerGesture";
import { usePagerState } from "./usePagerState";
import { getPageViewport, type PagerValues } from "./viewport";

interface ZoomPagerProps {
	/** Only the aspect ratios matter. A size is zero when it is unknown. */
	pageSizes: Size[];
	pageRequest: PageRequest;
	renderPage(pageIndex: number, size: Size): ReactNode;
	onPageChange(pageIndex: number): void;
}

interface PageSlotProps extends PropsWithChildren {
	values: PagerValues;
	index: number;
	isCurrent: boolean;
	size: Size;
	frame: Size;
}

function PageSlot({
	values,
	index,
	isCurrent,
	size,
	frame,
	children,
}: PageSlotProps): ReactElement {
	const { t } = useTranslation();
	const { width, height } = size;
	const slotStyle = useAnimatedStyle(() => ({
		transform: [{ translateX: (index - values.position.get()) * frame.width }],
	}));
	const pageStyle = useAnimatedStyle(() => {
		const { scale, x, y } = getPageViewport(values, index, size, frame);
		// A view is scaled about its center.
		const translateX = x + (width * (scale - 1)) / 2;
		const translateY = y + (height * (scale - 1)) / 2;
		return { transform: [{ translateX }, { translateY }, { scale }] };
	});
	return (
		<Animated.View style={[StyleSheet.absoluteFill, styles.slot, slotStyle]}>
			<Animated.View
				accessible
				role="img"
				aria-label={t("viewer.page", { pageNumber: index + 1 })}
				aria-hidden={!isCurrent}
				style={[styles.page, { width, height }, pageStyle]}
			>
				{children}
			</Animated.View>
		</Animated.View>
	);
}

function MeasuredPager({
	frame,
	pageSizes,
	pageRequest,
	renderPage,
	onPageChange,
}: ZoomPagerProps & { frame: Size }): ReactElement {
	const initialPageIndex = pageRequest.pageIndex;
	const [currentIndex, setCurrentIndex] = useState(initialPageIndex);
	const pages = pageSizes.map((pageSize) => {
		const size = getDisplaySize(pageSize, frame, SPACING.lg);
		return { ...size, maxScale: getMaxScale(size, frame) };
	});

	function changePage(pageIndex: number): void {
		setCurrentIndex(pageIndex);
		onPageChange(pageIndex);
	}

	const state = usePagerState({ frame, pages, initialPageIndex, onPageChange: changePage });
	const gesture = usePagerGesture(state, pages, frame);
	const showPage = useEffectEvent(({ pageIndex, position }: PageRequest) =>
		scheduleOnUI(state.showPage, pageIndex, position ?? 0),
	);
	useEffect(() => showPage(pageRequest), [pageRequest]);

	const mountedIndexes = [currentIndex - 1, currentIndex, currentIndex + 1].filter(
		(index) => index in pages,
	);
	return (
		<GestureDetector gesture={gesture}>
			<View collapsable={false} style={styles.pager}>
				{mountedIndexes.map((index) => (
					<PageSlot
						key={index}
						values={state.values}
						index={index}
						isCurrent={index === currentIndex}
						size={pages[index]}
						frame={frame}
					>
						{renderPage(index, pages[index])}
					</PageSlot>
				))}
			</View>
		</GestureDetector>
	);
}

/** Fills its parent with pages that the user swipes through, scrolls and zooms. */
export function ZoomPager(props: ZoomPagerProps): ReactElement {
	const [frame, setFrame] = useState<Size>();

	function measureFrame({ nativeEvent: { layout } }: LayoutChangeEvent): void {
		// A screen that is covered by another one can be laid out with no size.
		if (layout.width > 0) setFrame({ width: layout.width, height: layout.height });
	}

	return (
		<View onLayout={measureFrame} style={styles.pager}>
			{frame && <MeasuredPager {...props} frame={frame} />}
		</View>
	);
}

const styles = StyleSheet.create({
	pager: { flex: 1, overflow: "hidden" },
	slot: { overflow: "hidden", pointerEvents: "none" },
	page: { position: "absolute" },
});
