import { FlashList, type FlashListProps } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { MAX_CHROME_FONT_SCALE, MaxFontScaleContext } from "@/components/ui/Text";
import { createThemedStyles } from "@/theme/colorScheme";
import { SPACING } from "@/theme/tokens";

interface ActionListProps<Item>
	extends Pick<FlashListProps<Item>, "data" | "renderItem" | "keyExtractor" | "getItemType"> {
	/** Scrolls with the rows. */
	header: ReactNode;
	/** Stays below the list. */
	actions: ReactNode;
}

export function ActionList<Item>({
	header,
	actions,
	...listProps
}: ActionListProps<Item>): ReactElement {
	const styles = useStyles();
	return (
		<>
			<FlashList
				{...listProps}
				// Rows that only inform take no focus, so a keyboard could not scroll them otherwise.
				tabIndex={0}
				keyboardDismissMode="on-drag"
				keyboardShouldPersistTaps="handled"
				maintainVisibleContentPosition={{ disabled: true }}
				ListHeaderComponent={<View style={styles.header}>{header}</View>}
			/>
			<View style={styles.actions}>
				<MaxFontScaleContext value={MAX_CHROME_FONT_SCALE}>{actions}</MaxFontScaleContext>
			</View>
		</>
	);
}

const useStyles = createThemedStyles((colors) => ({
	header: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
	actions: {
		gap: SPACING.sm,
		paddingHorizontal: SPACING.lg,
		paddingVertical: SPACING.md,
		borderTopWidth: 1,
		borderTopColor: colors.divider,
	},
}));
