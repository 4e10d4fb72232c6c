import { useEffect } from "react";
import { Keyboard } from "react-native";

/** Closes the keyboard while `isEnabled`, also when a hidden field takes the focus later. */
export function useSuppressKeyboard(isEnabled: boolean): void {
	useEffect(() => {
		if (!isEnabled) return;
		Keyboard.dismiss();
		const subscription = Keyboard.addListener("keyboardDidShow", () => Keyboard.dismiss());
		return () => subscription.remove();
	}, [isEnabled]);
}
