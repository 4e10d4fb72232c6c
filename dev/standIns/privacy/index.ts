import { portableAdapters } from "@/device/privacy/portableAdapters";
import type { PrivacyDevice } from "@/device/privacy/types";

// A browser has neither an app switcher nor a system backup.
export const privacyDevice: PrivacyDevice = {
	...portableAdapters,
	AppSwitcherProtection: () => null,
	excludeFromSystemBackup: async () => {},
};
