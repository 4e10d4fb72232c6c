// The state of the simulated phone: its sandbox, its process and its foreground app.
import { mkdirSync, readdirSync, rmSync, writeFileSync } from "node:fs";
import path from "node:path";
import { setImmediate } from "node:timers/promises";
import { fileURLToPath, pathToFileURL } from "node:url";
import { DeviceEventEmitter, Platform } from "react-native";
import { createTemporaryDirectory } from "../../support/temporaryDirectory";

export const IS_IOS = Platform.OS === "ios";
export const ROOT_DIRECTORY = createTemporaryDirectory();

// The space exposes a URI that is used as a path, or the reverse.
const SANDBOX_DIRECTORY = path.join(ROOT_DIRECTORY, "App Data");

export const DIRECTORIES = {
	document: path.join(SANDBOX_DIRECTORY, IS_IOS ? "Documents" : "files"),
	cache: path.join(SANDBOX_DIRECTORY, IS_IOS ? "Library/Caches" : "cache"),
	temporary: path.join(SANDBOX_DIRECTORY, "tmp"),
	/** The user's own files, behind Android's `content://` URIs. */
	provider: path.join(ROOT_DIRECTORY, "provider"),
};

const resetCallbacks: (() => void)[] = [];
let processId = 0;

/** Returns an object to which `resetPhone` assigns its initial values again. */
export function createPhoneState<State extends object>(createState: () => State) {
	const state = createState();
	resetCallbacks.push(() => Object.assign(state, createState()));
	return state;
}

/** Simulates a new phone. */
export function resetPhone() {
	for (const directory of Object.values(DIRECTORIES)) {
		rmSync(directory, { recursive: true, force: true });
		mkdirSync(directory, { recursive: true });
	}
	for (const resetState of resetCallbacks) resetState();
}

/** Pending native calls never run or settle, as when the process is killed. */
export function abandonNativeCalls() {
	processId++;
}

/** Defines a native method that runs in a later task. */
export function defineAsync(method) {
	return jest.fn(async function (...args) {
		const callerId = processId;
		await setImmediate();
		return callerId === processId ? method.apply(this, args) : new Promise(() => {});
	});
}

export function setAppState(state: "active" | "background") {
	DeviceEventEmitter.emit("appStateDidChange", { app_state: state });
}

/** Defines a native method that shows system UI, during which Android reports the background. */
export function defineSystemScreen(method) {
	const runMethod = defineAsync(method);
	return defineAsync((...args) => {
		if (IS_IOS) return runMethod(...args);
		setAppState("background");
		return runMethod(...args).finally(() => setAppState("active"));
	});
}

/** Throws for a bare path and for characters that java.net.URI rejects. */
export function parseFileUri(uri: string) {
	if (!/^file:\/\/\/[^\s"<>[\\\]^`{|}]*$/.test(uri)) throw new Error(`Invalid file URI ${uri}`);
	return path.resolve(fileURLToPath(uri));
}

/** Writes a native module's output file and returns its URI. */
export function writeOutputFile(directory: string, relativePath: string, bytes: Uint8Array) {
	const filePath = path.join(directory, relativePath);
	mkdirSync(path.dirname(filePath), { recursive: true });
	writeFileSync(filePath, bytes);
	return pathToFileURL(filePath).href;
}

/** Returns the absolute paths of the files in the sandbox that match `pattern`. */
export function findFiles(pattern: RegExp) {
	return readdirSync(SANDBOX_DIRECTORY, { recursive: true, withFileTypes: true })
		.filter((entry) => entry.isFile())
		.map((entry) => path.join(entry.parentPath, entry.name))
		.filter((filePath) => pattern.test(filePath))
		.sort();
}
