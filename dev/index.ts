import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { createApp } from "@/App";
import { seedLibrary } from "./seed/seedLibrary";
import { backupDevice } from "./standIns/backup";
import { coreDevice } from "./standIns/core";
import { mediaDevice } from "./standIns/media";
import { privacyDevice } from "./standIns/privacy";
import { receiveDevice } from "./standIns/receive";
import { scanDevice } from "./standIns/scan";
import { textDevice } from "./standIns/text";
import { windowDevice } from "./standIns/window";

const device = {
	...coreDevice,
	...windowDevice,
	...scanDevice,
	...mediaDevice,
	...receiveDevice,
	...textDevice,
	...privacyDevice,
	...backupDevice,
};

async function startApp(): Promise<void> {
	await seedLibrary(device);
	registerRootComponent(createApp(device));
}

void startApp();
