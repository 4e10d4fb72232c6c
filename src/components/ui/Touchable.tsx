import type { ReactElement } from "react";
import {
	Pressable,
	type PressableProps,
	type StyleProp,
	StyleSheet,
	type ViewStyle,
} from "react-native";

export interface TouchableProps extends Omit<PressableProps, "style"> {
	style?: StyleProp<ViewStyle>;
}

/** A pressable with the button role and the shared pressed and disabled appearance. */
export function Touchable({ style, ...pressableProps }: TouchableProps): ReactElement {
	return (
		<Pressable
			role="button"
			{...pressableProps}
			style={({ pressed }) => [
				style,
				pressed && styles.pressed,
				pressableProps.disabled && styles.disabled,
			]}
		/>
	);
}

const styles = StyleSheet.create({
	pressed: { opacity: 0.7 },
	disabled: { opacity: 0.45 },
});
