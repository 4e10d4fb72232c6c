import { type ReactElement, type ReactNode, useEffect, useMemo, useRef } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useLayoutSize } from "@/hooks/ui/useLayoutSize";
import { createThemedStyles } from "@/theme/colorScheme";
import { RADIUS, SPACING, TOUCH_SIZE } from "@/theme/tokens";
import type { Size } from "@/utils/size";

const PREVIEW_SIZE = { width: 38, height: 52 };

export interface PageStripProps {
	pageCount: number;
	currentIndex: number;
	/** The page's number shows where this draws nothing. */
	renderPreview(pageIndex: number, size: Size): ReactNode;
	onSelect(pageIndex: number): void;
}

/** A row of small pages. Only those near the visible ones are mounted. */
export function PageStrip({
	pageCount,
	currentIndex,
	renderPreview,
	onSelect,
}: PageStripProps): ReactElement {
	const { t } = useTranslation();
	const styles = useStyles();
	const listRef = useRef<FlatList<number>>(null);
	const [{ width: listWidth }, updateSize] = useLayoutSize();
	const pageIndexes = useMemo(
		() => Array.from({ length: pageCount }, (_, index) => index),
		[pageCount],
	);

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
				<Touchable
					aria-label={t("viewer.goToPage", { pageNumber: pageIndex + 1 })}
					accessibilityState={{ selected: pageIndex === currentIndex }}
					onPress={() => onSelect(pageIndex)}
					style={[styles.button, pageIndex === currentIndex && styles.current]}
				>
					<View aria-hidden style={[styles.centered, styles.tile]}>
						<Text variant="caption" tone="muted" maxFontSizeMultiplier={1}>
							{pageIndex + 1}
						</Text>
						<View style={[StyleSheet.absoluteFill, styles.centered]}>
							{renderPreview(pageIndex, PREVIEW_SIZE)}
						</View>
					</View>
				</Touchable>
			)}
		/>
	);
}

const useStyles = createThemedStyles((colors) => ({
	list: { flexGrow: 0, flexShrink: 0 },
	content: { flexGrow: 1, justifyContent: "center", paddingHorizontal: SPACING.md },
	centered: { alignItems: "center", justifyContent: "center" },
	button: {
		width: TOUCH_SIZE,
		height: PREVIEW_SIZE.height + TOUCH_SIZE - PREVIEW_SIZE.width,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADIUS.page + SPACING.xs,
	},
	current: { borderWidth: 2, borderColor: colors.link },
	tile: {
		...PREVIEW_SIZE,
		overflow: "hidden",
		borderRadius: RADIUS.page,
		borderWidth: StyleSheet.hairlineWidth,
		borderColor: colors.paperEdge,
		backgroundColor: colors.panel,
	},
}));
