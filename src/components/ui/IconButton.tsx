import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useColors } from "@/theme/colorScheme";
import { ICON_SIZE, RADIUS, TOUCH_SIZE } from "@/theme/tokens";
import type { TextTone } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

interface IconButtonProps extends Omit<TouchableProps, "children"> {
	/** The accessible name. */
	label: string;
	Icon: LucideIcon;
	tone?: TextTone;
	iconSize?: number;
}

export function IconButton({
	label,
	Icon,
	tone = "text",
	iconSize = ICON_SIZE.regular,
	style,
	...touchableProps
}: IconButtonProps): ReactElement {
	const colors = useColors();
	return (
		<Touchable aria-label={label} style={[styles.button, style]} {...touchableProps}>
			<Icon size={iconSize} color={colors[tone]} />
		</Touchable>
	);
}

const styles = StyleSheet.create({
	button: {
		width: TOUCH_SIZE,
		height: TOUCH_SIZE,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADIUS.circle,
	},
});
