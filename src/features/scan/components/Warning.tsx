import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { View } from "react-native";
import { MAX_CHROME_FONT_SCALE, Text } from "@/components/ui/Text";
import { createThemedStyles, useColors } from "@/theme/colorScheme";
import { RADIUS, SPACING } from "@/theme/tokens";

interface WarningProps {
	message: string;
	/** A hidden warning keeps its space, so that the layout does not move. */
	isHidden?: boolean;
}

export function Warning({ message, isHidden = false }: WarningProps): ReactElement {
	const colors = useColors();
	const styles = useStyles();
	return (
		<View aria-hidden={isHidden} style={[styles.warning, isHidden && styles.hidden]}>
			<TriangleAlert size={16} color={colors.warning} />
			<Text
				aria-live="polite"
				variant="caption"
				tone="warning"
				maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
				style={styles.message}
			>
				{message}
			</Text>
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	warning: {
		maxWidth: "100%",
		alignSelf: "center",
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.sm,
		paddingHorizontal: SPACING.md,
		paddingVertical: 6,
		borderRadius: RADIUS.control,
		backgroundColor: colors.page,
	},
	hidden: { opacity: 0 },
	message: { flexShrink: 1 },
}));
