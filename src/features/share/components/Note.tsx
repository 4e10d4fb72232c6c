import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { MAX_CHROME_FONT_SCALE, Text } from "@/components/ui/Text";
import { useColors } from "@/theme/colorScheme";
import { SPACING } from "@/theme/tokens";

/** A consequence of the screen's main action, shown beside its button. */
export function Note({ message }: { message: string }): ReactElement {
	const colors = useColors();
	return (
		<View style={styles.note}>
			<TriangleAlert size={16} color={colors.warning} />
			<Text variant="caption" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE} style={styles.message}>
				{message}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create({
	note: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
	message: { flex: 1 },
});
