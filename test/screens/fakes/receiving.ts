// The incoming side of expo-sharing, the native module of expo-linking, and the sending app.
import { randomUUID } from "node:crypto";
import { rmSync } from "node:fs";
import path from "node:path";
import { DeviceEventEmitter } from "react-native";
import { CONTENT_URI_PREFIX } from "./fileSystem";
import { createPhoneState, DIRECTORIES, defineAsync, IS_IOS, writeOutputFile } from "./phone";
import type { TestFile } from "./pickers";

// On iOS, the share extension writes to the container of the app group.
const COPY_DIRECTORY = path.join(IS_IOS ? DIRECTORIES.provider : DIRECTORIES.cache, "expo-sharing");

interface SentFile extends TestFile {
	/** On Android, the provider then throws when the file is queried or opened. */
	isUnreadable?: boolean;
}

const intent = createPhoneState(() => ({
	url: null as string | null,
	files: [] as (SentFile & { uri: string })[],
	webAddresses: [] as string[],
}));

function writeCopy({ name, bytes }: TestFile) {
	return writeOutputFile(COPY_DIRECTORY, `${randomUUID()}/${name}`, bytes);
}

function writeProviderFile({ name, bytes, isUnreadable }: SentFile) {
	if (!isUnreadable) writeOutputFile(DIRECTORIES.provider, encodeURIComponent(name), bytes);
	return CONTENT_URI_PREFIX + encodeURIComponent(name);
}

export function openUrl(url: string) {
	intent.url = url;
	DeviceEventEmitter.emit("url", { url });
}

export function shareToApp(files: SentFile[], webAddresses: string[] = []) {
	intent.webAddresses = webAddresses;
	intent.files = files.map((file) => ({
		...file,
		uri: IS_IOS ? writeCopy(file) : writeProviderFile(file),
	}));
	openUrl("leafkeep://expo-sharing");
}

export function openWithApp(file: TestFile) {
	openUrl(
		IS_IOS
			? writeOutputFile(DIRECTORIES.temporary, `app.leafkeep-Inbox/${file.name}`, file.bytes)
			: writeProviderFile(file),
	);
}

export const IncomingShares = {
	getSharedPayloads: () => [
		...intent.files.map(({ uri }) => ({ value: uri, shareType: "file" })),
		...intent.webAddresses.map((value) => ({ value, shareType: "url" })),
	],
	getResolvedSharedPayloadsAsync: defineAsync(() => {
		// A logged error fails the test, whereas the app would catch a thrown one.
		for (const address of intent.webAddresses) console.error(`The library requested ${address}`);
		if (intent.files.some((file) => file.isUnreadable)) throw new Error("SecurityException");
		return intent.files.map((file) => ({
			value: file.uri,
			// Java's `File.toURI` writes one slash after the scheme.
			contentUri: IS_IOS ? file.uri : writeCopy(file).replace("file:///", "file:/"),
			originalName: file.name,
			contentSize: IS_IOS ? file.bytes.length : null,
		}));
	}),
	clearSharedPayloads() {
		intent.files = [];
		intent.webAddresses = [];
		rmSync(COPY_DIRECTORY, { recursive: true, force: true });
	},
};

export const ExpoLinking = {
	getLinkingURL: () => intent.url,
	clearInitialURL() {
		intent.url = null;
	},
};
