import { onTestFinished } from "vitest";
import { createCoreDevice } from "../support/devices/core";
import { openContext } from "../support/library";

/** A core device whose directory is deleted when the current test ends. */
export function createTestDevice(device = createCoreDevice({ skipFsync: true })) {
	onTestFinished(() => device.dispose());
	return device;
}

export function openTestContext() {
	return openContext(createTestDevice());
}
