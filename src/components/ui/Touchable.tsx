import { type ReactElement, useLayoutEffect, useRef } from "react";
import {
	type GestureResponderEvent,
	Pressable,
	type PressableProps,
	type StyleProp,
	StyleSheet,
	type ViewStyle,
} from "react-native";
import { blockSecondTap, getTap, type Tap } from "./DoubleTapGuard";

export interface TouchableProps extends Omit<PressableProps, "style"> {
	style?: StyleProp<ViewStyle>;
	pressedStyle?: StyleProp<ViewStyle>;
	/** Accepts quick repeated taps, as a key does. The control must stay in its position. */
	isRepeatable?: boolean;
}

/**
 * A pressable with the button role and the shared pressed and disabled appearance. The second tap
 * of a double tap reaches neither it nor a control that takes its position.
 */
export function Touchable({
	style,
	pressedStyle,
	isRepeatable = false,
	onPress,
	...pressableProps
}: TouchableProps): ReactElement {
	const unguardedTap = useRef<Tap | null>(null);

	useLayoutEffect(() => () => blockSecondTap(unguardedTap.current), []);

	function handlePress(event: GestureResponderEvent): void {
		if (isRepeatable) unguardedTap.current = getTap(event);
		else blockSecondTap(getTap(event));
		onPress?.(event);
	}

	return (
		<Pressable
			role="button"
			{...pressableProps}
			onPress={handlePress}
			style={({ pressed }) => [
				style,
				pressed && (pressedStyle ?? styles.pressed),
				pressableProps.disabled && styles.disabled,
			]}
		/>
	);
}

const styles = StyleSheet.create({
	pressed: { opacity: 0.7 },
	disabled: { opacity: 0.45 },
});
