import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { getCategoryAppearance } from "@/components/library/categoryIcons";
import { IconBadge } from "@/components/ui/IconBadge";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useLayoutSize } from "@/hooks/ui/useLayoutSize";
import type { CategorySummary } from "@/services/library/types";
import { createThemedStyles } from "@/theme/colorScheme";
import { RADIUS, SPACING } from "@/theme/tokens";

const MIN_COLUMN_WIDTH = 140;
const TILE_MARGIN = 6;

interface CategoryGridProps {
	categories: CategorySummary[];
	onPress(category: CategorySummary): void;
	onLongPress(category: CategorySummary): void;
}

export function CategoryGrid({
	categories,
	onPress,
	onLongPress,
}: CategoryGridProps): ReactElement {
	const { t } = useTranslation();
	const styles = useStyles();
	const { fontScale } = useWindowDimensions();
	const [{ width }, updateSize] = useLayoutSize();
	const minColumnWidth = MIN_COLUMN_WIDTH * Math.max(1, fontScale);
	// Before the first layout, the grid has the two columns of most phones.
	const columnCount = width === 0 ? 2 : Math.max(1, Math.floor(width / minColumnWidth));

	return (
		<View onLayout={updateSize} style={styles.grid}>
			{categories.map((category) => (
				<View key={category.id} style={{ width: `${Math.floor(1000 / columnCount) / 10}%` }}>
					<Touchable
						aria-label={`${category.name}, ${t("common.documentCount", { count: category.documentCount })}`}
						onPress={() => onPress(category)}
						onLongPress={() => onLongPress(category)}
						style={styles.tile}
					>
						<View style={styles.tileTop}>
							<IconBadge {...getCategoryAppearance(category.icon)} />
							<Text variant="figure" tone="muted">
								{category.documentCount}
							</Text>
						</View>
						<Text variant="strong" numberOfLines={2}>
							{category.name}
						</Text>
					</Touchable>
				</View>
			))}
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	grid: { flexDirection: "row", flexWrap: "wrap", margin: -TILE_MARGIN },
	tile: {
		flexGrow: 1,
		gap: SPACING.sm,
		margin: TILE_MARGIN,
		paddingHorizontal: SPACING.md,
		paddingVertical: 12,
		borderRadius: RADIUS.control,
		backgroundColor: colors.card,
	},
	tileTop: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
}));
