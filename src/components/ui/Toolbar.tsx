import type { LucideIcon } from "lucide-react-native";
import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { createThemedStyles, useColors } from "@/theme/colorScheme";
import { ICON_SIZE, MAX_CONTENT_WIDTH, SPACING, TOUCH_SIZE } from "@/theme/tokens";
import { Text, type TextTone } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

interface ToolbarButtonProps extends Omit<TouchableProps, "children"> {
	label: string;
	Icon: LucideIcon;
	tone?: TextTone;
}

export function ToolbarButton({
	label,
	Icon,
	tone = "text",
	style,
	...touchableProps
}: ToolbarButtonProps): ReactElement {
	const colors = useColors();
	const styles = useStyles();
	return (
		<Touchable aria-label={label} style={[styles.button, style]} {...touchableProps}>
			<Icon size={ICON_SIZE.regular} color={colors[tone]} />
			<Text
				variant="caption"
				tone={tone}
				numberOfLines={1}
				adjustsFontSizeToFit
				maxFontSizeMultiplier={1.1}
			>
				{label}
			</Text>
		</Touchable>
	);
}

/** A bar of `ToolbarButton`s for the `toolbar` prop of `Screen`. */
export function Toolbar({ children }: PropsWithChildren): ReactElement {
	const styles = useStyles();
	return (
		<SafeAreaView edges={["bottom", "left", "right"]} style={styles.bar}>
			<View role="toolbar" style={styles.buttons}>
				{children}
			</View>
		</SafeAreaView>
	);
}

const useStyles = createThemedStyles((colors) => ({
	bar: { alignItems: "center", backgroundColor: colors.card },
	buttons: {
		width: "100%",
		maxWidth: MAX_CONTENT_WIDTH,
		flexDirection: "row",
		padding: SPACING.xs,
	},
	button: {
		flexGrow: 1,
		flexShrink: 1,
		minWidth: TOUCH_SIZE,
		alignItems: "center",
		justifyContent: "center",
		gap: 2,
		paddingVertical: SPACING.sm,
	},
}));
