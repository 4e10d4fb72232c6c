import { registerRootComponent } from "expo";
import { createApp } from "@/App";
import { backupDevice } from "@/device/backup";
import { coreDevice } from "@/device/core";
import { mediaDevice } from "@/device/media";
import { privacyDevice } from "@/device/privacy";
import { receiveDevice } from "@/device/receive";
import { scanDevice } from "@/device/scan";
import { textDevice } from "@/device/text";
import { windowDevice } from "@/device/window";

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

registerRootComponent(createApp(device));
