import "@/i18n";
import { createServices } from "@/services/createServices";
import { createNodeDevice } from "../../support/devices";
import { createTestDevice } from "../testContext";

export const CODE = "2580";
export const NEW_CODE = "013579";
export const WRONG_CODE = "1111";

function assertLaunched({ launcher }) {
	const { status, error } = launcher.state.getState();
	if (status === "failed") throw error;
}

/** Launches the services. A second call with the same device simulates a kill and a relaunch. */
export async function launchApp(device = createNodeDevice(createTestDevice())) {
	device.closeDatabases();
	// A test calls the cleanup itself, when it needs one.
	device.startTimer = () => {};
	const services = createServices(device);
	services.lock.startAutoLock();
	await services.launcher.runLaunch();
	assertLaunched(services);
	return { ...services, device, getStatus: () => services.lock.state.getState().status };
}

export async function launchLockedApp() {
	const { lock, device } = await launchApp();
	await lock.setCode(CODE);
	return launchApp(device);
}

export async function submitWrongCodes({ lock }, count: number) {
	for (let index = 0; index < count; index++) await lock.unlockApp(WRONG_CODE);
}

export async function resetApp(app) {
	await app.launcher.resetApp();
	assertLaunched(app);
}
