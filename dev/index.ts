import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import type { Device } from "@/device/types";
import { killApp, launchApp, ProcessRoot } from "./appProcess";
import { createBackupDevice } from "./standIns/backup";
import { coreDevice, deleteAllStorage } from "./standIns/core";
import { mediaDevice } from "./standIns/media";
import { privacyDevice } from "./standIns/privacy";
import { receiveDevice } from "./standIns/receive";
import { scanDevice } from "./standIns/scan";
import { resetSamplePapers } from "./standIns/scan/SampleViewfinder";
import { textDevice } from "./standIns/text";
import { windowDevice } from "./standIns/window";

function createDevice(): Device {
	return {
		...coreDevice,
		...windowDevice,
		...scanDevice,
		...mediaDevice,
		...receiveDevice,
		...textDevice,
		...privacyDevice,
		...createBackupDevice(),
	};
}

/** Leaves the page like a new phone on which the app has not run. */
async function resetPhone(): Promise<void> {
	await killApp();
	await deleteAllStorage();
	resetSamplePapers();
}

// For the browser tests.
Object.assign(globalThis, { resetPhone, launchApp: () => launchApp(createDevice()) });

registerRootComponent(ProcessRoot);
void launchApp(createDevice());
