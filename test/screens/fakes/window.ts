// The native modules of expo-screen-capture and expo-keep-awake.
import { createPhoneState, defineAsync, IS_IOS } from "./phone";

export const appWindow = createPhoneState(() => ({
	isHiddenInAppSwitcher: false,
	isKeptAwake: false,
}));

function defineSetter(flag: keyof typeof appWindow, value: boolean) {
	return defineAsync(() => {
		appWindow[flag] = value;
	});
}

const hideInAppSwitcher = defineSetter("isHiddenInAppSwitcher", true);
const showInAppSwitcher = defineSetter("isHiddenInAppSwitcher", false);

export const ExpoScreenCapture = IS_IOS
	? {
			enableAppSwitcherProtection: hideInAppSwitcher,
			disableAppSwitcherProtection: showInAppSwitcher,
		}
	: { preventScreenCapture: hideInAppSwitcher, allowScreenCapture: showInAppSwitcher };

export const ExpoKeepAwake = {
	activate: defineSetter("isKeptAwake", true),
	deactivate: defineSetter("isKeptAwake", false),
};
