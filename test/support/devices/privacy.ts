import type { Clock, PrivacyDevice } from "@/device/privacy/types";
import type { NodeCoreDevice } from "./core";

/** A clock that moves only when a test moves it. */
class ManualClock implements Clock {
	wallTime = Date.UTC(2027, 0, 1);
	monotonicTime = 5_000_000;
	getWallTime = () => this.wallTime;
	getMonotonicTime = () => this.monotonicTime;

	/** Simulates time that passes while the device is awake. */
	advanceTime(durationMs: number) {
		this.wallTime += durationMs;
		this.monotonicTime += durationMs;
	}
}

interface NodePrivacyDevice extends PrivacyDevice {
	clock: ManualClock;
	setForeground(isInForeground: boolean): void;
}

export function createPrivacyDevice(_core: NodeCoreDevice): NodePrivacyDevice {
	const listeners = new Set<(isInForeground: boolean) => void>();
	return {
		clock: new ManualClock(),
		subscribeToForeground(listener) {
			listeners.add(listener);
		},
		setForeground(isInForeground) {
			for (const listener of listeners) listener(isInForeground);
		},
		playErrorHaptic: async () => {},
		AppSwitcherProtection: () => null,
		excludeFromSystemBackup: async () => {},
		startMonitoringClient: null,
	};
}
