import { AccessibilityInfo, Appearance } from "react-native";
import type { WindowDevice } from "./types";

export const windowDevice: WindowDevice = {
	applyNativeTheme: (theme) =>
		Appearance.setColorScheme(theme === "system" ? "unspecified" : theme),
	isScreenReaderEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
};
