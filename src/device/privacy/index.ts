import { Platform } from "react-native";
import BlobUtil from "react-native-blob-util";
import { getFileUri } from "@/device/core/paths";
import { AppSwitcherProtection } from "./AppSwitcherProtection";
import { portableAdapters } from "./portableAdapters";
import type { PrivacyDevice } from "./types";

export const privacyDevice: PrivacyDevice = {
	...portableAdapters,
	AppSwitcherProtection,
	async excludeFromSystemBackup(path) {
		// Android takes its exclusions from the backup rules in the manifest.
		if (Platform.OS !== "ios") return;
		// The library prepends the scheme without escaping, so the path stays percent-encoded.
		await BlobUtil.ios.excludeFromBackupKey(getFileUri(path).slice("file://".length));
	},
};
