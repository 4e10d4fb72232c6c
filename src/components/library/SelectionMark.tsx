import Check from "lucide-react-native/icons/check";
import Minus from "lucide-react-native/icons/minus";
import type { ReactElement } from "react";
import { View } from "react-native";
import { createThemedStyles, useColors } from "@/theme/colorScheme";
import { ICON_SIZE, RADIUS } from "@/theme/tokens";

export function SelectionMark({ isSelected }: { isSelected: boolean | "mixed" }): ReactElement {
	const colors = useColors();
	const styles = useStyles();
	const Icon = isSelected === "mixed" ? Minus : Check;
	return (
		<View style={[styles.mark, isSelected ? styles.selected : styles.unselected]}>
			{isSelected && <Icon size={16} strokeWidth={3} color={colors.onFill} />}
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	mark: {
		width: ICON_SIZE.regular,
		height: ICON_SIZE.regular,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADIUS.circle,
	},
	selected: { backgroundColor: colors.primary },
	unselected: { borderWidth: 2, borderColor: colors.outline },
}));
