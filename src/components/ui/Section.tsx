import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { COLORS, RADIUS, SPACING } from "@/theme/tokens";
import { Text } from "./Text";

/** A card with an optional heading above it. */
export function Section({ title, children }: PropsWithChildren<{ title?: string }>): ReactElement {
	return (
		<View style={styles.section}>
			{title !== undefined && (
				<Text role="heading" variant="label">
					{title}
				</Text>
			)}
			<View style={styles.card}>{children}</View>
		</View>
	);
}

const styles = StyleSheet.create({
	section: { gap: SPACING.sm },
	card: {
		paddingHorizontal: SPACING.md,
		paddingVertical: SPACING.sm,
		borderRadius: RADIUS.control,
		backgroundColor: COLORS.card,
	},
});
