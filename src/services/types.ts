import type { Device } from "@/device/types";
import type { PreferencesStore } from "@/stores/preferencesStore";
import type { Library } from "./library/Library";

/** What every feature's service builds on. */
export interface ServiceContext<RequiredDevice = Device> {
	device: RequiredDevice;
	library: Library;
	preferences: PreferencesStore;
}
