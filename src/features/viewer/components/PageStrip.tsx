import { type ReactElement, useEffect, useRef } from "react";
import { FlatList, StyleSheet } from "react-native";
import { useLayoutSize } from "@/hooks/ui/useLayoutSize";
import { SPACING, TOUCH_SIZE } from "@/theme/tokens";
import { PAGE_BUTTON_INSET, PageButton, type PageListProps } from "./PageButton";

const PREVIEW_SIZE = { width: TOUCH_SIZE - 2 * PAGE_BUTTON_INSET, height: 52 };

/** A row of small pages. Only those near the visible ones are mounted. */
export function PageStrip(pageListProps: PageListProps): ReactElement {
	const { pageCount, currentIndex } = pageListProps;
	const listRef = useRef<FlatList<number>>(null);
	const [{ width: listWidth }, updateSize] = useLayoutSize();
	const pageIndexes = Array.from({ length: pageCount }, (_, index) => index);

	useEffect(() => {
		// Before its layout, the list would center the page on its left edge.
		if (listWidth > 0) listRef.current?.scrollToIndex({ index: currentIndex, viewPosition: 0.5 });
	}, [currentIndex, listWidth]);

	return (
		<FlatList
			ref={listRef}
			horizontal
			data={pageIndexes}
			keyExtractor={String}
			getItemLayout={(_, index) => ({
				index,
				length: TOUCH_SIZE,
				offset: SPACING.md + index * TOUCH_SIZE,
			})}
			onLayout={updateSize}
			initialNumToRender={8}
			windowSize={2}
			showsHorizontalScrollIndicator={false}
			style={styles.list}
			contentContainerStyle={styles.content}
			renderItem={({ item: pageIndex }) => (
				<PageButton {...pageListProps} pageIndex={pageIndex} previewSize={PREVIEW_SIZE} />
			)}
		/>
	);
}

const styles = StyleSheet.create({
	list: { flexGrow: 0, flexShrink: 0, marginBottom: SPACING.sm },
	content: { flexGrow: 1, justifyContent: "center", paddingHorizontal: SPACING.md },
});
