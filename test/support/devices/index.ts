import { createBackupDevice } from "./backup";
import { createCoreDevice } from "./core";
import { createMediaDevice } from "./media";
import { createPrivacyDevice } from "./privacy";
import { createScanDevice } from "./scan";
import { createTextDevice } from "./text";

/** A whole `Device` under Node. */
export function createNodeDevice(core = createCoreDevice()) {
	return {
		...core,
		applyNativeTheme() {},
		isScreenReaderEnabled: async () => false,
		...createScanDevice(core),
		...createMediaDevice(core),
		...createTextDevice(),
		...createPrivacyDevice(core),
		...createBackupDevice(core),
	};
}
