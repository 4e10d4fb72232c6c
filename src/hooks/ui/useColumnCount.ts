import { useState } from "react";
import { type LayoutChangeEvent, useWindowDimensions } from "react-native";
import { SPACING } from "@/theme/tokens";

export const MAX_PHONE_WIDTH = 440;

/**
 * Returns how many columns fit between the margins of a full-width view, and that view's `onLayout`
 * handler. Until the first layout, the count is that of a phone in portrait.
 */
export function useColumnCount(
	minColumnWidth: number,
): [number, (event: LayoutChangeEvent) => void] {
	const [width, setWidth] = useState(Math.min(MAX_PHONE_WIDTH, useWindowDimensions().width));
	const columnCount = Math.max(1, Math.floor((width - 2 * SPACING.lg) / minColumnWidth));
	return [columnCount, ({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)];
}
