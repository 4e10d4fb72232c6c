import { act, render, screen } from "@testing-library/react-native";
import type { ComponentType } from "react";
import { AppRegistry, DeviceEventEmitter } from "react-native";
import { createApp } from "@/App";
import type { Device } from "@/device/types";
import { discardToasts } from "@/utils/toastStore";
import { abandonNativeCalls, setAppState } from "../fakes/phone";
import { closeDatabases } from "../fakes/storage";

jest.mock("@/App", () => ({ createApp: jest.fn(jest.requireActual("@/App").createApp) }));
jest.mock("react-native/Libraries/ReactNative/AppRegistry", () => ({
	AppRegistry: { registerComponent: jest.fn() },
}));

let device: Device | undefined;
let Root: ComponentType;
const timers: NodeJS.Timeout[] = [];

function runEntryPoint() {
	require("../../../index");
	[device] = createApp.mock.lastCall;
	// The cleanup of a killed app would otherwise delete the files of the next one.
	device.startTimer = (callback, delayMs) => void timers.push(setTimeout(callback, delayMs));
	const [, getRootComponent] = AppRegistry.registerComponent.mock.lastCall;
	return getRootComponent();
}

/** A module runs only once, so later launches reuse the device that index.ts has assembled. */
export function launchApp() {
	Root = device ? createApp(device) : runEntryPoint();
	render(<Root />);
}

export function killApp() {
	screen.unmount();
	abandonNativeCalls();
	for (const timer of timers.splice(0)) clearTimeout(timer);
	closeDatabases();
	DeviceEventEmitter.removeAllListeners("appStateDidChange");
	DeviceEventEmitter.removeAllListeners("url");
	discardToasts();
}

export function relaunchApp() {
	killApp();
	launchApp();
}

/** Android destroys the activity and creates another, while the JavaScript runtime keeps running. */
export function recreateActivity() {
	act(() => setAppState("background"));
	screen.unmount();
	setAppState("active");
	render(<Root />);
}
