import {
	disableAppSwitcherProtectionAsync,
	enableAppSwitcherProtectionAsync,
	usePreventScreenCapture,
} from "expo-screen-capture";
import { useEffect, useId } from "react";
import { Platform } from "react-native";

const MAX_BLUR_INTENSITY = 1;

function AndroidProtection(): null {
	// FLAG_SECURE belongs to one activity, and the library ignores a key that is already active, so
	// a recreated activity needs a new key.
	usePreventScreenCapture(useId());
	return null;
}

function IosProtection(): null {
	useEffect(() => {
		void enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
		return () => void disableAppSwitcherProtectionAsync();
	}, []);
	return null;
}

export const AppSwitcherProtection = Platform.OS === "ios" ? IosProtection : AndroidProtection;
