import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";
import { useIsContentHidden } from "./useIsContentHidden";
import { useIsScreenCovered } from "./useIsScreenCovered";

/**
 * Consumes Android's Back while `isEnabled`, except beneath the lock or another screen. The handler
 * that was enabled last runs.
 */
export function useHardwareBack(onBack: () => void, isEnabled = true): void {
	const isHidden = useIsContentHidden();
	const isScreenCovered = useIsScreenCovered();
	const handleBack = useEffectEvent(() => {
		if (isHidden || isScreenCovered) return false;
		onBack();
		return true;
	});
	useEffect(() => {
		if (!isEnabled || Platform.OS !== "android") return;
		const subscription = BackHandler.addEventListener("hardwareBackPress", () => handleBack());
		return () => subscription.remove();
	}, [isEnabled]);
}
