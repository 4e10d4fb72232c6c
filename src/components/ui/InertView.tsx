import type { ReactElement } from "react";
import {
	type FocusEvent,
	type GestureResponderEvent,
	StyleSheet,
	View,
	type ViewProps,
} from "react-native";

// On Android, a hardware keyboard reaches covered views, and Enter arrives as a click event.
const KEYBOARD_BLOCKING_PROPS = {
	onClickCapture: (event: GestureResponderEvent) => event.stopPropagation(),
	onFocus: (event: FocusEvent) => event.target.blur(),
};

interface InertViewProps extends ViewProps {
	/** Hides the subtree from screen readers, and blocks its touch and keyboard input. */
	isInert: boolean;
}

export function InertView({ isInert, style, ...viewProps }: InertViewProps): ReactElement {
	return (
		<View
			// A collapsable view would be created natively only while hidden, which reparents its children.
			collapsable={false}
			aria-hidden={isInert}
			style={[style, isInert && styles.inert]}
			{...viewProps}
			{...(isInert && KEYBOARD_BLOCKING_PROPS)}
		/>
	);
}

const styles = StyleSheet.create({
	inert: { pointerEvents: "none" },
});
