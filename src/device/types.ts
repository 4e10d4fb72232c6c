import type { BackupDevice } from "./backup/types";
import type { CoreDevice } from "./core/types";
import type { MediaDevice } from "./media/types";
import type { PrivacyDevice } from "./privacy/types";
import type { ReceiveDevice } from "./receive/types";
import type { ScanDevice } from "./scan/types";
import type { TextDevice } from "./text/types";
import type { WindowDevice } from "./window/types";

/** Everything the phone provides. An entry point chooses the implementations. */
export type Device = CoreDevice &
	WindowDevice &
	ReceiveDevice &
	ScanDevice &
	MediaDevice &
	TextDevice &
	PrivacyDevice &
	BackupDevice;
