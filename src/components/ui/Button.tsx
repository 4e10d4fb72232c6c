import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";
import Animated, {
	useAnimatedStyle,
	useReducedMotion,
	useSharedValue,
	withTiming,
} from "react-native-reanimated";
import { useHasLargeText } from "@/hooks/ui/useHasLargeText";
import { createThemedStyles, useColors } from "@/theme/colorScheme";
import { ICON_SIZE, RADIUS, SPACING, TOUCH_SIZE } from "@/theme/tokens";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

const TONES = {
	primary: "onFill",
	secondary: "text",
	destructive: "onFill",
	link: "link",
} as const;
const PRESSED_SCALE = 0.96;

interface ButtonProps extends Omit<TouchableProps, "children"> {
	label: string;
	variant?: keyof typeof TONES;
	Icon?: LucideIcon;
	isBusy?: boolean;
}

export function Button({
	label,
	variant = "primary",
	Icon,
	isBusy = false,
	disabled,
	...touchableProps
}: ButtonProps): ReactElement {
	const colors = useColors();
	const styles = useStyles();
	const hasLargeText = useHasLargeText();
	const isMotionReduced = useReducedMotion();
	const scale = useSharedValue(1);
	const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
	const tone = TONES[variant];

	function animateScale(targetScale: number): void {
		if (!isMotionReduced) scale.set(withTiming(targetScale, { duration: 90 }));
	}

	return (
		<Touchable
			aria-label={label}
			aria-busy={isBusy}
			disabled={disabled || isBusy}
			onPressIn={() => animateScale(PRESSED_SCALE)}
			onPressOut={() => animateScale(1)}
			{...touchableProps}
		>
			<Animated.View style={[styles.pill, styles[variant], scaleStyle]}>
				{isBusy && <ActivityIndicator aria-hidden color={colors[tone]} />}
				{!isBusy && !hasLargeText && Icon && <Icon size={ICON_SIZE.small} color={colors[tone]} />}
				<Text
					variant={variant === "link" ? "body" : "strong"}
					tone={tone}
					isCentered
					style={styles.label}
				>
					{label}
				</Text>
			</Animated.View>
		</Touchable>
	);
}

const useStyles = createThemedStyles((colors) => ({
	pill: {
		minHeight: TOUCH_SIZE,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: SPACING.sm,
		paddingHorizontal: SPACING.md,
		paddingVertical: SPACING.sm,
		borderRadius: RADIUS.control,
	},
	primary: { backgroundColor: colors.primary },
	secondary: { backgroundColor: colors.control },
	destructive: { backgroundColor: colors.destructive },
	link: {},
	label: { flexShrink: 1 },
}));
