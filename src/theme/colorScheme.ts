import { createContext, use } from "react";
import { StyleSheet } from "react-native";
import { type ColorScheme, PALETTES, type Palette } from "./palettes";

/** Provided at the root, and again by screens that are dark in both themes. */
export const ColorSchemeContext = createContext<ColorScheme>("dark");

export function useColors(): Palette {
	return PALETTES[use(ColorSchemeContext)];
}

/** Returns a hook that selects the style sheet of the current scheme. Each is created on first use. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
	getStyles: (colors: Palette) => Styles,
): () => Styles {
	const styleSheets: Partial<Record<ColorScheme, Styles>> = {};
	function getStyleSheet(scheme: ColorScheme): Styles {
		styleSheets[scheme] ??= StyleSheet.create(getStyles(PALETTES[scheme]));
		return styleSheets[scheme];
	}
	return () => getStyleSheet(use(ColorSchemeContext));
}
