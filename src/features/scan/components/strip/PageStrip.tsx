import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import Animated, {
	useAnimatedReaction,
	useAnimatedRef,
	useScrollOffset,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { IconButton } from "@/components/ui/IconButton";
import { useLayoutSize } from "@/hooks/ui/useLayoutSize";
import { useServices } from "@/hooks/useServices";
import type { Draft, DraftPage } from "@/services/scan/types";
import { createThemedStyles } from "@/theme/colorScheme";
import { RADIUS } from "@/theme/tokens";
import { PageCell } from "./PageCell";
import { CELL_MARGIN, CELL_WIDTH, STRIP_PADDING, THUMBNAIL_SIZE } from "./stripLayout";
import { usePageDrag } from "./usePageDrag";

/** The number of cells that are mounted beyond each edge of the visible part. */
const OVERSCAN_COUNT = 4;
const CAPTION_HEIGHT = 26;

interface PageStripProps {
	draft: Draft;
	selectedIndex?: number;
	onPressPage(page: DraftPage): void;
	onRemovePage(page: DraftPage): void;
	/** Shows a tile after the last page. */
	onAddPage?(): void;
}

/** A virtualized row of thumbnails, which a long press and a drag reorder. */
export function PageStrip({
	draft: { id: draftId, pages },
	selectedIndex,
	onPressPage,
	onRemovePage,
	onAddPage,
}: PageStripProps): ReactElement {
	const { t } = useTranslation();
	const styles = useStyles();
	const { editor } = useServices().scan;
	const scrollView = useAnimatedRef<Animated.ScrollView>();
	const scrollOffset = useScrollOffset(scrollView);
	const [{ width: viewportWidth }, updateSize] = useLayoutSize();
	const [firstVisibleIndex, setFirstVisibleIndex] = useState(0);
	const [draggedPageId, setDraggedPageId] = useState<string | null>(null);
	const isDragging = draggedPageId !== null;
	const drag = usePageDrag({ pages, isDragging, scrollView, scrollOffset, viewportWidth });

	useAnimatedReaction(
		() => Math.floor(scrollOffset.get() / CELL_WIDTH),
		(index, previousIndex) => {
			if (index !== previousIndex) scheduleOnRN(setFirstVisibleIndex, index);
		},
	);

	useEffect(() => {
		if (selectedIndex === undefined || viewportWidth === 0) return;
		const x =
			STRIP_PADDING + selectedIndex * CELL_WIDTH - (viewportWidth - THUMBNAIL_SIZE.width) / 2;
		scrollView.current?.scrollTo({ x });
	}, [scrollView, selectedIndex, viewportWidth]);

	function isMounted(page: DraftPage, index: number): boolean {
		const lastVisibleIndex = firstVisibleIndex + viewportWidth / CELL_WIDTH;
		const isNearViewport =
			index >= firstVisibleIndex - OVERSCAN_COUNT && index <= lastVisibleIndex + OVERSCAN_COUNT;
		return isNearViewport || page.id === draggedPageId;
	}

	function endDrag(page: DraftPage, targetIndex: number): void {
		if (pages[targetIndex]?.id !== page.id) editor.movePage(draftId, page.id, targetIndex);
		setDraggedPageId(null);
	}

	return (
		<Animated.ScrollView
			ref={scrollView}
			horizontal
			indicatorStyle="white"
			keyboardShouldPersistTaps="handled"
			onLayout={updateSize}
			style={styles.strip}
			contentContainerStyle={[
				styles.content,
				{ paddingLeft: STRIP_PADDING + pages.length * CELL_WIDTH },
			]}
		>
			{pages.map(
				(page, index) =>
					isMounted(page, index) && (
						<PageCell
							key={page.id}
							page={page}
							index={index}
							drag={drag}
							isSelected={index === selectedIndex}
							onPress={() => onPressPage(page)}
							onRemove={() => onRemovePage(page)}
							onDragStart={() => setDraggedPageId(page.id)}
							onDragEnd={(targetIndex) => endDrag(page, targetIndex)}
						/>
					),
			)}
			{onAddPage && (
				<IconButton
					label={t("scan.addPage")}
					Icon={Plus}
					tone="muted"
					onPress={onAddPage}
					style={styles.addTile}
				/>
			)}
		</Animated.ScrollView>
	);
}

const useStyles = createThemedStyles((colors) => ({
	strip: { flexGrow: 0 },
	content: {
		height: CELL_MARGIN + THUMBNAIL_SIZE.height + CAPTION_HEIGHT,
		paddingRight: STRIP_PADDING,
	},
	addTile: {
		...THUMBNAIL_SIZE,
		marginTop: CELL_MARGIN,
		borderWidth: 1,
		borderStyle: "dashed",
		borderColor: colors.outline,
		borderRadius: RADIUS.page,
	},
}));
