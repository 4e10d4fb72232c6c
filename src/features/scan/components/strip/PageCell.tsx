import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { DraftPage } from "@/services/scan/types";
import { createThemedStyles, useColors } from "@/theme/colorScheme";
import { RADIUS, SPACING, TOUCH_SIZE } from "@/theme/tokens";
import { PageThumbnail } from "../PageThumbnail";
import { CELL_MARGIN, CELL_WIDTH, STRIP_PADDING, THUMBNAIL_SIZE } from "./stripLayout";
import type { PageDrag } from "./usePageDrag";

const LONG_PRESS_MS = 250;
const ANIMATION = { duration: 150 };
const DRAGGED_SCALE = 1.08;

interface PageCellProps {
	page: DraftPage;
	index: number;
	drag: PageDrag;
	isSelected: boolean;
	onPress(): void;
	onRemove(): void;
	onDragStart(): void;
	onDragEnd(targetIndex: number): void;
}

export function PageCell({
	page,
	index,
	drag: { order, draggedId, viewportX, contentX, scrollOffset },
	isSelected,
	onPress,
	onRemove,
	onDragStart,
	onDragEnd,
}: PageCellProps): ReactElement {
	const { t } = useTranslation();
	const colors = useColors();
	const styles = useStyles();
	const { id } = page;
	const number = index + 1;
	const wasDragged = useSharedValue(false);

	const gesture = Gesture.Pan()
		.activateAfterLongPress(LONG_PRESS_MS)
		.onBegin(() => wasDragged.set(false))
		.onStart(() => {
			wasDragged.set(true);
			viewportX.set(index * CELL_WIDTH - scrollOffset.get());
			draggedId.set(id);
			scheduleOnRN(onDragStart);
		})
		.onChange(({ changeX }) => viewportX.set(viewportX.get() + changeX))
		.onEnd(() => {
			draggedId.set(null);
			scheduleOnRN(onDragEnd, order.get().indexOf(id));
		});

	const positionStyle = useAnimatedStyle(() => {
		const isDragged = draggedId.get() === id;
		// `order` lacks a new page until the effects of its first render have run.
		const position = order.get().includes(id) ? order.get().indexOf(id) : index;
		return {
			zIndex: isDragged ? 1 : 0,
			transform: [
				{ translateX: isDragged ? contentX.get() : withTiming(position * CELL_WIDTH, ANIMATION) },
				{ scale: withTiming(isDragged ? DRAGGED_SCALE : 1, ANIMATION) },
			],
		};
	});

	return (
		<GestureDetector gesture={gesture} touchAction="pan-x">
			<Animated.View style={[styles.cell, positionStyle]}>
				<Touchable
					aria-label={t(page.hasFailed ? "scan.pages.failedPage" : "scan.pageNumber", { number })}
					accessibilityState={{ selected: isSelected }}
					onPress={() => !wasDragged.get() && onPress()}
					style={styles.page}
				>
					<PageThumbnail page={page} {...THUMBNAIL_SIZE} />
					{isSelected && <View style={styles.selection} />}
					<Text
						variant="caption"
						tone={isSelected ? "text" : "muted"}
						isCentered
						maxFontSizeMultiplier={1.2}
					>
						{number}
					</Text>
				</Touchable>
				<Touchable
					aria-label={t("scan.pages.removePage", { number })}
					onPress={() => !wasDragged.get() && onRemove()}
					style={styles.removeTarget}
				>
					<View style={styles.removeBadge}>
						<X size={16} color={colors.text} />
					</View>
				</Touchable>
			</Animated.View>
		</GestureDetector>
	);
}

const useStyles = createThemedStyles((colors) => ({
	cell: { position: "absolute", top: 0, left: STRIP_PADDING, width: CELL_WIDTH },
	page: { width: THUMBNAIL_SIZE.width, gap: SPACING.xs, marginTop: CELL_MARGIN },
	selection: {
		...THUMBNAIL_SIZE,
		position: "absolute",
		borderWidth: 3,
		borderColor: colors.primary,
		borderRadius: RADIUS.page,
	},
	removeTarget: {
		position: "absolute",
		top: 0,
		right: 0,
		width: TOUCH_SIZE,
		height: TOUCH_SIZE,
		alignItems: "flex-end",
		padding: SPACING.sm,
	},
	removeBadge: { padding: 6, borderRadius: RADIUS.circle, backgroundColor: colors.control },
}));
