import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { COLORS, RADIUS, SPACING } from "@/theme/tokens";

/** A spinner over the centre of an image. */
export function BusyBadge({ label }: { label: string }): ReactElement {
	return (
		<View style={[StyleSheet.absoluteFill, styles.overlay]}>
			<View style={styles.badge}>
				<ActivityIndicator aria-label={label} color={COLORS.text} />
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	overlay: { alignItems: "center", justifyContent: "center", pointerEvents: "none" },
	badge: { padding: SPACING.md, borderRadius: RADIUS.circle, backgroundColor: COLORS.scrim },
});
