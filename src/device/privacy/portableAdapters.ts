import { NotificationFeedbackType, notificationAsync } from "expo-haptics";
import { AppState } from "react-native";
import type { PrivacyDevice } from "./types";

/** The adapters that need no code for a particular platform. */
export const portableAdapters: Omit<
	PrivacyDevice,
	"AppSwitcherProtection" | "excludeFromSystemBackup"
> = {
	clock: { getWallTime: () => Date.now(), getMonotonicTime: () => performance.now() },
	subscribeToForeground(listener) {
		AppState.addEventListener("change", (state) => listener(state === "active"));
	},
	playErrorHaptic: () => notificationAsync(NotificationFeedbackType.Error),
	// Expo inlines the variable, so a release build without a DSN does not contain the SDK.
	startMonitoringClient: process.env.EXPO_PUBLIC_SENTRY_DSN
		? async (filterEvent) => (await import("./sentry")).startSentry(filterEvent)
		: null,
};
