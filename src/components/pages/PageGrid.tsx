import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, type ReactNode, useDeferredValue, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import Animated from "react-native-reanimated";
import Sortable from "react-native-sortables";
import { IconButton } from "@/components/ui/IconButton";
import { useLayoutSize } from "@/hooks/ui/useLayoutSize";
import { createThemedStyles } from "@/theme/colorScheme";
import { RADIUS, SPACING } from "@/theme/tokens";
import type { Size } from "@/utils/size";
import { CELL_MARGIN, getGridLayout } from "./gridLayout";
import { PageCell } from "./PageCell";
import { useGridScroll } from "./useGridScroll";

const PADDING = { left: SPACING.lg, right: SPACING.lg - CELL_MARGIN };
const LONG_PRESS_MS = 250;
/** The cells of the first frame. Each sortable cell is costly to mount, so the rest follow it. */
const INITIAL_CELL_COUNT = 16;
/** Keeps the thumbnails small when the grid shares its screen with a form. */
const MIN_EMBEDDED_COLUMN_COUNT = 3;

interface PageGridProps<Page> {
	pages: Page[];
	/** Called only for pages near the visible rows. */
	renderPage(page: Page, size: Size): ReactNode;
	/** The page that is outlined and scrolled into view. */
	selectedId?: string;
	/** Limits a grid that is as high as its rows. Without it, the grid fills its parent. */
	maxHeight?: number;
	/** Marks the page, and follows the page number in its accessible name. */
	getWarning?(page: Page): string | undefined;
	onPressPage(page: Page, index: number): void;
	/** Called when a drag ends at another index. */
	onMovePage?(page: Page, targetIndex: number): void;
	onRemovePage?(page: Page, index: number): void;
	/** Shows a tile after the last page. */
	onAddPage?(): void;
}

/** A scrolling grid of numbered thumbnails, which a long press and a drag reorder. */
export function PageGrid<Page extends { id: string }>({
	pages,
	renderPage,
	selectedId,
	maxHeight,
	getWarning,
	onPressPage,
	onMovePage,
	onRemovePage,
	onAddPage,
}: PageGridProps<Page>): ReactElement {
	const { t } = useTranslation();
	const styles = useStyles();
	const windowSize = useWindowDimensions();
	const [measuredSize, updateSize] = useLayoutSize();
	const size = measuredSize.height > 0 ? measuredSize : windowSize;
	const bounds = {
		width: size.width - PADDING.left - PADDING.right,
		height: maxHeight ?? size.height,
	};
	const cellCount = pages.length + (onAddPage ? 1 : 0);
	const layout = getGridLayout(cellCount, bounds, maxHeight ? MIN_EMBEDDED_COLUMN_COUNT : 1);
	const { columnCount, cellSize, thumbnailSize } = layout;
	const selectedIndex = pages.findIndex(({ id }) => id === selectedId);
	const { scrollView, isNearViewport } = useGridScroll(layout, bounds.height, selectedIndex);
	// Lifting the finger after a drag must not press the dragged cell.
	const isDragging = useRef(false);
	const [draggedId, setDraggedId] = useState<string | null>(null);
	const mountedCount = useDeferredValue(Number.POSITIVE_INFINITY, INITIAL_CELL_COUNT);

	function renderCell({ item: page, index }: { item: Page; index: number }): ReactElement {
		if (!isNearViewport(index) && page.id !== draggedId) return <View style={cellSize} />;
		return (
			<PageCell
				number={index + 1}
				thumbnailSize={thumbnailSize}
				isSelected={page.id === selectedId}
				warning={getWarning?.(page)}
				onPress={() => !isDragging.current && onPressPage(page, index)}
				onRemove={onRemovePage && (() => !isDragging.current && onRemovePage(page, index))}
			>
				{renderPage(page, thumbnailSize)}
			</PageCell>
		);
	}

	const addTilePosition = {
		left: (pages.length % columnCount) * cellSize.width,
		top: Math.floor(pages.length / columnCount) * cellSize.height + CELL_MARGIN,
	};
	return (
		<Animated.ScrollView
			ref={scrollView}
			nestedScrollEnabled
			alwaysBounceVertical={false}
			keyboardShouldPersistTaps="handled"
			onLayout={updateSize}
			style={maxHeight ? { flexGrow: 0, maxHeight } : styles.fill}
			contentContainerStyle={[styles.content, !maxHeight && styles.centered]}
		>
			<View style={{ width: columnCount * cellSize.width, height: layout.height }}>
				<Sortable.Grid
					data={pages.slice(0, mountedCount)}
					columns={columnCount}
					renderItem={renderCell}
					scrollableRef={scrollView}
					sortEnabled={onMovePage !== undefined}
					dragActivationDelay={LONG_PRESS_MS}
					onDragStart={({ key }) => {
						isDragging.current = true;
						setDraggedId(key);
					}}
					onDragEnd={({ data, fromIndex, toIndex }) => {
						if (toIndex !== fromIndex) onMovePage?.(data[toIndex], toIndex);
					}}
					onActiveItemDropped={() => {
						isDragging.current = false;
					}}
				/>
				{onAddPage && (
					<IconButton
						label={t("scan.addPage")}
						Icon={Plus}
						tone="muted"
						onPress={onAddPage}
						style={[styles.addTile, thumbnailSize, addTilePosition]}
					/>
				)}
			</View>
		</Animated.ScrollView>
	);
}

const useStyles = createThemedStyles((colors) => ({
	fill: { flex: 1 },
	content: { paddingLeft: PADDING.left, paddingRight: PADDING.right },
	centered: { alignItems: "center" },
	addTile: {
		position: "absolute",
		borderWidth: 1,
		borderStyle: "dashed",
		borderColor: colors.outline,
		borderRadius: RADIUS.page,
	},
}));
