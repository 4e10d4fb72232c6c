import { createBackupDevice } from "./backup";
import { createCoreDevice } from "./core";
import { createMediaDevice } from "./media";
import { createPrivacyDevice } from "./privacy";
import { createReceiveDevice } from "./receive";
import { createScanDevice } from "./scan";
import { createTextDevice } from "./text";

/** A whole `Device` under Node. */
export function createNodeDevice(core = createCoreDevice()) {
	return {
		...core,
		...createReceiveDevice(),
		applyNativeTheme() {},
		isScreenReaderEnabled: async () => false,
		...createScanDevice(core),
		...createMediaDevice(core),
		...createTextDevice(),
		...createPrivacyDevice(core),
		...createBackupDevice(core),
	};
}
