import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ICON_BUTTON_MARGIN, SPACING, TOUCH_SIZE } from "@/theme/tokens";
import { BackButton } from "./BackButton";
import { MAX_CHROME_FONT_SCALE, Text } from "./Text";

interface HeaderProps {
	title: string;
	/** Replaces the back button. */
	leading?: ReactNode;
	trailing?: ReactNode;
}

/** A longer title is smaller, so that two lines show most of a document's name. */
function getTitleVariant(title: string): "title" | "heading" | "strong" {
	if (title.length > 26) return "strong";
	return title.length > 16 ? "heading" : "title";
}

export function Header({ title, leading = <BackButton />, trailing }: HeaderProps): ReactElement {
	return (
		<View style={styles.header}>
			<View style={styles.side}>{leading}</View>
			<Text
				role="heading"
				variant={getTitleVariant(title)}
				isCentered
				numberOfLines={2}
				maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
				style={styles.title}
			>
				{title}
			</Text>
			<View style={styles.side}>{trailing}</View>
		</View>
	);
}

const styles = StyleSheet.create({
	header: {
		flexDirection: "row",
		alignItems: "center",
		paddingHorizontal: ICON_BUTTON_MARGIN,
		paddingVertical: SPACING.sm,
	},
	side: { minWidth: TOUCH_SIZE, minHeight: TOUCH_SIZE, flexDirection: "row" },
	title: { flex: 1 },
});
