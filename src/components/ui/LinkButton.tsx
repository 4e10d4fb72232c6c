import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useColors } from "@/theme/colorScheme";
import { ICON_SIZE, SPACING, TOUCH_SIZE } from "@/theme/tokens";
import { MAX_CHROME_FONT_SCALE, Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

interface LinkButtonProps extends Omit<TouchableProps, "children" | "style"> {
	label: string;
	Icon?: LucideIcon;
}

/** A small text action at the end of a heading or a bar. */
export function LinkButton({ label, Icon, ...touchableProps }: LinkButtonProps): ReactElement {
	const colors = useColors();
	return (
		<Touchable aria-label={label} style={styles.button} {...touchableProps}>
			{Icon && <Icon size={ICON_SIZE.small} color={colors.link} />}
			<Text variant="label" tone="link" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
				{label}
			</Text>
		</Touchable>
	);
}

const styles = StyleSheet.create({
	button: {
		minWidth: TOUCH_SIZE,
		minHeight: TOUCH_SIZE,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "flex-end",
		gap: SPACING.sm,
	},
});
