import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { ICON_BUTTON_MARGIN, MAX_CONTENT_WIDTH, SPACING, TOUCH_SIZE } from "@/theme/tokens";
import { shortenMiddle } from "@/utils/shortenMiddle";
import { BackButton } from "./BackButton";
import { MAX_CHROME_FONT_SCALE, Text } from "./Text";

interface HeaderProps {
	title: string;
	/** Replaces the back button. */
	leading?: ReactNode;
	trailing?: ReactNode;
}

// The lengths below fit a title of this width at the default text size.
const REFERENCE_TITLE_WIDTH = 270;
const MAX_LENGTHS = { title: 16, heading: 24, twoLines: 52 };

/** A longer title is smaller, so that two lines show most of a document's name. */
function getTitleVariant(scaledLength: number): "title" | "heading" | "strong" {
	if (scaledLength > MAX_LENGTHS.heading) return "strong";
	return scaledLength > MAX_LENGTHS.title ? "heading" : "title";
}

export function Header({ title, leading = <BackButton />, trailing }: HeaderProps): ReactElement {
	const { width, fontScale } = useWindowDimensions();
	const titleWidth = Math.min(width, MAX_CONTENT_WIDTH) - 2 * (TOUCH_SIZE + ICON_BUTTON_MARGIN);
	const scaledLength =
		title.length *
		Math.min(fontScale, MAX_CHROME_FONT_SCALE) *
		(REFERENCE_TITLE_WIDTH / titleWidth);
	return (
		<View style={styles.header}>
			<View style={styles.side}>{leading}</View>
			<Text
				role="heading"
				aria-label={title}
				variant={getTitleVariant(scaledLength)}
				isCentered
				numberOfLines={2}
				maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
				style={styles.title}
			>
				{shortenMiddle(title, MAX_LENGTHS.twoLines / scaledLength)}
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
