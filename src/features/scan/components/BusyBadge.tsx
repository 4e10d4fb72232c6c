import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { createThemedStyles, useColors } from "@/theme/colorScheme";
import { RADIUS, SPACING } from "@/theme/tokens";

/** A spinner over the centre of an image. */
export function BusyBadge({ label }: { label: string }): ReactElement {
	const colors = useColors();
	const styles = useStyles();
	return (
		<View style={[StyleSheet.absoluteFill, styles.overlay]}>
			<View style={styles.badge}>
				<ActivityIndicator aria-label={label} color={colors.onFill} />
			</View>
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	overlay: { alignItems: "center", justifyContent: "center", pointerEvents: "none" },
	badge: { padding: SPACING.md, borderRadius: RADIUS.circle, backgroundColor: colors.scrim },
}));
