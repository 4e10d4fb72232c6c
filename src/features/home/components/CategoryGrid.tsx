import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import type Animated from "react-native-reanimated";
import type { AnimatedRef } from "react-native-reanimated";
import Sortable from "react-native-sortables";
import { getCategoryAppearance } from "@/components/library/categoryIcons";
import { IconBadge } from "@/components/ui/IconBadge";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useReorderCategories } from "@/hooks/categories";
import { useColumnCount } from "@/hooks/ui/useColumnCount";
import type { CategorySummary } from "@/services/library/types";
import { createThemedStyles } from "@/theme/colorScheme";
import { RADIUS, SPACING } from "@/theme/tokens";
import { MIN_DRAG_DISTANCE, useTileLongPress } from "../hooks/useTileLongPress";

const MIN_COLUMN_WIDTH = 136;
const TILE_GAP = 12;
const LONG_PRESS_MS = 300;

interface CategoryGridProps {
	categories: CategorySummary[];
	/** Scrolls when a tile is dragged to its edge. */
	scrollRef: AnimatedRef<Animated.ScrollView>;
	onPress(categoryId: string): void;
	onOpenMenu(categoryId: string): void;
	onCloseMenu(): void;
}

interface CategoryTileProps {
	category: CategorySummary;
	onPress(): void;
}

function CategoryTile({ category, onPress }: CategoryTileProps): ReactElement {
	const { t } = useTranslation();
	const styles = useStyles();
	const { name, icon, documentCount } = category;
	return (
		<Touchable
			aria-label={`${name}, ${t("common.documentCount", { count: documentCount })}`}
			onPress={onPress}
			style={styles.tile}
		>
			<View style={styles.tileTop}>
				<IconBadge {...getCategoryAppearance(icon)} size={36} />
				<Text
					variant="figure"
					tone="muted"
					numberOfLines={1}
					adjustsFontSizeToFit
					style={styles.count}
				>
					{t("library.home.count", { value: documentCount })}
				</Text>
			</View>
			<Text variant="strong" numberOfLines={2}>
				{name}
			</Text>
		</Touchable>
	);
}

export function CategoryGrid({
	categories,
	scrollRef,
	onPress,
	onOpenMenu,
	onCloseMenu,
}: CategoryGridProps): ReactElement {
	const styles = useStyles();
	const { fontScale } = useWindowDimensions();
	const [columnCount, updateColumnCount] = useColumnCount(
		MIN_COLUMN_WIDTH * Math.max(1, fontScale),
	);
	const { mutate: reorderCategories } = useReorderCategories();
	const { startLongPress, trackMovement, cancelMenu, endLongPress, isLongPressActive } =
		useTileLongPress(onOpenMenu, onCloseMenu);
	return (
		<View onLayout={updateColumnCount} style={styles.grid}>
			<Sortable.Grid
				data={categories}
				renderItem={({ item }) => (
					<CategoryTile category={item} onPress={() => !isLongPressActive() && onPress(item.id)} />
				)}
				columns={columnCount}
				columnGap={TILE_GAP}
				rowGap={TILE_GAP}
				scrollableRef={scrollRef}
				dragActivationDelay={LONG_PRESS_MS}
				dragActivationFailOffset={MIN_DRAG_DISTANCE}
				enableActiveItemSnap={false}
				activeItemScale={1.05}
				itemEntering={null}
				itemExiting={null}
				itemsLayoutTransitionMode="reorder"
				onDragStart={startLongPress}
				onDragMove={trackMovement}
				onOrderChange={cancelMenu}
				onDragEnd={({ data, fromIndex, toIndex }) =>
					toIndex !== fromIndex && reorderCategories(data)
				}
				onActiveItemDropped={endLongPress}
			/>
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	grid: { paddingHorizontal: SPACING.lg },
	tile: {
		gap: SPACING.xs,
		paddingHorizontal: SPACING.md,
		paddingVertical: 10,
		borderRadius: RADIUS.control,
		backgroundColor: colors.card,
	},
	tileTop: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
	count: { flexShrink: 1 },
}));
