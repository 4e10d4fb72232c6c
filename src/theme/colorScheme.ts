import { createContext, use } from "react";
import { StyleSheet } from "react-native";
import { type ColorScheme, PALETTES, type Palette } from "./palettes";

/** Provided at the root, and again by screens that are dark in both themes. */
export const ColorSchemeContext = createContext<ColorScheme>("dark");

export function useColors(): Palette {
	return PALETTES[use(ColorSchemeContext)];
}

/** Returns a hook that selects the style sheet of the current scheme. Each is created once. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
	getStyles: (colors: Palette) => Styles,
): () => Styles {
	const styleSheets = {
		light: StyleSheet.create(getStyles(PALETTES.light)),
		dark: StyleSheet.create(getStyles(PALETTES.dark)),
	};
	return () => styleSheets[use(ColorSchemeContext)];
}
