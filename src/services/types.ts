import type { Device } from "@/device/types";
import type { Library } from "./library/Library";
import type { PreferencesStore } from "./preferencesStore";

/** What every feature's service builds on. */
export interface ServiceContext<RequiredDevice = Device> {
	device: RequiredDevice;
	library: Library;
	preferences: PreferencesStore;
	/** Sends a failure that no caller receives to the crash reports. */
	reportError(error: unknown): void;
}
