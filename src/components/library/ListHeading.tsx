import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MAX_CHROME_FONT_SCALE, Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { Selection } from "@/hooks/ui/useSelection";
import { SPACING, TOUCH_SIZE } from "@/theme/tokens";

interface ListHeadingProps {
	title: string;
	/** Adds the button that starts this selection. */
	selection?: Selection;
}

export function ListHeading({ title, selection }: ListHeadingProps): ReactElement {
	const { t } = useTranslation();
	return (
		<View style={styles.row}>
			<Text
				role="heading"
				aria-live="polite"
				variant="label"
				maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
				style={styles.title}
			>
				{title}
			</Text>
			{selection?.selectedIds === null && (
				<Touchable onPress={() => selection.selectIds([])} style={styles.button}>
					<Text variant="label" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE} tone="link">
						{t("library.list.select")}
					</Text>
				</Touchable>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	row: {
		minHeight: TOUCH_SIZE,
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.sm,
		paddingHorizontal: SPACING.lg,
	},
	title: { flex: 1 },
	button: {
		minWidth: TOUCH_SIZE,
		minHeight: TOUCH_SIZE,
		alignItems: "flex-end",
		justifyContent: "center",
	},
});
