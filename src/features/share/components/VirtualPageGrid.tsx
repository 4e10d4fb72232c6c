import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { CELL_MARGIN } from "@/components/pages/gridLayout";
import { useLayoutSize } from "@/hooks/ui/useLayoutSize";
import { SPACING } from "@/theme/tokens";
import type { Size } from "@/utils/size";

const MIN_CELL_WIDTH = 92;
const THUMBNAIL_ELONGATION = Math.SQRT2;

interface VirtualPageGridProps<Page> {
	pages: Page[];
	/** A cell is `CELL_MARGIN` wider than its thumbnail. */
	renderCell(page: Page, index: number, thumbnailSize: Size): ReactElement;
	/** The page that is kept in view. */
	focusedIndex?: number;
}

/** Mounts only the visible rows, so it takes thousands of pages. */
export function VirtualPageGrid<Page extends { id: string }>({
	pages,
	renderCell,
	focusedIndex,
}: VirtualPageGridProps<Page>): ReactElement {
	const listRef = useRef<FlashListRef<Page>>(null);
	const [size, updateSize] = useLayoutSize();
	const columnCount = Math.floor(size.width / MIN_CELL_WIDTH);
	const width = Math.floor(size.width / columnCount) - CELL_MARGIN;
	const thumbnailSize = { width, height: Math.round(width * THUMBNAIL_ELONGATION) };

	useEffect(() => {
		const list = listRef.current;
		if (!list || focusedIndex === undefined) return;
		const { startIndex, endIndex } = list.computeVisibleIndices();
		if (focusedIndex >= startIndex && focusedIndex <= endIndex) return;
		void list.scrollToIndex({ index: focusedIndex, viewPosition: 0.5 });
	}, [focusedIndex]);

	return (
		<View onLayout={updateSize} style={styles.grid}>
			{columnCount > 0 && (
				<FlashList
					ref={listRef}
					data={pages}
					numColumns={columnCount}
					initialScrollIndex={focusedIndex}
					keyExtractor={({ id }) => id}
					// Without the key, a recycled cell shows its previous page until the new one is drawn.
					renderItem={({ item, index }) => (
						<View key={item.id}>{renderCell(item, index, thumbnailSize)}</View>
					)}
					maintainVisibleContentPosition={{ disabled: true }}
				/>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	grid: { flex: 1, marginLeft: SPACING.lg, marginRight: SPACING.lg - CELL_MARGIN },
});
