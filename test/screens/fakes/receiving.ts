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

const intent = createPhoneState(() => ({
	url: null as string | null,
	files: [] as (TestFile & { uri: string })[],
}));

function writeCopy({ name, bytes }: TestFile) {
	return writeOutputFile(COPY_DIRECTORY, `${randomUUID()}/${name}`, bytes);
}

function writeProviderFile({ name, bytes }: TestFile) {
	writeOutputFile(DIRECTORIES.provider, encodeURIComponent(name), bytes);
	return CONTENT_URI_PREFIX + encodeURIComponent(name);
}

export function openUrl(url: string) {
	intent.url = url;
	DeviceEventEmitter.emit("url", { url });
}

export function shareToApp(files: TestFile[]) {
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
	getSharedPayloads: () => intent.files.map(({ uri }) => ({ value: uri, shareType: "file" })),
	getResolvedSharedPayloadsAsync: defineAsync(() =>
		intent.files.map((file) => ({
			value: file.uri,
			// Java's `File.toURI` writes one slash after the scheme.
			contentUri: IS_IOS ? file.uri : writeCopy(file).replace("file:///", "file:/"),
			originalName: file.name,
			contentSize: IS_IOS ? file.bytes.length : null,
		})),
	),
	clearSharedPayloads() {
		intent.files = [];
		rmSync(COPY_DIRECTORY, { recursive: true, force: true });
	},
};

export const ExpoLinking = {
	getLinkingURL: () => intent.url,
	clearInitialURL() {
		intent.url = null;
	},
};
