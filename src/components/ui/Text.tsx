import { createContext, type ReactElement, use } from "react";
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from "react-native";
import { useColors } from "@/theme/colorScheme";
import { FONTS } from "@/theme/tokens";

export type TextTone = "text" | "onFill" | "muted" | "link" | "error" | "warning" | "success";

interface TextProps extends NativeTextProps {
	variant?: keyof typeof variants;
	tone?: TextTone;
	isCentered?: boolean;
}

export const MAX_FONT_SCALE = 2;
/** For headers and tools, which must leave room for the content. */
export const MAX_CHROME_FONT_SCALE = 1.3;
// Headings stop growing at the size of enlarged body text, so that their words do not break.
const MAX_FONT_SIZE = 32;

/** Lowers the default `maxFontSizeMultiplier` of each `Text` below it. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

export function Text({
	variant = "body",
	tone = "text",
	isCentered = false,
	style,
	...textProps
}: TextProps): ReactElement {
	const colors = useColors();
	const textAlign = isCentered ? "center" : "left";
	const maxFontScale = Math.min(
		use(MaxFontScaleContext),
		MAX_FONT_SIZE / variants[variant].fontSize,
	);
	return (
		<NativeText
			maxFontSizeMultiplier={maxFontScale}
			{...textProps}
			style={[styles.text, variants[variant], { color: colors[tone], textAlign }, style]}
		/>
	);
}

const styles = StyleSheet.create({
	// Lets a word that is wider than its row break.
	text: { minWidth: 0 },
});

const variants = StyleSheet.create({
	title: { fontFamily: FONTS.bold, fontSize: 24, lineHeight: 28 },
	heading: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26 },
	figure: { fontFamily: FONTS.light, fontSize: 24, lineHeight: 32 },
	body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 24 },
	strong: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 24 },
	label: { fontFamily: FONTS.bold, fontSize: 14, lineHeight: 20 },
	caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 18 },
});
