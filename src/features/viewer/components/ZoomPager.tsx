import {
	type ReactElement,
	type Ref,
	useCallback,
	useImperativeHandle,
	useMemo,
	useRef,
	useState,
} from "react";
import { useTranslation } from "react-i18next";
import { type LayoutChangeEvent, StyleSheet, View } from "react-native";
import { Gallery, type GalleryRefType } from "react-native-zoom-toolkit";
import type { PagerHandle } from "@/device/media/types";
import { SPACING } from "@/theme/tokens";
import type { Size } from "@/utils/size";

// The current page and its two neighbours.
const MOUNTED_PAGE_COUNT = 3;
const MAX_ZOOM_SCALE = 4;

interface ZoomPagerProps {
	ref: Ref<PagerHandle>;
	pageCount: number;
	/** Returns the page at a size that fits in `bounds`. */
	renderPage(pageIndex: number, bounds: Size): ReactElement;
	/** Must be referentially stable: the gallery keeps the callback of its first render. */
	onPageChange(pageIndex: number): void;
}

/** Fills its parent with pages that the user swipes through, and zooms by pinch or double tap. */
export function ZoomPager({
	ref,
	pageCount,
	renderPage,
	onPageChange,
}: ZoomPagerProps): ReactElement {
	const { t } = useTranslation();
	const galleryRef = useRef<GalleryRefType>(null);
	const [bounds, setBounds] = useState<Size>();
	const [currentIndex, setCurrentIndex] = useState(0);
	const pageIndexes = useMemo(
		() => Array.from({ length: pageCount }, (_, index) => index),
		[pageCount],
	);
	useImperativeHandle(ref, () => ({
		showPage: (pageIndex) => galleryRef.current?.setIndex(pageIndex),
	}));

	const changePage = useCallback(
		(pageIndex: number) => {
			setCurrentIndex(pageIndex);
			onPageChange(pageIndex);
		},
		[onPageChange],
	);

	function measureBounds({ nativeEvent: { layout } }: LayoutChangeEvent): void {
		// A screen that is covered by another one can be laid out with no size.
		if (layout.width > 0)
			setBounds({ width: layout.width - 2 * SPACING.lg, height: layout.height });
	}

	return (
		<View onLayout={measureBounds} style={styles.pager}>
			{bounds && (
				<Gallery
					ref={galleryRef}
					data={pageIndexes}
					windowSize={MOUNTED_PAGE_COUNT}
					maxScale={MAX_ZOOM_SCALE}
					tapOnEdgeToItem={false}
					onIndexChange={changePage}
					renderItem={(pageIndex) => (
						<View
							accessible
							role="img"
							aria-label={t("viewer.page", { pageNumber: pageIndex + 1 })}
							aria-hidden={pageIndex !== currentIndex}
						>
							{renderPage(pageIndex, bounds)}
						</View>
					)}
				/>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	pager: { flex: 1 },
});
