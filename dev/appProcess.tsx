// Launches the app in this page. A browser test can kill it and launch it again, which takes a
// fraction of the time of a page load.
import type { ComponentType, ReactElement } from "react";
import { createStore, useStore } from "zustand";
import { createApp } from "@/App";
import type { Device } from "@/device/types";
import { discardToasts } from "@/utils/toastStore";
import { ProcessBoundary } from "./ProcessBoundary";
import { seedLibrary } from "./seed/seedLibrary";

interface AppProcess {
	App: ComponentType;
	boundary: ProcessBoundary;
}

const processStore = createStore<{ process: AppProcess | null }>(() => ({ process: null }));

function wrapDevice(device: Device, boundary: ProcessBoundary): Device {
	const { databaseStorage, fileSystem } = device;
	// Connections and writers are adapters too.
	const wrappedDevice = boundary.wrapAdapters<Device>({
		...device,
		databaseStorage: {
			...databaseStorage,
			openDatabase: async (name) => boundary.wrapAdapters(await databaseStorage.openDatabase(name)),
		},
		fileSystem: {
			...fileSystem,
			openWriter: async (path) => boundary.wrapAdapters(await fileSystem.openWriter(path)),
		},
	});
	// A kill does not wait for this call, which a test can pause and which writes nothing.
	return { ...wrappedDevice, loadSkia: device.loadSkia };
}

export async function launchApp(device: Device): Promise<void> {
	await seedLibrary(device);
	const boundary = new ProcessBoundary();
	processStore.setState({ process: { App: createApp(wrapDevice(device, boundary)), boundary } });
}

export async function killApp(): Promise<void> {
	const { process } = processStore.getState();
	if (!process) throw new Error("Cannot kill the app before launchApp has resolved");
	processStore.setState({ process: null });
	await process.boundary.kill();
	discardToasts();
}

export function ProcessRoot(): ReactElement | null {
	const App = useStore(processStore, ({ process }) => process?.App);
	return App ? <App /> : null;
}
