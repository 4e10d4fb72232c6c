import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { MAX_CHROME_FONT_SCALE, MaxFontScaleContext } from "@/components/ui/Text";
import { SPACING } from "@/theme/tokens";

/** Controls above or below a grid of pages. Large text must leave room for the pages. */
export function GridControls({ children }: PropsWithChildren): ReactElement {
	return (
		<MaxFontScaleContext value={MAX_CHROME_FONT_SCALE}>
			<View style={styles.controls}>{children}</View>
		</MaxFontScaleContext>
	);
}

const styles = StyleSheet.create({
	controls: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
