import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import X from "lucide-react-native/icons/x";
import type { PropsWithChildren, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { createThemedStyles, useColors } from "@/theme/colorScheme";
import { RADIUS, SPACING, TOUCH_SIZE } from "@/theme/tokens";
import type { Size } from "@/utils/size";
import { CELL_MARGIN } from "./gridLayout";

const BADGE_ICON_SIZE = 14;

interface PageCellProps extends PropsWithChildren {
	number: number;
	thumbnailSize: Size;
	isSelected: boolean;
	warning: string | undefined;
	onPress(): void;
	onRemove?(): void;
}

/** The thumbnail in `children`, with its number, its warning mark and its remove button. */
export function PageCell({
	number,
	thumbnailSize,
	isSelected,
	warning,
	onPress,
	onRemove,
	children,
}: PageCellProps): ReactElement {
	const { t } = useTranslation();
	const colors = useColors();
	const styles = useStyles();
	return (
		<View style={styles.cell}>
			<Touchable
				aria-label={[t("scan.pageNumber", { number }), warning].filter(Boolean).join(", ")}
				accessibilityState={{ selected: isSelected }}
				onPress={onPress}
				style={thumbnailSize}
			>
				{children}
				{isSelected && (
					<View testID="selection" style={[StyleSheet.absoluteFill, styles.selection]} />
				)}
				<View style={[styles.badge, styles.number, isSelected && styles.selectedNumber]}>
					<Text variant="caption" tone={isSelected ? "onFill" : "text"} maxFontSizeMultiplier={1.2}>
						{number}
					</Text>
				</View>
				{warning && (
					<View style={[styles.badge, styles.warning]}>
						<TriangleAlert size={BADGE_ICON_SIZE} color={colors.page} />
					</View>
				)}
			</Touchable>
			{onRemove && (
				<Touchable
					aria-label={t("scan.pages.removePage", { number })}
					onPress={onRemove}
					style={styles.removeTarget}
				>
					<View style={styles.badge}>
						<X size={BADGE_ICON_SIZE} color={colors.text} />
					</View>
				</Touchable>
			)}
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	cell: { paddingTop: CELL_MARGIN, paddingRight: CELL_MARGIN },
	selection: { borderWidth: 3, borderColor: colors.primary, borderRadius: RADIUS.page },
	badge: {
		minWidth: 24,
		minHeight: 24,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADIUS.circle,
		backgroundColor: colors.control,
	},
	number: { position: "absolute", bottom: SPACING.xs, left: SPACING.xs, paddingHorizontal: 6 },
	selectedNumber: { backgroundColor: colors.primary },
	warning: {
		position: "absolute",
		right: SPACING.xs,
		bottom: SPACING.xs,
		backgroundColor: colors.warning,
	},
	removeTarget: {
		position: "absolute",
		top: 0,
		right: 0,
		width: TOUCH_SIZE,
		height: TOUCH_SIZE,
		alignItems: "flex-end",
		padding: SPACING.xs,
	},
}));
