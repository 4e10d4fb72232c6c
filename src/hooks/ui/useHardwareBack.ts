import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";
import { useIsContentHidden } from "./useIsContentHidden";

/**
 * Consumes Android's Back while `isEnabled`, except beneath the lock. The handler that was enabled
 * last runs.
 */
export function useHardwareBack(onBack: () => void, isEnabled = true): void {
	const isHidden = useIsContentHidden();
	const handleBack = useEffectEvent(() => {
		if (isHidden) return false;
		onBack();
		return true;
	});
	useEffect(() => {
		if (!isEnabled || Platform.OS !== "android") return;
		const subscription = BackHandler.addEventListener("hardwareBackPress", () => handleBack());
		return () => subscription.remove();
	}, [isEnabled]);
}
