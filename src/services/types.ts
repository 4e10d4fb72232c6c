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

/** The steps of a service that the `Launcher` calls. */
export interface LifecycleParticipant {
	/** Called when the library has opened, also after a reset. The first screen waits for it. */
	start?(): Promise<void> | void;
	/** Removes what an earlier run left behind. */
	cleanUpAfterLaunch?(): Promise<void>;
	/** Stops running work and drops in-memory state. The library may be closed. */
	stopForReset?(): Promise<void>;
}
