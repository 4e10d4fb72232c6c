import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** Consumes Android's Back while `isEnabled`. The handler that was enabled last runs. */
export function useHardwareBack(onBack: () => void, isEnabled = true): void {
	const handleBack = useEffectEvent(onBack);
	useEffect(() => {
		if (!isEnabled || Platform.OS !== "android") return;
		const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
			handleBack();
			return true;
		});
		return () => subscription.remove();
	}, [isEnabled]);
}
