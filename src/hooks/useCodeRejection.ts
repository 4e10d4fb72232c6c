import { useState } from "react";
import { AccessibilityInfo, type ViewStyle } from "react-native";
import {
	type AnimatedStyle,
	useAnimatedStyle,
	useReducedMotion,
	useSharedValue,
	withSequence,
	withTiming,
} from "react-native-reanimated";
import { useServices } from "./useServices";

const SHAKE_OFFSETS = [-14, 12, -9, 6, -3, 0];
const SHAKE_STEP = { duration: 55 };

interface CodeRejection {
	errorMessage: string | null;
	shakeStyle: AnimatedStyle<ViewStyle>;
	/** Shows and announces `message`, with a haptic tap and a shake. */
	rejectCode(message: string): void;
	clearError(): void;
}

export function useCodeRejection(): CodeRejection {
	const { device, monitoring } = useServices();
	const [errorMessage, setErrorMessage] = useState<string | null>(null);
	const isMotionReduced = useReducedMotion();
	const offset = useSharedValue(0);
	const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

	function rejectCode(message: string): void {
		setErrorMessage(message);
		AccessibilityInfo.announceForAccessibility(message);
		device.playErrorHaptic().catch((error) => monitoring.reportError(error));
		if (isMotionReduced) return;
		offset.set(withSequence(...SHAKE_OFFSETS.map((target) => withTiming(target, SHAKE_STEP))));
	}

	return { errorMessage, shakeStyle, rejectCode, clearError: () => setErrorMessage(null) };
}
